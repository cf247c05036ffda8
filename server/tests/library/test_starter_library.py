from collections import defaultdict

import pytest

from kumquat.dictionary.candidates import MAX_RESULT_COUNT
from kumquat.languages.language import Language
from kumquat.languages.query import get_query_keys, rank_candidates
from kumquat.library.files import STARTER_LIBRARY_DIRECTORY, list_library_files, load_library
from kumquat.library.validator import find_library_problems
from tests.dictionary.spellings import build_candidates, list_spellings

# One process runs all of these, so the library is loaded once.
pytestmark = pytest.mark.xdist_group("starter_library")


@pytest.fixture(scope="module")
def library():
    return load_library(list_library_files(STARTER_LIBRARY_DIRECTORY))


@pytest.fixture(scope="module")
def candidates_by_key(library):
    candidates_by_key = defaultdict(list)
    for entry in library.entries:
        for candidate in build_candidates(entry.content, entry.lang):
            candidates_by_key[candidate.key].append(candidate)
    return candidates_by_key


def search_exact_matches(candidates_by_key, text, target_lang=None):
    candidates = [item for key in get_query_keys(text) for item in candidates_by_key[key]]
    matches = rank_candidates(candidates, text=text, target_lang=target_lang)[:MAX_RESULT_COUNT]
    return [(candidate.lang, candidate.headword) for candidate, _ in matches]


def test_starter_library_has_no_problems(library):
    assert list(map(str, find_library_problems(library))) == []


def test_each_starter_entry_is_listed_under_each_of_its_spellings(library, candidates_by_key):
    missed_spellings = [
        spelling
        for entry in library.entries
        for spelling in list_spellings(entry.content, entry.lang)
        if (entry.lang, entry.content.headword)
        not in search_exact_matches(candidates_by_key, spelling)
    ]

    assert missed_spellings == []


@pytest.mark.parametrize(
    ("query", "target_lang", "expected_headword"),
    [
        ("I", Language.ZH, "我"),
        ("me", Language.ZH, "我"),
        ("ten", Language.VI, "mười"),
        ("ăn", Language.ZH, "吃"),
        ("hoc", Language.EN, "learn"),
        ("吃", Language.VI, "ăn"),
        ("這裏", Language.EN, "here"),
    ],
)
def test_translation_is_among_the_first_three_results(
    candidates_by_key, query, target_lang, expected_headword
):
    results = search_exact_matches(candidates_by_key, query, target_lang)

    assert (target_lang, expected_headword) in results[:3]


@pytest.mark.parametrize("translation", [(Language.ZH, "去"), (Language.VI, "đi")])
def test_translation_directly_follows_the_words_that_the_query_spells(
    candidates_by_key, translation
):
    results = search_exact_matches(candidates_by_key, "go", target_lang=translation[0])

    spellings = [(Language.EN, "go"), (Language.VI, "gõ"), (Language.VI, "gỗ")]
    assert results[:4] == [*spellings, translation]
