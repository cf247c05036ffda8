"""Checks the schema revision without Alembic, whose import costs every process time and memory."""

from pathlib import Path

from sqlalchemy import inspect, text

from kumquat.database import Database

_VERSIONS_DIRECTORY = Path(__file__).parent / "versions"


def get_latest_revision() -> str:
    """Revisions are consecutive numbers, with which the file names start."""
    return max(path.name.partition("_")[0] for path in _VERSIONS_DIRECTORY.glob("*.py"))


def is_database_migrated(database: Database) -> bool:
    with database.engine.connect() as connection:
        if not inspect(connection).has_table("alembic_version"):
            return False
        revision: str | None = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision == get_latest_revision()
