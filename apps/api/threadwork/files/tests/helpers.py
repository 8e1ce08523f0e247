from io import BytesIO
from pathlib import Path

from asgiref.sync import async_to_sync
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from testing.clients import create_client


def post_upload(session, content=b"text", *, user=None, part_name="a.txt", mime="", **fields):
    """Upload as `user`, by default the owner. `fields` are the other multipart fields."""
    body = {"file": SimpleUploadedFile(part_name, content, mime or "text/plain"), **fields}
    client = create_client(user or session.owner)
    return client.post(f"/sessions/{session.id}/files", body, format="multipart")


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def encode_image(size=(40, 30), image_format="JPEG", *, mode="RGB", orientation=None):
    exif = Image.Exif()
    if orientation:
        exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, exif=exif)
    return output.getvalue()


def list_stored_paths():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]
