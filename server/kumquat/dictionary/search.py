"""Search: PostgreSQL selects candidates from the key table, and `rank_candidates` orders them."""

import sys
from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from kumquat.dictionary.models import INDEXED_PREFIX_LENGTHS, Entry, EntryStatus, SearchKey
from kumquat.dictionary.schemas import SearchItem, SearchResults
from kumquat.dictionary.service import SUMMARY_COLUMNS, EntrySummary
from kumquat.languages.language import Language
from kumquat.languages.query import (
    Candidate,
    MatchKind,
    detect_language,
    get_pinyin_keys,
    get_query_keys,
    normalize_text,
    rank_candidates,
)
from kumquat.languages.text import is_valid_headword, normalize_headword

MAX_RESULT_COUNT = 20

_KEY_COLUMNS = (SearchKey.entry_id, SearchKey.key, SearchKey.match, SearchKey.score)


@cache
def _build_candidate_statement(prefix_lengths: tuple[int | None, ...]) -> Select[Any]:
    langs = (
        func.unnest(bindparam("langs", type_=ARRAY(SearchKey.lang.type)))
        .table_valued("lang")
        .render_derived()
    )
    branches = []
    for index, prefix_length in enumerate(prefix_lengths):
        key = bindparam(f"key_{index}", type_=Text)
        keys = select(*_KEY_COLUMNS).where(SearchKey.lang == langs.c.lang).correlate(langs)
        branches.append(
            keys.where(SearchKey.key == key)
            .order_by(SearchKey.match, SearchKey.score.desc())
            .limit(literal_column("20"))
        )
        if prefix_length:
            condition = func.left(SearchKey.key, literal_column(str(prefix_length))) == key
        else:
            condition = SearchKey.key.between(key, key + chr(sys.maxunicode))
        branches.append(
            keys.where(condition).order_by(SearchKey.score.desc()).limit(literal_column("60"))
        )
    candidates = union_all(*branches).lateral()
    return (
        select(candidates.c.key, candidates.c.match, candidates.c.score, *SUMMARY_COLUMNS)
        .select_from(langs)
        .join(candidates, true())
        .join(Entry, Entry.id == candidates.c.entry_id)
        .where(Entry.status == EntryStatus.READY)
    )


def _is_spelling_of_any(query: str, candidates: Sequence[Candidate]) -> bool:
    typed_key = normalize_text(query)
    pinyin_keys = get_pinyin_keys(typed_key)[:1]
    return any(
        candidate.key == typed_key
        or (candidate.lang is Language.ZH and candidate.key in pinyin_keys)
        for candidate in candidates
        if candidate.match is not MatchKind.EQUIVALENT
    )


def search_entries(
    session: Session,
    *,
    query: str,
    lang: Language | None,
    native_lang: Language | None,
    target_lang: Language | None,
) -> SearchResults:
    keys = get_query_keys(query)
    if not keys:
        return SearchResults(items=[], can_generate=False)
    statement = _build_candidate_statement(
        tuple(len(key) if len(key) in INDEXED_PREFIX_LENGTHS else None for key in keys)
    )
    parameters = {f"key_{index}": key for index, key in enumerate(keys)}
    rows = session.connection().execute(
        statement, {**parameters, "langs": [lang] if lang else list(Language)}
    )
    summaries = {}
    for key, match, score, *columns in rows:
        summary = EntrySummary(*columns)
        summaries[Candidate(summary.lang, summary.headword, key, match, score)] = summary
    matches = rank_candidates(summaries, text=query, target_lang=target_lang)[:MAX_RESULT_COUNT]
    headword_lang = lang or detect_language(query)
    return SearchResults(
        items=[
            SearchItem(
                **summaries[c]._asdict(),
                gloss=summaries[c].get_gloss(native_lang, target_lang),
                match=m,
            )
            for c, m in matches
        ],
        can_generate=is_valid_headword(normalize_headword(query, headword_lang), headword_lang)
        and not _is_spelling_of_any(query, list(summaries)),
    )
