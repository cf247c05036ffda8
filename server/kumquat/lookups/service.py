"""Recent lookups. Only those that are listed are stored: no longer history is kept."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Delete, Row, bindparam, delete, select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import Session

from kumquat.auth.service import Learner
from kumquat.clock import clamp_client_time
from kumquat.dictionary.models import Entry
from kumquat.dictionary.references import check_entry_ready
from kumquat.dictionary.summaries import SUMMARY_COLUMNS, EntrySummary
from kumquat.lookups import schemas
from kumquat.lookups.models import Lookup
from kumquat.profiles.service import allocate_sync_version
from kumquat.statements import execute_prebuilt

RECENT_LOOKUP_COUNT = 20

_IS_OWN_LOOKUP = Lookup.user_id == bindparam("user_id")
_NEWEST_FIRST = (Lookup.at.desc(), Lookup.version.desc())
_SELECT_LOOKUPS = select(Lookup.id, Lookup.query, Lookup.entry_id, Lookup.at).where(_IS_OWN_LOOKUP)
_SELECT_RECENT = _SELECT_LOOKUPS.order_by(*_NEWEST_FIRST)
_SELECT_RECENT_WITH_VERSIONS = _SELECT_RECENT.add_columns(Lookup.version)
_SELECT_RECENT_WITH_ENTRIES = _SELECT_RECENT.join(Entry).add_columns(*SUMMARY_COLUMNS)
_SELECT_ONE_WITH_ENTRY = (
    _SELECT_LOOKUPS.where(Lookup.id == bindparam("id")).join(Entry).add_columns(*SUMMARY_COLUMNS)
)
_INSERT_LOOKUP = insert(Lookup).on_conflict_do_nothing()


def _build_prune_statement() -> Delete:
    """Delete a learner's lookups, except the latest one of each recently opened entry."""
    latest = (
        select(Lookup.id, Lookup.at, Lookup.version)
        .where(_IS_OWN_LOOKUP)
        .ext(distinct_on(Lookup.entry_id))
        .order_by(Lookup.entry_id, *_NEWEST_FIRST)
        .subquery()
    )
    recent_ids = (
        select(latest.c.id)
        .order_by(latest.c.at.desc(), latest.c.version.desc())
        .limit(RECENT_LOOKUP_COUNT)
    )
    return delete(Lookup).where(_IS_OWN_LOOKUP, Lookup.id.not_in(recent_ids))


_PRUNE_LOOKUPS = _build_prune_statement()


class RecentLookup(NamedTuple):
    id: UUID
    query: str
    entry_id: UUID
    at: datetime
    version: int


def create_lookup(
    session: Session, *, learner: Learner, lookup_input: schemas.LookupInput, now: datetime
) -> schemas.Lookup:
    """Record that an entry was opened. A repeated id changes nothing."""
    check_entry_ready(session, entry_id=lookup_input.entry_id)
    key = {"user_id": learner.id, "id": lookup_input.id or uuid4()}
    execute_prebuilt(
        session,
        _INSERT_LOOKUP,
        **key,
        query=lookup_input.query,
        entry_id=lookup_input.entry_id,
        at=clamp_client_time(lookup_input.at, now),
        version=allocate_sync_version(session, user_id=learner.id),
    )
    row = execute_prebuilt(session, _SELECT_ONE_WITH_ENTRY, **key).one()
    execute_prebuilt(session, _PRUNE_LOOKUPS, user_id=learner.id)
    return _build_lookup(row, learner)


def list_lookups(session: Session, *, learner: Learner) -> schemas.LookupList:
    rows = execute_prebuilt(session, _SELECT_RECENT_WITH_ENTRIES, user_id=learner.id)
    return schemas.LookupList(items=[_build_lookup(row, learner) for row in rows.all()])


def load_recent_lookups(session: Session, *, user_id: UUID) -> list[RecentLookup]:
    """Return the latest lookup of each recently opened entry, newest first."""
    rows = execute_prebuilt(session, _SELECT_RECENT_WITH_VERSIONS, user_id=user_id)
    return list(map(RecentLookup._make, rows.all()))


def _build_lookup(row: Row[*tuple[Any, ...]], learner: Learner) -> schemas.Lookup:
    lookup_id, query, entry_id, at, *summary_values = row
    entry = EntrySummary._make(summary_values)
    return schemas.Lookup(
        id=lookup_id,
        query=query,
        entry_id=entry_id,
        at=at,
        headword=entry.headword,
        lang=entry.lang,
        reading=entry.reading,
        gloss=entry.get_gloss(learner.native_lang, learner.target_lang),
    )
