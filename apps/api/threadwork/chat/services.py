"""Builds and saves messages. `sending` and `message_edits` add the effects on tasks and files."""

from collections.abc import Collection, Sequence
from uuid import UUID

from threadwork.chat.mentions import (
    authorize_everyone_mention,
    update_unread_mentions,
)
from threadwork.chat.models import Message, MessageKind
from threadwork.chat.serializers import MessageSerializer
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.core.serializers import Payload, serialize_output
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.bulk_events import SessionEvent
from threadwork.sessions.models import Session
from threadwork.sessions.writes import SessionWrite


def append_message(
    write: SessionWrite, message: Message, *, author_id: UUID | None = None
) -> Message:
    """Save and publish a new message at the end of the chat. Its default author is the actor."""
    _assign_sequence(write.session, message)
    message.author_id = author_id or write.actor_id
    write.save_item(message, event="message:new")
    return message


def append_messages(write: SessionWrite, messages: Collection[Message]) -> None:
    """`append_message` as a bulk write."""
    if not messages:
        return
    revision = write.reserve_bulk_revision()
    for message in messages:
        _assign_sequence(write.session, message)
        message.author_id = write.actor_id
        message.revision = revision
    Message.objects.bulk_create(messages, batch_size=INSERT_BATCH_SIZE)


def build_text_message(
    write: SessionWrite,
    *,
    message_id: UUID,
    body: str,
    mentions: Sequence[UUID] = (),
    mentions_everyone: bool = False,
    reply_to_id: UUID | None = None,
) -> Message:
    """An unsaved message by the actor, for `post_text_messages`.

    Omits the `mentions` without access: a queued message can arrive after theirs has ended.
    """
    if mentions_everyone:
        authorize_everyone_mention(write)
    mentions = [user_id for user_id in mentions if user_id in write.levels]
    reply_to = write.get_related("replyToId", Message, reply_to_id) if reply_to_id else None
    return Message(
        id=message_id,
        author_id=write.actor_id,
        body=body,
        mentions=mentions,
        mentions_everyone=mentions_everyone,
        reply_to=reply_to,
    )


def post_text_messages(write: SessionWrite, messages: Sequence[Message]) -> dict[UUID, Payload]:
    """Save `messages` at the end of the chat. Returns the payload of each `message:new`, by id."""
    for message in messages:
        _assign_sequence(write.session, message)
    payloads = write.insert_and_publish(messages, event="message:new")
    for message in messages:
        update_unread_mentions(write, message)
    return payloads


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
    batch.publish_content_events(
        SessionEvent(
            message.session_id, "message:new", serialize_output(MessageSerializer, message)
        )
        for message in messages
    )


def save_quoted_message(write: SessionWrite, message: Message) -> None:
    """Save `message`, and advance the revision of its replies, whose payloads quote it."""
    write.save_item(message)
    write.update_items(message.replies.all())


def _assign_sequence(session: Session, message: Message) -> None:
    session.last_sequence += 1
    session.updated_at = message.created_at
    message.session = session
    message.sequence = session.last_sequence
