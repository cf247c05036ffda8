"""Create learner tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

LANGUAGE = postgresql.ENUM(name="language", create_type=False)


def upgrade() -> None:
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("native_lang", LANGUAGE, nullable=True),
        sa.Column("target_lang", LANGUAGE, nullable=True),
        sa.Column("ui_lang", LANGUAGE, nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("latest_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(native_lang IS NULL) = (target_lang IS NULL)",
            name=op.f("ck_profiles_pair_is_complete"),
        ),
        sa.CheckConstraint("native_lang <> target_lang", name=op.f("ck_profiles_languages_differ")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("subject_digest", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("limit_name", "subject_digest"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("ui_lang", LANGUAGE, nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "lookups",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["entry_id"], ["entries.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        op.f("ix_lookups_user_id_at_version"), "lookups", ["user_id", "at", "version"], unique=False
    )
    op.create_index(
        op.f("ix_lookups_user_id_entry_id"), "lookups", ["user_id", "entry_id"], unique=False
    )
    op.create_index(
        op.f("ix_lookups_user_id_version"), "lookups", ["user_id", "version"], unique=False
    )
    op.create_table(
        "review_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("review_count >= 0", name=op.f("ck_review_days_review_count_range")),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "local_date"),
    )
    op.create_table(
        "saved_words",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("sense_id", sa.Uuid(), nullable=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("saved_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["entry_id"], ["entries.id"]),
        sa.ForeignKeyConstraint(["sense_id"], ["senses.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "entry_id"),
    )
    op.create_index(op.f("ix_saved_words_sense_id"), "saved_words", ["sense_id"], unique=False)
    op.create_index(
        op.f("ix_saved_words_user_id_version_id"),
        "saved_words",
        ["user_id", "version", "id"],
        unique=False,
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("saved_word_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("new", "learning", "review", "relearning", name="card_state"),
            nullable=False,
        ),
        sa.Column("ease", sa.Double(), nullable=False),
        sa.Column("interval_days", sa.Double(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.CheckConstraint("ease >= 1.3", name=op.f("ck_cards_ease_range")),
        sa.CheckConstraint(
            "interval_days BETWEEN 0 AND 36500", name=op.f("ck_cards_interval_range")
        ),
        sa.CheckConstraint("reps >= 0 AND lapses >= 0", name=op.f("ck_cards_counts_range")),
        sa.ForeignKeyConstraint(["saved_word_id"], ["saved_words.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("saved_word_id"),
    )
    op.create_table(
        "review_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Enum("again", "hard", "good", name="rating"), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_reviewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("previous_card", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("prev_interval", sa.Double(), nullable=False),
        sa.Column("new_interval", sa.Double(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        op.f("ix_review_logs_card_id_reviewed_at"),
        "review_logs",
        ["card_id", "reviewed_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("review_logs")
    op.drop_table("cards")
    op.drop_table("saved_words")
    op.drop_table("review_days")
    op.drop_table("lookups")
    op.drop_table("auth_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("profiles")
    op.execute("DROP TYPE card_state")
    op.execute("DROP TYPE rating")
