from collections.abc import Collection, Iterable, Mapping
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import (
    BooleanField,
    F,
    Field,
    Func,
    IntegerField,
    JSONField,
    Lookup,
    QuerySet,
    Subquery,
    TextField,
    UUIDField,
    Value,
)
from django.db.models.functions import Cast
from django.db.models.sql.compiler import SQLCompiler


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Slicing the queryset caps the count and its cost."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


class IsAnyOf(Lookup):
    """`column = ANY(ids)`, for a long list of UUIDs.

    The `__in` lookup resolves and adapts each id separately, which for a few hundred ids takes
    longer than the query. This lookup passes one array literal.
    """

    prepare_rhs = False

    def __init__(self, column: str, ids: Iterable[UUID]) -> None:
        super().__init__(F(column), _format_array(ids))

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, Any]:
        column, parameters = compiler.compile(self.lhs)
        return f"{column} = ANY(%s::uuid[])", (*parameters, self.rhs)


class IsAnyOfSubquery(Func):
    """`column = ANY(ARRAY(ids))`, where `ids` selects one column.

    With `__in`, a prepared statement underestimates the rows of the permission view, and scans the
    indexes of its other conditions again for each of them. An array is evaluated once, but without
    an index it is searched linearly, which is slower than `__in` for thousands of ids.
    """

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, column: str, ids: QuerySet[Any, UUID]) -> None:
        super().__init__(column, ArraySubquery(ids))


class IsAnyPairOf(Func):
    """`(first_column, second_column) IN id_pairs`, for a long list of pairs of UUIDs."""

    template = "(%(expressions)s)"
    arg_joiner = " IN "
    output_field = BooleanField()

    def __init__(
        self, first_column: str, second_column: str, id_pairs: Collection[tuple[UUID, UUID]]
    ) -> None:
        arrays = Func(
            Value(_format_array(first_id for first_id, _ in id_pairs)),
            Value(_format_array(second_id for _, second_id in id_pairs)),
            template="(SELECT * FROM unnest(%(expressions)s::uuid[]))",
            arg_joiner="::uuid[], ",
        )
        super().__init__(Func(first_column, second_column, function="ROW"), arrays)


class IdArray(Func):
    """`ids` for an array lookup such as `__overlap`, which compiles each element of a list."""

    template = "%(expressions)s::uuid[]"
    output_field = ArrayField(UUIDField())

    def __init__(self, ids: Iterable[UUID]) -> None:
        super().__init__(Value(_format_array(ids)))


class ValueById(Cast):
    """`values[column]`, for an UPDATE that gives each of many rows its own non-null value."""

    def __init__(
        self, column: str, values: Mapping[UUID, object], output_field: "Field[Any, Any]"
    ) -> None:
        texts = {str(row_id): str(value) for row_id, value in values.items()}
        text = Func(
            Value(texts, JSONField()),
            Cast(column, TextField()),
            function="jsonb_extract_path_text",
            output_field=TextField(),
        )
        super().__init__(text, output_field)


def _format_array(ids: Iterable[UUID]) -> str:
    return "{" + ",".join(row_id.hex for row_id in ids) + "}"
