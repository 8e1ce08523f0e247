"""Writes tasks in the format of `transfers/csv_format.py`."""

import csv
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Set
from io import StringIO
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.accounts.selectors import list_co_members
from threadwork.tasks.models import Approval, Task, TaskStatus
from threadwork.transfers.csv_format import EXPORT_HEADERS, escape_cell, format_subtasks
from threadwork.transfers.exporting.content import iterate_board, load_subtasks


def write_task_csv(tasks: QuerySet[Task], *, user: User) -> Iterator[bytes]:
    # Only the members of an account see each other's addresses. A guest does not.
    co_member_ids = set(list_co_members(user).values_list("user_id", flat=True))
    # Without the byte order mark, Excel reads the file in the system's legacy encoding.
    yield BOM_UTF8 + _encode_rows([EXPORT_HEADERS])
    for batch in iterate_board(tasks):
        subtasks = load_subtasks(batch)
        rows = (
            _build_row(task, subtasks[task.id], user.time_zone, co_member_ids) for task in batch
        )
        yield _encode_rows([row[header] for header in EXPORT_HEADERS] for row in rows)


def format_status(task: Task) -> str:
    return "WIP" if task.status == TaskStatus.WIP else task.get_status_display()


def get_active_rule(task: Task) -> str:
    """Empty once the next occurrence exists, because that task continues the series."""
    has_successor = task.status == TaskStatus.COMPLETED and task.next_occurrence_id
    return task.recurrence["rule"] if task.recurrence and not has_successor else ""


def _build_row(
    task: Task, subtasks: list[tuple[str, bool]], user_time_zone: str, co_member_ids: Set[UUID]
) -> dict[str, str]:
    def get_email(person: User | None) -> str:
        return (person.email or "") if person and person.id in co_member_ids else ""

    time_zone = task.recurrence["timeZone"] if task.recurrence else user_time_zone
    return {
        "Title": task.title,
        "Description": task.description,
        "Status": format_status(task),
        "Priority": task.get_priority_display(),
        "Section": task.section.name if task.section else "",
        "Assignee": task.assignee.display_name if task.assignee else "",
        "Assignee email": get_email(task.assignee),
        "Due": _format_due(task, time_zone),
        "Time zone": time_zone,
        "Repeat": get_active_rule(task),
        "Subtasks": format_subtasks(subtasks),
        "Needs approval": "Yes" if task.needs_approval else "",
        "Approver": task.approver.display_name if task.approver else "",
        "Approver email": get_email(task.approver),
        "Approval": "" if task.approval == Approval.NONE else task.get_approval_display(),
        "Color": task.color,
        "Section order": str(task.section.order + 1) if task.section else "",
    }


def _format_due(task: Task, time_zone: str) -> str:
    if task.due_at is None:
        return ""
    if task.due_all_day:
        return task.due_at.date().isoformat()
    return task.due_at.astimezone(ZoneInfo(time_zone)).isoformat(sep=" ")


def _encode_rows(rows: Iterable[Iterable[str]]) -> bytes:
    buffer = StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    writer.writerows(map(escape_cell, row) for row in rows)
    return buffer.getvalue().encode()
