"""The rules of a task's fields. `saving` stores the edits that they allow."""

from collections.abc import Iterable, Mapping
from copy import copy
from dataclasses import dataclass
from datetime import UTC, time
from typing import Any

from django.utils import timezone

from threadwork.core.errors import InvalidFieldError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import apply_approval_rules
from threadwork.tasks.models import Section, Task, TaskStatus
from threadwork.tasks.repeat_schedule import apply_repeat_rules

# Those of `TaskFieldsSerializer`, except `board_order`.
TaskFields = Mapping[str, Any]


@dataclass
class TaskEdit:
    # A copy of `task` from before the edit. For a creation, a task with default values.
    previous: Task
    task: Task
    # Without one, a new status puts the task first in its column.
    requested_order: float | None = None

    def has_changed(self, *attributes: str) -> bool:
        return any(getattr(self.previous, name) != getattr(self.task, name) for name in attributes)


def require_sections(write: SessionWrite, field_sets: Iterable[TaskFields]) -> None:
    """Call before `apply_fields`, which runs no statement."""
    section_ids = {fields["section_id"] for fields in field_sets if fields.get("section_id")}
    sections = Section.objects.filter(IsAnyOf("id", section_ids), session=write.session)
    if section_ids and sections.count() < len(section_ids):
        raise InvalidFieldError("sectionId", "That section is no longer in this session.")


def apply_fields(write: SessionWrite, task: Task, fields: TaskFields) -> TaskEdit:
    """Validate `fields` and set them on `task`, unsaved."""
    if assignee_id := fields.get("assignee_id"):
        write.require_user_levels("assigneeId", [assignee_id])
    if approver_id := fields.get("approver_id"):
        write.require_user_levels("approverId", [approver_id], Level.COMMENT)

    edit = TaskEdit(copy(task), task)
    for name, value in fields.items():
        setattr(task, name, value)
    _validate_due_date(task)
    apply_repeat_rules(previous=edit.previous, task=task)
    if edit.has_changed("due_all_day"):
        # A date and an instant can share one `due_at`, so the reminder job cannot see this change.
        task.reminded_due_at = None
    if edit.has_changed("title", "description"):
        task.content_version += 1
    apply_approval_rules(write, previous=edit.previous, task=task)
    if edit.has_changed("status"):
        is_completed = task.status == TaskStatus.COMPLETED
        task.completed_at = timezone.now() if is_completed else None
        task.status_before_completion = edit.previous.status if is_completed else None
    return edit


def _validate_due_date(task: Task) -> None:
    if task.due_at is None:
        task.due_all_day = False
    elif task.due_all_day and task.due_at.astimezone(UTC).time() != time.min:
        # Truncating would give the wrong day for a local midnight east of UTC.
        message = "A due date without a time must be sent as midnight UTC of that day."
        raise InvalidFieldError("dueAt", message)
