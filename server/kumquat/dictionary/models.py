from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base, build_enum_type
from kumquat.languages.language import Language
from kumquat.languages.part_of_speech import PartOfSpeech
from kumquat.languages.query import MatchKind
from kumquat.library.schema import RelationKind

# A prefix this short matches too many keys to sort, so each length has an index in score order.
INDEXED_PREFIX_LENGTHS = (1, 2, 3)


class EntrySource(StrEnum):
    DICTIONARY = "dictionary"
    AI = "ai"


class EntryStatus(StrEnum):
    READY = "ready"
    GENERATING = "generating"
    FAILED = "failed"


class FailureReason(StrEnum):
    NOT_A_WORD = "not_a_word"
    GENERATION_FAILED = "generation_failed"


class Entry(Base):
    __tablename__ = "entries"
    __table_args__ = (
        UniqueConstraint("lang", "headword"),
        CheckConstraint("frequency_level BETWEEN 1 AND 6", name="frequency_level_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    lang: Mapped[Language] = mapped_column(build_enum_type(Language))
    headword: Mapped[str] = mapped_column(Text(collation="C"))
    source: Mapped[EntrySource] = mapped_column(build_enum_type(EntrySource))
    status: Mapped[EntryStatus] = mapped_column(build_enum_type(EntryStatus))
    failure_reason: Mapped[FailureReason | None] = mapped_column(build_enum_type(FailureReason))
    # Set when generation found the headword to be a mere form of another entry's.
    headword_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id"))
    reading: Mapped[str | None]
    tone_marks: Mapped[str | None]
    traditional: Mapped[str | None]
    sino_vietnamese: Mapped[str | None]
    frequency_level: Mapped[int | None] = mapped_column(SmallInteger)
    # One line per other language, so that a list of results needs no senses.
    glosses: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    audio_key: Mapped[str | None]
    content_checksum: Mapped[str | None]
    # The library version of the last change, which sync compares with a device's cursor.
    version: Mapped[int] = mapped_column(BigInteger, server_default="0", index=True)
    updated_at: Mapped[datetime]


class Sense(Base):
    __tablename__ = "senses"
    __table_args__ = (UniqueConstraint("entry_id", "sense_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id", ondelete="CASCADE"))
    sense_key: Mapped[str]
    order: Mapped[int] = mapped_column(SmallInteger)
    pos: Mapped[PartOfSpeech] = mapped_column(build_enum_type(PartOfSpeech))
    reading: Mapped[str | None]
    traditional: Mapped[str | None]
    sino_vietnamese: Mapped[str | None]
    classifier: Mapped[str | None]
    definitions: Mapped[dict[str, str]] = mapped_column(JSONB)
    equivalents: Mapped[dict[str, list[str]]] = mapped_column(JSONB)
    # Both hold ExampleContent objects. Storing an entry again replaces only the first.
    examples: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    generated_examples: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")


class Relation(Base):
    __tablename__ = "relations"
    __table_args__ = (
        Index("ix_relations_unlinked", "text", postgresql_where="target_entry_id IS NULL"),
    )

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True
    )
    order: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    kind: Mapped[RelationKind] = mapped_column(build_enum_type(RelationKind))
    text: Mapped[str] = mapped_column(Text(collation="C"))
    target_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id"))


class SearchKey(Base):
    __tablename__ = "search_keys"
    __table_args__ = (
        Index(
            "ix_search_keys_key",
            "lang",
            "key",
            "match",
            text("score DESC"),
            postgresql_include=["entry_id"],
        ),
        *(
            Index(
                f"ix_search_keys_prefix_{length}",
                "lang",
                text(f'"left"(key, {length})'),
                text("score DESC"),
                postgresql_include=["key", "match", "entry_id"],
            )
            for length in INDEXED_PREFIX_LENGTHS
        ),
    )

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True
    )
    # Byte order makes the keys with one prefix a contiguous range of the index.
    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # The entry's language, not the key's.
    lang: Mapped[Language] = mapped_column(build_enum_type(Language))
    match: Mapped[MatchKind] = mapped_column(build_enum_type(MatchKind))
    score: Mapped[int] = mapped_column(SmallInteger)
    # True for a spelling found in real text (頭髮, went), false for an input aid (toufa, duong).
    is_written_form: Mapped[bool]
