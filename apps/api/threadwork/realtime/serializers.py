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

MAX_BUCKET_COUNT = 256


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


class SyncQuerySerializer(CamelCaseSerializer):
    digests = serializers.CharField(
        required=False,
        help_text=f"The CRC-32 of each of 1 to {MAX_BUCKET_COUNT} buckets, separated by commas.",
    )

    def validate_digests(self, digests: str) -> Any:
        digest = serializers.IntegerField(min_value=0, max_value=2**32 - 1)
        field = serializers.ListField(child=digest, max_length=MAX_BUCKET_COUNT)
        return field.run_validation(digests.split(","))


class BucketSerializer(CamelCaseSerializer):
    index = serializers.IntegerField()
    fingerprints = serializers.ListField(child=serializers.CharField())


class SyncSerializer(CamelCaseSerializer):
    buckets = BucketSerializer(many=True, help_text="Only those whose digest differs.")
    versions = serializers.DictField(
        child=serializers.CharField(),
        help_text="By event name. A version changes whenever you are sent that event.",
    )
    feed_digest = serializers.IntegerField(
        help_text="The CRC-32 of your unread count and your newest notifications."
    )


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
