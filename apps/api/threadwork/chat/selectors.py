from collections.abc import Collection
from uuid import UUID

from threadwork.chat.models import Message
from threadwork.core.expressions import IsAnyOf


def load_messages(message_ids: Collection[UUID]) -> dict[UUID, Message]:
    """Messages by id, with those that they quote. The caller has authorized `message_ids`."""
    if not message_ids:
        return {}
    messages = Message.objects.filter(IsAnyOf("id", message_ids)).select_related("reply_to")
    return {message.id: message for message in messages}
