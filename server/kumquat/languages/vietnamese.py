"""Vietnamese spelling: tone mark placement, i and y, and words in sentences."""

import re
import unicodedata
from itertools import islice, product

from kumquat.languages.query import HAN_CHARACTER, normalize_text, remove_diacritics

_MAX_MIXED_VARIANTS = 8
_MIN_SYLLABLE_RATIO = 0.5
_MAX_WORDS_WITHOUT_DIACRITICS = 4

_LEVEL_TONE_NAME = "ngang"
_TONE_NAMES_BY_MARK = {
    "\u0300": "huyền",
    "\u0301": "sắc",
    "\u0309": "hỏi",
    "\u0303": "ngã",
    "\u0323": "nặng",
}

# These patterns match NFD text.
_TONE_MARK = f"[{''.join(_TONE_NAMES_BY_MARK)}]"
_TONE_ON_SECOND_VOWEL = re.compile(
    rf"(o(?=[ae])|(?<!q)u(?=y))([aey])({_TONE_MARK})(?![\w\u0300-\u036f])", re.IGNORECASE
)
_TONE_ON_FIRST_VOWEL = re.compile(f"(o(?=.[ae])|u(?=.y))({_TONE_MARK})([aey])$")
_SOLE_VOWEL_I_OR_Y = re.compile(f"(qu|[bcdđghklmnprstvx]*)[iy]({_TONE_MARK}?)")

_UNACCENTED_SYLLABLE = re.compile(
    "(ngh?|[cgknpt]h|tr|[bcdghklmnpqrstvx])?[aeiouy]{1,3}(ng|[cn]h|[cmnpt])?"
)


def get_tone_names(text: str) -> list[str]:
    syllables = unicodedata.normalize("NFD", normalize_text(text)).split()
    marks = [re.search(_TONE_MARK, syllable) for syllable in syllables]
    return [_TONE_NAMES_BY_MARK[mark[0]] if mark else _LEVEL_TONE_NAME for mark in marks]


def standardize_tone_marks(text: str) -> str:
    """Put the tone mark of a final oa, oe or uy on its first vowel (hoà becomes hòa)."""
    decomposed = unicodedata.normalize("NFD", text)
    return unicodedata.normalize("NFC", _TONE_ON_SECOND_VOWEL.sub(r"\1\3\2", decomposed))


def _get_syllable_variants(syllable: str) -> list[str]:
    standard_syllable = standardize_tone_marks(syllable)
    decomposed = unicodedata.normalize("NFD", standard_syllable)
    if match := _SOLE_VOWEL_I_OR_Y.fullmatch(decomposed):
        variants = [match[1] + vowel + match[2] for vowel in "iy"]
    else:
        variants = [standard_syllable, _TONE_ON_FIRST_VOWEL.sub(r"\1\3\2", decomposed)]
    composed_variants = [unicodedata.normalize("NFC", variant) for variant in variants]
    return list(dict.fromkeys([syllable, *composed_variants]))


def get_spelling_variants(normalized_text: str) -> list[str]:
    """Return the text, then its spellings with the other tone mark position and with i or y."""
    syllable_variants = [_get_syllable_variants(syllable) for syllable in normalized_text.split()]
    mixed_variants = islice(product(*syllable_variants), _MAX_MIXED_VARIANTS)
    opposite_variant = tuple(variants[-1] for variants in syllable_variants)
    return list(dict.fromkeys(map(" ".join, [*mixed_variants, opposite_variant])))


def is_vietnamese_text(text: str) -> bool:
    """Tell whether `text` is mainly Vietnamese syllables, written with their diacritics."""
    normalized_text = normalize_text(text)
    unaccented_text = remove_diacritics(normalized_text)
    words = [word for word in unaccented_text.split() if word.isalpha()]
    if not words or HAN_CHARACTER.search(text):
        return False
    syllable_count = sum(1 for word in words if _UNACCENTED_SYLLABLE.fullmatch(word))
    if unaccented_text == normalized_text:
        return syllable_count == len(words) <= _MAX_WORDS_WITHOUT_DIACRITICS
    return syllable_count >= _MIN_SYLLABLE_RATIO * len(words)


def contains_word(sentence: str, word: str) -> bool:
    """Tell whether `sentence` has the syllables of `word`, in any of its spellings."""
    padded_sentence = f" {normalize_text(sentence)} "
    variants = get_spelling_variants(normalize_text(word))
    return any(f" {variant} " in padded_sentence for variant in variants)
