import asyncio
from functools import partial

from asgiref.sync import async_to_sync

from threadwork.core.timeouts import IdleConnections, extend_deadline, get_client_deadline


@async_to_sync
async def list_evicted_names(names, max_count):
    connections, closed_names = IdleConnections(max_count), []
    for name in names:
        connections.start_timer(partial(closed_names.append, name))
    return closed_names


@async_to_sync
async def get_remaining_seconds(byte_count):
    now = asyncio.get_running_loop().time()
    return extend_deadline(now, byte_count) - now, get_client_deadline() - now


def test_oldest_idle_connection_is_closed_over_the_limit():
    assert list_evicted_names(["first", "second", "third"], max_count=2) == ["first"]


def test_one_byte_does_not_renew_a_deadline():
    remaining_seconds, _ = get_remaining_seconds(1)

    assert remaining_seconds < 0.01


def test_many_bytes_extend_a_deadline_to_the_timeout_at_most():
    remaining_seconds, timeout_seconds = get_remaining_seconds(2**30)

    assert 1 < remaining_seconds <= timeout_seconds
