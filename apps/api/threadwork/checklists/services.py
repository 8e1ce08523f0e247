from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.activity.last_changes import record_text_edits
from threadwork.chat.cards import post_card, rename_card
from threadwork.chat.notifications import notify_posted
from threadwork.checklists.items import (
    ItemInput,
    ItemMove,
    delete_items,
    exclude_deleted_items,
    find_item_conflicts,
    list_item_edits,
    save_items,
)
from threadwork.checklists.models import Checklist
from threadwork.checklists.subtasks import (
    build_subtask_checklist,
    list_subtask_checklists,
    require_no_task,
    update_subtask_counts,
)
from threadwork.core.errors import NotFoundError
from threadwork.sessions.edit_conflicts import Values, find_edit_conflicts, raise_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item, lock_session
from threadwork.tasks.models import Task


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
        save_items(checklist, items=items)
        notify_posted(write, [post_card(write, checklist, preview=title)])
        return checklist


def update_checklist(*, user: User, checklist_id: UUID, **changes: Any) -> Checklist:
    """`changes` are the fields of `ChecklistUpdateSerializer`."""
    with lock_item(user, Checklist, checklist_id, Level.EDIT) as (write, checklist):
        _apply_changes(write, checklist, **changes)
        return checklist


def update_subtasks(*, user: User, task_id: UUID, **changes: Any) -> Checklist:
    """Creates the checklist on first use. `changes` are those of `SubtasksUpdateSerializer`."""
    with lock_item(user, Task, task_id, Level.EDIT) as (write, task):
        checklist = list_subtask_checklists([task]).first()
        checklist = checklist or build_subtask_checklist(task, creator_id=user.id)
        checklist.task = task
        _apply_changes(write, checklist, **changes)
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
            update_subtask_counts(write, checklist)
        return checklist


def _apply_changes(
    write: SessionWrite,
    checklist: Checklist,
    *,
    title: str | None = None,
    items: Sequence[ItemInput] = (),
    deleted_item_ids: Collection[UUID] = (),
    item_order: Sequence[UUID] = (),
    item_moves: Sequence[ItemMove] = (),
    previous: Values | None = None,
) -> None:
    """Apply a diff, so that concurrent changes to other items and fields are kept."""
    if title not in (None, checklist.title):
        require_no_task(checklist)
    checklist.loaded_items = list(checklist.items.all())
    previous_items = (previous or {}).get("deleted_items", [])
    deleted_items = [item for item in previous_items if item["id"] in deleted_item_ids]
    changes = {"title": title} if title else {}
    raise_edit_conflicts(
        find_edit_conflicts(checklist, changes, previous)
        + find_item_conflicts(checklist, items=items, deleted_items=deleted_items)
    )
    item_edits = list_item_edits(checklist, items=items, deleted_item_ids=deleted_item_ids)
    record_text_edits(write, [(checklist, changes), *item_edits])
    checklist.title = title or checklist.title
    delete_items(checklist, deleted_item_ids)
    items = exclude_deleted_items(checklist, items)
    save_items(checklist, items=items, item_order=item_order, item_moves=item_moves)
    write.save_item(checklist)
    update_subtask_counts(write, checklist)
    if title is not None:
        rename_card(write, message_id=checklist.message_id, preview=title)
