import math

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import (
    ColorField,
    CounterField,
    IdListField,
    LineField,
    PreviousLineField,
    PreviousTextField,
    ScheduleField,
    TextField,
    TimestampField,
    TimeZoneField,
)
from threadwork.core.pagination import LargePageQuerySerializer, PageQuerySerializer
from threadwork.core.recurrence.serializers import RecurrenceSerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.items import SyncedItemSerializer
from threadwork.sessions.serializers import DeletionSerializer, SessionCountsSerializer
from threadwork.tasks.models import Approval, Priority, TaskStatus

TASK_PAGE_SIZE = 2000


def _validate_finite(value: float) -> None:
    if not math.isfinite(value):
        raise serializers.ValidationError("Enter a finite number.")


def _validate_decision(approval: str) -> None:
    if approval not in (Approval.APPROVED, Approval.REJECTED):
        raise serializers.ValidationError("Choose approved or rejected.")


class SectionSerializer(SyncedItemSerializer):
    name = serializers.CharField()
    order = serializers.IntegerField()


class TaskSerializer(SyncedItemSerializer):
    section_id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField()
    description = serializers.CharField()
    assignee_id = serializers.UUIDField(allow_null=True)
    priority = serializers.ChoiceField(Priority.choices)
    due_at = TimestampField(allow_null=True)
    due_all_day = serializers.BooleanField()
    recurrence = RecurrenceSerializer(allow_null=True)
    next_occurrence_id = serializers.UUIDField(
        allow_null=True, help_text="The task that completing this one created."
    )
    status = serializers.ChoiceField(TaskStatus.choices)
    color = serializers.CharField()
    board_order = serializers.FloatField()
    needs_approval = serializers.BooleanField()
    approver_id = serializers.UUIDField(allow_null=True)
    approval = serializers.ChoiceField(Approval.choices)
    approval_requester_id = serializers.UUIDField(allow_null=True)
    approval_decider_id = serializers.UUIDField(allow_null=True)
    approval_decided_at = TimestampField(allow_null=True)
    approval_reason = serializers.CharField()
    content_version = serializers.IntegerField(
        help_text="Advances when the title, the description or an attachment changes."
    )
    creator_id = serializers.UUIDField()
    message_id = serializers.UUIDField()
    source_message_id = serializers.UUIDField(allow_null=True)
    reply_count = serializers.IntegerField(
        help_text="The undeleted messages that descend from the card, those of files included."
    )
    attachment_count = serializers.IntegerField()
    subtask_count = serializers.IntegerField()
    done_subtask_count = serializers.IntegerField()
    completed_at = TimestampField(allow_null=True)
    status_before_completion = serializers.ChoiceField(TaskStatus.choices, allow_null=True)
    created_at = TimestampField()


class TaskUpdateEventSerializer(TaskSerializer):
    session_counts = SessionCountsSerializer()


class TaskDeleteEventSerializer(DeletionSerializer):
    session_counts = SessionCountsSerializer()


class SectionPageSerializer(PageSerializer):
    results = SectionSerializer(many=True)


class SectionCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="section_id")
    name = LineField(max_length=limits.SECTION_NAME)


class PreviousSectionSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.SECTION_NAME)


class SectionUpdateSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.SECTION_NAME)
    order = CounterField(help_text="The zero-based index to move the section to.")
    previous = PreviousSectionSerializer(required=False)


class TaskPageSerializer(PageSerializer):
    results = RowListField(child=TaskSerializer())


class TaskQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=TASK_PAGE_SIZE, required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(TaskStatus.choices), required=False
    )
    priority = serializers.ListField(
        child=serializers.ChoiceField(Priority.choices), required=False
    )
    assignee_id = IdListField(max_length=limits.USER_IDS, required=False)
    section_id = IdListField(max_length=limits.SESSION_SECTIONS, required=False)
    due_from = ScheduleField(required=False, help_text="Inclusive.")
    due_to = ScheduleField(required=False, help_text="Exclusive.")
    overdue = serializers.BooleanField(
        required=False, help_text="Only open tasks whose due time, or whole due day, has passed."
    )
    time_zone = TimeZoneField(
        required=False,
        help_text="The zone in which date-only due dates start. Defaults to the user's.",
    )


class TaskFieldsSerializer(CamelCaseSerializer):
    title = LineField(max_length=limits.TASK_TITLE)
    description = TextField(max_length=limits.TASK_DESCRIPTION, allow_blank=True, required=False)
    section_id = serializers.UUIDField(allow_null=True, required=False)
    assignee_id = serializers.UUIDField(allow_null=True, required=False)
    priority = serializers.ChoiceField(Priority.choices, required=False)
    due_at = ScheduleField(allow_null=True, required=False)
    due_all_day = serializers.BooleanField(required=False)
    recurrence = RecurrenceSerializer(allow_null=True, required=False)
    status = serializers.ChoiceField(TaskStatus.choices, required=False)
    color = ColorField(required=False)
    board_order = serializers.FloatField(validators=[_validate_finite], required=False)
    needs_approval = serializers.BooleanField(required=False)
    approver_id = serializers.UUIDField(allow_null=True, required=False)


class PreviousTaskSerializer(CamelCaseSerializer):
    title = PreviousLineField(max_length=limits.TASK_TITLE)
    description = PreviousTextField(max_length=limits.TASK_DESCRIPTION)
    due_at = ScheduleField(allow_null=True, required=False)
    due_all_day = serializers.BooleanField(required=False)


class TaskUpdateSerializer(TaskFieldsSerializer):
    previous = PreviousTaskSerializer(required=False)


class TaskCreateSerializer(TaskFieldsSerializer):
    id = serializers.UUIDField(required=False, source="task_id")
    source_message_id = serializers.UUIDField(allow_null=True, required=False)


class ApprovalDecisionSerializer(CamelCaseSerializer):
    approval = serializers.ChoiceField(Approval.choices, validators=[_validate_decision])
    reason = TextField(max_length=limits.APPROVAL_REASON, allow_blank=True, required=False)
    content_version = CounterField(
        required=False, help_text="That of the task as the approver saw it."
    )


class MyDueTaskQuerySerializer(LargePageQuerySerializer):
    due_from = TimestampField(help_text="Inclusive.")
    due_to = TimestampField(help_text="Exclusive.")


class FollowStateSerializer(CamelCaseSerializer):
    is_following = serializers.BooleanField()
