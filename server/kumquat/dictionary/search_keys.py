"""The keys under which an entry is found: one for each way that a learner may type it."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from kumquat.languages import chinese, english, pinyin, vietnamese
from kumquat.languages.language import Language
from kumquat.languages.query import MatchKind, get_pinyin_keys, normalize_text, remove_diacritics
from kumquat.library.schema import MAX_FREQUENCY_LEVEL, EntryContent

# Each weight exceeds the sum of those below it.
_OWN_SPELLING_WEIGHT = 4000
_EXACT_EQUIVALENT_WEIGHT = 2000
_FREQUENCY_WEIGHT = 200
_PRIMARY_WEIGHT = 100
_BREVITY_WEIGHT = 5
_MAX_SCORED_LENGTH = 20
_MAX_SCORED_SENSE_COUNT = 4


class StoredKey(NamedTuple):
    key: str
    match: MatchKind
    score: int
    is_written_form: bool


class _KeyGroup(NamedTuple):
    keys: list[str]
    match: MatchKind
    is_written_form: bool = False
    # False for an inflection, a sense's own reading and the equivalents of later senses.
    is_primary: bool = True
    # True for an equivalent whose diacritics were removed.
    is_unaccented: bool = False


def build_search_keys(content: EntryContent, lang: Language) -> list[StoredKey]:
    """Return the distinct keys of `content`, which must have passed `find_entry_problems`."""
    headword_key = normalize_text(content.headword)
    equivalent_groups = list(_build_equivalent_groups(content))
    groups = [
        _KeyGroup([headword_key], MatchKind.HEADWORD, is_written_form=True),
        *_SPELLING_BUILDERS[lang](content),
        *equivalent_groups,
        *(_build_unaccented_group(group, lang) for group in equivalent_groups),
    ]
    stored_keys: dict[str, StoredKey] = {}
    for group in groups:
        score = _compute_score(content, group)
        for key in group.keys:
            stored_keys.setdefault(key, StoredKey(key, group.match, score, group.is_written_form))
    return list(stored_keys.values())


def _compute_score(content: EntryContent, group: _KeyGroup) -> int:
    return (
        _OWN_SPELLING_WEIGHT * (group.match is not MatchKind.EQUIVALENT)
        + _EXACT_EQUIVALENT_WEIGHT * (not group.is_unaccented)
        + _FREQUENCY_WEIGHT * (MAX_FREQUENCY_LEVEL - content.frequency_level)
        + _PRIMARY_WEIGHT * group.is_primary
        + _BREVITY_WEIGHT * max(0, _MAX_SCORED_LENGTH - len(content.headword))
        # Within a frequency level, the word with more senses is usually the more common one.
        + min(len(content.senses), _MAX_SCORED_SENSE_COUNT)
    )


def _get_reading_keys(headword: str, reading: str) -> list[str]:
    marked_key = normalize_text(reading)
    numbered_variants = pinyin.get_numbered_variants(headword, reading)
    pinyin_keys = [key for variant in numbered_variants for key in get_pinyin_keys(variant)]
    return [
        # These three keep the syllable boundaries, for xi an and for a prefix with tones.
        marked_key,
        remove_diacritics(marked_key),
        re.sub("[ 5]", "", numbered_variants[0]).replace("ü", "v"),
        *pinyin_keys,
        *(key.replace("v", "u") for key in pinyin_keys),
    ]


def _build_chinese_groups(content: EntryContent) -> Iterator[_KeyGroup]:
    traditional_forms = [forms.traditional for forms in content.list_forms() if forms.traditional]
    for traditional in [*traditional_forms, chinese.convert_to_traditional(content.headword)]:
        variants = chinese.get_traditional_variants(traditional)
        yield _KeyGroup(variants, MatchKind.SPELLING, is_written_form=True)
    for forms in content.list_forms():
        if forms.reading:
            keys = _get_reading_keys(content.headword, forms.reading)
            yield _KeyGroup(keys, MatchKind.SPELLING, is_primary=forms is content)


def _build_vietnamese_groups(content: EntryContent) -> Iterator[_KeyGroup]:
    variants = vietnamese.get_spelling_variants(normalize_text(content.headword))
    yield _KeyGroup(variants, MatchKind.SPELLING, is_written_form=True)
    yield _KeyGroup([remove_diacritics(variant) for variant in variants], MatchKind.SPELLING)


def _build_english_groups(content: EntryContent) -> Iterator[_KeyGroup]:
    headword_key = normalize_text(content.headword)
    forms = [
        *english.get_inflections(headword_key, content.parts_of_speech),
        *english.get_split_forms(headword_key, content.parts_of_speech),
        *english.get_possessives(headword_key, content.parts_of_speech),
        *english.get_contractions(headword_key, content.parts_of_speech),
    ]
    keys = [normalize_text(form) for form in forms]
    keys += [english.convert_to_british(key) for key in keys]
    yield _KeyGroup(keys, MatchKind.SPELLING, is_written_form=True, is_primary=False)
    plain_keys = [
        *english.get_unpunctuated_forms(content.headword),
        remove_diacritics(headword_key),
    ]
    yield _KeyGroup(plain_keys, MatchKind.SPELLING)


_SPELLING_BUILDERS = {
    Language.ZH: _build_chinese_groups,
    Language.VI: _build_vietnamese_groups,
    Language.EN: _build_english_groups,
}


def _get_equivalent_keys(term: str, lang: Language) -> list[str]:
    key = normalize_text(term)
    match lang:
        case Language.ZH:
            return [key, *chinese.get_traditional_variants(chinese.convert_to_traditional(key))]
        case Language.VI:
            return vietnamese.get_spelling_variants(key)
        case Language.EN:
            return [key, english.convert_to_british(key)]


def _build_equivalent_groups(content: EntryContent) -> Iterator[_KeyGroup]:
    for index, sense in enumerate(content.senses):
        keys = [
            key
            for lang in Language
            for term in sense.equivalents.get_terms(lang)
            for key in _get_equivalent_keys(term, lang)
        ]
        yield _KeyGroup(keys, MatchKind.EQUIVALENT, is_primary=index == 0)
    for forms in content.list_forms():
        if forms.sino_vietnamese:
            keys = _get_equivalent_keys(forms.sino_vietnamese, Language.VI)
            yield _KeyGroup(keys, MatchKind.EQUIVALENT, is_primary=False)


def _build_unaccented_group(equivalents: _KeyGroup, entry_lang: Language) -> _KeyGroup:
    keys = [remove_diacritics(key) for key in equivalents.keys]
    if entry_lang is Language.EN:
        # Such a query is detected as English, so "go" would list wood (gỗ) above 去 and đi.
        keys = [key for key in keys if not english.is_known_word(key)]
    return equivalents._replace(keys=keys, is_unaccented=True)
