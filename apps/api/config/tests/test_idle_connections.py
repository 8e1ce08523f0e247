import time
from contextlib import closing
from http.client import HTTPConnection

import pytest
from knox.crypto import hash_token
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from config import protocol
from testing.clients import ApiClient, create_token
from testing.factories import SessionFactory, UserFactory
from threadwork.files.tests.helpers import post_upload

TIMEOUT_SECONDS = 2
# More than the socket buffers hold.
DOWNLOAD_BYTES = 40 * 2**20


@pytest.fixture(autouse=True)
def shorten_client_timeout(settings):
    settings.CLIENT_TIMEOUT_SECONDS = TIMEOUT_SECONDS


@pytest.fixture
def websocket(asgi_server, transactional_db):
    url = f"ws://127.0.0.1:{asgi_server.port}/socket.io/?EIO=4&transport=websocket"
    with connect(url, proxy=None) as connection:
        connection.recv(20)
        yield connection


def read_until_closed(connection):
    return b"".join(iter(lambda: connection.recv(2**20), b""))


def start_download(open_connection):
    session = SessionFactory()
    file_id = post_upload(session, bytes(DOWNLOAD_BYTES)).json()["id"]
    connection = open_connection(
        f"GET /files/{file_id} HTTP/1.1\r\nHost: a\r\nConnection: close\r\n"
        f"Authorization: Bearer {create_token(session.owner)}\r\n\r\n".encode()
    )
    connection.recv(1)
    return connection


def read_close_code(websocket):
    try:
        while True:
            websocket.recv(20)
    except ConnectionClosedError as error:
        return error.rcvd.code


@pytest.mark.parametrize("request_start", [b"", b"GET /health HTTP/1.1\r\nHost:"])
def test_connection_without_complete_headers_is_closed(open_connection, request_start):
    assert read_until_closed(open_connection(request_start)) == b""


def test_connection_that_stalls_in_a_rejected_body_is_closed(open_connection):
    head = b"PUT /me/avatar HTTP/1.1\r\nHost: a\r\nContent-Length: 1000000\r\n\r\n"
    connection = open_connection(head)
    status_line = connection.recv(12)

    connection.sendall(b"more of the body")

    assert (status_line, read_until_closed(connection)[-1:]) == (b"HTTP/1.1 401", b"}")


def test_connection_is_reusable_after_a_pause(asgi_server, transactional_db):
    with closing(HTTPConnection("127.0.0.1", asgi_server.port, timeout=20)) as connection:
        connection.request("GET", "/health")
        connection.getresponse().read()

        # Over TIMEOUT_SECONDS, and over uvicorn's default keep-alive timeout.
        time.sleep(5.5)
        connection.request("GET", "/health")

        assert connection.getresponse().status == 200


def test_download_that_is_not_read_is_closed(open_connection):
    connection = start_download(open_connection)

    time.sleep(3 * TIMEOUT_SECONDS)

    assert len(read_until_closed(connection)) < DOWNLOAD_BYTES


def test_idle_connections_do_not_evict_a_slow_download(open_connection, monkeypatch, settings):
    settings.CLIENT_TIMEOUT_SECONDS = 60
    monkeypatch.setattr(protocol.idle_connections, "max_count", 1)
    connection = start_download(open_connection)
    # Lets the socket buffers fill.
    time.sleep(0.5)

    oldest_idle_connection, _ = open_connection(b""), open_connection(b"")
    read_until_closed(oldest_idle_connection)

    assert len(read_until_closed(connection)) > DOWNLOAD_BYTES


def test_socket_that_never_authenticates_is_closed(websocket):
    assert read_close_code(websocket) == 1008


def test_socket_with_a_rejected_token_is_closed(websocket):
    websocket.send('40{"token":"unknown"}')

    assert read_close_code(websocket) == 1008


def test_socket_that_waits_for_its_token_lookup_is_not_closed(connect_socket, monkeypatch):
    session = SessionFactory()
    token = create_token(session.owner)

    def hash_slowly(value):
        time.sleep(TIMEOUT_SECONDS + 0.5)
        return hash_token(value)

    monkeypatch.setattr("threadwork.accounts.authentication.hash_token", hash_slowly)

    assert connect_socket(token).call("session:join", {"sessionId": str(session.id)}) == {}


def test_socket_that_stays_open_after_sign_out_is_closed(websocket):
    token = create_token(UserFactory())
    websocket.send(f'40{{"token":"{token}"}}')
    websocket.recv(20)

    ApiClient(token).post("/auth/signout")

    assert read_close_code(websocket) == 1008


def test_authenticated_socket_outlasts_the_timeout(connect_socket):
    session = SessionFactory()
    socket = connect_socket(create_token(session.owner))

    time.sleep(TIMEOUT_SECONDS + 0.5)

    assert socket.call("session:join", {"sessionId": str(session.id)}) == {}
