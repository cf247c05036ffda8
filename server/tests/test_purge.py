from datetime import timedelta

import pytest
from sqlalchemy import table

from kumquat.auth.models import AuthSession, SignInCode
from kumquat.broker import create_celery_app
from kumquat.rate_limits.models import RateLimitCounter
from tests.helpers import count_rows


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
