"""The form that every format is mapped to. Values are still the file's text."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from threadwork.transfers.importing.report import Report
from threadwork.transfers.models import ImportField, ImportFormat, QuestionKind


class Person(NamedTuple):
    name: str
    email: str = ""


class Subtask(NamedTuple):
    text: str
    done: bool


class Comment(NamedTuple):
    text: str
    author: str
    date: str


@dataclass(slots=True)
class SourceTask:
    # Names the task in the report, such as "Row 7".
    location: str
    title: str
    description: str = ""
    status: str = ""
    # "Yes", "No" or the date of completion. It overrides `status`.
    completed: str = ""
    priority: str = ""
    section: str = ""
    assignee: Person | None = None
    due: str = ""
    time_zone: str = ""
    repeat: str = ""
    needs_approval: str = ""
    approver: Person | None = None
    approval: str = ""
    color: str = ""
    subtasks: list[Subtask] = field(default_factory=list)
    comments: list[Comment] = field(default_factory=list)
    # Lines for the description, such as "Budget: 4500".
    details: list[str] = field(default_factory=list)


@dataclass
class Option:
    value: str
    label: str


@dataclass
class Question:
    kind: QuestionKind
    text: str
    options: list[Option]
    answer: str | None = None


@dataclass
class Column:
    index: int
    name: str
    examples: list[str]
    field: ImportField


@dataclass
class Source:
    format: ImportFormat = ImportFormat.SPREADSHEET
    # The name and description of the board or project.
    name: str = ""
    description: str = ""
    tasks: list[SourceTask] = field(default_factory=list)
    # The sections that the file declares, in order. Tasks can name others.
    sections: list[str] = field(default_factory=list)
    columns: list[Column] = field(default_factory=list)
    questions: list[Question] = field(default_factory=list)
    report: Report = field(default_factory=Report)

    def ask_question(self, question: Question, answers: dict[str, str]) -> str | None:
        """Add `question`, and return its answer if `answers` has one of its options."""
        if any(option.value == answers.get(question.kind) for option in question.options):
            question.answer = answers[question.kind]
        self.questions.append(question)
        return question.answer


def format_details(values: Mapping[str, str | None]) -> list[str]:
    return [f"{label}: {value}" for label, value in values.items() if value]
