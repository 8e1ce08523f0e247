from collections.abc import Sequence
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityAction
from threadwork.chat.cards import detach_card, detach_cards, reattach_card, reattach_cards
from threadwork.chat.models import Message
from threadwork.checklists.models import Checklist
from threadwork.checklists.subtasks import list_subtask_checklists, trash_subtasks, untrash_subtasks
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.tombstones import list_tombstones
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.board_order import assign_board_order, assign_first_orders, list_tied_tasks
from threadwork.tasks.discussions import assign_discussion_counts
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_deletions, notify_restorations
from threadwork.tasks.selections import TaskChanges, TaskMissingError, lock_selection
from threadwork.tasks.unassignment import unassign_tasks
from threadwork.trash.models import TrashEntry, TrashKind
from threadwork.trash.selectors import list_restorable_entries
from threadwork.trash.services import (
    publish_trash_update,
    trash_item,
    trash_items,
    untrash_contents,
    untrash_item,
)


def delete_task(*, user: User, task_id: UUID) -> Tombstone:
    with lock_item(user, Task, task_id, Level.EDIT) as (write, task):
        notify_deletions([write], [task])
        detach_card(write, message_id=task.message_id)
        tombstone = trash_item(write, task, title=task.title)
        trash_subtasks(write, [task])
        return tombstone


def restore_task(write: SessionWrite, entry: TrashEntry) -> None:
    """Apply what the task missed: changes of access, new replies, and a tie in its column."""
    write.require_full_session()
    task = untrash_item(Task, entry)
    notify_restorations([task])
    unassign_tasks(write, task_ids=[task.id])
    task.refresh_from_db()
    assign_discussion_counts([task])
    assign_board_order(write, task, task.board_order)
    write.save_item(task)
    write.record_activity([task], ActivityAction.RESTORED)
    if card := Message.objects.filter(id=task.message_id).first():
        reattach_card(write, card, item_id=task.id, preview=task.title)
    untrash_subtasks(write, [task])


def delete_tasks(*, user: User, task_ids: Sequence[UUID]) -> TaskChanges:
    """`delete_task` as a bulk write. A trashed task is skipped, so a retry succeeds."""
    with lock_selection(user, task_ids, allow_trashed=True) as selection:
        untrashed = [task for task in selection.tasks if task.trash_entry_id is None]
        notify_deletions(selection.writes.values(), untrashed)
        for write, tasks in selection.group_by_session(untrashed):
            trash_tasks(write, tasks)
        checklists = Checklist.with_trash.filter(IsAnyOf("task", task_ids))
        deletions = [
            *list_tombstones(Task).filter(IsAnyOf("id", task_ids)),
            *list_tombstones(Checklist).filter(id__in=checklists.values("id")),
        ]
        return TaskChanges(deletions=deletions)


def trash_tasks(write: SessionWrite, tasks: Sequence[Task]) -> None:
    """Move `tasks` and their subtasks to the trash, and detach their cards. Notifies nobody."""
    detach_cards(write, message_ids=[task.message_id for task in tasks])
    trash_items(write, tasks, title_field="title")
    trash_subtasks(write, tasks)


def restore_tasks(*, user: User, task_ids: Sequence[UUID]) -> TaskChanges:
    """`restore_task` as a bulk write. Tasks outside the trash are returned as they are."""
    with lock_selection(user, task_ids, allow_trashed=True) as selection:
        trashed = [task for task in selection.tasks if task.trash_entry_id is not None]
        notify_restorations(trashed)
        for write, tasks in selection.group_by_session(trashed):
            _restore_session_tasks(write, [task.id for task in tasks])
        checklists = list_subtask_checklists(selection.tasks).prefetch_related("items")
        return TaskChanges(
            tasks=list(Task.objects.filter(IsAnyOf("id", task_ids))), checklists=list(checklists)
        )


def _restore_session_tasks(write: SessionWrite, task_ids: Sequence[UUID]) -> None:
    write.require_full_session()
    entries = list_restorable_entries().filter(IsAnyOf("item_id", task_ids), kind=TrashKind.TASK)
    # The expiry job sets `is_erasing` without the session lock, so the rows are locked too.
    locked_entries = list(entries.select_for_update())
    if len(locked_entries) < len(task_ids):
        raise TaskMissingError()
    rows = Task.with_trash.filter(IsAnyOf("id", task_ids))
    untrash_contents(write, rows)
    unassign_tasks(write, task_ids=task_ids)

    tasks = list(rows)
    write.save_items(assign_discussion_counts(tasks))
    tied_tasks = list_tied_tasks(write, tasks)
    assign_first_orders(write, tied_tasks)
    write.save_items(tied_tasks)
    write.record_activity(tasks, ActivityAction.RESTORED)
    reattach_cards(write, rows, preview_field="title")
    untrash_subtasks(write, tasks)
    TrashEntry.objects.filter(IsAnyOf("id", [entry.id for entry in locked_entries])).delete()
    publish_trash_update(write, locked_entries[0])
