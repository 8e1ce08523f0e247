import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, UserFactory
from threadwork.notifications.tests.helpers import list_entries, list_kinds

pytestmark = pytest.mark.django_db


def request_access(session, user, **fields):
    path = f"/sessions/{session.id}/access-requests"
    return create_client(user).post(path, {"level": "read", **fields})


def cancel_request(session, user):
    return create_client(user).delete(f"/sessions/{session.id}/access-requests/mine")


def create_denied_requester(session):
    user = UserFactory()
    request_id = request_access(session, user).json()["id"]
    create_client(session.owner).patch(f"/access-requests/{request_id}", {"state": "denied"})
    return user


def test_denial_names_neither_the_session_nor_its_owner(events):
    session = SessionFactory(name="Merger", owner__display_name="Zora")

    user = create_denied_requester(session)

    text = str([list_entries(user), events.list_payloads(user, "notification:new")])
    assert list_kinds(user) == ["access_denied"]
    assert not any(secret in text for secret in ["Merger", "Zora", str(session.owner_id)])


def test_new_request_withdraws_the_denial():
    session = SessionFactory()
    user = create_denied_requester(session)

    request_access(session, user)

    assert list_entries(user) == []


def test_cancelling_removes_the_request_and_its_notification():
    session, user = SessionFactory(), UserFactory()
    request_access(session, user)

    cancel_request(session, user)

    assert not user.access_requests.exists()
    assert list_entries(session.owner) == []


def test_cancelling_keeps_the_requests_of_others():
    session, user = SessionFactory(), UserFactory()
    request_access(session, user)

    cancel_request(session, UserFactory())

    assert user.access_requests.exists()


def test_cancelling_keeps_a_decided_request():
    session = SessionFactory()
    user = create_denied_requester(session)

    cancel_request(session, user)

    assert user.access_requests.get().state == "denied"


def test_retried_create_does_not_restore_a_cancelled_request():
    session, user = SessionFactory(), UserFactory()
    request_id = request_access(session, user).json()["id"]
    cancel_request(session, user)

    response = request_access(session, user, id=request_id)

    assert response.status_code == 404
