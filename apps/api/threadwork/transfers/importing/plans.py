"""A plan is everything that an import would create. Building one runs no statement."""

from dataclasses import dataclass
from itertools import islice
from pathlib import PurePath
from typing import Any

import orjson

from threadwork.core import limits
from threadwork.core.text import has_visible_character
from threadwork.transfers.importing.corrections import Corrections
from threadwork.transfers.importing.formats.encodings import choose_decoded_sheets
from threadwork.transfers.importing.formats.spreadsheets import map_spreadsheet
from threadwork.transfers.importing.formats.tables import find_table
from threadwork.transfers.importing.formats.todoist import is_todoist_table, map_todoist
from threadwork.transfers.importing.formats.trello import map_trello
from threadwork.transfers.importing.mappings import Mappings
from threadwork.transfers.importing.reading.documents import Document
from threadwork.transfers.importing.schedules import ScheduleReader, choose_date_order
from threadwork.transfers.importing.sources import Source
from threadwork.transfers.importing.targets import Target
from threadwork.transfers.importing.task_planning import PlannedTask, TaskPlanner, has_repeat
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.models import ImportField

DEFAULT_SESSION_NAME = "Imported tasks"
_TOO_MANY_COMMENTS_MESSAGE = (
    f"This file has more than {limits.IMPORT_COMMENTS:,} comments, counting those that long "
    "descriptions need. Split the file and import each part."
)


@dataclass
class Plan:
    source: Source
    mappings: Mappings
    tasks: list[PlannedTask]
    session_name: str
    session_description: str
    # Why the file's content cannot be imported: it has no task, or exceeds a limit.
    content_error: str | None

    @property
    def blocker(self) -> str | None:
        for question in self.source.questions:
            if question.answer is None:
                return f"Answer this first: {question.text}"
        columns = self.source.columns
        has_title = any(column.field == ImportField.TITLE for column in columns)
        if not has_title and any(column.examples for column in columns):
            return "Choose the column that holds the task titles."
        return self.content_error

    def build_preview(self) -> Any:
        """The JSON that `ImportSerializer` reads."""
        preview = {
            "format": self.source.format,
            "session_name": self.session_name,
            "blocker": self.blocker,
            "counts": {
                "tasks": len(self.source.tasks),
                "sections": len(self.mappings.sections),
                "people": len(self.mappings.people),
                "subtasks": sum(len(task.subtasks) for task in self.tasks),
                "comments": sum(len(task.comments) for task in self.tasks),
                "skipped": self.source.report.count_skipped(),
            },
            "questions": self.source.questions,
            "columns": self.source.columns,
            "statuses": list(islice(self.mappings.statuses.values(), limits.IMPORT_MAPPINGS)),
            "people": list(self.mappings.people.values()),
            "report": self.source.report.list_entries(),
        }
        return orjson.loads(orjson.dumps(preview))


def build_plan(
    document: Document, corrections: Corrections, target: Target, *, file_name: str
) -> Plan:
    source = _map_document(document, corrections)
    schedules = ScheduleReader(choose_date_order(source, corrections.answers))
    mappings = Mappings(source, corrections, target)
    content_error = _check_source_counts(source)
    tasks, comment_count = [], 0
    for task in [] if content_error else source.tasks:
        planner = TaskPlanner(
            task,
            mappings=mappings,
            schedules=schedules,
            report=source.report,
            target=target,
        )
        tasks.append(planner.plan_task())
        # Stopping here also bounds memory, because overlong descriptions become comments.
        comment_count += len(tasks[-1].comments)
        if comment_count > limits.IMPORT_COMMENTS:
            content_error = _TOO_MANY_COMMENTS_MESSAGE
            break
    names = [target.session_name, corrections.session_name, source.name, PurePath(file_name).stem]
    name = next((name for name in names if has_visible_character(name or "")), None)
    return Plan(
        source=source,
        mappings=mappings,
        tasks=tasks,
        session_name=shorten_line(name or DEFAULT_SESSION_NAME, limits.SESSION_NAME),
        session_description=_plan_session_description(source, target),
        content_error=content_error,
    )


def _map_document(document: Document, corrections: Corrections) -> Source:
    source = Source()
    if document.board is not None:
        map_trello(document.board, source)
        return source
    sheets = choose_decoded_sheets(document, corrections.answers, source)
    table = find_table(sheets, corrections.answers, source)
    if is_todoist_table(table):
        map_todoist(table, source)
    else:
        map_spreadsheet(table, corrections.columns, source)
    return source


def _plan_session_description(source: Source, target: Target) -> str:
    """Only a new session takes the description of the board or project."""
    max_length = limits.SESSION_DESCRIPTION if target.session_name is None else 0
    if excess_text := source.description[max_length:]:
        source.report.add_entry("project_description", excess_text)
    return source.description[:max_length]


def _check_source_counts(source: Source) -> str | None:
    tasks = source.tasks
    if not tasks:
        is_archived = any(entry.kind == "archived" for entry in source.report.list_entries())
        return "Every card on this board is archived." if is_archived else "This file has no tasks."
    subtask_count = sum(len(task.subtasks) for task in tasks)
    return (
        _check_count(len(tasks), limits.IMPORT_TASKS, "tasks")
        or _check_count(subtask_count, limits.IMPORT_SUBTASKS, "subtasks")
        or _check_count(sum(map(has_repeat, tasks)), limits.IMPORT_REPEATS, "repeating tasks")
    )


def _check_count(count: int, max_count: int, noun: str) -> str | None:
    if count <= max_count:
        return None
    return (
        f"This file has {count:,} {noun}, and an import takes up to {max_count:,}. "
        "Split the file and import each part."
    )
