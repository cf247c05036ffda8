from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base, build_enum_type
from kumquat.profiles.models import SyncVersion, UserId

TIME_OF_DAY_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


class ReminderMode(StrEnum):
    OFF = auto()
    DAILY = auto()
    DUE = auto()


class ReminderSetting(Base):
    __tablename__ = "reminder_settings"
    __table_args__ = tuple(
        CheckConstraint(f"{column} ~ '{TIME_OF_DAY_PATTERN}'", name=f"{column}_format")
        for column in ("daily_time", "quiet_start", "quiet_end")
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    mode: Mapped[ReminderMode] = mapped_column(build_enum_type(ReminderMode))
    daily_time: Mapped[str]
    quiet_start: Mapped[str]
    quiet_end: Mapped[str]
    push_token: Mapped[str | None]
    version: Mapped[SyncVersion]
    # The instant of the latest due reminder that the server scheduled.
    scheduled_for: Mapped[datetime | None]
