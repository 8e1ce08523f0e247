from typing import Any

from django.db import models
from rest_framework import serializers

from threadwork.chat.serializers import MessageSerializer
from threadwork.checklists.serializers import ChecklistPageSerializer
from threadwork.core import limits
from threadwork.core.fields import TextField, TimestampField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.events.serializers import EventSerializer
from threadwork.files.serializers import FileItemSerializer
from threadwork.sessions.serializers import SessionFieldsSerializer
from threadwork.tasks.models import Priority, TaskStatus
from threadwork.tasks.serializers import TaskPageSerializer

SEARCH_PAGE_SIZE = 20


class SearchKind(models.TextChoices):
    SESSIONS = "sessions"
    MESSAGES = "messages"
    TASKS = "tasks"
    EVENTS = "events"
    CHECKLISTS = "checklists"
    FILES = "files"


class SearchQuerySerializer(PageQuerySerializer):
    q = TextField(
        max_length=limits.SEARCH_QUERY,
        source="text",
        allow_blank=True,
        required=False,
        help_text="Required without a filter.",
    )
    kind = serializers.ChoiceField(
        SearchKind.choices, required=False, help_text="Required with a cursor."
    )
    session_id = serializers.UUIDField(required=False)
    person_id = serializers.UUIDField(
        required=False, help_text="The owner, author, creator, uploader, assignee or attendee."
    )
    created_from = TimestampField(required=False, help_text="Inclusive.")
    created_to = TimestampField(required=False, help_text="Exclusive.")
    status = serializers.ListField(
        child=serializers.ChoiceField(TaskStatus.choices), required=False
    )
    priority = serializers.ListField(
        child=serializers.ChoiceField(Priority.choices), required=False
    )

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if "cursor" in fields and "kind" not in fields:
            raise serializers.ValidationError({"kind": "Choose which results to continue."})
        if not any(value for name, value in fields.items() if name != "limit"):
            raise serializers.ValidationError({"q": "Enter a word or choose a filter."})
        return fields


class SessionHitSerializer(SessionFieldsSerializer):
    """A session without its per-user fields."""

    id = serializers.UUIDField()


class SessionHitPageSerializer(PageSerializer):
    results = SessionHitSerializer(many=True)


class MessageHitPageSerializer(PageSerializer):
    results = RowListField(child=MessageSerializer())


class EventHitPageSerializer(PageSerializer):
    results = RowListField(child=EventSerializer())


class FileHitPageSerializer(PageSerializer):
    results = RowListField(child=FileItemSerializer())


class SearchResultsSerializer(CamelCaseSerializer):
    sessions = SessionHitPageSerializer()
    messages = MessageHitPageSerializer()
    tasks = TaskPageSerializer()
    events = EventHitPageSerializer()
    checklists = ChecklistPageSerializer()
    files = FileHitPageSerializer()
