from uuid import UUID

from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core.errors import ApplicationError
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item


def set_pinned(*, user: User, message_id: UUID, is_pinned: bool) -> Message:
    with lock_item(user, Message, message_id, Level.EDIT) as (write, message):
        if is_pinned == (message.pinned_at is not None):
            return message
        if message.deleted:
            raise ApplicationError("This message was deleted.")
        message.pinned_at = timezone.now() if is_pinned else None
        write.save_item(message)
        return message
