import pytest
from msgspec import msgpack

from threadwork.realtime.brokers import RedisBroker
from threadwork.realtime.commands import CloseRoomsCommand, Command, EmitCommand


@pytest.fixture
def round_trips(settings, monkeypatch):
    """The commands of each message that is sent to Redis."""
    settings.REDIS_URL = "redis://127.0.0.1"
    messages = []

    def record_message(client, channel, message):
        messages.append(msgpack.decode(message, type=list[Command]))

    monkeypatch.setattr("redis.Redis.publish", record_message)
    return messages


def test_batch_is_sent_in_one_round_trip_and_in_order(round_trips):
    broker = RedisBroker()

    with broker.batch_events():
        broker.close_rooms(["session:1"])
        broker.emit("session:delete", {}, ["user:1"])

    [commands] = round_trips
    assert [type(command) for command in commands] == [CloseRoomsCommand, EmitCommand]


def test_event_after_a_batch_is_sent_at_once(round_trips):
    broker = RedisBroker()
    with broker.batch_events():
        pass

    broker.emit("user:update", {}, ["user:1"])

    assert len(round_trips) == 1


def test_committed_event_is_sent_when_the_block_fails_afterwards(round_trips):
    broker = RedisBroker()

    def emit_and_fail():
        with broker.batch_events():
            broker.emit("user:update", {}, ["user:1"])
            raise OSError

    with pytest.raises(OSError):  # noqa: PT011
        emit_and_fail()

    assert len(round_trips) == 1
