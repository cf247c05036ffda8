from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base


class RateLimitCounter(Base):
    """The requests of one subject against one limit, in the current window."""

    __tablename__ = "rate_limit_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    # A digest, so that no e-mail address outlives its account here.
    subject_digest: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]
    # The calendar day of a daily window; NULL for an hourly one.
    local_date: Mapped[date | None]
