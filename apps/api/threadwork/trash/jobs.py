from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from threadwork.core.expressions import IsAnyOf
from threadwork.core.scheduling import enqueue_job, run_every
from threadwork.files.folder_contents import trash_remaining_files
from threadwork.trash.erasure import erase_next_batch
from threadwork.trash.models import RETENTION_PERIOD, TrashEntry


def start_erasure(entries: QuerySet[TrashEntry]) -> None:
    """Make `entries` unrestorable now, and erase them after the commit."""
    entry_ids = list(entries.filter(is_erasing=False).values_list("id", flat=True))
    TrashEntry.objects.filter(IsAnyOf("id", entry_ids)).update(is_erasing=True)
    if entry_ids:
        enqueue_job(erase_trash_entries, entry_ids)


@shared_task
def erase_trash_entries(entry_ids: list[UUID]) -> None:
    """One job per entry, enqueued here so that a request enqueues only one."""
    for entry_id in entry_ids:
        erase_trash_entry.delay(str(entry_id))


@shared_task
def erase_trash_entry(entry_id: str) -> None:
    # A file that is not yet in the entry would outlive its folder, at the top level.
    trash_remaining_files(UUID(entry_id))
    while erase_next_batch(UUID(entry_id)):
        pass


@run_every(timedelta(minutes=10))
def erase_expired_trash() -> None:
    """Also resumes each erasure whose job was lost or interrupted."""
    expired = TrashEntry.objects.filter(created_at__lte=timezone.now() - RETENTION_PERIOD)
    expired.filter(is_erasing=False, is_restoring=False).update(is_erasing=True)
    erasing_entries = TrashEntry.objects.filter(is_erasing=True)
    erase_trash_entries(list(erasing_entries.values_list("id", flat=True)))
