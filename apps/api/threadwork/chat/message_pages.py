"""A page of messages with the items of its cards."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Subquery

from threadwork.accounts.models import User
from threadwork.chat.mentions import get_mention_filter
from threadwork.chat.models import Message, MessageKind
from threadwork.chat.selectors import attach_quotes
from threadwork.chat.serializers import MessageSerializer
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.sessions.access import get_item, require_access
from threadwork.sessions.items import ItemType, list_card_types
from threadwork.tasks.discussions import select_discussion_ids
from threadwork.tasks.models import Task


@dataclass
class MessagePage:
    # Rows of `select_rows`, in which `reply_to` is the quoted message.
    results: list[Any]
    next_cursor: str | None
    # The items of the cards, by `ItemType.list_name`.
    items: dict[str, list[Any]]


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
    require_access(user, session_id)
    is_in_chat = Q(sequence__gt=0)
    # A client that follows a link to an imported comment needs it, to find its task.
    is_listed = is_in_chat if around is None else is_in_chat | Q(id=around)
    messages = Message.objects.filter(is_listed, session=session_id)
    if after_revision is not None:
        messages = messages.filter(revision__gt=after_revision)

    if cursor is not None:
        messages = messages.filter(sequence__lt=int(cursor))
    elif around is not None:
        target = Message.objects.filter(session=session_id, id=around).values("sequence")
        messages = messages.filter(sequence__lte=Subquery(target) + (limit - 1) // 2)
    elif after_sequence is not None:
        messages = messages.filter(sequence__range=(after_sequence + 1, after_sequence + limit))
    elif before_sequence is not None:
        messages = messages.filter(sequence__lt=before_sequence)

    rows = list(select_rows(messages, MessageSerializer).order_by("-sequence")[: limit + 1])
    if around is not None and not rows:
        raise NotFoundError()
    results = rows[:limit]
    next_cursor = str(results[-1].sequence) if len(rows) > limit else None
    return _create_message_page(results, next_cursor)


def list_mentions(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    require_access(user, session_id)
    mentions = Message.objects.filter(get_mention_filter(user.id), session=session_id)
    return _paginate_messages(mentions, limit, cursor)


def list_pins(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    require_access(user, session_id)
    pins = Message.objects.filter(session=session_id, pinned_at__isnull=False)
    return _paginate_messages(pins, limit, cursor)


def list_replies(
    *, user: User, message_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    message = get_item(user, Message.objects.all(), message_id)
    return _paginate_messages(Message.objects.filter(reply_to=message), limit, cursor)


def list_discussion(
    *, user: User, task_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    task = get_item(user, Task.objects.all(), task_id)
    replies = Message.objects.filter(id__in=select_discussion_ids(task))
    return _paginate_messages(replies, limit, cursor)


def _paginate_messages(messages: QuerySet[Message], limit: int, cursor: str | None) -> MessagePage:
    rows = select_rows(messages, MessageSerializer)
    page = paginate_queryset(rows, ordering=["-sequence"], limit=limit, cursor=cursor)
    return _create_message_page(page.results, page.next_cursor)


def _create_message_page(messages: list[Any], next_cursor: str | None) -> MessagePage:
    """Add the quotes, the cards' items and the tasks made from the rows in `messages`."""
    items = {
        card_type.list_name: _list_card_items(card_type, messages)
        for card_type in list_card_types()
    }
    return MessagePage(attach_quotes(messages), next_cursor, items)


def _list_card_items(card_type: ItemType, messages: list[Any]) -> list[Any]:
    ref_ids = [card.ref_id for card in messages if card.kind == card_type.card_kind and card.ref_id]
    is_included = Q(IsAnyOf("id", ref_ids))
    if card_type.card_kind == MessageKind.TASK_CARD:
        is_included |= Q(IsAnyOf("source_message", [message.id for message in messages]))
    elif not ref_ids:
        return []
    return list(card_type.queryset.filter(is_included))
