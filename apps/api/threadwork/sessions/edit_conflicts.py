"""Detects concurrent edits of text fields and schedules. Call these under the row's lock.

`previous` holds the values that the editor started from, and `changes` those to write. Both have
model attribute names as keys.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Model

from threadwork.activity.last_changes import load_last_changes
from threadwork.core.errors import EditConflictError
from threadwork.core.serializers import (
    EditConflictSerializer,
    FieldValuesSerializer,
    serialize_output,
)

Values = Mapping[str, Any]

SCHEDULES = [("due_at", "due_all_day"), ("start_at", "end_at", "all_day")]


@dataclass
class EditConflict:
    field: str
    # None if the row was deleted.
    stored: Values | None
    item_id: UUID | None = None
    changed_by_id: UUID | None = None
    changed_at: datetime | None = None


def check_edit_conflicts(row: Model, changes: Values, previous: Values | None) -> None:
    """Raise 409 if `changes` would overwrite a value of `row` that the editor has not seen."""
    raise_edit_conflicts(find_edit_conflicts(row, changes, previous))


def check_bulk_edit_conflicts(
    rows: Sequence[Model], changes: Mapping[UUID, Values], previous: Mapping[UUID, Values]
) -> None:
    """`check_edit_conflicts` for `rows`, with `changes` and `previous` by row id.

    Each conflict has its row's id.
    """
    pairs = [
        (row, replace(conflict, item_id=row.pk))
        for row in rows
        for conflict in _compare_fields(row, changes[row.pk], previous[row.pk])
    ]
    raise_edit_conflicts(add_editors(pairs))


def raise_edit_conflicts(conflicts: Sequence[EditConflict]) -> None:
    if conflicts:
        raise EditConflictError(list(EditConflictSerializer(conflicts, many=True).data))


def find_edit_conflicts(row: Model, changes: Values, previous: Values | None) -> list[EditConflict]:
    conflicts = _compare_fields(row, changes, previous or {})
    return add_editors([(row, conflict) for conflict in conflicts])


def add_editors(pairs: Sequence[tuple[Model, EditConflict]]) -> list[EditConflict]:
    """Set `changed_by_id` and `changed_at` of the conflicts of rows of one model."""
    last_changes = load_last_changes([row for row, _ in pairs])
    for row, conflict in pairs:
        if entry := last_changes.get((row.pk, conflict.field)):
            conflict.changed_by_id, conflict.changed_at = entry.actor_id, entry.created_at
    return [conflict for _, conflict in pairs]


def _compare_fields(row: Model, changes: Values, previous: Values) -> list[EditConflict]:
    """A stored value that equals the new one is no conflict, so a retry succeeds."""
    conflicts = []
    for field, attributes in dict(map(_get_field_group, previous)).items():
        if changes.keys().isdisjoint(attributes):
            continue
        stored = {name: getattr(row, name) for name in attributes}
        initial = {name: previous.get(name, stored[name]) for name in attributes}
        edited = {name: changes.get(name, initial[name]) for name in attributes}
        if _normalize_values(stored) not in (_normalize_values(initial), _normalize_values(edited)):
            conflicts.append(EditConflict(field, stored))
    return conflicts


def _get_field_group(attribute: str) -> tuple[str, tuple[str, ...]]:
    """The conflict field that `attribute` belongs to, and all attributes of that field."""
    for attributes in SCHEDULES:
        if attribute in attributes:
            return "schedule", attributes
    return attribute, (attribute,)


def _normalize_values(values: Values) -> list[Any]:
    """Text is trimmed, and times have the precision of the API's output."""
    if None in values.values():
        # Without a `due_at`, `due_all_day` has no meaning.
        return []
    payload = serialize_output(FieldValuesSerializer, values)
    return [value.strip() if isinstance(value, str) else value for value in payload.values()]
