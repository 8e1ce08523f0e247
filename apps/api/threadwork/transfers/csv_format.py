"""The CSV that an export writes and an import reads back."""

import re
from collections.abc import Iterable

EXPORT_HEADERS = (
    "Title",
    "Description",
    "Status",
    "Priority",
    "Section",
    "Assignee",
    "Assignee email",
    "Due",
    "Time zone",
    "Repeat",
    "Subtasks",
    "Needs approval",
    "Approver",
    "Approver email",
    "Approval",
    "Color",
    "Section order",
)

# Includes leading apostrophes, so that escaping is reversible for text that is already escaped.
_FORMULA_PREFIX = re.compile(r"'*[=+\-@\t\r]")
_SUBTASK_LINE = re.compile(r"(?:[-*•]\s+)?(?:\[([ xX]?)\]\s*)?(.*)")


def escape_cell(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would evaluate it as a formula."""
    return f"'{text}" if _FORMULA_PREFIX.match(text) else text


def unescape_cell(text: str) -> str:
    return text.removeprefix("'") if _FORMULA_PREFIX.match(text) else text


def format_subtasks(subtasks: Iterable[tuple[str, bool]]) -> str:
    """One line for each `(text, done)`."""
    return "\n".join(f"[{'x' if done else ' '}] {text}" for text, done in subtasks)


def parse_subtasks(cell: str) -> list[tuple[str, bool]]:
    """Reverse `format_subtasks`. A line without a checkbox is not done."""
    matches = (_SUBTASK_LINE.match(line.strip()) for line in cell.split("\n"))
    return [(match[2], match[1] in ("x", "X")) for match in matches if match and match[2]]
