"""Closes the WebSockets that are not authenticated. python-socketio keeps them open for ever."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from typing import Any

from threadwork.core.asgi import Application, Receive, Scope, Send
from threadwork.core.timeouts import IdleConnections, get_client_deadline

MAX_UNAUTHENTICATED_SOCKETS = 500

_CLOSE_KEY = "threadwork.close"
_DEADLINE_KEY = "threadwork.deadline"
_POLICY_VIOLATION_CODE = 1008

_unauthenticated_sockets = IdleConnections(MAX_UNAUTHENTICATED_SOCKETS)


class HandshakeTimeoutMiddleware:
    def __init__(self, application: Application) -> None:
        self._application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_timed_out = asyncio.Event()

        async def close_after_timeout() -> None:
            await has_timed_out.wait()
            # Raised when either side has already closed the socket.
            with suppress(OSError, RuntimeError):
                await send({"type": "websocket.close", "code": _POLICY_VIOLATION_CODE})

        closing_task = asyncio.create_task(close_after_timeout())
        deadline = get_client_deadline()
        _unauthenticated_sockets.start_timer(has_timed_out.set, deadline)
        scope = {**scope, _CLOSE_KEY: has_timed_out.set, _DEADLINE_KEY: deadline}
        try:
            await self._application(scope, receive, send)
        finally:
            _unauthenticated_sockets.cancel_timer(has_timed_out.set)
            closing_task.cancel()


@contextmanager
def verify_handshake(environ: dict[str, Any]) -> Iterator[None]:
    """End the socket's timeout, unless the block raises.

    During the block the socket waits for the server, so it does not count against
    MAX_UNAUTHENTICATED_SOCKETS. After a restart, thousands wait at once.
    """
    close = _get_close_function(environ)
    _unauthenticated_sockets.cancel_timer(close)
    try:
        yield
    except BaseException:
        _unauthenticated_sockets.start_timer(close, environ["asgi.scope"][_DEADLINE_KEY])
        raise


def mark_unauthenticated(environ: dict[str, Any]) -> None:
    _unauthenticated_sockets.start_timer(_get_close_function(environ))


def _get_close_function(environ: dict[str, Any]) -> Callable[[], None]:
    close: Callable[[], None] = environ["asgi.scope"][_CLOSE_KEY]
    return close
