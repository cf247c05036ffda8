"""The content of an entry, as a library file or the generator gives it."""

import unicodedata
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech

MAX_FREQUENCY_LEVEL = 6


def _normalize_line(text: str) -> str:
    if not "".join(text.split()).isprintable():
        raise ValueError("text has a control or invisible character")
    return unicodedata.normalize("NFC", " ".join(text.split()))


Term = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100),
    AfterValidator(_normalize_line),
]
Line = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000),
    AfterValidator(_normalize_line),
]


class RelationKind(StrEnum):
    COLLOCATION = "collocation"
    SYNONYM = "synonym"
    ANTONYM = "antonym"
    RELATED = "related"


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class TrilingualText(ContentModel):
    zh: Line
    vi: Line
    en: Line

    def get_text(self, lang: Language) -> str:
        text: str = getattr(self, lang)
        return text


class ExampleContent(TrilingualText):
    reading: Line | None = None


class EquivalentsContent(ContentModel):
    zh: list[Term] = Field(default_factory=list, max_length=3)
    vi: list[Term] = Field(default_factory=list, max_length=3)
    en: list[Term] = Field(default_factory=list, max_length=3)

    def get_terms(self, lang: Language) -> list[str]:
        terms: list[str] = getattr(self, lang)
        return terms


class RelationsContent(ContentModel):
    collocation: list[Term] = Field(default_factory=list, max_length=20)
    synonym: list[Term] = Field(default_factory=list, max_length=20)
    antonym: list[Term] = Field(default_factory=list, max_length=20)
    related: list[Term] = Field(default_factory=list, max_length=20)

    def list_targets(self) -> list[tuple[RelationKind, str]]:
        return [(kind, target) for kind in RelationKind for target in getattr(self, kind)]


class SenseContent(ContentModel):
    sense_key: str = Field(pattern="^[a-z0-9_]+$", max_length=60)
    pos: PartOfSpeech
    traditional: Term | None = None
    reading: Line | None = None
    sino_vietnamese: Line | None = None
    classifier: Term | None = None
    definitions: TrilingualText
    equivalents: EquivalentsContent
    examples: list[ExampleContent] = Field(min_length=1, max_length=5)


class EntryContent(ContentModel):
    headword: Term
    traditional: Term | None = None
    reading: Line | None = None
    sino_vietnamese: Line | None = None
    frequency_level: int = Field(ge=1, le=MAX_FREQUENCY_LEVEL)
    senses: list[SenseContent] = Field(min_length=1, max_length=20)
    relations: RelationsContent = Field(default_factory=RelationsContent)

    @property
    def parts_of_speech(self) -> set[PartOfSpeech]:
        return {sense.pos for sense in self.senses}

    @property
    def is_phrase(self) -> bool:
        return self.parts_of_speech == {PartOfSpeech.PHRASE}

    def list_forms(self) -> list["EntryContent | SenseContent"]:
        """Return the entry and its senses: each may have a reading and Chinese forms."""
        return [self, *self.senses]
