from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from django.core.files.uploadedfile import SimpleUploadedFile

from testing.clients import create_client
from threadwork.checklists.models import ChecklistItem
from threadwork.tasks.models import Task
from threadwork.transfers.importing.reading.documents import encode_document
from threadwork.transfers.importing.reading.files import read_document
from threadwork.transfers.importing.services import create_preview

TWO_TASKS_CSV = "Task,Owner,Section,Subtasks\nPaint,Mia,Hall,Tape\nSand,Mia,Hall,"

_MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
_RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
_PACKAGE = "http://schemas.openxmlformats.org/package/2006/relationships"


def encode_content(content):
    if isinstance(content, dict):
        return orjson.dumps(content)
    return content.encode() if isinstance(content, str) else content


def upload_file(client, session, content, name="tasks.csv"):
    """Into a new session if `session` is None."""
    path = f"/sessions/{session.id}/imports" if session else "/imports"
    upload = SimpleUploadedFile(name, encode_content(content))
    return client.post(path, {"file": upload}, format="multipart")


def create_file_preview(session, content, user=None):
    """Like `upload_file`, without the cost of a child process."""
    return create_preview(
        user=user or session.owner,
        session_id=session and session.id,
        file_name="tasks.csv",
        content=encode_document(read_document(encode_content(content))),
    )


def preview_file(session, content, **corrections):
    path = f"/imports/{create_file_preview(session, content).id}"
    return create_client(session.owner).patch(path, corrections).json()


def import_file(session, content, user=None, **corrections):
    """Returns the finished import's payload."""
    client = create_client(user or session.owner)
    path = f"/imports/{create_file_preview(session, content, user).id}"
    response = client.post(f"{path}/confirm", corrections)
    assert response.status_code == 200, response.json()
    payload = client.get(path).json()
    assert payload["state"] == "done", payload["error"]
    return payload


def import_task(session, content, user=None, **corrections):
    import_file(session, content, user, **corrections)
    return Task.objects.get(session=session)


def list_subtasks(task):
    return list(ChecklistItem.objects.filter(checklist__task=task).values_list("text", "done"))


def get_examples(payload, kind):
    return next(entry["examples"] for entry in payload["report"] if entry["kind"] == kind)


def build_workbook(sheets, *, sheet_suffix=""):
    """An .xlsx. `sheets` has rows by name. An int is a date cell's serial, and a float a number."""
    output = BytesIO()
    numbers = range(1, len(sheets) + 1)
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("_rels/.rels", _build_relationships("officeDocument", ["xl/workbook.xml"]))
        entries = "".join(
            f'<sheet name="{name}" sheetId="{number}" r:id="rId{number}"/>'
            for number, name in zip(numbers, sheets, strict=True)
        )
        archive.writestr(
            "xl/workbook.xml",
            f'<workbook xmlns="{_MAIN}" xmlns:r="{_RELATIONSHIPS}"><sheets>{entries}</sheets>'
            "</workbook>",
        )
        paths = [f"worksheets/sheet{number}.xml" for number in numbers]
        archive.writestr("xl/_rels/workbook.xml.rels", _build_relationships("worksheet", paths))
        archive.writestr(
            "xl/styles.xml",
            f'<styleSheet xmlns="{_MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>'
            "</styleSheet>",
        )
        for path, rows in zip(paths, sheets.values(), strict=True):
            data = rows if isinstance(rows, str) else "".join(map(_build_row, rows))
            archive.writestr(
                f"xl/{path}",
                f'<worksheet xmlns="{_MAIN}"><sheetData>{data}</sheetData>{sheet_suffix}'
                "</worksheet>",
            )
    return output.getvalue()


def _build_relationships(kind, targets):
    entries = "".join(
        f'<Relationship Id="rId{number}" Type="{_RELATIONSHIPS}/{kind}" Target="{target}"/>'
        for number, target in enumerate(targets, start=1)
    )
    return f'<Relationships xmlns="{_PACKAGE}">{entries}</Relationships>'


def _build_row(values):
    cells = (
        f'<c t="inlineStr"><is><t>{escape(value)}</t></is></c>'
        if isinstance(value, str)
        else f'<c s="{int(isinstance(value, int))}"><v>{value}</v></c>'
        for value in values
    )
    return f"<row>{''.join(cells)}</row>"


def confirm_preview(client, preview):
    client.post(f"/imports/{preview.id}/confirm")
    preview.refresh_from_db()
