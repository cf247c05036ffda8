"""Splits the text of a word list into rows of cells."""

import csv
import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice

from kumquat.errors import ApiError, ErrorCode
from kumquat.imports.schemas import MAX_FILE_SIZE, MAX_ROW_COUNT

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
_LINE = re.compile(r".+\n?")
_FIRST_SEPARATOR_OF_LINE = re.compile(r'^(?!//|# )(?:"[^"]*")?+.*?([\t,;|，；、])', re.MULTILINE)

# An Anki field can hold an inline image, which is longer than the default limit.
csv.field_size_limit(MAX_FILE_SIZE)


class TooManyRowsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.IMPORT_TOO_MANY_ROWS, f"file has more than {MAX_ROW_COUNT} rows."
        )


@dataclass(frozen=True)
class Table:
    """Parses its rows on demand, because the cells of a file take many times its size."""

    body: str
    separator: str
    # The `#key:value` lines at the top of an Anki text file.
    anki_headers: dict[str, str]
    is_quoted: bool = True

    def iterate_rows(self) -> Iterator[Row]:
        """Yield the rows that are neither empty nor comments."""
        reader = csv.reader(
            self._iterate_lines(),
            delimiter=self.separator,
            quoting=csv.QUOTE_MINIMAL if self.is_quoted else csv.QUOTE_NONE,
            skipinitialspace=True,
            strict=True,
        )
        return (row for row in reader if "".join(row).strip() and not _is_comment(row))

    def _iterate_lines(self) -> Iterator[str]:
        for match in _LINE.finditer(self.body):
            # The cells of one line can be the words of the list.
            if self.body.count(self.separator, *match.span()) > MAX_ROW_COUNT:
                raise TooManyRowsError
            yield match[0]


def read_table(text: str, *, max_row_count: int) -> Table:
    """Detect the format of `text` from its first `max_row_count` rows. Lines must end in LF."""
    anki_headers, body = _split_anki_headers(_WRAPPER_LINE.sub("", text).lstrip("\n"))
    separator = _get_declared_separator(anki_headers)
    # A spreadsheet keeps Anki's headers when it saves the file with another separator.
    if separator is None or separator not in body:
        separator = _detect_separator(body)
    table = Table(body, separator, anki_headers)
    try:
        for _row in islice(table.iterate_rows(), max_row_count):
            pass
    except csv.Error:
        # In Pleco's exports and in pasted lists, a quotation mark is an ordinary character.
        return replace(table, is_quoted=False)
    return table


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


def _is_comment(row: Row) -> bool:
    """Tell an Anki comment or a Pleco category from a row whose first cell is `#` or a GUID."""
    return row[0].startswith(("#", "//")) and (" " in row[0] or not any(row[1:]))
