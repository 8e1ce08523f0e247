"""Repeated creates with a client-generated id. Session content uses `SessionWrite.find_repeat`."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Model

from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.core.models import RetiredId

Row = TypeVar("Row", bound=Model)


def find_existing(model: type[Row], row_id: UUID, **expected: object) -> Row | None:
    """Return the row with `row_id`, if any. Raise 422 unless it has the `expected` attributes."""
    try:
        row = model._default_manager.get(pk=row_id)
    except ObjectDoesNotExist:
        return None
    if any(getattr(row, attribute) != value for attribute, value in expected.items()):
        raise InvalidFieldError("id", "This couldn't be saved.", code="conflict")
    return row


def find_repeat(model: type[Row], row_id: UUID | None, **expected: object) -> Row | None:
    """Like `find_existing`, but raise 404 for an id passed to `retire_ids`."""
    if row_id is None:
        return None
    row = find_existing(model, row_id, **expected)
    if row is None and RetiredId.objects.filter(id=row_id).exists():
        raise NotFoundError()
    return row


def retire_ids(row_ids: Iterable[UUID]) -> None:
    """Call when deleting rows that are created through `find_repeat`."""
    rows = [RetiredId(id=row_id) for row_id in row_ids]
    RetiredId.objects.bulk_create(rows, ignore_conflicts=True)
