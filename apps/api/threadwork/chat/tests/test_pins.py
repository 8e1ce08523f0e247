import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, UserFactory, create_participant
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def test_editor_pins_and_unpins_once_despite_repeats(events):
    message = MessageFactory()
    client = create_client(create_participant(message.session, Level.EDIT))
    path = f"/messages/{message.id}/pin"

    responses = [send(path) for send in [client.put] * 2 + [client.delete] * 2]

    pinned_states = [response.json()["pinnedAt"] is not None for response in responses]
    assert pinned_states == [True, True, False, False]
    assert events.list_names(message.session.owner) == ["message:update"] * 2


def test_deleted_message_refuses_a_pin():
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
def test_pin_needs_edit_in_an_unarchived_session(method, level, archived, expected_code):
    message = MessageFactory(session__archived=archived)
    user = create_participant(message.session, level) if level else UserFactory()

    response = getattr(create_client(user), method)(f"/messages/{message.id}/pin")

    assert response.json()["code"] == expected_code
