"""Reads and writes cards and review logs. Each statement handles any number of rows."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, true, update
from sqlalchemy.orm import Session

from kumquat.bulk_insert import build_bulk_insert, build_bulk_upsert, write_rows
from kumquat.statements import SelectByIds, execute_prebuilt, is_in_parameter
from kumquat.study import schemas
from kumquat.study.models import Card, ReviewDay, ReviewLog, SavedWord


class ReviewKey(NamedTuple):
    """Orders the reviews of a card, whatever their order of arrival."""

    reviewed_at: datetime
    submitted_reviewed_at: datetime
    id: UUID


class StoredLog(NamedTuple):
    id: UUID
    card_id: UUID
    local_date: date
    previous_card: dict[str, Any]
    deleted_at: datetime | None


_LATEST_KEY = (
    select(ReviewLog.reviewed_at, ReviewLog.submitted_reviewed_at, ReviewLog.id.label("review_id"))
    .where(ReviewLog.card_id == Card.id, ReviewLog.deleted_at.is_(None))
    .order_by(
        ReviewLog.reviewed_at.desc(), ReviewLog.submitted_reviewed_at.desc(), ReviewLog.id.desc()
    )
    .limit(1)
    .lateral()
)
_SELECT_ALL_CARDS = (
    select(Card.__table__, _LATEST_KEY)
    .join_from(Card, SavedWord)
    .outerjoin(_LATEST_KEY, true())
    .where(SavedWord.user_id == bindparam("user_id"))
)
_SELECT_CARDS = SelectByIds(_SELECT_ALL_CARDS, Card.id)
_SELECT_LOGS = SelectByIds(
    select(
        ReviewLog.id,
        ReviewLog.card_id,
        ReviewLog.local_date,
        ReviewLog.previous_card,
        ReviewLog.deleted_at,
    ).where(ReviewLog.user_id == bindparam("user_id")),
    ReviewLog.id,
)
_UPDATE_LOG = update(ReviewLog).where(
    ReviewLog.user_id == bindparam("owner_id"), ReviewLog.id == bindparam("review_id")
)
_UPSERT_CARDS = build_bulk_upsert(Card)
_UPDATE_WORDS = update(SavedWord).where(is_in_parameter(SavedWord.id, "word_ids"))
_INSERT_LOGS = build_bulk_insert(ReviewLog)
_INSERT_DAYS = build_bulk_insert(ReviewDay)
_ADD_TO_DAYS = _INSERT_DAYS.on_conflict_do_update(
    index_elements=[ReviewDay.user_id, ReviewDay.local_date],
    set_={
        "review_count": ReviewDay.review_count + _INSERT_DAYS.excluded.review_count,
        "version": _INSERT_DAYS.excluded.version,
    },
)
_DECREMENT_DAY = (
    update(ReviewDay)
    .where(ReviewDay.user_id == bindparam("owner_id"), ReviewDay.local_date == bindparam("date"))
    .values(review_count=ReviewDay.review_count - 1)
)


def load_cards(
    session: Session, user_id: UUID, card_ids: Collection[UUID]
) -> tuple[dict[UUID, schemas.Card], dict[UUID, ReviewKey]]:
    """Return, by card id, the learner's cards and the key of each card's latest review."""
    cards, latest_keys = {}, {}
    for row in _SELECT_CARDS.load_rows(session, card_ids, user_id=user_id):
        cards[row.id] = schemas.Card.model_validate(row._asdict())
        if row.review_id is not None:
            latest_keys[row.id] = ReviewKey(
                row.reviewed_at, row.submitted_reviewed_at, row.review_id
            )
    return cards, latest_keys


def load_logs(session: Session, user_id: UUID, review_ids: list[UUID]) -> dict[UUID, StoredLog]:
    rows = _SELECT_LOGS.load_rows(session, review_ids, user_id=user_id)
    return {row.id: StoredLog(*row) for row in rows}


def store_cards(session: Session, cards: Sequence[schemas.Card], version: int) -> None:
    write_rows(session, _UPSERT_CARDS, [dict(card) for card in cards])
    word_ids = [card.saved_word_id for card in cards]
    execute_prebuilt(session, _UPDATE_WORDS, word_ids=word_ids, version=version)


def store_logs(
    session: Session, user_id: UUID, log_rows: Sequence[Mapping[str, Any]], version: int
) -> None:
    write_rows(session, _INSERT_LOGS, log_rows)
    day_rows = [
        {"user_id": user_id, "local_date": local_date, "review_count": count, "version": version}
        for local_date, count in Counter(row["local_date"] for row in log_rows).items()
    ]
    write_rows(session, _ADD_TO_DAYS, day_rows)


def mark_log_deleted(
    session: Session, user_id: UUID, log: StoredLog, now: datetime, version: int
) -> None:
    execute_prebuilt(session, _UPDATE_LOG, owner_id=user_id, review_id=log.id, deleted_at=now)
    execute_prebuilt(
        session, _DECREMENT_DAY, owner_id=user_id, date=log.local_date, version=version
    )
