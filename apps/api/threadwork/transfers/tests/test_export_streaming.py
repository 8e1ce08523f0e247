"""Exports through the ASGI server."""

import time
from http.client import HTTPConnection, IncompleteRead

import pytest
from django.db import connection

from testing import factories
from testing.clients import create_client, create_token
from threadwork.sessions.models import Grant
from threadwork.transfers.exporting import archives, streaming
from threadwork.transfers.tests.exports import Archive, create_stored_file, parse_csv

pytestmark = pytest.mark.django_db(transaction=True)

# More than the socket buffers hold, so that the export stalls until the client reads.
LARGE_FILE_BYTES = 40 * 2**20
TIMEOUT_SECONDS = 20


@pytest.fixture
def request_export(asgi_server):
    """`request_export(user, path)` returns a response whose body is unread."""
    responses = []

    def request_export(user, path):
        client = HTTPConnection("127.0.0.1", asgi_server.port, timeout=TIMEOUT_SECONDS)
        headers = {"Authorization": f"Bearer {create_token(user)}", "Connection": "close"}
        client.request("GET", path, headers=headers)
        responses.append(client.getresponse())
        return responses[-1]

    yield request_export
    for response in responses:
        response.close()
    wait_until(lambda: not streaming._exporter_ids)


@pytest.fixture
def large_session():
    return create_stored_file(bytes(LARGE_FILE_BYTES)).session


def get_path(session, export_format="zip"):
    return f"/sessions/{session.id}/export?format={export_format}"


def wait_until(is_met):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_met():
        assert time.monotonic() < deadline, f"is_met was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.01)


def start_export(request_export, session, user=None):
    response = request_export(user or session.owner, get_path(session))
    response.read(1)
    return response


def test_csv_is_an_attachment_named_after_the_session(request_export):
    session = factories.TaskFactory(title="Venue", session__name='Q1/Q2 "plan"').session

    response = request_export(session.owner, get_path(session, "csv"))

    assert response.headers.get_filename().startswith("Q1_Q2 _plan_ 20")
    assert [row["Title"] for row in parse_csv(response.read())] == ["Venue"]


@pytest.mark.parametrize("path", ["/sessions/{session.id}/export?format=zip", "/me/export"])
def test_archive_arrives_whole(request_export, large_session, path):
    response = request_export(large_session.owner, path.format(session=large_session))

    archive = Archive([response.read()])

    assert archive.testzip() is None
    assert archive.getinfo(archive.read_json("files")[0]["path"]).file_size == LARGE_FILE_BYTES


def test_unknown_format_is_rejected():
    session = factories.SessionFactory()

    response = create_client(session.owner).get(get_path(session, "pdf"))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["format"])


def test_stalled_export_holds_no_database_connection(request_export, large_session):
    start_export(request_export, large_session)
    connection.close()

    def is_pool_idle():
        statistics = connection.pool.get_stats()
        return statistics["pool_available"] == statistics["pool_size"]

    wait_until(is_pool_idle)


def test_failure_midway_is_a_transfer_error(request_export, large_session, monkeypatch):
    def fail_rendering(*arguments):
        raise OSError("The disk failed.")

    monkeypatch.setattr(archives, "render_pages", fail_rendering)

    with pytest.raises(IncompleteRead):
        request_export(large_session.owner, get_path(large_session)).read()


def test_loss_of_access_aborts_the_export(request_export, large_session):
    reader = factories.create_participant(large_session)
    response = start_export(request_export, large_session, reader)

    Grant.objects.filter(user=reader).delete()

    with pytest.raises(IncompleteRead):
        response.read()


def test_user_cannot_take_every_slot(request_export, large_session, settings):
    settings.USER_EXPORT_COUNT = 1
    start_export(request_export, large_session)

    assert request_export(large_session.owner, "/me/export").status == 429
    assert request_export(factories.UserFactory(), "/me/export").status == 200


def test_export_beyond_the_slots_is_rejected(request_export, large_session, settings):
    settings.EXPORT_COUNT = 1
    start_export(request_export, large_session)

    assert request_export(factories.UserFactory(), "/me/export").status == 503


def test_cancelled_export_frees_its_slot(request_export, large_session, settings):
    settings.EXPORT_COUNT = 1

    start_export(request_export, large_session).close()

    wait_until(lambda: request_export(large_session.owner, "/me/export").status == 200)


def test_exports_are_rate_limited(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "export": (0, 3600)}

    assert create_client(factories.UserFactory()).get("/me/export").status_code == 429
