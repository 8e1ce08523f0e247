"""A page of messages with the items of its cards."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode
from uuid import UUID

import orjson
from django.db.models import Q, QuerySet, Subquery

from threadwork.accounts.models import User
from threadwork.chat.mentions import build_mention_filter
from threadwork.chat.models import Message, MessageKind
from threadwork.chat.selectors import MESSAGE_ROWS, attach_quotes
from threadwork.chat.serializers import MessagePageSerializer
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.page_cache import get_cached_page
from threadwork.core.pagination import paginate_queryset
from threadwork.core.serializers import serialize_output
from threadwork.sessions.access import get_item, get_revision, require_access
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


def render_messages(*, user: User, session_id: UUID, **query: Any) -> orjson.Fragment:
    """The JSON of `_list_messages`, which has no per-user field and names users only by id."""
    revision = get_revision(user, session_id)
    return get_cached_page(
        f"messages:{session_id}:{revision}:{urlencode(sorted(query.items()))}",
        lambda: serialize_output(MessagePageSerializer, _list_messages(session_id, **query)),
    )


def _list_messages(
    session_id: UUID,
    *,
    limit: int = 50,
    cursor: str | None = None,
    before_sequence: int | None = None,
    after_sequence: int | None = None,
    around: UUID | None = None,
    after_revision: int | None = None,
) -> MessagePage:
    """`next_cursor` continues toward older messages."""
    is_in_chat = Q(sequence__gt=0)
    # A client that follows a link to an imported comment needs it, to find its task.
    is_listed = is_in_chat if around is None else is_in_chat | Q(id=around)
    messages = MESSAGE_ROWS.filter(is_listed, session=session_id)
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

    rows = list(messages.order_by("-sequence")[: limit + 1])
    if around is not None and not rows:
        raise NotFoundError()
    results = rows[:limit]
    next_cursor = str(results[-1].sequence) if len(rows) > limit else None
    return _create_message_page(results, next_cursor)


def list_mentions(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    require_access(user, session_id)
    mentions = MESSAGE_ROWS.filter(build_mention_filter(user.id), session=session_id)
    return _paginate_messages(mentions, limit, cursor)


def list_pins(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    require_access(user, session_id)
    pins = MESSAGE_ROWS.filter(session=session_id, pinned_at__isnull=False)
    return _paginate_messages(pins, limit, cursor)


def list_replies(
    *, user: User, message_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    message = get_item(user, Message.objects.all(), message_id)
    return _paginate_messages(MESSAGE_ROWS.filter(reply_to=message), limit, cursor)


def list_discussion(
    *, user: User, task_id: UUID, limit: int = 50, cursor: str | None = None
) -> MessagePage:
    task = get_item(user, Task.objects.all(), task_id)
    replies = MESSAGE_ROWS.filter(id__in=select_discussion_ids(task))
    return _paginate_messages(replies, limit, cursor)


def _paginate_messages(rows: QuerySet[Any], limit: int, cursor: str | None) -> MessagePage:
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
    if not messages:
        return []
    ref_ids = [card.ref_id for card in messages if card.kind == card_type.card_kind and card.ref_id]
    is_included = Q(IsAnyOf("id", ref_ids))
    if card_type.card_kind == MessageKind.TASK_CARD:
        is_included |= Q(IsAnyOf("source_message", [message.id for message in messages]))
    elif not ref_ids:
        return []
    # A task can move to another session after `messages` were read.
    return card_type.list_rows(is_included, session=messages[0].session_id)
