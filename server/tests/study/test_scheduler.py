from datetime import datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.study.scheduler import (
    CardSchedule,
    CardState,
    Rating,
    compute_outcomes,
    create_schedule,
)
from tests.fakes import START_TIME
from tests.helpers import load_cases


def apply_ratings(ratings):
    card = create_schedule(START_TIME)
    for rating in ratings:
        card = compute_outcomes(card, START_TIME)[rating]
    return card


reachable_cards = st.lists(st.sampled_from(Rating), max_size=60).map(apply_ratings)
arbitrary_cards = st.builds(
    lambda **fields: create_schedule(START_TIME).model_copy(update=fields),
    state=st.sampled_from(CardState),
    ease=st.floats(1.3, 5),
    interval_days=st.floats(0, 36_500),
)


@pytest.mark.parametrize("case", load_cases("scheduler.json"), ids=lambda case: case["name"])
def test_outcome_matches_the_shared_case(case):
    card = CardSchedule.model_validate(case["card"])

    outcomes = compute_outcomes(card, datetime.fromisoformat(case["reviewedAt"]))

    assert outcomes[case["rating"]].model_dump(mode="json") == case["expected"]


@given(reachable_cards | arbitrary_cards)
def test_a_better_rating_never_gives_a_shorter_interval(card):
    again, hard, good = (compute_outcomes(card, START_TIME)[rating].due_at for rating in Rating)

    assert START_TIME < again < hard <= good


@given(reachable_cards)
def test_ease_stays_a_two_decimal_number_in_range(card):
    assert card.ease in {hundredths / 100 for hundredths in range(130, 251)}
