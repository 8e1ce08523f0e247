"""Group commit for socket sends.

A session's writes are serial, and each holds the lock for several statements and a disk flush.
Messages that arrive meanwhile are therefore written together, in the next transaction, which takes
`lock_session` and authorizes each sender like any other write. This more than doubles the rate of
the benchmark's "20 senders", and keeps one busy session from occupying every socket thread.
"""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from threadwork.chat.sending import MessageDraft, send_messages
from threadwork.core.serializers import Payload
from threadwork.core.throttling import SocketRateLimit
from threadwork.realtime.database import call_with_database

MAX_BATCH_SIZE = 50

_Entry = tuple[MessageDraft, asyncio.Future[Payload]]


class SendQueue:
    def __init__(self) -> None:
        self._entries: dict[UUID, list[_Entry]] = {}
        self._writers: dict[UUID, asyncio.Task[None]] = {}
        self._rate_limit = SocketRateLimit("write")

    async def send(self, session_id: UUID, draft: MessageDraft) -> Payload:
        """Return once the message is committed. An idle session's message is written at once."""
        self._rate_limit.count_event(draft.user.id)
        future: asyncio.Future[Payload] = asyncio.get_running_loop().create_future()
        self._entries.setdefault(session_id, []).append((draft, future))
        if session_id not in self._writers:
            self._writers[session_id] = asyncio.create_task(self._drain_entries(session_id))
        # A cancelled caller must not cancel the future that the writer resolves.
        return await asyncio.shield(future)

    async def _drain_entries(self, session_id: UUID) -> None:
        while entries := self._entries.pop(session_id, None):
            for start in range(0, len(entries), MAX_BATCH_SIZE):
                await self._write_batch(session_id, entries[start : start + MAX_BATCH_SIZE])
        del self._writers[session_id]

    async def _write_batch(self, session_id: UUID, entries: list[_Entry]) -> None:
        drafts = [draft for draft, _ in entries]
        results: Sequence[Payload | Exception]
        try:
            results = await call_with_database(send_messages, session_id, drafts)
        except Exception as error:
            results = [error] * len(entries)
        for (_, future), result in zip(entries, results, strict=True):
            if isinstance(result, Exception):
                future.set_exception(result)
            else:
                future.set_result(result)
