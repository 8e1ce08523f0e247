"""A page of messages with the items of its cards, in three statements."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import JSONObject

from threadwork.accounts.models import User
from threadwork.chat.models import HAS_MENTIONS, Message, MessageKind
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core.compiled_queries import compile_model_query
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import paginate
from threadwork.events.models import Event
from threadwork.files.models import FileItem
from threadwork.sessions.access import get_item, get_session
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task


@dataclass
class MessagePage:
    results: list[Message]
    next_cursor: str | None
    tasks: list[Task] = field(default_factory=list)
    events: list[Event] = field(default_factory=list)
    checklists: list[Checklist] = field(default_factory=list)
    files: list[FileItem] = field(default_factory=list)


def list_messages(
    *,
    user: User,
    session_id: UUID,
    limit: int = 50,
    cursor: str | None = None,
    before_sequence: int | None = None,
    after_sequence: int | None = None,
    around: UUID | None = None,
    after_revision: int | None = None,
) -> MessagePage:
    """`next_cursor` continues toward older messages."""
    session = get_session(user, session_id)
    if around is None and after_sequence is None and after_revision is None:
        return _list_page_before(session, int(cursor) if cursor else before_sequence, limit)

    messages = Message.objects.filter(session=session)
    if after_revision is not None:
        messages = messages.filter(revision__gt=after_revision)

    if cursor is not None:
        messages = messages.filter(sequence__lt=int(cursor))
    elif around is not None:
        target = Message.objects.filter(session=session, id=around).values("sequence")
        messages = messages.filter(sequence__lte=Subquery(target) + (limit - 1) // 2)
    elif after_sequence is not None:
        messages = messages.filter(sequence__range=(after_sequence + 1, after_sequence + limit))
    elif before_sequence is not None:
        messages = messages.filter(sequence__lt=before_sequence)

    rows = list(messages.select_related("reply_to").order_by("-sequence")[: limit + 1])
    if around is not None and not rows:
        raise NotFoundError()
    results = rows[:limit]
    next_cursor = str(results[-1].sequence) if len(rows) > limit else None
    return create_message_page(results, next_cursor)


@compile_model_query
def _select_range(session_id: Any, start: Any, end: Any) -> QuerySet[Message]:
    messages = Message.objects.filter(session=session_id, sequence__gte=start, sequence__lt=end)
    return messages.select_related("reply_to").order_by("-sequence")


def _list_page_before(session: Session, before_sequence: int | None, limit: int) -> MessagePage:
    """The page of an ordinary scroll. Sequences have no gaps, so its bounds are known."""
    end = session.last_sequence + 1
    if before_sequence is not None:
        end = min(end, before_sequence)
    start = end - limit
    messages = _select_range(session_id=session.id, start=start, end=end)
    return create_message_page(messages, str(start) if start > 1 else None)


def list_mentions(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    session = get_session(user, session_id)
    mentions = Message.objects.filter(HAS_MENTIONS, session=session, mentions__contains=[user.id])
    return _paginate_messages(mentions, limit, cursor)


def list_pins(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    session = get_session(user, session_id)
    pins = Message.objects.filter(session=session, pinned_at__isnull=False)
    return _paginate_messages(pins, limit, cursor)


def list_replies(
    *, user: User, message_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    message = get_item(user, Message.objects.all(), message_id)
    return _paginate_messages(Message.objects.filter(reply_to=message), limit, cursor)


def _paginate_messages(messages: QuerySet[Message], limit: int, cursor: str | None) -> MessagePage:
    rows = messages.select_related("reply_to")
    page = paginate(rows, ordering=["-sequence"], limit=limit, cursor=cursor)
    return create_message_page(page.results, page.next_cursor)


@compile_model_query
def _select_tasks_made_from(message_ids: Any) -> QuerySet[Task]:
    # A task's card replies to its source message, and that column has an index.
    return Task.objects.filter(IsAnyOf("message__reply_to", message_ids))


@compile_model_query
def _select_cards(card_ids: Any, message_ids: Any) -> QuerySet[Message]:
    is_card = Q(IsAnyOf("id", card_ids), ref_id__isnull=False)
    is_card_of_source = Q(IsAnyOf("reply_to", message_ids), kind=MessageKind.TASK_CARD)
    item_rows = ChecklistItem.objects.filter(checklist=OuterRef("checklist")).values(
        json=JSONObject(id="id", text="text", done="done", order="order")
    )
    return (
        Message.objects.filter(is_card | is_card_of_source)
        .select_related("task", "event", "checklist", "file")
        .annotate(checklist_items=ArraySubquery(item_rows))
    )


def create_message_page(messages: list[Message], next_cursor: str | None) -> MessagePage:
    """Add the items of the cards among `messages` and the tasks made from them, in one query."""
    page = MessagePage(messages, next_cursor)
    if not messages:
        return page
    message_ids = [message.id for message in messages]
    card_ids = [message.id for message in messages if message.ref_id]
    if not card_ids:
        page.tasks = _select_tasks_made_from(message_ids=message_ids)
        return page

    cards: list[Any] = _select_cards(card_ids=card_ids, message_ids=message_ids)
    for card in cards:
        match card.kind:
            case MessageKind.TASK_CARD if hasattr(card, "task"):
                page.tasks.append(card.task)
            case MessageKind.EVENT_CARD:
                page.events.append(card.event)
            case MessageKind.CHECKLIST_CARD:
                card.checklist.loaded_items = [ChecklistItem(**row) for row in card.checklist_items]
                page.checklists.append(card.checklist)
            case MessageKind.FILE:
                page.files.append(card.file)
    return page
