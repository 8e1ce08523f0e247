import asyncio
from unittest.mock import Mock, call

from config.socket_protocol import BufferedTransport


def record_calls(use_transport):
    """Returns the writes and closes that reach the underlying transport."""
    transport = Mock(is_closing=lambda: False)

    async def run_iteration():
        use_transport(BufferedTransport(transport))
        await asyncio.sleep(0)

    asyncio.run(run_iteration())
    return transport.mock_calls


def test_writes_of_one_iteration_are_joined_in_order():
    def write_twice(transport):
        transport.write(b"one")
        transport.write(b"two")

    assert record_calls(write_twice) == [call.write(b"onetwo")]


def test_pending_writes_precede_the_close():
    def write_and_close(transport):
        transport.write(b"last")
        transport.close()

    assert record_calls(write_and_close) == [call.write(b"last"), call.close()]
