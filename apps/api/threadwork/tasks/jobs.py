from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from threadwork.core.scheduling import run_every
from threadwork.tasks.models import Section
from threadwork.tasks.reminders import create_due_reminders
from threadwork.tasks.section_tasks import detach_remaining_tasks


@run_every(timedelta(minutes=1))
def send_due_reminders() -> None:
    create_due_reminders(now=timezone.now())


@shared_task
def finish_section_deletion(section_id: str) -> None:
    detach_remaining_tasks(UUID(section_id))


@run_every(timedelta(minutes=1))
def resume_section_deletions() -> None:
    """Recovers the jobs that were lost or interrupted."""
    for section in Section.with_deleted.filter(deleted_by__isnull=False):
        finish_section_deletion.delay(str(section.id))
