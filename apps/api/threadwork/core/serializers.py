"""Base serializers. Fields are declared in snake_case and are camelCase on the wire."""

from functools import cache
from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from threadwork.core.fields import TimestampField

Payload = dict[str, Any]
CONFLICT_FIELDS = ["name", "title", "description", "notes", "location", "text", "schedule"]


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_declared_fields(self) -> dict[str, Any]:
        """The fields by snake_case name. Override this to add fields at run time."""
        return super().get_fields()

    # Renames the fields, not the keys of the result, so the keys of a DictField stay unchanged.
    def get_fields(self) -> dict[str, Any]:
        fields = self.get_declared_fields()
        for name, field in fields.items():
            if "_" in name:
                self._keep_snake_case_lookups(name, field)
        return {to_camel_case(name): field for name, field in fields.items()}

    def _keep_snake_case_lookups(self, name: str, field: Any) -> None:
        """DRF derives the source, `get_<name>` and `validate_<name>` from the renamed field."""
        field.source = field.source or name
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        if validate_field := getattr(self, f"validate_{name}", None):
            setattr(self, f"validate_{to_camel_case(name)}", validate_field)


# The base of paginated lists. A subclass declares `results`. Without many=False, openapi.yaml
# would describe the response of a viewset's `list` action as an array of pages.
@extend_schema_serializer(many=False)
class PageSerializer(CamelCaseSerializer):
    next_cursor = serializers.CharField(allow_null=True)


class FieldValuesSerializer(CamelCaseSerializer):
    """The values of one text field or one schedule. The other keys are absent."""

    name = serializers.CharField(required=False)
    title = serializers.CharField(required=False)
    description = serializers.CharField(required=False)
    notes = serializers.CharField(required=False)
    location = serializers.CharField(required=False)
    text = serializers.CharField(required=False)
    due_at = TimestampField(required=False, allow_null=True)
    due_all_day = serializers.BooleanField(required=False)
    start_at = TimestampField(required=False)
    end_at = TimestampField(required=False)
    all_day = serializers.BooleanField(required=False)

    def to_representation(self, instance: dict[str, Any]) -> Payload:
        # DRF outputs null for a nullable field that `instance` lacks.
        payload = super().to_representation(instance)
        return {key: value for key, value in payload.items() if self.fields[key].source in instance}


class EditConflictSerializer(CamelCaseSerializer):
    field = serializers.ChoiceField(CONFLICT_FIELDS)
    item_id = serializers.UUIDField(
        allow_null=True, help_text="The checklist item for `text`, or the task of a bulk update."
    )
    stored = FieldValuesSerializer(allow_null=True, help_text="Null for a deleted checklist item.")
    changed_by_id = serializers.UUIDField(allow_null=True)
    changed_at = TimestampField(allow_null=True)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
    conflicts = EditConflictSerializer(many=True, required=False, help_text="For `edit_conflict`.")


def validate_input(
    serializer_class: type[CamelCaseSerializer], data: object, *, partial: bool = False
) -> dict[str, Any]:
    """Return the `validated_data` of a body, query string or socket payload, or raise 422."""
    return dict(_get_shared_serializer(serializer_class, partial).run_validation(data))


def serialize_output(serializer_class: type[CamelCaseSerializer], instance: object) -> Payload:
    """Equals `serializer_class(instance).data`, without building the fields on each call."""
    return _get_shared_serializer(serializer_class, False).to_representation(instance)


@cache
def _get_shared_serializer(
    serializer_class: type[CamelCaseSerializer], partial: bool
) -> CamelCaseSerializer:
    """DRF copies every field for each instance, which takes longer than using them once.

    All threads share the result, so a serializer must not store a request's values on `self`.
    """
    return serializer_class(partial=partial)
