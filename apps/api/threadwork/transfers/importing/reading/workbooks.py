from contextlib import suppress
from io import BytesIO
from typing import Any
from zipfile import BadZipFile, ZipFile

import python_calamine as calamine

from threadwork.core import limits
from threadwork.transfers.importing.reading.documents import Row, Sheet, UnreadableFileError
from threadwork.transfers.importing.reading.rows import TOO_LARGE_MESSAGE, RowCollector

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of an .xls, and of an .xlsx with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# For such a file, `from_filelike` raises no PasswordError, only that the format is unknown.
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
_ZIP_ENCRYPTION_FLAG = 0x1
_PASSWORD_MESSAGE = "This file has a password. Save a copy without one, and import that."  # noqa: S105


def read_workbook(data: bytes) -> list[Sheet]:
    try:
        if data.startswith(ZIP_SIGNATURE):
            _check_archive(data)
        elif _ENCRYPTED_STREAM_NAME in data:
            raise UnreadableFileError(_PASSWORD_MESSAGE)
        with calamine.CalamineWorkbook.from_filelike(BytesIO(data)) as workbook:
            return _read_sheets(workbook)
    except (calamine.CalamineError, BadZipFile):
        raise UnreadableFileError(
            "This isn't an Excel workbook, or it is damaged or protected. If it is a ZIP archive, "
            "unpack it first. Otherwise save it again as .xlsx or CSV."
        ) from None


def _check_archive(data: bytes) -> None:
    with ZipFile(BytesIO(data)) as archive:
        entries = archive.infolist()
    if any(entry.flag_bits & _ZIP_ENCRYPTION_FLAG for entry in entries):
        raise UnreadableFileError(_PASSWORD_MESSAGE)
    if sum(entry.file_size for entry in entries) > limits.IMPORT_BYTES:
        raise UnreadableFileError(
            f"This file is larger than {limits.IMPORT_BYTES // 2**20} MB when unpacked. "
            "Save the sheet with your tasks as CSV, and import that."
        )


def _read_sheets(workbook: calamine.CalamineWorkbook) -> list[Sheet]:
    if len(workbook.sheets_metadata) > limits.IMPORT_SHEETS:
        raise UnreadableFileError(
            f"This workbook has more than {limits.IMPORT_SHEETS} sheets. "
            "Save the sheet with your tasks as CSV, and import that."
        )
    collector, sheets = RowCollector(), []
    for index, metadata in enumerate(workbook.sheets_metadata):
        if metadata.typ != calamine.SheetTypeEnum.WorkSheet:
            continue
        sheet = _load_sheet(workbook, index)
        # `to_python` allocates every cell from A1 to the last one that is used.
        if sheet.end and (sheet.end[0] + 1) * (sheet.end[1] + 1) > 10 * limits.IMPORT_CELLS:
            raise UnreadableFileError(TOO_LARGE_MESSAGE)
        values: list[list[Any]] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
        with suppress(calamine.MergedCellsNotSupported):
            _fill_merged_cells(sheet, values)
        rows = collector.collect_rows(values)
        with suppress(calamine.HyperlinksNotSupported):
            _add_links(sheet, rows, collector)
        is_hidden = metadata.visible != calamine.SheetVisibleEnum.Visible
        sheets.append(Sheet(metadata.name.replace("\0", ""), rows, is_hidden))
    return sheets


def _load_sheet(workbook: calamine.CalamineWorkbook, index: int) -> calamine.CalamineSheet:
    try:
        return workbook.get_sheet_by_index(index, load_merged_cells=True, load_hyperlinks=True)
    except calamine.CalamineError:
        raise UnreadableFileError(
            f"The sheet “{workbook.sheet_names[index]}” is damaged or too large to read. "
            "Save the sheet with your tasks as CSV, and import that."
        ) from None


def _fill_merged_cells(sheet: calamine.CalamineSheet, values: list[list[Any]]) -> None:
    """A cell that spans rows, such as a phase beside its tasks, belongs to each row with data."""
    for (first_row, column), (last_row, _) in sheet.merged_cell_ranges:
        for row in values[first_row + 1 : last_row + 1]:
            if column < len(row) and any(row):
                row[column] = values[first_row][column]


def _add_links(sheet: calamine.CalamineSheet, rows: list[Row], collector: RowCollector) -> None:
    rows_by_number = {row.number: row for row in rows}
    for link in sheet.hyperlinks:
        row = rows_by_number.get(link.range[0][0] + 1)
        if row and link.target and link.target.removeprefix("mailto:") not in row.cells:
            collector.count_texts([link.target])
            row.links.append(link.target.replace("\0", ""))
