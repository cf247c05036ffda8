"""The Celery broker: PostgreSQL, unless KUMQUAT_BROKER_URL names Redis or RabbitMQ."""

from celery import Celery
from kombu import Queue
from sqlalchemy import func, inspect, select, text
from sqlalchemy.orm import Session

from kumquat.database import Database, build_engine_url
from kumquat.settings import DatabaseSettings

QUEUE_NAME = "kumquat"


def create_celery_app(settings: DatabaseSettings) -> Celery:
    database_url = build_engine_url(settings.database_url).render_as_string(hide_password=False)
    celery_app = Celery("kumquat", broker=settings.broker_url or f"sqla+{database_url}")
    celery_app.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_default_queue=QUEUE_NAME,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery_app


def create_broker_tables(celery_app: Celery, database: Database) -> None:
    """Set the PostgreSQL broker up under a lock, or workers that start together would collide."""
    with database.open_transaction() as session, celery_app.connection() as connection:
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext("broker_tables"))))
        Queue(QUEUE_NAME).declare(channel=connection.default_channel)


def purge_consumed_messages(session: Session) -> None:
    """Delete the rows that the PostgreSQL broker only hides once it has delivered them."""
    if inspect(session.connection()).has_table("kombu_message"):
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
