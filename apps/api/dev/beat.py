import time
from threading import Thread

from celery.beat import Scheduler
from django.db import close_old_connections

from config import celery_app


def start_beat() -> None:
    """Run Celery's schedule in a thread. Jobs are eager, so they run in that thread too."""
    celery_app.loader.import_default_modules()
    Thread(target=_run_schedule, name="beat", daemon=True).start()


def _run_schedule() -> None:
    scheduler = Scheduler(celery_app)
    while True:
        delay_seconds = scheduler.tick()
        close_old_connections()
        time.sleep(max(delay_seconds, 0))
