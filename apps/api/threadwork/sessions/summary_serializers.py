from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.chat.serializers import MessageSerializer
from threadwork.core import limits
from threadwork.core.serializers import PageSerializer
from threadwork.sessions.serializers import (
    LabelSerializer,
    LevelField,
    SessionFieldsSerializer,
)


class SessionSerializer(SessionFieldsSerializer):
    """A session as one user sees it."""

    # The instance comes from `sessions.summaries`.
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
