"""Routes each HTTP request to one of Django's two handlers.

Django's ASGI handler starts a thread per request, without limit, and the switches to that thread
double the latency of a small read. It therefore serves only downloads, which it streams on the
event loop. Every other request uses the WSGI handler, in the thread pool that REQUEST_POOLS gives
it, so one kind of request cannot occupy the threads or database connections of another.
"""

import asyncio
import os
import re
from collections.abc import Iterable
from contextlib import AsyncExitStack
from typing import Any, cast
from uuid import UUID

from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.wsgi import get_wsgi_application
from django.http import HttpRequest

from config.protocol import IS_CLOSED_KEY
from threadwork.accounts.authentication import BearerAuthentication
from threadwork.core.asgi import AsgiMessage, Receive, Scope, Send
from threadwork.core.disk import require_free_space
from threadwork.core.errors import UnauthorizedError
from threadwork.core.request_bodies import BODY_KEY, RequestBodyMiddleware, get_upload_limit
from threadwork.realtime.database import call_with_database

_asgi_handler: Any = get_asgi_application()
_wsgi_handler = get_wsgi_application()


def _is_abandoned_read(scope: Scope) -> bool:
    """Under overload, reads that timed out while queued would delay all later ones as well."""
    return scope["method"] == "GET" and IS_CLOSED_KEY in scope and scope[IS_CLOSED_KEY]()


def _call_wsgi_handler(environ: dict[str, Any], start_response: Any) -> Iterable[bytes]:
    scope = environ["asgi.scope"]
    if _is_abandoned_read(scope):
        start_response("499 Client Closed Request", [])
        return []
    body = scope[BODY_KEY]
    # Django reads no more than CONTENT_LENGTH, which a chunked request lacks.
    environ["CONTENT_LENGTH"] = str(body.seek(0, os.SEEK_END))
    body.seek(0)
    environ["wsgi.input"] = body
    return _wsgi_handler(environ, start_response)


_pools: dict[re.Pattern[str], Any] = {
    re.compile(pattern, re.DOTALL): WSGIMiddleware(cast(Any, _call_wsgi_handler), thread_count)
    for pattern, thread_count in settings.REQUEST_POOLS.items()
}
_download_slots = asyncio.Semaphore(settings.DOWNLOAD_VIEW_COUNT)


async def _route_request(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["method"] in ("GET", "HEAD") and is_download_path(scope["path"]):
        await _serve_download(scope, receive, send)
    else:
        request_line = f"{scope['method']} {scope['path']}"
        pool = next(pool for pattern, pool in _pools.items() if pattern.fullmatch(request_line))
        await pool(scope, receive, send)


async def _serve_download(scope: Scope, receive: Receive, send: Send) -> None:
    """Holds a slot while the view runs. Streaming holds none, so a slow reader delays nobody."""
    async with AsyncExitStack() as slot:

        async def release_and_send(message: AsgiMessage) -> None:
            await slot.aclose()
            await send(message)

        await slot.enter_async_context(_download_slots)
        await _asgi_handler(scope, _prepend_empty_body(receive), release_and_send)


def is_download_path(path: str) -> bool:
    return any(re.fullmatch(pattern, path) for pattern in settings.DOWNLOAD_PATHS)


def _prepend_empty_body(receive: Receive) -> Receive:
    """The middleware has consumed the body, which the ASGI handler expects to receive first."""
    pending_messages = [{"type": "http.request"}]

    async def receive_message() -> AsgiMessage:
        return pending_messages.pop() if pending_messages else await receive()

    return receive_message


async def _authorize_body(scope: Scope, size_bytes: int) -> UUID:
    authorization = dict(scope["headers"]).get(b"authorization", b"")
    user_id = await call_with_database(_authenticate_sender, authorization)
    if get_upload_limit(scope["path"]):
        await asyncio.to_thread(require_free_space, size_bytes)
    return user_id


def _authenticate_sender(authorization: bytes) -> UUID:
    request = HttpRequest()
    request.META["HTTP_AUTHORIZATION"] = authorization
    credentials = BearerAuthentication().authenticate(request)
    if credentials is None:
        raise UnauthorizedError()
    user_id: UUID = credentials[0].id
    return user_id


http_application = RequestBodyMiddleware(_route_request, _authorize_body)
