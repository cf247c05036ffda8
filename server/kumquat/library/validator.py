"""Checks of a whole library: each entry, the links between entries, and editorial coverage."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from kumquat.languages import vietnamese
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.query import normalize_text
from kumquat.library.checks import find_entry_problems
from kumquat.library.files import Library, LibraryEntry, Problem
from kumquat.library.schema import EntryContent

_PARTS_OF_SPEECH_WITH_COLLOCATIONS = {PartOfSpeech.NOUN, PartOfSpeech.VERB, PartOfSpeech.ADJECTIVE}
_LEVEL_1_COLLOCATION_COUNT = 3
_LEVEL_1_EXAMPLE_COUNT = 2


class EntryCounts(NamedTuple):
    word_count: int
    phrase_count: int


class HeadwordLocation(NamedTuple):
    file_name: str
    lang: Language
    headword: str


def count_entries(library: Library) -> dict[Language, EntryCounts]:
    counts = Counter((entry.lang, entry.content.is_phrase) for entry in library.entries)
    return {lang: EntryCounts(counts[lang, False], counts[lang, True]) for lang in Language}


def find_blocking_problems(library: Library) -> list[Problem]:
    """Return the problems that prevent an import."""
    problems = [*library.load_problems, *find_duplicate_headwords(list_headwords(library))]
    for entry in library.entries:
        causes = find_entry_problems(entry.content, entry.lang)
        problems += [_build_problem(entry, cause) for cause in causes]
    return problems


def find_library_problems(library: Library) -> list[Problem]:
    """Return the blocking problems and those of editorial quality, ordered by file."""
    problems = find_blocking_problems(library)
    for entry in library.entries:
        causes = [*_check_coverage(entry.content), *_check_definitions(entry.content)]
        problems += [_build_problem(entry, cause) for cause in causes]
    problems += _find_unresolved_relations(library.entries)
    problems += _find_repeated_examples(library.entries)
    return sorted(problems, key=lambda problem: problem.file_name or "")


def list_headwords(library: Library) -> list[HeadwordLocation]:
    return [
        HeadwordLocation(entry.file_name, entry.lang, entry.content.headword)
        for entry in library.entries
    ]


def find_duplicate_headwords(locations: Sequence[HeadwordLocation]) -> Iterator[Problem]:
    first_file_names: dict[tuple[Language, str], str] = {}
    for file_name, lang, headword in locations:
        variants = vietnamese.get_spelling_variants(headword) if lang is Language.VI else [headword]
        key = (lang, min(variants))
        if key in first_file_names:
            yield Problem(file_name, headword, f"headword is already in {first_file_names[key]}")
        else:
            first_file_names[key] = file_name


def _build_problem(entry: LibraryEntry, cause: str) -> Problem:
    return Problem(entry.file_name, entry.content.headword, cause)


def _check_coverage(content: EntryContent) -> Iterator[str]:
    relations = content.relations
    if content.is_phrase:
        if not relations.related:
            yield "a phrase must list its words under relations.related"
        return
    if not (relations.synonym or relations.antonym or relations.related):
        yield "a word needs a synonym, antonym or related word"
    first_sense = content.senses[0]
    is_level_1 = content.frequency_level == 1
    if first_sense.pos in _PARTS_OF_SPEECH_WITH_COLLOCATIONS:
        required_count = _LEVEL_1_COLLOCATION_COUNT if is_level_1 else 1
        if len(relations.collocation) < required_count:
            yield f"has {len(relations.collocation)} collocations; it needs {required_count}"
    if is_level_1 and len(first_sense.examples) < _LEVEL_1_EXAMPLE_COUNT:
        yield f"the first sense of a level 1 word needs {_LEVEL_1_EXAMPLE_COUNT} examples"


def _check_definitions(content: EntryContent) -> Iterator[str]:
    for sense in content.senses:
        for lang in Language:
            equivalents = map(normalize_text, sense.equivalents.get_terms(lang))
            if normalize_text(sense.definitions.get_text(lang)) in equivalents:
                yield f"sense {sense.sense_key}: {lang} definition is a bare equivalent"


def _find_unresolved_relations(entries: Sequence[LibraryEntry]) -> Iterator[Problem]:
    headwords = {(entry.lang, entry.content.headword) for entry in entries}
    for entry in entries:
        for kind, target in entry.content.relations.list_targets():
            if (entry.lang, target) not in headwords:
                yield _build_problem(entry, f"{kind} {target!r} has no entry")


def _find_repeated_examples(entries: Sequence[LibraryEntry]) -> Iterator[Problem]:
    """Report each example that equals an earlier one, as it is or apart from the headwords."""
    first_uses: dict[tuple[Language, str], LibraryEntry] = {}
    for entry in entries:
        examples = [example for sense in entry.content.senses for example in sense.examples]
        for example in examples:
            text = example.get_text(entry.lang)
            sentence = normalize_text(text)
            frame = sentence.replace(normalize_text(entry.content.headword), "_")
            # A greeting can be a sentence by itself, which leaves no frame to compare.
            patterns = [sentence] if frame == "_" else [sentence, frame]
            keys = [(entry.lang, pattern) for pattern in patterns]
            if first_use := next((first_uses[key] for key in keys if key in first_uses), None):
                yield _build_problem(
                    entry,
                    f"example {text!r} repeats a sentence or sentence frame of "
                    f"{first_use.content.headword} in {first_use.file_name}",
                )
            else:
                first_uses.update(dict.fromkeys(keys, entry))
