"""A task's attachments are the files whose messages descend from its card."""

from collections.abc import Collection
from copy import copy
from uuid import UUID

from django.db.models.expressions import RawSQL

from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import apply_approval_rules, reset_approvals
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_change

# The ORM has no recursive queries.
_ANCESTOR_IDS_SQL = """
    WITH RECURSIVE ancestor (id) AS (
        SELECT reply_to_id FROM chat_message WHERE id = ANY(%s)
        UNION
        SELECT message.reply_to_id FROM chat_message message JOIN ancestor USING (id)
    )
    SELECT id FROM ancestor
"""


def record_attachment_change(write: SessionWrite, *, message_ids: Collection[UUID | None]) -> None:
    """Call when the files of `message_ids` are posted, renamed, removed or restored.

    Advances `content_version` of each task that they are attached to, which resets its approval.
    """
    ancestor_ids = RawSQL(_ANCESTOR_IDS_SQL, [list(message_ids)])  # noqa: S611
    for task in Task.with_trash.filter(session=write.session, message__in=ancestor_ids):
        if task.trash_entry_id is None:
            previous = copy(task)
            task.content_version += 1
            apply_approval_rules(write, previous=previous, task=task)
            write.save_item(task)
            notify_change(write, previous=previous, task=task)
        else:
            # Unpublished, but a restore must not bring back the outdated approval.
            trashed_tasks = Task.with_trash.filter(id=task.id)
            write.update_items(trashed_tasks, content_version=task.content_version + 1)
            reset_approvals(write, trashed_tasks)
