from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.reminders.quiet_hours import defer_past_quiet_hours

times_of_day = st.builds(time, st.integers(0, 23), st.integers(0, 59))
instants = st.integers(1_700_000_000, 1_900_000_000).map(
    lambda seconds: datetime.fromtimestamp(seconds, UTC)
)


@pytest.mark.parametrize(
    ("quiet_hours", "local_time", "expected_local_time"),
    [
        ("22:00-08:00", "2026-03-02 21:59", "2026-03-02 21:59"),
        ("22:00-08:00", "2026-03-02 22:00", "2026-03-03 08:00"),
        ("22:00-08:00", "2026-03-03 07:59", "2026-03-03 08:00"),
        ("22:00-08:00", "2026-03-03 08:00", "2026-03-03 08:00"),
        ("12:00-14:00", "2026-03-02 13:00", "2026-03-02 14:00"),
        ("12:00-14:00", "2026-03-02 23:00", "2026-03-02 23:00"),
        ("08:00-08:00", "2026-03-02 08:00", "2026-03-02 08:00"),
        pytest.param("22:00-08:00", "2026-03-07 23:00", "2026-03-08 08:00", id="23-hour day"),
        pytest.param("22:00-08:00", "2026-10-31 23:00", "2026-11-01 08:00", id="25-hour day"),
    ],
)
def test_reminder_in_quiet_hours_moves_to_their_end(quiet_hours, local_time, expected_local_time):
    zone = ZoneInfo("America/Los_Angeles")
    start, end = map(time.fromisoformat, quiet_hours.split("-"))
    instant = datetime.fromisoformat(local_time).replace(tzinfo=zone)

    deferred = defer_past_quiet_hours(instant, start=start, end=end, timezone=zone.key)

    assert deferred == datetime.fromisoformat(expected_local_time).replace(tzinfo=zone)


@given(instants, times_of_day, times_of_day, st.sampled_from(["Asia/Saigon", "America/New_York"]))
def test_reminder_is_never_earlier_or_more_than_a_day_later(instant, start, end, timezone):
    deferred = defer_past_quiet_hours(instant, start=start, end=end, timezone=timezone)

    assert instant <= deferred < instant + timedelta(hours=25)
