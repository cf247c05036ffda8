"""Conversion of stored entries back to their content."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry, EntryStatus, Relation, Sense
from kumquat.library.schema import EntryContent, RelationsContent, SenseContent
from kumquat.statements import is_any_of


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
