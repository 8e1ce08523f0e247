"""Streams stored bytes. Django's FileResponse buffers the file under ASGI and ignores Range."""

import asyncio
import re
from collections.abc import AsyncIterator
from pathlib import PurePosixPath
from typing import IO

from django.core.files.storage import default_storage
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.http import content_disposition_header, parse_etags
from rest_framework.request import Request

from threadwork.core.connections import release_connection
from threadwork.core.errors import NotFoundError

CHUNK_BYTES = 262_144
BINARY_MIME = "application/octet-stream"

# Types that cannot run script. Any other, such as HTML or SVG, is served as BINARY_MIME.
_SAFE_MIME = re.compile(r"image/(jpeg|png|gif|webp)|(audio|video)/[\w.-]+|application/pdf")
_SINGLE_RANGE = re.compile(r"bytes=(\d{0,19})-(\d{0,19})")


def create_download_response(
    request: Request, *, path: str, mime: str, name: str
) -> HttpResponseBase:
    """Serve the bytes at the storage `path`. The caller has authorized `request`."""
    release_connection()
    # The bytes at a path never change.
    etag = f'"{PurePosixPath(path).name}"'
    headers = {
        "Accept-Ranges": "bytes",
        # A cache may keep the bytes, but must revalidate, which checks access again.
        "Cache-Control": "private, no-cache",
        "Content-Disposition": str(content_disposition_header(True, name)),
        "Content-Security-Policy": "sandbox; default-src 'none'",
        "ETag": etag,
    }
    if etag in parse_etags(request.headers.get("If-None-Match", "")):
        return HttpResponse(status=304, headers=headers)

    try:
        content = default_storage.open(path)
    except FileNotFoundError:
        # The file was deleted after its row was read.
        raise NotFoundError() from None
    size_bytes = content.size
    is_range_current = request.headers.get("If-Range", etag) == etag
    byte_range = (
        parse_range(request.headers.get("Range", ""), size_bytes) if is_range_current else None
    )

    if byte_range is None:
        status, byte_range = 200, range(size_bytes)
    elif byte_range:
        status = 206
        headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{size_bytes}"
    else:
        content.close()
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})
    headers["Content-Length"] = str(len(byte_range))
    headers["Content-Type"] = mime if _SAFE_MIME.fullmatch(mime) else BINARY_MIME
    return StreamingHttpResponse(_read_chunks(content, byte_range), status=status, headers=headers)


def parse_range(header: str, size_bytes: int) -> range | None:
    """The requested offsets; empty if unsatisfiable. None for a header that RFC 9110 lets a
    server ignore: absent, malformed or with several ranges.
    """
    match = _SINGLE_RANGE.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if not first:
        return range(max(size_bytes - int(last), 0), size_bytes) if last else None
    if not last:
        return range(int(first), size_bytes)
    return range(int(first), min(int(last) + 1, size_bytes)) if int(first) <= int(last) else None


async def _read_chunks(content: IO[bytes], byte_range: range) -> AsyncIterator[bytes]:
    with content:
        content.seek(byte_range.start)
        for offset in byte_range[::CHUNK_BYTES]:
            yield await asyncio.to_thread(content.read, min(CHUNK_BYTES, byte_range.stop - offset))
