"""A pytest plugin, loaded by pyproject.toml before Django is set up."""

from socket import create_connection, create_server

import pytest
from django.core.cache import caches
from hypothesis import settings as hypothesis_settings

from testing import smtp_server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_test(settings, tmp_path, events):
    for cache in caches.all():
        cache.clear()
    events.clear()
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def events():
    """The `RecordingBroker` with the socket events published by committed writes."""
    from threadwork.core.realtime import get_broker

    return get_broker()


@pytest.fixture
def smtp_events(settings):
    """Sends mail to `testing.smtp_server`, and lists its events."""
    with create_server((smtp_server.HOST, 0)) as listener:
        port = listener.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = smtp_server.HOST, port
    settings.EMAIL_HOST_USER, settings.EMAIL_HOST_PASSWORD = "threadwork", smtp_server.PASSWORD
    smtp_events = []
    controller = smtp_server.start_smtp_server(port, smtp_events.append)
    yield smtp_events
    controller.stop()


@pytest.fixture(scope="session")
def asgi_server(django_db_setup):
    from testing.live_server import LiveServer

    server = LiveServer()
    yield server
    server.stop()


@pytest.fixture
def open_connection(asgi_server, transactional_db):
    """`open_connection(request)` sends raw bytes on a connection that closes after the test."""
    connections = []

    def open_connection(request):
        connections.append(create_connection(("127.0.0.1", asgi_server.port), timeout=20))
        connections[-1].sendall(request)
        return connections[-1]

    yield open_connection
    for connection in connections:
        connection.close()


@pytest.fixture
def connect_socket(asgi_server, transactional_db):
    """`connect_socket(token)` opens a real Socket.IO connection, closed after the test."""
    sockets = []

    def connect(token):
        sockets.append(asgi_server.connect_socket(token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.disconnect()
