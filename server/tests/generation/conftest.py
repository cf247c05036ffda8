import pytest

from tests.helpers import create_entry, get_entry


@pytest.fixture
def generate_entry(client, run_task):
    """Return a function that requests a word, runs its job and gives the resulting entry."""

    def request_and_run(headword, lang="en"):
        entry_id = create_entry(client, headword, lang).raise_for_status().json()["id"]
        run_task("generate_entry", entry_id)
        return get_entry(client, entry_id)

    return request_and_run


@pytest.fixture
def request_examples(client, entry_id):
    """Return a function that asks for more examples of the first sense of "bank"."""
    sense_id = get_entry(client, entry_id)["senses"][0]["id"]
    return lambda: client.post(f"/entries/{entry_id}/examples", json={"senseId": sense_id})
