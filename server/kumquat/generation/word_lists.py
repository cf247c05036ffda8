"""Generates the entries of an operator's word list through the job queue."""

import time
from collections import deque
from collections.abc import Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from kumquat.clock import Clock
from kumquat.database import Database
from kumquat.dictionary.models import Entry, EntryStatus
from kumquat.errors import ApiError
from kumquat.generation.entries import request_entry
from kumquat.generation.queue import JobQueue
from kumquat.languages.language import Language

POLL_INTERVAL_SECONDS = 0.2


class WordResult(NamedTuple):
    text: str
    failure: str | None


def generate_words(
    database: Database,
    job_queue: JobQueue,
    clock: Clock,
    *,
    texts: Iterable[str],
    lang: Language,
    concurrency: int,
) -> Iterator[WordResult]:
    """Yield the result of each text. An entry that is ready costs no job, so a rerun resumes.

    At most `concurrency` jobs are queued at once, so a learner's job never waits behind the list.
    """
    pending_words: deque[tuple[str, UUID]] = deque()
    for text in texts:
        try:
            with database.open_transaction() as session:
                entry = request_entry(session, text=text, lang=lang, now=clock.get_time())
        except ApiError as error:
            yield WordResult(text, error.code)
            continue
        if entry.has_new_job:
            job_queue.enqueue_job(entry.id)
        pending_words.append((text, entry.id))
        if len(pending_words) == concurrency:
            yield _wait_for_result(database, *pending_words.popleft())
    for text, entry_id in pending_words:
        yield _wait_for_result(database, text, entry_id)


def _wait_for_result(database: Database, text: str, entry_id: UUID) -> WordResult:
    while True:
        with database.open_read_session() as session:
            entry = session.get_one(Entry, entry_id)
        if entry.status is not EntryStatus.GENERATING:
            return WordResult(text, entry.failure_reason)
        time.sleep(POLL_INTERVAL_SECONDS)
