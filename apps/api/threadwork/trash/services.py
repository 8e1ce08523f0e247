"""Moves rows into and out of the trash. Each app's `deletion.py` adds the rules of its kinds."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet, UUIDField

from threadwork.activity.models import ActivityAction
from threadwork.core.errors import ForbiddenError
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.tombstones import list_tombstones
from threadwork.sessions.writes import SessionWrite
from threadwork.trash.models import Trashable, TrashableItem, TrashEntry, TrashKind
from threadwork.trash.serializers import TrashUpdateSerializer


def create_entry(
    write: SessionWrite, *, kind: str, item_id: UUID, title: str, item_count: int = 0
) -> TrashEntry:
    entry = TrashEntry.objects.create(
        kind=kind,
        item_id=item_id,
        session=write.session,
        title=title,
        item_count=item_count,
        deleted_by_id=write.actor_id,
    )
    publish_trash_update(write, entry)
    return entry


def publish_trash_update(write: SessionWrite, entry: TrashEntry) -> None:
    """Make those who may restore `entry` refetch their trash."""
    if entry.kind == TrashKind.SESSION:
        user_ids = [write.session.owner_id]
    else:
        user_ids = [user_id for user_id, level in write.levels.items() if level >= Level.EDIT]
    publish_event("trash:update", serialize_output(TrashUpdateSerializer, entry), user_ids=user_ids)


def trash_item(
    write: SessionWrite, item: TrashableItem, *, title: str, item_count: int = 0
) -> Tombstone:
    """Set `item.trash_entry` to a new entry, and publish `<kind>:delete`."""
    # In a direct session every item is shown as a message of its creator.
    if write.session.is_direct and getattr(item, f"{item.creator_field}_id") != write.actor_id:
        raise ForbiddenError("You can only delete what you sent yourself.")
    item.trash_entry = create_entry(
        write, kind=item.item_kind, item_id=item.id, title=title, item_count=item_count
    )
    item.save(update_fields=["trash_entry"])
    tombstone = write.record_deletion(item)
    write.record_activity([item], ActivityAction.DELETED)
    return tombstone


def trash_items(write: SessionWrite, items: Sequence[TrashableItem], *, title_field: str) -> None:
    """`trash_item` as a bulk write, with an entry for each of `items`. Not for direct sessions."""
    entries = TrashEntry.objects.bulk_create(
        TrashEntry(
            kind=item.item_kind,
            item_id=item.id,
            session=write.session,
            title=getattr(item, title_field),
            deleted_by_id=write.actor_id,
        )
        for item in items
    )
    entry_ids = {entry.item_id: entry.id for entry in entries}
    rows = type(items[0]).objects.filter(IsAnyOf("id", entry_ids))
    write.record_deletions(rows)
    rows.update(trash_entry=ValueById("id", entry_ids, UUIDField()))
    write.record_activity(items, ActivityAction.DELETED)
    publish_trash_update(write, entries[0])


def trash_contents(write: SessionWrite, items: QuerySet[Trashable], entry_id: UUID) -> None:
    """Add `items` to the entry of their container, as a bulk write."""
    write.record_deletions(items)
    items.update(trash_entry=entry_id)


def untrash_item(model: type[Trashable], entry: TrashEntry) -> Trashable:
    """Return the item of `entry`, which the caller must publish with `write.save_item`."""
    list_tombstones(model).filter(id=entry.item_id).delete()
    model.with_trash.filter(id=entry.item_id).update(trash_entry=None)
    return model.with_trash.get(id=entry.item_id)


def untrash_contents(write: SessionWrite, items: QuerySet[Trashable]) -> None:
    """Reverse `trash_contents`."""
    # Not a subquery, which PostgreSQL runs once per tombstone until it has analyzed the new ones.
    if item_ids := list(items.values_list("id", flat=True)):
        list_tombstones(items.model).filter(IsAnyOf("id", item_ids)).delete()
        write.update_items(items, trash_entry=None)
