from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from threadwork.chat.models import (
    MAX_STORED_BODY_LENGTH,
    UNCOUNTED_TOKEN_LENGTH,
    MessageKind,
    build_preview,
)
from threadwork.chat.plain_text import MENTION_TOKEN
from threadwork.core import limits
from threadwork.core.fields import CounterField, IdListField, TextField, TimestampField
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer, Payload
from threadwork.sessions.items import SyncedItemSerializer, list_card_types


class PreviewField(serializers.CharField):
    def to_representation(self, value: str) -> str:
        return build_preview(value)


class QuoteSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    author_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MessageKind.choices)
    body = PreviewField()
    deleted = serializers.BooleanField()
    ref_id = serializers.UUIDField(allow_null=True)


class ReactionSerializer(CamelCaseSerializer):
    emoji = serializers.CharField()
    user_ids = serializers.ListField(child=serializers.UUIDField())


class MessageSerializer(SyncedItemSerializer):
    sequence = serializers.IntegerField()
    author_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MessageKind.choices)
    body = serializers.CharField(help_text="A mention appears as <@userId>.")
    mentions = serializers.ListField(child=serializers.UUIDField())
    mentions_everyone = serializers.BooleanField()
    ref_id = serializers.UUIDField(allow_null=True)
    # Load lists with select_related("reply_to").
    reply_to = QuoteSerializer(allow_null=True)
    reactions = ReactionSerializer(many=True)
    pinned_at = TimestampField(allow_null=True)
    created_at = TimestampField()
    edited_at = TimestampField(allow_null=True)
    deleted = serializers.BooleanField()


@extend_schema_field(MessageSerializer)
class MessageRowField(serializers.Field[Any, Any, Payload, Any]):
    """One message, as a row of `load_message_rows`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.list_field = RowListField(child=MessageSerializer())

    def to_representation(self, value: Any) -> Payload:
        return self.list_field.serialize_row(value)


class SessionReadSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()
    read_sequence = serializers.IntegerField(source="sequence")
    read_version = serializers.IntegerField(source="version")


class MessageBodyField(TextField):
    """At most limits.MESSAGE_BODY code points, where a mention token counts as one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_STORED_BODY_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        body = super().to_internal_value(data)
        token_count = min(len(MENTION_TOKEN.findall(body)), limits.MESSAGE_MENTIONS)
        if len(body) - token_count * UNCOUNTED_TOKEN_LENGTH > limits.MESSAGE_BODY:
            self.fail("max_length", max_length=limits.MESSAGE_BODY)
        return body


class MessageUpdateSerializer(CamelCaseSerializer):
    body = MessageBodyField(
        help_text=f"At most {limits.MESSAGE_BODY} code points. A mention token counts as one."
    )
    mentions = IdListField(max_length=limits.MESSAGE_MENTIONS, required=False)
    mentions_everyone = serializers.BooleanField(
        required=False, help_text="Mentions everyone with access. Needs Edit."
    )


class MessageCreateSerializer(MessageUpdateSerializer):
    id = serializers.UUIDField(required=False, source="message_id")
    reply_to_id = serializers.UUIDField(required=False, allow_null=True)


class CancellationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="item_id", help_text="The id of your message or upload.")


class UnreadMarkerSerializer(CamelCaseSerializer):
    sequence = CounterField()
    version = CounterField(
        required=False, help_text="The `readVersion` that you know. An outdated one is ignored."
    )


class ReadMarkerSerializer(UnreadMarkerSerializer):
    mention_sequences = serializers.ListField(
        child=CounterField(),
        max_length=limits.UNREAD_MENTIONS,
        required=False,
        help_text="The mentions and replies that were seen. By default, all up to `sequence`.",
    )


class UnreadCountQuerySerializer(CamelCaseSerializer):
    after_sequence = CounterField()


class UnreadCountSerializer(CamelCaseSerializer):
    count = serializers.IntegerField(help_text=f"Capped at {limits.FULL_UNREAD_COUNT}.")
    last_sequence = serializers.IntegerField(help_text="The end of the counted range.")


class MessagePageSerializer(PageSerializer):
    """Messages, newest first, with the items of their cards and the tasks made from them."""

    results = RowListField(child=MessageSerializer())

    def get_declared_fields(self) -> dict[str, Any]:
        card_fields = {
            card_type.list_name: RowListField(
                child=card_type.serializer(), source=f"items.{card_type.list_name}"
            )
            for card_type in list_card_types()
        }
        return {**super().get_declared_fields(), **card_fields}


class MessageQuerySerializer(CamelCaseSerializer):
    limit = serializers.IntegerField(min_value=1, max_value=limits.MESSAGE_PAGE, required=False)
    cursor = serializers.RegexField(r"^[0-9]{1,10}$", required=False)
    before_sequence = CounterField(required=False)
    after_sequence = CounterField(required=False, help_text="The oldest messages after this one.")
    around = serializers.UUIDField(required=False, help_text="The page centered on this message.")
    after_revision = CounterField(required=False)
