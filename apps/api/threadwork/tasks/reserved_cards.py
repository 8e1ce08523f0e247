"""A task that posts no card still has a `message_id`, so that a comment or a file can reply to it.

The card is posted under that id, directly before the first reply.
"""

from collections.abc import Iterable
from uuid import UUID, uuid4

from django.db.models import Exists, OuterRef

from threadwork.chat.cards import build_card
from threadwork.chat.models import Message
from threadwork.chat.services import append_message
from threadwork.sessions.tombstones import IdConflictError
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task

# A filter for tasks.
HAS_POSTED_CARD = Exists(Message.objects.filter(id=OuterRef("message")))


def reserve_cards(tasks: Iterable[Task]) -> None:
    for task in tasks:
        task.message_id = uuid4()


def post_reserved_card(write: SessionWrite, message_id: UUID | None) -> None:
    """Call before posting a reply to `message_id`. Does nothing unless that id is reserved."""
    if message_id is None:
        return
    task = Task.objects.filter(~HAS_POSTED_CARD, session=write.session, message=message_id).first()
    if task is not None:
        card = build_card(task, task.title)
        card.id = message_id
        append_message(write, card, author_id=task.creator_id)


def require_unreserved_id(message_id: UUID) -> None:
    if Task.with_trash.filter(message=message_id).exists():
        raise IdConflictError()
