import unicodedata

import pytest

from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.text import build_lexeme
from kumquat.library.checks import find_entry_problems, find_example_problems
from kumquat.library.schema import EntryContent, ExampleContent
from tests.library.builders import (
    build_chinese_entry,
    build_english_entry,
    build_example,
    build_sense,
    build_vietnamese_entry,
)

ENTRY_BUILDERS = {
    "zh": build_chinese_entry,
    "vi": build_vietnamese_entry,
    "en": build_english_entry,
}


def check_entry(lang, **fields):
    content = EntryContent.model_validate(ENTRY_BUILDERS[lang](**fields))
    return find_entry_problems(content, Language(lang))


def check_example(headword, lang, **fields):
    return find_example_problems(
        ExampleContent.model_validate(build_example(**fields)),
        build_lexeme(headword, Language(lang), [PartOfSpeech.NOUN]),
    )


@pytest.mark.parametrize("lang", ENTRY_BUILDERS)
def test_correct_entry_has_no_problems(lang):
    assert check_entry(lang) == []


@pytest.mark.parametrize(
    ("lang", "fields", "expected_cause"),
    [
        ("en", {"headword": "tea2"}, "characters that a headword in en cannot have"),
        ("zh", {"headword": "銀行"}, "must be spelled '银行'"),
        ("vi", {"headword": "hoà"}, "must be spelled 'hòa'"),
        ("zh", {"sino_vietnamese": None}, "sino_vietnamese is required"),
        ("vi", {"reading": "tra"}, "reading is not allowed"),
        ("zh", {"reading": "chà"}, "where 茶 needs one of: chá"),
        ("zh", {"traditional": "荼"}, "does not fit the headword"),
        ("zh", {"sino_vietnamese": "trà xanh"}, "one syllable per character"),
        ("en", {"reading": "/ti/"}, "must be IPA"),
        ("en", {"senses": [build_sense(), build_sense()]}, "sense_key 'drink' is used twice"),
        ("en", {"relations": {"synonym": ["tea"]}}, "points to the entry itself"),
        ("en", {"relations": {"synonym": ["cha"], "related": ["cha"]}}, "'cha' is listed twice"),
        ("en", {"relations": {"related": ["茶"]}}, "relation target '茶'"),
    ],
)
def test_fault_of_an_entry_is_reported(lang, fields, expected_cause):
    [cause] = check_entry(lang, **fields)

    assert expected_cause in cause


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"classifier": "cup"}, "classifier 'cup'"),
        ({"definitions": {"zh": "A drink.", "vi": "Đồ uống.", "en": "A drink."}}, "zh definition"),
        (
            {"definitions": {"zh": "饮料。", "vi": "A hot drink.", "en": "A drink."}},
            "vi definition",
        ),
        ({"equivalents": {"en": ["cha"]}}, "own language"),
        ({"equivalents": {"vi": ["trà (chè)"]}}, "no brackets"),
        ({"equivalents": {"vi": ["茶"]}}, "is not in vi"),
        ({"equivalents": {"zh": ["茶葉"]}}, "simplified characters"),
        ({"examples": [build_example(en="Our team won.")]}, "does not contain the headword"),
    ],
)
def test_fault_of_a_sense_is_reported_with_its_key(fields, expected_cause):
    [cause] = check_entry("en", senses=[build_sense(**fields)])

    assert cause.startswith("sense drink: ")
    assert expected_cause in cause


@pytest.mark.parametrize(
    ("headword", "lang", "fields", "expected_cause"),
    [
        ("tea", "en", {"en": "Tôi thích uống tea."}, "en text"),
        ("tea", "en", {"vi": "The tea is too hot."}, "vi text"),
        ("tea", "en", {"en": "tea " + "a" * 197}, "has 201 characters"),
        ("tea", "en", {"reading": "ti"}, "reading is not allowed"),
        ("茶", "zh", {}, "reading is required"),
        ("茶", "zh", {"reading": "Chá tài tāng le."}, "where 烫 needs"),
    ],
)
def test_fault_of_an_example_is_reported(headword, lang, fields, expected_cause):
    [cause] = check_example(headword, lang, **fields)

    assert expected_cause in cause


def test_example_length_counts_composed_characters():
    sentence = unicodedata.normalize("NFD", "trà " * 49 + "ướt.")

    assert check_example("trà", "vi", vi=sentence) == []
