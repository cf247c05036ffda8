"""The states of a generation job: queued, running under a lease, and finished (no row)."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kumquat.dictionary.models import Entry, EntrySource, EntryStatus, FailureReason
from kumquat.dictionary.rows import build_entry_rows, derive_entry_id
from kumquat.dictionary.storage import allocate_library_version, store_entries
from kumquat.events.schemas import EntryStatusEvent
from kumquat.events.service import build_entry_topic, publish_event
from kumquat.generation.generators import EntryRequest
from kumquat.generation.headwords import find_existing_entry_id
from kumquat.generation.models import GenerationJob
from kumquat.generation.pipeline import Outcome
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent

LEASE_DURATION = timedelta(seconds=20)
MAX_ATTEMPT_COUNT = 3


@dataclass(frozen=True)
class Attempt:
    id: UUID
    entry_id: UUID
    request: EntryRequest


def create_job(session: Session, *, headword: str, lang: Language, now: datetime) -> bool:
    """Set a missing or failed entry to generating. Return False if it needs no new job."""
    values = {"status": EntryStatus.GENERATING, "failure_reason": None, "updated_at": now}
    entry_id = session.scalar(
        insert(Entry)
        .values(
            id=derive_entry_id(lang, headword),
            lang=lang,
            headword=headword,
            source=EntrySource.AI,
            **values,
        )
        .on_conflict_do_nothing()
        .returning(Entry.id)
    ) or session.scalar(
        update(Entry)
        .filter_by(lang=lang, headword=headword, status=EntryStatus.FAILED, headword_entry_id=None)
        .values(values)
        .returning(Entry.id)
    )
    if entry_id is None:
        return False
    session.add(GenerationJob(entry_id=entry_id, lease_expires_at=now + LEASE_DURATION))
    return True


def start_attempt(session: Session, *, entry_id: UUID, now: datetime) -> Attempt | None:
    """Claim a queued job. Return None if it is running or finished."""
    attempt_id = session.scalar(
        update(GenerationJob)
        .filter_by(entry_id=entry_id, attempt_id=None)
        .values(
            attempt_id=uuid4(),
            attempt_count=GenerationJob.attempt_count + 1,
            lease_expires_at=now + LEASE_DURATION,
        )
        .returning(GenerationJob.attempt_id)
    )
    if attempt_id is None:
        return None
    entry = session.get_one(Entry, entry_id)
    return Attempt(attempt_id, entry_id, EntryRequest(lang=entry.lang, text=entry.headword))


def renew_lease(session: Session, attempt: Attempt, *, now: datetime) -> None:
    session.execute(
        update(GenerationJob)
        .filter_by(entry_id=attempt.entry_id, attempt_id=attempt.id)
        .values(lease_expires_at=now + LEASE_DURATION)
    )


def finish_attempt(session: Session, attempt: Attempt, outcome: Outcome, *, now: datetime) -> None:
    """Store `outcome` and announce it, unless the attempt has lost its lease."""
    entry_id = session.scalar(
        delete(GenerationJob)
        .filter_by(entry_id=attempt.entry_id, attempt_id=attempt.id)
        .returning(GenerationJob.entry_id)
    )
    if entry_id is None:
        return
    if isinstance(outcome, EntryContent):
        outcome = _store_content(session, outcome, attempt.request.lang, now)
    _finalize_entry(session, entry_id, outcome, now)


def recover_expired_jobs(session: Session, *, now: datetime) -> list[UUID]:
    """Fail the expired jobs with no attempt left, and return the entry ids to enqueue again."""
    jobs = session.scalars(
        select(GenerationJob)
        .where(GenerationJob.lease_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    entry_ids = []
    for job in jobs:
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            session.delete(job)
            _finalize_entry(session, job.entry_id, FailureReason.GENERATION_FAILED, now)
        else:
            job.attempt_id = None
            job.lease_expires_at = now + LEASE_DURATION
            entry_ids.append(job.entry_id)
    return entry_ids


def _store_content(session: Session, content: EntryContent, lang: Language, now: datetime) -> UUID:
    # This takes the library's lock, so no import or other job can store the word after the check.
    allocate_library_version(session)
    if entry_id := find_existing_entry_id(session, content.headword, lang):
        return entry_id
    store_entries(session, [build_entry_rows(content, lang, EntrySource.AI)], lang=lang, now=now)
    return derive_entry_id(lang, content.headword)


def _finalize_entry(
    session: Session, entry_id: UUID, result: UUID | FailureReason, now: datetime
) -> None:
    """Announce the entry's final status. If it got no content itself, record `result` on it."""
    result_column = "failure_reason" if isinstance(result, FailureReason) else "headword_entry_id"
    failed_entry_id = session.scalar(
        update(Entry)
        .filter_by(id=entry_id, status=EntryStatus.GENERATING)
        .values({"status": EntryStatus.FAILED, result_column: result, "updated_at": now})
        .returning(Entry.id)
    )
    status = EntryStatus.FAILED if failed_entry_id else EntryStatus.READY
    publish_event(
        session, build_entry_topic(entry_id), EntryStatusEvent(entry_id=entry_id, status=status)
    )
