"""The spaced-repetition scheduler.

The app has a port of this module for offline reviews, and both are tested against
test/cases/scheduler.json.
"""

import math
from datetime import datetime, timedelta
from enum import StrEnum, auto

from pydantic import Field

from kumquat.schemas import Instant, Schema

INITIAL_EASE = 2.5
MIN_EASE = 1.3
AGAIN_EASE_PENALTY = 0.20
HARD_EASE_PENALTY = 0.15
HARD_INTERVAL_FACTOR = 1.2
AGAIN_INTERVAL_DAYS = 600 / 86_400
FIRST_INTERVAL_DAYS = 1.0
SECOND_INTERVAL_DAYS = 3.0
MAX_INTERVAL_DAYS = 36_500
MILLISECONDS_PER_DAY = 86_400_000


class Rating(StrEnum):
    AGAIN = auto()
    HARD = auto()
    GOOD = auto()


class CardState(StrEnum):
    NEW = auto()
    LEARNING = auto()
    REVIEW = auto()
    RELEARNING = auto()


class CardSchedule(Schema):
    state: CardState
    ease: float = Field(ge=MIN_EASE)
    interval_days: float = Field(ge=0, le=MAX_INTERVAL_DAYS)
    due_at: Instant
    reps: int = Field(ge=0)
    lapses: int = Field(ge=0)


def create_schedule(now: datetime) -> CardSchedule:
    return CardSchedule(
        state=CardState.NEW, ease=INITIAL_EASE, interval_days=0, due_at=now, reps=0, lapses=0
    )


def compute_outcomes(card: CardSchedule, reviewed_at: datetime) -> dict[Rating, CardSchedule]:
    """Return the schedule that each rating would give `card`."""

    def build_outcome(
        state: CardState, interval_days: float, ease: float, lapses: int = card.lapses
    ) -> CardSchedule:
        interval_days = min(interval_days, MAX_INTERVAL_DAYS)
        interval = timedelta(milliseconds=_round_half_up(interval_days * MILLISECONDS_PER_DAY))
        return CardSchedule(
            state=state,
            ease=ease,
            interval_days=interval_days,
            due_at=reviewed_at + interval,
            reps=card.reps + 1,
            lapses=lapses,
        )

    is_learning = card.state in (CardState.NEW, CardState.LEARNING)
    hard_interval_days = max(FIRST_INTERVAL_DAYS, card.interval_days * HARD_INTERVAL_FACTOR)
    good_interval_days = max(_get_good_interval_days(card), hard_interval_days)
    return {
        Rating.AGAIN: build_outcome(
            CardState.LEARNING if is_learning else CardState.RELEARNING,
            AGAIN_INTERVAL_DAYS,
            _reduce_ease(card.ease, AGAIN_EASE_PENALTY),
            lapses=card.lapses + 1 if card.state is CardState.REVIEW else card.lapses,
        ),
        Rating.HARD: build_outcome(
            CardState.REVIEW, hard_interval_days, _reduce_ease(card.ease, HARD_EASE_PENALTY)
        ),
        Rating.GOOD: build_outcome(CardState.REVIEW, good_interval_days, card.ease),
    }


def _get_good_interval_days(card: CardSchedule) -> float:
    if card.state is not CardState.REVIEW:
        return FIRST_INTERVAL_DAYS
    if card.interval_days == FIRST_INTERVAL_DAYS:
        return SECOND_INTERVAL_DAYS
    return card.interval_days * card.ease


def _reduce_ease(ease: float, penalty: float) -> float:
    return max(MIN_EASE, round(ease - penalty, 2))


def _round_half_up(value: float) -> int:
    """Round as JavaScript's Math.round does; Python's round takes a half to the even number."""
    return math.floor(value + 0.5)
