"""What an import skips or changes, grouped by kind."""

from dataclasses import dataclass, field

from threadwork.core import limits
from threadwork.transfers.importing.text import shorten_line

_KEPT = "They are kept in the description."
MESSAGES = {
    "legacy_encoding": (
        "This file doesn't say which alphabet it uses. If these letters look wrong, save it again "
        "as CSV UTF-8 or as an Excel file."
    ),
    "archived": "Archived cards, and cards in archived lists, are skipped.",
    "no_title": "Rows without a title are skipped.",
    "unknown_row": "Rows that belong to no task are skipped.",
    "above_header": "Rows above the column names are skipped.",
    "other_sheet": "Only one sheet is imported. These are skipped.",
    "ignored_column": "These columns are left out.",
    "project_description": "The description of the board or project is left out.",
    "missing_comments": (
        "Trello exports only a board's newest 1,000 actions, so older comments may be missing."
    ),
    "attachment": "Attachments stay links in the description, and may need a Trello sign-in.",
    "unreadable_date": f"Some dates can't be read. {_KEPT}",
    "assumed_year": "Dates without a year are taken to be this year's.",
    "unreadable_repeat": f"Some repeats can't be read. {_KEPT}",
    "unreadable_value": f"Some values have no match in Threadwork. {_KEPT}",
    "unmatched_person": "Some people have no match. Their names are kept in the description.",
    "missing_parent": "Subtasks whose parent isn't in the file become tasks.",
    "subtask_details": "A subtask has only a text. Its details are kept in its task's description.",
    "long_title": "Long titles and names are shortened. They are kept whole in the description.",
    "long_description": "Long descriptions continue in the task's comments.",
    "excess_subtasks": (
        f"A task can have {limits.CHECKLIST_ITEMS} subtasks. The rest are kept in the description."
    ),
    "excess_sections": (
        f"A session can have {limits.SESSION_SECTIONS} sections. "
        "The other names are kept in the description."
    ),
    "approval": "Approval decisions are recorded under your name.",
    "unauthorized_approval": (
        f"Only a task's approver or the session's owner can import approval decisions. {_KEPT}"
    ),
}
# The kinds whose entries are rows or cards that become no task.
SKIPPED_KINDS = ("archived", "no_title", "unknown_row")


@dataclass
class ReportEntry:
    kind: str
    message: str
    count: int = 0
    examples: list[str] = field(default_factory=list)


class Report:
    def __init__(self) -> None:
        self._entries: dict[str, ReportEntry] = {}

    def add_entry(self, kind: str, example: str = "") -> None:
        entry = self._entries.setdefault(kind, ReportEntry(kind, MESSAGES[kind]))
        entry.count += 1
        if example and len(entry.examples) < limits.IMPORT_REPORT_EXAMPLES:
            entry.examples.append(shorten_line(example, limits.IMPORT_VALUE))

    def list_entries(self) -> list[ReportEntry]:
        return [self._entries[kind] for kind in MESSAGES if kind in self._entries]

    def count_skipped(self) -> int:
        return sum(entry.count for entry in self.list_entries() if entry.kind in SKIPPED_KINDS)
