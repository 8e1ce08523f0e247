"""Stands in for Redis when one process serves every socket."""

import asyncio
from contextlib import AbstractContextManager, nullcontext

import socketio

from threadwork.core.serializers import Payload
from threadwork.realtime.commands import (
    CloseRoomsCommand,
    Command,
    EmitCommand,
    apply_commands,
    encode_event,
)


class InProcessBroker:
    def __init__(self) -> None:
        self._commands: asyncio.Queue[Command] = asyncio.Queue()
        # None until the first socket connects, and so always in management commands.
        self._loop: asyncio.AbstractEventLoop | None = None

    def emit(
        self, event: str, payload: Payload, rooms: list[str], skipped_socket_id: str | None = None
    ) -> None:
        self._add_command(EmitCommand(encode_event(event, payload), rooms, skipped_socket_id))

    def close_rooms(self, rooms: list[str]) -> None:
        self._add_command(CloseRoomsCommand(rooms))

    def batch_events(self) -> AbstractContextManager[None]:
        return nullcontext()

    async def deliver_events(self, server: socketio.AsyncServer) -> None:
        self._loop = asyncio.get_running_loop()
        while True:
            await apply_commands(server, [await self._commands.get()])

    def _add_command(self, command: Command) -> None:
        if self._loop is not None:
            self._loop.call_soon_threadsafe(self._commands.put_nowait, command)
