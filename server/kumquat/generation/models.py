from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base


class GenerationJob(Base):
    """The job of a generating entry. A broker can lose a message, so this row is the record."""

    __tablename__ = "generation_jobs"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True
    )
    # Identifies the running attempt; NULL while the job is queued.
    attempt_id: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # After this instant the message or the worker counts as lost.
    lease_expires_at: Mapped[datetime]
