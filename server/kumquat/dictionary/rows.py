"""Conversion of an entry's content to table rows."""

import hashlib
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from kumquat.dictionary.models import EntrySource, EntryStatus
from kumquat.dictionary.search_keys import build_search_keys
from kumquat.languages import pinyin, vietnamese
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent

Row = dict[str, Any]

# Part of every checksum. Increase it when the same content gives other rows (search keys,
# glosses), so that the next import writes them again.
ROW_FORMAT_VERSION = 3

_ENTRY_ID_NAMESPACE = UUID("6f1c0f0e-5b0b-4a55-9c53-1d6b0a7d3e21")
_MAX_GLOSS_TERMS = 4


class EntryRows(NamedTuple):
    entry: Row
    senses: list[Row]
    relations: list[Row]
    search_keys: list[Row]


def derive_entry_id(lang: Language, headword: str) -> UUID:
    return uuid5(_ENTRY_ID_NAMESPACE, f"{lang}:{headword}")


def build_entry_rows(content: EntryContent, lang: Language, source: EntrySource) -> EntryRows:
    """Return the rows of `content`, which must have passed `find_entry_problems`."""
    entry_id = derive_entry_id(lang, content.headword)
    return EntryRows(
        entry=_build_entry_row(entry_id, content, lang, source),
        senses=_build_sense_rows(entry_id, content),
        relations=[
            {"entry_id": entry_id, "order": order, "kind": kind, "text": target}
            for order, (kind, target) in enumerate(content.relations.list_targets())
        ],
        search_keys=[
            {"entry_id": entry_id, "lang": lang, **stored_key._asdict()}
            for stored_key in build_search_keys(content, lang)
        ],
    )


def _compute_content_checksum(content: EntryContent, source: EntrySource) -> str:
    text = f"{ROW_FORMAT_VERSION}:{source}:{content.model_dump_json()}"
    return hashlib.sha256(text.encode()).hexdigest()


def _build_tone_marks(content: EntryContent, lang: Language) -> str | None:
    if lang is Language.VI:
        return " ".join(vietnamese.get_tone_names(content.headword))
    if lang is Language.ZH and content.reading:
        return " ".join(map(str, pinyin.get_tone_numbers(content.reading)))
    return None


def _build_gloss(content: EntryContent, gloss_lang: Language) -> str:
    """Join the first equivalent of each sense, or all equivalents of an only sense."""
    term_lists = [sense.equivalents.get_terms(gloss_lang) for sense in content.senses]
    if not term_lists[0]:
        return content.senses[0].definitions.get_text(gloss_lang)
    first_terms = list(dict.fromkeys(terms[0] for terms in term_lists if terms))
    if len(first_terms) == 1:
        return ", ".join(term_lists[0])
    return "; ".join(first_terms[:_MAX_GLOSS_TERMS])


def _build_entry_row(
    entry_id: UUID, content: EntryContent, lang: Language, source: EntrySource
) -> Row:
    return {
        **content.model_dump(exclude={"senses", "relations"}),
        "id": entry_id,
        "lang": lang,
        "source": source,
        "status": EntryStatus.READY,
        "failure_reason": None,
        "headword_entry_id": None,
        "tone_marks": _build_tone_marks(content, lang),
        "glosses": {other: _build_gloss(content, other) for other in Language if other is not lang},
        "content_checksum": _compute_content_checksum(content, source),
    }


def _build_sense_rows(entry_id: UUID, content: EntryContent) -> list[Row]:
    return [
        {
            **sense.model_dump(exclude={"examples"}),
            "id": uuid5(entry_id, sense.sense_key),
            "entry_id": entry_id,
            "order": order,
            "examples": [example.model_dump(exclude_none=True) for example in sense.examples],
        }
        for order, sense in enumerate(content.senses)
    ]
