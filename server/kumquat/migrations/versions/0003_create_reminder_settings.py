"""Create reminder settings."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "reminder_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.Enum("off", "daily", "due", name="reminder_mode"), nullable=False),
        sa.Column("daily_time", sa.Text(), nullable=False),
        sa.Column("quiet_start", sa.Text(), nullable=False),
        sa.Column("quiet_end", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("scheduled_for", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "daily_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'",
            name=op.f("ck_reminder_settings_daily_time_format"),
        ),
        sa.CheckConstraint(
            "quiet_end ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'",
            name=op.f("ck_reminder_settings_quiet_end_format"),
        ),
        sa.CheckConstraint(
            "quiet_start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'",
            name=op.f("ck_reminder_settings_quiet_start_format"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )


def downgrade() -> None:
    op.drop_table("reminder_settings")
    op.execute("DROP TYPE reminder_mode")
