"""The Celery application, its schedule, and enqueueing that waits for the commit."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError
from redis import RedisError

from saywell.config import Settings
from saywell.database import run_after_commit
from saywell.extensions import REDIS_TIMEOUT_SEC

logger = logging.getLogger(__name__)

TASK_TIME_LIMIT_SEC = 600

# Periodic task name -> interval in seconds.
PERIODIC_TASKS: dict[str, int] = {
    "saywell.auth.tasks.revoke_apple_tokens": 300,
    "saywell.billing.tasks.recheck_purchases": 60,
    "saywell.billing.tasks.recheck_refunded_purchases": 3600,
    "saywell.moderation.tasks.send_moderator_alerts": 60,
    "saywell.reflections.deletion.expire_deletion_markers": 300,
    "saywell.takes.tasks.expire_unpublished_audio": 600,
    "saywell.takes.tasks.purge_deleted_audio": 60,
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, set_as_current=False)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            "socket_timeout": 5,  # Above the worker's one-second blocking pop.
            # With emulation, Celery 5.7's worker exits if Redis fails while a message awaits its
            # acknowledgement. A periodic task finds the work of a lost message in PostgreSQL.
            "ack_emulation": False,
            "max_retries": 0,  # A publisher fails at once instead of blocking its request.
        },
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        task_time_limit=TASK_TIME_LIMIT_SEC,
        worker_hijack_root_logger=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        beat_schedule={
            name: {"task": name, "schedule": interval_sec, "options": {"expires": interval_sec}}
            for name, interval_sec in PERIODIC_TASKS.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_after_commit(task: "Task[..., Any]", *args: str) -> None:
    """Send `task` once the current transaction commits.

    A broker outage is logged and loses the message. Work that must happen therefore also
    needs a row, written in this transaction, that a periodic task picks up.
    """

    def enqueue_task() -> None:
        try:
            task.apply_async(args, retry=False)
        except (OperationalError, RedisError):
            logger.warning("Broker unavailable; task %s was not enqueued", task.name)

    run_after_commit(enqueue_task)
