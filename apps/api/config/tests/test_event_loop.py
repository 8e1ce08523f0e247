import asyncio
import socket
from contextlib import ExitStack

import pytest

from config.event_loop import ACCEPT_BATCH_SIZE, BatchAcceptLoop


@pytest.fixture
def loop():
    with asyncio.Runner(loop_factory=BatchAcceptLoop) as runner:
        yield runner.get_loop()


def start_server(loop, protocol_factory):
    server = loop.run_until_complete(loop.create_server(protocol_factory, host="127.0.0.1", port=0))
    return server, server.sockets[0].getsockname()


def test_waiting_connections_are_accepted_together(loop):
    transports = []

    class RecordingProtocol(asyncio.Protocol):
        def connection_made(self, transport):
            transports.append(transport)
            transport.close()

    server, address = start_server(loop, RecordingProtocol)
    with ExitStack() as connections:
        for _ in range(ACCEPT_BATCH_SIZE):
            connections.enter_context(socket.create_connection(address))

        for _ in range(3):
            loop.run_until_complete(asyncio.sleep(0))
    server.close()

    assert len(transports) == ACCEPT_BATCH_SIZE


def test_closed_server_refuses_connections(loop):
    server, address = start_server(loop, asyncio.Protocol)

    server.close()
    loop.run_until_complete(server.wait_closed())

    with pytest.raises(ConnectionRefusedError):
        socket.create_connection(address)
