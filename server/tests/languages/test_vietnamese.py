import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.languages.vietnamese import (
    get_spelling_variants,
    get_tone_names,
    standardize_tone_marks,
)

syllables = st.builds(
    str.__add__,
    st.sampled_from(["", "h", "kh", "l", "ng", "th", "x"]),
    st.sampled_from(["í", "ỹ", "oà", "ỏe", "úy", "uỵ", "oàn", "uyền", "ai", "ay", "úi"]),
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("hoà bình", "hòa bình"), ("Thuý khoẻ", "Thúy khỏe"), ("HOÀ", "HÒA")],
)
def test_tone_mark_of_an_open_syllable_moves_to_the_first_vowel(text, expected):
    assert standardize_tone_marks(text) == expected


@pytest.mark.parametrize("text", ["quý", "hoàn", "ngoài", "hoặc", "huýt", "thuở"])
def test_tone_mark_with_one_correct_position_stays(text):
    assert standardize_tone_marks(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hòa bình", ["hòa bình", "hoà bình"]),
        ("lý do", ["lý do", "lí do"]),
        ("quý", ["quý", "quí"]),
        ("thúy", ["thúy", "thuý"]),
        ("thúi", ["thúi"]),
        ("tay", ["tay"]),
    ],
)
def test_variants_differ_in_tone_position_or_a_sole_vowel(text, expected):
    assert get_spelling_variants(text) == expected


def test_variant_count_of_a_long_phrase_is_bounded():
    variants = get_spelling_variants("lý kỳ mỹ tỷ hòa khỏe thúy")

    assert len(variants) < 10
    assert "lí kì mĩ tỉ hoà khoẻ thuý" in variants


@given(st.lists(syllables, min_size=1, max_size=3).map(" ".join))
def test_all_variants_of_a_word_share_their_variants_and_tones(text):
    variants = get_spelling_variants(text)

    for variant in variants:
        assert set(get_spelling_variants(variant)) == set(variants)
        assert get_tone_names(variant) == get_tone_names(text)


def test_tone_names_follow_from_the_spelling():
    assert get_tone_names("ăn Đường tiếng hỏi mỹ Việt") == [
        "ngang",
        "huyền",
        "sắc",
        "hỏi",
        "ngã",
        "nặng",
    ]
