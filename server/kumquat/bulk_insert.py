"""One INSERT for any number of rows, sent as one JSON parameter, which is quick to encode."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from kumquat.database import Base
from kumquat.statements import execute_prebuilt


def build_bulk_insert(model: type[Base], column_names: Collection[str] = ()) -> Insert:
    """Build a statement for `write_rows` that sets `column_names`, by default all columns."""
    names = list(column_names or model.__table__.columns.keys())
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    )
    return insert(model).from_select(names, select(rows.table_valued(*names)))


def build_bulk_upsert(model: type[Base], column_names: Collection[str] = ()) -> Insert:
    """Like `build_bulk_insert`, but a row with an existing id is updated."""
    names = column_names or model.__table__.columns.keys()
    statement = build_bulk_insert(model, names)
    new_values = {name: statement.excluded[name] for name in names if name != "id"}
    return statement.on_conflict_do_update(index_elements=["id"], set_=new_values)


def write_rows(session: Session, statement: Insert, rows: Sequence[Mapping[str, Any]]) -> None:
    if rows:
        execute_prebuilt(session, statement, rows=to_json(rows).decode())
