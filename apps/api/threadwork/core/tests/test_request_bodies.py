import errno
import json
from http.client import HTTPResponse
from io import BytesIO
from select import select
from tempfile import SpooledTemporaryFile
from unittest.mock import patch
from uuid import uuid4

import pytest

from testing.clients import create_token
from testing.factories import UserFactory
from threadwork.core import limits, request_bodies
from threadwork.core.errors import ServerBusyError
from threadwork.core.request_bodies import (
    MAX_LARGE_BODIES_PER_USER,
    MAX_STORED_BYTES_PER_PROCESS,
    SMALL_BODY_BYTES,
    BodyBudget,
)

LARGE_BODY = b"{}".ljust(2 * SMALL_BODY_BYTES)
CONTINUE_RESPONSE = b"HTTP/1.1 100 Continue\r\n\r\n"


def encode_head(size_bytes, *, token="invalid", target="PATCH /me"):
    """Without `size_bytes`, the body is chunked. The server asks for the body with a 100."""
    framing = f"Content-Length: {size_bytes}" if size_bytes else "Transfer-Encoding: chunked"
    return (
        f"{target} HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer {token}\r\n"
        f"Content-Type: application/json\r\nExpect: 100-continue\r\n{framing}\r\n\r\n"
    ).encode()


def encode_chunk(content):
    return b"%x\r\n%s\r\n" % (len(content), content)


def read_result(connection):
    with HTTPResponse(connection) as response:
        response.begin()
        return response.status, json.load(response).get("code")


def start_large_bodies(open_connection, token, count):
    for _ in range(count):
        connection = open_connection(encode_head(len(LARGE_BODY), token=token))
        assert connection.recv(len(CONTINUE_RESPONSE)) == CONTINUE_RESPONSE


def send_large_body(open_connection, token):
    return read_result(open_connection(encode_head(len(LARGE_BODY), token=token) + LARGE_BODY))


def test_oversized_body_is_rejected_before_it_is_sent(open_connection):
    connection = open_connection(encode_head(limits.JSON_BODY_BYTES + 1))

    assert read_result(connection) == (413, "too_large")


def test_oversized_chunked_body_is_rejected(open_connection):
    head = encode_head(None, token=create_token(UserFactory()))

    connection = open_connection(head + encode_chunk(bytes(limits.JSON_BODY_BYTES + 1)))

    assert read_result(connection) == (413, "too_large")


@pytest.mark.parametrize("token", ["invalid", "", "two words"])
def test_unauthenticated_upload_is_rejected_before_it_is_sent(open_connection, token):
    head = encode_head(limits.FILE_BYTES, token=token, target="POST /sessions/id/files")

    assert read_result(open_connection(head)) == (401, "unauthorized")


def test_unauthenticated_chunked_body_is_rejected_once_it_is_large(open_connection):
    connection = open_connection(encode_head(None) + encode_chunk(LARGE_BODY))

    assert read_result(connection) == (401, "unauthorized")


def test_upload_to_a_full_disk_is_rejected_before_it_is_sent(open_connection, settings):
    settings.MIN_FREE_DISK_MB = 2**40
    head = encode_head(len(LARGE_BODY), token=create_token(UserFactory()), target="PUT /me/avatar")

    assert read_result(open_connection(head)) == (507, "storage_unavailable")


def test_full_temporary_directory_is_reported(open_connection):
    token = create_token(UserFactory())

    with patch.object(SpooledTemporaryFile, "write", side_effect=OSError(errno.ENOSPC, "full")):
        assert send_large_body(open_connection, token) == (507, "storage_unavailable")


def test_stalled_body_times_out(open_connection, settings):
    settings.CLIENT_TIMEOUT_SECONDS = 0.5

    assert read_result(open_connection(encode_head(100) + b"{")) == (408, "request_timeout")


def test_oldest_stalled_small_body_is_rejected_over_the_limit(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies.stalled_small_bodies, "max_count", 1)
    oldest_connection = open_connection(encode_head(100))
    oldest_connection.recv(len(CONTINUE_RESPONSE))

    open_connection(encode_head(100))

    assert read_result(oldest_connection) == (408, "request_timeout")


