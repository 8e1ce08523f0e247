from collections.abc import Sequence
from datetime import date
from typing import Any

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import (
    IdListField,
    LineField,
    PreviousLineField,
    PreviousTextField,
    ScheduleField,
    TextField,
    TimestampField,
)
from threadwork.core.pagination import LargePageQuerySerializer
from threadwork.core.recurrence.serializers import RecurrenceSerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer, Payload
from threadwork.events.models import EventScope
from threadwork.events.occurrences import Occurrence
from threadwork.sessions.items import SyncedItemSerializer


class EventSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    start_at = TimestampField()
    end_at = TimestampField()
    all_day = serializers.BooleanField()
    notes = serializers.CharField()
    location = serializers.CharField()
    attendee_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="Empty for everyone with access."
    )
    reminder_minutes = serializers.IntegerField(allow_null=True)
    recurrence = RecurrenceSerializer(allow_null=True)
    series_id = serializers.UUIDField(
        allow_null=True, help_text="For an occurrence that was edited individually."
    )
    occurrence_date = serializers.DateField(
        allow_null=True, help_text="The date that the rule of its series gives this occurrence."
    )
    merged_override_id = serializers.UUIDField(
        allow_null=True,
        help_text="The edited occurrence that this event replaced when its repeat was removed.",
    )
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()


class EventOccurrenceSerializer(EventSerializer):
    """An Event with the `startAt`, `endAt` and `occurrenceDate` of one of its occurrences."""

    first_start_at = TimestampField(
        source="start_at", help_text="The `startAt` of the Event itself."
    )
    first_end_at = TimestampField(source="end_at", help_text="The `endAt` of the Event itself.")


class OccurrenceTimesSerializer(CamelCaseSerializer):
    start_at = TimestampField()
    end_at = TimestampField()
    occurrence_date = serializers.DateField(source="date", allow_null=True)


_EVENT_LIST = RowListField(child=EventOccurrenceSerializer())
_TIMES_LIST = RowListField(child=OccurrenceTimesSerializer())


def serialize_occurrences(occurrences: Sequence[Occurrence]) -> list[Payload]:
    """Serializes each event once, and replaces its times with those of each occurrence."""
    events = {occurrence.event.id: occurrence.event for occurrence in occurrences}
    payloads = {event_id: _EVENT_LIST.serialize_row(event) for event_id, event in events.items()}
    return [payloads[row.event.id] | _TIMES_LIST.serialize_row(row) for row in occurrences]


class OccurrenceListField(serializers.ListField):
    def to_representation(self, data: Any) -> list[Payload]:
        return serialize_occurrences(data)


class EventPageSerializer(PageSerializer):
    results = OccurrenceListField(child=EventOccurrenceSerializer())


class EventQuerySerializer(LargePageQuerySerializer):
    ends_after = TimestampField(required=False)
    starts_before = TimestampField(required=False)


class OccurrenceQuerySerializer(CamelCaseSerializer):
    occurrence_date = serializers.DateField(required=False)

    def validate_occurrence_date(self, value: date) -> date:
        if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
            raise serializers.ValidationError(ScheduleField.default_error_messages["year"])
        return value


class EventScopeQuerySerializer(OccurrenceQuerySerializer):
    scope = serializers.ChoiceField(
        EventScope.choices,
        required=False,
        help_text="By default `this`, or `all` for a series without `occurrenceDate`.",
    )


class EventFieldsSerializer(CamelCaseSerializer):
    title = LineField(max_length=limits.EVENT_TITLE)
    start_at = ScheduleField()
    end_at = ScheduleField()
    all_day = serializers.BooleanField(required=False)
    notes = TextField(max_length=limits.EVENT_NOTES, allow_blank=True, required=False)
    location = LineField(max_length=limits.EVENT_LOCATION, allow_blank=True, required=False)
    attendee_ids = IdListField(max_length=limits.EVENT_ATTENDEES, required=False)
    reminder_minutes = serializers.IntegerField(
        min_value=0, max_value=limits.EVENT_REMINDER_MINUTES, allow_null=True, required=False
    )
    recurrence = RecurrenceSerializer(allow_null=True, required=False)


class PreviousEventSerializer(CamelCaseSerializer):
    title = PreviousLineField(max_length=limits.EVENT_TITLE)
    start_at = ScheduleField(required=False)
    end_at = ScheduleField(required=False)
    all_day = serializers.BooleanField(required=False)
    notes = PreviousTextField(max_length=limits.EVENT_NOTES)
    location = PreviousLineField(max_length=limits.EVENT_LOCATION)


class EventUpdateSerializer(EventFieldsSerializer):
    previous = PreviousEventSerializer(required=False)


class EventCreateSerializer(EventFieldsSerializer):
    id = serializers.UUIDField(required=False, source="event_id")


class MyEventQuerySerializer(LargePageQuerySerializer):
    ends_after = TimestampField()
    starts_before = TimestampField()
