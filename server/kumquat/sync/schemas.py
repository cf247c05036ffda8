from datetime import date

from pydantic import Field

from kumquat.dictionary.schemas import Entry
from kumquat.lookups.schemas import LookupSummary
from kumquat.profiles.schemas import Profile
from kumquat.reminders.schemas import ReminderSetting
from kumquat.schemas import Schema
from kumquat.study.schemas import SavedWord


class ReviewDay(Schema):
    date: date
    review_count: int


class SyncPage(Schema):
    """What changed after a cursor. A null field has not changed."""

    saved_words: list[SavedWord] = Field(default_factory=list)
    entries: list[Entry] = Field(default_factory=list)
    review_days: list[ReviewDay] = Field(default_factory=list)
    profile: Profile | None = None
    reminder_setting: ReminderSetting | None = None
    lookups: list[LookupSummary] | None = None
    cursor: str
    has_more: bool
