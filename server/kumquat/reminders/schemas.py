from typing import Annotated

from pydantic import Field

from kumquat.reminders.models import TIME_OF_DAY_PATTERN, ReminderMode
from kumquat.schemas import InputText, Schema

DEFAULT_QUIET_START = "22:00"
DEFAULT_QUIET_END = "08:00"

TimeOfDay = Annotated[str, Field(pattern=TIME_OF_DAY_PATTERN)]
PushToken = Annotated[InputText, Field(min_length=1, max_length=500)]


class ReminderSchedule(Schema):
    mode: ReminderMode
    daily_time: TimeOfDay
    quiet_start: TimeOfDay
    quiet_end: TimeOfDay


class ReminderSetting(ReminderSchedule):
    push_token: str | None


class ReminderSettingInput(ReminderSchedule):
    quiet_start: TimeOfDay = DEFAULT_QUIET_START
    quiet_end: TimeOfDay = DEFAULT_QUIET_END
    push_token: PushToken | None = Field(default=None, description="If absent, it is kept.")


class PushTokenInput(Schema):
    push_token: PushToken
