"""Long lists as database rows, without a model instance and a serializer pass for each.

    page = paginate(select_rows(tasks, TaskSerializer), ordering=["created_at", "id"])

    class TaskPageSerializer(PageSerializer):
        results = RowListField(child=TaskSerializer())

This makes a page of 2,000 tasks about three times faster. The serializer still declares the
payload, and must be flat: each field is a column or an annotation, in its JSON form or a timestamp.
"""

from functools import cache
from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers

from threadwork.core.fields import TimestampField
from threadwork.core.serializers import Payload


def select_rows(
    queryset: QuerySet[Any], serializer_class: type[serializers.Serializer[Any]]
) -> QuerySet[Any, Any]:
    """Named tuples of the columns that `serializer_class` outputs, in the order of its fields."""
    sources = [field.source for field in _get_output_fields(serializer_class).values()]
    return queryset.values_list(*sources, named=True)


class RowListField(serializers.ListField):
    """The result of `select_rows` for the class of `child`. The JSON renderer formats the UUIDs."""

    def to_representation(self, data: Any) -> list[Payload]:
        fields = _get_output_fields(type(self.child))
        payloads = [dict(zip(fields, row, strict=True)) for row in data]
        for name, field in fields.items():
            if isinstance(field, TimestampField):
                for payload in payloads:
                    payload[name] = payload[name] and field.to_representation(payload[name])
        return payloads


@cache
def _get_output_fields(serializer_class: Any) -> dict[str, Any]:
    fields = serializer_class().fields
    return {name: field for name, field in fields.items() if not field.write_only}
