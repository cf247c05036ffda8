"""Finds the entries of words as real text writes them, with no guess at diacritics or tones."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry, EntryStatus, SearchKey
from kumquat.dictionary.summaries import SUMMARY_COLUMNS, EntrySummary
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text
from kumquat.languages.text import normalize_headword
from kumquat.statements import execute_prebuilt, is_in_parameter

_SELECT_WRITTEN_FORMS = (
    select(SearchKey.key, *SUMMARY_COLUMNS)
    .join(Entry)
    .where(
        is_in_parameter(SearchKey.lang, "langs"),
        is_in_parameter(SearchKey.key, "keys"),
        SearchKey.is_written_form,
        Entry.status == EntryStatus.READY,
    )
    .order_by(SearchKey.match, SearchKey.score.desc(), Entry.headword)
)


def resolve_texts(
    session: Session, texts: Collection[str], langs: Collection[Language] = tuple(Language)
) -> dict[str, list[EntrySummary]]:
    """Return, for each text, the ready entries of which it is a written form, best first."""
    keys_by_text = {text: normalize_text(text) for text in texts}
    rows = execute_prebuilt(
        session, _SELECT_WRITTEN_FORMS, langs=list(langs), keys=list(keys_by_text.values())
    )
    entries_by_key = defaultdict(list)
    for row in rows.all():
        entries_by_key[row.key].append(EntrySummary._make(row[1:]))
    return {
        text: _put_exact_case_first(entries_by_key[key], text) for text, key in keys_by_text.items()
    }


def _put_exact_case_first(entries: list[EntrySummary], text: str) -> list[EntrySummary]:
    return sorted(entries, key=lambda entry: entry.headword != normalize_headword(text, entry.lang))
