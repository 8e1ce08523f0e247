"""Writes activity by comparing rows before and after a write.

`SessionWrite` wraps every save and bulk update in `record_changes`, so no service calls it.
"""

from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from threadwork.activity.models import ActivityAction, ActivityEntry, ActivityField
from threadwork.activity.serializers import ActivityValuesSerializer
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.models import ItemKind, SyncedItem

# For each kind that has activity, the columns of each field. One save's entries have this order.
TRACKED_FIELDS: dict[str, dict[str, tuple[str, ...]]] = {
    ItemKind.TASK: {
        ActivityField.TITLE: ("title",),
        ActivityField.DESCRIPTION: ("description",),
        ActivityField.SCHEDULE: ("due_at", "due_all_day"),
        ActivityField.RECURRENCE: ("recurrence",),
        # The name is copied, because the entry outlives a deleted section.
        ActivityField.SECTION: ("section_id", "section__name"),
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
        ActivityEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)

    @contextmanager
    def record_save(self, item: SyncedItem) -> Iterator[None]:
        """Record the creation of `item` inside the block, or else its changes."""
        if item.item_kind not in TRACKED_FIELDS:
            yield
            return
        with self.record_changes(type(item)._default_manager.filter(id=item.id)) as existing_ids:
            yield
        if not existing_ids:
            self.record_actions([item], ActivityAction.CREATED, item.revision)

    @contextmanager
    def record_changes(self, items: QuerySet[Any]) -> Iterator[Collection[UUID]]:
        """Record what the block changes in `items`, with bulk statements. Yields their ids."""
        kind = items.model.item_kind
        old_rows = _load_tracked_values(items) if kind in TRACKED_FIELDS else {}
        yield old_rows.keys()
        if old_rows:
            # By id, because the changed rows may no longer match the filter of `items`.
            changed_items = items.model._base_manager.filter(IsAnyOf("id", old_rows))
            entries = self._build_change_entries(
                kind, old_rows, _load_tracked_values(changed_items)
            )
            ActivityEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)

    def _build_change_entries(
        self, kind: str, old_rows: dict[UUID, Any], new_rows: dict[UUID, Any]
    ) -> Iterator[ActivityEntry]:
        serializer = ActivityValuesSerializer()
        # The rows of a bulk update have few distinct values. By `repr`, as some are unhashable.
        payloads: dict[str, Any] = {}

        def serialize_values(columns: tuple[str, ...], values: tuple[Any, ...]) -> Any:
            key = repr((columns, values))
            if key not in payloads:
                payloads[key] = serializer.to_representation(
                    dict(zip(columns, values, strict=True))
                )
            return payloads[key]

        for item_id, old_row in old_rows.items():
            new_row = new_rows[item_id]
            for field, columns in TRACKED_FIELDS[kind].items():
                before = tuple(map(old_row.get, columns))
                after = tuple(map(new_row.get, columns))
                if before != after:
                    yield self._build_entry(
                        kind,
                        item_id,
                        session_id=new_row["session_id"],
                        revision=new_row["revision"],
                        action=ActivityAction.CHANGED,
                        field=field,
                        before=serialize_values(columns, before),
                        after=serialize_values(columns, after),
                    )

    def _build_entry(self, kind: str, item_id: UUID, **fields: Any) -> ActivityEntry:
        return ActivityEntry(actor_id=self.actor_id, **{f"{kind}_id": item_id}, **fields)


def _load_tracked_values(items: QuerySet[Any]) -> dict[UUID, Any]:
    fields = TRACKED_FIELDS[items.model.item_kind]
    columns = [column for field_columns in fields.values() for column in field_columns]
    return {row["id"]: row for row in items.values("id", "session_id", "revision", *columns)}
