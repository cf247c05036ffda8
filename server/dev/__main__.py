"""The dev entry point: `python -m dev`."""

import logging
import socket
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from ipaddress import ip_address

import email_validator
import psutil
import psycopg
import typer
from alembic import command
from sqlalchemy.exc import OperationalError

from dev.app import DevSettings, create_dev_app, create_dev_generator
from dev.databases import create_database, create_temporary_database, drop_database
from dev.openapi import OPENAPI_PATH, render_openapi
from kumquat.app import serve_app
from kumquat.clock import SystemClock
from kumquat.console import exit_with_error, load_settings
from kumquat.database import Database
from kumquat.library.importer import InvalidLibraryError, import_library
from kumquat.logs import configure_logging
from kumquat.migrations.revision import is_database_migrated
from kumquat.migrations.runner import build_alembic_config, upgrade_database
from kumquat.worker import create_worker, run_worker

EXAMPLE_DATABASE_URL = "postgresql://USER:PASSWORD@localhost/kumquat_dev"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.callback(invoke_without_command=True)
def serve_api(context: typer.Context) -> None:
    """With no command: create and migrate the database, import the library, and run the API."""
    if context.invoked_subcommand:
        return
    settings = load_settings(DevSettings)
    prepare_database(settings.database_url)
    typer.echo(f"API: http://localhost:{settings.port}")
    for address in list_network_addresses():
        typer.echo(f"API for a phone on this network: http://{address}:{settings.port}")
    typer.echo("Sign in with any e-mail address. No e-mail is sent: the code is printed here.")
    # Accept addresses at the reserved domain .test.
    email_validator.TEST_ENVIRONMENT = True
    configure_logging(logging.WARNING)
    # Ctrl-C sends SIGINT from both the terminal and concurrently, and uvicorn logs a traceback.
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: "KeyboardInterrupt" not in record.getMessage()
    )
    serve_app(create_dev_app(settings))


@cli.command("worker")
def start_worker() -> None:
    """Run the worker with beat, once the API has created and migrated the database."""
    settings = load_settings(DevSettings)
    configure_logging(logging.WARNING)
    with closing(Database(settings.database_url)) as database:
        wait_until_migrated(database)
        worker = create_worker(
            settings, database, clock=SystemClock(), entry_generator=create_dev_generator()
        )
        run_worker(worker, database)


@cli.command("drop-database")
def drop_dev_database() -> None:
    """Drop the database at KUMQUAT_DATABASE_URL."""
    with explain_server_errors():
        drop_database(load_settings(DevSettings).database_url)


@cli.command("openapi")
def write_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")


@cli.command()
def create_migration(revision: str, message: str) -> None:
    """Write a migration, such as 0005 "Add tags", for what has changed in the models."""
    with create_temporary_database() as url, closing(Database(url)) as database:
        upgrade_database(database)
        with database.engine.begin() as connection:
            config = build_alembic_config(connection)
            command.revision(config, message, autogenerate=True, rev_id=revision)


def prepare_database(url: str) -> None:
    with explain_server_errors():
        create_database(url)
    with closing(Database(url)) as database:
        upgrade_database(database)
        try:
            with database.open_transaction() as session:
                import_library(session, now=SystemClock().get_time())
        except InvalidLibraryError as error:
            exit_with_error(str(error))


def wait_until_migrated(database: Database) -> None:
    while True:
        with suppress(OperationalError):
            if is_database_migrated(database):
                return
        time.sleep(0.5)


@contextmanager
def explain_server_errors() -> Iterator[None]:
    """Turn a PostgreSQL connection, login or privilege error into one line that names the fix."""
    try:
        yield
    except psycopg.errors.InsufficientPrivilege as error:
        exit_with_error(f"PostgreSQL: {error}. As a superuser, run ALTER ROLE <user> CREATEDB.")
    except psycopg.OperationalError as error:
        exit_with_error(
            f"Start PostgreSQL, or set KUMQUAT_DATABASE_URL={EXAMPLE_DATABASE_URL} with a valid "
            f"login ({str(error).splitlines()[0]})."
        )


def list_network_addresses() -> list[str]:
    return [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET and not ip_address(address.address).is_loopback
    ]


cli(prog_name="python -m dev")
