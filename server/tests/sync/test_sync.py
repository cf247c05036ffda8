from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from kumquat.dictionary.models import Entry
from kumquat.dictionary.storage import mark_entries_changed
from kumquat.study import saved_words
from kumquat.sync.cursor import Cursor, Position, encode_cursor
from tests.helpers import (
    build_review,
    create_lookup,
    get_changes,
    get_error,
    load_rows,
    save_word,
    set_reminder,
    submit_reviews,
)

NO_CHANGES = {
    "savedWords": [],
    "entries": [],
    "reviewDays": [],
    "profile": None,
    "reminderSetting": None,
    "lookups": None,
    "hasMore": False,
}


@pytest.fixture
def cursor(client, card):
    """The cursor of a device that has synced one saved word."""
    return get_changes(client)["cursor"]


@pytest.fixture
def paged_entry_ids(client, database, monkeypatch):
    """The entries of three pages of words, which were saved in one transaction."""
    monkeypatch.setattr("kumquat.sync.service.PAGE_SIZE", 4)
    entry_ids = sorted(str(entry_id) for entry_id in load_rows(database, Entry.id)[:10])
    client.post("/saved-words/batch", json={"entryIds": entry_ids}).raise_for_status()
    return entry_ids


@pytest.fixture
def edit_entries(database, clock):
    def mark_changed(entry_ids):
        with database.open_transaction() as session:
            mark_entries_changed(session, list(map(UUID, entry_ids)), now=clock.get_time())

    return mark_changed


def get_pages(client, cursor=None):
    page = get_changes(client, cursor)
    return [page, *get_pages(client, page["cursor"])] if page["hasMore"] else [page]


def list_entry_ids(*pages):
    return sorted(entry["id"] for page in pages for entry in page["entries"])


def test_first_sync_of_a_new_learner_has_the_defaults(client):
    page = get_changes(client)

    assert page == NO_CHANGES | {
        "profile": client.get("/profile").json(),
        "reminderSetting": client.get("/reminder-settings").json(),
        "lookups": [],
        "cursor": page["cursor"],
    }


def test_sync_without_changes_is_under_1_kb(client, cursor):
    response = client.get("/sync", params={"cursor": cursor})

    assert response.json() == NO_CHANGES | {"cursor": cursor}
    assert len(response.content) < 1024


def test_saved_word_comes_with_its_card_and_entry(client, cursor, get_entry_id):
    saved_word = save_word(client, get_entry_id("银行"))

    page = get_changes(client, cursor)

    assert page["savedWords"] == [saved_word]
    assert page["entries"] == [client.get(f"/entries/{saved_word['entryId']}").json()]


def test_review_sends_the_card_and_day_but_not_the_entry(client, cursor, card, clock):
    [result] = submit_reviews(client, build_review(card, "good", clock.format_time()))

    page = get_changes(client, cursor)

    assert [word["card"] for word in page["savedWords"]] == [result["card"]]
    assert page["reviewDays"] == [{"date": "2026-03-02", "reviewCount": 1}]
    assert page["entries"] == []


def test_undo_sends_the_previous_card_and_a_count_of_zero(client, card, clock):
    review = build_review(card, "good", clock.format_time())
    submit_reviews(client, review)
    cursor = get_changes(client)["cursor"]
    client.delete(f"/reviews/{review['id']}")

    page = get_changes(client, cursor)

    assert [word["card"] for word in page["savedWords"]] == [card]
    assert page["reviewDays"] == [{"date": "2026-03-02", "reviewCount": 0}]


def test_change_of_timezone_keeps_past_days(client, card, clock):
    submit_reviews(client, build_review(card, "good", clock.format_time()))

    client.patch("/profile", json={"timezone": "America/Los_Angeles"}).raise_for_status()

    assert get_changes(client)["reviewDays"] == [{"date": "2026-03-02", "reviewCount": 1}]


def test_25_hour_day_is_one_calendar_day(client, card):
    client.patch("/profile", json={"timezone": "America/Los_Angeles"}).raise_for_status()
    instants = ["2025-11-02T00:00:00-07:00", "2025-11-02T23:59:00-08:00"]

    submit_reviews(client, *(build_review(card, "good", instant) for instant in instants))

    assert get_changes(client)["reviewDays"] == [{"date": "2025-11-02", "reviewCount": 2}]


@pytest.mark.parametrize("is_first_sync", [False, True])
def test_deleted_word_is_sent(client, cursor, entry_id, clock, is_first_sync):
    client.delete(f"/saved-words/{entry_id}")

    page = get_changes(client, None if is_first_sync else cursor)

    assert [word["deletedAt"] for word in page["savedWords"]] == [clock.format_time()]


