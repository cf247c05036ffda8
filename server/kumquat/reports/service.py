from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kumquat.auth.service import Learner
from kumquat.dictionary.references import check_entry_ready, find_sense_id
from kumquat.errors import ErrorCode
from kumquat.rate_limits.service import RateLimit, reserve_daily_request
from kumquat.reports.models import Report
from kumquat.reports.schemas import ReportInput

REPORT_LIMIT = RateLimit("daily_reports", 20, ErrorCode.REPORT_LIMIT_REACHED)


def create_report(
    session: Session, *, learner: Learner, entry_id: UUID, report_input: ReportInput, now: datetime
) -> None:
    check_entry_ready(session, entry_id=entry_id)
    reserve_daily_request(
        session, REPORT_LIMIT, user_id=learner.id, timezone=learner.timezone, now=now
    )
    session.add(
        Report(
            user_id=learner.id,
            entry_id=entry_id,
            sense_id=find_sense_id(session, entry_id=entry_id, sense_id=report_input.sense_id),
            message=report_input.message,
            created_at=now,
        )
    )


def list_reports(session: Session) -> Sequence[Report]:
    return session.scalars(select(Report).order_by(Report.entry_id, Report.created_at)).all()


def delete_reports(session: Session, *, entry_id: UUID) -> int:
    """Delete the reports of an entry, and return their count."""
    statement = delete(Report).where(Report.entry_id == entry_id).returning(Report.id)
    return len(session.scalars(statement).all())
