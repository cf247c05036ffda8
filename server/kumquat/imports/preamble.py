"""Recognizes the rows above the words of a list: titles and a header."""

import re
from collections.abc import Sequence, Set
from typing import NamedTuple

from kumquat.imports.labels import ColumnKind, Label, parse_label
from kumquat.imports.table import Row
from kumquat.languages.language import Language
from kumquat.languages.text import can_be_headword

MAX_PREAMBLE_ROW_COUNT = 10

_TITLE_KEYWORD = re.compile(
    r"\b(words|vocabulary|list|exported|từ vựng|từ mới|danh sách)\b|\b(hsk|lesson|unit|bài) ?\d"
    "|词汇|生词|单词|词表|第.{1,3}课",
    re.IGNORECASE,
)


class Preamble(NamedTuple):
    row_count: int
    column_names: list[str]


def detect_preamble(sample: Sequence[Row], known_words: Set[str]) -> Preamble:
    """The header is the last of the first rows that reads as one and has only titles above it."""
    rows = [[cell for cell in row if cell] for row in sample]
    for index, row in reversed(list(enumerate(rows[:MAX_PREAMBLE_ROW_COUNT]))):
        if is_header(row) and all(_can_be_title(above, row, known_words) for above in rows[:index]):
            return Preamble(index + 1, sample[index])
    return Preamble(_count_title_rows(rows, known_words), [])


def is_header(cells: Row) -> bool:
    """Tell whether the filled `cells` of a row are column names."""
    labels = _parse_labels(cells)
    if len(labels) != 1:
        # Equal labels are a word and its translation: "汉语, Chinese".
        return len(set(labels)) > 1
    if isinstance(labels[0], Language):
        return len(cells) == 1
    return parse_label(cells[0]) is ColumnKind.WORD


def _parse_labels(cells: Row) -> list[Label]:
    return [label for cell in cells if (label := parse_label(cell))]


def _can_be_title(cells: Row, header: Row, known_words: Set[str]) -> bool:
    if len(cells) == 1 and (len(header) > 1 or _TITLE_KEYWORD.search(cells[0])):
        return True
    if is_header(cells) or not known_words.isdisjoint(cells):
        return False
    # A lone label, such as "term", may be one more word of a list that starts with a rare one.
    is_rare_word = bool(cells) and " " not in cells[0] and can_be_headword(cells[0])
    return len(_parse_labels(header)) > 1 or not is_rare_word


def _count_title_rows(rows: Sequence[Row], known_words: Set[str]) -> int:
    """Count the titles of a list with no header, told by their wording or by wider rows below."""
    for index, cells in enumerate(rows[:MAX_PREAMBLE_ROW_COUNT]):
        if len(cells) != 1 or cells[0] in known_words:
            return index
        is_above_wider_rows = min(map(len, rows[index + 1 :]), default=0) > 1
        if not (_TITLE_KEYWORD.search(cells[0]) or (is_above_wider_rows and cells[0][0].isupper())):
            return index
    return 0
