"""`python -m config.server`: uvicorn's command line, with defaults for production."""

import resource

import uvicorn

from threadwork.core import limits

MAX_CONNECTION_COUNT = 10_000
# A connection can also hold a temporary or a stored file.
OPEN_FILE_LIMIT = 2 * MAX_CONNECTION_COUNT

DEFAULT_OPTIONS = {
    "app": "config.asgi:application",
    "http": "config.protocol:TimeoutProtocol",
    "lifespan": "off",
    # Connections and sockets per worker. Further requests get 503.
    "limit_concurrency": MAX_CONNECTION_COUNT,
    "loop": "config.event_loop:BatchAcceptLoop",
    "timeout_graceful_shutdown": 8,
    # Closing an idle connection can reset its next request, so the client should close first.
    "timeout_keep_alive": 75,
    "ws": "config.socket_protocol:BufferedSocketProtocol",
    "ws_max_size": limits.JSON_BODY_BYTES,
    # Compression would encode each event again for every socket.
    "ws_per_message_deflate": False,
    # Socket.IO has its own heartbeat.
    "ws_ping_interval": 0,
}


def raise_open_file_limit() -> None:
    """Shells and systemd set a soft limit of 1,024 or less, which would also limit the sockets."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    max_limit = OPEN_FILE_LIMIT if hard_limit == resource.RLIM_INFINITY else hard_limit
    if soft_limit != resource.RLIM_INFINITY and soft_limit < max_limit:
        resource.setrlimit(resource.RLIMIT_NOFILE, (max_limit, hard_limit))


if __name__ == "__main__":
    raise_open_file_limit()
    uvicorn.main(default_map=DEFAULT_OPTIONS)
