"""The part of an entry that a list shows."""

from typing import NamedTuple
from uuid import UUID

from kumquat.dictionary.models import Entry
from kumquat.languages.language import Language

SUMMARY_COLUMNS = (Entry.id, Entry.lang, Entry.headword, Entry.reading, Entry.glosses)


class EntrySummary(NamedTuple):
    id: UUID
    lang: Language
    headword: str
    reading: str | None
    glosses: dict[str, str]

    def get_gloss(self, *preferred_langs: Language | None) -> str:
        """Return the gloss in the first of `preferred_langs` that is not the entry's language."""
        langs = [*preferred_langs, Language.EN, Language.ZH]
        return next(self.glosses[lang] for lang in langs if lang and lang is not self.lang)
