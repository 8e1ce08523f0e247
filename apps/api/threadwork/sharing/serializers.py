from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.core import limits
from threadwork.core.fields import TextField, TimestampField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.models import AccessRequestState, TargetType
from threadwork.sessions.serializers import (
    GrantLevelField,
)

DECISIONS = [AccessRequestState.APPROVED.value, AccessRequestState.DENIED.value]


class GrantSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class DeparturePreviewSerializer(CamelCaseSerializer):
    assigned_task_count = serializers.IntegerField(help_text="Open tasks assigned to you.")
    approver_task_count = serializers.IntegerField(help_text="Open tasks with you as approver.")


class AccessRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    level = GrantLevelField()
    note = serializers.CharField()
    state = serializers.ChoiceField(AccessRequestState.choices)
    created_at = TimestampField()


class AccessRequestUpdateSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()


class GrantCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="grant_id")
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class GrantUpdateSerializer(CamelCaseSerializer):
    level = GrantLevelField()


class GrantPageSerializer(PageSerializer):
    results = GrantSerializer(many=True)


class GrantTargetSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()


class GrantTargetPageSerializer(PageSerializer):
    results = GrantTargetSerializer(many=True)


class AccessRequestCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="request_id")
    level = GrantLevelField()
    note = TextField(max_length=limits.ACCESS_REQUEST_NOTE, required=False, allow_blank=True)


class AccessDecisionSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(DECISIONS)
    level = GrantLevelField(required=False, help_text="Defaults to the requested level.")


class AccessRequestPageSerializer(PageSerializer):
    results = AccessRequestSerializer(many=True)
    users = UserSerializer(many=True, help_text="The requesters.")


class OwnAccessRequestSerializer(CamelCaseSerializer):
    request = AccessRequestSerializer(allow_null=True)
