from typing import Any
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.chat.cards import post_card, rename_card
from threadwork.chat.models import Message
from threadwork.chat.notifications import notify_posted
from threadwork.checklists.subtasks import list_subtask_checklists, rename_subtasks
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item, lock_session
from threadwork.tasks import notifications
from threadwork.tasks.approvals import apply_decision
from threadwork.tasks.board_order import assign_board_order
from threadwork.tasks.copies import build_copy, save_copies
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.tasks.edits import apply_fields, require_sections
from threadwork.tasks.models import Task
from threadwork.tasks.repeats import create_next_occurrences
from threadwork.tasks.saving import save_edits
from threadwork.tasks.selections import TaskChanges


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
        require_sections(write, [fields])
        apply_fields(write, task, fields)
        assign_board_order(write, task, board_order)
        create_next_occurrences(write, [task])

        card = post_card(write, task, preview=task.title, reply_to=task.source_message)
        update_discussion_counts(write, reply=card)
        notified_ids = notifications.notify_creations(write, [task])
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
        require_sections(write, [fields])
        edit = apply_fields(write, task, fields)
        edit.requested_order = board_order
        save_edits(write, [edit])
        if edit.has_changed("title"):
            rename_card(write, message_id=task.message_id, preview=task.title)
            rename_subtasks(write, task)
            notifications.refresh_feeds([task])
        notifications.notify_edits([write], [edit])
        return task


def duplicate_task(*, user: User, task_id: UUID, copy_id: UUID | None = None) -> TaskChanges:
    with lock_item(user, Task, task_id, Level.EDIT) as (write, original):
        task = write.find_existing_by_id(Task, copy_id)
        if task is None:
            task = build_copy(original, id=copy_id or uuid4(), creator_id=user.id)
            save_copies(write, {original.id: task})
            notified_ids = notifications.notify_creations(write, [task])
            notify_posted(write, [task.message], notified_ids=notified_ids)
        return TaskChanges(tasks=[task], checklists=list(list_subtask_checklists([task])))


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
