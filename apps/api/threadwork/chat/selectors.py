from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from threadwork.chat.models import Message
from threadwork.core.compiled_queries import compile_model_query
from threadwork.core.expressions import IsAnyOf


@compile_model_query
def _select_messages(message_ids: Any) -> QuerySet[Message]:
    return Message.objects.filter(IsAnyOf("id", message_ids)).select_related("reply_to")


def load_messages(message_ids: Collection[UUID]) -> dict[UUID, Message]:
    """Messages by id, with those that they quote. The caller has authorized `message_ids`."""
    messages = _select_messages(message_ids=list(message_ids)) if message_ids else []
    return {message.id: message for message in messages}
