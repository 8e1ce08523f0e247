from typing import Any

from rest_framework import serializers

from threadwork.chat.serializers import MessageCreateSerializer, MessageSerializer
from threadwork.core.fields import CounterField
from threadwork.core.serializers import (
    CamelCaseSerializer,
    ErrorSerializer,
)
from threadwork.sessions.items import list_item_types
from threadwork.sessions.serializers import DeletionSerializer


class ChangesSerializer(CamelCaseSerializer):
    revision = serializers.IntegerField()
    is_complete = serializers.BooleanField(
        help_text="False when the client is too far behind: the lists are empty, and it reloads."
    )
    deletions = DeletionSerializer(many=True)

    def get_declared_fields(self) -> dict[str, Any]:
        item_fields = {
            item_type.list_name: item_type.serializer(many=True) for item_type in list_item_types()
        }
        return {**super().get_declared_fields(), **item_fields}


class TypingSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()
    user_id = serializers.UUIDField()


class SocketErrorSerializer(ErrorSerializer):
    status = serializers.IntegerField()


class MessageAckSerializer(CamelCaseSerializer):
    """Has either `message` or `error`."""

    message = MessageSerializer(required=False)
    error = SocketErrorSerializer(required=False)


class ChangesQuerySerializer(CamelCaseSerializer):
    after_revision = CounterField()


class OutgoingMessageSerializer(MessageCreateSerializer):
    id = serializers.UUIDField(source="message_id")
    session_id = serializers.UUIDField()


class SessionRoomSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()
