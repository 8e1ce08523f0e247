from rest_framework import serializers

from threadwork.core.serializers import InputSerializer, OutputSerializer
from threadwork.notifications.models import NotificationKind, RefKind


class NotificationSerializer(OutputSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    session_id = serializers.UUIDField()
    session_name = serializers.CharField(source="session.name")
    actor_id = serializers.UUIDField(allow_null=True)
    ref_id = serializers.UUIDField(allow_null=True)
    ref_kind = serializers.ChoiceField(RefKind.choices, allow_null=True)
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    should_push = serializers.BooleanField()


class DeviceSerializer(OutputSerializer):
    push_enabled = serializers.BooleanField(help_text="False stops every push and email.")
    prefs = serializers.DictField(
        child=serializers.BooleanField(), source="prefs_by_kind", help_text="By NotificationKind."
    )


def validate_kinds(prefs: dict[str, bool]) -> None:
    if not prefs.keys() <= set(NotificationKind.values):
        raise serializers.ValidationError("This isn't a kind of notification.")


class DeviceUpdateSerializer(InputSerializer):
    push_enabled = serializers.BooleanField()
    prefs = serializers.DictField(
        child=serializers.BooleanField(),
        validators=[validate_kinds],
        help_text="By NotificationKind. Omitted kinds keep their value.",
    )
