"""Carries events from synchronous code, in any process, to the Socket.IO servers."""

from typing import Any

import socketio
from django.conf import settings
from redis import Redis

from threadwork.core.realtime import TOKEN_ROOM_PREFIX
from threadwork.core.redis import call_redis
from threadwork.core.serializers import Payload


class ClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """Adds sign-out. Socket.IO can close a room on every worker, but not disconnect its members."""

    async def close_room(self, room: str | list[str], namespace: str) -> None:
        """Like `emit`, accepts a list. Closing a token's room also disconnects its members."""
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

    def _publish(self, data: dict[str, Any]) -> None:
        """The abstract method of `PubSubManager`."""
        call_redis(lambda: self.redis.publish(self.channel, self.json.dumps(data)))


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
