"""Rate limits. The counters are in PostgreSQL, so that every API process agrees on them."""

import hashlib
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kumquat.errors import ApiError, ErrorCode
from kumquat.rate_limits.models import RateLimitCounter
from kumquat.statements import execute_prebuilt

# A daily counter matters until its date has ended in every timezone.
COUNTER_RETENTION = timedelta(days=2)

_DELETE_ENDED_WINDOW = delete(RateLimitCounter).where(
    RateLimitCounter.limit_name == bindparam("limit_name"),
    RateLimitCounter.subject_digest == bindparam("subject_digest"),
    RateLimitCounter.window_ends_at <= bindparam("now"),
    # A daily window also needs a later date, so no change of timezone ends it early or repeats it.
    or_(RateLimitCounter.local_date.is_(None), RateLimitCounter.local_date < bindparam("date")),
)
_COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(request_count=1)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject_digest],
        set_={"request_count": RateLimitCounter.request_count + 1},
        where=RateLimitCounter.request_count < bindparam("max_request_count"),
    )
    .returning(RateLimitCounter.window_ends_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    error_code: ErrorCode


@dataclass(frozen=True)
class Reservation:
    """One counted request, which `release_reservation` can take back."""

    limit_name: str
    subject_digest: str
    window_ends_at: datetime


def reserve_hourly_request(
    session: Session, limit: RateLimit, *, subject: str, now: datetime
) -> Reservation:
    """Count a request in a window of one hour that starts with the first request."""
    return _reserve_request(
        session, limit, subject, now, window_ends_at=now + timedelta(hours=1), local_date=None
    )


def reserve_daily_request(
    session: Session, limit: RateLimit, *, user_id: UUID, timezone: str, now: datetime
) -> Reservation:
    """Count a request in the calendar day of `timezone`."""
    local_now = now.astimezone(ZoneInfo(timezone))
    next_midnight = datetime.combine(local_now.date() + timedelta(days=1), time(), local_now.tzinfo)
    return _reserve_request(
        session, limit, str(user_id), now, window_ends_at=next_midnight, local_date=local_now.date()
    )


def release_reservation(session: Session, reservation: Reservation) -> None:
    session.execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.limit_name == reservation.limit_name,
            RateLimitCounter.subject_digest == reservation.subject_digest,
            RateLimitCounter.window_ends_at == reservation.window_ends_at,
        )
        .values(request_count=RateLimitCounter.request_count - 1)
    )


def purge_expired_counters(session: Session, *, now: datetime) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.window_ends_at <= now - COUNTER_RETENTION)
    )


def _reserve_request(
    session: Session,
    limit: RateLimit,
    subject: str,
    now: datetime,
    *,
    window_ends_at: datetime,
    local_date: date | None,
) -> Reservation:
    subject_digest = hashlib.sha256(subject.encode()).hexdigest()
    key = {"limit_name": limit.name, "subject_digest": subject_digest}
    execute_prebuilt(session, _DELETE_ENDED_WINDOW, **key, now=now, date=local_date)
    current_window_ends_at = execute_prebuilt(
        session,
        _COUNT_REQUEST,
        **key,
        window_ends_at=window_ends_at,
        local_date=local_date,
        max_request_count=limit.max_request_count,
    ).scalar()
    if current_window_ends_at is None:
        raise ApiError(
            limit.error_code, f"The limit {limit.name}={limit.max_request_count} is reached."
        )
    return Reservation(limit.name, subject_digest, current_window_ends_at)
