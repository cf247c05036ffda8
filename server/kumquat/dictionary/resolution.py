"""Finds the entries of words as real text writes them, with no guess at diacritics or tones."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry, EntryStatus, SearchKey
from kumquat.dictionary.summaries import SUMMARY_COLUMNS, EntrySummary
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text
from kumquat.languages.text import normalize_headword

_SELECT_WRITTEN_FORMS = (
    select(SearchKey.key, *SUMMARY_COLUMNS)
    .join(Entry)
    .where(
        SearchKey.lang == any_(bindparam("langs", type_=ARRAY(SearchKey.lang.type))),
        SearchKey.key == any_(bindparam("keys", type_=ARRAY(Text))),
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
    parameters = {"langs": list(langs), "keys": list(keys_by_text.values())}
    entries_by_key = defaultdict(list)
    for row in session.connection().execute(_SELECT_WRITTEN_FORMS, parameters).all():
        entries_by_key[row.key].append(EntrySummary._make(row[1:]))
    return {
        text: _put_exact_case_first(entries_by_key[key], text) for text, key in keys_by_text.items()
    }


def _put_exact_case_first(entries: list[EntrySummary], text: str) -> list[EntrySummary]:
    return sorted(entries, key=lambda entry: entry.headword != normalize_headword(text, entry.lang))
