"""Inserts thousands of new tasks, in one statement per table and batch."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from threadwork.checklists.models import ChecklistItem
from threadwork.checklists.subtasks import build_subtask_checklist
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.board_order import assign_first_orders
from threadwork.tasks.models import Section, Task
from threadwork.tasks.reserved_cards import reserve_cards


def insert_tasks(
    write: SessionWrite,
    tasks: Sequence[Task],
    *,
    sections: Sequence[Section],
    subtasks: Mapping[UUID, Sequence[ChecklistItem]],
) -> None:
    """Insert `tasks` first in their columns, and the new `sections`. It posts no card.

    `subtasks` has unsaved items in order, by task id. The caller validates, and notifies if at all.
    """
    for task in tasks:
        items = subtasks.get(task.id, ())
        task.subtask_count, task.done_subtask_count = len(items), sum(item.done for item in items)
    write.insert_items(sections)
    assign_first_orders(write, tasks)
    reserve_cards(tasks)
    write.insert_items(tasks)

    checklists = {
        task.id: build_subtask_checklist(task, creator_id=task.creator_id)
        for task in tasks
        if task.subtask_count
    }
    for task_id, checklist in checklists.items():
        for order, item in enumerate(subtasks[task_id]):
            item.checklist, item.order = checklist, order
    # The items precede their checklists, whose payloads hold them. The key is checked at commit.
    ChecklistItem.objects.bulk_create(
        (item for task_id in checklists for item in subtasks[task_id]), batch_size=INSERT_BATCH_SIZE
    )
    write.insert_items(list(checklists.values()))
