import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory, TaskFactory, create_participant
from threadwork.notifications.tests.helpers import list_entries, list_kinds, send_text
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


@pytest.fixture
def session():
    return SessionFactory(type="full")


@pytest.fixture
def user(session):
    return create_participant(session, Level.COMMENT)


def mark_seen(session, user, message):
    body = {"sequence": 0, "mentionSequences": [message["sequence"]]}
    return create_client(user).post(f"/sessions/{session.id}/read", body).json()


def remove_mentions(session, message):
    create_client(session.owner).patch(f"/messages/{message['id']}", {"body": "Hi", "mentions": []})


def test_only_the_seen_comment_becomes_read(session, user):
    task = TaskFactory(session=session, assignee=user)
    send_text(session, body="First", replyToId=task.message_id)
    comment = send_text(session, body="Second", replyToId=task.message_id)

    marker = mark_seen(session, user, comment)

    read_states = {entry["preview"]: entry["read"] for entry in list_entries(user)}
    assert read_states == {"First": False, "Second": True}
    assert marker["readSequence"] == 0


def test_seen_message_after_the_marker_leaves_new_messages_unread(session, user):
    create_client(user).patch(f"/sessions/{session.id}/preferences", {"notify": "all"})
    send_text(session)

    mark_seen(session, user, send_text(session))

    assert [entry["read"] for entry in list_entries(user)] == [False]


def test_removed_mention_falls_back_to_replied_for_the_parent_author(session, user):
    parent = MessageFactory(session=session, author=user)
    message = send_text(session, replyToId=parent.id, mentions=[user.id])

    remove_mentions(session, message)

    assert list_kinds(user) == ["replied"]


@pytest.mark.parametrize(("is_follower", "expected_kinds"), [(True, ["replied"]), (False, [])])
def test_removed_mention_in_a_comment_falls_back_for_followers(
    session, user, is_follower, expected_kinds
):
    task = TaskFactory(session=session, assignee=user if is_follower else None)
    message = send_text(session, replyToId=task.message_id, mentions=[user.id])

    remove_mentions(session, message)

    assert list_kinds(user) == expected_kinds


def test_removed_mention_that_was_read_does_not_notify_again(session, user):
    parent = MessageFactory(session=session, author=user)
    message = send_text(session, replyToId=parent.id, mentions=[user.id])
    mark_seen(session, user, message)

    remove_mentions(session, message)

    assert list_kinds(user) == ["mentioned"]
