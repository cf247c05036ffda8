"""Finds where the words of a table are: below which rows, and in which column."""

import re
from collections.abc import Callable, Sequence, Set
from dataclasses import dataclass
from itertools import zip_longest

from kumquat.errors import ApiError, ErrorCode
from kumquat.imports.cells import extract_word
from kumquat.imports.labels import ColumnKind, Label, parse_label
from kumquat.imports.table import SAMPLE_ROW_COUNT, Row, Table
from kumquat.languages.language import Language
from kumquat.languages.query import detect_language
from kumquat.languages.text import is_valid_headword, normalize_headword

MAX_PREAMBLE_ROW_COUNT = 10

_MAX_COLUMN_COUNT = 30
_MIN_AMBIGUOUS_ROW_COUNT = 3
_ANKI_METADATA_COLUMNS = ("guid column", "notetype column", "deck column", "tags column")
_TITLE_KEYWORD = re.compile(
    r"\b(words|vocabulary|list|exported|từ vựng|từ mới|danh sách)\b|\b(hsk|lesson|unit|bài) ?\d"
    "|词汇|生词|单词|词表|第.{1,3}课",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Layout:
    first_row_index: int
    word_column: int
    # The language that the word column is named after.
    lang: Language | None = None
    language_column: int | None = None
    tags_column: int | None = None


def extract_sample(table: Table) -> list[Row]:
    """Return the word in each cell of the first rows, with Anki's metadata columns left empty."""
    metadata_columns = {_get_anki_column(table, name) for name in _ANKI_METADATA_COLUMNS}
    return [
        [
            "" if column in metadata_columns else extract_word(cell)
            for column, cell in enumerate(row[:_MAX_COLUMN_COUNT])
        ]
        for row in table.rows[:SAMPLE_ROW_COUNT]
    ]


def detect_layout(
    table: Table, sample: Sequence[Row], *, known_words: Set[str], target_lang: Language | None
) -> Layout:
    """`known_words` are the cells of `sample` that the dictionary has."""
    if table.anki_headers:
        first_row_index = 0
        column_names = table.anki_headers.get("columns", "").split(table.separator)
    elif (header_index := _find_header_index(sample, known_words)) is not None:
        first_row_index = header_index + 1
        column_names = sample[header_index]
    else:
        first_row_index = _count_title_rows(sample, known_words)
        column_names = []
    labels = [parse_label(name) for name in column_names[:_MAX_COLUMN_COUNT]]
    word_label = _choose_word_label(labels, target_lang)
    return Layout(
        first_row_index=first_row_index,
        word_column=(
            labels.index(word_label)
            if word_label
            else _infer_word_column(table, sample[first_row_index:], known_words)
        ),
        lang=word_label if isinstance(word_label, Language) else None,
        language_column=labels.index(ColumnKind.LANGUAGE)
        if ColumnKind.LANGUAGE in labels
        else None,
        tags_column=_get_anki_column(table, "tags column"),
    )


def _get_anki_column(table: Table, header_name: str) -> int | None:
    match = re.match("[1-9][0-9]{0,2}", table.anki_headers.get(header_name, "").strip())
    return int(match[0]) - 1 if match else None


def _get_filled_cells(row: Sequence[str]) -> list[str]:
    return [cell for cell in row if cell]


def _parse_labels(row: Row) -> list[Label]:
    return [label for cell in row if (label := parse_label(cell))]


def is_header(row: Row) -> bool:
    labels = _parse_labels(row)
    if len(labels) != 1:
        # Equal labels are a word and its translation: "汉语, Chinese".
        return len(set(labels)) > 1
    cells = _get_filled_cells(row)
    if isinstance(labels[0], Language):
        return len(cells) == 1
    return parse_label(cells[0]) is ColumnKind.WORD


def _find_header_index(sample: Sequence[Row], known_words: Set[str]) -> int | None:
    """Return the index of the last row that reads as a header and has only titles above it."""
    header_index = None
    for index, row in enumerate(sample[:MAX_PREAMBLE_ROW_COUNT]):
        if is_header(row) and all(
            _can_be_title(row_above, row, known_words) for row_above in sample[:index]
        ):
            header_index = index
    return header_index


def _can_be_title(row: Row, header: Row, known_words: Set[str]) -> bool:
    cells = _get_filled_cells(row)
    if len(cells) == 1 and (len(_get_filled_cells(header)) > 1 or _TITLE_KEYWORD.search(cells[0])):
        return True
    if is_header(row) or not known_words.isdisjoint(cells):
        return False
    # A lone label, such as "term", may be one more word of a list that starts with a rare one.
    is_rare_word = bool(cells) and " " not in cells[0] and _can_be_headword(cells[0])
    return len(_parse_labels(header)) > 1 or not is_rare_word


def _count_title_rows(sample: Sequence[Row], known_words: Set[str]) -> int:
    """Count the titles of a list with no header, told by their wording or by wider rows below."""
    rows = [_get_filled_cells(row) for row in sample]
    for index, cells in enumerate(rows[:MAX_PREAMBLE_ROW_COUNT]):
        if len(cells) != 1 or cells[0] in known_words:
            return index
        is_above_wider_rows = min(map(len, rows[index + 1 :]), default=0) > 1
        if not (_TITLE_KEYWORD.search(cells[0]) or (is_above_wider_rows and cells[0][0].isupper())):
            return index
    return 0


def _choose_word_label(
    labels: Sequence[Label | None], target_lang: Language | None
) -> Label | None:
    languages = [label for label in labels if isinstance(label, Language)]
    preferences = [ColumnKind.WORD, target_lang, ColumnKind.TRADITIONAL, *languages]
    return next((label for label in preferences if label and label in labels), None)


def _is_majority(cells: Sequence[str], predicate: Callable[[str], bool]) -> bool:
    return 2 * sum(map(predicate, cells)) > len(cells)


def _can_be_headword(text: str) -> bool:
    lang = detect_language(text)
    return is_valid_headword(normalize_headword(text, lang), lang)


def _infer_word_column(table: Table, rows: Sequence[Row], known_words: Set[str]) -> int:
    """Return the first column of text, unless the dictionary's words are all in another one."""
    columns = dict(enumerate(zip_longest(*rows, fillvalue="")))
    text_columns = [index for index, cells in columns.items() if _is_majority(cells, bool)]
    known_columns = [
        index for index in text_columns if _is_majority(columns[index], known_words.__contains__)
    ]
    if not known_columns:
        return text_columns[0] if text_columns else 0
    first_cells = columns[text_columns[0]]
    if not known_words.isdisjoint(first_cells):
        return text_columns[0]
    is_constant = len(set(first_cells)) == 1 < len(first_cells)
    if is_constant or not _is_majority(first_cells, _can_be_headword):
        return known_columns[0]
    is_chinese = _is_majority(first_cells, lambda cell: detect_language(cell) is Language.ZH)
    if is_chinese or table.anki_headers or len(rows) < _MIN_AMBIGUOUS_ROW_COUNT:
        return text_columns[0]
    raise ApiError(
        ErrorCode.IMPORT_AMBIGUOUS_COLUMNS,
        f"The words may be in column {text_columns[0] + 1} or column {known_columns[0] + 1}. "
        'Add a header row that names their column "Word".',
    )
