from functools import partial
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import FileItemFactory, SessionFactory, UserFactory, create_participant
from threadwork.core import limits
from threadwork.files.tests.helpers import list_stored_paths, post_upload

pytestmark = pytest.mark.django_db

QUOTA_BYTES = 2**20


@pytest.fixture
def small_quota(settings):
    settings.STORAGE_QUOTA_MB = 1


def fill_quota(session, **fields):
    return post_upload(session, bytes(QUOTA_BYTES), **fields).json()


def test_default_quota_is_5_gb():
    session = SessionFactory()
    FileItemFactory.create_batch(103, session=session, size_bytes=limits.FILE_BYTES)

    response = post_upload(session)

    assert (response.status_code, response.json()["code"]) == (413, "quota_exceeded")
    assert "5 GB" in response.json()["message"]


def test_upload_over_the_quota_stores_nothing(small_quota):
    session = SessionFactory()
    fill_quota(session)

    response = post_upload(SessionFactory(owner=session.owner), b"1")

    assert (response.status_code, len(list_stored_paths())) == (413, 1)


def test_each_user_has_a_separate_quota(small_quota):
    session = SessionFactory()
    fill_quota(session)

    assert post_upload(session, user=create_participant(session)).status_code == 201


def test_duplicate_of_the_upload_that_filled_the_quota_succeeds(small_quota):
    session, file_id = SessionFactory(), uuid4()
    fill_quota(session, id=file_id)

    assert fill_quota(session, id=file_id)["id"] == str(file_id)


def test_trashed_file_counts(small_quota):
    session = SessionFactory()
    create_client(session.owner).delete(f"/files/{fill_quota(session)['id']}")

    assert post_upload(session).status_code == 413


def test_erasing_a_file_frees_its_bytes(small_quota):
    session = SessionFactory()
    client, file_id = create_client(session.owner), fill_quota(session)["id"]
    client.delete(f"/files/{file_id}")

    client.delete(f"/trash/{file_id}")

    assert post_upload(session).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_to_several_sessions_share_the_quota(small_quota):
    sessions = SessionFactory.create_batch(6, owner=UserFactory())

    run_concurrently(*[partial(fill_quota, session) for session in sessions])

    assert len(list_stored_paths()) == 1


def test_upload_stops_before_the_disk_is_full(settings):
    settings.MIN_FREE_DISK_MB = 2**40

    response = post_upload(SessionFactory())

    assert (response.status_code, list_stored_paths()) == (507, [])
