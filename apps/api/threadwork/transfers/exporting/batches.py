"""Reads any number of rows in bounded memory. No cursor stays open between two batches."""

from collections.abc import Iterator, Sequence
from typing import Any

from django.db.models import QuerySet

from threadwork.core.pagination import OLDEST_FIRST, paginate_queryset

# A task or a checklist can be 25 times as long as a message.
ITEM_BATCH_SIZE = 200
MESSAGE_BATCH_SIZE = 1000


def iterate_batches(
    queryset: QuerySet[Any],
    *,
    ordering: Sequence[str] = OLDEST_FIRST,
    batch_size: int = ITEM_BATCH_SIZE,
) -> Iterator[list[Any]]:
    """Non-empty keyset batches. The fields in `ordering` must never change."""
    cursor = None
    while True:
        page = paginate_queryset(queryset, ordering=ordering, limit=batch_size, cursor=cursor)
        if page.results:
            yield page.results
        cursor = page.next_cursor
        if cursor is None:
            return


def iterate_sorted_batches(queryset: QuerySet[Any], *ordering: Any) -> Iterator[list[Any]]:
    """Non-empty batches in an `ordering` that users can change, such as the board's.

    The ids are read first, because a keyset would skip or repeat a row that moves meanwhile.
    """
    ids = list(queryset.order_by(*ordering, "id").values_list("id", flat=True))
    for offset in range(0, len(ids), ITEM_BATCH_SIZE):
        batch_ids = ids[offset : offset + ITEM_BATCH_SIZE]
        rows = queryset.in_bulk(batch_ids)
        if rows:
            yield [rows[row_id] for row_id in batch_ids if row_id in rows]
