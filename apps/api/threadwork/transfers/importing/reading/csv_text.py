"""Splits text into rows and cells."""

import csv
import re
from contextlib import suppress
from io import StringIO

from clevercsv import Detector

from threadwork.core import limits
from threadwork.transfers.importing.reading.documents import Row, Sheet, UnreadableFileError
from threadwork.transfers.importing.reading.rows import RowCollector

DELIMITERS = [",", ";", "\t", "|"]
DELIMITER_SAMPLE_LENGTH = 50_000
# The sample can end before the closing quote.
_QUOTED_TEXT = re.compile(r'"[^"]*"?')
# Decoding removes every NUL, so this delimiter splits no line.
_UNUSED_DELIMITER = "\0"


def read_csv(text: str) -> Sheet:
    csv.field_size_limit(limits.IMPORT_BYTES)
    sheet = Sheet("", _read_rows(text, _detect_delimiter(text)))
    widths = {len(row.cells) for row in sheet.rows}
    if 1 in widths and len(widths) > 1:
        # Text with several quoted cells in a line is no list.
        with suppress(UnreadableFileError):
            sheet.unsplit_rows = _read_rows(text, _UNUSED_DELIMITER)
    return sheet


def _detect_delimiter(text: str) -> str:
    # Without the content of quoted cells, in which a pasted table would outweigh the file's rows.
    sample = _QUOTED_TEXT.sub('""', text[:DELIMITER_SAMPLE_LENGTH])
    lines = sample.splitlines()
    # A table's delimiter is in its header too, and the commas of its text are not.
    line_counts = {value: sum(value in line for line in lines) for value in DELIMITERS}
    candidates = [value for value in DELIMITERS if line_counts[value] == max(line_counts.values())]
    dialect = Detector().detect(sample, delimiters=candidates) if len(candidates) > 1 else None
    return dialect.delimiter if dialect and dialect.delimiter else candidates[0]


def _read_rows(text: str, delimiter: str) -> list[Row]:
    # Without `strict`, an unclosed quote would silently join all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        return RowCollector().collect_rows(reader)
    except csv.Error:
        raise UnreadableFileError(
            f"A quotation mark is out of place on or before line {reader.line_num}. "
            "Open the file in a spreadsheet program, check it, and save it again."
        ) from None
