from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kumquat.database import Base, build_enum_type
from kumquat.profiles.models import SyncVersion, UserId
from kumquat.study.scheduler import MAX_INTERVAL_DAYS, MIN_EASE, CardState, Rating


class Card(Base):
    """A card syncs as part of its saved word, so a change to it raises that row's version."""

    __tablename__ = "cards"
    __table_args__ = (
        CheckConstraint(f"ease >= {MIN_EASE}", name="ease_range"),
        CheckConstraint(f"interval_days BETWEEN 0 AND {MAX_INTERVAL_DAYS}", name="interval_range"),
        CheckConstraint("reps >= 0 AND lapses >= 0", name="counts_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    saved_word_id: Mapped[UUID] = mapped_column(
        ForeignKey("saved_words.id", ondelete="CASCADE"), unique=True
    )
    state: Mapped[CardState] = mapped_column(build_enum_type(CardState))
    ease: Mapped[float]
    interval_days: Mapped[float]
    due_at: Mapped[datetime]
    reps: Mapped[int]
    lapses: Mapped[int]


class SavedWord(Base):
    __tablename__ = "saved_words"
    __table_args__ = (
        UniqueConstraint("user_id", "entry_id"),
        Index(None, "user_id", "version", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id"))
    sense_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("senses.id", ondelete="SET NULL"), index=True
    )
    added_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The client's time of the latest save or deletion.
    changed_at: Mapped[datetime]
    version: Mapped[SyncVersion]
    # The version of the save or restore. A device that has not synced it may lack the entry.
    saved_version: Mapped[SyncVersion]

    card: Mapped[Card] = relationship(lazy="joined", innerjoin=True)


class ReviewLog(Base):
    __tablename__ = "review_logs"
    __table_args__ = (Index(None, "card_id", "reviewed_at"),)

    # Clients make the ids, so they are unique per learner and cannot collide with another's.
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id", ondelete="CASCADE"))
    rating: Mapped[Rating] = mapped_column(build_enum_type(Rating))
    reviewed_at: Mapped[datetime]
    # The value before clamping, which orders reviews that were clamped to the same instant.
    submitted_reviewed_at: Mapped[datetime]
    local_date: Mapped[date]
    previous_card: Mapped[dict[str, Any]] = mapped_column(JSONB)
    prev_interval: Mapped[float]
    new_interval: Mapped[float]
    deleted_at: Mapped[datetime | None]


class ReviewDay(Base):
    """The number of a learner's logs with one `local_date`, less the undone ones."""

    __tablename__ = "review_days"
    __table_args__ = (CheckConstraint("review_count >= 0", name="review_count_range"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    review_count: Mapped[int]
    version: Mapped[SyncVersion]
