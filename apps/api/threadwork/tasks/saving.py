"""The one path that saves an edit, single or bulk."""

from collections.abc import Sequence

from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.board_order import assign_board_order, assign_first_orders
from threadwork.tasks.edits import TaskEdit
from threadwork.tasks.repeats import create_next_occurrences, remove_next_occurrences


def save_edits(write: SessionWrite, edits: Sequence[TaskEdit]) -> None:
    """Save the edits of existing tasks. Every completion and reopening passes through here."""
    tasks_in_new_columns = []
    for edit in edits:
        if edit.requested_order is not None:
            assign_board_order(write, edit.task, edit.requested_order)
        elif edit.has_changed("status"):
            tasks_in_new_columns.append(edit.task)
    assign_first_orders(write, tasks_in_new_columns)
    toggled_tasks = [edit.task for edit in edits if edit.has_changed("completed_at")]
    remove_next_occurrences(write, [task for task in toggled_tasks if not task.completed_at])
    # A task that is already completed can gain a repeat.
    candidates = [edit.task for edit in edits if edit.has_changed("completed_at", "recurrence")]
    create_next_occurrences(write, candidates)
    write.save_items([edit.task for edit in edits])
