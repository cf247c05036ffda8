"""Checks of a single entry or example, whether it is from a library file or the generator."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator

from kumquat.languages import chinese, english, pinyin, vietnamese
from kumquat.languages.language import Language
from kumquat.languages.query import HAN_CHARACTER, normalize_text
from kumquat.languages.text import (
    Lexeme,
    build_lexeme,
    contains_lexeme,
    is_valid_headword,
    is_written_in,
    normalize_headword,
)
from kumquat.library.schema import EntryContent, ExampleContent, SenseContent, TrilingualText

MAX_EXAMPLE_LENGTH = 200

_FORM_FIELDS = ("reading", "traditional", "sino_vietnamese")
_FORM_FIELDS_BY_LANGUAGE: dict[Language, tuple[str, ...]] = {
    Language.ZH: _FORM_FIELDS,
    Language.VI: (),
    Language.EN: ("reading",),
}
_ANNOTATION_CHARACTER = re.compile(r"[()\[\]<>/;（）；]")


def find_example_problems(example: ExampleContent, lexeme: Lexeme) -> list[str]:
    """Return why `example` cannot illustrate `lexeme`; an empty list if it can."""
    sentence = example.get_text(lexeme.lang)
    problems = list(_check_languages(example))
    if len(sentence) > MAX_EXAMPLE_LENGTH:
        problems.append(f"has {len(sentence)} characters; the limit is {MAX_EXAMPLE_LENGTH}")
    if not contains_lexeme(sentence, lexeme):
        problems.append("does not contain the headword")
    return [*problems, *_check_example_reading(example, lexeme.lang)]


def find_entry_problems(content: EntryContent, lang: Language) -> list[str]:
    """Return what is wrong with `content` by itself; relation targets need not exist."""
    if problems := list(_check_headword(content.headword, lang)):
        return problems
    problems += [
        f"{field} is required when the language is {lang}"
        for field in _FORM_FIELDS_BY_LANGUAGE[lang]
        if getattr(content, field) is None
    ]
    problems += _check_forms(content, content.headword, lang)
    problems += [
        f"sense_key {sense_key!r} is used twice"
        for sense_key in _find_duplicates(sense.sense_key for sense in content.senses)
    ]
    for sense in content.senses:
        problems += [
            f"sense {sense.sense_key}: {cause}" for cause in _check_sense(sense, content, lang)
        ]
    return [*problems, *_check_relations(content, lang)]


def _find_duplicates(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


def _check_headword(headword: str, lang: Language) -> Iterator[str]:
    standard_headword = normalize_headword(headword, lang)
    if lang is Language.ZH:
        standard_headword = chinese.convert_to_simplified(standard_headword)
    if not is_valid_headword(headword, lang):
        yield f"{headword!r} is too long or has characters that a headword in {lang} cannot have"
    elif headword != standard_headword:
        yield f"{headword!r} must be spelled {standard_headword!r}"


def _check_languages(texts: TrilingualText) -> Iterator[str]:
    for lang in Language:
        if not is_written_in(texts.get_text(lang), lang):
            yield f"{lang} text {texts.get_text(lang)!r} is not in that language"


def _check_example_reading(example: ExampleContent, lang: Language) -> Iterator[str]:
    if lang is not Language.ZH:
        if example.reading:
            yield f"reading is not allowed when the language is {lang}"
    elif example.reading is None:
        yield "reading is required when the language is zh"
    elif problem := pinyin.find_sentence_reading_problem(example.zh, example.reading):
        yield problem


def _check_forms(
    forms: EntryContent | SenseContent, headword: str, lang: Language
) -> Iterator[str]:
    for field in _FORM_FIELDS:
        if getattr(forms, field) and field not in _FORM_FIELDS_BY_LANGUAGE[lang]:
            yield f"{field} is not allowed when the language is {lang}"
    if lang is Language.ZH:
        yield from _check_chinese_forms(forms, headword)
    if lang is Language.EN and forms.reading and not english.is_ipa_with_stress(forms.reading):
        yield f"reading {forms.reading!r} must be IPA with stress marks and no slashes"


def _check_chinese_forms(forms: EntryContent | SenseContent, headword: str) -> Iterator[str]:
    if forms.reading and (problem := pinyin.find_word_reading_problem(headword, forms.reading)):
        yield problem
    if forms.traditional and not chinese.is_traditional_form(forms.traditional, headword):
        expected = chinese.convert_to_traditional(headword)
        yield f"traditional {forms.traditional!r} does not fit the headword; expected {expected!r}"
    if forms.sino_vietnamese and (
        len(forms.sino_vietnamese.split()) != len(headword)
        or not vietnamese.is_vietnamese_text(forms.sino_vietnamese)
    ):
        yield f"sino_vietnamese {forms.sino_vietnamese!r} must have one syllable per character"


def _check_sense(sense: SenseContent, content: EntryContent, lang: Language) -> Iterator[str]:
    yield from _check_forms(sense, content.headword, lang)
    if sense.classifier and (lang is Language.EN or not is_valid_headword(sense.classifier, lang)):
        yield f"classifier {sense.classifier!r} is not a classifier in {lang}"
    yield from _check_definitions(sense)
    yield from _check_equivalents(sense, lang)
    lexeme = build_lexeme(content.headword, lang, content.parts_of_speech)
    for example in sense.examples:
        for cause in find_example_problems(example, lexeme):
            yield f"example {example.get_text(lang)!r}: {cause}"


def _check_definitions(sense: SenseContent) -> Iterator[str]:
    for lang in Language:
        definition = sense.definitions.get_text(lang)
        # A definition may quote words in another script to show how the headword is used.
        if lang is Language.ZH:
            is_in_language = bool(HAN_CHARACTER.search(definition))
        else:
            is_in_language = is_written_in(HAN_CHARACTER.sub(" ", definition), lang)
        if not is_in_language:
            yield f"{lang} definition {definition!r} is not in that language"


def _check_equivalents(sense: SenseContent, entry_lang: Language) -> Iterator[str]:
    if sense.equivalents.get_terms(entry_lang):
        yield f"equivalents must not list the entry's own language, {entry_lang}"
    for lang in Language:
        for term in sense.equivalents.get_terms(lang):
            if _ANNOTATION_CHARACTER.search(term) or not normalize_text(term):
                yield f"equivalent {term!r} must be one term, with no brackets or alternatives"
            elif lang is not Language.ZH and HAN_CHARACTER.search(term):
                yield f"equivalent {term!r} is not in {lang}"
            elif lang is Language.ZH and term != chinese.convert_to_simplified(term):
                yield f"equivalent {term!r} must be in simplified characters"


def _check_relations(content: EntryContent, lang: Language) -> Iterator[str]:
    targets = [target for _, target in content.relations.list_targets()]
    if content.headword in targets:
        yield "a relation points to the entry itself"
    for target in _find_duplicates(targets):
        yield f"relation target {target!r} is listed twice"
    for target in targets:
        for cause in _check_headword(target, lang):
            yield f"relation target {cause}"
