from uuid import UUID

import pytest

from dev.ports import find_free_port
from kumquat.broker import create_celery_app
from kumquat.dictionary.models import FailureReason
from kumquat.generation import jobs
from kumquat.generation.queue import CeleryJobQueue
from tests.helpers import call_concurrently, create_entry, get_entry


@pytest.fixture
def queued_id(client):
    return UUID(create_entry(client, "kumquat").json()["id"])


@pytest.fixture
def commit_step(database, clock):
    """Return a function that runs one function of the jobs module in a transaction."""

    def call_function(function, *arguments, **keywords):
        with database.open_transaction() as session:
            return function(session, *arguments, **keywords, now=clock.get_time())

    return call_function


def test_repeated_messages_cause_one_generation(queued_id, run_task, generator):
    call_concurrently(lambda: run_task("generate_entry", str(queued_id)), 3)

    assert len(generator.requests) == 1


def test_lost_message_is_enqueued_again_after_the_lease(queued_id, commit_step, clock):
    assert commit_step(jobs.recover_expired_jobs) == []

    clock.time += jobs.LEASE_DURATION

    assert commit_step(jobs.recover_expired_jobs) == [queued_id]


def test_renewed_lease_keeps_a_slow_job_running(queued_id, commit_step, clock):
    attempt = commit_step(jobs.start_attempt, entry_id=queued_id)
    clock.time += jobs.LEASE_DURATION

    commit_step(jobs.renew_lease, attempt)

    assert commit_step(jobs.recover_expired_jobs) == []


def test_entry_fails_after_three_lost_attempts(client, queued_id, commit_step, clock):
    statuses = []
    for _ in range(3):
        commit_step(jobs.start_attempt, entry_id=queued_id)
        clock.time += jobs.LEASE_DURATION
        commit_step(jobs.recover_expired_jobs)
        statuses.append(get_entry(client, queued_id)["status"])

    assert statuses == ["generating", "generating", "failed"]


def test_attempt_that_lost_its_lease_changes_nothing(client, queued_id, commit_step, clock):
    attempt = commit_step(jobs.start_attempt, entry_id=queued_id)
    clock.time += jobs.LEASE_DURATION
    commit_step(jobs.recover_expired_jobs)

    commit_step(jobs.finish_attempt, attempt, FailureReason.GENERATION_FAILED)

    assert get_entry(client, queued_id)["status"] == "generating"


@pytest.mark.parametrize("scheme", ["redis", "sqla+postgresql+psycopg"])
def test_unreachable_broker_is_logged_and_not_raised(settings, queued_id, caplog, scheme):
    settings.broker_url = f"{scheme}://127.0.0.1:{find_free_port()}/0"

    CeleryJobQueue(create_celery_app(settings)).enqueue_job(queued_id)

    assert f"Cannot enqueue the job of entry {queued_id}" in caplog.text