def test_restored_word_comes_with_its_entry_again(client, card, entry_id):
    client.delete(f"/saved-words/{entry_id}")
    cursor = get_changes(client)["cursor"]

    save_word(client, entry_id)

    assert list_entry_ids(get_changes(client, cursor)) == [entry_id]


def test_deletion_that_lost_sends_the_word_again(client, cursor, entry_id, clock):
    client.delete(f"/saved-words/{entry_id}", params={"changedAt": clock.format_time(hours=-1)})

    assert [word["deletedAt"] for word in get_changes(client, cursor)["savedWords"]] == [None]


def test_save_that_lost_sends_the_word_again(client, entry_id, clock):
    client.delete(f"/saved-words/{entry_id}")
    page = get_changes(client)

    save_word(client, entry_id, changedAt=clock.format_time(hours=-1))

    assert get_changes(client, page["cursor"])["savedWords"] == page["savedWords"]


def test_changed_profile_is_sent(client, cursor):
    profile = client.patch("/profile", json={"uiLang": "zh"}).json()

    assert get_changes(client, cursor).items() >= (NO_CHANGES | {"profile": profile}).items()


def test_changed_reminder_setting_is_sent(client, cursor):
    setting = set_reminder(client).json()

    assert (
        get_changes(client, cursor).items() >= (NO_CHANGES | {"reminderSetting": setting}).items()
    )


def test_new_lookup_sends_the_recent_list_and_its_own_entry(client, entry_id, get_entry_id):
    create_lookup(client, entry_id, query="bank")
    cursor = get_changes(client)["cursor"]
    create_lookup(client, get_entry_id("银行"), query="yinhang")

    page = get_changes(client, cursor)

    assert [lookup["query"] for lookup in page["lookups"]] == ["yinhang", "bank"]
    assert list_entry_ids(page) == [get_entry_id("银行")]


def test_edited_entry_is_sent_once_and_only_if_saved(
    client, cursor, entry_id, get_entry_id, edit_entries
):
    edit_entries([entry_id, get_entry_id("银行")])

    page = get_changes(client, cursor)

    assert list_entry_ids(page) == [entry_id]
    assert list_entry_ids(get_changes(client, page["cursor"])) == []


def test_pages_hold_each_word_and_entry_once(client, paged_entry_ids):
    pages = get_pages(client)

    assert [len(page["savedWords"]) for page in pages] == [4, 4, 2]
    assert list_entry_ids(*pages) == paged_entry_ids


def test_edited_entries_are_paged(client, paged_entry_ids, edit_entries):
    cursor = get_pages(client)[-1]["cursor"]
    edit_entries(paged_entry_ids)

    pages = get_pages(client, cursor)

    assert [len(page["entries"]) for page in pages] == [4, 4, 2]
    assert list_entry_ids(*pages) == paged_entry_ids


def test_words_reviewed_between_pages_still_bring_their_entries(client, paged_entry_ids, clock):
    pages = get_pages(client)
    for word in pages[1]["savedWords"] + pages[2]["savedWords"]:
        submit_reviews(client, build_review(word["card"], "good", clock.format_time()))

    later_pages = get_pages(client, pages[0]["cursor"])

    assert list_entry_ids(pages[0], *later_pages) == paged_entry_ids


def test_slow_transaction_is_not_skipped(client, cursor, database, get_entry_id, clock):
    user_id = UUID(client.get("/profile").json()["id"])
    slow_id, fast_id = get_entry_id("银行"), get_entry_id("đường")
    with ThreadPoolExecutor() as executor, database.open_transaction() as session:
        saved_words.save_words(
            session, user_id=user_id, entry_ids=[UUID(slow_id)], changed_at=clock.get_time()
        )
        executor.submit(save_word, client, fast_id)
        page_before_commit = get_changes(client, cursor)

    page_after_commit = get_changes(client, page_before_commit["cursor"])

    assert list_entry_ids(page_after_commit) == sorted([slow_id, fast_id])


def test_cursor_that_is_ahead_of_the_database_starts_over(client, card):
    cursor = encode_cursor(Cursor(1000, Position(1000), Position(0)))

    assert get_changes(client, cursor) == get_changes(client)


@pytest.mark.parametrize("cursor", ["x", "e30=", "银行"])
def test_malformed_cursor_is_refused(client, cursor):
    assert get_error(client.get("/sync", params={"cursor": cursor})) == (422, "invalid_request")
