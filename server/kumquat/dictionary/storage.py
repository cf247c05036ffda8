"""Writing entries, from the library or the generator, and reading their content back."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, aliased

from kumquat.bulk_insert import build_bulk_insert, build_bulk_upsert, write_rows
from kumquat.database import Base, is_any_of
from kumquat.dictionary.models import Entry, EntrySource, EntryStatus, Relation, SearchKey, Sense
from kumquat.dictionary.rows import (
    Row,
    build_entry_row,
    build_relation_rows,
    build_search_key_rows,
    build_sense_rows,
    compute_content_checksum,
    derive_entry_id,
)
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent, RelationsContent, SenseContent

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
    session: Session,
    contents: Iterable[EntryContent],
    *,
    lang: Language,
    source: EntrySource,
    now: datetime,
) -> int:
    """Insert or update checked `contents` as ready entries, and return how many changed.

    An entry keeps its id and audio; a sense keeps its id and generated examples.
    """
    version = allocate_library_version(session)
    changed_contents = _find_changed_contents(session, contents, lang, source)
    if not changed_contents:
        return 0
    entry_rows = [
        {**build_entry_row(content, lang, source), "version": version, "updated_at": now}
        for content in changed_contents.values()
    ]
    _upsert_rows(session, Entry, entry_rows)
    _replace_child_rows(session, changed_contents, lang)
    linked_entry_ids = _link_relations(session, changed_contents, lang)
    if other_entry_ids := linked_entry_ids - changed_contents.keys():
        mark_entries_changed(session, other_entry_ids, now=now)
    return len(changed_contents)


def _find_changed_contents(
    session: Session, contents: Iterable[EntryContent], lang: Language, source: EntrySource
) -> dict[UUID, EntryContent]:
    contents_by_id = {derive_entry_id(lang, content.headword): content for content in contents}
    stored_checksums = set(
        session.scalars(
            select(Entry.content_checksum).where(
                is_any_of(Entry.id, contents_by_id), Entry.status == EntryStatus.READY
            )
        )
    )
    return {
        entry_id: content
        for entry_id, content in contents_by_id.items()
        if compute_content_checksum(content, source) not in stored_checksums
    }


def insert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    if rows:
        write_rows(session, build_bulk_insert(model, rows[0]), rows)


def _upsert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    write_rows(session, build_bulk_upsert(model, rows[0]), rows)


def _replace_child_rows(
    session: Session, contents: dict[UUID, EntryContent], lang: Language
) -> None:
    sense_rows = [row for content in contents.values() for row in build_sense_rows(content, lang)]
    sense_ids = [row["id"] for row in sense_rows]
    session.execute(
        delete(Sense).where(is_any_of(Sense.entry_id, contents), ~is_any_of(Sense.id, sense_ids))
    )
    _upsert_rows(session, Sense, sense_rows)
    for model, build_rows in ((Relation, build_relation_rows), (SearchKey, build_search_key_rows)):
        session.execute(delete(model).where(is_any_of(model.entry_id, contents)))
        rows = [row for content in contents.values() for row in build_rows(content, lang)]
        insert_rows(session, model, rows)


def _link_relations(
    session: Session, contents: dict[UUID, EntryContent], lang: Language
) -> set[UUID]:
    """Link the relations from and to `contents`, and return the ids of their entries."""
    target_ids = contents.keys() | {
        derive_entry_id(lang, target)
        for content in contents.values()
        for _, target in content.relations.list_targets()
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


def load_entry_contents(session: Session, entry_ids: Collection[UUID]) -> list[EntryContent]:
    """Return the ready entries among `entry_ids` as they were stored, in headword order."""
    senses: dict[UUID, list[SenseContent]] = defaultdict(list)
    for sense in session.scalars(
        select(Sense).where(is_any_of(Sense.entry_id, entry_ids)).order_by(Sense.order)
    ):
        senses[sense.entry_id].append(SenseContent.model_validate(sense, from_attributes=True))
    relations: dict[UUID, RelationsContent] = defaultdict(RelationsContent)
    for relation in session.scalars(
        select(Relation).where(is_any_of(Relation.entry_id, entry_ids)).order_by(Relation.order)
    ):
        getattr(relations[relation.entry_id], relation.kind).append(relation.text)
    entries = session.scalars(
        select(Entry)
        .where(is_any_of(Entry.id, entry_ids), Entry.status == EntryStatus.READY)
        .order_by(Entry.headword)
    )
    return [
        EntryContent(
            headword=entry.headword,
            traditional=entry.traditional,
            reading=entry.reading,
            sino_vietnamese=entry.sino_vietnamese,
            frequency_level=entry.frequency_level,
            senses=senses[entry.id],
            relations=relations[entry.id],
        )
        for entry in entries
    ]
