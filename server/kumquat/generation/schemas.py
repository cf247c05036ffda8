from uuid import UUID

from pydantic import Field

from kumquat.dictionary.schemas import MAX_QUERY_LENGTH, Example
from kumquat.languages.language import Language
from kumquat.schemas import Schema


class EntryInput(Schema):
    headword: str = Field(max_length=MAX_QUERY_LENGTH)
    lang: Language


class ExamplesInput(Schema):
    sense_id: UUID


class GeneratedExamples(Schema):
    examples: list[Example] = Field(description="Only those that the sense did not have.")
