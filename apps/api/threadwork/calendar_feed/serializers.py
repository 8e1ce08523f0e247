from rest_framework import serializers

from threadwork.core.fields import TimestampField
from threadwork.core.serializers import CamelCaseSerializer


class CalendarFeedStatusSerializer(CamelCaseSerializer):
    created_at = TimestampField(allow_null=True, help_text="Null while the feed is off.")
    last_fetched_at = TimestampField(allow_null=True)


class NewCalendarFeedSerializer(CamelCaseSerializer):
    url = serializers.CharField(help_text="No other response holds it.")
    created_at = TimestampField()
