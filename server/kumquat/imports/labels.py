"""The column names and language names that word lists use, in the three languages."""

from enum import Enum, auto

from kumquat.languages.chinese import convert_to_simplified
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text


class ColumnKind(Enum):
    WORD = auto()
    TRADITIONAL = auto()
    LANGUAGE = auto()
    READING = auto()
    MEANING = auto()
    EXAMPLE = auto()
    OTHER = auto()


# A column that is named after a language holds words or meanings in that language.
Label = ColumnKind | Language

_NAMES_BY_LABEL: dict[Label, str] = {
    ColumnKind.WORD: (
        "word, words, headword, term, vocabulary, vocab, expression, phrase, front, "
        "词, 词语, 词汇, 单词, 生词, 词条, 正面, từ, từ vựng, từ mới, từ ngữ, mặt trước"
    ),
    ColumnKind.TRADITIONAL: "traditional, 繁体, phồn thể",
    ColumnKind.LANGUAGE: "language, lang, 语言, 语种, ngôn ngữ",
    ColumnKind.READING: (
        "reading, pinyin, pronunciation, ipa, 读音, 拼音, 发音, 音标, "
        "cách đọc, phiên âm, phát âm, bính âm, hán việt"
    ),
    ColumnKind.MEANING: (
        "meaning, definition, translation, gloss, back, 释义, 意思, 含义, 词义, 翻译, 解释, 背面, "
        "nghĩa, ý nghĩa, định nghĩa, dịch nghĩa, nghĩa tiếng việt, mặt sau"
    ),
    ColumnKind.EXAMPLE: "example, examples, sentence, 例句, 例子, ví dụ, câu ví dụ",
    ColumnKind.OTHER: (
        "id, notes, tags, deck, level, part of speech, 序号, 编号, 词性, 备注, "
        "stt, từ loại, ghi chú"
    ),
    Language.ZH: (
        "zh, chinese, mandarin, hanzi, characters, simplified, "
        "中文, 汉语, 汉字, 简体, tiếng trung, chữ hán, hán tự"
    ),
    Language.VI: "vi, vietnamese, 越南语, 越南文, tiếng việt",
    Language.EN: "en, english, 英语, 英文, tiếng anh",
}
_LABELS_BY_NAME = {
    name: label for label, names in _NAMES_BY_LABEL.items() for name in names.split(", ")
}


def parse_label(text: str) -> Label | None:
    return _LABELS_BY_NAME.get(convert_to_simplified(normalize_text(text)))


def parse_language(text: str) -> Language | None:
    label = parse_label(text)
    return label if isinstance(label, Language) else None
