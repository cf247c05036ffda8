"""Reads and writes cards and review logs. Each statement handles any number of rows."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kumquat.bulk_insert import build_bulk_insert, build_bulk_upsert, write_rows
from kumquat.database import execute_prebuilt, is_in_parameter
from kumquat.study import schemas
from kumquat.study.models import Card, ReviewDay, ReviewLog, SavedWord


class ReviewKey(NamedTuple):
    """Orders the reviews of a card, whatever their order of arrival."""

    reviewed_at: datetime
    submitted_reviewed_at: datetime
    id: UUID


_KEY_COLUMNS = (ReviewLog.reviewed_at, ReviewLog.submitted_reviewed_at, ReviewLog.id)

_SELECT_CARDS = (
    select(Card)
    .join(SavedWord)
    .where(SavedWord.user_id == bindparam("user_id"), is_in_parameter(Card.id, "card_ids"))
)
_SELECT_LATEST_KEYS = (
    select(ReviewLog.card_id, *_KEY_COLUMNS)
    .where(is_in_parameter(ReviewLog.card_id, "card_ids"), ReviewLog.deleted_at.is_(None))
    .ext(distinct_on(ReviewLog.card_id))
    .order_by(ReviewLog.card_id, *(column.desc() for column in _KEY_COLUMNS))
)
_SELECT_LOGS = select(ReviewLog).where(
    ReviewLog.user_id == bindparam("user_id"), is_in_parameter(ReviewLog.id, "review_ids")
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
    session: Session, user_id: UUID, card_ids: Iterable[UUID]
) -> dict[UUID, schemas.Card]:
    rows = execute_prebuilt(session, _SELECT_CARDS, user_id=user_id, card_ids=list(card_ids))
    return {row.id: schemas.Card.model_validate(row._asdict()) for row in rows}


def load_latest_review_keys(session: Session, card_ids: Iterable[UUID]) -> dict[UUID, ReviewKey]:
    rows = execute_prebuilt(session, _SELECT_LATEST_KEYS, card_ids=list(card_ids))
    return {card_id: ReviewKey(*key_values) for card_id, *key_values in rows}


def load_logs(session: Session, user_id: UUID, review_ids: list[UUID]) -> dict[UUID, ReviewLog]:
    logs = session.scalars(_SELECT_LOGS, {"user_id": user_id, "review_ids": review_ids})
    return {log.id: log for log in logs}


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


def mark_log_deleted(session: Session, log: ReviewLog, now: datetime, version: int) -> None:
    log.deleted_at = now
    execute_prebuilt(
        session, _DECREMENT_DAY, owner_id=log.user_id, date=log.local_date, version=version
    )
