from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from kumquat.dictionary.candidates import MAX_RESULT_COUNT, load_candidates
from kumquat.dictionary.schemas import SearchItem, SearchResults
from kumquat.languages.language import Language
from kumquat.languages.query import (
    Candidate,
    MatchKind,
    get_pinyin_keys,
    get_query_variants,
    normalize_text,
    rank_candidates,
)
from kumquat.languages.text import can_be_headword


def search_entries(
    session: Session,
    *,
    query: str,
    lang: Language | None,
    native_lang: Language | None,
    target_lang: Language | None,
) -> SearchResults:
    """Search the entries of `lang`, or of all languages if it is None."""
    langs = [lang] if lang else list(Language)
    candidates_by_variant = {
        variant: load_candidates(session, query=variant, langs=langs, target_lang=target_lang)
        for variant in get_query_variants(query)
    }
    items_by_id: dict[UUID, SearchItem] = {}
    for variant, candidates in candidates_by_variant.items():
        for candidate, match in rank_candidates(candidates, text=variant, target_lang=target_lang):
            entry = candidates[candidate]
            item = SearchItem(
                id=entry.id,
                headword=entry.headword,
                lang=entry.lang,
                reading=entry.reading,
                gloss=entry.get_gloss(native_lang, target_lang),
                match=match,
            )
            items_by_id.setdefault(entry.id, item)
    is_known_word = _spells_any_headword(query, candidates_by_variant[query])
    return SearchResults(
        items=list(items_by_id.values())[:MAX_RESULT_COUNT],
        can_generate=not is_known_word and can_be_headword(query, lang),
    )


def _spells_any_headword(query: str, candidates: Iterable[Candidate]) -> bool:
    """Tell whether a spelling matches with every diacritic, tone and word boundary as typed."""
    typed_key = normalize_text(query)
    # Only pinyin may be spaced freely: "work out" does not spell "workout".
    chinese_keys = [typed_key, *get_pinyin_keys(typed_key)[:1]]
    return any(
        candidate.key in (chinese_keys if candidate.lang is Language.ZH else [typed_key])
        for candidate in candidates
        if candidate.match is not MatchKind.EQUIVALENT
    )
