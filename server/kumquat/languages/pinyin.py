"""Pinyin readings: their syllables, spoken variants, and agreement with the characters."""

import os
import unicodedata
from functools import cache
from typing import NamedTuple

from kumquat.languages.query import HAN_CHARACTER, normalize_text

_NEUTRAL_TONE = 5
_TONES_BY_MARK = {"\u0304": 1, "\u0301": 2, "\u030c": 3, "\u0300": 4}
_ERHUA_CHARACTER = "儿"
_ERHUA_SUFFIX = "r"
# pypinyin also lists the sandhi tones of these two, which a written reading must not use.
_CITATION_READINGS = {"一": ["yī", "yāo"], "不": ["bù"]}


class Syllable(NamedTuple):
    character: str
    letters: str
    tone: int


def _split_tone(marked_syllable: str) -> tuple[str, int]:
    decomposed = unicodedata.normalize("NFD", marked_syllable)
    for mark, tone in _TONES_BY_MARK.items():
        if mark in decomposed:
            return unicodedata.normalize("NFC", decomposed.replace(mark, "")), tone
    return marked_syllable, _NEUTRAL_TONE


def _look_up_readings(character: str) -> list[str]:
    # pypinyin reads these options on import. They spare it 50 MB that single characters never use.
    os.environ.update(PYPINYIN_NO_PHRASES="true", PYPINYIN_NO_DICT_COPY="true")
    import pypinyin

    return pypinyin.pinyin(character, heteronym=True)[0]


@cache
def _get_known_readings(character: str) -> tuple[str, ...]:
    """Return the readings of `character`, most common first, and then their neutral forms."""
    if not HAN_CHARACTER.match(character):
        return (character,)
    readings = _CITATION_READINGS.get(character) or _look_up_readings(character)
    neutral_readings = [_split_tone(reading)[0] for reading in readings]
    suffixes = [_ERHUA_SUFFIX] if character == _ERHUA_CHARACTER else []
    return tuple(dict.fromkeys([*readings, *neutral_readings, *suffixes]))


def _split_reading(reading: str) -> list[str]:
    """Return one part per character: the r of erhua (nǎr) becomes a part of its own."""
    parts = []
    for syllable in reading.lower().split():
        if syllable.endswith(_ERHUA_SUFFIX) and _split_tone(syllable)[0] != "er":
            parts += [syllable.removesuffix(_ERHUA_SUFFIX), _ERHUA_SUFFIX]
        else:
            parts.append(syllable)
    return parts


def get_tone_numbers(reading: str) -> list[int]:
    """Return the tone of each syllable of `reading`; 5 is the neutral tone."""
    return [_split_tone(syllable)[1] for syllable in reading.split()]


def _describe_mismatch(character: str, text: str) -> str:
    known_readings = ", ".join(_get_known_readings(character))
    return f"reading has {text!r} where {character} needs one of: {known_readings}"


def find_word_reading_problem(word: str, reading: str) -> str | None:
    """Check that `reading` has a known syllable for each character, separated by spaces."""
    parts = _split_reading(reading)
    if len(parts) != len(word):
        return f"reading has {len(parts)} syllables for {len(word)} characters"
    for character, part in zip(word, parts, strict=True):
        if part not in _get_known_readings(character):
            return _describe_mismatch(character, part)
    return None


def find_sentence_reading_problem(sentence: str, reading: str) -> str | None:
    """Check that `reading`, however it is spaced, spells each character of `sentence`."""
    # Syllable boundaries are unknown, so every way to consume the reading is followed.
    remainders = {normalize_text(reading).replace(" ", "")}
    for character in normalize_text(sentence).replace(" ", ""):
        next_remainders = {
            remainder.removeprefix(syllable)
            for remainder in remainders
            for syllable in _get_known_readings(character)
            if remainder.startswith(syllable)
        }
        if not next_remainders:
            return _describe_mismatch(character, min(remainders, key=len))
        remainders = next_remainders
    if "" not in remainders:
        return f"reading has {min(remainders, key=len)!r} after the last character"
    return None


def _apply_yi_bu_sandhi(syllables: list[Syllable]) -> list[Syllable]:
    result = list(syllables)
    for index, syllable in enumerate(syllables[:-1]):
        if syllable.character in _CITATION_READINGS and syllable.tone != _NEUTRAL_TONE:
            next_tone = _restore_full_tone(syllables[index + 1]).tone
            result[index] = syllable._replace(tone=2 if next_tone == 4 else 4)
    return result


def _apply_third_tone_sandhi(syllables: list[Syllable]) -> list[Syllable]:
    result = list(syllables)
    for index, syllable in enumerate(syllables[:-1]):
        if syllable.tone == syllables[index + 1].tone == 3:
            result[index] = syllable._replace(tone=2)
    return result


def _restore_full_tone(syllable: Syllable) -> Syllable:
    if syllable.tone == _NEUTRAL_TONE:
        for letters, tone in map(_split_tone, _get_known_readings(syllable.character)):
            if letters == syllable.letters and tone != _NEUTRAL_TONE:
                return syllable._replace(tone=tone)
    return syllable


def get_numbered_variants(word: str, reading: str) -> list[str]:
    """Return `reading` with tone digits, and then the other ways that a learner may type it.

    Those are: with the spoken tones (yi2 yang4), with a neutral syllable's full tone (dong1 xi1),
    and with erhua as a syllable (na3 er5, na3 er2).
    """
    written = [
        Syllable(character, *_split_tone(part))
        for character, part in zip(word, _split_reading(reading), strict=True)
    ]
    spoken = _apply_yi_bu_sandhi(written)
    tone_variants = [written, spoken, _apply_third_tone_sandhi(spoken)]
    if len(written) > 1:
        tone_variants += [list(map(_restore_full_tone, variant)) for variant in (written, spoken)]
    variants = [
        " ".join(
            erhua if syllable.letters == _ERHUA_SUFFIX else f"{syllable.letters}{syllable.tone}"
            for syllable in syllables
        )
        for erhua in ("r5", "er5", "er2")
        for syllables in tone_variants
    ]
    return list(dict.fromkeys(variants))
