from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import LineField, ScheduleField, TextField
from threadwork.core.pagination import MyWorkQuerySerializer, PageQuerySerializer
from threadwork.core.serializers import InputSerializer, PageSerializer
from threadwork.sessions.serializers import SyncedItemSerializer


class EventSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    all_day = serializers.BooleanField()
    notes = serializers.CharField()
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()


class EventPageSerializer(PageSerializer):
    results = EventSerializer(many=True)


class EventQuerySerializer(PageQuerySerializer):
    ends_after = serializers.DateTimeField(required=False)
    starts_before = serializers.DateTimeField(required=False)
    limit = serializers.IntegerField(min_value=1, max_value=1000, required=False)


class EventUpdateSerializer(InputSerializer):
    title = LineField(max_length=limits.EVENT_TITLE)
    start_at = ScheduleField()
    end_at = ScheduleField()
    all_day = serializers.BooleanField(required=False)
    notes = TextField(max_length=limits.EVENT_NOTES, allow_blank=True, required=False)


class EventCreateSerializer(EventUpdateSerializer):
    id = serializers.UUIDField(required=False, source="event_id")


class MyEventQuerySerializer(MyWorkQuerySerializer):
    ends_after = serializers.DateTimeField()
    starts_before = serializers.DateTimeField()
