from urllib.parse import unquote

import pytest

from testing.clients import ApiClient, create_client
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.files.tests.helpers import encode_image, post_upload, read_body
from threadwork.sessions.models import Grant, Level

pytestmark = pytest.mark.django_db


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
def test_range_returns_that_part(header, expected_body, expected_range):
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
def test_file_is_hidden_without_access(suffix):
    path = f"/files/{post_upload(SessionFactory(), encode_image()).json()['id']}{suffix}"

    assert ApiClient().get(path).status_code == 401
    assert create_client(UserFactory()).get(path).status_code == 404


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml", "application/xhtml+xml"])
def test_markup_is_never_served_as_a_page(mime):
    response = upload_and_download(b"<svg xmlns='http://www.w3.org/2000/svg'/>", mime=mime)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"].startswith("attachment")
    assert response["X-Content-Type-Options"] == "nosniff"


def test_non_ascii_name_is_the_same_in_the_list_in_search_and_on_download():
    name, session = "Отчёт 100%.pdf", SessionFactory()
    client = create_client(session.owner)
    file_id = post_upload(session, part_name=name).json()["id"]

    [listed] = client.get(f"/sessions/{session.id}/files").json()["results"]
    search_response = client.get("/search", {"q": "отчёт 100%"})
    disposition = client.get(f"/files/{file_id}")["Content-Disposition"]

    assert listed["name"] == name
    assert name in search_response.content.decode()
    assert unquote(disposition) == f"attachment; filename*=utf-8''{name}"
