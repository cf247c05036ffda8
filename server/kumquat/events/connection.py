"""The protocol of one /events WebSocket."""

from typing import TypeVar
from uuid import UUID

import anyio
from fastapi import WebSocket
from pydantic import ValidationError

from kumquat.auth.dependencies import authenticate_connection
from kumquat.database import Database
from kumquat.dictionary.models import EntryStatus
from kumquat.dictionary.references import find_entry_status
from kumquat.events.listener import EventListener, EventQueue
from kumquat.events.schemas import (
    AuthenticatedEvent,
    AuthenticateMessage,
    EntryStatusEvent,
    WatchEntryMessage,
)
from kumquat.events.service import build_entry_topic, build_user_topic
from kumquat.schemas import Schema

MessageType = TypeVar("MessageType", bound=Schema)

HANDSHAKE_TIMEOUT_SECONDS = 10


class ProtocolError(Exception):
    """The client sent something other than the expected message."""


class ListenerDisconnectedError(Exception):
    """Events may have been missed, so the client must connect and watch again."""


class EventConnection:
    def __init__(self, websocket: WebSocket, database: Database, listener: EventListener) -> None:
        self._websocket = websocket
        self._database = database
        self._listener = listener
        self._queue = EventQueue()
        self._topics: set[str] = set()

    async def exchange_messages(self) -> None:
        """Authenticate the client, then serve it until an exception ends the connection."""
        with anyio.fail_after(HANDSHAKE_TIMEOUT_SECONDS):
            message = await self._receive_message(AuthenticateMessage)
            learner = await authenticate_connection(self._websocket, message.token)
            await self._listener.wait_until_connected()
        self._subscribe(build_user_topic(learner.id))
        try:
            await self._websocket.send_text(AuthenticatedEvent().model_dump_json())
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(self._send_events, message.token)
                while True:
                    watch_message = await self._receive_message(WatchEntryMessage)
                    await self._watch_entry(watch_message.entry_id)
        finally:
            for topic in self._topics:
                self._listener.unsubscribe(topic, self._queue)

    async def _receive_message(self, message_class: type[MessageType]) -> MessageType:
        try:
            return message_class.model_validate_json(await self._websocket.receive_text())
        # Starlette raises KeyError for a binary frame.
        except (ValidationError, KeyError) as error:
            raise ProtocolError from error

    async def _watch_entry(self, entry_id: UUID) -> None:
        # Subscribing before the read leaves no gap in which the status could change unseen.
        topic = build_entry_topic(entry_id)
        self._subscribe(topic)
        status = await self._database.run_query(find_entry_status, entry_id=entry_id)
        if status is not EntryStatus.GENERATING:
            self._unsubscribe(topic)
            event = EntryStatusEvent(entry_id=entry_id, status=status or EntryStatus.FAILED)
            await self._websocket.send_text(event.model_dump_json())

    async def _send_events(self, token: str) -> None:
        while event := await self._queue.get():
            # The session may have been revoked since the handshake.
            await authenticate_connection(self._websocket, token)
            await self._websocket.send_text(event.model_dump_json())
        raise ListenerDisconnectedError

    def _subscribe(self, topic: str) -> None:
        self._topics.add(topic)
        self._listener.subscribe(topic, self._queue)

    def _unsubscribe(self, topic: str) -> None:
        self._topics.discard(topic)
        self._listener.unsubscribe(topic, self._queue)
