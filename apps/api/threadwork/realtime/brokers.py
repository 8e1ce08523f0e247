"""Carries events from synchronous code, in any process, to the Socket.IO servers."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from contextvars import ContextVar
from typing import Any

import engineio
import socketio
from django.conf import settings
from redis import Redis

from threadwork.core.realtime import TOKEN_ROOM_PREFIX
from threadwork.core.redis import call_redis
from threadwork.core.serializers import Payload

_pending_messages: ContextVar[list[str]] = ContextVar("pending_messages")


class ClientManager(socketio.AsyncManager):  # type: ignore[misc]
    async def emit(
        self,
        event: str,
        data: Payload,
        namespace: str,
        room: str | list[str] | None = None,
        skip_sid: str | None = None,
        **_: object,
    ) -> None:
        """Queue one JSON event for each socket in `room`. No event asks for an acknowledgement.

        The base class starts and awaits a task for each socket. This never suspends, so the events
        of one commit are all queued before a socket's writer runs, and share one system call.
        """
        packet = self.server.packet_class(socketio.packet.EVENT, [event, data], namespace)
        frame = engineio.packet.Packet(engineio.packet.MESSAGE, packet.encode())
        for socket_id, connection_id in self.get_participants(namespace, room):
            if socket_id != skip_sid:
                await self.server.eio.send_packet(connection_id, frame)

    async def close_room(self, room: str | list[str], namespace: str) -> None:
        """Like `emit`, accepts a list. Closing a token's room also disconnects its members.

        Socket.IO can close a room on every worker, but not disconnect its members.
        """
        for name in [room] if isinstance(room, str) else room:
            if name.startswith(TOKEN_ROOM_PREFIX):
                for socket_id, _ in list(self.get_participants(namespace, name)):
                    await self.server.disconnect(socket_id, ignore_queue=True)
            await super().close_room(name, namespace)


class RedisClientManager(socketio.AsyncRedisManager, ClientManager):  # type: ignore[misc]
    """In this base order, a room closed through Redis reaches `ClientManager` on each worker."""


class RedisPublisher(socketio.PubSubManager):  # type: ignore[misc]
    """Socket.IO's RedisManager retries each message and hides its failure from `call_redis`."""

    def __init__(self, channel: str) -> None:
        super().__init__(channel, write_only=True)
        self.redis = Redis.from_url(settings.REDIS_URL, **settings.REDIS_OPTIONS)

    def close_rooms(self, rooms: list[str]) -> None:
        """`close_room` would also look `rooms` up in this manager, as the name of one room."""
        self._publish({"method": "close_room", "room": rooms, "namespace": "/"})

    @contextmanager
    def batch_messages(self) -> Iterator[None]:
        messages: list[str] = []
        token = _pending_messages.set(messages)
        try:
            yield
        finally:
            _pending_messages.reset(token)
            if messages:
                self._send_messages(messages)

    def _publish(self, data: dict[str, Any]) -> None:
        """The abstract method of `PubSubManager`."""
        message = self.json.dumps(data)
        if (messages := _pending_messages.get(None)) is not None:
            messages.append(message)
        else:
            self._send_messages([message])

    def _send_messages(self, messages: list[str]) -> None:
        pipeline = self.redis.pipeline(transaction=False)
        for message in messages:
            pipeline.publish(self.channel, message)
        call_redis(pipeline.execute)


class RedisBroker:
    def __init__(self) -> None:
        # Redis channels ignore the database number, so the name includes the PostgreSQL database's.
        self.channel = f"socketio:{settings.DATABASES['default']['NAME']}"
        self.publisher = RedisPublisher(self.channel)

    def create_client_manager(self) -> ClientManager:
        # Calls from the event loop hold no thread, and time out after redis-py's default of 5 s.
        return RedisClientManager(settings.REDIS_URL, self.channel)

    def emit(self, event: str, payload: Payload, rooms: list[str]) -> None:
        self.publisher.emit(event, payload, room=rooms)

    def close_rooms(self, rooms: list[str]) -> None:
        self.publisher.close_rooms(rooms)

    def batch_events(self) -> AbstractContextManager[None]:
        return self.publisher.batch_messages()
