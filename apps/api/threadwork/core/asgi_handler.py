import asyncio
from typing import IO, Any, cast

from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpResponseBase

from threadwork.core.threads import request_executor


class ThreadPoolHandler(ASGIHandler):
    """Runs the middleware and the view, which are all synchronous, in one call to a pooled thread.

    Django's handler starts a thread per request and switches to it for every signal, middleware
    and rendering step, which costs more than most views. Bodies are still read and streamed on
    the event loop, so a slow client holds no thread.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        loop = asyncio.get_running_loop()
        with body_file:
            response = await loop.run_in_executor(request_executor, self.respond, scope, body_file)
        if response.streaming:
            await self.stream_response(response, receive, send)
        else:
            await self.send_response(response, send)

    async def stream_response(self, response: HttpResponseBase, receive: Any, send: Any) -> None:
        """Stops early if the client disconnects, which is the only message left to receive."""
        async with asyncio.TaskGroup() as tasks:
            streaming = tasks.create_task(self.send_response(response, send))
            disconnect = tasks.create_task(receive())
            await asyncio.wait([streaming, disconnect], return_when=asyncio.FIRST_COMPLETED)
            streaming.cancel()
            disconnect.cancel()

    def respond(self, scope: Any, body_file: IO[bytes]) -> HttpResponseBase:
        signals.request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else cast(HttpResponseBase, error_response)
        # Sends `request_finished`, which returns this thread's database connection to the pool.
        response.close()
        return response
