"""Reads a file by its content, whatever its name says."""

import re
from contextlib import suppress

import chardet
import msgspec

from threadwork.core import limits
from threadwork.transfers.importing.reading.csv_text import read_csv
from threadwork.transfers.importing.reading.documents import Document, Sheet, UnreadableFileError
from threadwork.transfers.importing.reading.rows import TOO_LARGE_MESSAGE
from threadwork.transfers.importing.reading.trello_board import Board
from threadwork.transfers.importing.reading.workbooks import (
    COMPOUND_FILE_SIGNATURE,
    ZIP_SIGNATURE,
    read_workbook,
)

# Unicode, and the code pages in which spreadsheet programs save CSV. With every encoding as a
# candidate, a lone "£" or "€" is taken for a letter of a DOS code page.
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"),
    *("cp1252", "cp1250", "cp1251", "cp1253", "cp1254", "cp1255", "cp1256", "cp1257", "cp874"),
    *("cp932", "cp949", "gb18030", "big5hkscs", "euc-jp", "koi8-r", "mac-roman"),
]
# A file that is one Markdown code block. The group starts with a line break, to keep row numbers.
_CODE_BLOCK = re.compile(r"```\w* *([\r\n].*)```", re.DOTALL)
_JSON_START = re.compile(r"""\s*(\{\s*["}]|\[\s*[\[{"]|\[\]\s*$)""")
_DOCUMENT_START = re.compile(r"\s*(<[!?]|<html|%PDF|\{\\rtf)", re.IGNORECASE)
_WRONG_KIND_MESSAGE = (
    "This kind of file can't be imported. Choose a CSV or Excel file, or Trello's JSON export."
)


def read_document(data: bytes) -> Document:
    """Raises UnreadableFileError. Call it through `reader_process`, which bounds its cost."""
    if data.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE)):
        return Document(sheets=_select_filled_sheets(read_workbook(data)))
    text, encoding = _decode_text(data)
    if _JSON_START.match(text):
        return Document(board=_read_board(text))
    if _DOCUMENT_START.match(text):
        raise UnreadableFileError(_WRONG_KIND_MESSAGE)
    document = Document(sheets=_select_filled_sheets([read_csv(text)]))
    if not (text.isascii() or encoding.lower().startswith("utf")):
        document.is_legacy_encoding = True
        with suppress(UnicodeDecodeError, UnreadableFileError):
            if (western_text := _clean_text(data.decode("cp1252"))) != text:
                document.western_sheet = read_csv(western_text)
    return document


def _select_filled_sheets(sheets: list[Sheet]) -> list[Sheet]:
    if not any(sheet.rows for sheet in sheets):
        raise UnreadableFileError("This file is empty.")
    return [sheet for sheet in sheets if sheet.rows]


def _decode_text(data: bytes) -> tuple[str, str]:
    """The text, and the name of its encoding."""
    detection = chardet.detect(data, max_bytes=limits.IMPORT_BYTES, include_encodings=ENCODINGS)
    encoding = detection["encoding"]
    if encoding is None:
        raise UnreadableFileError(_WRONG_KIND_MESSAGE)
    try:
        return _clean_text(data.decode(encoding)), encoding
    except UnicodeDecodeError:
        message = "Some of this file's characters can't be read. Save it again as CSV UTF-8."
        raise UnreadableFileError(message) from None


def _clean_text(text: str) -> str:
    code_block = _CODE_BLOCK.fullmatch(text.strip())
    return (code_block[1] if code_block else text).replace("\0", "")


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
