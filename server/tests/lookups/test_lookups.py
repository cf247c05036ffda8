from uuid import uuid4

import pytest

from kumquat.dictionary.models import Entry
from tests.helpers import create_lookup, get_error, load_rows


def list_entry_ids(client):
    return [item["entryId"] for item in client.get("/lookups").json()["items"]]


def test_new_learner_has_no_lookups(client):
    assert client.get("/lookups").json() == {"items": []}


def test_lookup_is_listed_with_a_summary_of_its_entry(client, get_entry_id, clock):
    entry_id = get_entry_id("银行")
    lookup_id = create_lookup(client, entry_id, query="yinhang")["id"]

    assert client.get("/lookups").json()["items"] == [
        {
            "id": lookup_id,
            "query": "yinhang",
            "entryId": entry_id,
            "at": clock.format_time(),
            "headword": "银行",
            "lang": "zh",
            "reading": "yín háng",
            "gloss": "ngân hàng",
        }
    ]


def test_list_holds_the_latest_20_distinct_entries(client, database):
    entry_ids = [str(entry_id) for entry_id in load_rows(database, Entry.id)[:22]]
    for entry_id in [entry_ids[0], *reversed(entry_ids), entry_ids[0]]:
        create_lookup(client, entry_id)

    assert list_entry_ids(client) == entry_ids[:20]


def test_queued_lookup_is_ordered_by_its_own_time(client, entry_id, get_entry_id, clock):
    create_lookup(client, entry_id)

    create_lookup(client, get_entry_id("银行"), at=clock.format_time(hours=-1))

    assert list_entry_ids(client) == [entry_id, get_entry_id("银行")]


def test_repeated_id_changes_nothing(client, entry_id, clock):
    first = create_lookup(client, entry_id, id=str(uuid4()))
    clock.advance(minutes=1)

    assert create_lookup(client, entry_id, id=first["id"]) == first


def test_resent_lookup_does_not_replace_a_later_one(client, entry_id, clock):
    first_fields = {"id": str(uuid4()), "at": clock.format_time(minutes=-1)}
    create_lookup(client, entry_id, **first_fields)
    later_lookup = create_lookup(client, entry_id)

    create_lookup(client, entry_id, **first_fields)

    assert client.get("/lookups").json()["items"] == [later_lookup]


def test_unknown_entry_is_not_found(client):
    response = client.post("/lookups", json={"query": "bank", "entryId": str(uuid4())})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("query", ["a" * 101, "a\0b"])
def test_invalid_query_is_refused(client, entry_id, query):
    response = client.post("/lookups", json={"query": query, "entryId": entry_id})

    assert get_error(response) == (422, "invalid_request")
