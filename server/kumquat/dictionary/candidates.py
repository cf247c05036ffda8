"""Selects, in one statement, the entries that can be among the results of a search.

Every pair of a query key and a language gets two short index scans, one for the key itself and one
for it as a prefix. PostgreSQL keeps the best entries of those, so that only they are sent.
"""

import sys
from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Subquery,
    TableValuedAlias,
    bindparam,
    cast,
    column,
    false,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import array, distinct_on
from sqlalchemy.orm import QueryableAttribute, Session

from kumquat.dictionary.models import INDEXED_PREFIX_LENGTHS, Entry, EntryStatus, SearchKey
from kumquat.dictionary.summaries import SUMMARY_COLUMNS, EntrySummary
from kumquat.languages.language import Language
from kumquat.languages.query import Candidate, MatchKind, detect_language, get_query_keys
from kumquat.statements import execute_prebuilt

MAX_RESULT_COUNT = 20

_MAX_QUERY_KEY_COUNT = 4
# An entry can have several keys with one prefix (yinhang, yin hang, yin2hang2).
_MAX_KEYS_PER_SCAN = 5 * MAX_RESULT_COUNT


def _inline_integer(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL, where a generic plan can match it with an index or a limit."""
    return literal_column(str(value), Integer)


def _build_parameter_table(attribute: QueryableAttribute[Any], row_count: int) -> TableValuedAlias:
    """Build rows of (value, position) from the parameters `<attribute>_1`, `<attribute>_2`, ...

    With a fixed row count PostgreSQL reuses its plan; with an array parameter it would not.
    """
    parameters = [
        cast(bindparam(f"{attribute.key}_{position}", None), attribute.type)
        for position in range(1, row_count + 1)
    ]
    rows = func.unnest(array(parameters))
    return rows.table_valued(
        column("value", attribute.type), with_ordinality="position"
    ).render_derived()


def _select_matching_keys() -> Subquery:
    keys = _build_parameter_table(SearchKey.key, _MAX_QUERY_KEY_COUNT)
    langs = _build_parameter_table(SearchKey.lang, len(Language))
    key, key_length = keys.c.value, func.length(keys.c.value)
    is_typed_key = keys.c.position == 1
    is_equivalent = SearchKey.match == MatchKind.EQUIVALENT
    scan = (
        select(SearchKey.entry_id, SearchKey.key, SearchKey.match, SearchKey.score)
        .where(SearchKey.lang == langs.c.value)
        .correlate(keys, langs)
        .limit(_inline_integer(_MAX_KEYS_PER_SCAN))
    )
    exact_scan = (
        scan.add_columns(false().label("is_prefix"))
        .where(SearchKey.key == key, is_typed_key | ~is_equivalent)
        .order_by(SearchKey.match, SearchKey.score.desc())
    )
    prefix_scan = scan.add_columns(true()).order_by(SearchKey.score.desc())
    short_prefix_scans = [
        prefix_scan.where(key_length == length, func.left(SearchKey.key, length) == key)
        for length in map(_inline_integer, INDEXED_PREFIX_LENGTHS)
    ]
    long_prefix_scan = prefix_scan.where(
        key_length > _inline_integer(max(INDEXED_PREFIX_LENGTHS)),
        SearchKey.key.between(key, key + chr(sys.maxunicode)),
    )
    scans = union_all(exact_scan, *short_prefix_scans, long_prefix_scan).lateral()
    return (
        select(scans, keys.c.position.label("key_position"), langs.c.value.label("lang"))
        .select_from(keys.join(langs, true()).join(scans, true()))
        .subquery()
    )


def _build_rank_order(matches: Subquery) -> list[ColumnElement[Any]]:
    """Order as `rank_candidates` does, short of its comparisons of headwords."""
    is_typed_headword = (
        ~matches.c.is_prefix
        & (matches.c.key_position == 1)
        & (matches.c.match == MatchKind.HEADWORD)
    )
    return [
        is_typed_headword.desc(),
        matches.c.is_prefix,
        matches.c.key_position,
        matches.c.match == MatchKind.EQUIVALENT,
        matches.c.lang != bindparam("detected_lang"),
        matches.c.lang.is_distinct_from(bindparam("target_lang")),
        matches.c.score.desc(),
    ]


def _build_statement() -> Executable:
    matches = _select_matching_keys()
    best_keys = (
        select(matches)
        .ext(distinct_on(matches.c.entry_id))
        .order_by(matches.c.entry_id, *_build_rank_order(matches))
        .subquery()
    )
    results = (
        select(best_keys)
        .order_by(*_build_rank_order(best_keys))
        .limit(_inline_integer(MAX_RESULT_COUNT))
        .subquery()
    )
    return (
        select(results.c.key, results.c.match, results.c.score, *SUMMARY_COLUMNS)
        .join_from(results, Entry, Entry.id == results.c.entry_id)
        .where(Entry.status == EntryStatus.READY)
    )


_SELECT_CANDIDATES = _build_statement()


def load_candidates(
    session: Session, *, query: str, langs: Sequence[Language], target_lang: Language | None
) -> dict[Candidate, EntrySummary]:
    """Return the best entries of `langs`, each under its best key, in no particular order."""
    parameters = {
        **{f"key_{position}": key for position, key in enumerate(get_query_keys(query), start=1)},
        **{f"lang_{position}": lang for position, lang in enumerate(langs, start=1)},
        "detected_lang": detect_language(query),
        "target_lang": target_lang,
    }
    candidates = {}
    for row in execute_prebuilt(session, _SELECT_CANDIDATES, **parameters).all():
        entry = EntrySummary._make(row[3:])
        candidates[Candidate(entry.lang, entry.headword, *row[:3])] = entry
    return candidates
