"""Message edits and deletions, with their effects on tasks and files."""

from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.mentions import (
    authorize_everyone_mention,
    list_mentioned_user_ids,
    update_unread_mentions,
)
from threadwork.chat.models import OUTSIDER_JOINED_BODY, Message, MessageKind
from threadwork.chat.notifications import notify_edited, withdraw_message_notifications
from threadwork.chat.services import save_quoted_message
from threadwork.core.errors import ApplicationError, ForbiddenError
from threadwork.files.deletion import delete_or_detach_message_file
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.discussions import update_discussion_counts


def update_message(
    *,
    user: User,
    message_id: UUID,
    body: str,
    mentions: Sequence[UUID] | None = None,
    mentions_everyone: bool | None = None,
) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        if message.author_id != write.actor_id:
            raise ForbiddenError("You can only edit your own messages.")
        if message.deleted or message.kind != MessageKind.TEXT:
            raise ApplicationError("This message can't be edited.")
        if mentions_everyone is None:
            mentions_everyone = message.mentions_everyone
        elif mentions_everyone and not message.mentions_everyone:
            authorize_everyone_mention(write)
        mentions = [
            user_id
            for user_id in (message.mentions if mentions is None else mentions)
            if user_id in write.levels or user_id in message.mentions
        ]
        if (body, mentions, mentions_everyone) == (
            message.body,
            message.mentions,
            message.mentions_everyone,
        ):
            return message

        previous_user_ids = list_mentioned_user_ids(write, message)
        message.body = body
        message.mentions = mentions
        message.mentions_everyone = mentions_everyone
        message.edited_at = timezone.now()
        save_quoted_message(write, message)
        update_unread_mentions(write, message, previous_user_ids=previous_user_ids)
        notify_edited(write, message, previous_user_ids=previous_user_ids)
        return message


def delete_message(*, user: User, message_id: UUID) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        if message.author_id != write.actor_id and write.levels[write.actor_id] < Level.OWNER:
            raise ForbiddenError("You can only delete your own messages.")
        erase_message(write, message)
        return message


def erase_message(write: SessionWrite, message: Message) -> None:
    if message.kind == MessageKind.SYSTEM and message.body == OUTSIDER_JOINED_BODY:
        raise ForbiddenError("This line tells everyone who joined, so it can't be deleted.")
    if not message.deleted:
        delete_or_detach_message_file(write, message=message)
        _soft_delete_message(write, message)
        update_discussion_counts(write, reply=message)


def _soft_delete_message(write: SessionWrite, message: Message) -> None:
    """Clear the content of `message` and set `deleted`. The row keeps its `sequence`."""
    previous_user_ids = list_mentioned_user_ids(write, message)
    message.deleted = True
    message.body = ""
    message.mentions = []
    message.mentions_everyone = False
    message.reactions = []
    message.ref_id = None
    message.pinned_at = None
    save_quoted_message(write, message)
    update_unread_mentions(write, message, previous_user_ids=previous_user_ids)
    withdraw_message_notifications(write, [message.id])
