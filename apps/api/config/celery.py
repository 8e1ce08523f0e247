import os

from celery import Celery
from celery.signals import worker_process_init

from config.garbage_collection import tune_garbage_collector

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("threadwork")
# The current app is thread-local, and views run in threads of their own.
app.set_default()
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks(related_name="jobs")


@worker_process_init.connect
def prepare_worker_process(**_: object) -> None:
    tune_garbage_collector()
