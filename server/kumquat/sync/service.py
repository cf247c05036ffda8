"""Reads what changed after a cursor.

The latest versions are read before the rows, and no query has an upper bound. A change that
commits in between is therefore sent twice, never skipped, and no transaction is needed.
"""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry
from kumquat.dictionary.service import load_entries
from kumquat.errors import UnauthorizedError
from kumquat.lookups.models import Lookup
from kumquat.lookups.schemas import LookupSummary
from kumquat.lookups.service import load_recent_lookups
from kumquat.profiles.models import Profile
from kumquat.profiles.service import get_profile
from kumquat.reminders.models import ReminderSetting
from kumquat.reminders.service import get_reminder_setting
from kumquat.study import schemas as study_schemas
from kumquat.study.models import ReviewDay, SavedWord
from kumquat.sync import schemas
from kumquat.sync.cursor import MAX_UUID, Cursor, Position, decode_cursor, encode_cursor

PAGE_SIZE = 250


class Versions(NamedTuple):
    learner: int
    library: int
    profile: int
    reminder_setting: int
    lookups: int


# The default reminder setting and the empty lookup list date from version 1, as the profile does.
_VERSIONS_QUERY = (
    select(
        Profile.latest_version,
        select(func.coalesce(func.max(Entry.version), 0)).scalar_subquery(),
        Profile.version,
        func.coalesce(ReminderSetting.version, 1),
        select(func.coalesce(func.max(Lookup.version), 1))
        .where(Lookup.user_id == Profile.id)
        .scalar_subquery(),
    )
    .outerjoin_from(Profile, ReminderSetting)
    .where(Profile.id == bindparam("user_id"))
)


def get_changes(session: Session, *, user_id: UUID, cursor_text: str | None) -> schemas.SyncPage:
    versions = _load_versions(session, user_id)
    cursor = _get_start_cursor(cursor_text, versions)
    if cursor == Cursor(versions.learner, Position(versions.learner), Position(versions.library)):
        return schemas.SyncPage(cursor=encode_cursor(cursor), has_more=False)

    words = _load_changed_words(session, user_id, cursor.saved_word_position)
    changed_entries = _load_changed_entries(session, user_id, cursor.entry_position)
    has_more_words = len(words) == PAGE_SIZE
    has_more_entries = len(changed_entries) == PAGE_SIZE
    next_cursor = Cursor(
        cursor.synced_version if has_more_words else versions.learner,
        Position(words[-1].version, words[-1].id) if has_more_words else Position(versions.learner),
        changed_entries[-1] if has_more_entries else Position(versions.library),
    )
    page = schemas.SyncPage(
        saved_words=[study_schemas.SavedWord.model_validate(word) for word in words],
        cursor=encode_cursor(next_cursor),
        has_more=has_more_words or has_more_entries,
    )
    entry_ids = {entry.id for entry in changed_entries} | {
        word.entry_id
        for word in words
        if word.saved_version > cursor.synced_version and word.deleted_at is None
    }

    # The learner's other rows are few, and go with the page that advances synced_version.
    if not has_more_words:
        page.review_days = _load_changed_review_days(session, user_id, cursor.synced_version)
        if versions.profile > cursor.synced_version:
            page.profile = get_profile(session, user_id=user_id)
        if versions.reminder_setting > cursor.synced_version:
            page.reminder_setting = get_reminder_setting(session, user_id=user_id)
        if versions.lookups > cursor.synced_version:
            lookups = load_recent_lookups(session, user_id=user_id)
            page.lookups = [LookupSummary.model_validate(lookup) for lookup in lookups]
            entry_ids |= {
                lookup.entry_id for lookup in lookups if lookup.version > cursor.synced_version
            }

    page.entries = load_entries(session, entry_ids)
    return page


def _load_versions(session: Session, user_id: UUID) -> Versions:
    row = session.execute(_VERSIONS_QUERY, {"user_id": user_id}).first()
    if row is None:
        raise UnauthorizedError
    return Versions(*row)


def _get_start_cursor(cursor_text: str | None, versions: Versions) -> Cursor:
    if cursor_text:
        cursor = decode_cursor(cursor_text)
        # A cursor that is ahead of the database dates from before a restore, and starts over.
        if (
            cursor.synced_version <= versions.learner
            and cursor.entry_position.version <= versions.library
        ):
            return cursor
    return Cursor(0, Position(0), Position(versions.library))


def _load_changed_words(session: Session, user_id: UUID, after: Position) -> Sequence[SavedWord]:
    return session.scalars(
        select(SavedWord)
        .where(SavedWord.user_id == user_id, tuple_(SavedWord.version, SavedWord.id) > after)
        .order_by(SavedWord.version, SavedWord.id)
        .limit(PAGE_SIZE)
    ).all()


def _load_changed_entries(session: Session, user_id: UUID, after: Position) -> list[Position]:
    """Return the positions of the saved words' entries that changed in the library."""
    rows = session.execute(
        select(Entry.version, Entry.id)
        .join(SavedWord)
        .where(
            SavedWord.user_id == user_id,
            SavedWord.deleted_at.is_(None),
            # Unlike a row comparison, this form lets the index on version skip `after.version`.
            Entry.version > after.version
            if after.id == MAX_UUID
            else tuple_(Entry.version, Entry.id) > after,
        )
        .order_by(Entry.version, Entry.id)
        .limit(PAGE_SIZE)
    )
    return [Position(*row) for row in rows]


def _load_changed_review_days(
    session: Session, user_id: UUID, after_version: int
) -> list[schemas.ReviewDay]:
    rows = session.execute(
        select(ReviewDay.local_date.label("date"), ReviewDay.review_count)
        .where(ReviewDay.user_id == user_id, ReviewDay.version > after_version)
        .order_by(ReviewDay.local_date)
    )
    return [schemas.ReviewDay.model_validate(row) for row in rows]
