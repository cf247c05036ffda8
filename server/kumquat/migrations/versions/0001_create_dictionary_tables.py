"""Create the dictionary tables."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

LANGUAGE = sa.Enum("zh", "vi", "en", name="language")
ENTRY_SOURCE = sa.Enum("dictionary", "ai", name="entry_source")
ENTRY_STATUS = sa.Enum("ready", "generating", "failed", name="entry_status")
FAILURE_REASON = sa.Enum("not_a_word", "generation_failed", name="failure_reason")
RELATION_KIND = sa.Enum("collocation", "synonym", "antonym", "related", name="relation_kind")
MATCH_KIND = sa.Enum("headword", "spelling", "equivalent", "prefix", name="match_kind")
PART_OF_SPEECH = sa.Enum(
    "noun",
    "proper_noun",
    "verb",
    "auxiliary",
    "adjective",
    "adverb",
    "pronoun",
    "determiner",
    "numeral",
    "classifier",
    "preposition",
    "conjunction",
    "particle",
    "interjection",
    "phrase",
    name="part_of_speech",
)


def build_entry_id_column() -> sa.Column[UUID]:
    return sa.Column(
        "entry_id", sa.Uuid(), sa.ForeignKey("entries.id", ondelete="CASCADE"), nullable=False
    )


def upgrade() -> None:
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("lang", LANGUAGE, nullable=False),
        sa.Column("headword", sa.Text(collation="C"), nullable=False),
        sa.Column("source", ENTRY_SOURCE, nullable=False),
        sa.Column("status", ENTRY_STATUS, nullable=False),
        sa.Column("failure_reason", FAILURE_REASON),
        sa.Column("headword_entry_id", sa.Uuid(), sa.ForeignKey("entries.id")),
        sa.Column("reading", sa.Text()),
        sa.Column("tone_marks", sa.Text()),
        sa.Column("traditional", sa.Text()),
        sa.Column("sino_vietnamese", sa.Text()),
        sa.Column("frequency_level", sa.SmallInteger()),
        sa.Column("glosses", JSONB(), server_default="{}", nullable=False),
        sa.Column("audio_key", sa.Text()),
        sa.Column("content_checksum", sa.Text()),
        sa.Column("version", sa.BigInteger(), server_default="0", nullable=False, index=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("frequency_level BETWEEN 1 AND 6", name="frequency_level_range"),
        sa.UniqueConstraint("lang", "headword"),
    )
    op.create_table(
        "senses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_entry_id_column(),
        sa.Column("sense_key", sa.Text(), nullable=False),
        sa.Column("order", sa.SmallInteger(), nullable=False),
        sa.Column("pos", PART_OF_SPEECH, nullable=False),
        sa.Column("reading", sa.Text()),
        sa.Column("traditional", sa.Text()),
        sa.Column("sino_vietnamese", sa.Text()),
        sa.Column("classifier", sa.Text()),
        sa.Column("definitions", JSONB(), nullable=False),
        sa.Column("equivalents", JSONB(), nullable=False),
        sa.Column("examples", JSONB(), nullable=False),
        sa.Column("generated_examples", JSONB(), server_default="[]", nullable=False),
        sa.UniqueConstraint("entry_id", "sense_key"),
    )
    op.create_table(
        "relations",
        build_entry_id_column(),
        sa.Column("order", sa.SmallInteger(), nullable=False),
        sa.Column("kind", RELATION_KIND, nullable=False),
        sa.Column("text", sa.Text(collation="C"), nullable=False),
        sa.Column("target_entry_id", sa.Uuid(), sa.ForeignKey("entries.id")),
        sa.PrimaryKeyConstraint("entry_id", "order"),
    )
    op.create_index(
        "ix_relations_unlinked", "relations", ["text"], postgresql_where="target_entry_id IS NULL"
    )
    op.create_table(
        "search_keys",
        build_entry_id_column(),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("lang", LANGUAGE, nullable=False),
        sa.Column("match", MATCH_KIND, nullable=False),
        sa.Column("score", sa.SmallInteger(), nullable=False),
        sa.Column("is_written_form", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("entry_id", "key"),
    )
    op.create_index(
        "ix_search_keys_key",
        "search_keys",
        ["lang", "key", "match", sa.text("score DESC")],
        postgresql_include=["entry_id"],
    )
    for length in (1, 2, 3):
        op.create_index(
            f"ix_search_keys_prefix_{length}",
            "search_keys",
            ["lang", sa.text(f'"left"(key, {length})'), sa.text("score DESC")],
            postgresql_include=["key", "match", "entry_id"],
        )
    op.create_table(
        "library_imports",
        sa.Column("checksum", sa.Text(), primary_key=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("library_imports", "search_keys", "relations", "senses", "entries"):
        op.drop_table(table_name)
    for enum_type in (
        LANGUAGE,
        ENTRY_SOURCE,
        ENTRY_STATUS,
        FAILURE_REASON,
        RELATION_KIND,
        MATCH_KIND,
        PART_OF_SPEECH,
    ):
        enum_type.drop(op.get_bind())
