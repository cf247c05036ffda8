from uuid import UUID, uuid4

import pytest

from kumquat.dictionary.models import Entry
from kumquat.study.models import Card, SavedWord
from kumquat.study.record_ids import derive_card_id, derive_saved_word_id
from tests.helpers import (
    build_review,
    call_concurrently,
    count_rows,
    get_changes,
    get_error,
    load_rows,
    save_word,
    submit_reviews,
)


@pytest.fixture
def sense_ids(client, entry_id):
    return [sense["id"] for sense in client.get(f"/entries/{entry_id}").json()["senses"]]


def save_words(client, entry_ids):
    return client.post("/saved-words/batch", json={"entryIds": entry_ids})


def test_saved_word_gets_a_new_card_that_is_due_now(client, entry_id, sense_ids, clock):
    user_id = UUID(client.get("/profile").json()["id"])
    saved_word_id = str(derive_saved_word_id(user_id, UUID(entry_id)))

    saved_word = save_word(client, entry_id, senseId=sense_ids[1])

    assert saved_word == {
        "id": saved_word_id,
        "entryId": entry_id,
        "senseId": sense_ids[1],
        "addedAt": clock.format_time(),
        "changedAt": clock.format_time(),
        "deletedAt": None,
        "card": {
            "id": str(derive_card_id(user_id, UUID(entry_id))),
            "savedWordId": saved_word_id,
            "state": "new",
            "ease": 2.5,
            "intervalDays": 0,
            "dueAt": clock.format_time(),
            "reps": 0,
            "lapses": 0,
        },
    }


def test_save_needs_no_body(client, entry_id):
    assert client.put(f"/saved-words/{entry_id}").json()["entryId"] == entry_id


def test_repeated_save_keeps_the_sense_and_card(client, entry_id, sense_ids, clock):
    first = save_word(client, entry_id, senseId=sense_ids[0])
    clock.advance(hours=1)

    second = save_word(client, entry_id, senseId=sense_ids[1])

    assert second == {**first, "changedAt": clock.format_time()}


def test_concurrent_saves_make_one_card(client, entry_id, database):
    call_concurrently(lambda: save_word(client, entry_id), 5)

    assert count_rows(database, Card) == 1


def test_saving_a_deleted_word_restores_its_card(client, entry_id, sense_ids, clock):
    original = save_word(client, entry_id, senseId=sense_ids[0])
    [result] = submit_reviews(client, build_review(original["card"], "good", clock.format_time()))
    clock.advance(hours=1)
    client.delete(f"/saved-words/{entry_id}").raise_for_status()

    restored = save_word(client, entry_id, senseId=sense_ids[1])

    assert restored == {
        **original,
        "senseId": sense_ids[1],
        "changedAt": clock.format_time(),
        "card": result["card"],
    }


@pytest.mark.parametrize(
    ("changes", "expected_is_deleted"),
    [
        ([("save", 1), ("delete", 2)], True),
        ([("delete", 2), ("save", 1)], True),
        ([("save", 2), ("delete", 1)], False),
        ([("save", 1), ("save", 3), ("delete", 2)], False),
        ([("save", 1), ("delete", 2), ("delete", 4), ("save", 3)], True),
        ([("save", 1), ("delete", 1)], True),
        ([("delete", 1), ("save", 1)], False),
    ],
)
def test_later_changed_at_wins(client, entry_id, database, clock, changes, expected_is_deleted):
    for action, minute in changes:
        changed_at = clock.format_time(hours=-1, minutes=minute)
        if action == "save":
            save_word(client, entry_id, changedAt=changed_at)
        else:
            client.delete(f"/saved-words/{entry_id}", params={"changedAt": changed_at})

    [saved_word] = load_rows(database, SavedWord)
    assert (saved_word.deleted_at is not None) == expected_is_deleted


def test_future_changed_at_is_clamped(client, entry_id, clock):
    saved_word = save_word(client, entry_id, changedAt=clock.format_time(days=400))

    assert saved_word["changedAt"] == clock.format_time()


def test_sense_of_another_entry_is_stored_as_null(client, sense_ids, get_entry_id):
    assert save_word(client, get_entry_id("银行"), senseId=sense_ids[0])["senseId"] is None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_unknown_entry_is_not_found(client, method):
    assert get_error(client.request(method, f"/saved-words/{uuid4()}")) == (404, "not_found")


def test_batch_counts_the_added_and_restored_words(client, get_entry_id, database):
    saved_id, deleted_id, new_id = map(get_entry_id, ["bank", "银行", "đường"])
    save_word(client, saved_id)
    save_word(client, deleted_id)
    client.delete(f"/saved-words/{deleted_id}")

    response = save_words(client, [saved_id, deleted_id, new_id, new_id, str(uuid4())])

    assert response.json() == {"savedCount": 2}
    assert [word.deleted_at for word in load_rows(database, SavedWord)] == [None] * 3


def test_batch_takes_a_fixed_number_of_statements(client, database, sql_statements):
    entry_ids = [str(entry_id) for entry_id in load_rows(database, Entry.id)]
    sql_statements.clear()
    save_words(client, entry_ids[:1]).raise_for_status()
    statement_count = len(sql_statements)
    sql_statements.clear()

    save_words(client, entry_ids[1:]).raise_for_status()

    assert len(sql_statements) == statement_count


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 200), (20_000, 200), (20_001, 422)])
def test_batch_holds_up_to_20000_ids(client, entry_id, id_count, expected_status):
    assert save_words(client, [entry_id] * id_count).status_code == expected_status


def test_deletion_with_an_empty_changed_at_takes_the_server_time(client, card, entry_id, clock):
    client.delete(f"/saved-words/{entry_id}?changedAt=").raise_for_status()

    assert get_changes(client)["savedWords"][0]["deletedAt"] == clock.format_time()
