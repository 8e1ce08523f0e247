"""Applies a diff to the items of a locked checklist, and keeps its `loaded_items` current."""

from collections.abc import Collection, Sequence
from typing import NotRequired, TypedDict
from uuid import UUID, uuid4

from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError
from threadwork.sessions.edit_conflicts import (
    EditConflict,
    Values,
    add_editors,
    find_edit_conflicts,
)
from threadwork.sessions.tombstones import create_tombstones, list_tombstones


class ItemInput(TypedDict):
    id: NotRequired[UUID]
    text: str
    done: NotRequired[bool]
    previous: NotRequired[Values]


class ItemMove(TypedDict):
    id: UUID
    after_id: UUID | None


def find_item_conflicts(
    checklist: Checklist, *, items: Sequence[ItemInput], deleted_items: Sequence[Values]
) -> list[EditConflict]:
    """`deleted_items` has the `id` and the previous `text` of items that the request deletes."""
    edits = [
        (item["id"], item["text"], item["previous"]["text"])
        for item in items
        if "id" in item and "text" in item.get("previous", {})
    ]
    deleted_ids = _find_deleted_ids(checklist, [item_id for item_id, _, _ in edits])
    conflicts = add_editors(
        [
            (ChecklistItem(id=item_id), EditConflict("text", stored=None, item_id=item_id))
            for item_id, _, _ in edits
            if item_id in deleted_ids
        ]
    )
    # A deletion discards the stored text, like an edit to the empty string.
    edits += [(item["id"], "", item["text"]) for item in deleted_items if "text" in item]
    rows = {row.id: row for row in checklist.ordered_items}
    for item_id, text, previous_text in edits:
        if item_id not in rows:
            continue
        for conflict in find_edit_conflicts(rows[item_id], {"text": text}, {"text": previous_text}):
            conflict.item_id = item_id
            conflicts.append(conflict)
    return conflicts


def list_item_edits(
    checklist: Checklist, *, items: Sequence[ItemInput], deleted_item_ids: Collection[UUID]
) -> list[tuple[ChecklistItem, Values]]:
    """Each stored item that the request names, with its new text. A deleted one's is empty."""
    texts = {item["id"]: item["text"] for item in items if "id" in item}
    texts |= dict.fromkeys(deleted_item_ids, "")
    return [(row, {"text": texts[row.id]}) for row in checklist.ordered_items if row.id in texts]


def delete_items(checklist: Checklist, item_ids: Collection[UUID]) -> None:
    if not item_ids:
        return
    rows = checklist.items.filter(id__in=item_ids)
    create_tombstones(rows.values_list("id", flat=True))
    rows.delete()
    checklist.loaded_items = list(checklist.items.all())


def exclude_deleted_items(checklist: Checklist, items: Sequence[ItemInput]) -> list[ItemInput]:
    """Neither a concurrent edit nor a repeated request restores a deleted item."""
    deleted_ids = _find_deleted_ids(checklist, [item["id"] for item in items if "id" in item])
    return [item for item in items if item.get("id") not in deleted_ids]


def save_items(
    checklist: Checklist,
    *,
    items: Sequence[ItemInput],
    item_order: Sequence[UUID] = (),
    item_moves: Sequence[ItemMove] = (),
) -> None:
    """Upsert `items`, sort by `item_order` and apply `item_moves`."""
    stored_rows = checklist.ordered_items
    stored_values = {row.id: _get_values(row) for row in stored_rows}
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
    ordered_ids = sorted(rows, key=lambda item_id: indexes.get(item_id, len(indexes)))
    for move in item_moves:
        _apply_move(ordered_ids, move)
    for order, item_id in enumerate(ordered_ids):
        rows[item_id].order = order
    changed_rows = [row for row in stored_rows if _get_values(row) != stored_values[row.id]]
    # Every row exists. `bulk_update` would build a CASE branch for each row and field.
    ChecklistItem.objects.bulk_create(
        changed_rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["text", "search_text", "done", "order"],
    )
    # A plain insert: the id of another checklist's item is a conflict, never an overwrite.
    ChecklistItem.objects.bulk_create(list(rows.values())[len(stored_rows) :])
    checklist.loaded_items = [rows[item_id] for item_id in ordered_ids]


def _get_values(row: ChecklistItem) -> tuple[str, bool, int]:
    return row.text, row.done, row.order


def _apply_move(ordered_ids: list[UUID], move: ItemMove) -> None:
    """Does nothing if either item is missing, because someone may have deleted it meanwhile."""
    item_id, after_id = move["id"], move["after_id"]
    if item_id not in ordered_ids or after_id not in (None, *ordered_ids) or after_id == item_id:
        return
    ordered_ids.remove(item_id)
    ordered_ids.insert(0 if after_id is None else ordered_ids.index(after_id) + 1, item_id)


def _find_deleted_ids(checklist: Checklist, item_ids: Collection[UUID]) -> set[UUID]:
    missing_ids = set(item_ids) - {row.id for row in checklist.ordered_items}
    if not missing_ids:
        return set()
    tombstones = list_tombstones(ChecklistItem).filter(id__in=missing_ids)
    return set(tombstones.values_list("id", flat=True))
