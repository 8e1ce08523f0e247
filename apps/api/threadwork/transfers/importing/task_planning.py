"""Turns a `SourceTask` into valid task attributes. What does not fit goes into the description."""

import re
from dataclasses import dataclass, field
from datetime import UTC
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from threadwork.chat.plain_text import MENTION_TOKEN
from threadwork.core import limits
from threadwork.core.text import has_visible_character, join_lines
from threadwork.core.time_zones import is_time_zone
from threadwork.tasks.models import Approval, TaskStatus
from threadwork.transfers.importing.mappings import Mappings
from threadwork.transfers.importing.people import format_person, names_several_people
from threadwork.transfers.importing.report import Report
from threadwork.transfers.importing.schedules import ScheduleReader
from threadwork.transfers.importing.sources import Comment, Person, SourceTask, Subtask
from threadwork.transfers.importing.targets import Target
from threadwork.transfers.importing.text import shorten_line, split_text
from threadwork.transfers.importing.vocabulary import (
    APPROVALS,
    PRIORITIES,
    get_lookup_key,
    parse_flag,
)

Value = TypeVar("Value")

_COLOR = re.compile(r"#[0-9a-fA-F]{6}")
_NO_REPEAT_KEYS = ("", "no", "none", "never", "once", "false")


@dataclass(slots=True)
class PlannedTask:
    # Keyword arguments of `Task`.
    attributes: dict[str, Any] = field(default_factory=dict)
    section: str | None = None
    approval: str = Approval.NONE
    subtasks: list[Subtask] = field(default_factory=list)
    # Message bodies, oldest first.
    comments: list[str] = field(default_factory=list)


