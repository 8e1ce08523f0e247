import asyncio
from typing import Any, cast

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol


class BufferedTransport:
    """Joins the writes of one event loop iteration, and delegates all else to `transport`."""

    def __init__(self, transport: asyncio.Transport) -> None:
        self._transport = transport
        self._chunks: list[bytes] = []

    def __getattr__(self, name: str) -> Any:
        return getattr(self._transport, name)

    def write(self, data: bytes) -> None:
        if not self._chunks:
            asyncio.get_running_loop().call_soon(self._flush_chunks)
        self._chunks.append(data)

    def close(self) -> None:
        self._flush_chunks()
        self._transport.close()

    def _flush_chunks(self) -> None:
        chunks, self._chunks = self._chunks, []
        if chunks and not self._transport.is_closing():
            self._transport.write(b"".join(chunks))


class BufferedSocketProtocol(WebSocketsSansIOProtocol):
    """Sends a socket's queued events in one system call. uvicorn makes one for each frame."""

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        buffered_transport = BufferedTransport(cast(asyncio.Transport, transport))
        super().connection_made(cast(asyncio.Transport, buffered_transport))