def test_stalled_small_bodies_do_not_evict_a_large_body(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies.stalled_small_bodies, "max_count", 1)
    connection = open_connection(encode_head(len(LARGE_BODY), token=create_token(UserFactory())))
    connection.recv(len(CONTINUE_RESPONSE))
    open_connection(encode_head(100)).recv(len(CONTINUE_RESPONSE))

    connection.sendall(LARGE_BODY)

    assert read_result(connection) == (200, None)


def test_queued_large_body_is_rejected_over_the_limit(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies.queued_large_bodies, "max_count", 1)
    token = create_token(UserFactory())
    start_large_bodies(open_connection, token, MAX_LARGE_BODIES_PER_USER)

    connections = [open_connection(encode_head(len(LARGE_BODY), token=token)) for _ in range(2)]

    answered_connections, _, _ = select(connections, [], [], 20)
    assert [read_result(connection) for connection in answered_connections] == [(429, "throttled")]


def test_one_users_concurrent_large_bodies_are_limited(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies, "MAX_QUEUE_SECONDS", 0.1)
    token = create_token(UserFactory())
    start_large_bodies(open_connection, token, MAX_LARGE_BODIES_PER_USER)

    assert send_large_body(open_connection, token) == (429, "throttled")


def test_one_users_stalled_bodies_do_not_block_another_user(open_connection):
    start_large_bodies(open_connection, create_token(UserFactory()), MAX_LARGE_BODIES_PER_USER)

    assert send_large_body(open_connection, create_token(UserFactory())) == (200, None)


def test_body_over_the_process_limit_is_rejected(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies, "MAX_STORED_BYTES_PER_PROCESS", len(LARGE_BODY) - 1)

    assert send_large_body(open_connection, create_token(UserFactory())) == (503, "server_busy")


def test_finished_bodies_count_against_no_limit(open_connection, monkeypatch):
    monkeypatch.setattr(request_bodies, "MAX_STORED_BYTES_PER_PROCESS", 3 * len(LARGE_BODY))
    token = create_token(UserFactory())

    results = {
        send_large_body(open_connection, token) for _ in range(MAX_LARGE_BODIES_PER_USER + 1)
    }

    assert results == {(200, None)}


def test_oldest_incomplete_body_is_discarded_to_make_room():
    budget, bodies = BodyBudget(), [BytesIO() for _ in range(3)]

    for body in bodies:
        budget.reserve_bytes(
            body, MAX_STORED_BYTES_PER_PROCESS // 2, user_id=uuid4(), is_complete=False
        )

    assert [body.closed for body in bodies] == [True, False, False]


def test_user_who_stores_the_most_bytes_loses_a_body_before_others():
    budget, small_body, user_id = BodyBudget(), BytesIO(), uuid4()
    budget.reserve_bytes(small_body, 1, user_id=uuid4(), is_complete=False)
    bodies = [BytesIO(), BytesIO()]

    for body in bodies:
        byte_count = MAX_STORED_BYTES_PER_PROCESS // 2
        budget.reserve_bytes(body, byte_count, user_id=user_id, is_complete=False)

    assert [body.closed for body in [small_body, *bodies]] == [False, True, False]


def test_discarded_body_is_rejected_at_its_next_chunk():
    budget, slow_body = BodyBudget(), BytesIO()
    budget.reserve_bytes(
        slow_body, MAX_STORED_BYTES_PER_PROCESS, user_id=uuid4(), is_complete=False
    )
    budget.reserve_bytes(BytesIO(), 1, user_id=uuid4(), is_complete=True)

    with pytest.raises(ServerBusyError):
        budget.reserve_bytes(slow_body, 1, user_id=uuid4(), is_complete=False)


def test_complete_body_is_never_discarded_to_make_room():
    budget, complete_body = BodyBudget(), BytesIO()
    budget.reserve_bytes(
        complete_body, MAX_STORED_BYTES_PER_PROCESS, user_id=uuid4(), is_complete=True
    )

    with pytest.raises(ServerBusyError):
        budget.reserve_bytes(BytesIO(), 1, user_id=uuid4(), is_complete=False)

    assert not complete_body.closed
