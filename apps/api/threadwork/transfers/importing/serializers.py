from typing import Any

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import LineField, TextField, UploadField
from threadwork.core.serializers import CamelCaseSerializer, Payload
from threadwork.tasks.models import TaskStatus
from threadwork.transfers.models import (
    Import,
    ImportField,
    ImportFormat,
    ImportState,
    QuestionKind,
)


class ImportUploadSerializer(CamelCaseSerializer):
    file = UploadField(max_bytes=limits.IMPORT_BYTES, source="upload")
    id = serializers.UUIDField(required=False, source="import_id")


class ColumnCorrectionSerializer(CamelCaseSerializer):
    index = serializers.IntegerField(min_value=0, max_value=limits.IMPORT_COLUMNS - 1)
    field = serializers.ChoiceField(ImportField.choices)


class StatusCorrectionSerializer(CamelCaseSerializer):
    value = TextField(max_length=limits.IMPORT_VALUE)
    status = serializers.ChoiceField(TaskStatus.choices, allow_null=True)


class PersonCorrectionSerializer(CamelCaseSerializer):
    name = TextField(max_length=limits.IMPORT_VALUE)
    user_id = serializers.UUIDField(allow_null=True)


class AnswerSerializer(CamelCaseSerializer):
    id = TextField(max_length=limits.IMPORT_VALUE)
    value = TextField(max_length=limits.IMPORT_VALUE)


def _create_list_field(child: CamelCaseSerializer, max_length: int) -> serializers.ListField:
    return serializers.ListField(child=child, max_length=max_length, required=False)


class ImportCorrectionsSerializer(CamelCaseSerializer):
    columns = _create_list_field(ColumnCorrectionSerializer(), limits.IMPORT_COLUMNS)
    statuses = _create_list_field(StatusCorrectionSerializer(), limits.IMPORT_MAPPINGS)
    people = _create_list_field(PersonCorrectionSerializer(), limits.IMPORT_MAPPINGS)
    answers = _create_list_field(AnswerSerializer(), len(QuestionKind))
    session_name = LineField(
        max_length=limits.SESSION_NAME, required=False, help_text="Only for a new session."
    )


class ImportCountsSerializer(CamelCaseSerializer):
    tasks = serializers.IntegerField()
    sections = serializers.IntegerField()
    people = serializers.IntegerField()
    subtasks = serializers.IntegerField()
    comments = serializers.IntegerField()
    skipped = serializers.IntegerField(help_text="Rows and cards that become no task.")


class ImportOptionSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    label: Any = serializers.CharField()


class ImportQuestionSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="kind")
    kind = serializers.ChoiceField(QuestionKind.choices)
    text = serializers.CharField()
    options = ImportOptionSerializer(many=True)
    answer = serializers.CharField(allow_null=True)


class ImportColumnSerializer(CamelCaseSerializer):
    index = serializers.IntegerField()
    name = serializers.CharField()
    examples = serializers.ListField(child=serializers.CharField())
    field = serializers.ChoiceField(ImportField.choices)


class ImportStatusSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    task_count = serializers.IntegerField()
    status = serializers.ChoiceField(TaskStatus.choices, allow_null=True)


class ImportPersonSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    task_count = serializers.IntegerField()
    user_id = serializers.UUIDField(allow_null=True)


class ImportReportEntrySerializer(CamelCaseSerializer):
    kind = serializers.CharField()
    message = serializers.CharField()
    count = serializers.IntegerField()
    examples = serializers.ListField(child=serializers.CharField())


class ImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(ImportState.choices)
    format = serializers.ChoiceField(ImportFormat.choices)
    file_name = serializers.CharField()
    session_id = serializers.UUIDField(allow_null=True, help_text="Null until a new one exists.")
    account_id = serializers.UUIDField(allow_null=True, help_text="Only for a new session.")
    session_name = serializers.CharField()
    progress = serializers.IntegerField(help_text="From 0 to 100.")
    error = serializers.CharField(allow_null=True, help_text="Why it failed.")
    blocker = serializers.CharField(allow_null=True, help_text="Why it can't be confirmed yet.")
    counts = ImportCountsSerializer()
    questions = ImportQuestionSerializer(many=True)
    columns = ImportColumnSerializer(many=True)
    statuses = ImportStatusSerializer(many=True)
    people = ImportPersonSerializer(many=True)
    report = ImportReportEntrySerializer(many=True)

    def to_representation(self, instance: Import) -> Payload:
        return super().to_representation(vars(instance) | instance.preview)
