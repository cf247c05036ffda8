"""Decides whether a typed text needs an entry of its own, and under which spelling."""

from uuid import UUID

from sqlalchemy.orm import Session

from kumquat.dictionary.resolution import resolve_texts
from kumquat.languages.chinese import convert_to_simplified
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text
from kumquat.languages.text import normalize_headword


def standardize_headword(text: str, lang: Language) -> str:
    """Return the spelling that all ways of typing `text` share. The generator restores capitals."""
    headword = normalize_headword(text, lang).lower()
    return convert_to_simplified(headword) if lang is Language.ZH else headword


def find_existing_entry_id(session: Session, text: str, lang: Language) -> UUID | None:
    """Return the ready entry that makes generating `text` unnecessary, if there is one."""
    for entry in resolve_texts(session, [text], [lang])[text]:
        # Only the generator can tell whether an inflection has senses of its own (building).
        if lang is not Language.EN or normalize_text(entry.headword) == normalize_text(text):
            return entry.id
    return None
