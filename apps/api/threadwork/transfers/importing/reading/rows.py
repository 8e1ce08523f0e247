"""Turns the cells that a library read into rows of text, within the limits of one file."""

from collections.abc import Iterable, Sequence
from datetime import datetime, time

from python_calamine import CellError

from threadwork.core import limits
from threadwork.transfers.csv_format import unescape_cell
from threadwork.transfers.importing.reading.documents import Row, UnreadableFileError

TOO_LARGE_MESSAGE = (
    f"This file has too much in it. An import takes up to {limits.IMPORT_TASKS:,} tasks: "
    "split the file and import each part."
)


class RowCollector:
    """Counts rows, cells and text across the sheets of one file."""

    def __init__(self) -> None:
        self._row_count = 0
        self._cell_count = 0
        # A workbook stores a repeated text once, so this can exceed the size of the file.
        self._text_length = 0

    def collect_rows(self, records: Iterable[Sequence[object]]) -> list[Row]:
        rows = []
        for number, values in enumerate(records, start=1):
            cells = [_format_cell(value) for value in values]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                rows.append(Row(number, cells))
                self._count_row(rows[-1])
        return rows

    def _count_row(self, row: Row) -> None:
        if len(row.cells) > limits.IMPORT_COLUMNS:
            raise UnreadableFileError(
                f"Row {row.number} has more than {limits.IMPORT_COLUMNS} columns. "
                "Remove the ones that you don't need."
            )
        if max(map(len, row.cells)) > limits.IMPORT_CELL_TEXT:
            raise UnreadableFileError(
                f"Row {row.number} has a cell of more than {limits.IMPORT_CELL_TEXT:,} characters."
            )
        self._row_count += 1
        self.count_texts(row.cells)

    def count_texts(self, texts: Sequence[str]) -> None:
        """Count each of `texts` as a cell."""
        self._text_length += sum(map(len, texts))
        self._cell_count += len(texts)
        if (
            self._row_count > limits.IMPORT_ROWS
            or self._cell_count > limits.IMPORT_CELLS
            or self._text_length > limits.IMPORT_BYTES
        ):
            raise UnreadableFileError(TOO_LARGE_MESSAGE)


def _format_cell(value: object) -> str:
    match value:
        case str():
            text = value.replace("\0", "").replace("\r\n", "\n").replace("\r", "\n")
            return unescape_cell(text.strip()).strip()
        case CellError():
            return value.value
        case bool():
            return "Yes" if value else "No"
        case float():
            # A spreadsheet shows 15 significant digits.
            return f"{value:.15g}"
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
    return str(value)
