from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from threadwork.core import limits
from threadwork.core.pruning import delete_in_batches
from threadwork.core.scheduling import run_every
from threadwork.transfers.importing.execution import run_import
from threadwork.transfers.importing.undo import run_undo
from threadwork.transfers.models import ACTIVE_STATES, EDITABLE_STATES, Import

# A job that is running updates its import more often than this.
STALL_TIMEOUT = timedelta(minutes=1)


@shared_task
def run_import_job(import_id: str) -> None:
    """Each function acts only on an import in its own state."""
    run_import(UUID(import_id))
    run_undo(UUID(import_id))


@run_every(timedelta(minutes=1))
def resume_stalled_imports() -> None:
    """Recovers each import and undo whose job was lost or interrupted."""
    stalled = Import.objects.filter(
        state__in=ACTIVE_STATES, updated_at__lt=timezone.now() - STALL_TIMEOUT
    )
    for import_id in list(stalled.values_list("id", flat=True)):
        run_import_job.delay(str(import_id))


@run_every(timedelta(hours=1))
def delete_expired_imports() -> None:
    now = timezone.now()
    preview_cutoff = now - timedelta(hours=limits.IMPORT_PREVIEW_HOURS)
    delete_in_batches(
        Import.objects.filter(state__in=EDITABLE_STATES, updated_at__lt=preview_cutoff)
    )
    delete_in_batches(
        Import.objects.filter(updated_at__lt=now - timedelta(days=limits.IMPORT_DAYS))
    )
