"""Rules for headwords and sentences that apply to each of the three languages."""

import re
import unicodedata
from collections.abc import Collection
from typing import NamedTuple

from kumquat.languages import chinese, english, vietnamese
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.query import HAN_CHARACTER, clean_text, detect_language, normalize_text

MAX_HEADWORD_LENGTH = 60
MAX_HEADWORD_WORDS = 8

_OUTER_PUNCTUATION = " .,;:!?'\"()“”„«»。、「」『』《》【】"
_CURLY_APOSTROPHE = re.compile("[\u2018\u2019]")
# These patterns match lowercase NFD text. English keeps the marks of café, naïve and jalapeño.
_VIETNAMESE_WORD = "([a-zđ][\u0300-\u0303\u0306\u0309\u031b\u0323]{0,2})+"
_ENGLISH_WORD = "(e\u0301|i\u0308|n\u0303|c\u0327|[a-z])+"
_HEADWORD_PATTERNS = {
    Language.ZH: re.compile(f"{HAN_CHARACTER.pattern}+"),
    Language.VI: re.compile(f"{_VIETNAMESE_WORD}([ '-]{_VIETNAMESE_WORD})*"),
    Language.EN: re.compile(f"{_ENGLISH_WORD}(([ '-]|' ){_ENGLISH_WORD})*"),
}


class Lexeme(NamedTuple):
    """A headword with what is needed to recognize it in a sentence."""

    headword: str
    lang: Language
    parts_of_speech: Collection[PartOfSpeech]
    # The normalized headword and its inflections. Only English needs them.
    forms: Collection[str]


def normalize_headword(text: str, lang: Language) -> str:
    """Return typed or pasted `text` as a headword is spelled. Case and script are kept."""
    words = _CURLY_APOSTROPHE.sub("'", clean_text(text)).split()
    headword = unicodedata.normalize("NFC", " ".join(words)).strip(_OUTER_PUNCTUATION)
    return vietnamese.standardize_tone_marks(headword) if lang is Language.VI else headword


def is_valid_headword(headword: str, lang: Language) -> bool:
    """Tell whether `headword` is within the limits and has only the letters of `lang`."""
    return (
        len(headword) <= MAX_HEADWORD_LENGTH
        and len(headword.split()) <= MAX_HEADWORD_WORDS
        and bool(_HEADWORD_PATTERNS[lang].fullmatch(unicodedata.normalize("NFD", headword.lower())))
    )


def can_be_headword(text: str, lang: Language | None = None) -> bool:
    """Tell whether typed `text` makes a valid headword in `lang`, by default the detected one."""
    lang = lang or detect_language(text)
    return is_valid_headword(normalize_headword(text, lang), lang)


def is_written_in(text: str, lang: Language) -> bool:
    match lang:
        case Language.ZH:
            return chinese.is_chinese_text(text)
        case Language.VI:
            return vietnamese.is_vietnamese_text(text)
        case Language.EN:
            return english.is_english_text(text)


def build_lexeme(
    headword: str, lang: Language, parts_of_speech: Collection[PartOfSpeech]
) -> Lexeme:
    if lang is not Language.EN:
        return Lexeme(headword, lang, parts_of_speech, forms=[])
    forms = english.get_inflections(normalize_text(headword), parts_of_speech)
    return Lexeme(headword, lang, parts_of_speech, forms)


def contains_lexeme(sentence: str, lexeme: Lexeme) -> bool:
    """Tell whether `sentence` has the headword in a form that its parts of speech allow."""
    match lexeme.lang:
        case Language.ZH:
            return chinese.contains_word(sentence, lexeme.headword, lexeme.parts_of_speech)
        case Language.VI:
            return vietnamese.contains_word(sentence, lexeme.headword)
        case Language.EN:
            return english.contains_any_form(sentence, lexeme.forms, lexeme.parts_of_speech)
