"""Reads a file by its content, whatever its name says."""

import csv
import re
from io import StringIO

import chardet
import msgspec
from clevercsv import Detector

from threadwork.core import limits
from threadwork.transfers.importing.reading.documents import Document, Sheet, UnreadableFileError
from threadwork.transfers.importing.reading.rows import TOO_LARGE_MESSAGE, RowCollector
from threadwork.transfers.importing.reading.trello_board import Board
from threadwork.transfers.importing.reading.workbooks import (
    COMPOUND_FILE_SIGNATURE,
    ZIP_SIGNATURE,
    read_workbook,
)

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"]
DELIMITERS = [",", ";", "\t", "|"]
DELIMITER_SAMPLE_LENGTH = 50_000
# The sample can end before the closing quote.
_QUOTED_TEXT = re.compile(r'"[^"]*"?')
_JSON_START = re.compile(r"""\s*(\{\s*["}]|\[\s*[\[{"]|\[\]\s*$)""")
_DOCUMENT_START = re.compile(r"\s*(<[!?]|<html|%PDF|\{\\rtf)", re.IGNORECASE)
_WRONG_KIND_MESSAGE = (
    "This kind of file can't be imported. Choose a CSV or Excel file, or Trello's JSON export."
)


def read_document(data: bytes) -> Document:
    """Raises UnreadableFileError. Call it through `reader_process`, which bounds its cost."""
    if data.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE)):
        sheets = read_workbook(data)
    else:
        text = _decode_text(data)
        if _JSON_START.match(text):
            return Document(board=_read_board(text))
        if _DOCUMENT_START.match(text):
            raise UnreadableFileError(_WRONG_KIND_MESSAGE)
        sheets = [_read_csv(text)]
    if not any(sheet.rows for sheet in sheets):
        raise UnreadableFileError("This file is empty.")
    return Document(sheets=[sheet for sheet in sheets if sheet.rows])


def _decode_text(data: bytes) -> str:
    detection = chardet.detect(data, max_bytes=limits.IMPORT_BYTES, include_encodings=ENCODINGS)
    if detection["encoding"] is None:
        raise UnreadableFileError(_WRONG_KIND_MESSAGE)
    try:
        return data.decode(detection["encoding"]).replace("\0", "")
    except UnicodeDecodeError:
        message = "Some of this file's characters can't be read. Save it again as CSV UTF-8."
        raise UnreadableFileError(message) from None


def _read_csv(text: str) -> Sheet:
    # Without the content of quoted cells, in which a pasted table would outweigh the file's rows.
    sample = _QUOTED_TEXT.sub('""', text[:DELIMITER_SAMPLE_LENGTH])
    dialect = Detector().detect(sample, delimiters=DELIMITERS)
    # A file with one column has no delimiter.
    delimiter = dialect.delimiter if dialect and dialect.delimiter else ","
    csv.field_size_limit(limits.IMPORT_BYTES)
    # Without `strict`, an unclosed quote would silently join all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        return Sheet("", RowCollector().collect_rows(reader))
    except csv.Error:
        raise UnreadableFileError(
            f"A quotation mark is out of place on or before line {reader.line_num}. "
            "Open the file in a spreadsheet program, check it, and save it again."
        ) from None


def _read_board(text: str) -> Board:
    try:
        board = msgspec.json.decode(text, type=Board, strict=False)
    except msgspec.ValidationError:
        raise UnreadableFileError(
            "This JSON file isn't a Trello board. In Trello, open the board's menu and choose "
            "“Print, export, and share”, then “Export as JSON”."
        ) from None
    except (msgspec.DecodeError, RecursionError):
        message = "This JSON file is incomplete or damaged. Export the board from Trello again."
        raise UnreadableFileError(message) from None
    if _count_entries(board) > limits.IMPORT_CELLS // 2:
        raise UnreadableFileError(TOO_LARGE_MESSAGE)
    return board


def _count_entries(value: object) -> int:
    if isinstance(value, msgspec.Struct):
        return sum(map(_count_entries, msgspec.structs.astuple(value)))
    return len(value) + sum(map(_count_entries, value)) if isinstance(value, list) else 0
