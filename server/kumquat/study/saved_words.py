"""Saving and deleting words. Between a save and a deletion, the later `changed_at` wins."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from kumquat.bulk_insert import build_bulk_insert, build_bulk_upsert, write_rows
from kumquat.dictionary.models import Entry, EntryStatus
from kumquat.dictionary.references import EntryNotReadyError, find_sense_id
from kumquat.profiles.service import allocate_sync_version
from kumquat.statements import SelectByIds, split_into_batches
from kumquat.study import schemas
from kumquat.study.models import Card, SavedWord
from kumquat.study.record_ids import derive_card_id, derive_saved_word_id
from kumquat.study.scheduler import create_schedule

_SELECT_WORD = select(SavedWord).where(SavedWord.id == bindparam("id"))
_SELECT_READY_ENTRIES_WITH_WORDS = SelectByIds(
    select(Entry.id.label("ready_entry_id"), SavedWord.__table__)
    .outerjoin(
        SavedWord, (SavedWord.entry_id == Entry.id) & (SavedWord.user_id == bindparam("user_id"))
    )
    .where(Entry.status == EntryStatus.READY),
    Entry.id,
)
_UPSERT_WORDS = build_bulk_upsert(SavedWord)
_INSERT_CARDS = build_bulk_insert(Card)


@dataclass(frozen=True)
class WordChange:
    changed_at: datetime
    sense_id: UUID | None = None
    is_deletion: bool = False


@dataclass(frozen=True)
class ChangeCounts:
    ready_entry_count: int
    newly_saved_count: int


def save_word(
    session: Session, *, user_id: UUID, entry_id: UUID, sense_id: UUID | None, changed_at: datetime
) -> schemas.SavedWord:
    sense_id = find_sense_id(session, entry_id=entry_id, sense_id=sense_id)
    _change_word(session, user_id, entry_id, WordChange(changed_at, sense_id))
    word = session.scalars(_SELECT_WORD, {"id": derive_saved_word_id(user_id, entry_id)}).one()
    return schemas.SavedWord.model_validate(word)


def save_words(
    session: Session, *, user_id: UUID, entry_ids: list[UUID], changed_at: datetime
) -> schemas.SaveBatchResult:
    """Save the ready entries among `entry_ids`, in a fixed number of statements per batch."""
    saved_count = sum(
        _change_words(session, user_id, batch, WordChange(changed_at)).newly_saved_count
        for batch in split_into_batches(entry_ids)
    )
    return schemas.SaveBatchResult(saved_count=saved_count)


def delete_saved_word(
    session: Session, *, user_id: UUID, entry_id: UUID, changed_at: datetime
) -> None:
    _change_word(session, user_id, entry_id, WordChange(changed_at, is_deletion=True))


def _change_word(session: Session, user_id: UUID, entry_id: UUID, change: WordChange) -> None:
    if _change_words(session, user_id, [entry_id], change).ready_entry_count == 0:
        raise EntryNotReadyError(entry_id)


def _change_words(
    session: Session, user_id: UUID, entry_ids: list[UUID], change: WordChange
) -> ChangeCounts:
    version = allocate_sync_version(session, user_id=user_id)
    rows = _SELECT_READY_ENTRIES_WITH_WORDS.load_rows(session, entry_ids, user_id=user_id)
    words, new_cards = [], []
    for row in rows:
        word = row._asdict()
        entry_id = word.pop("ready_entry_id")
        if word["id"] is None:
            word = _build_unsaved_word(user_id, entry_id, change.changed_at)
            card_ids = {"id": derive_card_id(user_id, entry_id), "saved_word_id": word["id"]}
            new_cards.append(card_ids | dict(create_schedule(change.changed_at)))
        # A change that loses raises the version too, so that its device syncs the winner again.
        words.append(word | _get_changed_values(word, change, version) | {"version": version})

    write_rows(session, _UPSERT_WORDS, words)
    write_rows(session, _INSERT_CARDS, new_cards)
    return ChangeCounts(len(words), sum(word["saved_version"] == version for word in words))


def _build_unsaved_word(user_id: UUID, entry_id: UUID, changed_at: datetime) -> dict[str, Any]:
    """Return a deleted word. A deletion needs a row too, to override a save that arrives later."""
    return {
        "id": derive_saved_word_id(user_id, entry_id),
        "user_id": user_id,
        "entry_id": entry_id,
        "sense_id": None,
        "added_at": changed_at,
        "deleted_at": changed_at,
        "changed_at": changed_at,
        "saved_version": 0,
    }


def _get_changed_values(word: dict[str, Any], change: WordChange, version: int) -> dict[str, Any]:
    if change.changed_at < word["changed_at"]:
        return {}
    if change.is_deletion:
        return {"changed_at": change.changed_at, "deleted_at": change.changed_at}
    if word["deleted_at"] is None:
        return {"changed_at": change.changed_at}
    return {
        "changed_at": change.changed_at,
        "deleted_at": None,
        "sense_id": change.sense_id,
        "saved_version": version,
    }
