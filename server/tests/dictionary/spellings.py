"""The ways to type a headword, derived independently of the stored keys."""

import unicodedata

from pypinyin.contrib.tone_convert import to_normal, to_tone3

from kumquat.dictionary.search_keys import build_search_keys
from kumquat.languages.language import Language
from kumquat.languages.query import Candidate


def build_candidates(content, lang):
    return [
        Candidate(lang, content.headword, key.key, key.match, key.score)
        for key in build_search_keys(content, lang)
    ]


def list_pinyin_spellings(reading):
    marked = reading.lower().split()
    notations = [
        marked,
        [to_normal(syllable) for syllable in marked],
        [to_tone3(syllable, v_to_u=True) for syllable in marked],
        [to_tone3(syllable, neutral_tone_with_five=True).replace("v", "u:") for syllable in marked],
    ]
    return [separator.join(syllables) for syllables in notations for separator in ("", " ", "'")]


def list_spellings(content, lang):
    decomposed = unicodedata.normalize("NFD", content.headword)
    spellings = [content.headword, content.headword.upper(), decomposed, f"“{content.headword}!”"]
    if lang is Language.VI:
        spellings.append(decomposed.lower().replace("đ", "d").encode("ascii", "ignore").decode())
    if lang is Language.ZH:
        for forms in content.list_forms():
            spellings += [forms.traditional] if forms.traditional else []
            spellings += list_pinyin_spellings(forms.reading) if forms.reading else []
    return list(dict.fromkeys(spellings))
