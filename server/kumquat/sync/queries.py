from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry
from kumquat.errors import UnauthorizedError
from kumquat.lookups.models import Lookup
from kumquat.profiles.models import Profile
from kumquat.reminders.models import ReminderSetting
from kumquat.statements import execute_prebuilt
from kumquat.study.models import ReviewDay, SavedWord
from kumquat.sync import schemas
from kumquat.sync.cursor import MAX_UUID, Position


class Versions(NamedTuple):
    learner: int
    library: int
    profile: int
    reminder_setting: int
    lookups: int


_POSITION = tuple_(bindparam("version"), bindparam("id"))

# The default reminder setting and the empty lookup list date from version 1, as the profile does.
_SELECT_VERSIONS = (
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
_SELECT_CHANGED_WORDS = (
    select(SavedWord)
    .where(
        SavedWord.user_id == bindparam("user_id"),
        tuple_(SavedWord.version, SavedWord.id) > _POSITION,
    )
    .order_by(SavedWord.version, SavedWord.id)
    .limit(bindparam("limit"))
)
_SELECT_CHANGED_ENTRIES = (
    select(Entry.version, Entry.id)
    .join(SavedWord)
    .where(
        SavedWord.user_id == bindparam("user_id"),
        SavedWord.deleted_at.is_(None),
        Entry.version >= bindparam("min_version"),
        tuple_(Entry.version, Entry.id) > _POSITION,
    )
    .order_by(Entry.version, Entry.id)
    .limit(bindparam("limit"))
)
_SELECT_CHANGED_REVIEW_DAYS = (
    select(ReviewDay.local_date.label("date"), ReviewDay.review_count)
    .where(ReviewDay.user_id == bindparam("user_id"), ReviewDay.version > bindparam("version"))
    .order_by(ReviewDay.local_date)
)


def load_versions(session: Session, user_id: UUID) -> Versions:
    row = execute_prebuilt(session, _SELECT_VERSIONS, user_id=user_id).first()
    if row is None:
        raise UnauthorizedError
    return Versions(*row)


def load_changed_words(
    session: Session, user_id: UUID, after: Position, limit: int
) -> Sequence[SavedWord]:
    parameters = {"user_id": user_id, "limit": limit, **after._asdict()}
    return session.scalars(_SELECT_CHANGED_WORDS, parameters).all()


def load_changed_entries(
    session: Session, user_id: UUID, after: Position, limit: int
) -> list[Position]:
    """Return the positions of the saved words' entries that changed in the library."""
    # This bound lets the index skip a finished version, which a whole import may share.
    min_version = after.version + 1 if after.id == MAX_UUID else after.version
    rows = execute_prebuilt(
        session,
        _SELECT_CHANGED_ENTRIES,
        user_id=user_id,
        min_version=min_version,
        limit=limit,
        **after._asdict(),
    )
    return [Position(*row) for row in rows]


def load_changed_review_days(
    session: Session, user_id: UUID, after_version: int
) -> list[schemas.ReviewDay]:
    rows = execute_prebuilt(
        session, _SELECT_CHANGED_REVIEW_DAYS, user_id=user_id, version=after_version
    )
    return [schemas.ReviewDay.model_validate(row) for row in rows]
