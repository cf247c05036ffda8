"""Extracts the word from a cell, leaving out markup and notes."""

import html
import re

from kumquat.dictionary.schemas import MAX_QUERY_LENGTH
from kumquat.languages.query import HAN_CHARACTER, clean_text

_MAX_CELL_LENGTH = 2000

_HAN = HAN_CHARACTER.pattern
_LATIN = "[A-Za-zÀ-ǜẠ-ỹ]"
# The hidden word of a cloze, in an export of notes or of cards.
_ANKI_CLOZE = re.compile(r'(?:\{\{c\d+::|data-cloze=")([^:{}"]+)')
_HTML_HIDDEN_TEXT = re.compile(r"<(?:rt|rp|style|script)\b[^<>]*>[^<]*", re.IGNORECASE)
_HTML_LINE_BREAK = re.compile(r"</?(?:br|hr|div|p|li|h\d)\b[^<>]*>", re.IGNORECASE)
_HTML_TAG = re.compile("</?[a-z!][^<>]*>", re.IGNORECASE)
# Anki's [sound:a.mp3], Pleco's 银行[銀行], and a note such as (noun).
_BRACKETED_TEXT = re.compile(r"\[[^\[\]]*\]|\([^()]*\)")
_LIST_MARKER = re.compile(r"^(?:\d+[.)、]|[-*•]) ?")
# Where a meaning or reading starts on the word's line: "bank - bờ", "bank /bæŋk/", "岸 àn".
_NOTE_START = re.compile(
    f" [-–—/]|[:=] |(?<={_HAN})(?::| (?={_LATIN}))|(?<={_LATIN})[ :](?={_HAN})"
)


def _convert_html_to_text(markup: str) -> str:
    visible_markup = _HTML_LINE_BREAK.sub("\n", _HTML_HIDDEN_TEXT.sub("", markup))
    return html.unescape(_HTML_TAG.sub("", visible_markup))


def extract_word(cell: str) -> str:
    """Return the word or phrase in `cell`, or "" if it has no letters."""
    cell = cell[:_MAX_CELL_LENGTH]
    if cloze := _ANKI_CLOZE.search(cell):
        cell = cloze[1]
    text = _BRACKETED_TEXT.sub("", clean_text(_convert_html_to_text(cell))).replace("**", "")
    first_line = " ".join(text.strip().partition("\n")[0].split())
    word = _NOTE_START.split(_LIST_MARKER.sub("", first_line), maxsplit=1)[0]
    return word[:MAX_QUERY_LENGTH].strip() if any(map(str.isalpha, word)) else ""
