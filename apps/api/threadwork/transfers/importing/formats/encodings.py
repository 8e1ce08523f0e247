"""Text that is not Unicode names no encoding, and a few letters are too little to detect one."""

from threadwork.transfers.importing.formats.tables import MAX_QUOTE_LENGTH
from threadwork.transfers.importing.reading.documents import Document, Sheet
from threadwork.transfers.importing.sources import Option, Question, Source
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.models import QuestionKind


def choose_decoded_sheets(
    document: Document, answers: dict[str, str], source: Source
) -> list[Sheet]:
    """Asks the user if the detected encoding and the most common one give different text."""
    if not document.is_legacy_encoding:
        return document.sheets
    sheet, western_sheet = document.sheets[0], document.western_sheet
    if western_sheet and (options := _build_options(sheet, western_sheet)):
        question = Question(QuestionKind.ENCODING, "Which spelling is right?", options)
        if source.ask_question(question, answers) == "western":
            sheet = western_sheet
    for row in sheet.rows:
        if cells := [cell for cell in row.cells if not cell.isascii()]:
            source.report.add_entry("legacy_encoding", f"Row {row.number}: {', '.join(cells)}")
    return [sheet]


def _build_options(sheet: Sheet, western_sheet: Sheet) -> list[Option]:
    """Each quotes the first cell that differs, from its first word that does."""
    for row, western_row in zip(sheet.rows, western_sheet.rows, strict=False):
        for cell, western_cell in zip(row.cells, western_row.cells, strict=False):
            words, western_words = cell.split(), western_cell.split()
            for index, (word, western_word) in enumerate(zip(words, western_words, strict=False)):
                if word != western_word:
                    return [
                        Option("detected", _quote_words(words[index:])),
                        Option("western", _quote_words(western_words[index:])),
                    ]
    return []


def _quote_words(words: list[str]) -> str:
    return shorten_line(" ".join(words), MAX_QUOTE_LENGTH)
