"""Todoist's project export. A row's TYPE is task, section, note or meta."""

import re

from threadwork.core.text import has_visible_character
from threadwork.transfers.importing.formats.subtasks import add_subtask
from threadwork.transfers.importing.formats.tables import Table, format_row
from threadwork.transfers.importing.reading.documents import Row
from threadwork.transfers.importing.repeat_phrases import is_repeat_phrase
from threadwork.transfers.importing.sources import (
    Comment,
    Person,
    Source,
    SourceTask,
    format_details,
)
from threadwork.transfers.importing.text import convert_markdown
from threadwork.transfers.importing.vocabulary import get_lookup_key
from threadwork.transfers.models import ImportFormat

# 4 means no priority.
_PRIORITIES: dict[float | None, str] = {1: "Critical", 2: "High", 3: "Medium", 4: ""}
_USER_ID_SUFFIX = re.compile(r" ?\([0-9]+\)$")
_KNOWN_HEADERS = {
    *("type", "content", "description", "priority", "indent", "author", "responsible"),
    *("date", "datelang", "timezone", "duration", "durationunit", "deadline", "deadlinelang"),
    "iscollapsed",
}


def is_todoist_table(table: Table) -> bool:
    return table.has_headers("TYPE", "CONTENT", "INDENT")


def map_todoist(table: Table, source: Source) -> None:
    source.format = ImportFormat.TODOIST
    keys = [get_lookup_key(header) for header in table.headers]
    # Each top-level task, followed by its subtasks. A note belongs to the last of them.
    task_groups: list[list[SourceTask]] = []
    section, project_notes = "", []
    for row in table.rows:
        values = {key: row.get_cell(index) for index, key in enumerate(keys)}
        row_type, content = get_lookup_key(values["type"]), values["content"]
        if row_type == "section":
            section = content
            source.sections.append(section)
            project_notes += format_details({section: values.get("description")})
        elif row_type == "task" and has_visible_character(content):
            task = _build_task(row, values, section)
            task.details += _list_other_values(row, table.headers, keys)
            if task_groups and (_parse_number(values["indent"]) or 1) > 1:
                task_groups[-1].append(task)
            else:
                task_groups.append([task])
        elif row_type == "note" and task_groups:
            comment = Comment(content, _get_name(values, "author"), values.get("date", ""))
            task_groups[-1][-1].comments.append(comment)
        elif row_type == "note":
            project_notes.append(content)
        elif row_type != "meta":
            kind = "no_title" if row_type == "task" else "unknown_row"
            source.report.add_entry(kind, format_row(row))

    source.description = "\n\n".join(project_notes)
    for task, *subtasks in task_groups:
        source.tasks.append(task)
        for subtask in subtasks:
            add_subtask(task, subtask, source.report)


def _build_task(row: Row, values: dict[str, str], section: str) -> SourceTask:
    title, labels = _split_labels(values["content"])
    date, deadline = values.get("date", ""), values.get("deadline", "")
    is_repeating = is_repeat_phrase(date)
    responsible, priority = _get_name(values, "responsible"), values.get("priority", "")
    duration = values.get("duration", "")
    details = {
        "Labels": ", ".join(labels),
        "Deadline": date and deadline,
        "Duration": duration and f"{duration} {values.get('durationunit', '')}".strip(),
        # "every!" counts from completion, and a repeat here follows the calendar.
        "Repeat in Todoist": date if is_repeating and "!" in date else "",
        "Created by": _get_name(values, "author"),
    }
    return SourceTask(
        location=f"Row {row.number}",
        title=title,
        description=convert_markdown(values.get("description", "")),
        priority=_PRIORITIES.get(_parse_number(priority), priority),
        section=section,
        assignee=Person(responsible) if responsible else None,
        due="" if is_repeating else date or deadline,
        time_zone=values.get("timezone", ""),
        repeat=date if is_repeating else "",
        details=format_details(details),
    )


def _parse_number(text: str) -> float | None:
    """A spreadsheet program can save 1 as 1.0."""
    try:
        return float(text)
    except ValueError:
        return None


def _split_labels(content: str) -> tuple[str, list[str]]:
    """The export appends each label to the title, as " @label"."""
    words, labels = content.split(" "), []
    while len(words) > 1 and len(words[-1]) > 1 and words[-1].startswith("@"):
        labels.append(words.pop().removeprefix("@"))
    return " ".join(words), labels[::-1]


def _get_name(values: dict[str, str], key: str) -> str:
    return _USER_ID_SUFFIX.sub("", values.get(key, ""))


def _list_other_values(row: Row, headers: list[str], keys: list[str]) -> list[str]:
    return [
        f"{headers[index] or f'Column {index + 1}'}: {cell}"
        for index, cell in enumerate(row.cells)
        if cell and keys[index] not in _KNOWN_HEADERS
    ]
