"""The long-lived threads in which the ASGI server runs synchronous code.

`sync_to_async` gives each call a new context, and so a new cache client with its own connection.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from django.conf import settings
from django.db import close_old_connections

Result = TypeVar("Result")

# More threads than connections: an upload holds a thread without one while it stores its bytes.
request_executor = ThreadPoolExecutor(settings.DATABASE_POOL_SIZE * 2, "request")
# Half of the connection pool stays available to HTTP requests.
socket_executor = ThreadPoolExecutor(max(1, settings.DATABASE_POOL_SIZE // 2), "socket")


async def run_in_socket_thread(function: Callable[..., Result], *arguments: object) -> Result:
    """Call `function`, then return its database connection to the pool."""

    def call_function() -> Result:
        try:
            return function(*arguments)
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(socket_executor, call_function)
