from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Reduce `instant` to JavaScript's precision, so that app and server compare equal values."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def clamp_client_time(client_time: datetime | None, now: datetime) -> datetime:
    """Return `client_time`, or `now` if it is absent or comes from a clock that runs ahead."""
    return now if client_time is None else min(client_time, now)
