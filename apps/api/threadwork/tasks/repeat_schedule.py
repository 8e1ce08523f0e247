"""Where a repeating task is in its series. Runs no statement.

A task stores the date and time that its rule gave it, apart from its due date. Postponing changes
only the due date, so the series stays where it was. COUNT is the number of occurrences from this
one on.
"""

from dataclasses import replace
from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from threadwork.core.recurrence.rules import parse_rule
from threadwork.core.recurrence.series import Recurrence, Series
from threadwork.tasks.models import Task, TaskStatus


def apply_repeat_rules(*, previous: Task, task: Task) -> None:
    """Reject the change from `previous` to `task`, or set the fields that follow from it."""
    if task.recurrence is None:
        task.occurrence_date = task.occurrence_time = None
    elif previous.recurrence is None or not _has_same_days(previous.recurrence, task.recurrence):
        was_completed = previous.status == task.status == TaskStatus.COMPLETED
        _start_series(task, task.recurrence, keeps_due_date=was_completed)
    else:
        if (task.due_at, task.due_all_day) != (previous.due_at, previous.due_all_day):
            _apply_due_date(task, task.recurrence, _get_start(previous, task.recurrence))
        if task.recurrence != previous.recurrence:
            get_series(task, task.recurrence).validate()


def get_next_schedule(task: Task) -> dict[str, Any] | None:
    """The attributes of the occurrence that follows `task`, or None if it has none."""
    if task.recurrence is None:
        return None
    series = get_series(task, task.recurrence)
    last_day = max(_get_local_due_time(task, task.recurrence)[0], _get_today(task.recurrence))
    due_at = series.get_next_occurrence(datetime.combine(last_day, time.max, series.zone))
    if due_at is None:
        return None
    _, remaining_rule = series.split_rule(due_at)
    return {
        "due_at": due_at,
        "due_all_day": series.all_day,
        "recurrence": {**task.recurrence, "rule": remaining_rule},
        "occurrence_date": series.get_local_date(due_at),
        "occurrence_time": None if series.all_day else series.wall_clock,
    }


def _start_series(task: Task, recurrence: Recurrence, *, keeps_due_date: bool) -> None:
    """Move the due date to the rule's first date, from the due date or else from today.

    With `keeps_due_date` it stays, so that a completed task does not use up that first date.
    """
    day, wall_clock = _get_local_due_time(task, recurrence)
    series = Series.from_local_start(recurrence, day, wall_clock)
    first_at = series.validate()
    task.occurrence_date, task.occurrence_time = series.get_local_date(first_at), wall_clock
    if not keeps_due_date and (task.due_at is None or task.occurrence_date != day):
        task.due_at, task.due_all_day = first_at, series.all_day


def _apply_due_date(task: Task, recurrence: Recurrence, start: tuple[date, time | None]) -> None:
    """A new time on the occurrence's day, or an earlier day of the rule, restarts the series."""
    task.occurrence_date, task.occurrence_time = start
    day, wall_clock = _get_local_due_time(task, recurrence)
    if task.due_at is None or day > task.occurrence_date:
        return
    series = Series.from_local_start(recurrence, day, wall_clock)
    if series.has_occurrence(series.start_at):
        task.occurrence_date, task.occurrence_time = day, wall_clock


def _has_same_days(first: Recurrence, second: Recurrence) -> bool:
    """Whether the two differ at most in their end."""
    rules = {replace(parse_rule(row["rule"]), count=None, until=None) for row in (first, second)}
    return len(rules) == 1 and first["timeZone"] == second["timeZone"]


def get_series(task: Task, recurrence: Recurrence) -> Series:
    return Series.from_local_start(recurrence, *_get_start(task, recurrence))


def _get_start(task: Task, recurrence: Recurrence) -> tuple[date, time | None]:
    """A copy of a task has no `occurrence_date`, and starts a series at its due date."""
    if task.occurrence_date is None:
        return _get_local_due_time(task, recurrence)
    return task.occurrence_date, task.occurrence_time


def _get_local_due_time(task: Task, recurrence: Recurrence) -> tuple[date, time | None]:
    """The due day and time in the rule's zone. Today for a task without a due date."""
    if task.due_at is None:
        return _get_today(recurrence), None
    if task.due_all_day:
        return task.due_at.astimezone(UTC).date(), None
    local_due = task.due_at.astimezone(ZoneInfo(recurrence["timeZone"]))
    return local_due.date(), local_due.time().replace(fold=0)


def _get_today(recurrence: Recurrence) -> date:
    return timezone.localdate(timezone=ZoneInfo(recurrence["timeZone"]))
