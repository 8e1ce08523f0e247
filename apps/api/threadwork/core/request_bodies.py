"""Receives each request body on the event loop, so that a slow sender occupies no thread.

A body is limited in size and time. One over SMALL_BODY_BYTES is read only after its sender is
authenticated, and counts against limits per user and per process until its request ends.
"""

import asyncio
import logging
import re
from collections import Counter
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, AsyncExitStack, asynccontextmanager, suppress
from dataclasses import dataclass
from tempfile import SpooledTemporaryFile
from typing import IO
from uuid import UUID
from weakref import WeakValueDictionary

import orjson
from django.conf import settings

from threadwork.core import limits
from threadwork.core.asgi import Application, Receive, Scope, Send
from threadwork.core.error_handling import convert_exception
from threadwork.core.errors import (
    ApplicationError,
    RequestTimeoutError,
    ServerBusyError,
    ServerError,
    ThrottledError,
    TooLargeError,
)
from threadwork.core.timeouts import IdleConnections, extend_deadline, get_client_deadline

logger = logging.getLogger(__name__)

# The scope key of the received body, a file at offset 0.
BODY_KEY = "threadwork.body"
# uvicorn buffers as much for any request, whether or not the application reads it.
SMALL_BODY_BYTES = 65_536
# Allowance for the boundaries and the other fields around an uploaded file.
MULTIPART_OVERHEAD_BYTES = 65_536
MAX_LARGE_BODIES_PER_USER = 4
MAX_QUEUE_SECONDS = 60
MAX_STORED_BYTES_PER_PROCESS = 2**30
MAX_WAITING_REQUESTS = 500

# Takes the request and its body size so far as known. Returns the sender's id, or raises.
AuthorizeBody = Callable[[Scope, int], Awaitable[UUID]]

# Without these limits, one client's requests could take all of the process's connections.
stalled_small_bodies = IdleConnections(MAX_WAITING_REQUESTS)
queued_large_bodies = IdleConnections(MAX_WAITING_REQUESTS)


@dataclass
class _Reservation:
    user_id: UUID
    byte_count: int = 0
    is_complete: bool = False


class BodyBudget:
    """Keeps the large bodies of a process within MAX_STORED_BYTES_PER_PROCESS.

    It makes room by discarding the oldest incomplete body of the user who stores the most bytes.
    Rejecting the newest would let a few slow senders keep every other user from uploading, and
    discarding the oldest of all would let them abort a small upload on a slow connection.
    """

    def __init__(self) -> None:
        # Oldest body first.
        self._reservations: dict[IO[bytes], _Reservation] = {}

    def reserve_bytes(
        self, body: IO[bytes], byte_count: int, *, user_id: UUID, is_complete: bool
    ) -> None:
        """Raises ServerBusyError if `body` was discarded, by this call or an earlier one."""
        if not body.closed:
            self._reservations.setdefault(body, _Reservation(user_id)).byte_count += byte_count
        while not body.closed and self._count_bytes() > MAX_STORED_BYTES_PER_PROCESS:
            self.discard_body(self._choose_body_to_discard())
        if body.closed:
            raise ServerBusyError("The server is busy with other uploads. Try again in a minute.")
        self._reservations[body].is_complete = is_complete

    def discard_body(self, body: IO[bytes]) -> None:
        self._reservations.pop(body, None)
        # On a full disk, `close` closes the file, then raises for the bytes that it cannot flush.
        with suppress(OSError):
            body.close()

    def _count_bytes(self) -> int:
        return sum(reservation.byte_count for reservation in self._reservations.values())

    def _choose_body_to_discard(self) -> IO[bytes]:
        bytes_by_user: Counter[UUID] = Counter()
        for reservation in self._reservations.values():
            bytes_by_user[reservation.user_id] += reservation.byte_count
        incomplete_bodies = [
            body for body, reservation in self._reservations.items() if not reservation.is_complete
        ]
        # `max` returns the first of equal items, which is the oldest.
        return max(
            incomplete_bodies, key=lambda body: bytes_by_user[self._reservations[body].user_id]
        )


