"""Stands in for Redis when one process serves every socket."""

import asyncio
from contextlib import AbstractContextManager, nullcontext

from threadwork.core.serializers import Payload
from threadwork.realtime.brokers import ClientManager


class InProcessClientManager(ClientManager):
    # None until the first socket connects, and so always in management commands.
    loop: asyncio.AbstractEventLoop | None = None

    def initialize(self) -> None:
        super().initialize()
        self.loop = asyncio.get_running_loop()


class InProcessBroker:
    def __init__(self) -> None:
        self.manager = InProcessClientManager()

    def create_client_manager(self) -> ClientManager:
        return self.manager

    def emit(self, event: str, payload: Payload, rooms: list[str]) -> None:
        if loop := self.manager.loop:
            asyncio.run_coroutine_threadsafe(self.manager.emit(event, payload, "/", rooms), loop)

    def close_rooms(self, rooms: list[str]) -> None:
        if loop := self.manager.loop:
            asyncio.run_coroutine_threadsafe(self.manager.close_room(rooms, "/"), loop)

    def batch_events(self) -> AbstractContextManager[None]:
        return nullcontext()
