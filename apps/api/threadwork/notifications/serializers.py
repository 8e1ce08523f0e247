from datetime import time

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from threadwork.core.fields import TimestampField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.rows import RowListField, StringIdField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.notifications.models import NotificationKind, NotifyLevel, RefKind


@extend_schema_field({"type": "string", "example": "22:00"})
class TimeOfDayField(serializers.TimeField):
    def __init__(self) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"])


class QuietHoursSerializer(CamelCaseSerializer):
    """Each day from `start` until `end`, as HH:MM in the user's time zone."""

    start = TimeOfDayField()
    end = TimeOfDayField()

    def validate(self, attrs: dict[str, time]) -> dict[str, time]:
        # A PATCH makes nested fields optional too.
        if attrs.keys() != {"start", "end"} or attrs["start"] == attrs["end"]:
            raise serializers.ValidationError("Quiet hours need a start and a different end.")
        return attrs


class DeviceSerializer(CamelCaseSerializer):
    quiet_hours = QuietHoursSerializer(allow_null=True)
    push_enabled = serializers.BooleanField(help_text="False stops every push and email.")
    prefs = serializers.DictField(
        child=serializers.BooleanField(), source="prefs_by_kind", help_text="By NotificationKind."
    )


def validate_kinds(prefs: dict[str, bool]) -> None:
    if not prefs.keys() <= set(NotificationKind.values):
        raise serializers.ValidationError("This isn't a kind of notification.")


class DeviceUpdateSerializer(CamelCaseSerializer):
    quiet_hours = QuietHoursSerializer(allow_null=True)
    push_enabled = serializers.BooleanField()
    prefs = serializers.DictField(
        child=serializers.BooleanField(),
        validators=[validate_kinds],
        help_text="By NotificationKind. Omitted kinds keep their value.",
    )


class PreferencesUpdateSerializer(CamelCaseSerializer):
    notify = serializers.ChoiceField(NotifyLevel.choices)
    pinned = serializers.BooleanField()


class SessionPreferencesSerializer(PreferencesUpdateSerializer):
    """One user's settings for one session."""

    session_id = serializers.UUIDField()


class FeedQuerySerializer(PageQuerySerializer):
    unread = serializers.BooleanField(required=False, help_text="Only unread notifications.")
    kind = serializers.ChoiceField(NotificationKind.choices, required=False)


class TextSpanSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    is_emphasized = serializers.BooleanField()


class PreviewPartsSerializer(CamelCaseSerializer):
    """A text as `prefix`, then `at` in the client's own date and clock format, then `suffix`."""

    prefix = serializers.CharField()
    at = TimestampField()
    all_day = serializers.BooleanField(help_text="`at` is a calendar date, as midnight UTC.")
    suffix = serializers.CharField()


class FeedEntrySerializer(CamelCaseSerializer):
    """A Notification with its display text."""

    id = StringIdField(source="notification.id")
    kind = serializers.ChoiceField(NotificationKind.choices, source="notification.kind")
    session_id = StringIdField(source="notification.session_id")
    session_name = serializers.CharField(source="notification.session_name")
    actor_id = StringIdField(source="notification.actor_id", allow_null=True)
    ref_id = StringIdField(source="notification.ref_id", allow_null=True)
    ref_kind = serializers.ChoiceField(
        RefKind.choices, source="notification.ref_kind", allow_null=True
    )
    occurrence_date = serializers.DateField(source="notification.occurrence_date", allow_null=True)
    reminder_key = serializers.CharField(
        source="notification.reminder_key",
        allow_null=True,
        help_text="The `key` of the same reminder in /me/reminders.",
    )
    read = serializers.BooleanField(source="notification.read")
    created_at = TimestampField(source="notification.created_at")
    ref_deleted = serializers.BooleanField()
    is_summary = serializers.BooleanField(
        source="notification.is_summary",
        help_text="Whether it counts several tasks, of which `refId` is the first.",
    )
    headline = RowListField(child=TextSpanSerializer())
    preview = serializers.CharField(help_text="One line about the item's current state.")
    preview_parts = PreviewPartsSerializer(required=False, allow_null=True)
    should_push = serializers.BooleanField(
        help_text="False once read, in quiet hours, or when the Device or the level disables it."
    )


class NotificationRenewalSerializer(CamelCaseSerializer):
    """The fields of the session's unread `new_messages` entry that a newer message changed."""

    session_id = serializers.UUIDField()
    actor_id = serializers.UUIDField()
    ref_id = serializers.UUIDField()
    created_at = TimestampField()
    headline = TextSpanSerializer(many=True)
    preview = serializers.CharField()
    should_push = serializers.BooleanField()


class NotificationUpdateSerializer(CamelCaseSerializer):
    read_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        help_text="These entries became read, and nothing else changed. If absent, fetch the feed.",
    )


class FeedPageSerializer(PageSerializer):
    results = RowListField(child=FeedEntrySerializer())
    unread_count = serializers.IntegerField(help_text="Ignores the filters.")
    badge_count = serializers.IntegerField(
        help_text="`unreadCount` without the entries of sessions at the level `none`."
    )
    unread_mention_count = serializers.IntegerField(help_text="Ignores the filters.")
    is_quiet_time = serializers.BooleanField(help_text="Pushes are held back until it is false.")


class ReminderSerializer(CamelCaseSerializer):
    key = serializers.CharField(help_text="The `reminderKey` of the matching Notification.")
    remind_at = TimestampField()
    title = serializers.CharField()
    body = serializers.CharField()
    body_parts = PreviewPartsSerializer(required=False, allow_null=True)
    kind = serializers.ChoiceField(NotificationKind.choices)
    session_id = serializers.UUIDField()
    ref_kind = serializers.ChoiceField(RefKind.choices)
    ref_id = serializers.UUIDField()
    occurrence_date = serializers.DateField(allow_null=True)


class ReminderListSerializer(CamelCaseSerializer):
    results = ReminderSerializer(many=True)
