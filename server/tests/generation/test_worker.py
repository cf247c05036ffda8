"""Generation through real `kumquat worker` processes on the PostgreSQL broker."""

from functools import partial
from threading import Event

import pytest
from sqlalchemy import update
from werkzeug import Response

from dev.processes import wait_until
from dev.sample_generator import build_sample_entry
from kumquat.generation.models import GenerationJob
from kumquat.languages.language import Language
from tests.fakes import START_TIME
from tests.helpers import build_entry_completion, create_entry, get_entry

COMPLETIONS_PATH = "/v1/chat/completions"


@pytest.fixture
def database(disposable_database):
    """The broker adds its own tables."""
    return disposable_database


@pytest.fixture
def start_worker(start_process, model_server):
    completion = build_entry_completion(build_sample_entry("kumquat", Language.EN))
    model_server.expect_request(COMPLETIONS_PATH).respond_with_json(completion)
    return partial(start_process, "worker", KUMQUAT_GENERATOR_URL=model_server.url_for("/v1"))


def test_job_of_a_killed_worker_is_finished_by_the_next(
    client, database, model_server, start_worker
):
    is_killed = Event()

    def kill_worker(_request):
        first_worker.kill()
        is_killed.set()
        return Response()

    model_server.expect_oneshot_request(COMPLETIONS_PATH).respond_with_handler(kill_worker)
    first_worker = start_worker()
    # This request's message goes to a fake queue, so the workers find the job through beat alone.
    entry_id = create_entry(client, "kumquat").json()["id"]
    wait_until(is_killed.is_set)
    with database.open_transaction() as session:
        session.execute(update(GenerationJob).values(lease_expires_at=START_TIME))

    start_worker()

    wait_until(lambda: get_entry(client, entry_id)["status"] != "generating")
    assert get_entry(client, entry_id)["status"] == "ready"


def test_word_list_generates_only_its_missing_words(
    run_command, start_worker, model_server, tmp_path
):
    word_list = tmp_path / "words.txt"
    word_list.write_text("bank\r\n\r\nkumquat\r\nKumquat\r\n", encoding="utf-16")
    start_worker()

    results = [run_command("generate-entries", word_list, "--lang", "en") for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    assert len(model_server.log) == 1
