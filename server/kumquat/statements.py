"""Helpers to build and execute SQL statements."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from itertools import islice
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, CursorResult, Executable, Row, Select, any_, bindparam, cast
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute, Session

Value = TypeVar("Value")

BATCH_SIZE = 2000


def split_into_batches(values: Iterable[Value]) -> Iterator[list[Value]]:
    """Split `values`, to bound the memory of a statement's parameters and rows."""
    iterator = iter(values)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


def execute_prebuilt(
    session: Session, statement: Executable, /, **parameters: Any
) -> CursorResult[*tuple[Any, ...]]:
    """Execute a statement that was built once with `bindparam`, and give plain rows.

    Frequent routes use this, because building a statement takes longer than running it.
    """
    return session.connection().execute(statement, parameters)


def is_any_of(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`, which unlike IN takes one parameter for all the values."""
    return column == any_(cast(list(values), ARRAY(column.type)))


def is_in_parameter(column: QueryableAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Build `is_any_of` for a prebuilt statement: the values are a list parameter."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))


class SelectByIds:
    """A prebuilt SELECT of the rows with given ids.

    PostgreSQL plans each array of ids anew, so the common case of one id has its own statement.
    """

    def __init__(
        self, statement: Select[*tuple[Any, ...]], id_column: QueryableAttribute[UUID]
    ) -> None:
        self._select_one = statement.where(id_column == bindparam("id"))
        self._select_many = statement.where(is_in_parameter(id_column, "ids"))

    def load_rows(
        self, session: Session, ids: Collection[UUID], **parameters: Any
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        match list(ids):
            case []:
                return []
            case [only_id]:
                return execute_prebuilt(session, self._select_one, id=only_id, **parameters).all()
            case id_list:
                return execute_prebuilt(session, self._select_many, ids=id_list, **parameters).all()
