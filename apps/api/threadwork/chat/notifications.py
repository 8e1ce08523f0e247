"""The users whom a message concerns: mentioned, replied to, or subscribed to the whole chat."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.db.models.functions import Coalesce

from threadwork.chat.mentions import list_mentioned_user_ids
from threadwork.chat.models import Message, MessageKind, ReadMarker
from threadwork.core.expressions import IsAnyOf
from threadwork.notifications.delivery import (
    create_notifications,
    list_subscriber_ids,
    upsert_new_messages,
    withdraw_notifications,
)
from threadwork.notifications.models import COMMENTED_OUTCOME, Notification, RefKind
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.discussions import list_discussed_tasks
from threadwork.tasks.followers import add_follower, list_follower_ids
from threadwork.tasks.models import Task


def notify_posted(
    write: SessionWrite, messages: Sequence[Message], *, notified_ids: Collection[UUID] = ()
) -> None:
    """Call for `messages` that users just posted, oldest first.

    `notified_ids` already have a more specific notification of the same action.
    """
    if not messages:
        return
    handled_ids = {row.id: _notify_addressees(write, row, set(notified_ids)) for row in messages}
    # A subscriber's entry shows the newest message that has no other notification for them.
    subscriber_ids = list_subscriber_ids(write)
    for message in reversed(messages):
        if user_ids := subscriber_ids - handled_ids[message.id]:
            upsert_new_messages(write, user_ids=user_ids, message=message)
            subscriber_ids -= user_ids


def notify_edited(write: SessionWrite, message: Message, *, previous_user_ids: set[UUID]) -> None:
    """Notify the users whom the edit adds as mentions, and withdraw from those that it removes.

    A withdrawn mention falls back to the `replied` entry that the user would have had without it.
    """
    user_ids = list_mentioned_user_ids(write, message)
    added_ids = user_ids - previous_user_ids
    entries = Notification.objects.filter(ref_kind=RefKind.MESSAGE, ref_id=message.id)
    removed_mentions = entries.filter(
        IsAnyOf("user", previous_user_ids - user_ids), kind=Kind.MENTIONED
    )
    replies = entries.filter(kind=Kind.REPLIED)
    fallback_ids = set(
        removed_mentions.filter(read=False)
        .exclude(user__in=replies.values("user"))
        .values_list("user_id", flat=True)
    )
    withdraw_notifications(removed_mentions | replies.filter(IsAnyOf("user", added_ids)))
    publish_feed_update(user_ids=set(entries.values_list("user_id", flat=True)))
    _notify_users(write, message, Kind.MENTIONED, added_ids)
    if fallback_ids and message.reply_to is not None:
        tasks = _list_active_tasks(write, message)
        _notify_replied(write, message, tasks, candidate_ids=fallback_ids)


def withdraw_message_notifications(write: SessionWrite, message_ids: Collection[UUID]) -> None:
    """Call after the messages of `message_ids`, or the items of those cards, were deleted."""
    entries = Notification.objects.filter(IsAnyOf("ref_id", message_ids), ref_kind=RefKind.MESSAGE)
    user_ids = set(entries.values_list("user_id", flat=True))
    if not user_ids:
        return
    marker = ReadMarker.objects.filter(session=write.session, user=OuterRef(OuterRef("user")))
    own_entries = Notification.objects.filter(
        ref_id=OuterRef("id"), user=OuterRef(OuterRef("user"))
    )
    unread_messages = (
        Message.objects.filter(session=write.session)
        .filter(sequence__gt=Coalesce(marker.values("sequence"), 0))
        .exclude(Exists(own_entries))
        .exclude(author=OuterRef("user"))
        .exclude(kind=MessageKind.SYSTEM)
        .exclude(body="")
        .order_by("-sequence")
    )
    # A `new_messages` entry stays true while an earlier unread message has no entry of its own.
    entries.filter(Exists(unread_messages), kind=Kind.NEW_MESSAGES, read=False).update(
        ref_id=unread_messages.values("id")[:1], actor=unread_messages.values("author")[:1]
    )
    entries.filter(read=False).delete()
    publish_feed_update(user_ids=user_ids)


def _notify_addressees(write: SessionWrite, message: Message, notified_ids: set[UUID]) -> set[UUID]:
    """Create the mentions and replies. Returns the users who need no further notification."""
    handled_ids = notified_ids | {message.author_id}
    mentioned_ids = list_mentioned_user_ids(write, message) - handled_ids
    handled_ids |= _notify_users(write, message, Kind.MENTIONED, mentioned_ids)
    if message.reply_to is None:
        return handled_ids

    tasks = _list_active_tasks(write, message)
    add_follower(tasks, message.author_id)
    candidate_ids = write.levels.keys() - handled_ids
    return handled_ids | _notify_replied(write, message, tasks, candidate_ids=candidate_ids)


def _list_active_tasks(write: SessionWrite, message: Message) -> list[Task]:
    return list(list_discussed_tasks(write, [message.id]).filter(trash_entry=None))


def _notify_replied(
    write: SessionWrite, message: Message, tasks: Collection[Task], *, candidate_ids: set[UUID]
) -> set[UUID]:
    """Notify those of `candidate_ids` who wrote `message.reply_to` or follow one of `tasks`."""
    parent = message.reply_to
    # The author of a task's card is one of its followers, and may have unfollowed it.
    author_ids = {parent.author_id} if parent and parent.kind != MessageKind.TASK_CARD else set()
    notified_ids = _notify_users(write, message, Kind.REPLIED, author_ids & candidate_ids)
    follower_ids = (list_follower_ids(tasks) & candidate_ids) - notified_ids
    return notified_ids | _notify_users(
        write, message, Kind.REPLIED, follower_ids, COMMENTED_OUTCOME
    )


def _notify_users(
    write: SessionWrite, message: Message, kind: Kind, user_ids: set[UUID], outcome: str = ""
) -> set[UUID]:
    return create_notifications(
        write,
        kind=kind,
        user_ids=user_ids,
        ref_kind=RefKind.MESSAGE,
        ref_id=message.id,
        outcome=outcome,
        actor_id=message.author_id,
    )
