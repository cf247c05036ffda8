"""Helpers for commands: an expected error ends in one line, not a traceback."""

import os
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.exc import OperationalError

from kumquat.database import Database
from kumquat.errors import ApiError
from kumquat.migrations.revision import is_database_migrated
from kumquat.settings import DatabaseSettings, EnvironmentSettings

SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.secho(message, fg=typer.colors.RED, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        lines = [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error("\n".join(lines))


def load_optional_settings(settings_class: type[SettingsType]) -> SettingsType | None:
    """Return None if no variable has the prefix of `settings_class`; else load it."""
    prefix = settings_class.model_config["env_prefix"]
    is_configured = any(name.startswith(prefix) and value for name, value in os.environ.items())
    return load_settings(settings_class) if is_configured else None


def create_progress() -> Progress:
    return Progress(console=Console(stderr=True))


@contextmanager
def open_database(*, require_migrated: bool = True) -> Iterator[Database]:
    """Connect to the database at KUMQUAT_DATABASE_URL."""
    settings = load_settings(DatabaseSettings)
    with closing(Database(settings.database_url, settings.database_pool_size)) as database:
        try:
            if require_migrated and not is_database_migrated(database):
                exit_with_error("The database schema is out of date. Run `kumquat migrate`.")
            yield database
        except OperationalError as error:
            exit_with_error(f"Cannot use KUMQUAT_DATABASE_URL: {str(error.orig).splitlines()[0]}")
        except ApiError as error:
            exit_with_error(error.message)
        except OSError as error:
            exit_with_error(str(error))


def check_database() -> None:
    """Exit unless the database at KUMQUAT_DATABASE_URL is reachable and migrated."""
    with open_database():
        pass
