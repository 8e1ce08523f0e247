"""A task's discussion is every reply that descends from its card. The task stores its counts."""

from collections.abc import Collection
from uuid import UUID

from django.db import connection
from django.db.models import IntegerField, QuerySet
from django.db.models.expressions import RawSQL

from threadwork.chat.models import Message
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task

# The ORM has no recursive queries.
_ANCESTOR_IDS_SQL = """
    WITH RECURSIVE ancestor (id) AS (
        SELECT reply_to_id FROM chat_message WHERE id = ANY(%s)
        UNION
        SELECT message.reply_to_id FROM chat_message message JOIN ancestor USING (id)
    )
    SELECT id FROM ancestor
"""
# OFFSET 0 keeps the subquery an index lookup. A join can scan every reply once per nesting level.
_DESCENDANTS_SQL = """
    WITH RECURSIVE descendant (card_id, id, deleted) AS (
        SELECT reply_to_id, id, deleted FROM chat_message WHERE reply_to_id = ANY(%s)
        UNION
        SELECT descendant.card_id, reply.id, reply.deleted
        FROM descendant, LATERAL (
            SELECT id, deleted FROM chat_message WHERE reply_to_id = descendant.id OFFSET 0
        ) reply
    )
"""
_DESCENDANT_IDS_SQL = _DESCENDANTS_SQL + "SELECT id FROM descendant"  # noqa: S608
# Counts the files that `FileItem.objects` returns.
_COUNTS_SQL = f"""
    {_DESCENDANTS_SQL}
    SELECT card_id, count(*), count(file.id) FILTER (WHERE folder.trash_entry_id IS NULL)
    FROM descendant
    LEFT JOIN files_fileitem file ON file.message_id = descendant.id AND file.trash_entry_id IS NULL
    LEFT JOIN files_folder folder ON folder.id = file.folder_id
    WHERE NOT descendant.deleted
    GROUP BY card_id
"""  # noqa: S608


def list_discussed_tasks(
    write: SessionWrite, message_ids: Collection[UUID | None]
) -> QuerySet[Task]:
    """The tasks, trashed ones included, from whose cards any of `message_ids` descends."""
    ancestor_ids = RawSQL(_ANCESTOR_IDS_SQL, [list(message_ids)])  # noqa: S611
    return Task.with_trash.filter(session=write.session, message__in=ancestor_ids)


def select_discussion_ids(task: Task) -> RawSQL:
    """The ids of the messages in the discussion of `task`, for an `__in` filter."""
    return RawSQL(_DESCENDANT_IDS_SQL, [[task.message_id]])  # noqa: S611


def update_discussion_counts(write: SessionWrite, *, reply: Message | None) -> None:
    """Call after `reply` or its file was posted, deleted or restored."""
    if reply is not None and reply.reply_to_id is not None:
        tasks = list_discussed_tasks(write, [reply.id]).filter(trash_entry=None)
        write.save_items(assign_discussion_counts(list(tasks)))


def update_attachment_counts(write: SessionWrite, *, message_ids: Collection[UUID]) -> None:
    """`update_discussion_counts` as a bulk write, for the files of any number of tasks."""
    if not message_ids:
        return
    tasks = list(list_discussed_tasks(write, message_ids).filter(trash_entry=None))
    counts = {task.id: task.attachment_count for task in assign_discussion_counts(tasks)}
    write.update_items(
        Task.objects.filter(IsAnyOf("id", counts)),
        attachment_count=ValueById("id", counts, IntegerField()),
    )


def assign_discussion_counts(tasks: Collection[Task]) -> list[Task]:
    """Set `reply_count` and `attachment_count`, unsaved. Returns the tasks that this changed."""
    if not tasks:
        return []
    with connection.cursor() as cursor:
        cursor.execute(_COUNTS_SQL, [[task.message_id for task in tasks]])
        counts_by_card = {row[0]: row[1:] for row in cursor.fetchall()}
    changed_tasks = []
    for task in tasks:
        counts = counts_by_card.get(task.message_id, (0, 0))
        if counts != (task.reply_count, task.attachment_count):
            task.reply_count, task.attachment_count = counts
            changed_tasks.append(task)
    return changed_tasks
