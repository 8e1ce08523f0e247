from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import (
    LineField,
    PreviousLineField,
    PreviousTextField,
    ScheduleField,
    TextField,
    TimestampField,
)
from threadwork.core.pagination import LargePageQuerySerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.items import SyncedItemSerializer


class EventSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    start_at = TimestampField()
    end_at = TimestampField()
    all_day = serializers.BooleanField()
    notes = serializers.CharField()
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()


class EventPageSerializer(PageSerializer):
    results = RowListField(child=EventSerializer())


class EventQuerySerializer(LargePageQuerySerializer):
    ends_after = TimestampField(required=False)
    starts_before = TimestampField(required=False)


class EventFieldsSerializer(CamelCaseSerializer):
    title = LineField(max_length=limits.EVENT_TITLE)
    start_at = ScheduleField()
    end_at = ScheduleField()
    all_day = serializers.BooleanField(required=False)
    notes = TextField(max_length=limits.EVENT_NOTES, allow_blank=True, required=False)


class PreviousEventSerializer(CamelCaseSerializer):
    title = PreviousLineField(max_length=limits.EVENT_TITLE)
    start_at = ScheduleField(required=False)
    end_at = ScheduleField(required=False)
    all_day = serializers.BooleanField(required=False)
    notes = PreviousTextField(max_length=limits.EVENT_NOTES)


class EventUpdateSerializer(EventFieldsSerializer):
    previous = PreviousEventSerializer(required=False)


class EventCreateSerializer(EventFieldsSerializer):
    id = serializers.UUIDField(required=False, source="event_id")


class MyEventQuerySerializer(LargePageQuerySerializer):
    ends_after = TimestampField()
    starts_before = TimestampField()
