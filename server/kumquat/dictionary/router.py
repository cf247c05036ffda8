from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from kumquat.auth.dependencies import BearerCredentials, run_authenticated_query
from kumquat.dependencies import DatabaseDependency
from kumquat.dictionary import search, service
from kumquat.dictionary.schemas import MAX_QUERY_LENGTH, Entry, SearchResults
from kumquat.languages.language import Language
from kumquat.schemas import EMPTY_AS_NONE

router = APIRouter(prefix="/entries", tags=["dictionary"])
# Search is the most frequent request, and saves a thread switch by checking the token itself.
search_router = APIRouter(prefix="/entries", tags=["dictionary"])

QueryText = Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]
OptionalLanguage = Annotated[Language | None, EMPTY_AS_NONE]


@search_router.get("")
async def search_entries(
    request: Request,
    credentials: BearerCredentials,
    q: QueryText,
    lang: OptionalLanguage = None,
) -> SearchResults:
    """List the best matches in all languages, or only the entries of `lang`."""
    return await run_authenticated_query(
        request,
        credentials.credentials,
        lambda session, learner: search.search_entries(
            session,
            query=q,
            lang=lang,
            native_lang=learner.native_lang,
            target_lang=learner.target_lang,
        ),
    )


@router.get("/resolve")
async def resolve_entry(database: DatabaseDependency, text: QueryText, lang: Language) -> Entry:
    """Return the entry that has `text` as its headword, or a traditional or inflected form."""
    return await database.run_query(service.resolve_entry, text=text, lang=lang)


@router.get("/{id}")
async def get_entry(database: DatabaseDependency, id: UUID) -> Entry:
    return await database.run_query(service.get_entry, entry_id=id)
