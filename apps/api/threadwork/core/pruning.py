from typing import Any

from django.db.models import QuerySet

BATCH_SIZE = 1000


def delete_in_batches(rows: QuerySet[Any]) -> None:
    """Call outside a transaction, so that each batch commits and releases its locks."""
    while primary_keys := list(rows.values_list("pk", flat=True)[:BATCH_SIZE]):
        rows.filter(pk__in=primary_keys).delete()
