"""Which messages count as unread. `client/unread.ts` applies the same rules in the app."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.chat.models import Message, MessageKind
from threadwork.core import limits
from threadwork.sessions.access import get_session

_IS_GROUPABLE_CARD = Q(
    kind__in=[MessageKind.TASK_CARD, MessageKind.EVENT_CARD, MessageKind.CHECKLIST_CARD],
    reply_to=None,
    deleted=False,
)
_CARD_GROUP_INTERVAL = timedelta(minutes=limits.CARD_GROUP_MINUTES)


def filter_unread(
    messages: QuerySet[Message], *, user_id: UUID | F, read_sequence: int | F
) -> QuerySet[Message]:
    """Other users' messages after `read_sequence`, with one row for each group of cards."""
    previous_card = Message.objects.filter(
        _IS_GROUPABLE_CARD,
        session=OuterRef("session"),
        sequence=OuterRef("sequence") - 1,
        author=OuterRef("author"),
        created_at__gte=OuterRef("created_at") - _CARD_GROUP_INTERVAL,
    )
    # The unread part of a partly read group counts too.
    continues_group = _IS_GROUPABLE_CARD & Q(sequence__gt=read_sequence + 1) & Exists(previous_card)
    unread = messages.filter(~continues_group, sequence__gt=read_sequence, deleted=False)
    return unread.exclude(author=user_id).order_by("-sequence")


def count_unread(*, user: User, session_id: UUID, after_sequence: int) -> dict[str, Any]:
    session = get_session(user, session_id)
    messages = Message.objects.filter(session=session, sequence__lte=session.last_sequence)
    unread = filter_unread(messages, user_id=user.id, read_sequence=after_sequence)
    return {
        "count": unread.values("sequence")[: limits.FULL_UNREAD_COUNT].count(),
        "last_sequence": session.last_sequence,
    }
