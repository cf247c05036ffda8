from contextlib import contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import table

from dev.databases import connect_to_server, get_database_name
from kumquat.auth.models import AuthSession, SignInCode
from kumquat.broker import create_celery_app
from kumquat.rate_limits.models import RateLimitCounter
from kumquat.worker import ReconnectingScheduler, create_worker
from tests.helpers import count_rows


@pytest.fixture
def database(disposable_database):
    """The broker adds its own tables."""
    return disposable_database


@contextmanager
def refuse_connections(database):
    name = get_database_name(database.url)
    with connect_to_server(database.url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        yield
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInCode, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(days=2, hours=1)),
        (AuthSession, timedelta(days=365)),
    ],
)
def test_rows_are_purged_once_expired(client, database, clock, run_task, model, retention):
    client.post("/auth/request", json={"email": "other@example.com"}).raise_for_status()
    clock.advance(seconds=retention.total_seconds() - 1)
    run_task("purge_expired_rows")
    assert count_rows(database, model) > 0

    clock.advance(seconds=1)
    run_task("purge_expired_rows")

    assert count_rows(database, model) == 0


def test_only_consumed_broker_messages_are_purged(settings, database, run_task):
    with create_celery_app(settings).connection() as broker, broker.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

    run_task("purge_expired_rows")

    assert count_rows(database, table("kombu_message")) == 1


def test_beat_publishes_again_after_a_broker_outage(settings, database, clock):
    scheduler = ReconnectingScheduler(
        create_worker(settings, database, clock=clock, entry_generator=None)
    )
    entry, producer = scheduler.schedule["requeue_expired_jobs"], scheduler.producer
    with refuse_connections(database):
        scheduler.apply_entry(entry, producer)

    scheduler.apply_entry(entry, producer)

    assert count_rows(database, table("kombu_message")) == 1
