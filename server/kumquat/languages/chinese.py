"""Chinese characters: simplified and traditional forms, and words in sentences."""

import re
from collections.abc import Collection
from functools import cache

from opencc import OpenCC

from kumquat.languages.part_of_speech import PartOfSpeech, is_separable
from kumquat.languages.query import HAN_CHARACTER, normalize_text

_MIN_HAN_RATIO = 0.6
_KANA = re.compile("[\u3041-\u30fa]")
# In some words Taiwan writes a different character, which OpenCC does not count as a variant.
_TAIWAN_SUBSTITUTES = {"账": "帳", "它": "牠", "你": "妳", "姐": "姊", "份": "分"}
# What may stand inside a separable verb. It opens with an aspect particle, a complement, a
# quantity or a pronoun, and stays within the clause.
_VERB_INFIX = (
    "[了过着不得完好错起上下到成个点些次场一两二三四五六七八九十几半多大很什这那我你您他她谁]"
    f"{HAN_CHARACTER.pattern}{{0,8}}"
)


@cache
def _get_converter(configuration: str) -> OpenCC:
    return OpenCC(configuration)


def _convert_text(text: str, configuration: str) -> str:
    return str(_get_converter(configuration).convert(text))


def convert_to_simplified(text: str) -> str:
    return _convert_text(text, "t2s")


def convert_to_traditional(text: str) -> str:
    """Return the traditional form in the Taiwan standard."""
    return _convert_text(text, "s2tw")


def get_traditional_variants(traditional: str) -> list[str]:
    """Return a Taiwan-standard form with its classical and Hong Kong variants (這裡, 這裏)."""
    classical = _convert_text(traditional, "tw2t")
    variants = [classical, _convert_text(classical, "t2hk"), _convert_text(classical, "t2tw")]
    return list(dict.fromkeys([traditional, *variants]))


def is_traditional_form(traditional: str, simplified: str) -> bool:
    """Tell whether `traditional` is a way to write `simplified` in traditional characters."""
    if traditional == convert_to_traditional(simplified):
        return True
    if len(traditional) != len(simplified):
        return False
    conversions = zip(
        convert_to_simplified(traditional), _convert_text(traditional, "tw2s"), strict=False
    )
    for expected, character, converted in zip(simplified, traditional, conversions, strict=False):
        if expected not in converted and _TAIWAN_SUBSTITUTES.get(expected) != character:
            return False
    # A character may have several traditional forms (发: 發, 髮), itself among them (只, 台).
    # Big5 holds those, and no character that exists only as a simplification.
    return traditional.encode("big5", errors="ignore").decode("big5") == traditional


def is_chinese_text(text: str) -> bool:
    """Tell whether `text` is mainly Han characters; a word in another script counts as one."""
    other_text, han_count = HAN_CHARACTER.subn(" ", normalize_text(text))
    token_count = han_count + len(other_text.split())
    return han_count > _MIN_HAN_RATIO * token_count and not _KANA.search(text)


def contains_word(sentence: str, word: str, parts_of_speech: Collection[PartOfSpeech]) -> bool:
    """Tell whether `sentence` has `word`, whole or as a split verb (帮了他一个忙)."""
    if word in sentence:
        return True
    return is_separable(parts_of_speech) and any(
        re.search(re.escape(word[:index]) + _VERB_INFIX + re.escape(word[index:]), sentence)
        for index in range(1, len(word))
    )
