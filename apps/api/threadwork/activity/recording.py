"""Writes activity by comparing rows before and after a write.

`SessionWrite` wraps every save and bulk update in a recorder, so no service calls one.
"""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from threadwork.activity.models import ActivityAction, ActivityEntry, ActivityField
from threadwork.activity.serializers import ActivityValuesSerializer
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.core.serializers import Payload, serialize_output
from threadwork.sessions.models import ItemKind, SyncedItem
from threadwork.tasks.models import Section

ColumnsByField = dict[str, tuple[str, ...]]
RowsById = Mapping[UUID, Mapping[str, Any]]

# For each kind that has activity, the columns of each field. One save's entries have this order.
TRACKED_FIELDS: dict[str, ColumnsByField] = {
    ItemKind.TASK: {
        ActivityField.TITLE: ("title",),
        ActivityField.DESCRIPTION: ("description",),
        ActivityField.SCHEDULE: ("due_at", "due_all_day"),
        ActivityField.RECURRENCE: ("recurrence",),
        ActivityField.SECTION: ("section_id",),
        ActivityField.ASSIGNEE: ("assignee_id",),
        ActivityField.PRIORITY: ("priority",),
        ActivityField.COLOR: ("color",),
        ActivityField.STATUS: ("status",),
        ActivityField.NEEDS_APPROVAL: ("needs_approval",),
        ActivityField.APPROVER: ("approver_id",),
        ActivityField.APPROVAL: ("approval", "approval_reason"),
    },
    ItemKind.EVENT: {
        ActivityField.TITLE: ("title",),
        ActivityField.NOTES: ("notes",),
        ActivityField.SCHEDULE: ("start_at", "end_at", "all_day"),
        ActivityField.RECURRENCE: ("recurrence",),
        ActivityField.LOCATION: ("location",),
        ActivityField.ATTENDEES: ("attendee_ids",),
        ActivityField.REMINDER: ("reminder_minutes",),
    },
}


@dataclass(frozen=True, kw_only=True)
class ActivityRecorder:
    """Records the activity of one actor. It ignores the kinds that have no activity."""

    actor_id: UUID | None

    def record_actions(
        self, items: Iterable[SyncedItem], action: ActivityAction, revision: int
    ) -> None:
        entries = [
            self._build_entry(
                item.item_kind,
                item.id,
                session_id=item.session_id,
                revision=revision,
                action=action,
            )
            for item in items
            if item.item_kind in TRACKED_FIELDS
        ]
        if entries:
            ActivityEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)

    @contextmanager
    def record_saves(self, items: Sequence[SyncedItem]) -> Iterator[None]:
        """Record the creation or the changes of `items` of one kind, which the block saves."""
        kind = items[0].item_kind
        if kind not in TRACKED_FIELDS:
            yield
            return
        fields = TRACKED_FIELDS[kind]
        stored_items = type(items[0])._base_manager.filter(IsAnyOf("id", [row.id for row in items]))
        old_rows = _load_rows(stored_items, fields)
        yield
        new_rows = {
            item.id: {column: getattr(item, column) for column in old_rows.get(item.id, ())}
            for item in items
        }
        self._record_differences(kind, fields, old_rows, new_rows)
        created_items = [item for item in items if item.id not in old_rows]
        self.record_actions(created_items, ActivityAction.CREATED, items[0].revision)

    @contextmanager
    def record_update(self, items: QuerySet[Any], field_names: Iterable[str]) -> Iterator[None]:
        """Record the changes of the block, which updates `field_names` of `items` in bulk."""
        model = items.model
        updated_columns = {model._meta.get_field(name).attname for name in field_names}
        fields = {
            field: columns
            for field, columns in TRACKED_FIELDS.get(model.item_kind, {}).items()
            if updated_columns.intersection(columns)
        }
        old_rows = _load_rows(items, fields) if fields else {}
        yield
        if old_rows:
            # By id, because the changed rows may no longer match the filter of `items`.
            new_rows = _load_rows(model._base_manager.filter(IsAnyOf("id", old_rows)), fields)
            self._record_differences(model.item_kind, fields, old_rows, new_rows)

    def _record_differences(
        self, kind: str, fields: ColumnsByField, old_rows: RowsById, new_rows: RowsById
    ) -> None:
        serialize_values = _create_values_serializer()
        entries = []
        for item_id, old_row in old_rows.items():
            new_row = new_rows[item_id]
            for field, columns in fields.items():
                before = {column: old_row[column] for column in columns}
                after = {column: new_row[column] for column in columns}
                if before != after:
                    entry = self._build_entry(
                        kind,
                        item_id,
                        session_id=new_row["session_id"],
                        revision=new_row["revision"],
                        action=ActivityAction.CHANGED,
                        field=field,
                        before=serialize_values(before),
                        after=serialize_values(after),
                    )
                    entries.append(entry)
        _add_section_names(entries)
        ActivityEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)

    def _build_entry(self, kind: str, item_id: UUID, **fields: Any) -> ActivityEntry:
        return ActivityEntry(actor_id=self.actor_id, **{f"{kind}_id": item_id}, **fields)


def _load_rows(items: QuerySet[Any], fields: ColumnsByField) -> RowsById:
    columns = [column for field_columns in fields.values() for column in field_columns]
    return {row["id"]: row for row in items.values("id", "session_id", "revision", *columns)}


def _create_values_serializer() -> Callable[[dict[str, Any]], Payload]:
    """The rows of a bulk update have few distinct values, and each is serialized once."""
    # By `repr`, as some values are unhashable.
    payloads: dict[str, Payload] = {}

    def serialize_values(values: dict[str, Any]) -> Payload:
        key = repr(values)
        if key not in payloads:
            payloads[key] = serialize_output(ActivityValuesSerializer, values)
        return payloads[key]

    return serialize_values


def _add_section_names(entries: Iterable[ActivityEntry]) -> None:
    """The name is copied, because the entry outlives a deleted section."""
    section_entries = [entry for entry in entries if entry.field == ActivityField.SECTION]
    if not section_entries:
        return
    payloads: list[Any] = [row for entry in section_entries for row in (entry.before, entry.after)]
    sections = Section.with_deleted.filter(id__in={payload["sectionId"] for payload in payloads})
    names = {str(section.id): section.name for section in sections}
    for payload in payloads:
        payload["sectionName"] = names.get(payload["sectionId"])
