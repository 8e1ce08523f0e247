import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory, create_participant
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("sequence", "expected"), [(3, 3), (1, 2), (99, 3)])
def test_marker_is_monotonic_and_capped_at_the_last_sequence(sequence, expected):
    session = SessionFactory()
    MessageFactory.create_batch(3, session=session)
    client = create_client(session.owner)
    client.post(f"/sessions/{session.id}/read", {"sequence": 2})

    response = client.post(f"/sessions/{session.id}/read", {"sequence": sequence})

    assert response.json()["readSequence"] == expected


def test_marker_is_published_to_its_user_only(events):
    session = MessageFactory().session
    reader = create_participant(session, Level.READ)

    create_client(reader).post(f"/sessions/{session.id}/read", {"sequence": 1})

    payload = {"sessionId": str(session.id), "readSequence": 1}
    assert events.emitted == [("session:read", payload, [f"user:{reader.id}"])]


def test_archived_session_accepts_the_marker():
    session = MessageFactory(session__archived=True).session

    response = create_client(session.owner).post(f"/sessions/{session.id}/read", {"sequence": 1})

    assert response.status_code == 200
