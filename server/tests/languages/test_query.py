import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.languages.language import Language
from kumquat.languages.query import (
    Candidate,
    MatchKind,
    detect_language,
    get_query_keys,
    get_query_variants,
    normalize_text,
    rank_candidates,
    remove_diacritics,
)
from tests.helpers import load_cases

CASES = [pytest.param(case, id=case["name"]) for case in load_cases("query-keys.json")]

texts = st.text() | st.text("alnuUv:13 '’-đÐếǚü银行⽅ｂ。\u0301\u0323\u200b\u00a0")


@pytest.mark.parametrize("case", CASES)
def test_query_keys_match_the_shared_cases(case):
    assert get_query_keys(case["query"]) == case["expectedKeys"]


@pytest.mark.parametrize("case", CASES)
def test_detected_language_matches_the_shared_cases(case):
    assert detect_language(case["query"]) == case["expectedLang"]


@pytest.mark.parametrize("case", load_cases("query-variants.json"))
def test_query_variants_match_the_shared_cases(case):
    assert get_query_variants(case["query"]) == case["expectedVariants"]


@given(texts)
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(texts)
def test_removal_of_diacritics_is_idempotent(text):
    unaccented_text = remove_diacritics(normalize_text(text))

    assert remove_diacritics(unaccented_text) == unaccented_text


@given(texts, st.sampled_from(["NFC", "NFD", "NFKC", "NFKD"]))
def test_keys_do_not_depend_on_the_unicode_form(text, form):
    assert get_query_keys(unicodedata.normalize(form, text)) == get_query_keys(text)


def build_candidate(headword, key, match, lang="vi", score=0):
    return Candidate(Language(lang), headword, key, MatchKind(match), score)


def rank_headwords(candidates, text):
    matches = rank_candidates(candidates, text=text, target_lang=Language.ZH)
    return [candidate.headword for candidate, _ in matches]


def test_kind_of_match_outranks_language_and_score():
    candidates = [
        build_candidate("bánh", "bánh", "headword", score=4),
        build_candidate("bàn", "ban", "spelling", score=3),
        build_candidate("sell", "bán", "equivalent", lang="en", score=2),
        build_candidate("般", "bán", "spelling", lang="zh", score=1),
        build_candidate("bán", "bán", "headword"),
    ]

    assert rank_headwords(candidates, "bán") == ["bán", "般", "sell", "bàn", "bánh"]


def test_ties_go_to_the_detected_language_then_the_target_language_then_the_score():
    candidates = [
        build_candidate("màn", "man", "spelling", score=2),
        build_candidate("mặn", "man", "spelling", score=3),
        build_candidate("慢", "man", "spelling", lang="zh", score=1),
        build_candidate("man", "man", "headword", lang="en"),
    ]

    assert rank_headwords(candidates, "ma") == ["man", "慢", "mặn", "màn"]


def test_prefix_with_the_typed_diacritics_outranks_a_prefix_with_others():
    candidates = [
        build_candidate("bảng", "bang", "spelling", score=1),
        build_candidate("bánh", "bánh", "headword"),
    ]

    assert rank_headwords(candidates, "bá") == ["bánh", "bảng"]


def test_prefix_of_a_spelling_outranks_a_prefix_of_an_equivalent():
    candidates = [
        build_candidate("joy", "niem vui", "equivalent", lang="en"),
        build_candidate("你好", "nihao", "spelling", lang="zh"),
    ]

    assert rank_headwords(candidates, "ni") == ["你好", "joy"]


def test_entry_is_listed_once_with_its_best_match():
    prefix_match = build_candidate("go", "goes", "spelling", lang="en")
    exact_match = build_candidate("go", "go", "headword", lang="en")

    matches = rank_candidates([prefix_match, exact_match], text="go", target_lang=None)

    assert matches == [(exact_match, MatchKind.HEADWORD)]


@pytest.mark.parametrize("text", ["tay", "%", ""])
def test_candidate_that_does_not_match_is_dropped(text):
    assert rank_headwords([build_candidate("tai", "tai", "headword")], text) == []
