from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.core import limits
from threadwork.core.fields import TextField
from threadwork.core.serializers import InputSerializer, OutputSerializer, PageSerializer
from threadwork.sessions.models import AccessRequestState, TargetType
from threadwork.sessions.serializers import (
    AccessRequestSerializer,
    GrantLevelField,
    GrantSerializer,
)

DECISIONS = [AccessRequestState.APPROVED.value, AccessRequestState.DENIED.value]


class GrantCreateSerializer(InputSerializer):
    id = serializers.UUIDField(required=False, source="grant_id")
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class GrantUpdateSerializer(InputSerializer):
    level = GrantLevelField()


class GrantPageSerializer(PageSerializer):
    results = GrantSerializer(many=True)


class GrantTargetSerializer(OutputSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()


class GrantTargetPageSerializer(PageSerializer):
    results = GrantTargetSerializer(many=True)


class AccessRequestCreateSerializer(InputSerializer):
    id = serializers.UUIDField(required=False, source="request_id")
    level = GrantLevelField()
    note = TextField(max_length=limits.ACCESS_REQUEST_NOTE, required=False, allow_blank=True)


class AccessDecisionSerializer(InputSerializer):
    state = serializers.ChoiceField(DECISIONS)
    level = GrantLevelField(required=False, help_text="Defaults to the requested level.")


class AccessRequestPageSerializer(PageSerializer):
    results = AccessRequestSerializer(many=True)
    users = UserSerializer(many=True, help_text="The requesters.")


class OwnAccessRequestSerializer(OutputSerializer):
    request = AccessRequestSerializer(allow_null=True)
