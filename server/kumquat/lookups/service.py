from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select, tuple_
from sqlalchemy.orm import Session, aliased

from kumquat.clock import clamp_client_time
from kumquat.dictionary.models import EntryStatus
from kumquat.dictionary.schemas import Entry
from kumquat.dictionary.service import get_entry, load_entries
from kumquat.errors import NotFoundError
from kumquat.lookups import schemas
from kumquat.lookups.models import Lookup
from kumquat.profiles.service import allocate_sync_version

RECENT_LOOKUP_COUNT = 20

_newer_lookup = aliased(Lookup)
_SELECT_RECENT_LOOKUPS = (
    select(Lookup)
    .where(
        Lookup.user_id == bindparam("user_id"),
        ~exists().where(
            _newer_lookup.user_id == Lookup.user_id,
            _newer_lookup.entry_id == Lookup.entry_id,
            tuple_(_newer_lookup.at, _newer_lookup.version) > tuple_(Lookup.at, Lookup.version),
        ),
    )
    .order_by(Lookup.at.desc(), Lookup.version.desc())
    .limit(RECENT_LOOKUP_COUNT)
)


def create_lookup(
    session: Session, *, user_id: UUID, lookup_input: schemas.LookupInput, now: datetime
) -> schemas.Lookup:
    """Record that an entry was opened. A repeated id changes nothing."""
    version = allocate_sync_version(session, user_id=user_id)
    key = {"user_id": user_id, "id": lookup_input.id or uuid4()}
    lookup = session.get(Lookup, key) or Lookup(
        **key,
        query=lookup_input.query,
        entry_id=lookup_input.entry_id,
        at=clamp_client_time(lookup_input.at, now),
        version=version,
    )
    entry = get_entry(session, entry_id=lookup.entry_id)
    if entry.status is not EntryStatus.READY:
        raise NotFoundError(f"Entry {entry.id} is not ready.")
    session.add(lookup)
    return _attach_entry(lookup, entry)


def list_lookups(session: Session, *, user_id: UUID) -> schemas.LookupList:
    lookups = load_recent_lookups(session, user_id=user_id)
    entries = load_entries(session, [lookup.entry_id for lookup in lookups])
    entries_by_id = {entry.id: entry for entry in entries}
    return schemas.LookupList(
        items=[_attach_entry(lookup, entries_by_id[lookup.entry_id]) for lookup in lookups]
    )


def load_recent_lookups(session: Session, *, user_id: UUID) -> Sequence[Lookup]:
    """Return the latest lookup of each recently opened entry, newest first."""
    return session.scalars(_SELECT_RECENT_LOOKUPS, {"user_id": user_id}).all()


def _attach_entry(lookup: Lookup, entry: Entry) -> schemas.Lookup:
    return schemas.Lookup(**dict(schemas.LookupSummary.model_validate(lookup)), entry=entry)
