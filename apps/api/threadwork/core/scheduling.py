from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from django.conf import settings
from django.db import transaction
from kombu import Producer

from threadwork.core.redis import call_redis

Job = Callable[[], None]


def run_every(interval: timedelta) -> Callable[[Job], Job]:
    """Declare a periodic job in an app's `jobs.py`. The job must be safe to run twice."""

    def register_job(function: Job) -> Job:
        task = shared_task(function)
        seconds = interval.total_seconds()
        # With `expires`, runs do not accumulate in the queue while no worker is running.
        current_app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
        return function

    return register_job


def enqueue_job(task: "Task[Any, Any]", *arguments: object) -> None:
    """Enqueue `task` after commit. It is dropped while Redis fails: a periodic job must recover it.

    `task.delay` would block the request for as long as Redis hangs.
    """

    def publish_task() -> None:
        options = {**settings.REDIS_OPTIONS, "max_retries": 0}
        with current_app.connection_for_write(transport_options=options) as connection:
            task.apply_async(arguments, producer=Producer(connection), retry=False)

    transaction.on_commit(lambda: call_redis(publish_task), robust=True)
