from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import SessionFactory, TaskFactory, create_participant
from threadwork.notifications.models import Device
from threadwork.notifications.tests.helpers import create_notification, send_mention
from threadwork.sessions.models import Grant

pytestmark = pytest.mark.django_db


def get_feed(user, **query):
    return create_client(user).get("/notifications", query).json()


def test_pages_list_every_notification_once_newest_first():
    session = SessionFactory()
    user = create_participant(session)
    ids = [str(create_notification(session, user).id) for _ in range(3)]

    first_page = get_feed(user, limit=2)
    last_page = get_feed(user, limit=2, cursor=first_page["nextCursor"])

    assert [entry["id"] for entry in first_page["results"] + last_page["results"]] == ids[::-1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_kinds"),
    [
        ({}, ["mentioned", "status_changed", "shared"]),
        ({"unread": "true"}, ["mentioned", "status_changed"]),
        ({"kind": "mentioned"}, ["mentioned"]),
    ],
)
def test_filter_selects_the_matching_entries(query, expected_kinds):
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user, "shared", read=True)
    create_notification(session, user, "status_changed")
    send_mention(session, user)

    feed = get_feed(user, **query)

    assert [entry["kind"] for entry in feed["results"]] == expected_kinds


@pytest.mark.parametrize("query", [{}, {"unread": "true"}, {"kind": "mentioned"}])
def test_filter_does_not_change_the_unread_counts(query):
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user, "shared", read=True)
    create_notification(session, user, "status_changed")
    send_mention(session, user)

    feed = get_feed(user, **query)

    assert (feed["unreadCount"], feed["unreadMentionCount"]) == (2, 1)


def test_feed_omits_other_users_notifications():
    session = SessionFactory()
    send_mention(session, create_participant(session))

    assert get_feed(session.owner)["results"] == []


def test_feed_and_counts_omit_a_session_after_access_is_lost():
    session = SessionFactory()
    user = create_participant(session)
    send_mention(session, user)
    Grant.objects.filter(user=user).delete()

    feed = get_feed(user)

    assert (feed["results"], feed["unreadCount"]) == ([], 0)


def test_preview_shows_the_edited_body():
    session = SessionFactory()
    user = create_participant(session, display_name="Ben Okafor")
    message = send_mention(session, user, "the old price")
    body = f"<@{user.id}> the\nnew price"
    create_client(session.owner).patch(f"/messages/{message.id}", {"body": body})

    [entry] = get_feed(user)["results"]

    assert entry["preview"] == "@Ben Okafor the new price"


def test_read_entry_of_a_deleted_message_omits_its_text():
    session = SessionFactory()
    user = create_participant(session)
    message = send_mention(session, user, "secret")
    user.notifications.update(read=True)
    create_client(session.owner).delete(f"/messages/{message.id}")

    [entry] = get_feed(user)["results"]

    assert (entry["preview"], entry["refDeleted"]) == ("This message was deleted", True)


def test_unread_entry_of_a_deleted_message_is_withdrawn():
    session = SessionFactory()
    user = create_participant(session)
    message = send_mention(session, user)

    create_client(session.owner).delete(f"/messages/{message.id}")

    assert get_feed(user)["results"] == []


def test_entry_of_a_deleted_task_omits_its_title():
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user, "assigned", ref_kind="task", ref_id=uuid4())

    [entry] = get_feed(user)["results"]

    assert (entry["preview"], entry["refDeleted"]) == ("This task was deleted", True)


def test_disabling_a_kind_stops_the_push_of_an_earlier_notification():
    session = SessionFactory()
    user = create_participant(session)
    send_mention(session, user)
    Device.objects.create(user=user, prefs={"mentioned": False})

    [entry] = get_feed(user)["results"]

    assert entry["shouldPush"] is False


def test_duplicate_send_notifies_once():
    session = SessionFactory()
    user = create_participant(session)
    message = {"id": uuid4(), "body": f"<@{user.id}>", "mentions": [user.id]}

    for _ in range(2):
        create_client(session.owner).post(f"/sessions/{session.id}/messages", message)

    assert len(get_feed(user)["results"]) == 1


def create_mention_and_assignment(session, user):
    send_mention(session, user)
    create_notification(session, user, "assigned", task=TaskFactory(session=session))


def test_statement_count_does_not_grow_with_the_feed():
    session = SessionFactory()
    user = create_participant(session)
    client = create_client(user)
    create_mention_and_assignment(session, user)
    small = client.get("/notifications")
    for _ in range(4):
        create_mention_and_assignment(session, user)

    large = client.get("/notifications")

    assert len(large.json()["results"]) == 10
    assert_constant_statement_count(small.statements, large.statements)
