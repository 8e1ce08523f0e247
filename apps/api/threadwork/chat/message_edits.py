"""Message edits and deletions, with their effects on tasks and files."""

from collections.abc import Sequence
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat import services as chat
from threadwork.chat.models import Message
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
        chat.edit_message(
            write, message, body=body, mentions=mentions, mentions_everyone=mentions_everyone
        )
        return message


def delete_message(*, user: User, message_id: UUID) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        chat.require_delete_permission(write, message)
        erase_message(write, message)
        return message


def erase_message(write: SessionWrite, message: Message) -> None:
    if not message.deleted:
        delete_or_detach_message_file(write, message=message)
        chat.soft_delete_message(write, message)
        update_discussion_counts(write, reply=message)
