from rest_framework import serializers

from threadwork.sessions.serializers import SyncedItemSerializer


class EventSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    all_day = serializers.BooleanField()
    notes = serializers.CharField()
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()
