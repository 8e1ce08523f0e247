"""Finds the table in a file: its sheet, its header row and its data rows."""

import re
from dataclasses import dataclass
from itertools import compress

from threadwork.core import limits
from threadwork.transfers.importing.reading.documents import Row, Sheet, UnreadableFileError
from threadwork.transfers.importing.reading.rows import TOO_LARGE_MESSAGE
from threadwork.transfers.importing.sources import Option, Question, Source
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.importing.vocabulary import HEADERS, STATUSES, get_lookup_key
from threadwork.transfers.models import ImportField, QuestionKind

HEADER_SEARCH_ROW_COUNT = 50
MAX_TITLE_ROW_COUNT = 3
# A header is repeated in the description of each task.
MAX_HEADER_LENGTH = 80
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
    sheet = _choose_sheet(sheets, answers, source)
    rows = sheet.unsplit_rows if sheet.unsplit_rows and _is_list(sheet.rows) else sheet.rows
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
    names = [shorten_line(header, MAX_HEADER_LENGTH) for header in headers]
    _check_header_repetitions(names, data_rows)
    return Table(names + [""] * (column_count - len(names)), data_rows)


def _is_list(rows: list[Row]) -> bool:
    """Whether `rows` are one column, although the delimiter has split some of them."""
    header = rows[_find_header_index(rows)]
    if _is_header_certain(header):
        return len(header.cells) == 1
    return 2 * sum(len(row.cells) == 1 for row in rows) > len(rows)


def _check_header_repetitions(headers: list[str], rows: list[Row]) -> None:
    """Descriptions repeat the header of each filled cell, which can multiply a file's size."""
    sizes = [len(header.encode()) for header in headers]
    if sum(sum(compress(sizes, row.cells)) for row in rows) > limits.IMPORT_BYTES:
        raise UnreadableFileError(TOO_LARGE_MESSAGE)


def _choose_sheet(sheets: list[Sheet], answers: dict[str, str], source: Source) -> Sheet:
    """The question is already answered if only one sheet looks like a list of tasks."""
    offered_sheets = [sheet for sheet in sheets if not sheet.is_hidden] or sheets
    field_counts = [
        _count_fields(sheet.rows[_find_header_index(sheet.rows)]) for sheet in offered_sheets
    ]
    index = field_counts.index(max(field_counts))
    if len(offered_sheets) > 1:
        options = [
            Option(str(option_index), shorten_line(sheet.name, MAX_QUOTE_LENGTH))
            for option_index, sheet in enumerate(offered_sheets)
        ]
        question = Question(QuestionKind.SHEET, "Which sheet has your tasks?", options)
        if max(field_counts) > 1 and sum(map(bool, field_counts)) == 1:
            question.answer = str(index)
        index = int(source.ask_question(question, answers) or index)
    for sheet in sheets:
        if sheet is not offered_sheets[index]:
            source.report.add_entry("other_sheet", sheet.name)
    return offered_sheets[index]


def _find_header_index(rows: list[Row]) -> int:
    """The first row that names the most fields. The rows above it are a title or notes."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    field_counts = [_count_fields(row) for row in first_rows]
    if max(field_counts) > 1:
        return field_counts.index(max(field_counts))
    widths = [sum(map(bool, row.cells)) for row in first_rows]
    top_rows = rows[: MAX_TITLE_ROW_COUNT + 1]
    if indexes := [index for index, row in enumerate(top_rows) if _is_header_certain(row)]:
        return max(indexes, key=widths.__getitem__)
    # A title has one cell.
    return next(index for index, width in enumerate(widths) if width >= min(2, max(widths)))


def _list_fields(row: Row) -> set[ImportField]:
    """Ignores names such as "Done", which a task's row can also hold."""
    keys = map(get_header_key, row.cells)
    return {HEADERS[key] for key in keys if key in HEADERS and key not in STATUSES}


def _count_fields(row: Row) -> int:
    return len(_list_fields(row))


def _is_header_certain(row: Row) -> bool:
    fields = _list_fields(row)
    return len(fields) > 1 or ImportField.TITLE in fields


def _ask_header(row: Row, answers: dict[str, str], source: Source) -> str | None:
    quote = shorten_line(", ".join(filter(None, row.cells)), MAX_QUOTE_LENGTH)
    options = [Option("yes", "Column names"), Option("no", "A task")]
    question = Question(QuestionKind.HEADER, f"Is “{quote}” the column names or a task?", options)
    return source.ask_question(question, answers)
