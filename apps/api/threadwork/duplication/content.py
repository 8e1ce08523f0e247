from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.events.models import Event
from threadwork.files.models import Folder
from threadwork.sessions.models import Session
from threadwork.tasks.models import Section, Task, TaskStatus

_SCHEDULE_ATTRIBUTES = ("due_at", "due_all_day", "recurrence", "occurrence_date", "occurrence_time")
_COLUMN_INDEXES = {status: index for index, status in enumerate(TaskStatus.values)}


@dataclass(frozen=True)
class SessionContent:
    """The rows of a session that its copy has."""

    sections: list[Section]
    folders: list[Folder]
    # Column by column, in the order of the board.
    tasks: list[Task]
    events: list[Event]
    # Without those that hold subtasks.
    checklists: list[Checklist]
    # Texts in order, by the id of their checklist and of their task.
    checklist_items: defaultdict[UUID, list[str]]
    subtasks: defaultdict[UUID, list[str]]


def load_content(session: Session) -> SessionContent:
    """Takes no lock, so a row can refer to one that was deleted between two statements."""
    tasks = Task.objects.filter(session=session)
    events = Event.objects.filter(session=session)
    folders = Folder.objects.filter(session=session)
    checklists = Checklist.objects.filter(session=session, task=None)
    items = ChecklistItem.objects.filter(checklist__session=session)
    if sum(rows.count() for rows in (tasks, events, folders, checklists)) > limits.DUPLICATED_ITEMS:
        raise _create_limit_error(limits.DUPLICATED_ITEMS, "tasks, events, checklists and folders")
    if items.count() > limits.DUPLICATED_CHECKLIST_ITEMS:
        raise _create_limit_error(limits.DUPLICATED_CHECKLIST_ITEMS, "subtasks and checklist items")

    checklist_items, subtasks = defaultdict(list), defaultdict(list)
    for checklist_id, task_id, text in items.values_list("checklist", "checklist__task", "text"):
        if task_id:
            subtasks[task_id].append(text)
        else:
            checklist_items[checklist_id].append(text)
    return SessionContent(
        tasks=sorted(_merge_occurrences(tasks.in_bulk()), key=_get_board_position),
        events=list(events.order_by("start_at", "id")),
        checklists=list(checklists.order_by("created_at", "id")),
        sections=list(Section.objects.filter(session=session).order_by("order", "id")),
        folders=list(folders.order_by("created_at", "id")),
        checklist_items=checklist_items,
        subtasks=subtasks,
    )


def _merge_occurrences(tasks: dict[UUID, Task]) -> Iterator[Task]:
    """One task for each repeat: its latest occurrence, with the schedule of its first."""
    successor_ids = {task.next_occurrence_id for task in tasks.values()}
    for first in tasks.values():
        if first.id in successor_ids:
            continue
        latest = first
        while latest.next_occurrence_id in tasks:
            latest = tasks[latest.next_occurrence_id]
        for name in _SCHEDULE_ATTRIBUTES:
            setattr(latest, name, getattr(first, name))
        yield latest


def _get_board_position(task: Task) -> tuple[int, float]:
    return _COLUMN_INDEXES[task.status], task.board_order


def _create_limit_error(limit: int, nouns: str) -> ApplicationError:
    message = f"This session is too large to duplicate. The limit is {limit:,} {nouns}."
    return ApplicationError(message, code="limit_reached")
