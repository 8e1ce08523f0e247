from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL

from threadwork.chat.models import Message, MessageKind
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


def list_discussed_tasks(
    write: SessionWrite, message_ids: Collection[UUID | None]
) -> QuerySet[Task]:
    """The tasks, trashed ones included, from whose cards any of `message_ids` descends."""
    ancestor_ids = RawSQL(_ANCESTOR_IDS_SQL, [list(message_ids)])  # noqa: S611
    return Task.with_trash.filter(session=write.session, message__in=ancestor_ids)


def update_reply_count(write: SessionWrite, *, reply: Message) -> None:
    """Recount a task's discussion if `reply`, just posted or deleted, replies to its card."""
    card = reply.reply_to
    if card is None or card.kind != MessageKind.TASK_CARD:
        return
    task = Task.objects.filter(message=card).first()
    if task is not None:
        task.reply_count = count_replies(card)
        write.save_item(task)


def count_replies(card: Message) -> int:
    return card.replies.filter(deleted=False).count()
