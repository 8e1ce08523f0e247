from datetime import timedelta

from django.utils import timezone

from threadwork.core.scheduling import run_every
from threadwork.events.reminders import create_event_reminders


@run_every(timedelta(minutes=1))
def send_event_reminders() -> None:
    create_event_reminders(now=timezone.now())
