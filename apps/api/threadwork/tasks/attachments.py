"""A task's attachments are the files whose messages descend from its card."""

from collections.abc import Collection
from copy import copy
from uuid import UUID

from django.db.models import F, QuerySet

from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import apply_approval_rules, reset_approvals
from threadwork.tasks.discussions import list_discussed_tasks
from threadwork.tasks.edits import TaskEdit
from threadwork.tasks.models import Approval, Task
from threadwork.tasks.notifications import notify_approvers, notify_edits, withdraw_reset_approvals


def record_attachment_change(
    write: SessionWrite, *, message_ids: Collection[UUID | None]
) -> set[UUID]:
    """Call when the files of `message_ids` are posted, renamed, removed or restored.

    Advances `content_version` of each task that they are attached to, which resets its approval.
    Returns the ids of the users whom that notified.
    """
    notified_ids: set[UUID] = set()
    for task in list_discussed_tasks(write, message_ids):
        if task.trash_entry_id is None:
            previous = copy(task)
            task.content_version += 1
            apply_approval_rules(write, previous=previous, task=task)
            write.save_item(task)
            notified_ids |= notify_edits([write], [TaskEdit(previous, task)])
        else:
            # Unpublished, but a restore must not bring back the outdated approval.
            _advance_content_versions(write, Task.with_trash.filter(id=task.id))
    return notified_ids


def record_attachment_changes(write: SessionWrite, *, message_ids: Collection[UUID]) -> None:
    """`record_attachment_change` as a bulk write, for files of any number of tasks."""
    tasks = list(list_discussed_tasks(write, message_ids))
    if not tasks:
        return
    approved_ids = [task.id for task in tasks if task.approval == Approval.APPROVED]
    task_ids = [task.id for task in tasks]
    _advance_content_versions(write, Task.with_trash.filter(IsAnyOf("id", task_ids)))
    previously_approved = Task.objects.filter(IsAnyOf("id", approved_ids))
    withdraw_reset_approvals(previously_approved)
    notify_approvers(previously_approved.exclude(approver=write.actor_id))


def _advance_content_versions(write: SessionWrite, tasks: QuerySet[Task]) -> None:
    write.update_items(tasks, content_version=F("content_version") + 1)
    reset_approvals(write, tasks)
