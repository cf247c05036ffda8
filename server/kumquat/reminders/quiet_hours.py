from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo


def is_in_quiet_hours(time_of_day: time, start: time, end: time) -> bool:
    """Quiet hours include `start` and exclude `end`, so equal values mean none."""
    if start <= end:
        return start <= time_of_day < end
    return time_of_day >= start or time_of_day < end


def defer_past_quiet_hours(instant: datetime, *, start: time, end: time, timezone: str) -> datetime:
    """Return `instant`, or the next `end` in `timezone` if it falls in quiet hours."""
    local_instant = instant.astimezone(ZoneInfo(timezone))
    if not is_in_quiet_hours(local_instant.time(), start, end):
        return instant
    local_end = local_instant.replace(hour=end.hour, minute=end.minute, second=0, microsecond=0)
    if local_end < local_instant:
        local_end += timedelta(days=1)
    return local_end.astimezone(UTC)
