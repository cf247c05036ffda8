"""Matches the words of an uploaded list to entries."""

from collections import Counter
from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from kumquat.dictionary.resolution import resolve_texts
from kumquat.dictionary.summaries import EntrySummary
from kumquat.imports.decoding import decode_file
from kumquat.imports.schemas import ImportPreview, ImportRow
from kumquat.imports.word_list import read_words
from kumquat.languages.language import Language
from kumquat.languages.query import detect_language
from kumquat.languages.text import is_written_in

_MONOLINGUAL_RATIO = 0.9


def preview_import(
    session: Session, *, data: bytes, native_lang: Language | None, target_lang: Language | None
) -> ImportPreview:
    words = read_words(session, decode_file(data), target_lang)
    entries_by_text = resolve_texts(session, {word.text for word in words})
    language_counts = _count_languages(entries_by_text)
    rows = []
    for text, declared_lang in words:
        entries = entries_by_text[text]
        lang = declared_lang or _infer_language(text, entries, language_counts, target_lang)
        if entry := next((entry for entry in entries if entry.lang is lang), None):
            row = ImportRow(
                text=text,
                lang=lang,
                entry_id=entry.id,
                headword=entry.headword,
                reading=entry.reading,
                gloss=entry.get_gloss(native_lang, target_lang),
            )
        else:
            row = ImportRow(text=text, lang=lang)
        rows.append(row)
    return ImportPreview(rows=rows)


def _list_possible_languages(text: str, entries: Sequence[EntrySummary]) -> list[Language]:
    return list(dict.fromkeys(entry.lang for entry in entries)) or [detect_language(text)]


def _count_languages(entries_by_text: Mapping[str, Sequence[EntrySummary]]) -> Counter[Language]:
    """Count the words that have one possible language."""
    language_lists = (_list_possible_languages(*item) for item in entries_by_text.items())
    return Counter(langs[0] for langs in language_lists if len(langs) == 1)


def _infer_language(
    text: str,
    entries: Sequence[EntrySummary],
    language_counts: Counter[Language],
    target_lang: Language | None,
) -> Language:
    for lang, count in language_counts.items():
        # In an English list "bay" is English, even if only the Vietnamese word has an entry.
        if count >= _MONOLINGUAL_RATIO * language_counts.total() and is_written_in(text, lang):
            return lang
    return max(
        _list_possible_languages(text, entries),
        key=lambda lang: (language_counts[lang], lang is target_lang),
    )
