from collections.abc import Iterable
from uuid import UUID

from django.db.models import BooleanField, Expression, Func, IntegerField, Subquery, Value


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Slicing the queryset caps the count and its cost."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


class IsAnyOf(Func):
    """Like `__in`, with the ids as one array, which is far cheaper to compile."""

    template = "%(expressions)s::uuid[])"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, column: str, ids: Iterable[UUID] | Expression) -> None:
        if not isinstance(ids, Expression):
            ids = Value("{" + ",".join(row_id.hex for row_id in ids) + "}")
        super().__init__(column, ids)
