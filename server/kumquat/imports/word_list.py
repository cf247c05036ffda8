"""Reads the words of a list, each with the language that the list declares for it."""

import csv
import io
import re
from dataclasses import replace
from itertools import islice
from typing import NamedTuple

from sqlalchemy.orm import Session

from kumquat.dictionary.resolution import resolve_texts
from kumquat.errors import ApiError, ErrorCode
from kumquat.imports.cells import extract_word
from kumquat.imports.labels import parse_language
from kumquat.imports.layout import Layout, detect_layout, extract_sample
from kumquat.imports.preamble import MAX_PREAMBLE_ROW_COUNT, is_header
from kumquat.imports.schemas import MAX_ROW_COUNT
from kumquat.imports.table import Row, Table, TooManyRowsError, read_table
from kumquat.languages.language import Language
from kumquat.languages.query import detect_language

_LANGUAGE_TAG = re.compile(rf"\bkumquat::({'|'.join(Language)})\b", re.IGNORECASE)
# Enough rows to tell that a list is over the limit, without reading all of it.
_MAX_READ_ROW_COUNT = MAX_PREAMBLE_ROW_COUNT + MAX_ROW_COUNT + 1


class ListedWord(NamedTuple):
    text: str
    declared_lang: Language | None


def read_words(session: Session, text: str, target_lang: Language | None) -> list[ListedWord]:
    table = read_table(text, max_row_count=_MAX_READ_ROW_COUNT)
    if _is_list_on_one_line(table):
        table = _convert_row_to_column(table)
    sample = extract_sample(table)
    entries_by_cell = resolve_texts(session, {cell for row in sample for cell in row})
    known_words = {cell for cell, entries in entries_by_cell.items() if entries}
    layout = detect_layout(table, sample, known_words=known_words, target_lang=target_lang)
    rows = islice(table.iterate_rows(), layout.first_row_index, _MAX_READ_ROW_COUNT)
    row_words = [_read_word(row, layout) for row in rows]
    if len(row_words) > MAX_ROW_COUNT:
        raise TooManyRowsError
    words = [word for word in row_words if word.text]
    if not words:
        raise ApiError(ErrorCode.IMPORT_EMPTY, "file has no words.")
    return words


def _is_list_on_one_line(table: Table) -> bool:
    """Tell "apple, pear, plum" from one row of a word and its meaning."""
    sample = extract_sample(table)
    if len(sample) != 1 or table.separator == "\t" or table.anki_headers:
        return False
    cells = [cell for cell in sample[0] if cell]
    if is_header(cells):
        return False
    langs = {detect_language(cell) for cell in cells}
    # A Vietnamese word without diacritics is detected as English.
    return len(langs) == 1 or (len(cells) > 2 and Language.ZH not in langs)


def _convert_row_to_column(table: Table) -> Table:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=table.separator, lineterminator="\n")
    writer.writerows([cell] for cell in next(table.iterate_rows()))
    return replace(table, body=output.getvalue(), is_quoted=True)


def _get_cell(row: Row, column: int | None) -> str:
    return row[column] if column is not None and column < len(row) else ""


def _read_word(row: Row, layout: Layout) -> ListedWord:
    tag = _LANGUAGE_TAG.search(_get_cell(row, layout.tags_column))
    language_name = tag[1] if tag else _get_cell(row, layout.language_column)
    declared_lang = parse_language(language_name) if language_name else layout.lang
    return ListedWord(extract_word(_get_cell(row, layout.word_column)), declared_lang)
