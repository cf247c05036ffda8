from enum import StrEnum
from uuid import UUID

from kumquat.dictionary.models import EntrySource, EntryStatus, FailureReason
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.query import MatchKind
from kumquat.library.schema import RelationKind
from kumquat.schemas import Instant, Schema

MAX_QUERY_LENGTH = 100


class ExampleOrigin(StrEnum):
    DICTIONARY = "dictionary"
    CORPUS = "corpus"
    AI = "ai"


class Example(Schema):
    text: str
    reading: str | None
    translations: dict[Language, str]
    origin: ExampleOrigin


class Definitions(Schema):
    zh: str
    vi: str
    en: str


class Equivalents(Schema):
    zh: list[str]
    vi: list[str]
    en: list[str]


class Sense(Schema):
    id: UUID
    order: int
    pos: PartOfSpeech
    reading: str | None
    traditional: str | None
    sino_vietnamese: str | None
    classifier: str | None
    definitions: Definitions
    equivalents: Equivalents
    examples: list[Example]


class Relation(Schema):
    kind: RelationKind
    text: str
    target_entry_id: UUID | None


class EntryCharacter(Schema):
    text: str
    entry_id: UUID | None


class SearchKey(Schema):
    key: str
    match: MatchKind
    score: int
    is_written_form: bool


class Entry(Schema):
    id: UUID
    headword: str
    lang: Language
    reading: str | None
    tone_marks: str | None
    traditional: str | None
    sino_vietnamese: str | None
    audio_url: str | None
    source: EntrySource
    status: EntryStatus
    failure_reason: FailureReason | None
    headword_entry_id: UUID | None
    updated_at: Instant
    senses: list[Sense]
    relations: list[Relation]
    characters: list[EntryCharacter]
    search_keys: list[SearchKey]


class SearchItem(Schema):
    id: UUID
    headword: str
    lang: Language
    reading: str | None
    gloss: str
    match: MatchKind


class SearchResults(Schema):
    items: list[SearchItem]
    can_generate: bool
