import json
import re
import threading
import time
from contextlib import closing
from http.client import HTTPConnection
from unittest.mock import patch
from uuid import uuid4

import yaml
from django.conf import settings

from config.http import is_download_path
from testing.clients import create_token
from testing.factories import SessionFactory, UserFactory
from threadwork.files.tests.helpers import post_upload
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session

# More than the threads that serve reads.
SLOW_CLIENT_COUNT = settings.DATABASE_POOL_SIZE + 1


def send_request(server, token, method, path, body=None):
    headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
    with closing(HTTPConnection("127.0.0.1", server.port, timeout=20)) as connection:
        connection.request(method, path, body, headers)
        response = connection.getresponse()
        return response.status, json.load(response)


def test_download_paths_are_the_routes_with_a_binary_response():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
    responses = {
        path: str(item["get"]["responses"]) for path, item in paths.items() if "get" in item
    }

    downloads = {path for path in responses if is_download_path(re.sub(r"{\w+}", "id", path))}

    assert downloads == {path for path in responses if "'binary'" in responses[path]}


def test_stalled_downloads_do_not_block_a_read(asgi_server, open_connection):
    session = SessionFactory()
    token = create_token(session.owner)
    file_id = post_upload(session, bytes(20 * 2**20)).json()["id"]
    request = f"GET /files/{file_id} HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer {token}\r\n\r\n"
    for _ in range(SLOW_CLIENT_COUNT):
        open_connection(request.encode()).recv(1)

    status, _ = send_request(asgi_server, token, "GET", "/me")

    assert status == 200


def test_concurrent_download_views_are_limited(open_connection):
    request = f"GET /files/{uuid4()} HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer a\r\n\r\n"
    running_calls, concurrent_counts = [], []

    def hash_slowly(token):
        running_calls.append(token)
        concurrent_counts.append(len(running_calls))
        time.sleep(0.2)
        return running_calls.pop()

    with patch("threadwork.accounts.authentication.hash_token", hash_slowly):
        connections = [open_connection(request.encode()) for _ in range(SLOW_CLIENT_COUNT)]
        status_lines = {connection.recv(12) for connection in connections}

    assert status_lines == {b"HTTP/1.1 401"}
    assert max(concurrent_counts) <= settings.DOWNLOAD_VIEW_COUNT


def test_stalled_request_bodies_do_not_block_a_write(asgi_server, open_connection):
    token = create_token(SessionFactory().owner)
    request = (
        f"PATCH /me HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer {token}\r\n"
        "Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{"
    )
    for _ in range(SLOW_CLIENT_COUNT):
        open_connection(request.encode())

    _, user = send_request(asgi_server, token, "PATCH", "/me", '{"displayName": "Ann"}')

    assert user["displayName"] == "Ann"


def test_writes_that_wait_for_a_lock_do_not_block_a_read(asgi_server, open_connection):
    session, reader_token = SessionFactory(), create_token(UserFactory())
    request = (
        f"PATCH /sessions/{session.id} HTTP/1.1\r\nHost: a\r\n"
        f"Authorization: Bearer {create_token(session.owner)}\r\n"
        'Content-Type: application/json\r\nContent-Length: 12\r\n\r\n{"name":"b"}'
    )

    with lock_session(session.owner, session.id, Level.OWNER):
        writers = [open_connection(request.encode()) for _ in range(SLOW_CLIENT_COUNT)]
        statuses = [send_request(asgi_server, reader_token, "GET", "/me")[0] for _ in range(10)]

    assert statuses == [200] * 10
    assert {writer.recv(12) for writer in writers} == {b"HTTP/1.1 200"}


def test_chunked_body_reaches_the_view(asgi_server, transactional_db):
    chunks = [b'{"displayName"', b': "Ann"}']

    _, user = send_request(asgi_server, create_token(UserFactory()), "PATCH", "/me", chunks)

    assert user["displayName"] == "Ann"


def test_queued_read_of_a_closed_connection_is_skipped(asgi_server, open_connection):
    request = "GET /me HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer {}\r\n\r\n"
    release, hashed_tokens = threading.Event(), []

    def hash_after_release(token):
        hashed_tokens.append(token)
        release.wait(20)
        return token

    with patch("threadwork.accounts.authentication.hash_token", hash_after_release):
        for _ in range(SLOW_CLIENT_COUNT):
            open_connection(request.format("slow").encode())
        # Each response comes after the server has read the earlier connections.
        send_request(asgi_server, "", "GET", "/health")
        open_connection(request.format("closed").encode()).close()
        send_request(asgi_server, "", "GET", "/health")
        release.set()
        send_request(asgi_server, "last", "GET", "/me")

    assert set(hashed_tokens) == {"slow", "last"}
