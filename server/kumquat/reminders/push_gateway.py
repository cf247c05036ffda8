from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from kumquat.events.schemas import CancelReminderEvent, ScheduleReminderEvent
from kumquat.events.service import build_user_topic, publish_event


class PushGateway(Protocol):
    def schedule_reminder(self, user_id: UUID, at: datetime) -> None: ...

    def cancel_reminder(self, user_id: UUID) -> None: ...


class WebSocketPushGateway:
    """Reaches the learner's connected devices, once the transaction of `session` commits."""

    def __init__(self, session: Session) -> None:
        self._session = session

    def schedule_reminder(self, user_id: UUID, at: datetime) -> None:
        publish_event(self._session, build_user_topic(user_id), ScheduleReminderEvent(at=at))

    def cancel_reminder(self, user_id: UUID) -> None:
        publish_event(self._session, build_user_topic(user_id), CancelReminderEvent())
