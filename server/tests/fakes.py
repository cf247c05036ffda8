from datetime import UTC, datetime, timedelta

from kumquat.schemas import format_instant

# 10:00 in Hanoi.
START_TIME = datetime(2026, 3, 2, 3, 0, tzinfo=UTC)


class ControlledClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)

    def format_time(self, **offset):
        """Return the current time plus `offset`, as the API writes an instant."""
        return format_instant(self.time + timedelta(**offset))
