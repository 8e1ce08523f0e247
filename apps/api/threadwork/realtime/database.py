from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from channels.db import database_sync_to_async
from django.conf import settings

Result = TypeVar("Result")

# By default, channels runs all calls in one thread, where one locked session would block every
# socket of the process.
_executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, "socket")


async def call_with_database(function: Callable[..., Result], *arguments: object) -> Result:
    call = database_sync_to_async(function, thread_sensitive=False, executor=_executor)
    result: Result = await call(*arguments)
    return result
