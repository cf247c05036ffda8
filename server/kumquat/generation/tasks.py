"""What a worker does for the generation jobs."""

from uuid import UUID

import anyio

from kumquat.clock import Clock
from kumquat.database import Database
from kumquat.generation import jobs
from kumquat.generation.generators import EntryGenerator
from kumquat.generation.pipeline import generate_outcome
from kumquat.generation.queue import JobQueue

LEASE_RENEWAL_INTERVAL_SECONDS = 5


async def run_job(
    database: Database, generator: EntryGenerator | None, clock: Clock, entry_id: UUID
) -> None:
    """Fill a generating entry. A repeated message finds the job claimed, and does nothing."""
    attempt = await database.run_transaction(
        jobs.start_attempt, entry_id=entry_id, now=clock.get_time()
    )
    if attempt is None:
        return
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_renew_lease_forever, database, attempt, clock)
        outcome = await generate_outcome(database, generator, attempt.request)
        task_group.cancel_scope.cancel()
    await database.run_transaction(jobs.finish_attempt, attempt, outcome, now=clock.get_time())


def requeue_expired_jobs(database: Database, job_queue: JobQueue, clock: Clock) -> None:
    with database.open_transaction() as session:
        entry_ids = jobs.recover_expired_jobs(session, now=clock.get_time())
    for entry_id in entry_ids:
        job_queue.enqueue_job(entry_id)


async def _renew_lease_forever(database: Database, attempt: jobs.Attempt, clock: Clock) -> None:
    while True:
        await anyio.sleep(LEASE_RENEWAL_INTERVAL_SECONDS)
        await database.run_transaction(jobs.renew_lease, attempt, now=clock.get_time())
