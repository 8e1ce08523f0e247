"""Idempotent creates. Clients generate ids, so a retried create must neither duplicate its row
nor restore one that was deleted in between.
"""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.models import UNSYNCED_KIND, SyncedItem, Tombstone

Row = TypeVar("Row", bound=Model)


class IdConflictError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("id", "This couldn't be saved.", code="conflict")


def find_existing_by_id(model: type[Row], row_id: UUID | None, **expected: object) -> Row | None:
    """Return the row that an earlier request created with `row_id`, if any.

    Raise 422 unless the row has the `expected` attribute values, and 404 if it was deleted.
    """
    if row_id is None:
        return None
    row = model._default_manager.filter(pk=row_id).first()
    if row is None:
        if list_tombstones(model).filter(id=row_id).exists():
            raise NotFoundError()
        return None
    if any(getattr(row, attribute) != value for attribute, value in expected.items()):
        raise IdConflictError()
    return row


def list_tombstones(model: type[Model]) -> QuerySet[Tombstone]:
    kind = model.item_kind if issubclass(model, SyncedItem) else UNSYNCED_KIND
    return Tombstone.objects.filter(kind=kind)


def create_tombstones(row_ids: Iterable[UUID]) -> None:
    """Call when deleting rows other than a `SyncedItem`, for which `SessionWrite` does this."""
    tombstones = [Tombstone(id=row_id, kind=UNSYNCED_KIND) for row_id in row_ids]
    # A restored session keeps its tombstone, whose retention restarts at the next deletion.
    Tombstone.objects.bulk_create(
        tombstones,
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id", "kind"],
        update_fields=["created_at"],
    )
