import pytest

from dev.sample_generator import build_sample_entry
from kumquat.generation.generators import FormReply, GeneratorError, HeadwordReply, NotAWordReply
from kumquat.languages.language import Language
from tests.fakes import build_english_example
from tests.helpers import call_concurrently, create_entry, get_entry, get_error


@pytest.fixture
def content(generator):
    """The entry that the generator gives for "kumquat"; a test edits it first."""
    content = build_sample_entry("kumquat", Language.EN)
    generator.replies_by_text["kumquat"] = HeadwordReply(entry=content)
    return content


def search_headwords(client, query):
    return [
        item["headword"] for item in client.get("/entries", params={"q": query}).json()["items"]
    ]


def get_outcome(entry):
    return entry["status"], entry["failureReason"], entry["senses"]


def test_missing_word_starts_generating(client, job_queue):
    entry = create_entry(client, "kumquat").json()

    assert (entry["status"], entry["source"]) == ("generating", "ai")
    assert job_queue.entry_ids == [entry["id"]]


def test_generating_entry_is_not_in_search(client):
    create_entry(client, "kumquat")

    assert search_headwords(client, "kumquat") == []


def test_generating_entry_cannot_be_saved(client):
    entry_id = create_entry(client, "kumquat").json()["id"]

    assert get_error(client.put(f"/saved-words/{entry_id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("headword", "lang"), [("kumquat", "en"), ("金橘", "zh"), ("kim quất", "vi")]
)
def test_generated_entry_is_found_by_every_learner(generate_entry, sign_in, headword, lang):
    generate_entry(headword, lang)

    assert search_headwords(sign_in("other@example.com"), headword) == [headword]


@pytest.mark.parametrize(
    ("text", "lang", "expected_headword"),
    [
        ("Bank", "en", "bank"),
        ("May", "en", "May"),
        ("銀行", "zh", "银行"),
        ("lí do", "vi", "lý do"),
    ],
)
def test_spelling_of_a_headword_gives_its_entry(client, job_queue, text, lang, expected_headword):
    entry = create_entry(client, text, lang).json()

    assert (entry["headword"], entry["status"]) == (expected_headword, "ready")
    assert job_queue.entry_ids == []


def test_traditional_text_is_generated_as_simplified(generate_entry):
    assert generate_entry("電腦", "zh")["headword"] == "电脑"


def test_concurrent_requests_cause_one_job(client, job_queue):
    spellings = iter(["kumquat", "Kumquat", " KUMQUAT "] * 3)

    responses = call_concurrently(lambda: create_entry(client, next(spellings)), 9)

    assert list({response.json()["id"] for response in responses}) == job_queue.entry_ids


@pytest.mark.parametrize(
    ("text", "lang"),
    [
        ("", "en"),
        ("?!", "en"),
        ("<b>bank</b>", "en"),
        ("金橘", "en"),
        ("kumquat", "zh"),
        ("a" * 61, "en"),
        ("a " * 9, "en"),
        ("a\0b", "en"),
    ],
)
def test_text_that_cannot_be_a_headword_is_refused(client, text, lang):
    assert get_error(create_entry(client, text, lang)) == (422, "invalid_headword")


def test_not_a_word_leaves_nothing_in_search(client, generator, generate_entry):
    generator.replies_by_text["xqzt"] = NotAWordReply(kind="not_a_word")

    assert get_outcome(generate_entry("xqzt")) == ("failed", "not_a_word", [])
    assert search_headwords(client, "xqzt") == []


def test_mere_form_leads_to_its_headword(generator, generate_entry, get_entry_id):
    generator.replies_by_text["went"] = FormReply(headword="go")

    assert generate_entry("went")["headwordEntryId"] == get_entry_id("go")


def test_known_form_needs_no_second_job(client, generator, generate_entry, job_queue):
    generator.replies_by_text["went"] = FormReply(headword="go")
    generate_entry("went")

    assert create_entry(client, "went").json()["headword"] == "go"
    assert len(job_queue.entry_ids) == 1


def test_form_of_a_missing_headword_generates_that_headword(client, generator, generate_entry):
    generator.replies_by_text["kumquats"] = FormReply(headword="kumquat")

    entry = get_entry(client, generate_entry("kumquats")["headwordEntryId"])

    assert (entry["headword"], entry["status"]) == ("kumquat", "ready")


def test_form_with_senses_of_its_own_gets_an_entry(generate_entry):
    entry = generate_entry("running")

    assert (entry["headword"], entry["status"]) == ("running", "ready")


def test_forms_that_name_each_other_fail(generator, generate_entry):
    generator.replies_by_text = {
        "colour": FormReply(headword="color"),
        "color": FormReply(headword="colour"),
    }

    assert get_outcome(generate_entry("colour")) == ("failed", "generation_failed", [])


def test_generator_restores_the_capital_of_a_proper_noun(client, generator, generate_entry):
    generator.replies_by_text["london"] = HeadwordReply(
        entry=build_sample_entry("London", Language.EN)
    )

    assert get_entry(client, generate_entry("LONDON")["headwordEntryId"])["headword"] == "London"


def test_invalid_example_is_dropped(content, generate_entry):
    [valid_example] = content.senses[0].examples
    content.senses[0].examples.insert(0, build_english_example("The headword is missing here."))

    examples = generate_entry("kumquat")["senses"][0]["examples"]

    assert [(example["text"], example["origin"]) for example in examples] == [
        (valid_example.en, "ai")
    ]


def test_sense_without_a_valid_example_fails_the_entry(content, generate_entry):
    content.senses[0].examples = [build_english_example("The headword is missing here.")]

    assert get_outcome(generate_entry("kumquat")) == ("failed", "generation_failed", [])


def test_reply_that_fails_a_library_check_fails_the_entry(content, generate_entry):
    content.reading = None

    assert get_outcome(generate_entry("kumquat")) == ("failed", "generation_failed", [])


def test_reply_cannot_replace_another_entry(client, generator, generate_entry, entry_id):
    generator.replies_by_text["kumquat"] = HeadwordReply(
        entry=build_sample_entry("bank", Language.EN)
    )

    assert get_outcome(generate_entry("kumquat")) == ("failed", "generation_failed", [])
    assert get_entry(client, entry_id)["source"] == "dictionary"


def test_waiting_relation_points_to_the_new_entry(client, content, generate_entry):
    content.relations.related = ["citrus"]
    entry = generate_entry("kumquat")
    assert entry["relations"][0]["targetEntryId"] is None

    target = generate_entry("citrus")

    assert get_entry(client, entry["id"])["relations"][0]["targetEntryId"] == target["id"]


def test_retry_restarts_a_failed_job(generator, generate_entry):
    generator.error = GeneratorError("overloaded")
    assert generate_entry("kumquat")["status"] == "failed"
    generator.error = None

    assert generate_entry("kumquat")["status"] == "ready"


@pytest.mark.parametrize(
    ("error", "expected_status"), [(None, "ready"), (GeneratorError(), "failed")]
)
def test_watcher_gets_the_final_status(
    client, open_websocket, generator, run_task, entry_id, error, expected_status
):
    generator.error = error
    new_id = create_entry(client, "kumquat").json()["id"]
    with open_websocket(client) as websocket:
        websocket.send_json({"type": "watchEntry", "entryId": new_id})
        # The answer for a ready entry shows that the first message has been handled.
        websocket.send_json({"type": "watchEntry", "entryId": entry_id})
        websocket.receive_json()

        run_task("generate_entry", new_id)

        assert websocket.receive_json() == {
            "type": "entryStatus",
            "entryId": new_id,
            "status": expected_status,
        }


def test_51st_new_entry_of_a_day_is_refused(client, job_queue):
    for length in range(1, 51):
        create_entry(client, "z" * length).raise_for_status()

    assert get_error(create_entry(client, "kumquat")) == (429, "entry_limit_reached")
    assert len(job_queue.entry_ids) == 50


def test_joining_a_job_does_not_count_against_the_limit(client):
    assert {create_entry(client, "kumquat").status_code for _ in range(51)} == {200}


@pytest.mark.parametrize("generator", [None])
def test_missing_generator_is_reported(client):
    assert get_error(create_entry(client, "kumquat")) == (503, "generator_unavailable")
