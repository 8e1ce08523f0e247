import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, UserFactory, create_participant
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def test_duplicate_pin_is_applied_once(events):
    message = MessageFactory()
    client = create_client(create_participant(message.session, Level.EDIT))

    responses = [client.put(f"/messages/{message.id}/pin") for _ in range(2)]

    assert [response.json()["pinnedAt"] is not None for response in responses] == [True, True]
    assert events.list_names(message.session.owner) == ["message:update"]


def test_duplicate_unpin_is_applied_once(events):
    message = MessageFactory()
    client = create_client(create_participant(message.session, Level.EDIT))
    client.put(f"/messages/{message.id}/pin")
    events.clear()

    responses = [client.delete(f"/messages/{message.id}/pin") for _ in range(2)]

    assert [response.json()["pinnedAt"] for response in responses] == [None, None]
    assert events.list_names(message.session.owner) == ["message:update"]


def test_deleted_message_rejects_a_pin():
    message = MessageFactory(deleted=True, body="")

    response = create_client(message.session.owner).put(f"/messages/{message.id}/pin")

    assert response.status_code == 422


@pytest.mark.parametrize("method", ["put", "delete"])
@pytest.mark.parametrize(
    ("level", "archived", "expected_code"),
    [
        (None, False, "not_found"),
        (Level.COMMENT, False, "forbidden"),
        (Level.EDIT, True, "archived"),
    ],
)
def test_pin_requires_edit_level_and_an_unarchived_session(method, level, archived, expected_code):
    message = MessageFactory(session__archived=archived)
    user = create_participant(message.session, level) if level else UserFactory()

    response = getattr(create_client(user), method)(f"/messages/{message.id}/pin")

    assert response.json()["code"] == expected_code
