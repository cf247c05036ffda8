from uuid import UUID

from pydantic import Field

from kumquat.dictionary.schemas import Entry
from kumquat.schemas import InputText, Instant, Schema


class LookupInput(Schema):
    query: InputText = Field(max_length=100)
    entry_id: UUID
    id: UUID | None = None
    at: Instant | None = None


class LookupSummary(Schema):
    id: UUID
    query: str
    entry_id: UUID
    at: Instant


class Lookup(LookupSummary):
    entry: Entry


class LookupList(Schema):
    items: list[Lookup]
