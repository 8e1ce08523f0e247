"""Subtasks are the items of a checklist that has a `task`, and shares its title and its card."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import OuterRef, QuerySet

from threadwork.checklists.models import Checklist
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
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


def trash_subtasks(write: SessionWrite, tasks: Collection[Task]) -> None:
    """Add the checklist of each of `tasks` to the trash entry that the task already has."""
    checklists = list_subtask_checklists(tasks)
    write.record_deletions(checklists)
    task = Task.with_trash.filter(id=OuterRef("task"))
    checklists.update(trash_entry=task.values("trash_entry"))


def untrash_subtasks(write: SessionWrite, tasks: Collection[Task]) -> None:
    task_ids = [task.id for task in tasks]
    untrash_contents(write, Checklist.with_trash.filter(IsAnyOf("task", task_ids)))
