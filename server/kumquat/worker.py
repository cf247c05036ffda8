"""The Celery worker. Every task is idempotent, so each worker can run its own beat."""

from datetime import timedelta
from threading import Thread
from uuid import UUID

import anyio
from celery import Celery
from celery.beat import ScheduleEntry, Scheduler, Service
from kombu import Producer

from kumquat.auth.service import purge_expired_credentials
from kumquat.broker import create_broker_tables, create_celery_app, purge_consumed_messages
from kumquat.clock import Clock
from kumquat.database import Database
from kumquat.generation import tasks as generation_tasks
from kumquat.generation.generators import EntryGenerator
from kumquat.generation.queue import GENERATE_ENTRY_TASK_NAME, CeleryJobQueue
from kumquat.rate_limits.service import purge_expired_counters
from kumquat.reminders.due_reminders import update_due_reminders
from kumquat.reminders.push_gateway import WebSocketPushGateway
from kumquat.settings import DatabaseSettings

DEFAULT_CONCURRENCY = 4


class ReconnectingScheduler(Scheduler):
    """Publishes through the producer pool. Beat's own producer stays closed after an outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        super().apply_entry(entry, producer=None)


def create_worker(
    settings: DatabaseSettings,
    database: Database,
    *,
    clock: Clock,
    entry_generator: EntryGenerator | None,
) -> Celery:
    worker = create_celery_app(settings)

    @worker.task(name=GENERATE_ENTRY_TASK_NAME, shared=False)
    def generate_entry(entry_id: str) -> None:
        anyio.run(generation_tasks.run_job, database, entry_generator, clock, UUID(entry_id))

    @worker.task(name="requeue_expired_jobs", shared=False)
    def requeue_expired_jobs() -> None:
        generation_tasks.requeue_expired_jobs(database, CeleryJobQueue(worker), clock)

    @worker.task(name="send_due_reminders", shared=False)
    def send_due_reminders() -> None:
        with database.open_transaction() as session:
            update_due_reminders(session, WebSocketPushGateway(session), now=clock.get_time())

    @worker.task(name="purge_expired_rows", shared=False)
    def purge_expired_rows() -> None:
        with database.open_transaction() as session:
            purge_expired_credentials(session, now=clock.get_time())
            purge_expired_counters(session, now=clock.get_time())
            purge_consumed_messages(session)

    worker.conf.beat_schedule = {
        task.name: {"task": task.name, "schedule": interval}
        for task, interval in [
            (requeue_expired_jobs, timedelta(seconds=5)),
            (send_due_reminders, timedelta(minutes=1)),
            (purge_expired_rows, timedelta(minutes=10)),
        ]
    }
    return worker


def run_worker(
    worker: Celery, database: Database, *, concurrency: int = DEFAULT_CONCURRENCY
) -> None:
    """Run tasks and beat in threads, so that a killed worker leaves no child process behind."""
    if worker.conf.broker_url.startswith("sqla+"):
        create_broker_tables(worker, database)
    beat = Service(worker, scheduler_cls=ReconnectingScheduler)
    Thread(target=beat.start, name="beat", daemon=True).start()
    worker.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={concurrency}"])
