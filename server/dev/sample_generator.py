"""Stands in for a model server: valid text for any word, which says that it is a sample."""

import random

import lemminflect
import pypinyin

from kumquat.generation.generators import (
    EXAMPLES_PER_REQUEST,
    EntryReply,
    EntryRequest,
    ExampleRequest,
    FormReply,
    HeadwordReply,
)
from kumquat.languages.chinese import convert_to_traditional
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.library.schema import MAX_FREQUENCY_LEVEL, EntryContent, ExampleContent

DEFINITIONS = {
    "zh": "这是开发用的示例释义，不是这个词真正的意思。",
    "vi": "Đây là định nghĩa mẫu dùng khi phát triển, không phải nghĩa thật của từ này.",
    "en": "A sample definition for development, not the real meaning of this word.",
}
EQUIVALENTS = {"zh": ["示例"], "vi": ["mẫu"], "en": ["sample"]}
CHINESE_DIGITS = str.maketrans("0123456789", "零一二三四五六七八九")


class SampleGenerator:
    async def generate_entry(self, request: EntryRequest) -> EntryReply:
        if request.lang is Language.EN and (lemma := _find_other_lemma(request.text)):
            return FormReply(headword=lemma)
        return HeadwordReply(entry=build_sample_entry(request.text, request.lang))

    async def generate_examples(self, request: ExampleRequest) -> list[ExampleContent]:
        return [
            build_sample_example(request.headword, request.lang)
            for _ in range(EXAMPLES_PER_REQUEST)
        ]


def build_sample_entry(headword: str, lang: Language) -> EntryContent:
    sense = {
        "sense_key": "sample",
        "pos": PartOfSpeech.NOUN,
        "definitions": DEFINITIONS,
        "equivalents": {**EQUIVALENTS, lang: []},
        "examples": [build_sample_example(headword, lang)],
    }
    entry = EntryContent(headword=headword, frequency_level=MAX_FREQUENCY_LEVEL, senses=[sense])
    if lang is Language.EN:
        entry.reading = "ˈsæmpəl"
    if lang is Language.ZH:
        entry.reading = _convert_to_pinyin(headword)
        entry.traditional = convert_to_traditional(headword)
        entry.sino_vietnamese = " ".join("mẫu" for _ in headword)
    return entry


def build_sample_example(headword: str, lang: Language) -> ExampleContent:
    number = str(random.randrange(100_000, 1_000_000))
    words = {"zh": "这个词", "vi": "từ này", "en": "this word", lang: f"“{headword}”"}
    chinese_text = (
        f"这是{words['zh']}的第{number.translate(CHINESE_DIGITS)}号示例句子，只在开发时使用。"
    )
    return ExampleContent(
        zh=chinese_text,
        vi=(
            f"Đây là câu mẫu số {number} cho {words['vi']}, chỉ dùng trong lúc phát triển, "
            "khi máy chủ chưa được nối với một mô hình ngôn ngữ thật."
        ),
        en=(
            f"This is sample sentence {number} for {words['en']}, "
            "shown in development while the server has no real model."
        ),
        reading=_convert_to_pinyin(chinese_text) if lang is Language.ZH else None,
    )


def _find_other_lemma(word: str) -> str | None:
    """Return the lemma of a mere inflection (went), or None if `word` is a lemma (building)."""
    lemmas = [lemma for group in lemminflect.getAllLemmas(word).values() for lemma in group]
    return lemmas[0] if lemmas and word not in lemmas else None


def _convert_to_pinyin(text: str) -> str:
    # Character by character, which gives citation tones.
    return " ".join(pypinyin.lazy_pinyin(list(text), style=pypinyin.Style.TONE, errors="ignore"))
