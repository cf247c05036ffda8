"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/kumquat_dev"


def get_dev_database_url() -> str:
    return os.environ.get("KUMQUAT_DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(url: str) -> str:
    name = make_url(url).database
    if not name:
        raise ValueError("The database URL must end in a database name, such as /kumquat_dev.")
    return name


def replace_database_name(url: str, name: str) -> str:
    return make_url(url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server in `url`."""
    return psycopg.connect(replace_database_name(url, "postgres"), autocommit=True)


def create_database(url: str, template_name: str = "template0") -> None:
    """Create the database in `url` unless it exists."""
    name = get_database_name(url)
    with connect_to_server(url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
        connection.execute(statement.format(Identifier(name), Identifier(template_name)))


def drop_database(url: str) -> None:
    with connect_to_server(url) as connection:
        statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(Identifier(get_database_name(url))))


@contextmanager
def create_temporary_database(template_name: str = "template0") -> Iterator[str]:
    """Yield the URL of a new database beside the dev database, and drop it afterwards."""
    url = replace_database_name(get_dev_database_url(), f"kumquat_test_{secrets.token_hex(6)}")
    create_database(url, template_name)
    try:
        yield url
    finally:
        drop_database(url)
