from typing import Any
from uuid import UUID

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from threadwork.accounts.serializers import IdentifiedUserSerializer, UserSerializer
from threadwork.chat.serializers import MessageRowField
from threadwork.core import limits
from threadwork.core.fields import (
    ColorField,
    CommaSeparatedIdsField,
    IdListField,
    LineField,
    PreviousLineField,
    PreviousTextField,
    TextField,
    TimestampField,
)
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.notifications.models import NotifyLevel
from threadwork.sessions.items import SyncedItemSerializer
from threadwork.sessions.models import (
    ItemKind,
    Level,
    Session,
    SessionStatus,
    SessionType,
    TargetType,
)

LEVEL_NAMES = [level.name.lower() for level in Level]
GRANT_LEVEL_NAMES = [level.name.lower() for level in Level if level < Level.OWNER]
NIL_UUID = UUID(int=0)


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
        return LEVEL_NAMES[int(value) - Level.READ]


class GrantLevelField(LevelField):
    level_names = GRANT_LEVEL_NAMES


class DeletionSerializer(SyncedItemSerializer):
    kind = serializers.ChoiceField(ItemKind.choices)


class LabelSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    account_id = serializers.UUIDField()
    name = serializers.CharField()
    color = serializers.CharField()


class SessionCountsSerializer(CamelCaseSerializer):
    """A session's task counts after the write that caused the event."""

    task_count = serializers.IntegerField()
    completed_task_count = serializers.IntegerField()


class SessionNameSerializer(CamelCaseSerializer):
    # A direct session comes from `sessions.direct_names`.
    direct_user_id = serializers.UUIDField(
        allow_null=True, help_text="The other user of a direct session. Null for any other session."
    )
    name = serializers.CharField(help_text="For a direct session, the other user's name.")


class SharedSessionFieldsSerializer(SessionCountsSerializer):
    account_id = serializers.SerializerMethodField(
        help_text="The nil UUID for a direct session, which belongs to no account."
    )
    owner_id = serializers.UUIDField(
        help_text="For a direct session, the user who started it, who has no further rights."
    )
    description = serializers.CharField()
    type = serializers.ChoiceField(SessionType.choices)
    status = serializers.ChoiceField(SessionStatus.choices)
    archived = serializers.BooleanField()
    revision = serializers.IntegerField()
    updated_at = TimestampField()
    created_at = TimestampField()

    @extend_schema_field(serializers.UUIDField)
    def get_account_id(self, session: Session) -> str:
        return str(session.account_id or NIL_UUID)


class SessionFieldsSerializer(SessionNameSerializer, SharedSessionFieldsSerializer):
    """The fields of a session that `session:update` carries."""


class SessionUpdateSerializer(SessionFieldsSerializer):
    """The session's own fields or its access changed."""

    session_id = serializers.UUIDField(source="id")


class SessionDeleteSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()
    reason = serializers.ChoiceField(SessionDeletionReason.choices)


class PersonSerializer(IdentifiedUserSerializer):
    level = LevelField()


class PersonPageSerializer(PageSerializer):
    results = RowListField(child=PersonSerializer())


class InitialGrantSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class SessionCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="session_id")
    name = LineField(max_length=limits.SESSION_NAME)
    type = serializers.ChoiceField(SessionType.choices, source="session_type")
    description = TextField(max_length=limits.SESSION_DESCRIPTION, required=False, allow_blank=True)
    label_ids = IdListField(max_length=limits.SESSION_LABELS, required=False)
    grants = serializers.ListField(
        child=InitialGrantSerializer(), max_length=limits.INITIAL_GRANTS, required=False
    )


class DirectSessionCreateSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="peer_id")


class PreviousSessionSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.SESSION_NAME)
    description = PreviousTextField(max_length=limits.SESSION_DESCRIPTION)


class SessionEditSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.SESSION_NAME)
    type = serializers.ChoiceField(SessionType.choices, source="session_type")
    description = TextField(max_length=limits.SESSION_DESCRIPTION, allow_blank=True)
    label_ids = IdListField(max_length=limits.SESSION_LABELS)
    status = serializers.ChoiceField(SessionStatus.choices)
    archived = serializers.BooleanField()
    previous = PreviousSessionSerializer(required=False)


class LabelPageSerializer(PageSerializer):
    results = LabelSerializer(many=True)


class PreviousLabelSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.LABEL_NAME)


class LabelFieldsSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.LABEL_NAME)
    color = ColorField()


class LabelUpdateSerializer(LabelFieldsSerializer):
    previous = PreviousLabelSerializer(required=False)


class LabelCreateSerializer(LabelFieldsSerializer):
    id = serializers.UUIDField(required=False, source="label_id")


class SessionQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=limits.SESSION_PAGE, required=False)
    archived = serializers.BooleanField(required=False, allow_null=True)
    status = serializers.ChoiceField(SessionStatus.choices, required=False)
    type = serializers.ChoiceField(SessionType.choices, required=False, source="session_type")
    label_id = serializers.UUIDField(required=False)
    ids = CommaSeparatedIdsField(max_count=limits.SESSION_IDS, required=False)


class SharedSummarySerializer(SharedSessionFieldsSerializer):
    """Cached under `revision`, so each field must change only with it."""

    id = serializers.UUIDField()
    people_count = serializers.IntegerField()
    last_message = MessageRowField(allow_null=True)


class ViewerSummarySerializer(SessionNameSerializer):
    # The instance is a row of `sessions.summaries`.
    level = LevelField()
    pinned = serializers.BooleanField()
    unread_count = serializers.IntegerField(help_text=f"Capped at {limits.UNREAD_COUNT}.")
    unread_mention_sequences = serializers.ListField(
        child=serializers.IntegerField(),
        help_text=f"The newest {limits.UNREAD_MENTIONS} mentions that you have not seen.",
    )
    read_sequence = serializers.IntegerField()
    read_version = serializers.IntegerField(help_text="Advances with each mark as unread.")


class SessionSerializer(SharedSummarySerializer, ViewerSummarySerializer):
    """A session as one user sees it."""

    # Only for the schema: `sessions.summaries` merges the JSON of both bases, and adds these.
    labels = LabelSerializer(many=True)
    notify = serializers.ChoiceField(NotifyLevel.choices)


@extend_schema_field(SessionSerializer(many=True))
class SessionPayloadsField(serializers.JSONField):
    """A list of sessions that are already serialized."""


class SessionPageSerializer(PageSerializer):
    results = SessionPayloadsField()
    users = RowListField(
        child=UserSerializer(),
        help_text="The last messages' authors and mentions, and direct users.",
    )
