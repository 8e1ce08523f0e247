"""Carries events from synchronous code, in any process, to the Socket.IO servers.

Socket.IO's Redis manager takes a round trip for each event, hides its failure from `call_redis`,
and cannot disconnect the members of a room.
"""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

import redis.asyncio
import socketio
from django.conf import settings
from msgspec import msgpack

from threadwork.core.redis import call_redis
from threadwork.core.serializers import Payload
from threadwork.realtime.commands import (
    CloseRoomsCommand,
    Command,
    EmitCommand,
    apply_commands,
    encode_event,
)

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1

_pending_commands: ContextVar[list[Command]] = ContextVar("pending_commands")
_decoder = msgpack.Decoder(list[Command])


class RedisBroker:
    """Each Redis message is a list of commands."""

    def __init__(self) -> None:
        # Redis channels ignore the database number, so the name includes the PostgreSQL database's.
        self._channel = f"events:{settings.DATABASES['default']['NAME']}"
        self._redis = redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_OPTIONS)

    def emit(
        self, event: str, payload: Payload, rooms: list[str], skipped_socket_id: str | None = None
    ) -> None:
        self._add_command(EmitCommand(encode_event(event, payload), rooms, skipped_socket_id))

    def close_rooms(self, rooms: list[str]) -> None:
        self._add_command(CloseRoomsCommand(rooms))

    @contextmanager
    def batch_events(self) -> Iterator[None]:
        commands: list[Command] = []
        token = _pending_commands.set(commands)
        try:
            yield
        finally:
            _pending_commands.reset(token)
            if commands:
                self._publish_commands(commands)

    async def deliver_events(self, server: socketio.AsyncServer) -> None:
        client = redis.asyncio.Redis.from_url(settings.REDIS_URL)
        while True:
            try:
                async with client.pubsub(ignore_subscribe_messages=True) as subscription:
                    await subscription.subscribe(self._channel)
                    async for message in subscription.listen():
                        await apply_commands(server, _decoder.decode(message["data"]))
            except Exception as error:
                logger.warning("Redis subscription failed: %r", error)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _add_command(self, command: Command) -> None:
        if (commands := _pending_commands.get(None)) is not None:
            commands.append(command)
        else:
            self._publish_commands([command])

    def _publish_commands(self, commands: list[Command]) -> None:
        message = msgpack.encode(commands)
        call_redis(lambda: self._redis.publish(self._channel, message))
