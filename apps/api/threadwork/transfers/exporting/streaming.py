"""Sends an export while it is written.

A thread and a database connection are held only while a chunk is written, never while the client
reads it. An exception closes the connection before the last HTTP chunk, so the client sees an
error and not a shorter file.
"""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from channels.db import database_sync_to_async
from django.conf import settings
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

from threadwork.core.connections import release_connection
from threadwork.core.errors import ServerBusyError, ThrottledError
from threadwork.core.throttling import enforce_rate_limit

# Each chunk costs a permission check and a switch of threads.
MIN_CHUNK_BYTES = 1_048_576

# Writing takes the processor, so a second thread would only slow the other requests.
_executor = ThreadPoolExecutor(1, "export")
# The user of each export that this process is sending, by the task that serves its request.
_exporter_ids: dict[asyncio.Task[object], UUID] = {}


def create_export_response(
    parts: Iterator[bytes],
    *,
    user_id: UUID,
    authorize: Callable[[], None],
    file_name: str,
    content_type: str,
) -> StreamingHttpResponse:
    """`parts` must be lazy. `authorize` runs before each chunk is sent, and raises to abort."""
    _require_free_slot(user_id)
    enforce_rate_limit("export", user_id)
    release_connection()
    headers = {
        "Content-Disposition": str(content_disposition_header(True, file_name)),
        # nginx would otherwise copy the archive to its disk as fast as it is written.
        "X-Accel-Buffering": "no",
    }
    chunks = _stream_chunks(parts, user_id, authorize)
    return StreamingHttpResponse(chunks, content_type=content_type, headers=headers)


def _require_free_slot(user_id: UUID) -> None:
    exporter_ids = list(_exporter_ids.values())
    if exporter_ids.count(user_id) >= settings.USER_EXPORT_COUNT:
        raise ThrottledError("Your other exports are still running. Try again when they finish.")
    if len(exporter_ids) >= settings.EXPORT_COUNT:
        raise ServerBusyError("The server is busy with other exports. Try again in a few minutes.")


def _hold_slot(user_id: UUID) -> None:
    """Until the request's task ends. Django does not close the stream of a client that left."""
    # The view's check reserves nothing, so simultaneous requests can all pass it.
    _require_free_slot(user_id)
    task = asyncio.current_task()
    if task is None:
        raise RuntimeError("An export must be streamed in an asyncio task.")
    _exporter_ids[task] = user_id
    task.add_done_callback(_exporter_ids.pop)


async def _stream_chunks(
    parts: Iterator[bytes], user_id: UUID, authorize: Callable[[], None]
) -> AsyncIterator[bytes]:
    _hold_slot(user_id)
    read_chunk = database_sync_to_async(_read_chunk, thread_sensitive=False, executor=_executor)
    while chunk := await read_chunk(parts, authorize):
        yield chunk


def _read_chunk(parts: Iterator[bytes], authorize: Callable[[], None]) -> bytes:
    """Empty at the end of `parts`."""
    chunk = bytearray()
    for part in parts:
        chunk += part
        if len(chunk) >= MIN_CHUNK_BYTES:
            break
    # Afterwards, so that nothing that was read after the loss of access is sent.
    authorize()
    return bytes(chunk)
