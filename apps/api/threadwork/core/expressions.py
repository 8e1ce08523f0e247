from collections.abc import Iterable
from uuid import UUID

from django.db.models import BooleanField, Func, IntegerField, Subquery, Value


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Slicing the queryset caps the count and its cost."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


class IsAnyOf(Func):
    """`column = ANY(ids)`, for a long list of UUIDs.

    The `__in` lookup resolves and adapts each id separately, which for a few hundred ids takes
    longer than the query. This expression passes one array literal.
    """

    template = "%(expressions)s::uuid[])"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, column: str, ids: Iterable[UUID]) -> None:
        super().__init__(column, Value("{" + ",".join(row_id.hex for row_id in ids) + "}"))
