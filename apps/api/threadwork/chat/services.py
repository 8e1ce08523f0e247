"""Writes to the chat. `sending` and `message_edits` add their effects on tasks and files."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.utils import timezone

from threadwork.chat.mentions import list_mentioned_user_ids, update_unread_mentions
from threadwork.chat.models import Message, MessageKind
from threadwork.chat.serializers import MessageSerializer
from threadwork.core.errors import ApplicationError, ForbiddenError
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.notifications.models import NotificationKind, RefKind
from threadwork.notifications.services import (
    create_notifications,
    publish_feed_update,
)
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.bulk_events import SessionEvent
from threadwork.sessions.models import Level, Session
from threadwork.sessions.writes import SessionWrite


def append_message(write: SessionWrite, message: Message) -> Message:
    """Save a new message by the actor at the end of the chat, and publish `message:new`."""
    _assign_sequence(write.session, message)
    message.author_id = write.actor_id
    write.save_item(message, event="message:new")
    return message


def append_messages(write: SessionWrite, messages: Collection[Message]) -> None:
    """`append_message` as a bulk write."""
    revision = write.reserve_bulk_revision()
    for message in messages:
        _assign_sequence(write.session, message)
        message.author_id = write.actor_id
        message.revision = revision
    Message.objects.bulk_create(messages, batch_size=INSERT_BATCH_SIZE)


def post_text_message(
    write: SessionWrite,
    *,
    message_id: UUID,
    body: str,
    mentions: Sequence[UUID] = (),
    reply_to_id: UUID | None = None,
) -> Message:
    """Omits the `mentions` without access: a queued message can arrive after theirs has ended."""
    mentions = [user_id for user_id in mentions if user_id in write.levels]
    reply_to = write.get_related("replyToId", Message, reply_to_id) if reply_to_id else None
    message = Message(id=message_id, body=body, mentions=mentions, reply_to=reply_to)
    append_message(write, message)
    update_unread_mentions(write, message)
    _notify_mentioned(write, message, mentions)
    return message


def post_system_message(write: SessionWrite, *, phrase: str) -> Message:
    """`phrase` follows the actor's name, as in "put this session on hold"."""
    return append_message(write, Message(kind=MessageKind.SYSTEM, body=phrase))


def post_owner_messages(batch: SessionBatch, sessions: Collection[Session], *, phrase: str) -> None:
    """`post_system_message` in each of `sessions`, with the session's owner as the actor."""
    messages = []
    for session in sessions:
        message = Message(
            kind=MessageKind.SYSTEM,
            body=phrase,
            author_id=session.owner_id,
            revision=batch.reserve_revision(session.id),
        )
        _assign_sequence(session, message)
        messages.append(message)
    Message.objects.bulk_create(messages, batch_size=INSERT_BATCH_SIZE)
    serialize = MessageSerializer().to_representation
    batch.publish_content_events(
        SessionEvent(message.session_id, "message:new", serialize(message)) for message in messages
    )


def edit_message(
    write: SessionWrite, message: Message, *, body: str, mentions: Sequence[UUID] | None = None
) -> None:
    if message.author_id != write.actor_id:
        raise ForbiddenError("You can only edit your own messages.")
    if message.deleted or message.kind != MessageKind.TEXT:
        raise ApplicationError("This message can't be edited.")
    previous_mentions = message.mentions
    mentions = [
        user_id
        for user_id in (previous_mentions if mentions is None else mentions)
        if user_id in write.levels or user_id in previous_mentions
    ]
    if (body, mentions) == (message.body, previous_mentions):
        return

    new_mentions = [user_id for user_id in mentions if user_id not in previous_mentions]
    previous_user_ids = list_mentioned_user_ids(write, message)
    message.body = body
    message.mentions = mentions
    message.edited_at = timezone.now()
    save_quoted_message(write, message)
    update_unread_mentions(write, message, previous_user_ids=previous_user_ids)
    publish_feed_update(user_ids=write.levels.keys() & previous_mentions)
    _notify_mentioned(write, message, new_mentions)


def require_delete_permission(write: SessionWrite, message: Message) -> None:
    if message.author_id != write.actor_id and write.levels[write.actor_id] < Level.OWNER:
        raise ForbiddenError("You can only delete your own messages.")


def soft_delete_message(write: SessionWrite, message: Message) -> None:
    """Clear the content of `message` and set `deleted`. The row keeps its `sequence`."""
    publish_feed_update(user_ids=write.levels.keys() & message.mentions)
    previous_user_ids = list_mentioned_user_ids(write, message)
    message.deleted = True
    message.body = ""
    message.mentions = []
    message.reactions = []
    message.ref_id = None
    message.pinned_at = None
    save_quoted_message(write, message)
    update_unread_mentions(write, message, previous_user_ids=previous_user_ids)


def save_quoted_message(write: SessionWrite, message: Message) -> None:
    """Save `message`, and advance the revision of its replies, whose payloads quote it."""
    write.save_item(message)
    write.update_items(message.replies.all())


def _assign_sequence(session: Session, message: Message) -> None:
    session.last_sequence += 1
    session.updated_at = message.created_at
    message.session = session
    message.sequence = session.last_sequence


def _notify_mentioned(write: SessionWrite, message: Message, user_ids: Sequence[UUID]) -> None:
    create_notifications(
        write,
        kind=NotificationKind.MENTIONED,
        user_ids=user_ids,
        ref_kind=RefKind.MESSAGE,
        ref_id=message.id,
    )
