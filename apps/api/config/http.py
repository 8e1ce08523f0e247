"""Routes each HTTP request to one of Django's two handlers.

Django's ASGI handler transfers bodies on the event loop and starts a thread per request, so a slow
client or a slow dependency delays only its own request. The thread and the switches to it double
the latency of a small read. Reads wait for nothing but PostgreSQL, so they use the WSGI handler in
a thread pool, which no write, upload or download can occupy.
"""

import re
from typing import Any, cast

from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.wsgi import get_wsgi_application

from threadwork.core.body_limit import Receive, Send

_asgi_handler: Any = get_asgi_application()
_wsgi_handler: Any = WSGIMiddleware(
    cast(Any, get_wsgi_application()), workers=settings.DATABASE_POOL_SIZE
)


async def route_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
    is_json_read = scope["method"] == "GET" and not is_download_path(scope["path"])
    handler = _wsgi_handler if is_json_read else _asgi_handler
    await handler(scope, receive, send)


def is_download_path(path: str) -> bool:
    return any(re.fullmatch(pattern, path) for pattern in settings.DOWNLOAD_PATHS)
