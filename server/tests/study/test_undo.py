from uuid import uuid4

import pytest

from kumquat.study.models import Card, ReviewDay
from tests.helpers import build_review, get_error, load_rows, submit_reviews


@pytest.fixture
def review(client, card, clock):
    review = build_review(card, "good", clock.format_time(minutes=-5))
    submit_reviews(client, review)
    return review


def undo_review(client, review):
    return client.delete(f"/reviews/{review['id']}").raise_for_status().json()


def test_undo_of_the_latest_review_restores_the_previous_card(client, card, review, database):
    assert undo_review(client, review) == card
    assert load_rows(database, Card.state) == ["new"]


def test_undo_of_an_older_review_keeps_the_card(client, card, review, clock):
    [result] = submit_reviews(client, build_review(card, "hard", clock.format_time()))

    assert undo_review(client, review) == result["card"]


def test_reviews_can_be_undone_one_after_another(client, card, review, clock):
    second_review = build_review(card | {"state": "review"}, "hard", clock.format_time())
    submit_reviews(client, second_review)
    undo_review(client, second_review)

    assert undo_review(client, review) == card


def test_repeated_undo_lowers_the_day_count_once(client, review, database):
    undo_review(client, review)

    undo_review(client, review)

    assert load_rows(database, ReviewDay.review_count) == [0]


def test_resent_review_stays_undone(client, card, review):
    undo_review(client, review)

    assert submit_reviews(client, review) == [{"status": "duplicate", "card": card}]


def test_undone_review_supersedes_nothing(client, card, review, clock):
    undo_review(client, review)

    [result] = submit_reviews(client, build_review(card, "hard", clock.format_time(hours=-1)))

    assert result["status"] == "applied"


def test_unknown_review_is_not_found(client):
    assert get_error(client.delete(f"/reviews/{uuid4()}")) == (404, "not_found")
