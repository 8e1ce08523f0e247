"""What a file holds, before any of it is mapped to tasks."""

import zlib

import msgspec

from threadwork.core.errors import InvalidFieldError
from threadwork.transfers.importing.reading.trello_board import Board


class UnreadableFileError(InvalidFieldError):
    def __init__(self, message: str) -> None:
        super().__init__("file", message, code="unreadable_file")


class Row(msgspec.Struct, array_like=True):
    # As a spreadsheet program shows it, from 1.
    number: int
    # Trimmed. The last one is not empty.
    cells: list[str]
    # The targets of the row's hyperlinks.
    links: list[str] = []

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


class Sheet(msgspec.Struct):
    name: str
    # Without the empty rows.
    rows: list[Row]
    is_hidden: bool = False
    # Each line as one cell, for text that may be a list whose entries contain the delimiter.
    unsplit_rows: list[Row] = []


class Document(msgspec.Struct):
    """Has either a `board` or at least one sheet."""

    sheets: list[Sheet] = []
    board: Board | None = None
    # Whether the text was not Unicode, so that its encoding is a statistical guess.
    is_legacy_encoding: bool = False
    # The same bytes read as Windows-1252, if that gives other text than the guess.
    western_sheet: Sheet | None = None


def encode_document(document: Document) -> bytes:
    return zlib.compress(msgspec.msgpack.encode(document), level=1)


def decode_document(data: bytes) -> Document:
    return msgspec.msgpack.decode(zlib.decompress(data), type=Document)
