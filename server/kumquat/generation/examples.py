"""More examples for a sense. No thread or database connection is held during generation."""

import logging
from datetime import datetime
from uuid import UUID

from anyio import to_thread
from sqlalchemy.orm import Session

from kumquat.auth.service import Learner
from kumquat.database import Database
from kumquat.dictionary import schemas
from kumquat.dictionary.models import Sense
from kumquat.dictionary.service import build_example, get_entry
from kumquat.dictionary.storage import mark_entries_changed
from kumquat.errors import ApiError, ErrorCode, NotFoundError
from kumquat.generation.generators import (
    EXAMPLES_PER_REQUEST,
    ExampleGenerator,
    ExampleRequest,
    GeneratorError,
    GeneratorUnavailableError,
)
from kumquat.generation.pipeline import select_valid_examples
from kumquat.generation.schemas import GeneratedExamples
from kumquat.languages.query import normalize_text
from kumquat.languages.text import Lexeme
from kumquat.library.schema import ExampleContent
from kumquat.rate_limits.service import RateLimit, release_reservation, reserve_daily_request
from kumquat.services import Services

logger = logging.getLogger(__name__)

MAX_GENERATED_EXAMPLES_PER_SENSE = 9
EXAMPLE_LIMIT = RateLimit("daily_example_requests", 20, ErrorCode.EXAMPLE_LIMIT_REACHED)


async def generate_examples(
    database: Database, services: Services, *, learner: Learner, entry_id: UUID, sense_id: UUID
) -> GeneratedExamples:
    if services.example_generator is None:
        raise GeneratorUnavailableError
    entry = await database.run_query(get_entry, entry_id=entry_id)
    request = _build_request(entry, sense_id)
    reservation = await database.run_transaction(
        reserve_daily_request,
        EXAMPLE_LIMIT,
        user_id=learner.id,
        timezone=learner.timezone,
        now=services.clock.get_time(),
    )
    try:
        examples = await _generate_valid_examples(services.example_generator, request, entry)
        return await database.run_transaction(
            _store_new_examples, entry, sense_id, examples, services.clock.get_time()
        )
    except Exception:
        await database.run_transaction(release_reservation, reservation)
        raise


def _build_request(entry: schemas.Entry, sense_id: UUID) -> ExampleRequest:
    sense = next((sense for sense in entry.senses if sense.id == sense_id), None)
    if sense is None:
        raise NotFoundError(f"Entry {entry.id} has no sense {sense_id}.")
    return ExampleRequest(
        lang=entry.lang,
        headword=entry.headword,
        reading=sense.reading or entry.reading,
        pos=sense.pos,
        definition=sense.definitions.en,
        existing_sentences=[example.text for example in sense.examples],
    )


async def _generate_valid_examples(
    generator: ExampleGenerator, request: ExampleRequest, entry: schemas.Entry
) -> list[ExampleContent]:
    # The stored forms spare the API process the English lexicon.
    forms = [key.key for key in entry.search_keys if key.is_written_form]
    lexeme = Lexeme(entry.headword, entry.lang, {sense.pos for sense in entry.senses}, forms)
    try:
        examples = await generator.generate_examples(request)
        # In a thread, because the first check loads the table of pinyin readings.
        return await to_thread.run_sync(select_valid_examples, examples, lexeme)
    except GeneratorError as error:
        logger.warning("Generation of examples for entry %s failed: %s", entry.id, error)
        raise ApiError(
            ErrorCode.GENERATION_FAILED, "The generator gave no valid example."
        ) from error


def _store_new_examples(
    session: Session,
    entry: schemas.Entry,
    sense_id: UUID,
    examples: list[ExampleContent],
    now: datetime,
) -> GeneratedExamples:
    # This takes the library's lock, so no other request can add to the sense after the read.
    mark_entries_changed(session, [entry.id], now=now)
    sense = session.get(Sense, sense_id)
    if sense is None:
        raise NotFoundError(f"Sense {sense_id} was removed during the request.")

    known_sentences = {
        normalize_text(example[entry.lang]) for example in sense.examples + sense.generated_examples
    }
    new_examples: list[ExampleContent] = []
    for example in examples:
        sentence = normalize_text(example.get_text(entry.lang))
        if sentence not in known_sentences and len(new_examples) < EXAMPLES_PER_REQUEST:
            known_sentences.add(sentence)
            new_examples.append(example)

    stored_examples = sense.generated_examples + [
        example.model_dump(exclude_none=True) for example in new_examples
    ]
    sense.generated_examples = stored_examples[-MAX_GENERATED_EXAMPLES_PER_SENSE:]
    return GeneratedExamples(
        examples=[
            build_example(example, entry.lang, schemas.ExampleOrigin.AI) for example in new_examples
        ]
    )
