from datetime import timedelta

from django.utils import timezone

from threadwork.core.scheduling import run_every
from threadwork.tasks.reminders import create_due_reminders


@run_every(timedelta(minutes=1))
def send_due_reminders() -> None:
    create_due_reminders(now=timezone.now())
