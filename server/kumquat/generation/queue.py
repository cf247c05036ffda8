import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

GENERATE_ENTRY_TASK_NAME = "generate_entry"


class JobQueue(Protocol):
    def enqueue_job(self, entry_id: UUID) -> None:
        """Tell a worker about the committed job of `entry_id`."""


class CeleryJobQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue_job(self, entry_id: UUID) -> None:
        try:
            self._celery_app.send_task(GENERATE_ENTRY_TASK_NAME, [str(entry_id)])
        except OperationalError as error:
            # The job is stored, so beat enqueues it again once its lease expires.
            logger.error("Cannot enqueue the job of entry %s: %s", entry_id, error)
