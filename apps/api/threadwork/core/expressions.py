from django.db.models import IntegerField, Subquery


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Slicing the queryset caps the count and its cost."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()
