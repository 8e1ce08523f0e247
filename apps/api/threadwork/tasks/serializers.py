from rest_framework import serializers

from threadwork.sessions.serializers import SyncedItemSerializer
from threadwork.tasks.models import Approval, Priority, TaskStatus


class SectionSerializer(SyncedItemSerializer):
    name = serializers.CharField()
    order = serializers.IntegerField()


class TaskSerializer(SyncedItemSerializer):
    section_id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField()
    description = serializers.CharField()
    assignee_id = serializers.UUIDField(allow_null=True)
    priority = serializers.ChoiceField(Priority.choices)
    due_at = serializers.DateTimeField(allow_null=True)
    due_all_day = serializers.BooleanField()
    status = serializers.ChoiceField(TaskStatus.choices)
    color = serializers.CharField()
    board_order = serializers.FloatField()
    needs_approval = serializers.BooleanField()
    approver_id = serializers.UUIDField(allow_null=True)
    approval = serializers.ChoiceField(Approval.choices)
    approval_requester_id = serializers.UUIDField(allow_null=True)
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()
    source_message_id = serializers.UUIDField(allow_null=True)
    reply_count = serializers.IntegerField()
    completed_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
