"""Import of a library directory into the database."""

import hashlib
from collections.abc import Sequence
from datetime import datetime
from itertools import groupby
from pathlib import Path

from rich.console import Console
from rich.progress import Progress
from sqlalchemy import delete, insert, text
from sqlalchemy.orm import Session

from kumquat.dictionary.models import EntrySource
from kumquat.dictionary.rows import ROW_FORMAT_VERSION
from kumquat.dictionary.storage import store_entries
from kumquat.library.files import (
    STARTER_LIBRARY_DIRECTORY,
    LibraryFile,
    Problem,
    list_library_files,
    load_library,
)
from kumquat.library.models import LibraryImport
from kumquat.library.validator import find_blocking_problems


class InvalidLibraryError(Exception):
    def __init__(self, problems: Sequence[Problem]) -> None:
        super().__init__("\n".join(map(str, problems)))


def _compute_library_checksum(files: Sequence[LibraryFile]) -> str:
    digest = hashlib.sha256(str(ROW_FORMAT_VERSION).encode())
    for file in files:
        digest.update(file.name.encode())
        digest.update(file.path.read_bytes())
    return digest.hexdigest()


def import_library(
    session: Session, directory: Path = STARTER_LIBRARY_DIRECTORY, *, now: datetime
) -> int:
    """Store the new and edited entries of `directory`, and return their count.

    An entry that is no longer in the files stays in the database, because cards may refer to it.
    Raises InvalidLibraryError, before any write, if an entry cannot be stored.
    """
    files = list_library_files(directory)
    checksum = _compute_library_checksum(files)
    if session.get(LibraryImport, checksum):
        return 0
    with Progress(console=Console(stderr=True)) as progress:
        library = load_library(progress.track(files, description="Reading the library"))
        if problems := find_blocking_problems(library):
            raise InvalidLibraryError(problems)
        changed_count = 0
        file_groups = groupby(library.entries, key=lambda entry: (entry.lang, entry.file_name))
        for (lang, _), entries in progress.track(
            file_groups, total=len(files), description="Storing entries"
        ):
            contents = [entry.content for entry in entries]
            changed_count += store_entries(
                session, contents, lang=lang, source=EntrySource.DICTIONARY, now=now
            )
    session.execute(delete(LibraryImport))
    session.execute(insert(LibraryImport).values(checksum=checksum, imported_at=now))
    # Without statistics, PostgreSQL would plan searches badly until autovacuum has run.
    session.execute(text("ANALYZE entries, senses, relations, search_keys"))
    return changed_count
