"""`python -m config.server`: uvicorn's command line, with defaults for production."""

import uvicorn

from threadwork.core import limits

DEFAULT_OPTIONS = {
    "app": "config.asgi:application",
    "http": "config.protocol:TimeoutProtocol",
    "lifespan": "off",
    # Connections and sockets per worker. Further requests get 503.
    "limit_concurrency": 10_000,
    "timeout_graceful_shutdown": 8,
    # Closing an idle connection can reset its next request, so the client should close first.
    "timeout_keep_alive": 75,
    "ws_max_size": limits.JSON_BODY_BYTES,
    # Compression would encode each event again for every socket.
    "ws_per_message_deflate": False,
}

if __name__ == "__main__":
    uvicorn.main(default_map=DEFAULT_OPTIONS)
