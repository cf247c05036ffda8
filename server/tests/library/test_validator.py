import pytest

from kumquat.library.files import list_library_files, load_library
from kumquat.library.validator import find_library_problems
from tests.library.builders import (
    build_english_entry,
    build_linked_entries,
    build_sense,
    build_vietnamese_entry,
    write_library_file,
)


@pytest.fixture
def validate_files(tmp_path):
    def list_problems(entries_by_file_name):
        for file_name, entries in entries_by_file_name.items():
            write_library_file(tmp_path, file_name, entries)
        return list(map(str, find_library_problems(load_library(list_library_files(tmp_path)))))

    return list_problems


def test_complete_library_has_no_problems(validate_files):
    assert validate_files({"en/food.yaml": build_linked_entries()}) == []


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"reading": "/ti/"}, "reading '/ti/' must be IPA with stress marks and no slashes"),
        ({"relations": {"collocation": ["iced tea"]}}, "collocation 'iced tea' has no entry"),
        ({"relations": {}}, "a word needs a synonym, antonym or related word"),
        ({"relations": {}}, "has 0 collocations; it needs 1"),
        ({"frequency_level": 1}, "has 1 collocations; it needs 3"),
        ({"frequency_level": 1}, "the first sense of a level 1 word needs 2 examples"),
        (
            {"senses": [build_sense(pos="phrase")], "relations": {}},
            "a phrase must list its words under relations.related",
        ),
        (
            {"senses": [build_sense(definitions={"zh": "饮料。", "vi": "Trà.", "en": "A drink."})]},
            "sense drink: vi definition is a bare equivalent",
        ),
    ],
)
def test_problem_names_the_file_headword_and_cause(validate_files, fields, expected_cause):
    problems = validate_files({"en/food.yaml": build_linked_entries(**fields)})

    assert f"en/food.yaml: tea: {expected_cause}" in problems


def test_headword_in_two_files_is_reported(validate_files):
    problems = validate_files(
        {"en/food.yaml": [build_english_entry()], "en/home.yaml": [build_english_entry()]}
    )

    assert "en/home.yaml: tea: headword is already in en/food.yaml" in problems


def test_two_spellings_of_one_vietnamese_word_are_reported(validate_files):
    entries = [build_vietnamese_entry("lý do"), build_vietnamese_entry("lí do")]

    problems = validate_files({"vi/work.yaml": entries})

    assert "vi/work.yaml: lí do: headword is already in vi/work.yaml" in problems


def test_examples_that_differ_only_in_the_headword_are_reported(validate_files):
    entries = [build_english_entry("tea"), build_english_entry("soup")]

    problems = validate_files({"en/food.yaml": entries})

    assert (
        "en/food.yaml: soup: example 'The soup is too hot.' repeats a sentence or sentence frame "
        "of tea in en/food.yaml"
    ) in problems
