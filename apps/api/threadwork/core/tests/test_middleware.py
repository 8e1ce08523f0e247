import gzip

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory

pytestmark = pytest.mark.django_db

ACCEPT_GZIP = {"Accept-Encoding": "gzip"}
LONG_BODY = "word " * 500


@pytest.mark.parametrize("path", ["/me", "/sessions", "/sessions/{id}/messages", "/tasks/{id}"])
def test_json_response_forbids_caching(path):
    session = SessionFactory()

    response = create_client(session.owner).get(path.format(id=session.id))

    assert response["Cache-Control"] == "no-store"


def test_large_json_read_is_compressed_for_a_client_that_accepts_gzip():
    message = MessageFactory(body=LONG_BODY)
    client = create_client(message.session.owner)

    plain = client.get(f"/messages/{message.id}")
    compressed = client.get(f"/messages/{message.id}", headers=ACCEPT_GZIP)

    assert gzip.decompress(compressed.content) == plain.content


def test_small_json_read_is_not_compressed():
    response = create_client(SessionFactory().owner).get("/sessions", headers=ACCEPT_GZIP)

    assert "Content-Encoding" not in response


def test_list_with_invite_codes_is_not_compressed(monkeypatch):
    monkeypatch.setattr("threadwork.core.middleware.MIN_COMPRESSED_BYTES", 0)
    client = create_client(SessionFactory().owner)
    client.post("/accounts", {"name": "Studio"})

    response = client.get("/accounts", headers=ACCEPT_GZIP)

    assert (response.status_code, response.get("Content-Encoding")) == (200, None)


def test_response_to_a_write_is_not_compressed():
    session = SessionFactory()

    response = create_client(session.owner).post(
        f"/sessions/{session.id}/messages", {"body": LONG_BODY}, headers=ACCEPT_GZIP
    )

    assert (response.status_code, response.get("Content-Encoding")) == (201, None)


def test_download_of_a_json_file_is_not_compressed():
    session = SessionFactory()
    client = create_client(session.owner)
    upload = SimpleUploadedFile("data.json", f'"{LONG_BODY}"'.encode(), "application/json")
    file = client.post(f"/sessions/{session.id}/files", {"file": upload}, format="multipart").json()

    response = client.get(f"/files/{file['id']}", headers=ACCEPT_GZIP)

    assert (response.status_code, response.get("Content-Encoding")) == (200, None)
