"""Receives published events on one LISTEN connection per API process."""

import asyncio
import logging

import psycopg

from kumquat.database import CONNECT_TIMEOUT_SECONDS
from kumquat.events.schemas import Event
from kumquat.events.service import CHANNEL_NAME, Notification

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1

# None tells a subscriber that the connection was lost, and with it perhaps some events.
EventQueue = asyncio.Queue[Event | None]


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_topic: dict[str, set[EventQueue]] = {}
        self._is_connected = asyncio.Event()

    def subscribe(self, topic: str, queue: EventQueue) -> None:
        self._queues_by_topic.setdefault(topic, set()).add(queue)

    def unsubscribe(self, topic: str, queue: EventQueue) -> None:
        if remaining_queues := self._queues_by_topic.pop(topic, set()) - {queue}:
            self._queues_by_topic[topic] = remaining_queues

    async def wait_until_connected(self) -> None:
        await self._is_connected.wait()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.warning("Event listener has no database connection: %s", error)
            self._is_connected.clear()
            for queues in self._queues_by_topic.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection only receives, so without probes it would not notice a dead peer.
            keepalives_idle=30,
            keepalives_interval=5,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL_NAME}")
            self._is_connected.set()
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for queue in self._queues_by_topic.get(notification.topic, ()):
                    queue.put_nowait(notification.event)
