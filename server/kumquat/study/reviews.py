"""Reviews. A card is its latest review's rating applied to that review's previous card."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from kumquat.clock import clamp_client_time
from kumquat.errors import NotFoundError
from kumquat.profiles.service import allocate_sync_version
from kumquat.study import schemas, storage
from kumquat.study.record_ids import derive_review_id
from kumquat.study.scheduler import CardSchedule, compute_outcomes
from kumquat.study.schemas import ReviewBatchResult, ReviewInput, ReviewResult, ReviewStatus
from kumquat.study.storage import ReviewKey

MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


def submit_reviews(
    session: Session, *, user_id: UUID, timezone: str, reviews: Sequence[ReviewInput], now: datetime
) -> ReviewBatchResult:
    """Log `reviews` and update their cards, in a fixed number of statements."""
    version = allocate_sync_version(session, user_id=user_id)
    keys = [_build_review_key(review, now) for review in reviews]
    cards, latest_keys = storage.load_cards(
        session, user_id, {review.card_id for review in reviews}
    )
    logged_ids = set(storage.load_logs(session, user_id, [key.id for key in keys]))

    statuses: list[ReviewStatus] = []
    log_rows: list[dict[str, Any]] = []
    changed_card_ids: set[UUID] = set()
    for review, key in zip(reviews, keys, strict=True):
        card = cards.get(review.card_id)
        if card is None:
            statuses.append(ReviewStatus.REJECTED)
            continue
        if key.id in logged_ids:
            statuses.append(ReviewStatus.DUPLICATE)
            continue

        previous_card = review.previous_card or card
        outcome = compute_outcomes(previous_card, key.reviewed_at)[review.rating]
        logged_ids.add(key.id)
        log_rows.append(
            {
                **key._asdict(),
                "user_id": user_id,
                "card_id": card.id,
                "rating": review.rating,
                "local_date": _get_local_date(review.local_date, key.reviewed_at, timezone),
                "previous_card": previous_card.model_dump(
                    mode="json", include=set(CardSchedule.model_fields)
                ),
                "prev_interval": previous_card.interval_days,
                "new_interval": outcome.interval_days,
            }
        )
        if card.id in latest_keys and key < latest_keys[card.id]:
            statuses.append(ReviewStatus.SUPERSEDED)
        else:
            statuses.append(ReviewStatus.APPLIED)
            cards[card.id] = card.model_copy(update=dict(outcome))
            latest_keys[card.id] = key
            changed_card_ids.add(card.id)

    storage.store_logs(session, user_id, log_rows, version)
    storage.store_cards(session, [cards[card_id] for card_id in changed_card_ids], version)
    return ReviewBatchResult(
        results=[
            ReviewResult(status=status, card=cards.get(review.card_id))
            for review, status in zip(reviews, statuses, strict=True)
        ]
    )


def undo_review(session: Session, *, user_id: UUID, review_id: UUID, now: datetime) -> schemas.Card:
    """Mark the log as deleted, and restore its previous card if it is the card's latest."""
    version = allocate_sync_version(session, user_id=user_id)
    log = storage.load_logs(session, user_id, [review_id]).get(review_id)
    if log is None:
        raise NotFoundError(f"Review {review_id} does not exist.")
    cards, latest_keys = storage.load_cards(session, user_id, [log.card_id])
    card = cards[log.card_id]
    if log.deleted_at is not None:
        return card

    if latest_keys[card.id].id == log.id:
        card = card.model_copy(update=dict(CardSchedule.model_validate(log.previous_card)))
    # Stored even if unchanged: the device that undid the review must sync the card again.
    storage.store_cards(session, [card], version)
    storage.mark_log_deleted(session, user_id, log, now, version)
    return card


def _build_review_key(review: ReviewInput, now: datetime) -> ReviewKey:
    return ReviewKey(
        reviewed_at=clamp_client_time(review.reviewed_at, now),
        submitted_reviewed_at=review.reviewed_at,
        id=review.id or derive_review_id(review.card_id, review.reviewed_at),
    )


def _get_local_date(submitted_date: date | None, reviewed_at: datetime, timezone: str) -> date:
    """Return `submitted_date` if it is the date of `reviewed_at` somewhere, else the profile's."""
    earliest_date = (reviewed_at + MIN_UTC_OFFSET).date()
    latest_date = (reviewed_at + MAX_UTC_OFFSET).date()
    if submitted_date is not None and earliest_date <= submitted_date <= latest_date:
        return submitted_date
    return reviewed_at.astimezone(ZoneInfo(timezone)).date()
