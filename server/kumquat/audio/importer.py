"""Imports recordings from files named `<directory>/<lang>/<headword>.<extension>`."""

import hashlib
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from kumquat.audio.store import AudioStore
from kumquat.database import Database
from kumquat.dictionary.models import Entry
from kumquat.dictionary.resolution import resolve_texts
from kumquat.dictionary.storage import mark_entries_changed
from kumquat.languages.language import Language
from kumquat.languages.text import normalize_headword

MAX_FILE_SIZE = 5 * 1024 * 1024
# The formats that both iOS and Android play.
CONTENT_TYPES = {
    ".mp3": "audio/mpeg",
    ".m4a": "audio/mp4",
    ".aac": "audio/aac",
    ".wav": "audio/wav",
}


class UnusableFileError(Exception):
    pass


@dataclass
class Recordings:
    paths_by_entry_id: dict[UUID, Path] = field(default_factory=dict)
    problems: list[str] = field(default_factory=list)


def find_recordings(session: Session, directory: Path) -> Recordings:
    recordings = Recordings()
    for path in sorted(directory.rglob("*")):
        relative_path = path.relative_to(directory)
        if path.is_dir() or any(part.startswith(".") for part in relative_path.parts):
            continue
        try:
            _check_file(path)
            entry_id = _find_entry_id(session, path)
            if entry_id in recordings.paths_by_entry_id:
                raise UnusableFileError("another file names the same entry")
        except UnusableFileError as error:
            recordings.problems.append(f"{relative_path}: {error}")
        else:
            recordings.paths_by_entry_id[entry_id] = path
    return recordings


def import_recording(
    database: Database, store: AudioStore, *, entry_id: UUID, path: Path, now: datetime
) -> bool:
    """Upload `path` and attach it to the entry. Return False if the entry has it already."""
    data, extension = path.read_bytes(), path.suffix.lower()
    key = hashlib.sha256(data).hexdigest() + extension
    with database.open_read_session() as session:
        if session.get_one(Entry, entry_id).audio_key == key:
            return False
    store.upload_recording(key, data, CONTENT_TYPES[extension])
    with database.open_transaction() as session:
        mark_entries_changed(session, [entry_id], now=now)
        session.execute(update(Entry).where(Entry.id == entry_id).values(audio_key=key))
    return True


def _check_file(path: Path) -> None:
    if path.suffix.lower() not in CONTENT_TYPES:
        raise UnusableFileError(f"the extension must be one of {', '.join(CONTENT_TYPES)}")
    if not 0 < path.stat().st_size <= MAX_FILE_SIZE:
        raise UnusableFileError(f"the size must be from 1 to {MAX_FILE_SIZE} bytes")


def _find_entry_id(session: Session, path: Path) -> UUID:
    try:
        lang = Language(path.parent.name.lower())
    except ValueError:
        raise UnusableFileError("the file must be in a directory named zh, vi or en") from None
    headword = normalize_headword(path.stem, lang)
    for entry in resolve_texts(session, [headword], [lang])[headword]:
        # Another form can sound different: went.mp3 is not a recording of "go".
        if entry.headword.lower() == headword.lower():
            return entry.id
    raise UnusableFileError(f"no {lang} entry has this headword")
