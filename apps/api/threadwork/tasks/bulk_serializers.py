from typing import Any

from rest_framework import serializers

from threadwork.checklists.serializers import ChecklistSerializer
from threadwork.core import limits
from threadwork.core.fields import IdListField, ScheduleField
from threadwork.core.serializers import CamelCaseSerializer
from threadwork.sessions.serializers import DeletionSerializer
from threadwork.tasks.models import Priority, TaskStatus
from threadwork.tasks.serializers import TaskFieldsSerializer, TaskSerializer


class TaskListField(serializers.ListField):
    """From 1 to BULK_TASKS objects with distinct ids."""

    default_error_messages = {
        "max_length": "Choose at most {max_length} tasks.",
        "duplicate": "A task is listed twice.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=limits.BULK_TASKS, **kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        tasks = super().to_internal_value(data)
        if len({task["id"] for task in tasks}) < len(tasks):
            self.fail("duplicate")
        return tasks


class NewTaskSerializer(TaskFieldsSerializer):
    id = serializers.UUIDField()
    board_order = None  # type: ignore[assignment]


class TasksCreateSerializer(CamelCaseSerializer):
    tasks = TaskListField(child=NewTaskSerializer())


class PreviousDueDateSerializer(CamelCaseSerializer):
    due_at = ScheduleField(allow_null=True, required=False)
    due_all_day = serializers.BooleanField(required=False)


class TaskValuesSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    section_id = serializers.UUIDField(allow_null=True, required=False)
    assignee_id = serializers.UUIDField(allow_null=True, required=False)
    priority = serializers.ChoiceField(Priority.choices, required=False)
    due_at = ScheduleField(allow_null=True, required=False)
    due_all_day = serializers.BooleanField(required=False)
    status = serializers.ChoiceField(TaskStatus.choices, required=False)
    previous = PreviousDueDateSerializer(required=False)


class TasksUpdateSerializer(CamelCaseSerializer):
    tasks = TaskListField(child=TaskValuesSerializer())


class TaskMoveSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField(help_text="The target.")
    section_id = serializers.UUIDField(
        allow_null=True, required=False, help_text="By default, the section of the same name."
    )
    assignee_id = serializers.UUIDField(
        allow_null=True, required=False, help_text="One without access to the target becomes null."
    )


class TasksMoveSerializer(CamelCaseSerializer):
    tasks = TaskListField(child=TaskMoveSerializer())


class TaskIdsSerializer(CamelCaseSerializer):
    task_ids = IdListField(min_length=1, max_length=limits.BULK_TASKS)


class TaskDuplicateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="copy_id", help_text="The id of the copy.")


class TaskChangesSerializer(CamelCaseSerializer):
    """The tasks of a request, the checklists of their subtasks, and what left a session."""

    tasks = TaskSerializer(many=True)
    checklists = ChecklistSerializer(many=True)
    deletions = DeletionSerializer(many=True)
