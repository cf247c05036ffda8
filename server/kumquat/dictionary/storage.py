"""Writing entries, from the library or the generator."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, aliased

from kumquat.bulk_insert import build_bulk_insert, build_bulk_upsert, write_rows
from kumquat.database import Base
from kumquat.dictionary.models import Entry, EntryStatus, Relation, SearchKey, Sense
from kumquat.dictionary.rows import EntryRows, Row, derive_entry_id
from kumquat.languages.language import Language
from kumquat.statements import is_any_of

_LIBRARY_LOCK_ID = 1


def allocate_library_version(session: Session) -> int:
    """Return the next library version, and block other writers until the transaction ends.

    Versions therefore commit in order, so that sync cannot skip a slow transaction.
    """
    session.execute(select(func.pg_advisory_xact_lock(_LIBRARY_LOCK_ID)))
    return (session.scalar(select(func.max(Entry.version))) or 0) + 1


def mark_entries_changed(session: Session, entry_ids: Collection[UUID], *, now: datetime) -> None:
    version = allocate_library_version(session)
    session.execute(
        update(Entry).where(is_any_of(Entry.id, entry_ids)).values(version=version, updated_at=now)
    )


def store_entries(
    session: Session, entries: Sequence[EntryRows], *, lang: Language, now: datetime
) -> int:
    """Insert or update `entries`, which are all in `lang`, and return how many changed.

    An entry keeps its id and audio; a sense keeps its id and generated examples.
    """
    version = allocate_library_version(session)
    changed_entries = _find_changed_entries(session, entries)
    if not changed_entries:
        return 0
    entry_rows = [
        {**rows.entry, "version": version, "updated_at": now} for rows in changed_entries.values()
    ]
    _upsert_rows(session, Entry, entry_rows)
    _replace_child_rows(session, changed_entries)
    linked_entry_ids = _link_relations(session, changed_entries, lang)
    if other_entry_ids := linked_entry_ids - changed_entries.keys():
        mark_entries_changed(session, other_entry_ids, now=now)
    return len(changed_entries)


def _find_changed_entries(session: Session, entries: Sequence[EntryRows]) -> dict[UUID, EntryRows]:
    entry_ids = [rows.entry["id"] for rows in entries]
    stored_checksums = set(
        session.scalars(
            select(Entry.content_checksum).where(
                is_any_of(Entry.id, entry_ids), Entry.status == EntryStatus.READY
            )
        )
    )
    return {
        rows.entry["id"]: rows
        for rows in entries
        if rows.entry["content_checksum"] not in stored_checksums
    }


def insert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    if rows:
        write_rows(session, build_bulk_insert(model, rows[0]), rows)


def _upsert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    write_rows(session, build_bulk_upsert(model, rows[0]), rows)


def _replace_child_rows(session: Session, entries: dict[UUID, EntryRows]) -> None:
    sense_rows = [row for rows in entries.values() for row in rows.senses]
    sense_ids = [row["id"] for row in sense_rows]
    session.execute(
        delete(Sense).where(is_any_of(Sense.entry_id, entries), ~is_any_of(Sense.id, sense_ids))
    )
    _upsert_rows(session, Sense, sense_rows)
    for model in (Relation, SearchKey):
        session.execute(delete(model).where(is_any_of(model.entry_id, entries)))
    insert_rows(session, Relation, [row for rows in entries.values() for row in rows.relations])
    insert_rows(session, SearchKey, [row for rows in entries.values() for row in rows.search_keys])


def _link_relations(session: Session, entries: dict[UUID, EntryRows], lang: Language) -> set[UUID]:
    """Link the relations from and to `entries`, and return the ids of the entries that own them."""
    target_ids = entries.keys() | {
        derive_entry_id(lang, row["text"]) for rows in entries.values() for row in rows.relations
    }
    owner = aliased(Entry)
    statement = (
        update(Relation)
        .where(
            is_any_of(Entry.id, target_ids),
            Entry.status == EntryStatus.READY,
            Relation.text == Entry.headword,
            Relation.target_entry_id.is_(None),
            select(owner.lang).where(owner.id == Relation.entry_id).scalar_subquery() == lang,
        )
        .values(target_entry_id=Entry.id)
        .returning(Relation.entry_id)
    )
    return set(session.connection().scalars(statement))
