from datetime import timedelta
from uuid import uuid4

import pytest
from django.db.models import F

from testing.clients import create_client
from testing.factories import SectionFactory, SessionFactory, TaskFactory, UserFactory
from testing.responses import fetch_changes
from threadwork.core import limits, pruning
from threadwork.notifications.jobs import delete_expired_notifications
from threadwork.notifications.models import Notification
from threadwork.sessions.jobs import delete_expired_access_requests, delete_expired_tombstones
from threadwork.sessions.models import AccessRequest, Level, Tombstone

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def lower_batch_size(monkeypatch):
    monkeypatch.setattr(pruning, "BATCH_SIZE", 2)


def age_rows(model, days):
    model.objects.update(created_at=F("created_at") - timedelta(days=days))


def delete_section(session):
    """Returns the revision of the tombstone."""
    section = SectionFactory(session=session)
    create_client(session.owner).delete(f"/sections/{section.id}")
    return Tombstone.objects.get(id=section.id).revision


def test_only_expired_notifications_are_deleted():
    session = SessionFactory()
    fields = {"user": session.owner, "session": session, "kind": "shared"}
    Notification.objects.bulk_create(Notification(**fields) for _ in range(3))
    age_rows(Notification, limits.NOTIFICATION_DAYS)
    recent_notification = Notification.objects.create(**fields)

    delete_expired_notifications()

    assert list(Notification.objects.all()) == [recent_notification]


def test_pending_requests_expire_alike_for_existing_and_missing_sessions():
    user = UserFactory()
    for session_id in (SessionFactory().id, uuid4()):
        user.access_requests.create(session_id=session_id, level=Level.READ)
    age_rows(AccessRequest, limits.ACCESS_REQUEST_DAYS)
    recent_request = user.access_requests.create(session_id=uuid4(), level=Level.READ)

    delete_expired_access_requests()

    assert list(AccessRequest.objects.all()) == [recent_request]


def test_only_expired_tombstones_are_deleted():
    session = SessionFactory()
    for _ in range(3):
        delete_section(session)
    create_client(session.owner).delete(f"/sessions/{SessionFactory(owner=session.owner).id}")
    age_rows(Tombstone, limits.TOMBSTONE_DAYS)
    recent_revision = delete_section(session)

    delete_expired_tombstones()

    assert list(Tombstone.objects.values_list("revision", flat=True)) == [recent_revision]


def test_client_that_missed_an_expired_tombstone_must_reload():
    session = SessionFactory()
    revision = delete_section(session)
    age_rows(Tombstone, limits.TOMBSTONE_DAYS)

    delete_expired_tombstones()

    assert fetch_changes(session, revision - 1)["isComplete"] is False


def test_client_that_received_an_expired_tombstone_still_syncs():
    session = SessionFactory()
    revision = delete_section(session)
    age_rows(Tombstone, limits.TOMBSTONE_DAYS)
    recent_revision = delete_section(session)

    delete_expired_tombstones()

    deletions = fetch_changes(session, revision)["deletions"]
    assert [deletion["revision"] for deletion in deletions] == [recent_revision]


def test_repeated_create_of_a_restorable_item_is_still_rejected():
    task = TaskFactory()
    client = create_client(task.session.owner)
    client.delete(f"/tasks/{task.id}")
    age_rows(Tombstone, limits.TRASH_DAYS)

    delete_expired_tombstones()

    body = {"id": task.id, "title": task.title}
    assert client.post(f"/sessions/{task.session_id}/tasks", body).status_code == 404


def test_second_deletion_of_a_session_restarts_the_retention_of_its_tombstone():
    session = SessionFactory()
    client = create_client(session.owner)
    client.delete(f"/sessions/{session.id}")
    client.post(f"/trash/{session.id}/restore")
    age_rows(Tombstone, limits.TOMBSTONE_DAYS)
    client.delete(f"/sessions/{session.id}")

    delete_expired_tombstones()

    assert Tombstone.objects.get().id == session.id