class TaskPlanner:
    """Plans one task."""

    def __init__(
        self,
        source: SourceTask,
        *,
        mappings: Mappings,
        schedules: ScheduleReader,
        report: Report,
        target: Target,
    ) -> None:
        self._source = source
        self._mappings = mappings
        self._schedules = schedules
        self._report = report
        self._target = target
        self._zone = target.zone
        self._attributes: dict[str, Any] = {}
        self._kept_lines: list[str] = []

    def plan_task(self) -> PlannedTask:
        source, task = self._source, PlannedTask(self._attributes)
        self._attributes["title"] = self._fit_line("Title", source.title, limits.TASK_TITLE)
        self._plan_schedule()
        self._plan_status()
        self._attributes["assignee_id"] = (
            self._match_person("Assignee", source.assignee)
            if source.assignee
            else self._mappings.default_assignee_id
        )
        if priority := self._look_up_value("Priority", source.priority, PRIORITIES):
            self._attributes["priority"] = priority
        if _COLOR.fullmatch(source.color):
            self._attributes["color"] = source.color.lower()
        else:
            self._keep_value("Color", source.color)
        task.section = self._plan_section()
        task.approval = self._plan_approval()
        task.subtasks = self._plan_subtasks()
        # Last, because each step above can add a line to the description.
        task.comments = self._plan_description()
        for comment in source.comments:
            task.comments += split_text(self._format_comment(comment), limits.MESSAGE_BODY)
        return task

    def _plan_schedule(self) -> None:
        source = self._source
        if is_time_zone(source.time_zone):
            self._zone = ZoneInfo(source.time_zone)
        else:
            self._keep_value("Time zone", source.time_zone)
        due = self._schedules.read_date(source.due, self._zone)
        if due is None:
            self._keep_value("Due", source.due, "unreadable_date")
        elif not due.has_year:
            self._report.add_entry("assumed_year", f"{source.location}: {source.due}")
        if has_repeat(source):
            if schedule := self._schedules.read_repeat(source.repeat, due, self._zone):
                self._attributes["recurrence"], due = schedule
            else:
                self._keep_value("Repeat", source.repeat, "unreadable_repeat")
        if due is not None:
            self._attributes.update(due_at=due.instant, due_all_day=due.is_all_day)

    def _plan_status(self) -> None:
        source = self._source
        status = self._mappings.get_status(source.status)
        if status is None and not self._mappings.has_lists:
            self._keep_value("Status", source.status)
        is_completed = parse_flag(source.completed)
        if is_completed is None:
            if completion := self._schedules.read_date(source.completed, self._zone):
                is_completed, self._attributes["completed_at"] = True, completion.instant
            else:
                self._keep_value("Completed", source.completed)
        self._attributes["status"] = (
            TaskStatus.COMPLETED if is_completed else status or TaskStatus.CREATED
        )

    def _plan_section(self) -> str | None:
        name = self._mappings.get_section_text(self._source)
        if not has_visible_character(name):
            return None
        section = self._mappings.add_section(name)
        if section is None:
            self._keep_value("Section", name, "excess_sections")
        else:
            self._fit_line("Section", name, limits.SECTION_NAME)
        return section

    def _plan_approval(self) -> str:
        source = self._source
        approver_id = self._match_person("Approver", source.approver)
        if source.approver and approver_id and approver_id not in self._mappings.approver_ids:
            self._keep_value("Approver", format_person(source.approver))
            approver_id = None
        self._attributes["approver_id"] = approver_id
        needs_approval = parse_flag(source.needs_approval)
        if not needs_approval:
            if needs_approval is None:
                self._keep_value("Needs approval", source.needs_approval)
            self._keep_value("Approval", source.approval)
            return Approval.NONE

        approval = self._look_up_value("Approval", source.approval, APPROVALS) or Approval.NONE
        is_completed = self._attributes["status"] == TaskStatus.COMPLETED
        if approval in (Approval.APPROVED, Approval.REJECTED):
            # The owner can always decide, by becoming the approver.
            if self._target.importer_id not in (approver_id, self._target.owner_id):
                self._keep_value("Approval", source.approval, "unauthorized_approval")
                approval = Approval.NONE
            elif is_completed and approval == Approval.REJECTED:
                self._keep_value("Approval", source.approval)
            else:
                self._report.add_entry("approval", f"{source.location}: {source.approval}")
        if is_completed and approval != Approval.APPROVED:
            self._keep_value("Needs approval", source.needs_approval)
            return Approval.NONE
        self._attributes["needs_approval"] = True
        return approval

    def _plan_subtasks(self) -> list[Subtask]:
        subtasks = [row for row in self._source.subtasks if has_visible_character(row.text)]
        for text, done in subtasks[limits.CHECKLIST_ITEMS :]:
            self._keep_value("Subtask (done)" if done else "Subtask", text, "excess_subtasks")
        return [
            Subtask(self._fit_line("Subtask", text, limits.CHECKLIST_ITEM_TEXT), done)
            for text, done in subtasks[: limits.CHECKLIST_ITEMS]
        ]

    def _plan_description(self) -> list[str]:
        """Returns the comments that hold what exceeds the description."""
        lines = "\n".join(self._kept_lines + self._source.details)
        text = "\n\n".join(filter(None, [self._source.description, lines]))
        self._attributes["description"] = text[: limits.TASK_DESCRIPTION]
        excess_text = text[limits.TASK_DESCRIPTION :]
        if excess_text:
            self._report.add_entry("long_description", self._source.location)
        return split_text(_break_mentions(excess_text), limits.MESSAGE_BODY)

    def _format_comment(self, comment: Comment) -> str:
        date_text = comment.date
        if parsed := self._schedules.read_date(comment.date, self._zone):
            day = parsed.instant.astimezone(UTC if parsed.is_all_day else self._target.zone)
            date_text = f"{day.day} {day:%b %Y}"
        byline = " on ".join(filter(None, [f"{comment.author or 'Someone'} wrote", date_text]))
        return _break_mentions(f"{byline}:\n{comment.text.strip()}")

    def _match_person(self, label: str, person: Person | None) -> UUID | None:
        if person is None:
            return None
        user_id = self._mappings.get_user_id(person)
        if user_id is None:
            self._keep_value(label, format_person(person), "unmatched_person")
        elif names_several_people(person) and not person.email:
            self._kept_lines.append(f"{label}: {person.name}")
        return user_id

    def _look_up_value(self, label: str, text: str, values: dict[str, Value]) -> Value | None:
        value = values.get(get_lookup_key(text).removesuffix(label.lower()))
        if value is None:
            self._keep_value(label, text)
        return value

    def _fit_line(self, label: str, text: str, max_length: int) -> str:
        if len(join_lines(text)) > max_length:
            self._keep_value(label, text, "long_title")
        return shorten_line(text, max_length)

    def _keep_value(self, label: str, text: str, report_kind: str = "unreadable_value") -> None:
        if text:
            self._kept_lines.append(f"{label}: {text}")
            self._report.add_entry(report_kind, f"{self._source.location}: {text}")


def has_repeat(task: SourceTask) -> bool:
    return get_lookup_key(task.repeat) not in _NO_REPEAT_KEYS


def _break_mentions(text: str) -> str:
    """The chat would show a mention token in the file's text as a user's name."""
    return MENTION_TOKEN.sub(r"<@ \1>", text)
