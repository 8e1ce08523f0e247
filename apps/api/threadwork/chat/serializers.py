from rest_framework import serializers

from threadwork.chat.models import MessageKind
from threadwork.core import limits
from threadwork.core.fields import CounterField, IdListField, TextField
from threadwork.core.serializers import InputSerializer, OutputSerializer
from threadwork.sessions.serializers import SyncedItemSerializer


class QuoteSerializer(OutputSerializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    author_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MessageKind.choices)
    body = serializers.CharField(source="preview")
    deleted = serializers.BooleanField()
    ref_id = serializers.UUIDField(allow_null=True)


class ReactionSerializer(OutputSerializer):
    emoji = serializers.CharField()
    user_ids = serializers.ListField(child=serializers.UUIDField())


class MessageSerializer(SyncedItemSerializer):
    sequence = serializers.IntegerField()
    author_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MessageKind.choices)
    body = serializers.CharField(help_text="A mention appears as <@userId>.")
    mentions = serializers.ListField(child=serializers.UUIDField())
    ref_id = serializers.UUIDField(allow_null=True)
    # Load lists with select_related("reply_to").
    reply_to = QuoteSerializer(allow_null=True)
    reactions = ReactionSerializer(many=True)
    pinned_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)
    deleted = serializers.BooleanField()


class SessionReadSerializer(OutputSerializer):
    session_id = serializers.UUIDField()
    read_sequence = serializers.IntegerField(source="sequence")


class MessageUpdateSerializer(InputSerializer):
    body = TextField(max_length=limits.MESSAGE_BODY)
    mentions = IdListField(max_length=limits.MESSAGE_MENTIONS, required=False)


class MessageCreateSerializer(MessageUpdateSerializer):
    id = serializers.UUIDField(required=False, source="message_id")
    reply_to_id = serializers.UUIDField(required=False, allow_null=True)


class ReadMarkerSerializer(InputSerializer):
    sequence = CounterField()
