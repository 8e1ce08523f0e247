from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from threadwork.activity.models import ActivityAction, ActivityField
from threadwork.core.fields import TimestampField
from threadwork.core.recurrence.serializers import RecurrenceSerializer
from threadwork.core.serializers import CamelCaseSerializer, FieldValuesSerializer, PageSerializer
from threadwork.tasks.models import Approval, Priority, TaskStatus


class ActivityValuesSerializer(FieldValuesSerializer):
    """The values of one field of a task or event. The other keys are absent."""

    section_id = serializers.UUIDField(required=False, allow_null=True)
    section_name = serializers.CharField(required=False, allow_null=True)
    assignee_id = serializers.UUIDField(required=False, allow_null=True)
    priority = serializers.ChoiceField(Priority.choices, required=False)
    color = serializers.CharField(required=False)
    status = serializers.ChoiceField(TaskStatus.choices, required=False)
    needs_approval = serializers.BooleanField(required=False)
    approver_id = serializers.UUIDField(required=False, allow_null=True)
    approval = serializers.ChoiceField(Approval.choices, required=False)
    approval_reason = serializers.CharField(required=False)
    recurrence = RecurrenceSerializer(required=False, allow_null=True)
    attendee_ids = serializers.ListField(child=serializers.UUIDField(), required=False)
    reminder_minutes = serializers.IntegerField(required=False, allow_null=True)


@extend_schema_field(ActivityValuesSerializer)
class StoredValuesField(serializers.JSONField):
    pass


class ActivityEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    revision = serializers.IntegerField(help_text="The same for the fields of one save.")
    actor_id = serializers.UUIDField(allow_null=True)
    action = serializers.ChoiceField(ActivityAction.choices)
    field = serializers.ChoiceField(ActivityField.choices, allow_null=True)
    before = StoredValuesField(allow_null=True)
    after = StoredValuesField(allow_null=True)
    created_at = TimestampField()


class ActivityPageSerializer(PageSerializer):
    results = ActivityEntrySerializer(many=True)
