"""Matches the words of an uploaded list to entries."""

from collections import Counter
from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from kumquat.dictionary.resolution import resolve_texts
from kumquat.imports.decoding import decode_file
from kumquat.imports.schemas import ImportPreview, ImportRow
from kumquat.imports.word_list import read_words
from kumquat.languages.language import Language
from kumquat.languages.query import detect_language
from kumquat.languages.text import is_written_in
from kumquat.statements import split_into_batches

_MONOLINGUAL_RATIO = 0.9


def preview_import(
    session: Session, *, data: bytes, native_lang: Language | None, target_lang: Language | None
) -> ImportPreview:
    words = read_words(session, decode_file(data), target_lang)
    matches_by_text: dict[str, list[ImportRow]] = {}
    for texts in split_into_batches({word.text for word in words}):
        for text, entries in resolve_texts(session, texts).items():
            matches_by_text[text] = [
                ImportRow(
                    text=text,
                    lang=entry.lang,
                    entry_id=entry.id,
                    headword=entry.headword,
                    reading=entry.reading,
                    gloss=entry.get_gloss(native_lang, target_lang),
                )
                for entry in entries
            ]
    language_counts = _count_languages(matches_by_text)
    rows = []
    for text, declared_lang in words:
        matches = matches_by_text[text]
        lang = declared_lang or _infer_language(text, matches, language_counts, target_lang)
        best_match = next((match for match in matches if match.lang is lang), None)
        rows.append(best_match or ImportRow(text=text, lang=lang))
    return ImportPreview(rows=rows)


def _list_possible_languages(text: str, matches: Sequence[ImportRow]) -> list[Language]:
    return list(dict.fromkeys(match.lang for match in matches)) or [detect_language(text)]


def _count_languages(matches_by_text: Mapping[str, Sequence[ImportRow]]) -> Counter[Language]:
    """Count the words that have one possible language."""
    language_lists = (_list_possible_languages(*item) for item in matches_by_text.items())
    return Counter(langs[0] for langs in language_lists if len(langs) == 1)


def _infer_language(
    text: str,
    matches: Sequence[ImportRow],
    language_counts: Counter[Language],
    target_lang: Language | None,
) -> Language:
    for lang, count in language_counts.items():
        # In an English list "bay" is English, even if only the Vietnamese word has an entry.
        if count >= _MONOLINGUAL_RATIO * language_counts.total() and is_written_in(text, lang):
            return lang
    return max(
        _list_possible_languages(text, matches),
        key=lambda lang: (language_counts[lang], lang is target_lang),
    )
