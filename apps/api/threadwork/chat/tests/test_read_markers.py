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

    payload = {"sessionId": str(session.id), "readSequence": 1, "readVersion": 0}
    assert events.emitted == [("session:read", payload, [f"user:{reader.id}"])]


def test_archived_session_accepts_the_marker():
    session = MessageFactory(session__archived=True).session

    response = create_client(session.owner).post(f"/sessions/{session.id}/read", {"sequence": 1})

    assert response.status_code == 200


def create_read_session(message_count=3):
    """Returns the path of a session that a reader has read to its end, and that reader's client."""
    session = SessionFactory()
    MessageFactory.create_batch(message_count, session=session)
    client = create_client(create_participant(session, Level.READ))
    client.post(f"/sessions/{session.id}/read", {"sequence": message_count})
    return f"/sessions/{session.id}", client


def test_mark_unread_moves_the_marker_before_the_message(events):
    path, client = create_read_session()
    events.clear()

    response = client.post(f"{path}/unread", {"sequence": 2})

    assert (response.json()["readSequence"], response.json()["readVersion"]) == (1, 1)
    assert client.get(path).json()["unreadCount"] == 2
    assert [(name, payload) for name, payload, _ in events.emitted] == [
        ("session:read", response.json())
    ]


def test_mark_unread_never_advances_the_marker():
    path, client = create_read_session()
    client.post(f"{path}/unread", {"sequence": 1})

    response = client.post(f"{path}/unread", {"sequence": 3})

    assert response.json()["readSequence"] == 0


@pytest.mark.parametrize("sequence", [0, 4])
def test_mark_unread_rejects_a_sequence_without_a_message(sequence):
    path, client = create_read_session()

    response = client.post(f"{path}/unread", {"sequence": sequence})

    assert list(response.json()["fieldErrors"]) == ["sequence"]


@pytest.mark.parametrize(("version", "expected_count"), [(0, 2), (1, 0)])
def test_only_a_marker_with_the_current_version_reverts_mark_unread(version, expected_count):
    path, client = create_read_session()
    client.post(f"{path}/unread", {"sequence": 2, "version": 0})

    client.post(f"{path}/read", {"sequence": 3, "version": version})

    assert client.get(path).json()["unreadCount"] == expected_count


def test_resent_mark_unread_does_not_revert_later_reading():
    path, client = create_read_session()
    client.post(f"{path}/unread", {"sequence": 2, "version": 0})
    client.post(f"{path}/read", {"sequence": 3, "version": 1})

    client.post(f"{path}/unread", {"sequence": 2, "version": 0})

    assert client.get(path).json()["unreadCount"] == 0


def test_own_message_marked_unread_counts_as_one():
    session = MessageFactory().session
    client = create_client(session.owner)

    client.post(f"/sessions/{session.id}/unread", {"sequence": 1})

    assert client.get(f"/sessions/{session.id}").json()["unreadCount"] == 1
