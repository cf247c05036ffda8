"""Finds where the words of a table are: below which rows, and in which column."""

import re
from collections.abc import Callable, Sequence, Set
from dataclasses import dataclass
from itertools import islice, zip_longest

from kumquat.errors import ApiError, ErrorCode
from kumquat.imports.cells import extract_word
from kumquat.imports.labels import ColumnKind, Label, parse_label
from kumquat.imports.preamble import Preamble, detect_preamble
from kumquat.imports.table import SAMPLE_ROW_COUNT, Row, Table
from kumquat.languages.language import Language
from kumquat.languages.query import detect_language
from kumquat.languages.text import can_be_headword

_MAX_COLUMN_COUNT = 30
_MIN_AMBIGUOUS_ROW_COUNT = 3
_ANKI_METADATA_COLUMNS = ("guid column", "notetype column", "deck column", "tags column")


@dataclass(frozen=True)
class Layout:
    first_row_index: int
    word_column: int
    # The language that the word column is named after.
    lang: Language | None
    language_column: int | None
    tags_column: int | None


def extract_sample(table: Table) -> list[Row]:
    """Return the word in each cell of the first rows, with Anki's metadata columns left empty."""
    metadata_columns = {_get_anki_column(table, name) for name in _ANKI_METADATA_COLUMNS}
    return [
        [
            "" if column in metadata_columns else extract_word(cell)
            for column, cell in enumerate(row[:_MAX_COLUMN_COUNT])
        ]
        for row in islice(table.iterate_rows(), SAMPLE_ROW_COUNT)
    ]


def detect_layout(
    table: Table, sample: Sequence[Row], *, known_words: Set[str], target_lang: Language | None
) -> Layout:
    """`known_words` are the cells of `sample` that the dictionary has."""
    if table.anki_headers:
        preamble = Preamble(0, table.anki_headers.get("columns", "").split(table.separator))
    else:
        preamble = detect_preamble(sample, known_words)
    labels = [parse_label(name) for name in preamble.column_names[:_MAX_COLUMN_COUNT]]
    if word_label := _choose_word_label(labels, target_lang):
        word_column = labels.index(word_label)
    else:
        word_column = _infer_word_column(table, sample[preamble.row_count :], known_words)
    has_language_column = ColumnKind.LANGUAGE in labels
    return Layout(
        first_row_index=preamble.row_count,
        word_column=word_column,
        lang=word_label if isinstance(word_label, Language) else None,
        language_column=labels.index(ColumnKind.LANGUAGE) if has_language_column else None,
        tags_column=_get_anki_column(table, "tags column"),
    )


def _get_anki_column(table: Table, header_name: str) -> int | None:
    match = re.match("[1-9][0-9]{0,2}", table.anki_headers.get(header_name, "").strip())
    return int(match[0]) - 1 if match else None


def _choose_word_label(
    labels: Sequence[Label | None], target_lang: Language | None
) -> Label | None:
    languages = [label for label in labels if isinstance(label, Language)]
    preferences = [ColumnKind.WORD, target_lang, ColumnKind.TRADITIONAL, *languages]
    return next((label for label in preferences if label and label in labels), None)


def _is_majority(cells: Sequence[str], predicate: Callable[[str], bool]) -> bool:
    return 2 * sum(map(predicate, cells)) > len(cells)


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
    if is_constant or not _is_majority(first_cells, can_be_headword):
        return known_columns[0]
    is_chinese = _is_majority(first_cells, lambda cell: detect_language(cell) is Language.ZH)
    if is_chinese or table.anki_headers or len(rows) < _MIN_AMBIGUOUS_ROW_COUNT:
        return text_columns[0]
    raise ApiError(
        ErrorCode.IMPORT_AMBIGUOUS_COLUMNS,
        f"The words may be in column {text_columns[0] + 1} or column {known_columns[0] + 1}. "
        'Add a header row that names their column "Word".',
    )
