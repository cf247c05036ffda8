import pytest

from kumquat.languages.english import (
    convert_to_british,
    get_contractions,
    get_inflections,
    get_possessives,
    get_unpunctuated_forms,
    is_ipa_with_stress,
)
from kumquat.languages.part_of_speech import PartOfSpeech


@pytest.mark.parametrize(
    ("text", "part_of_speech", "expected_form"),
    [
        ("go", "verb", "went"),
        ("be", "auxiliary", "were"),
        ("mouse", "noun", "mice"),
        ("person", "noun", "people"),
        ("good", "adjective", "best"),
        ("give up", "verb", "gave up"),
        ("post office", "noun", "post offices"),
        ("make a mistake", "phrase", "made a mistake"),
        ("suddenly realize", "phrase", "suddenly realized"),
        ("text back", "phrase", "texted back"),
        ("selfie", "noun", "selfies"),
    ],
)
def test_inflections_include_regular_and_irregular_forms(text, part_of_speech, expected_form):
    assert expected_form in get_inflections(text, [PartOfSpeech(part_of_speech)])


def test_word_is_inflected_only_as_its_own_parts_of_speech():
    assert get_inflections("book", [PartOfSpeech.NOUN]) == ["book", "books"]


def test_contraction_has_no_inflections():
    assert get_inflections("don t", [PartOfSpeech.AUXILIARY]) == ["don t"]


def test_contractions_are_those_of_any_form_of_the_auxiliary():
    assert get_contractions("do", [PartOfSpeech.AUXILIARY]) == ["don't", "doesn't", "didn't"]


@pytest.mark.parametrize(
    ("headword", "expected"),
    [("don't", ["dont"]), ("can't", ["cant"]), ("T-shirt", ["tshirt"]), ("she'll", [])],
)
def test_punctuation_may_be_left_out_unless_that_gives_another_word(headword, expected):
    assert get_unpunctuated_forms(headword) == expected


def test_possessives_include_that_of_an_irregular_plural():
    assert get_possessives("child", [PartOfSpeech.NOUN]) == ["child's", "children's"]


@pytest.mark.parametrize(
    ("reading", "expected"),
    [("ˈwɔtɚ", True), ("maʊs", True), ("ɡɪv ˈʌp", True), ("wɔtɚ", False), ("/rʌn/", False)],
)
def test_ipa_needs_stress_on_a_word_of_several_syllables(reading, expected):
    assert is_ipa_with_stress(reading) is expected


@pytest.mark.parametrize(
    ("text", "expected_spelling"),
    [
        ("favorite colors", "favourite colours"),
        ("neighborhood", "neighbourhood"),
        ("city center", "city centre"),
        ("kilometers", "kilometres"),
        ("apologized", "apologised"),
        ("driver s license", "driver s licence"),
        ("traveling", "travelling"),
        ("practicing math", "practising maths"),
    ],
)
def test_american_spelling_converts_to_british(text, expected_spelling):
    assert convert_to_british(text) == expected_spelling


@pytest.mark.parametrize(
    "text", ["doctor", "laboratory", "letter", "prize", "moment", "tired", "practical"]
)
def test_spelling_that_both_varieties_share_is_unchanged(text):
    assert convert_to_british(text) == text
