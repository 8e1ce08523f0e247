"""An event loop that accepts several connections in each iteration.

libuv accepts one per iteration and file descriptor, and a busy worker's iterations are long. After
a restart, phones would time out in the kernel's queue and retry at its end, indefinitely.
"""

import os
import socket
from typing import Any

import uvloop

ACCEPT_BATCH_SIZE = 32


class ServerGroup:
    """The part of `asyncio.Server` that uvicorn uses, for servers on the same sockets."""

    def __init__(self, servers: list[Any]) -> None:
        self._servers = servers
        self.sockets = servers[0].sockets

    def close(self) -> None:
        for server in self._servers:
            server.close()

    async def wait_closed(self) -> None:
        for server in self._servers:
            await server.wait_closed()


class BatchAcceptLoop(uvloop.Loop):
    async def create_server(  # type: ignore[override]
        self, protocol_factory: Any, *, ssl: Any = None, backlog: int = 100, **address: Any
    ) -> ServerGroup:
        """Listens on ACCEPT_BATCH_SIZE descriptors of each socket of `address`."""
        options: dict[str, Any] = {"ssl": ssl, "backlog": backlog}
        servers: list[Any] = [await super().create_server(protocol_factory, **address, **options)]
        for listener in list(servers[0].sockets) * (ACCEPT_BATCH_SIZE - 1):
            duplicate = socket.socket(fileno=os.dup(listener.fileno()))
            servers.append(await super().create_server(protocol_factory, sock=duplicate, **options))
        return ServerGroup(servers)
