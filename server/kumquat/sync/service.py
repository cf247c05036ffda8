"""Reads what changed after a cursor.

The latest versions are read before the rows, and no query has an upper bound. A change that
commits in between is therefore sent twice, never skipped, and no transaction is needed.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from kumquat.dictionary.service import load_entries
from kumquat.lookups.schemas import LookupSummary
from kumquat.lookups.service import load_recent_lookups
from kumquat.profiles.service import get_profile
from kumquat.reminders.service import get_reminder_setting
from kumquat.study import schemas as study_schemas
from kumquat.sync import queries, schemas
from kumquat.sync.cursor import Cursor, Position, decode_cursor, encode_cursor

PAGE_SIZE = 250


def get_changes(session: Session, *, user_id: UUID, cursor_text: str | None) -> schemas.SyncPage:
    versions = queries.load_versions(session, user_id)
    cursor = _get_start_cursor(cursor_text, versions)
    if cursor == Cursor(versions.learner, Position(versions.learner), Position(versions.library)):
        return schemas.SyncPage(cursor=encode_cursor(cursor), has_more=False)

    words = queries.load_changed_words(session, user_id, cursor.saved_word_position, PAGE_SIZE)
    changed_entries = []
    if cursor.entry_position != Position(versions.library):
        changed_entries = queries.load_changed_entries(
            session, user_id, cursor.entry_position, PAGE_SIZE
        )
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
        page.review_days = queries.load_changed_review_days(session, user_id, cursor.synced_version)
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


def _get_start_cursor(cursor_text: str | None, versions: queries.Versions) -> Cursor:
    if cursor_text:
        cursor = decode_cursor(cursor_text)
        # A cursor that is ahead of the database dates from before a restore, and starts over.
        if (
            cursor.synced_version <= versions.learner
            and cursor.entry_position.version <= versions.library
        ):
            return cursor
    return Cursor(0, Position(0), Position(versions.library))
