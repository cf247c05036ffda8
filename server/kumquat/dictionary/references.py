"""Checks the entry and sense ids that a client sends, without reading the whole entry."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry, EntryStatus, Sense
from kumquat.errors import NotFoundError
from kumquat.statements import execute_prebuilt

_SELECT_STATUS = select(Entry.status).where(Entry.id == bindparam("id"))
_SELECT_SENSE_ID = select(Sense.id).where(
    Sense.id == bindparam("id"), Sense.entry_id == bindparam("entry_id")
)


class EntryNotReadyError(NotFoundError):
    def __init__(self, entry_id: UUID) -> None:
        super().__init__(f"Entry {entry_id} does not exist or is not ready.")


def find_entry_status(session: Session, *, entry_id: UUID) -> EntryStatus | None:
    return execute_prebuilt(session, _SELECT_STATUS, id=entry_id).scalar()


def check_entry_ready(session: Session, *, entry_id: UUID) -> None:
    if find_entry_status(session, entry_id=entry_id) is not EntryStatus.READY:
        raise EntryNotReadyError(entry_id)


def find_sense_id(session: Session, *, entry_id: UUID, sense_id: UUID | None) -> UUID | None:
    """Return `sense_id` if the entry has it. It may have been removed since a device cached it."""
    if sense_id is None:
        return None
    return execute_prebuilt(session, _SELECT_SENSE_ID, id=sense_id, entry_id=entry_id).scalar()
