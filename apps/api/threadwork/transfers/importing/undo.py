"""Moves an import's tasks to the trash, in batches that each release the session lock."""

from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from threadwork.chat.services import post_system_message
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.tasks.deletion import trash_tasks
from threadwork.tasks.models import Section, Task
from threadwork.tasks.notifications import remove_notifications
from threadwork.transfers.models import Import, ImportState


def run_undo(import_id: UUID) -> None:
    """A rerun resumes. Without Edit access it stops, and the import is `done` with an `error`."""
    undoing = Import.objects.filter(id=import_id, state=ImportState.UNDOING)
    task_import = undoing.select_related("user").first()
    if task_import is None:
        return
    task_ids, session_id = task_import.task_ids, task_import.get_session_id()
    try:
        for start in range(0, len(task_ids), limits.BULK_TASKS):
            with lock_session(task_import.user, session_id, Level.EDIT) as write:
                if not undoing.update(
                    progress=100 * start // len(task_ids), updated_at=timezone.now()
                ):
                    return
                _remove_imported_tasks(write, task_ids[start : start + limits.BULK_TASKS])
        with lock_session(task_import.user, session_id, Level.EDIT) as write:
            if undoing.update(state=ImportState.UNDONE, progress=100, task_ids=[]):
                _delete_empty_sections(write, task_import.section_ids)
                post_system_message(write, phrase="undid an import")
    except ApplicationError as error:
        undoing.update(state=ImportState.DONE, progress=100, error=error.message)


def _remove_imported_tasks(write: SessionWrite, task_ids: list[UUID]) -> None:
    """Notifies nobody. A task that was moved to another session stays there."""
    tasks = list(Task.objects.filter(IsAnyOf("id", task_ids), session=write.session))
    if tasks:
        remove_notifications(tasks)
        trash_tasks(write, tasks)


def _delete_empty_sections(write: SessionWrite, section_ids: list[UUID]) -> None:
    has_tasks = Exists(Task.objects.filter(section=OuterRef("id")))
    write.delete_items(Section.objects.filter(IsAnyOf("id", section_ids), ~has_tasks))
