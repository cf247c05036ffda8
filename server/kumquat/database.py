"""The connection pool, transactions and the base class of the models."""

import enum
from collections.abc import Callable
from contextlib import AbstractContextManager
from datetime import datetime
from typing import Concatenate, ParamSpec, TypeVar

from anyio import to_thread
from pydantic.alias_generators import to_snake
from pydantic_core import from_json
from sqlalchemy import (
    URL,
    DateTime,
    Enum,
    MetaData,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

Params = ParamSpec("Params")
Result = TypeVar("Result")

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_enum_type(enum_class: type[enum.StrEnum]) -> Enum:
    """Map `enum_class` to a PostgreSQL enum of its values: EntryStatus becomes entry_status."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """A connection pool.

    Routes call `run_query` or `run_transaction`. Each holds a thread and a connection for one
    service call only, so a route that then waits for SMTP or the generator holds neither.
    """

    def __init__(self, url: str, pool_size: int = 5) -> None:
        self.url = url
        autocommit_engine = create_engine(
            build_engine_url(url),
            isolation_level="AUTOCOMMIT",
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            # JIT compilation takes longer than a search, yet stale statistics trigger it.
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c jit=off"},
            # Parameters include e-mail addresses, which must stay out of logged exceptions.
            hide_parameters=True,
            json_deserializer=from_json,
        )
        self.engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self._read_sessions = sessionmaker(autocommit_engine, autoflush=False)
        self._write_sessions = sessionmaker(self.engine, expire_on_commit=False)

    def open_read_session(self) -> AbstractContextManager[Session]:
        """Open a session in autocommit mode, which saves the BEGIN and COMMIT round trips."""
        return self._read_sessions()

    def open_transaction(self) -> AbstractContextManager[Session]:
        """Open a session that commits on exit, or rolls back on an exception."""
        return self._write_sessions.begin()

    async def run_query(
        self,
        function: Callable[Concatenate[Session, Params], Result],
        /,
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> Result:
        """Call the read-only `function` with a session, in a worker thread."""

        def call_function() -> Result:
            with self.open_read_session() as session:
                return function(session, *args, **kwargs)

        return await to_thread.run_sync(call_function)

    async def run_transaction(
        self,
        function: Callable[Concatenate[Session, Params], Result],
        /,
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> Result:
        """Call `function` in a transaction, in a worker thread, and return after the commit."""

        def call_function() -> Result:
            with self.open_transaction() as session:
                return function(session, *args, **kwargs)

        return await to_thread.run_sync(call_function)

    def close(self) -> None:
        self.engine.dispose()
