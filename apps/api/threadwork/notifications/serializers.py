from rest_framework import serializers

from threadwork.core.serializers import OutputSerializer
from threadwork.notifications.models import NotificationKind, RefKind


class NotificationSerializer(OutputSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    session_id = serializers.UUIDField()
    session_name = serializers.CharField(source="session.name")
    actor_id = serializers.UUIDField(allow_null=True)
    ref_id = serializers.UUIDField(allow_null=True)
    ref_kind = serializers.ChoiceField(RefKind.choices, allow_null=True)
    preview = serializers.CharField()
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    should_push = serializers.BooleanField()
