from uuid import UUID

from pydantic import Field

from kumquat.dictionary.schemas import MAX_QUERY_LENGTH
from kumquat.languages.language import Language
from kumquat.schemas import InputText, Instant, Schema


class LookupInput(Schema):
    query: InputText = Field(max_length=MAX_QUERY_LENGTH)
    entry_id: UUID
    id: UUID | None = None
    at: Instant | None = None


class LookupSummary(Schema):
    id: UUID
    query: str
    entry_id: UUID
    at: Instant


class Lookup(LookupSummary):
    headword: str
    lang: Language
    reading: str | None
    gloss: str


class LookupList(Schema):
    items: list[Lookup]
