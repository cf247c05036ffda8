"""Splits the text of a word list into rows of cells."""

import csv
import io
import re
from collections import Counter
from dataclasses import dataclass
from itertools import islice

from kumquat.imports.schemas import MAX_FILE_SIZE

Row = list[str]

# The separator and the columns are chosen from this many rows at the start of the file.
SAMPLE_ROW_COUNT = 50

_ANKI_HEADER = re.compile(
    r"#(separator|html|columns|tags|deck|notetype|(?:tags|deck|notetype|guid) column):(.*)\n*",
    re.IGNORECASE,
)
_ANKI_SEPARATORS = {
    "tab": "\t",
    "comma": ",",
    "semicolon": ";",
    "pipe": "|",
    "colon": ":",
    "space": " ",
}
# Excel's separator hint, and the code fence around a list that was copied from Markdown.
_WRAPPER_LINE = re.compile(r'^("?sep=."?|```\w*)$', re.MULTILINE)
_FIRST_SEPARATOR_OF_LINE = re.compile(r'^(?!//|# )(?:"[^"]*")?+.*?([\t,;|，；、])', re.MULTILINE)

# An Anki field can hold an inline image, which is longer than the default limit.
csv.field_size_limit(MAX_FILE_SIZE)


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    separator: str
    # The `#key:value` lines at the top of an Anki text file.
    anki_headers: dict[str, str]


def read_table(text: str, *, max_row_count: int) -> Table:
    """Return the first `max_row_count` rows of `text` that are neither empty nor comments."""
    text = _WRAPPER_LINE.sub("", re.sub("\r\n?", "\n", text)).lstrip("\n")
    anki_headers, body = _split_anki_headers(text)
    separator = _get_declared_separator(anki_headers)
    # A spreadsheet keeps Anki's headers when it saves the file with another separator.
    if separator is None or separator not in body:
        separator = _detect_separator(body)
    try:
        rows = _read_rows(body, separator, max_row_count, is_quoted=True)
    except csv.Error:
        # In Pleco's exports and in pasted lists, a quotation mark is an ordinary character.
        rows = _read_rows(body, separator, max_row_count, is_quoted=False)
    return Table(rows, separator, anki_headers)


def _split_anki_headers(text: str) -> tuple[dict[str, str], str]:
    headers = {}
    offset = 0
    while match := _ANKI_HEADER.match(text, offset):
        headers[match[1].lower()] = match[2]
        offset = match.end()
    return headers, text[offset:]


def _get_declared_separator(anki_headers: dict[str, str]) -> str | None:
    value = anki_headers.get("separator", "")
    if value in _ANKI_SEPARATORS.values():
        return value
    return _ANKI_SEPARATORS.get(value.strip().lower())


def _detect_separator(body: str) -> str:
    """Return the separator that most often ends a first cell.

    csv.Sniffer counts over whole lines, where the commas and semicolons of meanings mislead it.
    """
    matches = islice(_FIRST_SEPARATOR_OF_LINE.finditer(body), SAMPLE_ROW_COUNT)
    counts = Counter(match[1] for match in matches)
    return counts.most_common(1)[0][0] if counts else "\t"


def _read_rows(body: str, separator: str, max_row_count: int, *, is_quoted: bool) -> list[Row]:
    reader = csv.reader(
        io.StringIO(body),
        delimiter=separator,
        quoting=csv.QUOTE_MINIMAL if is_quoted else csv.QUOTE_NONE,
        skipinitialspace=True,
        strict=True,
    )
    rows = (row for row in reader if "".join(row).strip() and not _is_comment(row))
    return list(islice(rows, max_row_count))


def _is_comment(row: Row) -> bool:
    """Tell an Anki comment or a Pleco category from a row whose first cell is `#` or a GUID."""
    return row[0].startswith(("#", "//")) and (" " in row[0] or not any(row[1:]))