class RequestBodyMiddleware:
    def __init__(self, application: Application, authorize_body: AuthorizeBody) -> None:
        self._application = application
        self._authorize_body = authorize_body
        self._semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()
        self._budget = BodyBudget()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with AsyncExitStack() as resources:
            try:
                body = await self._receive_body(scope, receive, resources)
            except ConnectionAbortedError:
                return
            except Exception as exception:
                error = convert_exception(exception)
                if error is None:
                    logger.exception("Receiving a request body failed")
                await _send_error(send, error or ServerError())
                return
            await self._application({**scope, BODY_KEY: body}, receive, send)

    async def _receive_body(
        self, scope: Scope, receive: Receive, resources: AsyncExitStack
    ) -> IO[bytes]:
        body = SpooledTemporaryFile(limits.JSON_BODY_BYTES)  # noqa: SIM115
        resources.callback(self._budget.discard_body, body)
        max_bytes = get_upload_limit(scope["path"]) or limits.JSON_BODY_BYTES
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        has_more, deadline = True, get_client_deadline()
        # Set once the body is known to be large.
        user_id: UUID | None = None
        while True:
            # A chunked body declares no length, so it is counted as it arrives.
            size_bytes = max(declared_bytes, body.tell())
            if size_bytes > max_bytes:
                raise TooLargeError(max_bytes)
            if size_bytes > SMALL_BODY_BYTES and user_id is None:
                user_id = await self._authorize_body(scope, size_bytes)
                await resources.enter_async_context(self._acquire_user_slot(user_id))
                deadline = get_client_deadline()
            if not has_more:
                body.seek(0)
                return body
            limit_wait = asyncio.timeout_at if user_id else stalled_small_bodies.limit_wait
            chunk, has_more = await _receive_chunk(receive, limit_wait(deadline))
            deadline = extend_deadline(deadline, len(chunk))
            if user_id:
                self._budget.reserve_bytes(
                    body, len(chunk), user_id=user_id, is_complete=not has_more
                )
            body.write(chunk)

    @asynccontextmanager
    async def _acquire_user_slot(self, user_id: UUID) -> AsyncIterator[None]:
        slots = self._semaphores.setdefault(user_id, asyncio.Semaphore(MAX_LARGE_BODIES_PER_USER))
        deadline = asyncio.get_running_loop().time() + MAX_QUEUE_SECONDS
        try:
            async with queued_large_bodies.limit_wait(deadline):
                await slots.acquire()
        except TimeoutError:
            raise ThrottledError("Your other uploads are still running. Try again.") from None
        try:
            yield
        finally:
            slots.release()


def get_upload_limit(path: str) -> int | None:
    """The largest body of an upload to `path`, or None if `path` takes no upload."""
    for pattern, file_bytes in settings.UPLOAD_BODY_LIMITS.items():
        if re.fullmatch(pattern, path):
            return file_bytes + MULTIPART_OVERHEAD_BYTES
    return None


async def _receive_chunk(
    receive: Receive, timeout: AbstractAsyncContextManager[object]
) -> tuple[bytes, bool]:
    """The next part of the body, and whether more follows."""
    try:
        async with timeout:
            message = await receive()
    except TimeoutError:
        raise RequestTimeoutError() from None
    if message["type"] == "http.disconnect":
        raise ConnectionAbortedError
    return message.get("body", b""), message.get("more_body", False)


async def _send_error(send: Send, error: ApplicationError) -> None:
    body = orjson.dumps(error.to_payload())
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    if error.status == 401:
        headers.append((b"www-authenticate", b"Bearer"))
    # After any other error, a client that is still uploading would lose the response.
    if isinstance(error, RequestTimeoutError):
        headers.append((b"connection", b"close"))
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": body})
