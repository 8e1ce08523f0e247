"""Uploads and downloads through the real ASGI server."""

import json
import random
from contextlib import closing
from hashlib import sha256
from http.client import HTTPConnection

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from testing.clients import create_token
from testing.factories import SessionFactory
from threadwork.core import limits
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import list_stored_paths, post_upload

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def http(asgi_server):
    with closing(HTTPConnection("127.0.0.1", asgi_server.port, timeout=60)) as http_connection:
        yield http_connection


def create_headers(session):
    token = create_token(session.owner)
    return {"Authorization": f"Bearer {token}", "Content-Type": MULTIPART_CONTENT}


def encode_upload(content):
    return encode_multipart(BOUNDARY, {"file": SimpleUploadedFile("data.bin", content)})


def count_connections_in_use():
    statistics = connection.pool.get_stats()
    return statistics["pool_size"] - statistics["pool_available"]


@pytest.mark.parametrize("size_bytes", [0, limits.FILE_BYTES])
def test_download_is_identical_to_the_upload(http, size_bytes):
    session, content = SessionFactory(), random.Random(1).randbytes(size_bytes)
    headers = create_headers(session)

    http.request("POST", f"/sessions/{session.id}/files", encode_upload(content), headers)
    file_id = json.load(http.getresponse())["id"]
    http.request("GET", f"/files/{file_id}", headers=headers)

    assert sha256(http.getresponse().read()).digest() == sha256(content).digest()


def test_60_mb_upload_is_rejected_before_its_body_is_sent(http):
    session = SessionFactory()
    headers = {**create_headers(session), "Content-Length": str(60 * 2**20)}

    http.request("POST", f"/sessions/{session.id}/files", headers=headers)

    response = http.getresponse()
    assert (response.status, json.load(response)["message"]) == (
        413,
        "This is too large. The limit is 50 MB.",
    )


def test_interrupted_upload_stores_no_row_and_no_bytes(http):
    session, body = SessionFactory(), encode_upload(bytes(4 * 2**20))
    headers = {**create_headers(session), "Content-Length": str(len(body))}
    path = f"/sessions/{session.id}/files"

    http.request("POST", path, body[: -(2**20)], headers)
    http.close()
    http.request("POST", path, body, headers)
    http.getresponse().read()

    assert (FileItem.objects.count(), len(list_stored_paths())) == (1, 1)


def test_download_in_progress_holds_no_database_connection(http):
    session = SessionFactory()
    file_id = post_upload(session, bytes(30 * 2**20)).json()["id"]
    headers = create_headers(session)
    expected_count = count_connections_in_use()

    http.request("GET", f"/files/{file_id}", headers=headers)
    response = http.getresponse()

    assert (response.status, count_connections_in_use()) == (200, expected_count)
