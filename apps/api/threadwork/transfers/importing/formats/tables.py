"""Finds the table in a file: its sheet, its header row and its data rows."""

import re
from dataclasses import dataclass

from threadwork.core import limits
from threadwork.transfers.importing.reading.documents import Row, Sheet
from threadwork.transfers.importing.sources import Option, Question, Source
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.importing.vocabulary import HEADERS, STATUSES, get_lookup_key
from threadwork.transfers.models import ImportField, QuestionKind

HEADER_SEARCH_ROW_COUNT = 50
MAX_QUOTE_LENGTH = 60
# A hint or unit after a column's name, as in "Due date (dd/mm/yyyy)".
_HEADER_HINT = re.compile(r"\s*[(\[].*", re.DOTALL)


@dataclass
class Table:
    # One for each column. Empty for a column without a name.
    headers: list[str]
    rows: list[Row]

    def has_headers(self, *names: str) -> bool:
        return set(map(get_lookup_key, names)) <= set(map(get_lookup_key, self.headers))


def get_header_key(header: str) -> str:
    return get_lookup_key(_HEADER_HINT.sub("", header[: limits.IMPORT_VALUE]) or header)


def format_row(row: Row) -> str:
    return f"Row {row.number}: {', '.join(filter(None, row.cells))}"


def find_table(sheets: list[Sheet], answers: dict[str, str], source: Source) -> Table:
    rows = _choose_sheet(sheets, answers, source).rows
    index = _find_header_index(rows)
    for row in rows[:index]:
        source.report.add_entry("above_header", format_row(row))
    headers, data_rows = rows[index].cells, rows[index + 1 :]
    if not _is_header_certain(rows[index]) and _ask_header(rows[index], answers, source) == "no":
        headers, data_rows = [], rows[index:]
    # A long table can repeat its header on each printed page.
    if len(headers) > 1:
        data_rows = [row for row in data_rows if row.cells != headers]
    column_count = max((len(row.cells) for row in data_rows), default=0)
    return Table(headers + [""] * (column_count - len(headers)), data_rows)


def _choose_sheet(sheets: list[Sheet], answers: dict[str, str], source: Source) -> Sheet:
    """Until the user answers, the sheet that looks most like a list of tasks."""
    offered_sheets = [sheet for sheet in sheets if not sheet.is_hidden] or sheets
    chosen = max(
        offered_sheets, key=lambda sheet: _count_fields(sheet.rows[_find_header_index(sheet.rows)])
    )
    if len(offered_sheets) > 1:
        options = [
            Option(str(index), shorten_line(sheet.name, MAX_QUOTE_LENGTH))
            for index, sheet in enumerate(offered_sheets)
        ]
        question = Question(QuestionKind.SHEET, "Which sheet has your tasks?", options)
        if answer := source.ask_question(question, answers):
            chosen = offered_sheets[int(answer)]
    for sheet in sheets:
        if sheet is not chosen:
            source.report.add_entry("other_sheet", sheet.name)
    return chosen


def _find_header_index(rows: list[Row]) -> int:
    """The first row that names the most fields, or else the first that is no lone title."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    field_counts = [_count_fields(row) for row in first_rows]
    if max(field_counts) > 1:
        return field_counts.index(max(field_counts))
    if _is_header_certain(rows[0]) and not any(map(_is_header_certain, first_rows[1:4])):
        return 0
    widths = [sum(map(bool, row.cells)) for row in first_rows]
    return next(index for index, width in enumerate(widths) if width >= min(2, max(widths)))


def _count_fields(row: Row) -> int:
    return len({HEADERS.get(get_header_key(cell)) for cell in row.cells} - {None})


def _is_header_certain(row: Row) -> bool:
    """One known name can also be a value, such as "Done", unless it names the title."""
    fields = {HEADERS.get(key) for key in map(get_header_key, row.cells) if key not in STATUSES}
    return _count_fields(row) > 1 or ImportField.TITLE in fields


def _ask_header(row: Row, answers: dict[str, str], source: Source) -> str | None:
    quote = shorten_line(", ".join(filter(None, row.cells)), MAX_QUOTE_LENGTH)
    options = [Option("yes", "Column names"), Option("no", "A task")]
    question = Question(QuestionKind.HEADER, f"Is “{quote}” the column names or a task?", options)
    return source.ask_question(question, answers)
