from typing import Any

from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.chat.serializers import MessageSerializer
from threadwork.core import limits
from threadwork.core.fields import IdListField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import InputSerializer, PageSerializer
from threadwork.sessions.models import SessionStatus, SessionType
from threadwork.sessions.serializers import LabelSerializer, LevelField, SessionFieldsSerializer


class SessionSerializer(SessionFieldsSerializer):
    """A session as one user sees it."""

    # The instance comes from `overview.session_summaries`.
    id = serializers.UUIDField()
    labels = LabelSerializer(many=True)
    level = LevelField()
    people_count = serializers.IntegerField()
    unread_count = serializers.IntegerField(help_text=f"Capped at {limits.UNREAD_COUNT}.")
    read_sequence = serializers.IntegerField()
    last_message = MessageSerializer(allow_null=True)
    task_count = serializers.IntegerField()
    completed_task_count = serializers.IntegerField()


class SessionPageSerializer(PageSerializer):
    results = SessionSerializer(many=True)
    users = UserSerializer(many=True, help_text="The last messages' authors and mentions.")


class SessionQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=limits.SESSION_PAGE, required=False)
    archived = serializers.BooleanField(required=False, allow_null=True)
    status = serializers.ChoiceField(SessionStatus.choices, required=False)
    type = serializers.ChoiceField(SessionType.choices, required=False, source="session_type")
    label_id = serializers.UUIDField(required=False)


class UserQuerySerializer(InputSerializer):
    ids = serializers.CharField(help_text=f"At most {limits.USER_IDS} ids, separated by commas.")

    def validate_ids(self, ids: str) -> Any:
        return IdListField(max_length=limits.USER_IDS).run_validation(ids.split(","))
