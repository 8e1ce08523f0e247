"""Bytes, separators and cells: one table saved in many ways, and files that cannot be read."""

import csv
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from testing import factories
from testing.clients import create_client
from threadwork.core import limits
from threadwork.sessions.models import Session
from threadwork.transfers.importing.reading import reader_process
from threadwork.transfers.importing.reading.documents import UnreadableFileError
from threadwork.transfers.importing.reading.files import read_document
from threadwork.transfers.importing.reading.workbooks import COMPOUND_FILE_SIGNATURE
from threadwork.transfers.models import Import
from threadwork.transfers.tests.import_helpers import (
    build_workbook,
    create_file_preview,
    get_examples,
    import_task,
    preview_file,
    upload_file,
)

ROWS = [
    ["Task", "Due", "Notes"],
    ["Répéter l’entrée", "2027-03-15", 'One, two; "three"\nfour'],
    ["=1+1", "2027-03-22", "5 €"],
]


def write_csv(rows=ROWS, **options):
    output = StringIO()
    csv.writer(output, **options).writerows(rows)
    return output.getvalue()


def read_cells(data):
    return [row.cells for row in read_document(data).sheets[0].rows]


def build_archive(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("notes.txt", content)
    return output.getvalue()


def build_encrypted_archive():
    data = bytearray(build_archive("Notes"))
    central_flags_offset = data.index(b"PK\x01\x02") + 8
    data[central_flags_offset] |= 1
    return bytes(data)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r"])
def test_csv_has_the_same_cells_however_it_is_saved(encoding, delimiter, line_end):
    text = write_csv(delimiter=delimiter, lineterminator="\n").replace("\n", line_end)

    assert read_cells(text.encode(encoding)) == ROWS


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("quoting", [csv.QUOTE_MINIMAL, csv.QUOTE_ALL])
@pytest.mark.parametrize("row_count", [2, 12])
def test_table_inside_a_cell_does_not_change_the_separator(delimiter, quoting, row_count):
    rows = [["Task", "Notes"], *[["Order", "a|b|c|d\n" * 1200 + "End"]] * row_count]

    assert read_cells(write_csv(rows, delimiter=delimiter, quoting=quoting).encode()) == rows


@pytest.mark.parametrize(
    ("encoding", "title"),
    [
        ("cp1250", "Wysłać fakturę"),
        ("cp1251", "Отправить счёт"),
        ("cp1253", "Κράτηση αίθουσας"),
        ("cp1254", "Toplantı odası ayır"),
        ("cp1256", "حجز القاعة"),
        ("cp932", "会場を予約する"),
        ("cp949", "장소 예약하기"),
        ("gbk", "预订场地并发送发票"),
        ("mac-roman", "Größe prüfen und Büro räumen"),
    ],
)
def test_detected_code_page_gives_the_right_text(encoding, title):
    rows = [["Task", "Due"], [title, "2027-03-15"]]

    assert read_cells(write_csv(rows).encode(encoding)) == rows


@pytest.mark.django_db
@pytest.mark.parametrize("title", ["Pay £40", "Città più bella", "naïve résumé"])
def test_western_answer_corrects_a_wrong_detection(title):
    content = f"Task,Due\r\n{title},2027-03-15\r\n".encode("cp1252")
    answers = [{"id": "encoding", "value": "western"}]

    assert import_task(factories.SessionFactory(), content, answers=answers).title == title


@pytest.mark.django_db
def test_preview_asks_which_spelling_is_right():
    content = "Task\nPlease wysłać fakturę\n".encode("cp1250")

    preview = preview_file(factories.SessionFactory(), content)

    [question] = preview["questions"]
    labels = [option["label"] for option in question["options"]]
    assert labels == ["wysłać fakturę", "wys³aæ fakturê"]
    assert preview["blocker"] == "Answer this first: Which spelling is right?"


@pytest.mark.django_db
def test_preview_lists_the_text_whose_encoding_was_guessed():
    content = "Task,Notes\nOrder badges,Soon\nОтправить счёт,Soon\n".encode("cp1251")

    preview = preview_file(factories.SessionFactory(), content)

    assert get_examples(preview, "legacy_encoding") == ["Row 3: Отправить счёт"]


@pytest.mark.parametrize("data", [b"Task\nOrder badges", "Task\nRépéter".encode()])
def test_unicode_is_no_legacy_encoding(data):
    assert not read_document(data).is_legacy_encoding


@pytest.mark.parametrize("language", ["", "csv"])
def test_table_in_a_markdown_code_block_has_the_same_cells(language):
    assert read_cells(f"```{language}\n{write_csv()}```\n".encode()) == ROWS


def test_commas_in_a_tiny_tab_separated_file_stay_text():
    rows = [["Task", "Due"], ["Buy milk, eggs, bread", "March 15, 2027"]]

    assert read_cells(write_csv(rows, delimiter="\t").encode()) == rows


def test_workbook_has_the_same_cells_as_csv():
    rows = [ROWS[0], [ROWS[1][0], 46461, ROWS[1][2]], ROWS[2]]

    assert read_cells(build_workbook({"Plan": rows})) == ROWS


def test_whole_number_in_a_workbook_has_no_decimals():
    assert read_cells(build_workbook({"Plan": [[4500.0, 0.1 + 0.2]]})) == [["4500", "0.3"]]


def test_merged_cell_belongs_to_each_of_its_rows():
    rows = [["Print", "Badges"], ["", "Signs"]]
    merge = '<mergeCells><mergeCell ref="A1:A2"/></mergeCells>'

    assert read_cells(build_workbook({"Plan": rows}, sheet_suffix=merge))[1] == ["Print", "Signs"]


def test_error_cell_keeps_its_text():
    rows = '<row><c t="e"><v>#N/A</v></c></row>'

    assert read_cells(build_workbook({"Plan": rows})) == [["#N/A"]]


def test_escaped_formula_loses_its_apostrophe():
    assert read_cells(b"'=1+1,''=2,'tis") == [["=1+1", "'=2", "'tis"]]


def test_nul_character_is_removed():
    assert read_cells(write_csv().replace("Notes", "No\0tes").encode()) == ROWS


UNREADABLE_FILES = {
    "empty": (b"", "empty"),
    "only separators": (b",,\r\n,,\r\n", "empty"),
    "image": (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR" + bytes(range(256)), "kind of file"),
    "pdf": (b"%PDF-1.4\n1 0 obj\n", "kind of file"),
    "web page": (b"<!doctype html><p>Sign in</p>", "kind of file"),
    "other json": (b'{"data": []}', "isn't a Trello board"),
    "truncated json": (b'{"lists": [], "cards": [{"id', "incomplete"),
    "unclosed quote": (b'Task,Notes\nOne,"Two\nThree,Four\n', "quotation mark"),
    "archive": (build_archive("Notes"), "isn't an Excel workbook"),
    "truncated workbook": (build_workbook({"Plan": ROWS})[:300], "damaged"),
    "encrypted archive": (build_encrypted_archive(), "password"),
    "encrypted workbook": (
        COMPOUND_FILE_SIGNATURE + bytes(512) + "EncryptedPackage".encode("utf-16-le"),
        "password",
    ),
    "overlong cell": (b"Task\n" + b"a" * (limits.IMPORT_CELL_TEXT + 1), "Row 2 has a cell"),
    "too many columns": (b"a," * limits.IMPORT_COLUMNS + b"a", "columns"),
}


@pytest.mark.parametrize("name", UNREADABLE_FILES)
def test_unreadable_file_gets_a_message_that_names_the_cause(name):
    data, cause = UNREADABLE_FILES[name]

    with pytest.raises(UnreadableFileError, match=cause):
        read_document(data)


def test_size_limit_applies_after_decompression():
    with pytest.raises(UnreadableFileError, match="50 MB when unpacked"):
        read_document(build_archive(b" " * (limits.IMPORT_BYTES + 1)))


def test_workbook_with_a_cell_in_the_far_corner_is_too_large():
    rows = '<row r="1"><c r="A1"><v>1</v></c></row>'
    rows += '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'

    with pytest.raises(UnreadableFileError, match=r"too large|too much"):
        reader_process.read_in_child_process(build_workbook({"Plan": rows}))


def test_reader_that_exceeds_its_timeout_is_ended(monkeypatch):
    monkeypatch.setattr(reader_process, "TIMEOUT_SECONDS", 0.001)

    with pytest.raises(UnreadableFileError, match="too complex"):
        reader_process.read_in_child_process(b"Task\nOne")


@pytest.mark.django_db
def test_size_limit_counts_the_headers_that_descriptions_repeat(monkeypatch):
    monkeypatch.setattr(limits, "IMPORT_BYTES", 1000)
    content = f"Task,{'a' * 80}" + "\nOne,1" * 20

    with pytest.raises(UnreadableFileError, match="too much"):
        create_file_preview(factories.SessionFactory(), content)


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("", "This file is empty."),
        ("Task,Due\n", "This file has no tasks."),
        ("Task\n" + "One\n" * (limits.IMPORT_TASKS + 1), "This file has 20,001 tasks"),
        ("Task,Subtasks" + ('\nOne,"' + "a\n" * 1000 + '"') * 101, "The column “Subtasks”"),
        ("TYPE,CONTENT,INDENT\ntask,Pay" + "\nnote,Hi" * 5001, "This file has more than 5,000"),
    ],
    ids=["empty", "only a header", "too many tasks", "too many subtasks", "too many comments"],
)
def test_rejected_upload_creates_nothing(content, message):
    response = upload_file(create_client(factories.UserFactory()), None, content)

    assert response.status_code == 422
    assert response.json()["message"].startswith(message)
    assert (Import.objects.count(), Session.objects.count()) == (0, 0)
