"""Reviews. A card is its latest review's rating applied to that review's previous card."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kumquat.clock import clamp_client_time
from kumquat.database import build_bulk_insert, is_any_of
from kumquat.errors import NotFoundError
from kumquat.profiles.service import allocate_sync_version
from kumquat.study import schemas
from kumquat.study.models import Card, ReviewDay, ReviewLog, SavedWord
from kumquat.study.record_ids import derive_review_id
from kumquat.study.scheduler import CardSchedule, compute_outcomes
from kumquat.study.schemas import ReviewBatchResult, ReviewInput, ReviewResult, ReviewStatus

MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


class ReviewKey(NamedTuple):
    """Orders the reviews of a card, whatever their order of arrival."""

    reviewed_at: datetime
    submitted_reviewed_at: datetime
    id: UUID


def submit_reviews(
    session: Session, *, user_id: UUID, timezone: str, reviews: Sequence[ReviewInput], now: datetime
) -> ReviewBatchResult:
    """Log `reviews` and update their cards, in a fixed number of statements."""
    version = allocate_sync_version(session, user_id=user_id)
    keys = [_build_review_key(review, now) for review in reviews]
    cards = _load_cards(session, user_id, {review.card_id for review in reviews})
    latest_keys = _load_latest_review_keys(session, cards.keys())
    logged_ids = _load_logged_ids(session, user_id, [key.id for key in keys])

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

    if log_rows:
        _store_logs(session, user_id, log_rows, version)
    if changed_card_ids:
        _store_cards(session, [cards[card_id] for card_id in changed_card_ids], version)
    return ReviewBatchResult(
        results=[
            ReviewResult(status=status, card=cards.get(review.card_id))
            for review, status in zip(reviews, statuses, strict=True)
        ]
    )


def undo_review(session: Session, *, user_id: UUID, review_id: UUID, now: datetime) -> schemas.Card:
    """Mark the log as deleted, and restore its previous card if it is the card's latest."""
    version = allocate_sync_version(session, user_id=user_id)
    log = session.get(ReviewLog, {"user_id": user_id, "id": review_id})
    if log is None:
        raise NotFoundError(f"Review {review_id} does not exist.")
    card = schemas.Card.model_validate(session.get_one(Card, log.card_id))
    if log.deleted_at is not None:
        return card

    if _load_latest_review_keys(session, [card.id])[card.id].id == log.id:
        card = card.model_copy(update=dict(CardSchedule.model_validate(log.previous_card)))
    # Stored even if unchanged: the device that undid the review must sync the card again.
    _store_cards(session, [card], version)
    log.deleted_at = now
    session.execute(
        update(ReviewDay)
        .where(ReviewDay.user_id == user_id, ReviewDay.local_date == log.local_date)
        .values(review_count=ReviewDay.review_count - 1, version=version)
    )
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


def _load_cards(
    session: Session, user_id: UUID, card_ids: Collection[UUID]
) -> dict[UUID, schemas.Card]:
    cards = session.scalars(
        select(Card)
        .join(SavedWord)
        .where(SavedWord.user_id == user_id, is_any_of(Card.id, card_ids))
    )
    return {card.id: schemas.Card.model_validate(card) for card in cards}


def _load_latest_review_keys(session: Session, card_ids: Collection[UUID]) -> dict[UUID, ReviewKey]:
    key_columns = (ReviewLog.reviewed_at, ReviewLog.submitted_reviewed_at, ReviewLog.id)
    rows = session.execute(
        select(ReviewLog.card_id, *key_columns)
        .where(is_any_of(ReviewLog.card_id, card_ids), ReviewLog.deleted_at.is_(None))
        .ext(distinct_on(ReviewLog.card_id))
        .order_by(ReviewLog.card_id, *(column.desc() for column in key_columns))
    )
    return {
        row.card_id: ReviewKey(row.reviewed_at, row.submitted_reviewed_at, row.id) for row in rows
    }


def _load_logged_ids(session: Session, user_id: UUID, review_ids: Collection[UUID]) -> set[UUID]:
    query = select(ReviewLog.id).where(
        ReviewLog.user_id == user_id, is_any_of(ReviewLog.id, review_ids)
    )
    return set(session.scalars(query))


def _store_logs(
    session: Session, user_id: UUID, log_rows: Sequence[dict[str, Any]], version: int
) -> None:
    session.execute(build_bulk_insert(ReviewLog, log_rows))
    day_rows = [
        {"user_id": user_id, "local_date": local_date, "review_count": count, "version": version}
        for local_date, count in Counter(row["local_date"] for row in log_rows).items()
    ]
    statement = build_bulk_insert(ReviewDay, day_rows)
    review_count = ReviewDay.review_count + statement.excluded.review_count
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[ReviewDay.user_id, ReviewDay.local_date],
            set_={"review_count": review_count, "version": version},
        )
    )


def _store_cards(session: Session, cards: Sequence[schemas.Card], version: int) -> None:
    statement = build_bulk_insert(Card, [dict(card) for card in cards])
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Card.id],
            set_={name: statement.excluded[name] for name in CardSchedule.model_fields},
        )
    )
    saved_word_ids = [card.saved_word_id for card in cards]
    session.execute(
        update(SavedWord).where(is_any_of(SavedWord.id, saved_word_ids)).values(version=version)
    )
