"""Writes a ready entry again. It stays as it is unless the new content passes every check."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from kumquat.clock import Clock
from kumquat.database import Database
from kumquat.dictionary.models import Entry, EntrySource, EntryStatus, Sense
from kumquat.dictionary.references import EntryNotReadyError
from kumquat.dictionary.rows import build_entry_rows
from kumquat.dictionary.storage import mark_entries_changed, store_entries
from kumquat.generation.generators import EntryGenerator, EntryRequest
from kumquat.generation.pipeline import extract_checked_content
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent
from kumquat.reports.service import delete_reports


async def regenerate_entry(
    database: Database, generator: EntryGenerator, clock: Clock, entry_id: UUID
) -> None:
    request = await database.run_query(_build_request, entry_id)
    content = extract_checked_content(await generator.generate_entry(request), request)
    # The id derives from the headword, so even a change of case would make a second entry.
    content.headword = request.text
    await database.run_transaction(
        _replace_content, entry_id, content, request.lang, clock.get_time()
    )


def _build_request(session: Session, entry_id: UUID) -> EntryRequest:
    entry = session.get(Entry, entry_id)
    if entry is None or entry.status is not EntryStatus.READY:
        raise EntryNotReadyError(entry_id)
    senses = session.scalars(select(Sense).where(Sense.entry_id == entry_id).order_by(Sense.order))
    existing_senses = {sense.sense_key: sense.definitions[Language.EN] for sense in senses}
    return EntryRequest(lang=entry.lang, text=entry.headword, existing_senses=existing_senses)


def _replace_content(
    session: Session, entry_id: UUID, content: EntryContent, lang: Language, now: datetime
) -> None:
    store_entries(session, [build_entry_rows(content, lang, EntrySource.AI)], lang=lang, now=now)
    # The reported mistake may be in one of the examples that learners added.
    session.execute(update(Sense).where(Sense.entry_id == entry_id).values(generated_examples=[]))
    mark_entries_changed(session, [entry_id], now=now)
    delete_reports(session, entry_id=entry_id)
