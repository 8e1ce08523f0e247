from collections.abc import Collection, Sequence
from typing import NotRequired, TypedDict
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.chat.cards import detach_card, post_card
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.tombstones import create_tombstones, list_tombstones
from threadwork.sessions.writes import lock_item, lock_session


class ItemInput(TypedDict):
    id: NotRequired[UUID]
    text: str
    done: NotRequired[bool]


def create_checklist(
    *,
    user: User,
    session_id: UUID,
    title: str,
    items: Sequence[ItemInput] = (),
    checklist_id: UUID | None = None,
) -> Checklist:
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Checklist, checklist_id):
            return existing
        checklist = Checklist(id=checklist_id or uuid4(), creator=user, title=title)
        # The items' foreign key is checked at commit, so they can precede their checklist.
        checklist.loaded_items = _save_items(checklist, items=items)
        post_card(write, checklist, preview=title)
        return checklist


def update_checklist(
    *,
    user: User,
    checklist_id: UUID,
    title: str | None = None,
    items: Sequence[ItemInput] = (),
    deleted_item_ids: Collection[UUID] = (),
    item_order: Sequence[UUID] = (),
) -> Checklist:
    """Apply a diff, so that concurrent changes to other items and fields are kept."""
    with lock_item(user, Checklist, checklist_id, Level.EDIT) as (write, checklist):
        checklist.title = title or checklist.title
        deleted_rows = checklist.items.filter(id__in=deleted_item_ids)
        create_tombstones(deleted_rows.values_list("id", flat=True))
        deleted_rows.delete()
        items = _exclude_deleted_items(checklist, items)
        checklist.loaded_items = _save_items(checklist, items=items, item_order=item_order)
        write.save_item(checklist)
        return checklist


def set_item_done(*, user: User, checklist_id: UUID, item_id: UUID, done: bool) -> Checklist:
    with lock_item(user, Checklist, checklist_id, Level.COMMENT) as (write, checklist):
        checklist.loaded_items = list(checklist.items.all())
        item = next((item for item in checklist.loaded_items if item.id == item_id), None)
        if item is None:
            raise NotFoundError("This item was deleted.")
        if item.done != done:
            item.done = done
            item.save(update_fields=["done"])
            write.save_item(checklist)
        return checklist


def delete_checklist(*, user: User, checklist_id: UUID) -> Tombstone:
    with lock_item(user, Checklist, checklist_id, Level.EDIT) as (write, checklist):
        detach_card(write, message_id=checklist.message_id)
        return write.delete_item(checklist)


def _exclude_deleted_items(checklist: Checklist, items: Sequence[ItemInput]) -> list[ItemInput]:
    """Neither a concurrent edit nor a repeated request restores a deleted item."""
    item_ids = [item["id"] for item in items if "id" in item]
    tombstones = list_tombstones(ChecklistItem).filter(id__in=item_ids)
    deleted_ids = set(
        tombstones.exclude(id__in=checklist.items.values("id")).values_list("id", flat=True)
    )
    return [item for item in items if item.get("id") not in deleted_ids]


def _save_items(
    checklist: Checklist, *, items: Sequence[ItemInput], item_order: Sequence[UUID] = ()
) -> list[ChecklistItem]:
    """Upsert `items` and sort by `item_order`. Returns all of the checklist's items in order."""
    stored_rows = list(checklist.items.all())
    rows = {row.id: row for row in stored_rows}
    for item in items:
        item_id = item.get("id") or uuid4()
        row = rows.setdefault(item_id, ChecklistItem(id=item_id, checklist=checklist))
        row.text = item["text"]
        row.done = item.get("done", row.done)
    if len(rows) > limits.CHECKLIST_ITEMS:
        message = f"A checklist holds at most {limits.CHECKLIST_ITEMS} items."
        raise InvalidFieldError("items", message)

    indexes = {item_id: index for index, item_id in enumerate(item_order)}
    ordered_rows = sorted(rows.values(), key=lambda row: indexes.get(row.id, len(indexes)))
    for order, row in enumerate(ordered_rows):
        row.order = order
    ChecklistItem.objects.bulk_update(stored_rows, ["text", "done", "order"])
    # A plain insert: the id of another checklist's item is a conflict, never an overwrite.
    ChecklistItem.objects.bulk_create(list(rows.values())[len(stored_rows) :])
    return ordered_rows
