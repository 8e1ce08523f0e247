import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory, create_participant
from threadwork.notifications.models import Notification
from threadwork.notifications.tests.helpers import send_mention

pytestmark = pytest.mark.django_db


@pytest.fixture
def session():
    return SessionFactory()


@pytest.fixture
def user(session):
    return create_participant(session)


def list_unread_mentions(session, user):
    return create_client(user).get(f"/sessions/{session.id}").json()["unreadMentionSequences"]


def post_marker(session, user, **body):
    return create_client(user).post(f"/sessions/{session.id}/read", body)


@pytest.mark.parametrize(
    ("body", "expected_sequences"),
    [
        ({"sequence": 2}, [3]),
        ({"sequence": 3, "mentionSequences": []}, [3, 2, 1]),
        ({"sequence": 3, "mentionSequences": [1, 3]}, [2]),
        ({"sequence": 0, "mentionSequences": [3]}, [2, 1]),
    ],
)
def test_unseen_mentions_and_their_notifications_stay_unread(
    session, user, body, expected_sequences
):
    messages = {sequence: send_mention(session, user) for sequence in (1, 2, 3)}

    post_marker(session, user, **body)

    assert list_unread_mentions(session, user) == expected_sequences
    unread = Notification.objects.filter(user=user, kind="mentioned", read=False)
    assert {row.ref_id for row in unread} == {messages[number].id for number in expected_sequences}


def test_default_marker_reads_a_mention_that_was_skipped(session, user):
    send_mention(session, user)
    post_marker(session, user, sequence=1, mentionSequences=[])

    post_marker(session, user, sequence=1)

    assert list_unread_mentions(session, user) == []


def test_own_mention_is_not_unread(session):
    send_mention(session, session.owner)

    assert list_unread_mentions(session, session.owner) == []


def test_mention_added_to_a_read_message_is_unread(session, user):
    message = MessageFactory(session=session)
    post_marker(session, user, sequence=1)

    body = {"body": f"<@{user.id}>", "mentions": [user.id]}
    create_client(session.owner).patch(f"/messages/{message.id}", body)

    assert list_unread_mentions(session, user) == [1]


def test_mention_that_was_edited_out_is_not_unread(session, user):
    message = send_mention(session, user)

    create_client(session.owner).patch(f"/messages/{message.id}", {"body": "Hi", "mentions": []})

    assert list_unread_mentions(session, user) == []


def test_deleted_mention_is_not_unread(session, user):
    message = send_mention(session, user)

    create_client(session.owner).delete(f"/messages/{message.id}")

    assert list_unread_mentions(session, user) == []


def test_mark_unread_restores_the_mentions_from_that_message(session, user):
    for _ in range(3):
        send_mention(session, user)
    post_marker(session, user, sequence=3)

    create_client(user).post(f"/sessions/{session.id}/unread", {"sequence": 2})

    assert list_unread_mentions(session, user) == [3, 2]
