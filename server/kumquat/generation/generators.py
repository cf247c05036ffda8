"""The interfaces of the text generator. A request holds nothing about the learner."""

from typing import Literal, Protocol

from pydantic import BaseModel, Field

from kumquat.errors import ApiError, ErrorCode
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.library.schema import ContentModel, EntryContent, ExampleContent, Term

EXAMPLES_PER_REQUEST = 3


class GeneratorError(Exception):
    """The generator gave no usable reply."""


class GeneratorUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.GENERATOR_UNAVAILABLE, "This server has no generator configured."
        )


class EntryRequest(BaseModel):
    lang: Language
    text: str
    # The English definition of each current sense, by sense_key, when an entry is written again.
    existing_senses: dict[str, str] = Field(default_factory=dict)


class HeadwordReply(ContentModel):
    kind: Literal["headword"] = "headword"
    entry: EntryContent


class FormReply(ContentModel):
    """The text is a mere form of `headword`, with no senses of its own."""

    kind: Literal["form"] = "form"
    headword: Term


class NotAWordReply(ContentModel):
    kind: Literal["not_a_word"]


EntryReply = HeadwordReply | FormReply | NotAWordReply


class ExampleRequest(BaseModel):
    lang: Language
    headword: str
    reading: str | None
    pos: PartOfSpeech
    definition: str
    existing_sentences: list[str]


class EntryGenerator(Protocol):
    async def generate_entry(self, request: EntryRequest) -> EntryReply:
        """Return an unchecked reply, or raise `GeneratorError`."""


class ExampleGenerator(Protocol):
    async def generate_examples(self, request: ExampleRequest) -> list[ExampleContent]:
        """Return unchecked examples, or raise `GeneratorError`."""
