import asyncio
from typing import cast

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

from threadwork.core.asgi import Scope
from threadwork.core.timeouts import IdleConnections

# Each phone keeps one open between its sync checks.
MAX_IDLE_CONNECTIONS = 3000
MAX_STALLED_RESPONSES = 500
# The scope key of a function that returns whether the request's connection has closed.
IS_CLOSED_KEY = "threadwork.is_closed"

idle_connections = IdleConnections(MAX_IDLE_CONNECTIONS)
# Counted separately, so that idle connections cannot evict a slow download.
_stalled_responses = IdleConnections(MAX_STALLED_RESPONSES)


class TimeoutProtocol(HttpToolsProtocol):
    """Closes a connection whose client stalls where no application code is waiting for it.

    uvicorn's only timeout runs between a response and the next byte. It has none for request
    headers, for the rest of a body that was refused, or for a response that is not being read.
    """

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        idle_connections.start_timer(self._abort_request)

    def on_headers_complete(self) -> None:
        idle_connections.cancel_timer(self._abort_request)
        cast(Scope, self.scope)[IS_CLOSED_KEY] = self.transport.is_closing
        super().on_headers_complete()

    def on_body(self, body: bytes) -> None:
        # Many clients read an error response only after they have sent the whole body.
        idle_connections.extend_timer(self._abort_request, len(body))
        super().on_body(body)

    def on_response_complete(self) -> None:
        # The response's last bytes may still be buffered, which `_abort_response` covers.
        if not self.pipeline and not self.transport.is_closing():
            deadline = self.loop.time() + self.config.timeout_keep_alive
            idle_connections.start_timer(self._abort_request, deadline)
        super().on_response_complete()

    def pause_writing(self) -> None:
        super().pause_writing()
        _stalled_responses.start_timer(self._abort_response)

    def resume_writing(self) -> None:
        _stalled_responses.cancel_timer(self._abort_response)
        super().resume_writing()

    def connection_lost(self, exc: Exception | None) -> None:
        idle_connections.cancel_timer(self._abort_request)
        _stalled_responses.cancel_timer(self._abort_response)
        super().connection_lost(exc)

    def _abort_request(self) -> None:
        self.transport.close()

    def _abort_response(self) -> None:
        self.transport.abort()
