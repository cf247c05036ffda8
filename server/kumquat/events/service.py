"""Publishes events through PostgreSQL's NOTIFY, which delivers them on commit."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kumquat.events.schemas import Event

CHANNEL_NAME = "kumquat_events"


class Notification(BaseModel):
    topic: str
    event: Event


def build_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_entry_topic(entry_id: UUID) -> str:
    return f"entry:{entry_id}"


def publish_event(session: Session, topic: str, event: Event) -> None:
    payload = Notification(topic=topic, event=event).model_dump_json()
    session.execute(select(func.pg_notify(CHANNEL_NAME, payload)))
