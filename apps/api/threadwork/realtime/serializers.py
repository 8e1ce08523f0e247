from rest_framework import serializers

from threadwork.chat.serializers import MessageCreateSerializer, MessageSerializer
from threadwork.checklists.serializers import ChecklistSerializer
from threadwork.core.fields import CounterField
from threadwork.core.serializers import (
    ErrorSerializer,
    InputSerializer,
    OutputSerializer,
)
from threadwork.events.serializers import EventSerializer
from threadwork.files.serializers import FileItemSerializer, FolderSerializer
from threadwork.sessions.serializers import DeletionSerializer
from threadwork.tasks.serializers import SectionSerializer, TaskSerializer


class ChangesSerializer(OutputSerializer):
    revision = serializers.IntegerField()
    is_complete = serializers.BooleanField(
        help_text="False when too much changed: the lists are empty and the client must reload."
    )
    messages = MessageSerializer(many=True)
    tasks = TaskSerializer(many=True)
    sections = SectionSerializer(many=True)
    events = EventSerializer(many=True)
    checklists = ChecklistSerializer(many=True)
    folders = FolderSerializer(many=True)
    files = FileItemSerializer(many=True)
    deletions = DeletionSerializer(many=True)


class TypingSerializer(OutputSerializer):
    session_id = serializers.UUIDField()
    user_id = serializers.UUIDField()


class SocketErrorSerializer(ErrorSerializer):
    status = serializers.IntegerField()


class MessageAckSerializer(OutputSerializer):
    """Has either `message` or `error`."""

    message = MessageSerializer(required=False)
    error = SocketErrorSerializer(required=False)


class ChangesQuerySerializer(InputSerializer):
    after_revision = CounterField()


class OutgoingMessageSerializer(MessageCreateSerializer):
    id = serializers.UUIDField(source="message_id")
    session_id = serializers.UUIDField()


class SessionRoomSerializer(InputSerializer):
    session_id = serializers.UUIDField()
