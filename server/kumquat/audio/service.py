from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kumquat.audio.store import AudioStore
from kumquat.dictionary.models import Entry
from kumquat.errors import NotFoundError


def create_audio_url(session: Session, *, store: AudioStore | None, entry_id: UUID) -> str:
    key = session.scalar(select(Entry.audio_key).where(Entry.id == entry_id))
    if key is None or store is None:
        raise NotFoundError(f"Entry {entry_id} has no recording.")
    return store.create_download_url(key)
