"""Creates the next occurrence of a completed task, and removes it when the task is reopened.

Both run under the session's lock, and `next_occurrence_id` is set in the same transaction, so a
task gets its next occurrence once.
"""

from collections.abc import Sequence

from django.db.models import Exists, OuterRef

from threadwork.activity.models import ActivityEntry
from threadwork.checklists.models import Checklist
from threadwork.checklists.subtasks import copy_subtasks, list_subtask_checklists
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.board_order import assign_first_orders
from threadwork.tasks.copies import build_copy
from threadwork.tasks.models import FollowState, Task
from threadwork.tasks.notifications import remove_notifications
from threadwork.tasks.repeat_schedule import get_next_schedule
from threadwork.tasks.reserved_cards import HAS_POSTED_CARD, reserve_cards


def create_next_occurrences(write: SessionWrite, tasks: Sequence[Task]) -> None:
    """Sets `next_occurrence_id` on the completed ones of `tasks`, which the caller then saves."""
    occurrences = {}
    for task in tasks:
        needs_occurrence = task.completed_at and task.next_occurrence_id is None
        if needs_occurrence and (schedule := get_next_schedule(task)):
            occurrences[task.id] = build_copy(task, **schedule)
            task.next_occurrence_id = occurrences[task.id].id
    if not occurrences:
        return
    new_tasks = list(occurrences.values())
    assign_first_orders(write, new_tasks)
    reserve_cards(new_tasks)
    write.insert_items(new_tasks)
    copy_subtasks(write, occurrences)
    FollowState.objects.bulk_create(
        (
            FollowState(
                task=occurrences[row.task_id], user_id=row.user_id, is_following=row.is_following
            )
            for row in FollowState.objects.filter(IsAnyOf("task", occurrences))
        ),
        batch_size=INSERT_BATCH_SIZE,
    )
    new_rows = Task.objects.filter(IsAnyOf("id", [task.id for task in new_tasks]))
    new_rows.update(generated_revision=write.session.revision)


def remove_next_occurrences(write: SessionWrite, reopened_tasks: Sequence[Task]) -> None:
    """Clears `next_occurrence_id` where it removes one. The caller then saves `reopened_tasks`."""
    next_ids = [task.next_occurrence_id for task in reopened_tasks if task.next_occurrence_id]
    if not next_ids:
        return
    is_later = {"task": OuterRef("id"), "revision__gt": OuterRef("generated_revision")}
    # The task's own revision also advances when its column is renumbered, which is no edit.
    unedited_tasks = Task.objects.filter(
        IsAnyOf("id", next_ids),
        ~Exists(ActivityEntry.objects.filter(**is_later)),
        ~Exists(Checklist.objects.filter(**is_later)),
        ~HAS_POSTED_CARD,
        session=write.session,
    ).in_bulk()
    if not unedited_tasks:
        return
    remove_notifications(list(unedited_tasks.values()))
    write.delete_items(list_subtask_checklists(unedited_tasks.values()))
    write.delete_items(Task.objects.filter(IsAnyOf("id", unedited_tasks)))
    for task in reopened_tasks:
        if task.next_occurrence_id in unedited_tasks:
            task.next_occurrence_id = None
