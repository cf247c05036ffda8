"""Requests for entries that the library lacks."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from anyio import to_thread
from sqlalchemy.orm import Session

from kumquat.auth.service import Learner
from kumquat.database import Database
from kumquat.dictionary import schemas
from kumquat.dictionary.models import Entry
from kumquat.dictionary.rows import derive_entry_id
from kumquat.dictionary.service import get_entry
from kumquat.errors import ApiError, ErrorCode
from kumquat.generation.generators import GeneratorUnavailableError
from kumquat.generation.headwords import find_existing_entry_id, standardize_headword
from kumquat.generation.jobs import create_job
from kumquat.languages.language import Language
from kumquat.languages.text import MAX_HEADWORD_LENGTH, MAX_HEADWORD_WORDS, is_valid_headword
from kumquat.rate_limits.service import RateLimit, reserve_daily_request
from kumquat.services import Services

ENTRY_LIMIT = RateLimit("daily_new_entries", 50, ErrorCode.ENTRY_LIMIT_REACHED)


class RequestedEntry(NamedTuple):
    id: UUID
    has_new_job: bool


async def create_entry(
    database: Database, services: Services, *, learner: Learner, text: str, lang: Language
) -> schemas.Entry:
    """Return the entry of `text`, existing or now generating."""
    entry_id, has_new_job = await database.run_transaction(
        _request_entry_within_limit, services, learner, text, lang
    )
    entry = await database.run_query(get_entry, entry_id=entry_id)
    if has_new_job:
        await to_thread.run_sync(services.job_queue.enqueue_job, entry_id)
    return entry


def request_entry(session: Session, *, text: str, lang: Language, now: datetime) -> RequestedEntry:
    """Find the entry of `text`, or create its job, which the caller enqueues after the commit."""
    headword = standardize_headword(text, lang)
    if not is_valid_headword(headword, lang):
        raise ApiError(
            ErrorCode.INVALID_HEADWORD,
            f"headword must have only {lang} letters, and at most {MAX_HEADWORD_LENGTH} "
            f"characters and {MAX_HEADWORD_WORDS} words.",
        )
    # The typed text goes first, because its case tells May from may.
    for spelling in dict.fromkeys([text, headword]):
        if entry_id := find_existing_entry_id(session, spelling, lang):
            return RequestedEntry(entry_id, has_new_job=False)
    has_new_job = create_job(session, headword=headword, lang=lang, now=now)
    entry = session.get_one(Entry, derive_entry_id(lang, headword))
    return RequestedEntry(entry.headword_entry_id or entry.id, has_new_job)


def _request_entry_within_limit(
    session: Session, services: Services, learner: Learner, text: str, lang: Language
) -> RequestedEntry:
    now = services.clock.get_time()
    entry = request_entry(session, text=text, lang=lang, now=now)
    # Either error rolls the new job back.
    if entry.has_new_job:
        if services.entry_generator is None:
            raise GeneratorUnavailableError
        reserve_daily_request(
            session, ENTRY_LIMIT, user_id=learner.id, timezone=learner.timezone, now=now
        )
    return entry
