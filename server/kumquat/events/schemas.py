"""The JSON messages of the /events WebSocket."""

from typing import Literal
from uuid import UUID

from pydantic import RootModel

from kumquat.dictionary.models import EntryStatus
from kumquat.schemas import Instant, Schema


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    token: str


class WatchEntryMessage(Schema):
    type: Literal["watchEntry"]
    entry_id: UUID


class ClientMessage(RootModel[AuthenticateMessage | WatchEntryMessage]):
    pass


class AuthenticatedEvent(Schema):
    type: Literal["authenticated"] = "authenticated"


class EntryStatusEvent(Schema):
    type: Literal["entryStatus"] = "entryStatus"
    entry_id: UUID
    status: EntryStatus


class ScheduleReminderEvent(Schema):
    type: Literal["scheduleReminder"] = "scheduleReminder"
    at: Instant


class CancelReminderEvent(Schema):
    type: Literal["cancelReminder"] = "cancelReminder"


Event = AuthenticatedEvent | EntryStatusEvent | ScheduleReminderEvent | CancelReminderEvent


class ServerEvent(RootModel[Event]):
    pass
