"""Small valid documents for the seed."""

from collections.abc import Mapping, Sequence
from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image, ImageDraw, ImageFont

from dev.seed.pictures import BLUE, NAVY, WHITE

_SCHEMAS = "http://schemas.openxmlformats.org"
_RELATIONSHIPS = f"{_SCHEMAS}/officeDocument/2006/relationships"
_SPREADSHEET = f"{_SCHEMAS}/spreadsheetml/2006/main"
_PART_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml"


def create_pdf(title: str, lines: Sequence[str]) -> bytes:
    page = Image.new("RGB", (827, 1169), WHITE)
    draw = ImageDraw.Draw(page)
    draw.text((90, 110), title, BLUE, ImageFont.load_default(38))
    draw.multiline_text((90, 190), "\n".join(lines), NAVY, ImageFont.load_default(20), spacing=14)
    output = BytesIO()
    page.save(output, "PDF", resolution=100, title=title)
    return output.getvalue()


def create_zip(entries: Mapping[str, str | bytes]) -> bytes:
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def create_workbook(rows: Sequence[Sequence[str]]) -> bytes:
    """The smallest XLSX package: one sheet of inline strings."""
    sheet_data = "".join(f"<row>{''.join(map(_format_cell, row))}</row>" for row in rows)
    return create_zip(
        {
            "[Content_Types].xml": (
                f'<Types xmlns="{_SCHEMAS}/package/2006/content-types"><Default Extension="rels" '
                'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
                f'<Override PartName="/xl/workbook.xml" ContentType="{_PART_TYPE}.sheet.main+xml"/>'
                f'<Override PartName="/xl/sheet.xml" ContentType="{_PART_TYPE}.worksheet+xml"/>'
                "</Types>"
            ),
            "_rels/.rels": _format_relationship("officeDocument", "xl/workbook.xml"),
            "xl/_rels/workbook.xml.rels": _format_relationship("worksheet", "sheet.xml"),
            "xl/workbook.xml": (
                f'<workbook xmlns="{_SPREADSHEET}" xmlns:r="{_RELATIONSHIPS}"><sheets>'
                '<sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>'
            ),
            "xl/sheet.xml": (
                f'<worksheet xmlns="{_SPREADSHEET}"><sheetData>{sheet_data}</sheetData></worksheet>'
            ),
        }
    )


def _format_cell(text: str) -> str:
    return f'<c t="inlineStr"><is><t>{escape(text)}</t></is></c>'


def _format_relationship(kind: str, target: str) -> str:
    return (
        f'<Relationships xmlns="{_SCHEMAS}/package/2006/relationships">'
        f'<Relationship Id="rId1" Type="{_RELATIONSHIPS}/{kind}" Target="{target}"/>'
        "</Relationships>"
    )
