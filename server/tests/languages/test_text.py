import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.text import (
    build_lexeme,
    contains_lexeme,
    is_valid_headword,
    is_written_in,
    normalize_headword,
)


@pytest.mark.parametrize(
    ("text", "lang", "expected"),
    [
        (" “Give\u00a0 up!” ", "en", "Give up"),
        ("o’clock", "en", "o'clock"),
        ("\u2f45便。", "zh", "方便"),
        ("hoa\u0300 bi\u0300nh", "vi", "hòa bình"),
    ],
)
def test_pasted_text_is_normalized_to_a_headword(text, lang, expected):
    assert normalize_headword(text, Language(lang)) == expected


@given(st.text(), st.sampled_from(Language))
def test_headword_normalization_is_idempotent(text, lang):
    headword = normalize_headword(text, lang)

    assert normalize_headword(headword, lang) == headword


@pytest.mark.parametrize(
    ("headword", "lang"),
    [("金橘", "zh"), ("Đà Nẵng", "vi"), ("mother-in-law", "en"), ("café", "en"), ("a" * 60, "en")],
)
def test_word_in_the_script_of_its_language_is_a_valid_headword(headword, lang):
    assert is_valid_headword(headword, Language(lang))


@pytest.mark.parametrize(
    ("headword", "lang"),
    [
        ("", "en"),
        ("-", "en"),
        ("<b>bold</b>", "en"),
        ("ni3hao3", "en"),
        ("đường", "en"),
        ("金橘", "vi"),
        ("nǐhǎo", "vi"),
        ("jinju", "zh"),
        ("a" * 61, "en"),
        ("a b c d e f g h i", "en"),
    ],
)
def test_markup_another_script_or_long_text_is_not_a_valid_headword(headword, lang):
    assert not is_valid_headword(headword, Language(lang))


@pytest.mark.parametrize(
    ("text", "expected_langs"),
    [
        ("我的iPhone没电了。", ["zh"]),
        ("Tôi dùng Facebook mỗi ngày.", ["vi"]),
        ("We had phở in Huế last week.", ["en"]),
        ("I can go to the bank.", ["en"]),
        ("銀行に行きます。", []),
        ("Я иду в банк.", []),
        ("12345", []),
    ],
)
def test_language_of_a_sentence_is_recognized(text, expected_langs):
    assert [lang for lang in Language if is_written_in(text, lang)] == expected_langs


@pytest.mark.parametrize(
    ("sentence", "headword", "lang", "part_of_speech", "expected"),
    [
        ("She went home.", "go", "en", "verb", True),
        ("He gave it up.", "give up", "en", "verb", True),
        ("That is the children's room.", "child", "en", "noun", True),
        ("I don't know.", "not", "en", "adverb", True),
        ("She won't come.", "will", "en", "auxiliary", True),
        ("What a party!", "art", "en", "noun", False),
        ("He gave me a book and then we walked up.", "give up", "en", "verb", False),
        ("我帮了他一个忙。", "帮忙", "zh", "verb", True),
        ("我给你打个电话。", "打电话", "zh", "phrase", True),
        ("他帮了我，可他很忙。", "帮忙", "zh", "verb", False),
        ("学生有好习惯。", "学习", "zh", "verb", False),
        ("东一句西一句。", "东西", "zh", "noun", False),
        ("Hoà bình là điều quý giá.", "hòa bình", "vi", "noun", True),
        ("Tôi thích bánh này.", "bán", "vi", "verb", False),
        ("Cái bàn này đẹp.", "bán", "vi", "verb", False),
    ],
)
def test_sentence_contains_a_headword_in_its_allowed_forms_only(
    sentence, headword, lang, part_of_speech, expected
):
    result = contains_lexeme(
        sentence, build_lexeme(headword, Language(lang), [PartOfSpeech(part_of_speech)])
    )

    assert result is expected
