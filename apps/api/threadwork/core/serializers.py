"""Base serializers. Fields are declared in snake_case and are camelCase on the wire."""

from collections.abc import Callable, Iterable
from datetime import UTC, datetime
from functools import cache, lru_cache
from operator import attrgetter, itemgetter
from typing import Any
from uuid import UUID

from rest_framework import serializers

Payload = dict[str, Any]
_CompiledField = tuple[str, Callable[[Any], Any], Callable[[Any], Any]]


def camelize(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def _format_id(value: UUID | str) -> str:
    return _format_uuid_integer(value.int) if isinstance(value, UUID) else value


# Formatting a UUID is slow, and session and user ids repeat from row to row.
@lru_cache(maxsize=4096)
def _format_uuid_integer(integer: int) -> str:
    digits = f"{integer:032x}"
    return f"{digits[:8]}-{digits[8:12]}-{digits[12:16]}-{digits[16:20]}-{digits[20:]}"


def format_datetime(value: datetime) -> str:
    """Format as JavaScript's `toISOString` does, so that clients can compare the strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# By exact type, so that a subclass keeps its own `to_representation`.
_CONVERTERS: dict[type, Callable[[Any], Any]] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.ChoiceField: str,
    serializers.DateTimeField: format_datetime,
    serializers.FloatField: float,
    serializers.IntegerField: int,
    serializers.UUIDField: _format_id,
}


class _CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for name, field in fields.items():
            if "_" in name and field.source is None:
                field.source = name
        return {camelize(name): field for name, field in fields.items()}


class InputSerializer(_CamelCaseSerializer):
    @classmethod
    def parse(cls, data: object, *, partial: bool = False) -> dict[str, Any]:
        """Validate a body, query string or socket payload. The result has snake_case keys."""
        if data is None:
            raise serializers.ValidationError("The request has no data.")
        return dict(_get_validator(cls, partial).run_validation(data))


@cache
def _get_validator(serializer: type[InputSerializer], partial: bool) -> InputSerializer:
    """Shared by all requests, since an instance copies every field. It holds no request state."""
    return serializer(partial=partial)


class OutputSerializer(_CamelCaseSerializer):
    """Serializes an object or a dict to JSON primitives.

    DRF copies and binds every field per serializer instance; this class does so once per class.
    Hence there is no `context`, and a `source` is an attribute path, never a method.
    """

    @classmethod
    def serialize(cls, instance: object) -> Payload:
        payload = {}
        for key, read, convert in _compile_fields(cls, isinstance(instance, dict)):
            value = read(instance)
            payload[key] = None if value is None else convert(value)
        return payload

    @classmethod
    def serialize_many(cls, instances: Iterable[object]) -> list[Payload]:
        return [cls.serialize(instance) for instance in instances]

    def to_representation(self, instance: object) -> Payload:
        return self.serialize(instance)


@cache
def _compile_fields(serializer: type[OutputSerializer], is_dict: bool) -> list[_CompiledField]:
    create_getter: Callable[[str], Callable[[Any], Any]] = itemgetter if is_dict else attrgetter
    return [
        (
            key,
            (lambda instance: instance)
            if field.source == "*"
            else create_getter(str(field.source)),
            _get_converter(field),
        )
        for key, field in serializer().fields.items()
    ]


def _get_converter(field: Any) -> Callable[[Any], Any]:
    """The equivalent of `field.to_representation`, without its overhead for the common types."""
    if isinstance(field, OutputSerializer):
        return field.serialize
    if isinstance(field, serializers.ListSerializer) and isinstance(field.child, OutputSerializer):
        return field.child.serialize_many
    return _CONVERTERS.get(type(field), field.to_representation)


class PageSerializer(OutputSerializer):
    """Base of paginated lists. A subclass declares `results`."""

    next_cursor = serializers.CharField(allow_null=True)


class ErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
