from typing import Any

from django.db import models
from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.core import limits
from threadwork.core.fields import ColorField, IdListField, LineField, TextField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import InputSerializer, OutputSerializer, PageSerializer
from threadwork.sessions.models import (
    AccessRequestState,
    ItemKind,
    Level,
    SessionStatus,
    SessionType,
    TargetType,
)

LEVEL_NAMES = [level.name.lower() for level in Level]
GRANT_LEVEL_NAMES = [level.name.lower() for level in Level if level < Level.OWNER]


class SessionDeletionReason(models.TextChoices):
    DELETED = "deleted"
    ACCESS_LOST = "access_lost"


class LevelField(serializers.ChoiceField):
    """A `Level` in Python, and its lowercase name on the wire."""

    level_names = LEVEL_NAMES

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(self.level_names, **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        return Level[super().to_internal_value(data).upper()]

    def to_representation(self, value: Any) -> str:
        return Level(value).name.lower()


class GrantLevelField(LevelField):
    level_names = GRANT_LEVEL_NAMES


class SyncedItemSerializer(OutputSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    revision = serializers.IntegerField()


class DeletionSerializer(SyncedItemSerializer):
    kind = serializers.ChoiceField(ItemKind.choices)


class LabelSerializer(OutputSerializer):
    id = serializers.UUIDField()
    account_id = serializers.UUIDField()
    name = serializers.CharField()
    color = serializers.CharField()


class SessionFieldsSerializer(OutputSerializer):
    """The fields of a session that are the same for every user."""

    account_id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField()
    type = serializers.ChoiceField(SessionType.choices)
    status = serializers.ChoiceField(SessionStatus.choices)
    archived = serializers.BooleanField()
    revision = serializers.IntegerField()
    updated_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()


class SessionUpdateSerializer(SessionFieldsSerializer):
    """The session's own fields or its access changed."""

    session_id = serializers.UUIDField(source="id")


class SessionDeleteSerializer(OutputSerializer):
    session_id = serializers.UUIDField()
    reason = serializers.ChoiceField(SessionDeletionReason.choices)


class PersonSerializer(UserSerializer):
    level = LevelField()


class PersonPageSerializer(PageSerializer):
    results = PersonSerializer(many=True)


class GrantSerializer(OutputSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class AccessRequestSerializer(OutputSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    level = GrantLevelField()
    note = serializers.CharField()
    state = serializers.ChoiceField(AccessRequestState.choices)
    created_at = serializers.DateTimeField()


class AccessRequestUpdateSerializer(OutputSerializer):
    session_id = serializers.UUIDField()


class SessionCreateSerializer(InputSerializer):
    id = serializers.UUIDField(required=False, source="session_id")
    name = LineField(max_length=limits.SESSION_NAME)
    type = serializers.ChoiceField(SessionType.choices, source="session_type")
    description = TextField(max_length=limits.SESSION_DESCRIPTION, required=False, allow_blank=True)
    label_ids = IdListField(max_length=limits.SESSION_LABELS, required=False)


class SessionEditSerializer(InputSerializer):
    name = LineField(max_length=limits.SESSION_NAME)
    type = serializers.ChoiceField(SessionType.choices, source="session_type")
    description = TextField(max_length=limits.SESSION_DESCRIPTION, allow_blank=True)
    label_ids = IdListField(max_length=limits.SESSION_LABELS)
    status = serializers.ChoiceField(SessionStatus.choices)
    archived = serializers.BooleanField()


class LabelPageSerializer(PageSerializer):
    results = LabelSerializer(many=True)


class LabelUpdateSerializer(InputSerializer):
    name = LineField(max_length=limits.LABEL_NAME)
    color = ColorField()


class LabelCreateSerializer(LabelUpdateSerializer):
    id = serializers.UUIDField(required=False, source="label_id")


class SessionQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=limits.SESSION_PAGE, required=False)
    archived = serializers.BooleanField(required=False, allow_null=True)
    status = serializers.ChoiceField(SessionStatus.choices, required=False)
    type = serializers.ChoiceField(SessionType.choices, required=False, source="session_type")
    label_id = serializers.UUIDField(required=False)
