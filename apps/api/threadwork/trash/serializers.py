from rest_framework import serializers

from threadwork.core.fields import TimestampField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.trash.models import TrashKind


class TrashEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="item_id", help_text="The id of the item or session.")
    kind = serializers.ChoiceField(TrashKind.choices)
    session_id = serializers.UUIDField()
    title = serializers.CharField()
    item_count = serializers.IntegerField(help_text="The folders and files inside a folder.")
    deleted_by_id = serializers.UUIDField()
    deleted_at = TimestampField(source="created_at")
    expires_at = TimestampField()


class TrashEntryPageSerializer(PageSerializer):
    results = TrashEntrySerializer(many=True)


class TrashQuerySerializer(PageQuerySerializer):
    session_id = serializers.UUIDField(required=False)


class RestorationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(TrashKind.choices)
    session_id = serializers.UUIDField()


class TrashUpdateSerializer(CamelCaseSerializer):
    """An entry was added to the trash, restored or erased."""

    session_id = serializers.UUIDField()
