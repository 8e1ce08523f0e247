"""A task's attachments are the files whose messages descend from its card."""

from collections.abc import Collection
from copy import copy
from uuid import UUID

from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import apply_approval_rules, reset_approvals
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_change
from threadwork.tasks.replies import list_discussed_tasks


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
            notified_ids |= notify_change(write, previous=previous, task=task)
        else:
            # Unpublished, but a restore must not bring back the outdated approval.
            trashed_tasks = Task.with_trash.filter(id=task.id)
            write.update_items(trashed_tasks, content_version=task.content_version + 1)
            reset_approvals(write, trashed_tasks)
    return notified_ids
