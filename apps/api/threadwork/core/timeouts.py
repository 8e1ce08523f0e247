"""Timeouts for clients that hold a connection without making progress."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from django.conf import settings

MIN_TRANSFER_BYTES_PER_SECOND = 1024


def get_client_deadline() -> float:
    """CLIENT_TIMEOUT_SECONDS from now, in the event loop's time."""
    return asyncio.get_running_loop().time() + float(settings.CLIENT_TIMEOUT_SECONDS)


def extend_deadline(deadline: float, byte_count: int) -> float:
    """The deadline after `byte_count` more bytes. Sending a byte at a time does not renew it."""
    return min(deadline + byte_count / MIN_TRANSFER_BYTES_PER_SECOND, get_client_deadline())


class IdleConnections:
    """Closes each connection at its deadline, and the oldest when there are over `max_count`.

    Refusing the newest instead would let one client keep every other out. A connection is
    identified by its `close` function.
    """

    def __init__(self, max_count: int) -> None:
        self.max_count = max_count
        self._timers: dict[Callable[[], None], asyncio.TimerHandle] = {}

    def start_timer(self, close: Callable[[], None], deadline: float | None = None) -> None:
        self.cancel_timer(close)
        self._timers[close] = asyncio.get_running_loop().call_at(
            deadline or get_client_deadline(), self._close_connection, close
        )
        if len(self._timers) > self.max_count:
            self._close_connection(next(iter(self._timers)))

    def extend_timer(self, close: Callable[[], None], byte_count: int) -> None:
        if timer := self._timers.get(close):
            self.start_timer(close, extend_deadline(timer.when(), byte_count))

    def cancel_timer(self, close: Callable[[], None]) -> None:
        if timer := self._timers.pop(close, None):
            timer.cancel()

    @asynccontextmanager
    async def limit_wait(self, deadline: float) -> AsyncIterator[None]:
        """Like `asyncio.timeout_at`. It also expires once it is the oldest over `max_count`."""
        async with asyncio.timeout(None) as timeout:

            def expire_timeout() -> None:
                timeout.reschedule(0)

            self.start_timer(expire_timeout, deadline)
            try:
                yield
            finally:
                self.cancel_timer(expire_timeout)

    def _close_connection(self, close: Callable[[], None]) -> None:
        self.cancel_timer(close)
        close()
