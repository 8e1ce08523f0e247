"""Runs a confirmed import in one transaction, so it applies everything or nothing, once."""

import logging
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from threadwork.core.advisory_locks import try_advisory_lock
from threadwork.core.errors import ApplicationError
from threadwork.transfers.importing.corrections import load_corrections
from threadwork.transfers.importing.insertion import insert_plan
from threadwork.transfers.importing.plans import build_plan
from threadwork.transfers.importing.progress import open_progress_reporter
from threadwork.transfers.importing.selectors import load_document
from threadwork.transfers.importing.targets import load_target
from threadwork.transfers.models import Import, ImportContent, ImportState

logger = logging.getLogger(__name__)

# Ends the retries of an import whose worker dies each time.
MAX_ATTEMPT_COUNT = 3
_FAILURE_MESSAGE = "Something went wrong on our side, and nothing was imported. Try again."


def run_import(import_id: UUID) -> None:
    """Does nothing if the import has ended, or while another worker runs it."""
    running = Import.objects.filter(id=import_id, state=ImportState.RUNNING)
    running.update(attempt_count=F("attempt_count") + 1, updated_at=timezone.now())
    with transaction.atomic():
        # Not a row lock, which would block the progress updates.
        if not try_advisory_lock(f"threadwork.import.{import_id}"):
            return
        task_import = running.select_related("user").first()
        if task_import is not None and (error := _attempt_import(task_import)):
            running.update(state=ImportState.FAILED, error=error, updated_at=timezone.now())


def _attempt_import(task_import: Import) -> str | None:
    """Returns the message for the user if it failed."""
    if task_import.attempt_count > MAX_ATTEMPT_COUNT:
        return _FAILURE_MESSAGE
    try:
        _apply_import(task_import)
    except ApplicationError as error:
        return error.message
    except Exception:
        logger.exception("The import with id=%s failed", task_import.id)
        return _FAILURE_MESSAGE
    return None


@transaction.atomic
def _apply_import(task_import: Import) -> None:
    plan = build_plan(
        load_document(task_import),
        load_corrections(task_import.corrections),
        load_target(task_import),
        file_name=task_import.file_name,
    )
    if plan.blocker:
        raise ApplicationError(plan.blocker)
    task_import.preview = plan.build_preview()
    with open_progress_reporter(task_import.id) as report_progress:
        insert_plan(task_import, plan, report_progress)
    ImportContent.objects.filter(task_import=task_import).delete()
    task_import.state, task_import.progress = ImportState.DONE, 100
    task_import.updated_at = timezone.now()
    task_import.save(force_update=True)
