import pypinyin
from hypothesis import given
from hypothesis import strategies as st

from kumquat.languages.chinese import convert_to_traditional
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text, rank_candidates
from kumquat.library.schema import EntryContent
from tests.dictionary.spellings import build_candidates, list_spellings
from tests.library.builders import (
    build_chinese_entry,
    build_english_entry,
    build_sense,
    build_vietnamese_entry,
)

VIETNAMESE_SYLLABLES = ["Đà", "hòa", "khỏe", "lý", "mì", "nghiêng", "quý", "thúy", "tay", "ướt"]


@st.composite
def draw_chinese_entry(draw):
    headword = draw(st.text("一不西安女绿略去发里儿好长了", min_size=1, max_size=5))
    syllables = [
        draw(st.sampled_from(readings))
        for readings in pypinyin.pinyin(list(headword), heteronym=True)
    ]
    return build_chinese_entry(
        headword=headword, reading=" ".join(syllables), traditional=convert_to_traditional(headword)
    )


vietnamese_headwords = st.lists(st.sampled_from(VIETNAMESE_SYLLABLES), min_size=1, max_size=8)
english_headwords = st.from_regex("[A-Za-z]{1,8}([ '-][a-z]{1,8}){0,3}", fullmatch=True)
entries = st.one_of(
    st.tuples(draw_entry.map(EntryContent.model_validate), st.just(lang))
    for lang, draw_entry in {
        Language.ZH: draw_chinese_entry(),
        Language.VI: vietnamese_headwords.map(" ".join).map(build_vietnamese_entry),
        Language.EN: english_headwords.map(build_english_entry),
    }.items()
)


def rank_chinese_headwords(entries, text):
    candidates = [
        candidate
        for entry in entries
        for candidate in build_candidates(EntryContent.model_validate(entry), Language.ZH)
    ]
    matches = rank_candidates(candidates, text=text, target_lang=None)
    return [candidate.headword for candidate, _ in matches]


@given(entries)
def test_any_word_matches_each_of_its_spellings(entry):
    candidates = build_candidates(*entry)

    for spelling in list_spellings(*entry):
        [(_, match_kind)] = rank_candidates(candidates, text=spelling, target_lang=None)
        assert match_kind in ("headword", "spelling"), spelling


@given(entries)
def test_every_stored_key_is_normalized(entry):
    keys = [candidate.key for candidate in build_candidates(*entry)]

    assert keys == [normalize_text(key) for key in keys]


def test_typed_tone_outranks_a_more_common_word():
    entries = [
        build_chinese_entry(headword="妈", reading="mā", frequency_level=1),
        build_chinese_entry(headword="马", reading="mǎ", frequency_level=2),
        build_chinese_entry(headword="嘛", reading="ma", frequency_level=3),
    ]

    first_results = [
        rank_chinese_headwords(entries, text)[0] for text in ("ma", "mǎ", "ma3", "ma0")
    ]

    assert first_results == ["妈", "马", "马", "嘛"]


def test_typed_umlaut_outranks_a_more_common_word():
    entries = [
        build_chinese_entry(headword="路", reading="lù", frequency_level=1),
        build_chinese_entry(headword="绿", reading="lǜ", frequency_level=2),
    ]

    first_results = [rank_chinese_headwords(entries, text)[0] for text in ("lu", "lü", "lv4")]

    assert first_results == ["路", "绿", "绿"]


def test_equivalent_as_typed_outranks_one_with_diacritics():
    entries = [
        build_chinese_entry(
            headword="打", frequency_level=1, senses=[build_sense(equivalents={"vi": ["gõ"]})]
        ),
        build_chinese_entry(
            headword="走", frequency_level=2, senses=[build_sense(equivalents={"en": ["go"]})]
        ),
    ]

    assert rank_chinese_headwords(entries, "go") == ["走", "打"]


def test_word_with_more_senses_wins_within_a_frequency_level():
    entries = [
        build_chinese_entry(headword="号", reading="hào"),
        build_chinese_entry(headword="好", reading="hǎo", senses=[build_sense()] * 2),
    ]

    assert rank_chinese_headwords(entries, "hao") == ["好", "号"]
