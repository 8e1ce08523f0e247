"""Subtasks are the items of a checklist that has a `task`, and shares its title and its card."""

from collections.abc import Collection, Mapping
from uuid import UUID

from django.db.models import OuterRef, QuerySet

from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task
from threadwork.trash.services import untrash_contents


def build_subtask_checklist(task: Task, *, creator_id: UUID) -> Checklist:
    return Checklist(task=task, title=task.title, message_id=task.message_id, creator_id=creator_id)


def list_subtask_checklists(tasks: Collection[Task]) -> QuerySet[Checklist]:
    return Checklist.objects.filter(IsAnyOf("task", [task.id for task in tasks]))


def require_no_task(checklist: Checklist) -> None:
    if checklist.task_id is not None:
        message = "These are a task's subtasks. Rename or delete the task instead."
        raise ApplicationError(message, code="belongs_to_task")


def update_subtask_counts(write: SessionWrite, checklist: Checklist) -> None:
    """Call after a change to the items of `checklist`, which need not have a task."""
    task = checklist.task
    if task is None:
        return
    items = checklist.ordered_items
    counts = (len(items), sum(item.done for item in items))
    if counts != (task.subtask_count, task.done_subtask_count):
        task.subtask_count, task.done_subtask_count = counts
        write.save_item(task)


def rename_subtasks(write: SessionWrite, task: Task) -> None:
    if checklist := list_subtask_checklists([task]).first():
        checklist.title = task.title
        write.save_item(checklist)


def copy_subtasks(write: SessionWrite, copies: Mapping[UUID, Task]) -> None:
    """Give each of `copies`, keyed by the id of its original, the original's subtasks unticked."""
    checklists = {
        original_id: build_subtask_checklist(task, creator_id=task.creator_id)
        for original_id, task in copies.items()
        if task.subtask_count
    }
    if not checklists:
        return
    originals = ChecklistItem.objects.filter(IsAnyOf("checklist__task", checklists))
    # The items precede their checklists, whose payloads hold them. The key is checked at commit.
    ChecklistItem.objects.bulk_create(
        (
            ChecklistItem(checklist=checklists[original_id], text=text, order=order)
            for original_id, text, order in originals.values_list(
                "checklist__task", "text", "order"
            )
        ),
        batch_size=INSERT_BATCH_SIZE,
    )
    write.insert_items(list(checklists.values()))


def move_subtasks(target: SessionWrite, tasks: Collection[Task]) -> None:
    """Call after `tasks` got their cards in `target`."""
    card_ids: dict[UUID | None, UUID] = {task.id: task.message_id for task in tasks}
    checklists = list(list_subtask_checklists(tasks))
    for checklist in checklists:
        checklist.message_id = card_ids[checklist.task_id]
    target.save_moved_items(checklists)


def trash_subtasks(write: SessionWrite, tasks: Collection[Task]) -> None:
    """Add the checklist of each of `tasks` to the trash entry that the task already has."""
    checklists = list_subtask_checklists(tasks)
    if not checklists.exists():
        return
    write.record_deletions(checklists)
    task = Task.with_trash.filter(id=OuterRef("task"))
    checklists.update(trash_entry=task.values("trash_entry"))


def untrash_subtasks(write: SessionWrite, tasks: Collection[Task]) -> None:
    task_ids = [task.id for task in tasks]
    untrash_contents(write, Checklist.with_trash.filter(IsAnyOf("task", task_ids)))
