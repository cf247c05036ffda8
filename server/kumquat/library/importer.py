"""Import of a library directory into the database."""

import hashlib
from collections.abc import Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import delete, insert, text
from sqlalchemy.orm import Session

from kumquat.console import create_progress
from kumquat.dictionary.models import EntrySource
from kumquat.dictionary.rows import ROW_FORMAT_VERSION, EntryRows, build_entry_rows
from kumquat.dictionary.storage import store_entries
from kumquat.library.files import (
    NO_FILES_PROBLEM,
    STARTER_LIBRARY_DIRECTORY,
    LibraryFile,
    Problem,
    list_library_files,
    load_library,
)
from kumquat.library.models import LibraryImport
from kumquat.library.validator import (
    HeadwordLocation,
    find_blocking_problems,
    find_duplicate_headwords,
    list_headwords,
)

_READER_PROCESS_COUNT = 2
# With fewer files, starting the processes takes longer than it saves.
_MIN_PARALLEL_FILE_COUNT = 20


class _FileResult(NamedTuple):
    entries: list[EntryRows]
    headwords: list[HeadwordLocation]
    problems: list[Problem]


class InvalidLibraryError(Exception):
    def __init__(self, problems: Sequence[Problem]) -> None:
        super().__init__("\n".join(map(str, problems)))


def _compute_library_checksum(files: Sequence[LibraryFile]) -> str:
    digest = hashlib.sha256(str(ROW_FORMAT_VERSION).encode())
    for file in files:
        digest.update(file.name.encode())
        digest.update(file.path.read_bytes())
    return digest.hexdigest()


def _read_file(file: LibraryFile) -> _FileResult:
    library = load_library([file])
    if problems := find_blocking_problems(library):
        return _FileResult([], [], problems)
    entries = [
        build_entry_rows(entry.content, file.lang, EntrySource.DICTIONARY)
        for entry in library.entries
    ]
    return _FileResult(entries, list_headwords(library), [])


@contextmanager
def _read_files(files: Sequence[LibraryFile]) -> Iterator[Iterator[_FileResult]]:
    """Yield the results in order. Other processes read ahead while the caller stores."""
    if len(files) < _MIN_PARALLEL_FILE_COUNT:
        yield map(_read_file, files)
    else:
        with ProcessPoolExecutor(_READER_PROCESS_COUNT) as executor:
            yield executor.map(_read_file, files)


def _store_files(session: Session, files: Sequence[LibraryFile], now: datetime) -> int:
    changed_count = 0
    headwords: list[HeadwordLocation] = []
    problems: list[Problem] = []
    with _read_files(files) as results, create_progress() as progress:
        for file in progress.track(files, description="Importing the library"):
            result = next(results)
            headwords += result.headwords
            problems += result.problems
            if not problems:
                changed_count += store_entries(session, result.entries, lang=file.lang, now=now)
    problems += find_duplicate_headwords(headwords)
    if problems:
        raise InvalidLibraryError(problems)
    return changed_count


def import_library(
    session: Session, directory: Path = STARTER_LIBRARY_DIRECTORY, *, now: datetime
) -> int:
    """Store the new and edited entries of `directory`, and return their count.

    An entry that is no longer in the files stays in the database, because cards may refer to it.
    After InvalidLibraryError, the transaction of `session` must be rolled back.
    """
    files = list_library_files(directory)
    if not files:
        raise InvalidLibraryError([NO_FILES_PROBLEM])
    checksum = _compute_library_checksum(files)
    if session.get(LibraryImport, checksum):
        return 0
    changed_count = _store_files(session, files, now)
    session.execute(delete(LibraryImport))
    session.execute(insert(LibraryImport).values(checksum=checksum, imported_at=now))
    # Without statistics, PostgreSQL would plan searches badly until autovacuum has run.
    session.execute(text("ANALYZE entries, senses, relations, search_keys"))
    return changed_count
