"""Whom a message mentions, and who has not seen it yet."""

from collections.abc import Set
from uuid import UUID

from django.db.models import Q

from threadwork.chat.models import HAS_MENTIONS, Message, UnreadMention
from threadwork.core.errors import ForbiddenError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite


def build_mention_filter(user_id: UUID) -> Q:
    mentions_user = HAS_MENTIONS & Q(mentions__contains=[user_id])
    return mentions_user | (Q(mentions_everyone=True) & ~Q(author=user_id))


def authorize_everyone_mention(write: SessionWrite) -> None:
    if write.levels[write.actor_id] < Level.EDIT:
        raise ForbiddenError("You need Edit access to mention everyone.")


def list_mentioned_user_ids(write: SessionWrite, message: Message) -> set[UUID]:
    return set(write.levels if message.mentions_everyone else message.mentions) - {
        message.author_id
    }


def update_unread_mentions(
    write: SessionWrite, message: Message, *, previous_user_ids: Set[UUID] = frozenset()
) -> None:
    """`previous_user_ids` is the result of `list_mentioned_user_ids` before `message` changed."""
    # An imported comment, which is never unread.
    if message.sequence < 0:
        return
    user_ids = list_mentioned_user_ids(write, message)
    key = {"session": write.session, "sequence": message.sequence}
    if removed_ids := previous_user_ids - user_ids:
        UnreadMention.objects.filter(IsAnyOf("user", removed_ids), **key).delete()
    if added_ids := user_ids - previous_user_ids:
        mentions = (UnreadMention(user_id=user_id, **key) for user_id in added_ids)
        UnreadMention.objects.bulk_create(mentions, ignore_conflicts=True)
