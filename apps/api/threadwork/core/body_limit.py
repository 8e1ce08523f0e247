"""Rejects an oversized body before Django, which spools a whole body before any view runs."""

import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import orjson
from django.conf import settings

from threadwork.core import limits
from threadwork.core.errors import TooLargeError

AsgiMessage = Mapping[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[AsgiMessage], Awaitable[None]]

# Allowance for the boundaries and the other fields around an uploaded file.
MULTIPART_OVERHEAD_BYTES = 65_536


class BodyLimitMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = _get_max_body_bytes(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_too_large_error(send, max_bytes)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> AsgiMessage:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await _send_too_large_error(send, max_bytes)
            # Makes Django discard the partial body without sending a response.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


def _get_max_body_bytes(path: str) -> int:
    for pattern, file_bytes in settings.UPLOAD_BODY_LIMITS.items():
        if re.fullmatch(pattern, path):
            return file_bytes + MULTIPART_OVERHEAD_BYTES
    return limits.JSON_BODY_BYTES


async def _send_too_large_error(send: Send, max_bytes: int) -> None:
    body = orjson.dumps(TooLargeError(max_bytes).to_payload())
    # No "Connection: close": a client that is still uploading would lose the response.
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
