"""Publishes socket events after the current transaction commits.

A delivery failure never fails the write: clients recover through `/sync`.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from contextlib import AbstractContextManager
from functools import cache, lru_cache
from typing import Protocol
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from threadwork.core.models import INSERT_BATCH_SIZE, EventCount
from threadwork.core.serializers import Payload

TOKEN_ROOM_PREFIX = "token:"  # noqa: S105
# The events of lists without revisions. `/sync` reports how many of each a user was sent.
COUNTED_EVENTS = (
    "access-request:update",
    "account:update",
    "invitation:update",
    "notification:update",
    "trash:update",
    "user:update",
)


class Broker(Protocol):
    def emit(
        self, event: str, payload: Payload, rooms: list[str], skipped_socket_id: str | None = None
    ) -> None: ...

    def close_rooms(self, rooms: list[str]) -> None: ...

    def batch_events(self) -> AbstractContextManager[None]: ...

    async def deliver_events(self, server: socketio.AsyncServer) -> None:
        """Pass the calls of every process on to the sockets of `server`. Never returns."""


@cache
def get_broker() -> Broker:
    broker: Broker = import_string(settings.REALTIME_BROKER)()
    return broker


# Formatting the ids of 50 recipients takes as long as serializing their message.
@lru_cache(maxsize=10_000)
def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_token_room(token_digest: str) -> str:
    return f"{TOKEN_ROOM_PREFIX}{token_digest}"


def publish_event(event: str, payload: Payload, *, user_ids: Iterable[UUID]) -> None:
    """Call inside the transaction of the write, which then also stores the event's count."""
    publish_event_batch(event, [(payload, list(user_ids))])


def publish_event_batch(event: str, deliveries: Sequence[tuple[Payload, list[UUID]]]) -> None:
    """`publish_event` for each payload and its recipients' ids, with one statement for all."""
    if event in COUNTED_EVENTS:
        counts = Counter(user_id for _, user_ids in deliveries for user_id in user_ids)
        rows = (EventCount(user_id=key, event=event, count=count) for key, count in counts.items())
        EventCount.objects.bulk_create(rows, batch_size=INSERT_BATCH_SIZE)
    for payload, user_ids in deliveries:
        emit_after_commit(event, payload, user_ids)


def emit_after_commit(event: str, payload: Payload, user_ids: list[UUID]) -> None:
    """Stores no count, so `/sync` must reveal the change in another way."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    if rooms:
        transaction.on_commit(lambda: get_broker().emit(event, payload, rooms), robust=True)


def batch_events() -> AbstractContextManager[None]:
    """Enter this around a transaction: its events then reach the broker together, in order."""
    return get_broker().batch_events()


def close_room(room: str) -> None:
    close_rooms([room])


def close_rooms(rooms: list[str]) -> None:
    """One message to the broker, for any number of rooms."""
    if rooms:
        transaction.on_commit(lambda: get_broker().close_rooms(rooms), robust=True)
