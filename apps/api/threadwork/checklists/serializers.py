from rest_framework import serializers

from threadwork.core.serializers import OutputSerializer
from threadwork.sessions.serializers import SyncedItemSerializer


class ChecklistItemSerializer(OutputSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    done = serializers.BooleanField()
    order = serializers.IntegerField()


class ChecklistSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    # Load lists with prefetch_related("items").
    items = ChecklistItemSerializer(many=True, source="ordered_items")
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
