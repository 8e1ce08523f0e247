"""Long lists as database rows, without a model instance and a serializer pass for each.

    page = paginate_queryset(select_rows(tasks, TaskSerializer), ordering=["created_at", "id"])

    class TaskPageSerializer(PageSerializer):
        results = RowListField(child=TaskSerializer())

This makes a page of 2,000 tasks about 2.5 times faster. The serializer still declares the payload.
Each of its fields must have a column or an annotation as its source.
"""

from collections.abc import Callable, Iterable
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers

from threadwork.core.serializers import Payload

# The fields whose database value is already their JSON value. The JSON renderer formats a UUID.
# Matched by exact type, so a subclass's `to_representation` is always called.
_UNCONVERTED_FIELD_TYPES = {
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.FloatField,
    serializers.IntegerField,
    serializers.UUIDField,
}


class StringIdField(serializers.UUIDField):
    """For a row inside a socket event, whose JSON encoder does not accept a UUID."""


def select_rows(
    queryset: QuerySet[Any], serializer_class: type[serializers.Serializer[Any]], *extra_names: str
) -> QuerySet[Any, Any]:
    """Named tuples of the columns that `serializer_class` outputs, and of `extra_names`."""
    return queryset.values_list(*_list_sources(serializer_class), *extra_names, named=True)


def serialize_rows(rows: Iterable[Any], serializer: Any) -> list[Payload]:
    """Each of `rows` has an attribute for the source of each output field of `serializer`."""
    return list(map(_create_row_serializer(serializer), rows))


def _create_row_serializer(serializer: Any) -> Callable[[Any], Payload]:
    if type(serializer).to_representation is not serializers.Serializer.to_representation:
        raise TypeError(
            f"{type(serializer).__name__} overrides to_representation, which serialize_rows does "
            "not call. Use many=True, or convert the value in a field."
        )
    fields = _get_output_fields(serializer).items()
    getters = [(name, _create_value_getter(field.source)) for name, field in fields]
    converters = [
        (name, field.to_representation) for name, field in fields if _needs_conversion(field)
    ]

    def serialize_row(row: Any) -> Payload:
        payload = {name: get_value(row) for name, get_value in getters}
        for name, convert_value in converters:
            if (value := payload[name]) is not None:
                payload[name] = convert_value(value)
        return payload

    return serialize_row


def _create_value_getter(source: str) -> Callable[[Any], Any]:
    """`source` may be a dotted path. "*", that of a SerializerMethodField, is the row itself."""
    return (lambda row: row) if source == "*" else attrgetter(source)


def _needs_conversion(field: Any) -> bool:
    if type(field) is serializers.ListField:
        return _needs_conversion(field.child)
    return type(field) not in _UNCONVERTED_FIELD_TYPES


class RowListField(serializers.ListField):
    """The result of `select_rows` for the class of `child`."""

    def to_representation(self, data: Any) -> list[Payload]:
        return list(map(self.serialize_row, data))

    @cached_property
    def serialize_row(self) -> Callable[[Any], Payload]:
        return _create_row_serializer(self.child)


@cache
def _list_sources(serializer_class: Any) -> list[str]:
    return [field.source for field in _get_output_fields(serializer_class()).values()]


def _get_output_fields(serializer: Any) -> dict[str, Any]:
    return {name: field for name, field in serializer.fields.items() if not field.write_only}
