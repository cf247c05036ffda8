import anyio
import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from dev.sample_generator import SampleGenerator, build_sample_entry, build_sample_example
from kumquat.generation.generators import EntryRequest
from kumquat.generation.headwords import standardize_headword
from kumquat.languages.language import Language
from kumquat.languages.text import is_valid_headword
from kumquat.library.checks import find_entry_problems


def build_phrases(alphabet):
    return st.lists(st.text(alphabet, min_size=1, max_size=6), min_size=1, max_size=8).map(" ".join)


han_characters = st.characters(min_codepoint=0x4E00, max_codepoint=0x9FA5)
texts_with_language = st.one_of(
    st.tuples(build_phrases("abcdefghijklmnopqrstuvwxyzé"), st.just(Language.EN)),
    st.tuples(build_phrases("abcđeghiklmnoqtuyăâêôơưáàảãạếệốớự"), st.just(Language.VI)),
    st.tuples(st.text(han_characters, min_size=1, max_size=60), st.just(Language.ZH)),
)


@given(texts_with_language)
def test_sample_entry_of_any_headword_passes_the_checks(text_with_language):
    text, lang = text_with_language
    headword = standardize_headword(text, lang)
    assume(is_valid_headword(headword, lang))

    assert find_entry_problems(build_sample_entry(headword, lang), lang) == []


def test_sample_examples_differ_between_requests():
    assert len({build_sample_example("bank", Language.EN).en for _ in range(3)}) > 1


@pytest.mark.parametrize(("text", "expected_kind"), [("went", "form"), ("building", "headword")])
def test_only_a_mere_inflection_is_reported_as_a_form(text, expected_kind):
    request = EntryRequest(lang=Language.EN, text=text)

    assert anyio.run(SampleGenerator().generate_entry, request).kind == expected_kind
