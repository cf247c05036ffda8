from kumquat.database import Base
from tests.helpers import (
    build_review,
    count_rows,
    create_lookup,
    get_changes,
    save_word,
    set_reminder,
    submit_reviews,
)

EMAIL = "leaving@example.com"


def count_rows_by_table(database):
    # A rate limit counter holds only a digest, and must outlive the account to limit anything.
    tables = [table for table in Base.metadata.sorted_tables if table.name != "rate_limit_counters"]
    return {table.name: count_rows(database, table) for table in tables}


def test_deletion_removes_the_rows_of_that_learner_only(sign_in, card, entry_id, database, clock):
    expected_counts = count_rows_by_table(database)
    client = sign_in(EMAIL)
    own_card = save_word(client, entry_id)["card"]
    submit_reviews(client, build_review(own_card, "good", clock.format_time()))
    create_lookup(client, entry_id)
    client.post(f"/entries/{entry_id}/reports", json={"message": "Wrong."}).raise_for_status()
    set_reminder(client).raise_for_status()
    client.post("/auth/request", json={"email": EMAIL}).raise_for_status()

    client.delete("/profile").raise_for_status()

    assert count_rows_by_table(database) == expected_counts


def test_deletion_signs_out_every_device(sign_in):
    phone, tablet = sign_in(EMAIL), sign_in(EMAIL)

    phone.delete("/profile")

    assert tablet.get("/profile").status_code == 401


def test_same_email_starts_an_empty_account(sign_in, entry_id):
    client = sign_in(EMAIL)
    save_word(client, entry_id)

    client.delete("/profile")

    assert get_changes(sign_in(EMAIL))["savedWords"] == []
