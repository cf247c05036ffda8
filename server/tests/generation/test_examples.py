from collections import Counter
from uuid import uuid4

import pytest

from kumquat.generation.generators import GeneratorError
from tests.helpers import call_concurrently, get_changes, get_entry, get_error

LIMIT_REACHED = (429, "example_limit_reached")


def list_sentences(examples, origin="ai"):
    return [example["text"] for example in examples if example["origin"] == origin]


def get_stored_examples(client, entry_id):
    return get_entry(client, entry_id)["senses"][0]["examples"]


def test_reply_holds_the_first_three_valid_sentences(request_examples, generator):
    examples = request_examples().json()["examples"]

    assert list_sentences(examples) == list(generator.VALID_SENTENCES[:3])


def test_examples_are_stored_for_every_learner(request_examples, sign_in, entry_id):
    examples = request_examples().json()["examples"]

    assert get_stored_examples(sign_in("other@example.com"), entry_id)[-3:] == examples


def test_new_examples_reach_devices_that_saved_the_word(client, card, entry_id, request_examples):
    cursor = get_changes(client)["cursor"]

    request_examples()

    assert get_changes(client, cursor)["entries"] == [get_entry(client, entry_id)]


def test_concurrent_requests_store_no_duplicate(client, entry_id, request_examples, generator):
    generator.sentences.append("the bank is next to the station!")

    call_concurrently(request_examples, 4)

    assert list_sentences(get_stored_examples(client, entry_id)) == list(generator.VALID_SENTENCES)


def test_oldest_generated_examples_give_way(client, entry_id, request_examples, generator):
    library_examples = get_stored_examples(client, entry_id)
    sentences = [f"The bank has {number} branches." for number in range(12)]
    for start in range(0, 12, 3):
        generator.sentences = sentences[start : start + 3]
        request_examples()

    examples = get_stored_examples(client, entry_id)

    assert list_sentences(examples) == sentences[3:]
    assert examples[:-9] == library_examples


def test_reply_without_a_valid_sentence_is_a_failure(request_examples, generator):
    generator.sentences = generator.INVALID_SENTENCES

    assert get_error(request_examples()) == (502, "generation_failed")


def test_unknown_sense_is_not_found(client, entry_id):
    response = client.post(f"/entries/{entry_id}/examples", json={"senseId": str(uuid4())})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("generator", [None])
def test_missing_generator_is_reported(request_examples):
    assert get_error(request_examples()) == (503, "generator_unavailable")


def test_exactly_20_concurrent_requests_succeed(request_examples):
    responses = call_concurrently(request_examples, 25)

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 5}


def test_failed_requests_do_not_count(request_examples, generator):
    generator.error = GeneratorError("overloaded")
    call_concurrently(request_examples, 20)
    generator.error = None

    assert request_examples().status_code == 200


def test_limit_ends_at_midnight_in_the_profile_timezone(request_examples, clock):
    call_concurrently(request_examples, 20)
    clock.advance(hours=13, minutes=59)
    assert get_error(request_examples()) == LIMIT_REACHED

    clock.advance(minutes=1)

    assert request_examples().status_code == 200


@pytest.mark.parametrize(
    ("elapsed_hours", "timezone"),
    [
        pytest.param(8, "Pacific/Kiritimati", id="where it is already tomorrow"),
        pytest.param(15, "America/Los_Angeles", id="where it is still the same day"),
    ],
)
def test_change_of_timezone_does_not_reset_the_limit(
    client, request_examples, clock, elapsed_hours, timezone
):
    call_concurrently(request_examples, 20)
    clock.advance(hours=elapsed_hours)

    client.patch("/profile", json={"timezone": timezone}).raise_for_status()

    assert get_error(request_examples()) == LIMIT_REACHED
