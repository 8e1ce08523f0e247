from urllib.parse import unquote

import pytest

from testing.clients import ApiClient, create_client
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.files.tests.helpers import encode_image, post_upload, read_body
from threadwork.sessions.models import Grant, Level

pytestmark = pytest.mark.django_db

NON_ASCII_NAME = "Отчёт 100%.pdf"


def upload_and_download(content=b"0123456789", *, headers=None, **fields):
    session = SessionFactory()
    file_id = post_upload(session, content, **fields).json()["id"]
    return create_client(session.owner).get(f"/files/{file_id}", headers=headers)


@pytest.mark.parametrize(
    ("header", "expected_body", "expected_range"),
    [
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-99", b"0123456789", "bytes 0-9/10"),
    ],
)
def test_range_request_returns_the_requested_bytes(header, expected_body, expected_range):
    response = upload_and_download(headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert read_body(response) == expected_body


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=-0"])
def test_range_outside_the_file_is_unsatisfiable(header):
    response = upload_and_download(headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize(
    "headers",
    [
        {"Range": "bytes=4-2"},
        {"Range": "bytes=-"},
        {"Range": "bytes=0-1,4-5"},
        {"Range": "bytes=0-1", "If-Range": '"other"'},
        {"Accept": "image/*"},
    ],
)
def test_inapplicable_header_is_ignored(headers):
    response = upload_and_download(headers=headers)

    assert (response.status_code, read_body(response)) == (200, b"0123456789")


def test_cached_copy_is_revalidated_without_a_body():
    session = SessionFactory()
    client, path = create_client(session.owner), f"/files/{post_upload(session).json()['id']}"
    etag = client.get(path)["ETag"]

    response = client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response["Cache-Control"]) == (304, "private, no-cache")


def test_revalidation_fails_once_access_is_lost():
    session = SessionFactory()
    client = create_client(create_participant(session, Level.READ))
    path = f"/files/{post_upload(session).json()['id']}"
    etag = client.get(path)["ETag"]
    Grant.objects.all().delete()

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/metadata", "/thumbnail"])
def test_file_requires_a_token(suffix):
    file_id = post_upload(SessionFactory(), encode_image()).json()["id"]

    assert ApiClient().get(f"/files/{file_id}{suffix}").status_code == 401


@pytest.mark.parametrize("suffix", ["", "/metadata", "/thumbnail"])
def test_file_is_not_found_without_access(suffix):
    file_id = post_upload(SessionFactory(), encode_image()).json()["id"]

    assert create_client(UserFactory()).get(f"/files/{file_id}{suffix}").status_code == 404


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml", "application/xhtml+xml"])
def test_markup_is_served_as_a_binary_attachment(mime):
    response = upload_and_download(b"<svg xmlns='http://www.w3.org/2000/svg'/>", mime=mime)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"].startswith("attachment")
    assert response["X-Content-Type-Options"] == "nosniff"


def test_non_ascii_name_is_preserved_in_content_disposition():
    response = upload_and_download(part_name=NON_ASCII_NAME)

    disposition = unquote(response["Content-Disposition"])
    assert disposition == f"attachment; filename*=utf-8''{NON_ASCII_NAME}"


def test_non_ascii_name_is_preserved_in_the_list():
    session = SessionFactory()
    post_upload(session, part_name=NON_ASCII_NAME)

    [file] = create_client(session.owner).get(f"/sessions/{session.id}/files").json()["results"]

    assert file["name"] == NON_ASCII_NAME


def test_non_ascii_name_is_preserved_in_search_results():
    session = SessionFactory()
    post_upload(session, part_name=NON_ASCII_NAME)

    response = create_client(session.owner).get("/search", {"q": "отчёт 100%"})

    assert NON_ASCII_NAME in response.content.decode()
