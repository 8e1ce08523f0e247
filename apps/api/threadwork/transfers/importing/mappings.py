"""What a file's statuses, people and section names become in the target session."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from threadwork.core import limits
from threadwork.core.text import has_visible_character
from threadwork.transfers.importing.corrections import Corrections
from threadwork.transfers.importing.people import map_people
from threadwork.transfers.importing.sources import Person, Source, SourceTask
from threadwork.transfers.importing.targets import Target
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.importing.vocabulary import STATUSES, get_lookup_key
from threadwork.transfers.models import ImportField, ImportFormat


@dataclass
class StatusMapping:
    value: str
    task_count: int
    status: str | None


class Mappings:
    def __init__(self, source: Source, corrections: Corrections, target: Target) -> None:
        # Whether the statuses are the lists of a board, which can also become sections.
        self.has_lists = source.format == ImportFormat.TRELLO
        self.approver_ids = {user.id for user in target.candidates if user.can_approve}
        people = [
            person for task in source.tasks for person in (task.assignee, task.approver) if person
        ]
        self.people = map_people(people, target.candidates, corrections.people)
        # An unassigned task is not in My Tasks and has no reminder. An empty cell in a column of
        # assignees stays unassigned, so that an export imports unchanged.
        has_assignee_column = any(column.field == ImportField.ASSIGNEE for column in source.columns)
        self.default_assignee_id = (
            target.importer_id if target.is_importer_alone and not has_assignee_column else None
        )
        task_counts = Counter(_get_status_value(task.status) for task in source.tasks)
        self.statuses = {
            value: StatusMapping(
                value, count, corrections.statuses.get(value, STATUSES.get(get_lookup_key(value)))
            )
            for value, count in task_counts.items()
            if value
        }
        self._list_counts = Counter(mapping.status for mapping in self.statuses.values())
        # The names of the sections that the import uses, in order, by their casefolded name.
        self.sections: dict[str, str] = {}
        self._existing_section_keys = {name.casefold() for name in target.section_names}
        self._free_section_count = limits.SESSION_SECTIONS - len(target.section_names)
        for name in filter(has_visible_character, source.sections):
            self.add_section(name)

    def get_status(self, text: str) -> str | None:
        mapping = self.statuses.get(_get_status_value(text))
        return mapping.status if mapping else None

    def get_user_id(self, person: Person) -> UUID | None:
        mapping = self.people.get(person)
        return mapping.user_id if mapping else None

    def get_section_text(self, task: SourceTask) -> str:
        """A list is also a section, unless a status of its own tells it from the other lists."""
        if not self.has_lists:
            return task.section
        status = self.get_status(task.status)
        return "" if status and self._list_counts[status] == 1 else task.status

    def add_section(self, text: str) -> str | None:
        """The key of the section in `sections`, or None if the session has no room for it."""
        name = shorten_line(text, limits.SECTION_NAME)
        key = name.casefold()
        if key not in self.sections and key not in self._existing_section_keys:
            if self._free_section_count <= 0:
                return None
            self._free_section_count -= 1
        self.sections.setdefault(key, name)
        return key


def _get_status_value(text: str) -> str:
    return shorten_line(text, limits.IMPORT_VALUE)
