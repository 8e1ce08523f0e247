from rest_framework import serializers

from threadwork.core.serializers import InputSerializer
from threadwork.sessions.models import TargetType
from threadwork.sessions.serializers import GrantLevelField


class GrantCreateSerializer(InputSerializer):
    id = serializers.UUIDField(required=False, source="grant_id")
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()
