"""Runs Alembic from the installed package, with no alembic.ini."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from kumquat.database import Database


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "kumquat:migrations")
    return config


def upgrade_database(database: Database) -> None:
    with database.engine.begin() as connection:
        command.upgrade(build_alembic_config(connection), "head")
