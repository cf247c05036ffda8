"""Turns the generator's replies into content that passes the checks of a library entry."""

import logging
from collections.abc import Sequence
from uuid import UUID

from kumquat.database import Database
from kumquat.dictionary.models import FailureReason
from kumquat.generation.generators import (
    EntryGenerator,
    EntryReply,
    EntryRequest,
    FormReply,
    GeneratorError,
    HeadwordReply,
    NotAWordReply,
)
from kumquat.generation.headwords import find_existing_entry_id, standardize_headword
from kumquat.languages.text import Lexeme, build_lexeme
from kumquat.library.checks import find_entry_problems, find_example_problems
from kumquat.library.schema import EntryContent, ExampleContent

logger = logging.getLogger(__name__)

# A new entry, the id of the entry that the text is a form of, or the reason for neither.
Outcome = EntryContent | UUID | FailureReason


async def generate_outcome(
    database: Database, generator: EntryGenerator | None, request: EntryRequest
) -> Outcome:
    try:
        if generator is None:
            raise GeneratorError("KUMQUAT_GENERATOR_URL is not set for this worker")
        reply = await generator.generate_entry(request)
        if isinstance(reply, FormReply):
            request = EntryRequest(lang=request.lang, text=reply.headword)
            if entry_id := await database.run_query(
                find_existing_entry_id, request.text, request.lang
            ):
                return entry_id
            reply = await generator.generate_entry(request)
        if isinstance(reply, NotAWordReply):
            return FailureReason.NOT_A_WORD
        return extract_checked_content(reply, request)
    except GeneratorError as error:
        logger.warning("Generation of a %s entry failed: %s", request.lang, error)
        return FailureReason.GENERATION_FAILED


def extract_checked_content(reply: EntryReply, request: EntryRequest) -> EntryContent:
    """Return the entry in `reply` without its invalid examples, or raise `GeneratorError`."""
    if not isinstance(reply, HeadwordReply):
        raise GeneratorError(f"expected an entry, but the reply's kind is {reply.kind!r}")
    content, lang = reply.entry, request.lang
    if standardize_headword(content.headword, lang) != standardize_headword(request.text, lang):
        raise GeneratorError(f"the reply describes another headword, {content.headword!r}")
    lexeme = build_lexeme(content.headword, lang, content.parts_of_speech)
    for sense in content.senses:
        sense.examples = select_valid_examples(sense.examples, lexeme)
    if problems := find_entry_problems(content, lang):
        raise GeneratorError("; ".join(problems))
    return content


def select_valid_examples(
    examples: Sequence[ExampleContent], lexeme: Lexeme
) -> list[ExampleContent]:
    """Return `examples` without the invalid ones, or raise `GeneratorError` if none is left."""
    valid_examples = [example for example in examples if not find_example_problems(example, lexeme)]
    if not valid_examples:
        raise GeneratorError(f"none of the {len(examples)} examples of a sense is valid")
    return valid_examples
