import json
from threading import Event

import pytest
from werkzeug import Response

from dev.ports import find_free_port
from dev.sample_generator import build_sample_entry
from kumquat.generation.chat_completions import ChatCompletionsGenerator
from kumquat.generation.prompts import ENTRY_PROMPT
from kumquat.languages.language import Language
from kumquat.settings import GeneratorSettings
from tests.fakes import build_english_example
from tests.helpers import build_completion, build_entry_completion, get_error

CONTENT = build_sample_entry("kumquat", Language.EN)
FAILED = {"status": "failed", "failureReason": "generation_failed", "senses": []}
BAD_REPLIES = [
    pytest.param(429, {"error": "slow down"}, "status 429", id="rate limit"),
    pytest.param(500, {"error": "crashed"}, "status 500", id="server error"),
    pytest.param(200, {"choices": []}, "malformed", id="no choice"),
    pytest.param(200, build_completion('{"result": {"ki', "length"), "incomplete", id="truncated"),
    pytest.param(200, build_completion("Sure! Here it is."), "malformed", id="not JSON"),
    pytest.param(200, build_entry_completion({"headword": "kumquat"}), "malformed", id="partial"),
]


@pytest.fixture
def generator_settings(model_server):
    return GeneratorSettings(
        url=model_server.url_for("/v1"), model="test-model", api_key="test-key"
    )


@pytest.fixture
def generator(generator_settings):
    return ChatCompletionsGenerator(generator_settings)


@pytest.fixture
def endpoint(model_server):
    return model_server.expect_request("/v1/chat/completions", method="POST")


@pytest.fixture
def sent_request(endpoint, model_server, generate_entry):
    endpoint.respond_with_json(build_entry_completion(CONTENT))
    generate_entry("kumquat")
    [(request, _response)] = model_server.log
    return request


def test_valid_reply_becomes_a_ready_entry(endpoint, generate_entry):
    endpoint.respond_with_json(build_entry_completion(CONTENT))

    [sense] = generate_entry("kumquat")["senses"]

    assert sense["definitions"] == CONTENT.senses[0].definitions.model_dump()


def test_not_a_word_is_an_answer(endpoint, generate_entry):
    endpoint.respond_with_json(build_completion({"result": {"kind": "not_a_word"}}))

    assert generate_entry("xqzt")["failureReason"] == "not_a_word"


def test_valid_reply_becomes_examples(endpoint, request_examples):
    endpoint.respond_with_json(
        build_completion({"examples": [build_english_example("Call the bank.")]})
    )

    assert [example["text"] for example in request_examples().json()["examples"]] == [
        "Call the bank."
    ]


def test_messages_hold_the_word_as_data_and_nothing_else(sent_request):
    system_message, user_message = sent_request.json["messages"]

    assert system_message == {"role": "system", "content": ENTRY_PROMPT}
    assert json.loads(user_message["content"]) == {
        "lang": "en",
        "text": "kumquat",
        "existing_senses": {},
    }


def test_request_carries_the_model_and_key(sent_request):
    assert sent_request.json["model"] == "test-model"
    assert sent_request.headers["Authorization"] == "Bearer test-key"


def test_schema_requires_every_field(sent_request):
    entry_schema = sent_request.json["response_format"]["json_schema"]["schema"]["$defs"][
        "EntryContent"
    ]

    assert entry_schema["required"] == list(entry_schema["properties"])


@pytest.mark.parametrize(("status", "body", "expected_log_text"), BAD_REPLIES)
def test_bad_reply_fails_the_entry(
    endpoint, generate_entry, caplog, status, body, expected_log_text
):
    endpoint.respond_with_json(body, status)

    assert generate_entry("kumquat").items() >= FAILED.items()
    assert expected_log_text in caplog.text


@pytest.mark.parametrize(("status", "body", "expected_log_text"), BAD_REPLIES)
def test_bad_reply_fails_the_example_request(
    endpoint, request_examples, caplog, status, body, expected_log_text
):
    endpoint.respond_with_json(body, status)

    assert get_error(request_examples()) == (502, "generation_failed")
    assert expected_log_text in caplog.text


def test_timeout_fails_the_entry(endpoint, generator_settings, generate_entry, caplog):
    generator_settings.timeout_seconds = 0.1
    is_finished = Event()
    endpoint.respond_with_handler(lambda _request: is_finished.wait() and Response())

    entry = generate_entry("kumquat")

    is_finished.set()
    assert entry.items() >= FAILED.items()
    assert "no reply within 0.1 s" in caplog.text


def test_unreachable_server_fails_the_entry(generator_settings, generate_entry):
    generator_settings.url = f"http://127.0.0.1:{find_free_port()}/v1"

    assert generate_entry("kumquat").items() >= FAILED.items()
