"""Who last changed a field, for the response to an edit conflict.

Tasks and events have it in their activity. Any other row of a session has a `TextEdit`.
"""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db.models import F, Model

from threadwork.activity.models import ActivityEntry, TextEdit
from threadwork.activity.recording import TRACKED_FIELDS
from threadwork.activity.selectors import LATEST_REVISION_FIRST
from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import Event
from threadwork.sessions.models import SyncedItem
from threadwork.sessions.writes import SessionWrite

TEXT_FIELDS = ("name", "title", "description", "text")

# By row id and field.
LastChanges = dict[tuple[UUID, str | None], ActivityEntry | TextEdit]


def record_text_edits(
    write: SessionWrite, edits: Iterable[tuple[Model, Mapping[str, Any]]]
) -> None:
    """Each of `edits` is a row that still has its stored values, and the changes to it."""
    text_edits = [
        TextEdit(
            session=write.session,
            model_label=row._meta.label_lower,
            row_id=row.pk,
            field=field,
            actor_id=write.actor_id,
        )
        for row, changes in edits
        for field in TEXT_FIELDS
        if field in changes and changes[field] != getattr(row, field)
    ]
    TextEdit.objects.bulk_create(
        text_edits,
        update_conflicts=True,
        unique_fields=["row_id", "field", "model_label"],
        update_fields=["session", "actor", "created_at"],
    )


def load_last_changes(rows: Sequence[Model]) -> LastChanges:
    """`rows` are of one model."""
    if not rows:
        return {}
    row_ids, first_row = [row.pk for row in rows], rows[0]
    if not (isinstance(first_row, SyncedItem) and first_row.item_kind in TRACKED_FIELDS):
        edits = TextEdit.objects.filter(
            IsAnyOf("row_id", row_ids), model_label=first_row._meta.label_lower
        )
        return {(edit.row_id, edit.field): edit for edit in edits}

    changes: LastChanges = {}
    for row in rows:
        if isinstance(row, Event):
            changes |= _load_inherited_changes(row)
    kind = first_row.item_kind.value
    entries = ActivityEntry.objects.filter(IsAnyOf(kind, row_ids), session=F(f"{kind}__session"))
    for entry in entries.order_by(kind, "field", *LATEST_REVISION_FIRST).distinct(kind, "field"):
        changes[getattr(entry, f"{kind}_id"), entry.field] = entry
    return changes


def _load_inherited_changes(event: Event) -> LastChanges:
    """An override or a split series starts with the values of the series that it came from."""
    changes: LastChanges = {}
    copied_event = event
    while source := copied_event.series or copied_event.split_from:
        entries = ActivityEntry.objects.filter(event=source, created_at__lte=event.created_at)
        for entry in entries.order_by("field", *LATEST_REVISION_FIRST).distinct("field"):
            changes.setdefault((event.id, entry.field), entry)
        copied_event = source
    return changes
