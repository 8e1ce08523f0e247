"""Message writes, together with their effects on the tasks and files that messages refer to."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.chat import services as chat
from threadwork.chat.models import Message
from threadwork.core.idempotency import find_existing
from threadwork.files.deletion import release_message_file
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item, lock_session
from threadwork.tasks.replies import update_reply_count


def send_message(
    *,
    user: User,
    session_id: UUID,
    body: str,
    message_id: UUID | None = None,
    mentions: Sequence[UUID] = (),
    reply_to_id: UUID | None = None,
) -> Message:
    message_id = message_id or uuid4()
    with lock_session(user, session_id, Level.COMMENT) as write:
        # Messages have no tombstones, so this needs one statement fewer than write.find_repeat.
        if existing := find_existing(Message, message_id, session_id=session_id, author_id=user.id):
            return existing
        message = chat.post_text_message(
            write, message_id=message_id, body=body, mentions=mentions, reply_to_id=reply_to_id
        )
        update_reply_count(write, reply=message)
        return message


def update_message(
    *, user: User, message_id: UUID, body: str, mentions: Sequence[UUID] | None = None
) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        chat.edit_message(write, message, body=body, mentions=mentions)
        return message


def delete_message(*, user: User, message_id: UUID) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        chat.require_delete_permission(write, message)
        if not message.deleted:
            release_message_file(write, message=message)
            chat.blank_message(write, message)
            update_reply_count(write, reply=message)
        return message
