from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, field_validator

from kumquat.schemas import Instant, Schema
from kumquat.study.scheduler import CardSchedule, Rating

MAX_SAVE_BATCH_SIZE = 20_000
MAX_REVIEW_BATCH_SIZE = 500
MAX_SUBMITTED_COUNT = 1_000_000


class Card(CardSchedule):
    id: UUID
    saved_word_id: UUID


class SavedWord(Schema):
    id: UUID
    entry_id: UUID
    sense_id: UUID | None
    added_at: Instant
    deleted_at: Instant | None
    changed_at: Instant
    card: Card


class SavedWordInput(Schema):
    sense_id: UUID | None = None
    changed_at: Instant | None = None


class SaveBatchInput(Schema):
    entry_ids: list[UUID] = Field(max_length=MAX_SAVE_BATCH_SIZE, fail_fast=True)


class SaveBatchResult(Schema):
    saved_count: int = Field(description="The number of words that were added or restored.")


class ReviewInput(Schema):
    card_id: UUID
    rating: Rating
    reviewed_at: Instant
    id: UUID | None = None
    local_date: date | None = None
    previous_card: CardSchedule | None = None

    @field_validator("previous_card")
    @classmethod
    def validate_counts(cls, card: CardSchedule | None) -> CardSchedule | None:
        # CardSchedule has no such bound, because a review at the bound must still have an outcome.
        if card is not None and max(card.reps, card.lapses) > MAX_SUBMITTED_COUNT:
            raise ValueError(f"reps and lapses must be at most {MAX_SUBMITTED_COUNT}")
        return card


class ReviewStatus(StrEnum):
    APPLIED = auto()
    SUPERSEDED = auto()
    DUPLICATE = auto()
    REJECTED = auto()


class ReviewResult(Schema):
    status: ReviewStatus
    card: Card | None = Field(description="The card after the whole batch; null if rejected.")


class ReviewBatchResult(Schema):
    results: list[ReviewResult]
