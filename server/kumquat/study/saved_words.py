"""Saving and deleting words. Between a save and a deletion, the later `changed_at` wins.

A change that loses still raises the word's version, so that its device syncs the winner again.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from kumquat.database import build_bulk_insert, is_any_of
from kumquat.dictionary.models import Entry, EntryStatus, Sense
from kumquat.errors import NotFoundError
from kumquat.profiles.service import allocate_sync_version
from kumquat.study import schemas
from kumquat.study.models import Card, SavedWord
from kumquat.study.record_ids import derive_card_id, derive_saved_word_id
from kumquat.study.scheduler import create_schedule


def save_word(
    session: Session, *, user_id: UUID, entry_id: UUID, sense_id: UUID | None, changed_at: datetime
) -> schemas.SavedWord:
    version = allocate_sync_version(session, user_id=user_id)
    # The sense may have been removed since the device cached the entry.
    existing_sense_id = session.scalar(
        select(Sense.id).where(Sense.id == sense_id, Sense.entry_id == entry_id)
    )
    _save_entries(session, user_id, [entry_id], existing_sense_id, changed_at, version)
    saved_word = _get_saved_word(session, user_id, entry_id)
    saved_word.version = version
    return schemas.SavedWord.model_validate(saved_word)


def save_words(
    session: Session, *, user_id: UUID, entry_ids: Sequence[UUID], changed_at: datetime
) -> schemas.SaveBatchResult:
    """Save the ready entries among `entry_ids`, in a fixed number of statements."""
    version = allocate_sync_version(session, user_id=user_id)
    saved_count = _save_entries(session, user_id, entry_ids, None, changed_at, version)
    return schemas.SaveBatchResult(saved_count=saved_count)


def delete_saved_word(
    session: Session, *, user_id: UUID, entry_id: UUID, changed_at: datetime
) -> None:
    version = allocate_sync_version(session, user_id=user_id)
    # A deletion can arrive before the earlier save that it overrides, so it too leaves a row.
    _insert_missing_words(session, user_id, [entry_id], None, changed_at, version)
    saved_word = _get_saved_word(session, user_id, entry_id)
    if saved_word.changed_at <= changed_at:
        saved_word.deleted_at = changed_at
        saved_word.changed_at = changed_at
    saved_word.version = version


def _get_saved_word(session: Session, user_id: UUID, entry_id: UUID) -> SavedWord:
    saved_word = session.get(SavedWord, derive_saved_word_id(user_id, entry_id))
    if saved_word is None:
        raise NotFoundError(f"Entry {entry_id} does not exist or is not ready.")
    return saved_word


def _save_entries(
    session: Session,
    user_id: UUID,
    entry_ids: Sequence[UUID],
    sense_id: UUID | None,
    changed_at: datetime,
    version: int,
) -> int:
    """Return the number of words that were restored or added."""
    update_older_words = (
        update(SavedWord)
        .where(
            SavedWord.user_id == user_id,
            is_any_of(SavedWord.entry_id, entry_ids),
            SavedWord.changed_at <= changed_at,
        )
        .values(changed_at=changed_at, version=version)
        .execution_options(synchronize_session=False)
    )
    # A word that is already saved takes only the time, which overrides an earlier deletion.
    session.execute(update_older_words.where(SavedWord.deleted_at.is_(None)))
    restored_ids = session.scalars(
        update_older_words.where(SavedWord.deleted_at.is_not(None))
        .values(deleted_at=None, sense_id=sense_id, saved_version=version)
        .returning(SavedWord.id)
    ).all()
    added_count = _insert_missing_words(session, user_id, entry_ids, sense_id, changed_at, version)
    return len(restored_ids) + added_count


def _insert_missing_words(
    session: Session,
    user_id: UUID,
    entry_ids: Sequence[UUID],
    sense_id: UUID | None,
    changed_at: datetime,
    version: int,
) -> int:
    """Insert a saved word with a new card for each ready entry that has none; return the count."""
    is_saved = select(SavedWord).filter_by(user_id=user_id, entry_id=Entry.id).exists()
    missing_entry_ids = session.scalars(
        select(Entry.id).where(
            is_any_of(Entry.id, entry_ids), Entry.status == EntryStatus.READY, ~is_saved
        )
    ).all()
    if not missing_entry_ids:
        return 0

    word_values = {
        "user_id": user_id,
        "sense_id": sense_id,
        "added_at": changed_at,
        "changed_at": changed_at,
        "version": version,
        "saved_version": version,
    }
    card_values = dict(create_schedule(changed_at))
    word_rows, card_rows = [], []
    for entry_id in missing_entry_ids:
        saved_word_id = derive_saved_word_id(user_id, entry_id)
        card_id = derive_card_id(user_id, entry_id)
        word_rows.append({"id": saved_word_id, "entry_id": entry_id, **word_values})
        card_rows.append({"id": card_id, "saved_word_id": saved_word_id, **card_values})
    session.execute(build_bulk_insert(SavedWord, word_rows))
    session.execute(build_bulk_insert(Card, card_rows))
    return len(missing_entry_ids)
