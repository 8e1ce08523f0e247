from collections.abc import Callable
from datetime import timedelta

from celery import current_app, shared_task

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
