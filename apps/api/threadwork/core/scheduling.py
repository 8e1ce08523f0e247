from collections.abc import Callable
from datetime import timedelta

from celery import current_app, shared_task


def run_every(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Declare a periodic job in an app's `jobs.py`. The job must be safe to run twice."""

    def register_job(function: Callable[[], None]) -> Callable[[], None]:
        job = shared_task(function)
        current_app.add_periodic_task(
            interval, job.s(), name=job.name, expires=interval.total_seconds()
        )
        return function

    return register_job
