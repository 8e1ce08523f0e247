"""Copies of tasks, with their subtasks unticked, in a constant number of statements."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from threadwork.chat.cards import insert_with_cards
from threadwork.checklists.subtasks import copy_subtasks
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.board_order import assign_first_orders
from threadwork.tasks.models import Task

COPIED_ATTRIBUTES = [
    "title",
    "description",
    "section_id",
    "assignee_id",
    "priority",
    "due_at",
    "due_all_day",
    "recurrence",
    "color",
    "needs_approval",
    "approver_id",
    "creator_id",
    "subtask_count",
]


def build_copy(original: Task, **attributes: Any) -> Task:
    """An unsaved copy in Created, without approval. `attributes` replace the copied values."""
    return Task(**{name: getattr(original, name) for name in COPIED_ATTRIBUTES} | attributes)


def save_copies(write: SessionWrite, copies: Mapping[UUID, Task]) -> None:
    """Insert `copies`, keyed by the id of their original, with cards and subtasks.

    They go first in their column. The originals can be in another session. Notifies nobody.
    """
    tasks = list(copies.values())
    assign_first_orders(write, tasks)
    insert_with_cards(write, tasks, preview_field="title")
    copy_subtasks(write, copies)
