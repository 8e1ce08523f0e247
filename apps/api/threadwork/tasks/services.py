from copy import copy
from datetime import UTC, time
from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.cards import post_card, rename_card
from threadwork.chat.models import Message
from threadwork.chat.notifications import notify_posted
from threadwork.checklists.subtasks import rename_subtasks
from threadwork.core.errors import InvalidFieldError
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item, lock_session
from threadwork.tasks import notifications
from threadwork.tasks.approvals import apply_approval_rules, apply_decision
from threadwork.tasks.board_order import assign_board_order
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.tasks.models import Section, Task, TaskStatus


def create_task(
    *,
    user: User,
    session_id: UUID,
    task_id: UUID | None = None,
    source_message_id: UUID | None = None,
    board_order: float | None = None,
    **fields: Any,
) -> Task:
    """Create a task and post its card. `fields` are those of `TaskFieldsSerializer`."""
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Task, task_id):
            return existing
        write.require_full_session()
        task = Task(id=task_id or uuid4(), creator=user)
        if source_message_id is not None:
            task.source_message = write.get_related("sourceMessageId", Message, source_message_id)
        original = _apply_fields(write, task, fields)
        assign_board_order(write, task, board_order)

        card = post_card(write, task, preview=task.title, reply_to=task.source_message)
        update_discussion_counts(write, reply=card)
        notified_ids = notifications.notify_roles(write, previous=original, task=task)
        notify_posted(write, [card], notified_ids=notified_ids)
        return task


def update_task(
    *,
    user: User,
    task_id: UUID,
    board_order: float | None = None,
    previous: Values | None = None,
    **fields: Any,
) -> Task:
    """Change only the given fields. A new status without `board_order` puts the task first."""
    with lock_item(user, Task, task_id, Level.EDIT) as (write, task):
        check_edit_conflicts(task, fields, previous)
        original = _apply_fields(write, task, fields)
        if board_order is not None or task.status != original.status:
            assign_board_order(write, task, board_order)
        write.save_item(task)
        if task.title != original.title:
            rename_card(write, message_id=task.message_id, preview=task.title)
            rename_subtasks(write, task)
            notifications.refresh_feeds(task)
        notifications.notify_change(write, previous=original, task=task)
        return task


def decide_approval(
    *,
    user: User,
    task_id: UUID,
    approval: str,
    reason: str = "",
    content_version: int | None = None,
) -> Task:
    with lock_item(user, Task, task_id, Level.COMMENT) as (write, task):
        previous_status = task.status
        apply_decision(
            task, user_id=user.id, approval=approval, reason=reason, content_version=content_version
        )
        if task.status != previous_status:
            assign_board_order(write, task, None)
        write.save_item(task)
        notifications.notify_decision(write, task)
        return task


def _apply_fields(write: SessionWrite, task: Task, fields: dict[str, Any]) -> Task:
    """Validate `fields` and set them on `task`, unsaved. Returns a copy of its previous state."""
    if section_id := fields.get("section_id"):
        write.get_related("sectionId", Section, section_id)
    if assignee_id := fields.get("assignee_id"):
        write.require_user_levels("assigneeId", [assignee_id])
    if approver_id := fields.get("approver_id"):
        write.require_user_levels("approverId", [approver_id], Level.COMMENT)

    previous = copy(task)
    for name, value in fields.items():
        setattr(task, name, value)
    _validate_due_date(task)
    if task.due_all_day != previous.due_all_day:
        # A date and an instant can share one `due_at`, so the reminder job cannot see this change.
        task.reminded_due_at = None
    if (task.title, task.description) != (previous.title, previous.description):
        task.content_version += 1
    apply_approval_rules(write, previous=previous, task=task)
    if task.status != previous.status:
        is_completed = task.status == TaskStatus.COMPLETED
        task.completed_at = timezone.now() if is_completed else None
        task.status_before_completion = previous.status if is_completed else None
    return previous


def _validate_due_date(task: Task) -> None:
    if task.due_at is None:
        task.due_all_day = False
    elif task.due_all_day and task.due_at.astimezone(UTC).time() != time.min:
        # Truncating would give the wrong day for a local midnight east of UTC.
        message = "A due date without a time must be sent as midnight UTC of that day."
        raise InvalidFieldError("dueAt", message)
