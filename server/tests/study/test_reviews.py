from datetime import date
from itertools import permutations
from uuid import uuid4

import pytest

from kumquat.dictionary.models import Entry
from kumquat.study.models import ReviewDay, ReviewLog
from tests.helpers import (
    build_review,
    call_concurrently,
    count_rows,
    get_error,
    load_rows,
    save_word,
    submit_reviews,
)


def get_statuses(results):
    return [result["status"] for result in results]


def test_good_on_a_new_card_is_due_a_day_later(client, card, clock):
    [result] = submit_reviews(client, build_review(card, "good", clock.format_time()))

    changes = {"state": "review", "intervalDays": 1, "dueAt": clock.format_time(days=1), "reps": 1}
    assert result == {"status": "applied", "card": card | changes}


def test_rating_applies_to_the_submitted_previous_card(client, card, clock):
    previous_card = card | {"state": "review", "intervalDays": 10}

    [result] = submit_reviews(client, build_review(previous_card, "again", clock.format_time()))

    expected = {
        "state": "relearning",
        "ease": 2.3,
        "lapses": 1,
        "dueAt": clock.format_time(minutes=10),
    }
    assert result["card"].items() >= expected.items()


def test_log_holds_the_rating_and_both_intervals(client, card, clock, database):
    submit_reviews(client, build_review(card, "good", clock.format_time()))

    [log] = load_rows(database, ReviewLog)
    assert (log.rating, log.prev_interval, log.new_interval) == ("good", 0, 1)


def test_repeated_batch_changes_nothing(client, card, clock, database):
    review = build_review(card, "good", clock.format_time())
    [first_result] = submit_reviews(client, review)

    [second_result] = submit_reviews(client, review)

    assert second_result == {"status": "duplicate", "card": first_result["card"]}
    assert load_rows(database, ReviewDay.review_count) == [1]


def test_row_repeated_within_a_batch_is_a_duplicate(client, card, clock):
    review = build_review(card, "good", clock.format_time())

    assert get_statuses(submit_reviews(client, review, review)) == ["applied", "duplicate"]


def test_concurrent_copies_of_a_batch_log_once(client, card, clock, database):
    review = build_review(card, "good", clock.format_time())

    call_concurrently(lambda: submit_reviews(client, review), 5)

    assert count_rows(database, ReviewLog) == 1


def test_minimal_rows_apply_to_the_stored_card(client, card, clock):
    reviews = [
        {"cardId": card["id"], "rating": "good", "reviewedAt": clock.format_time(days=offset)}
        for offset in (-1, 0)
    ]

    assert submit_reviews(client, *reviews)[1]["card"]["intervalDays"] == 3


def test_minimal_row_is_deduplicated_on_its_submitted_time(client, card, clock):
    review = {"cardId": card["id"], "rating": "good", "reviewedAt": clock.format_time(days=9)}
    submit_reviews(client, review)
    clock.advance(minutes=1)

    assert get_statuses(submit_reviews(client, review)) == ["duplicate"]


def test_unknown_card_blocks_no_other_row(client, card, clock):
    review = build_review(card, "good", clock.format_time())
    unknown_review = build_review(card | {"id": str(uuid4())}, "good", clock.format_time())

    assert get_statuses(submit_reviews(client, unknown_review, review)) == ["rejected", "applied"]


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
def test_latest_review_wins_in_any_arrival_order(client, card, clock, arrival_order):
    reviews = [
        build_review(card, "again", clock.format_time(hours=-2)),
        build_review(card, "good", clock.format_time(hours=-1)),
        build_review(card, "hard", clock.format_time()),
    ]

    results = [submit_reviews(client, reviews[index])[0] for index in arrival_order]

    expected = {"ease": 2.35, "reps": 1, "dueAt": clock.format_time(days=1)}
    assert results[-1]["card"].items() >= expected.items()


def test_superseded_review_counts_for_the_calendar(client, card, clock, database):
    submit_reviews(client, build_review(card, "good", clock.format_time()))

    results = submit_reviews(client, build_review(card, "again", clock.format_time(hours=-1)))

    assert get_statuses(results) == ["superseded"]
    assert load_rows(database, ReviewDay.review_count) == [2]


def test_review_of_a_deleted_word_counts_for_the_calendar(client, card, entry_id, clock, database):
    client.delete(f"/saved-words/{entry_id}").raise_for_status()

    submit_reviews(client, build_review(card, "good", clock.format_time()))

    assert load_rows(database, ReviewDay.review_count) == [1]


def test_future_review_is_clamped_to_the_server_time(client, card, clock):
    [result] = submit_reviews(client, build_review(card, "good", clock.format_time(days=400)))

    assert result["card"]["dueAt"] == clock.format_time(days=1)


def test_clamped_reviews_keep_their_submitted_order(client, card, clock):
    later_review = build_review(card, "good", clock.format_time(hours=2))
    earlier_review = build_review(card, "again", clock.format_time(hours=1))

    results = submit_reviews(client, later_review, earlier_review)

    assert get_statuses(results) == ["applied", "superseded"]


@pytest.mark.parametrize(
    ("local_date", "expected_date"),
    [
        pytest.param("2026-03-01", date(2026, 3, 1), id="as made in another timezone"),
        pytest.param(None, date(2026, 3, 2), id="absent"),
        pytest.param("2027-01-01", date(2026, 3, 2), id="impossible in any timezone"),
    ],
)
def test_local_date_falls_back_to_the_profile_timezone(
    client, card, database, local_date, expected_date
):
    submit_reviews(client, build_review(card, "good", "2026-03-01T20:00:00Z", localDate=local_date))

    assert load_rows(database, ReviewDay.local_date) == [expected_date]


@pytest.mark.parametrize(
    "fields", [{"ease": 1.2}, {"intervalDays": -1}, {"intervalDays": 36_501}, {"reps": 2**31}]
)
def test_previous_card_out_of_range_is_refused(client, card, clock, fields):
    review = build_review(card | fields, "good", clock.format_time())

    assert get_error(client.post("/reviews/batch", json=[review])) == (422, "invalid_request")


@pytest.mark.parametrize(("row_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_batch_holds_up_to_500_rows(client, card, clock, row_count, expected_status):
    reviews = [build_review(card, "good", clock.format_time()) for _ in range(row_count)]

    assert client.post("/reviews/batch", json=reviews).status_code == expected_status


def test_batch_takes_a_fixed_number_of_statements(client, database, clock, sql_statements):
    cards = [save_word(client, entry_id)["card"] for entry_id in load_rows(database, Entry.id)[:20]]
    reviews = [
        build_review(card, "good", clock.format_time(days=-age_days))
        for card in cards
        for age_days in range(25)
    ]
    sql_statements.clear()
    submit_reviews(client, reviews[0])
    statement_count = len(sql_statements)
    sql_statements.clear()

    submit_reviews(client, *reviews)

    assert len(sql_statements) == statement_count
