from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import BeforeValidator

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.dictionary import search, service
from kumquat.dictionary.schemas import MAX_QUERY_LENGTH, Entry, SearchResults
from kumquat.languages.language import Language

router = APIRouter(prefix="/entries", tags=["dictionary"])

QueryText = Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]
# An empty `lang=` is the same as none.
OptionalLanguage = Annotated[Language | None, BeforeValidator(lambda value: value or None)]


@router.get("")
async def search_entries(
    database: DatabaseDependency,
    learner: CurrentLearner,
    q: QueryText,
    lang: OptionalLanguage = None,
) -> SearchResults:
    """List the best matches in all languages, or only the entries of `lang`."""
    return await database.run_query(
        search.search_entries,
        query=q,
        lang=lang,
        native_lang=learner.native_lang,
        target_lang=learner.target_lang,
    )


@router.get("/resolve")
async def resolve_entry(database: DatabaseDependency, text: QueryText, lang: Language) -> Entry:
    """Return the entry that has `text` as its headword, or a traditional or inflected form."""
    return await database.run_query(service.resolve_entry, text=text, lang=lang)


@router.get("/{id}")
async def get_entry(database: DatabaseDependency, id: UUID) -> Entry:
    return await database.run_query(service.get_entry, entry_id=id)
