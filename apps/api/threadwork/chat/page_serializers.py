from rest_framework import serializers

from threadwork.chat.serializers import MessageSerializer
from threadwork.checklists.serializers import ChecklistSerializer
from threadwork.core import limits
from threadwork.core.fields import CounterField
from threadwork.core.serializers import (
    InputSerializer,
    PageSerializer,
)
from threadwork.events.serializers import EventSerializer
from threadwork.files.serializers import FileItemSerializer
from threadwork.tasks.serializers import TaskSerializer


class MessagePageSerializer(PageSerializer):
    """Messages, newest first, with the items of their cards and the tasks made from them."""

    results = MessageSerializer(many=True)
    tasks = TaskSerializer(many=True)
    events = EventSerializer(many=True)
    checklists = ChecklistSerializer(many=True)
    files = FileItemSerializer(many=True)


class MessageQuerySerializer(InputSerializer):
    limit = serializers.IntegerField(min_value=1, max_value=limits.MESSAGE_PAGE, required=False)
    cursor = serializers.RegexField(r"^[0-9]{1,10}$", required=False)
    before_sequence = CounterField(required=False)
    after_sequence = CounterField(required=False, help_text="The oldest messages after this one.")
    around = serializers.UUIDField(required=False, help_text="The page centered on this message.")
    after_revision = CounterField(required=False)
