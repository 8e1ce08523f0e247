"""The user's changes to what an import guessed."""

from typing import Any
from uuid import UUID

import msgspec

from threadwork.transfers.models import ImportField, QuestionKind

REPEATABLE_FIELDS = (ImportField.EXTRA, ImportField.IGNORE)


class Corrections(msgspec.Struct):
    # The values of ImportField and TaskStatus.
    columns: dict[int, str] = {}
    statuses: dict[str, str | None] = {}
    people: dict[str, UUID | None] = {}
    answers: dict[str, str] = {}
    session_name: str = ""

    def apply_changes(self, changes: dict[str, Any]) -> None:
        """`changes` is the validated data of `ImportCorrectionsSerializer`."""
        answers = {answer["id"]: answer["value"] for answer in changes.get("answers", [])}
        sheet = self.answers.get(QuestionKind.SHEET)
        # Columns and the other answers belong to one sheet.
        if answers.get(QuestionKind.SHEET, sheet) != sheet:
            self.columns, self.answers = {}, {}
        self.answers |= answers
        for column in changes.get("columns", []):
            self._assign_column(column["index"], column["field"])
        self.statuses |= {row["value"]: row["status"] for row in changes.get("statuses", [])}
        self.people |= {row["name"]: row["user_id"] for row in changes.get("people", [])}
        self.session_name = changes.get("session_name", self.session_name)

    def _assign_column(self, index: int, field: str) -> None:
        for other_index, other_field in self.columns.items():
            if other_field == field and field not in REPEATABLE_FIELDS:
                self.columns[other_index] = ImportField.EXTRA.value
        self.columns[index] = field


def load_corrections(stored: dict[str, Any]) -> Corrections:
    return msgspec.convert(stored, Corrections, str_keys=True)


def dump_corrections(corrections: Corrections) -> Any:
    return msgspec.to_builtins(corrections, str_keys=True)
