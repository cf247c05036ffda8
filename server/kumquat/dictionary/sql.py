from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, any_, cast
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute


def is_any_of(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Build `column = ANY(values)`, which unlike IN has one parameter for any number of values."""
    return column == any_(cast(list(values), ARRAY(column.type)))
