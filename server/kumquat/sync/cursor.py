"""The sync cursor: what a device already has. It is opaque to clients."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter

from kumquat.errors import ApiError, ErrorCode

MAX_UUID = UUID(int=2**128 - 1)

Version = Annotated[int, Field(ge=0, lt=2**63)]


class Position(NamedTuple):
    """A point in rows ordered by (version, id). The default id is past all rows of `version`."""

    version: Version
    id: UUID = MAX_UUID


class Cursor(NamedTuple):
    # The learner's version when the device last had all of the learner's rows.
    synced_version: Version
    saved_word_position: Position
    # In library versions, because entries are shared and change apart from any learner.
    entry_position: Position


_CURSOR_ADAPTER = TypeAdapter(Cursor)


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(_CURSOR_ADAPTER.dump_json(cursor)).decode()


def decode_cursor(text: str) -> Cursor:
    try:
        return _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        message = "cursor must come from an earlier reply. Omit it to sync everything."
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error
