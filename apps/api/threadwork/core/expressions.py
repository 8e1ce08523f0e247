from collections.abc import Iterable
from uuid import UUID

from django.db.models import BooleanField, Expression, Func, IntegerField, Subquery, Value


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Slicing the queryset caps the count and its cost."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


def format_ids(ids: Iterable[UUID]) -> str:
    """An array literal. psycopg takes several times longer to adapt a list."""
    return "{" + ",".join([f"{row_id.int:032x}" for row_id in ids]) + "}"


class IsAnyOf(Func):
    """Like `__in`, with the ids as one array, which is far cheaper to compile."""

    template = "%(expressions)s::uuid[])"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, column: str, ids: Iterable[UUID] | Expression) -> None:
        super().__init__(column, ids if isinstance(ids, Expression) else Value(format_ids(ids)))
