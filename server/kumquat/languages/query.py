"""The query side of search: normalization, keys, language detection and ranking.

The app has a port of this module for offline search, and both are tested against
test/cases/query-*.json. An entry's spellings therefore belong in the stored keys, not here.
"""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from enum import IntEnum, StrEnum
from operator import itemgetter
from typing import NamedTuple

from kumquat.languages.language import Language

HAN_CHARACTER = re.compile("[\u3007\u3400-\u4dbf\u4e00-\u9fff\U00020000-\U000323af]")

_INVISIBLE_CHARACTER = re.compile(
    "[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]"
)
# Look-alikes that NFKC leaves alone: the eth of legacy Vietnamese fonts, the a, g and apostrophe
# of typeset pinyin, and the simplified radicals that text copied from a PDF has for characters.
_LOOK_ALIKES = str.maketrans(
    "\u00d0\u00f0\u0251\u0261\u02bc" + "⺟⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳",
    "Đđag'" + "母民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟",
)
_WORD = re.compile(r"[^\W_]+")
_SPACE_BETWEEN_HAN_CHARACTERS = re.compile(f"({HAN_CHARACTER.pattern}) (?={HAN_CHARACTER.pattern})")
_COMBINING_MARK = re.compile("[\u0300-\u036f]")
# In NFD: đ, the five tone marks, the circumflex, the breve and the horn.
_VIETNAMESE_DIACRITIC = re.compile("[đ\u0300\u0301\u0303\u0309\u0323\u0302\u0306\u031b]")
# The infinitive marker, the articles and the common Vietnamese classifiers, which learners type
# before a word. The classifiers are also listed without their diacritics.
_LEADING_MARKER = re.compile(
    "(?:to|an?|the|con|c[áa]i|chi[ếe]c|qu[ảa]|tr[áa]i|quy[ểe]n|cu[ốo]n) (.+)"
)

_PINYIN_U_WITH_COLON = re.compile("([ln])u:(?=[a-z1-5])")
_PINYIN_TONE_DIGITS = str.maketrans("\u0304\u0301\u030c\u0300" + "0", "12345")
_NUMBERED_PINYIN = re.compile("[a-z][a-z1-5]*")
_NEUTRAL_TONE_DIGIT = "5"


class MatchKind(StrEnum):
    HEADWORD = "headword"
    SPELLING = "spelling"
    EQUIVALENT = "equivalent"
    PREFIX = "prefix"


class Candidate(NamedTuple):
    """A stored key, with the entry that it belongs to."""

    lang: Language
    headword: str
    key: str
    match: MatchKind
    score: int


class _Tier(IntEnum):
    HEADWORD = 0
    SPELLING = 1
    EQUIVALENT = 2
    DERIVED_KEY = 3
    PREFIX = 4


_MATCH_KINDS = {
    _Tier.HEADWORD: MatchKind.HEADWORD,
    _Tier.SPELLING: MatchKind.SPELLING,
    _Tier.EQUIVALENT: MatchKind.EQUIVALENT,
    _Tier.DERIVED_KEY: MatchKind.SPELLING,
    _Tier.PREFIX: MatchKind.PREFIX,
}


def clean_text(text: str) -> str:
    """Fold full-width and look-alike characters, and drop invisible ones."""
    visible_text = _INVISIBLE_CHARACTER.sub("", text)
    return unicodedata.normalize("NFKC", visible_text).translate(_LOOK_ALIKES)


def normalize_text(text: str) -> str:
    """Return the words of `text` in lowercase NFC, with diacritics, joined by single spaces."""
    lowercase_text = _PINYIN_U_WITH_COLON.sub(r"\1ü", clean_text(text).lower())
    words = _WORD.findall(unicodedata.normalize("NFC", lowercase_text))
    return _SPACE_BETWEEN_HAN_CHARACTERS.sub(r"\1", " ".join(words))


def remove_diacritics(normalized_text: str) -> str:
    letters = _COMBINING_MARK.sub("", unicodedata.normalize("NFD", normalized_text))
    return unicodedata.normalize("NFC", letters).replace("đ", "d")


def get_pinyin_keys(normalized_text: str) -> list[str]:
    """Return the pinyin key with the typed tones and without, or [] if the text is not pinyin.

    A key is all the letters and then all the tones (lǚ xíng and lv3xing2 give lvxing32), so it
    needs no syllable boundaries. A neutral tone is written only if no other tone is.
    """
    numbered_text = (
        unicodedata.normalize("NFD", normalized_text)
        .replace("u\u0308", "v")
        .replace(" ", "")
        .translate(_PINYIN_TONE_DIGITS)
    )
    if not _NUMBERED_PINYIN.fullmatch(numbered_text):
        return []
    letters = re.sub("([jqxy])v", r"\1u", re.sub("[1-5]", "", numbered_text))
    tones = re.sub("[a-z]", "", numbered_text)
    return [letters + (tones.replace(_NEUTRAL_TONE_DIGIT, "") or tones[:1]), letters]


def get_query_keys(text: str) -> list[str]:
    """Return the keys to look up, most specific first: the text as typed, then derived keys."""
    typed_key = normalize_text(text)
    pinyin_keys = get_pinyin_keys(typed_key)
    keys = [typed_key, *pinyin_keys[:1], remove_diacritics(typed_key), *pinyin_keys[1:]]
    return [key for key in dict.fromkeys(keys) if key]


def get_query_variants(text: str) -> list[str]:
    """Return the queries to list the results of: "to eat" gives itself and then "eat"."""
    match = _LEADING_MARKER.fullmatch(normalize_text(text))
    return [text, match[1]] if match else [text]


def detect_language(text: str) -> Language:
    normalized_text = normalize_text(text)
    if HAN_CHARACTER.search(normalized_text):
        return Language.ZH
    if _VIETNAMESE_DIACRITIC.search(unicodedata.normalize("NFD", normalized_text)):
        return Language.VI
    return Language.EN


def _match_candidate(candidate: Candidate, query_keys: Sequence[str]) -> tuple[_Tier, int] | None:
    """Return the tier of the match and the index of the query key that matched."""
    if candidate.key == query_keys[0]:
        return _Tier[candidate.match.name], 0
    if candidate.key in query_keys and candidate.match is not MatchKind.EQUIVALENT:
        return _Tier.DERIVED_KEY, query_keys.index(candidate.key)
    for key_index, query_key in enumerate(query_keys):
        if candidate.key.startswith(query_key):
            return _Tier.PREFIX, key_index
    return None


def rank_candidates(
    candidates: Iterable[Candidate], *, text: str, target_lang: Language | None
) -> list[tuple[Candidate, MatchKind]]:
    """Return the best candidate of each entry that matches `text`, best first."""
    query_keys = get_query_keys(text)
    if not query_keys:
        return []
    detected_lang = detect_language(text)
    matches = []
    for candidate in candidates:
        if match := _match_candidate(candidate, query_keys):
            tier, key_index = match
            rank = (
                tier,
                key_index,
                candidate.match is MatchKind.EQUIVALENT,
                candidate.lang is not detected_lang,
                candidate.lang is not target_lang,
                candidate.headword != text.strip(),  # Case decides between May and may.
                -candidate.score,
                candidate.headword,
            )
            matches.append((rank, candidate, _MATCH_KINDS[tier]))
    best_matches: dict[tuple[Language, str], tuple[Candidate, MatchKind]] = {}
    for _, candidate, match_kind in sorted(matches, key=itemgetter(0)):
        best_matches.setdefault((candidate.lang, candidate.headword), (candidate, match_kind))
    return list(best_matches.values())
