from datetime import timedelta

import pytest
from django.utils import timezone

from testing.assertions import assert_constant_statement_count
from testing.clients import capture_statements, create_client
from testing.factories import (
    GrantFactory,
    SessionFactory,
    create_direct_session,
    create_participant,
)
from threadwork.accounts.models import AccountMember, User
from threadwork.chat.sending import MessageDraft, send_messages
from threadwork.notifications.jobs import email_unread_notifications
from threadwork.notifications.tests.helpers import list_entries, list_kinds, list_texts, send_text
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def create_chat(session_type="chat"):
    session = SessionFactory(type=session_type, name="Launch", owner__display_name="Ana Silva")
    return session, create_participant(session, Level.COMMENT)


def mark_read(session, user, message):
    create_client(user).post(f"/sessions/{session.id}/read", {"sequence": message["sequence"]})


def test_unread_entry_is_updated_in_place():
    session, user = create_chat()
    send_text(session, body="First")
    [first_entry] = list_entries(user)

    send_text(session, body="Second")

    [entry] = list_entries(user)
    assert entry["id"] == first_entry["id"]
    assert entry["createdAt"] > first_entry["createdAt"]
    assert list_texts(user) == [("Ana wrote in Launch", "Second")]


def test_renewal_is_published(events):
    session, user = create_chat()
    send_text(session)

    send_text(session)

    [renewal] = events.list_payloads(user, "notification:renew")
    assert renewal["sessionId"] == str(session.id)


def test_renewal_follows_the_current_toggle():
    session, user = create_chat()
    create_client(user).patch("/me/device", {"prefs": {"new_messages": False}})
    send_text(session)
    create_client(user).patch("/me/device", {"prefs": {"new_messages": True}})

    send_text(session)

    assert [entry["shouldPush"] for entry in list_entries(user)] == [True]


@pytest.mark.parametrize(("read_index", "expected"), [(0, False), (1, True)])
def test_entry_is_read_with_the_last_message(read_index, expected):
    session, user = create_chat()
    messages = [send_text(session), send_text(session)]

    mark_read(session, user, messages[read_index])

    assert [entry["read"] for entry in list_entries(user)] == [expected]


def test_message_after_reading_replaces_the_read_entry():
    session, user = create_chat()
    mark_read(session, user, send_text(session))

    send_text(session)

    assert [entry["read"] for entry in list_entries(user)] == [False]


def test_duplicate_send_does_not_notify_again():
    session, user = create_chat()
    message = send_text(session)
    mark_read(session, user, message)

    send_text(session, id=message["id"])

    assert [entry["read"] for entry in list_entries(user)] == [True]


def test_batch_shows_each_user_the_newest_message_of_the_other():
    session, user = create_chat()

    send_messages(
        session.id,
        [MessageDraft(user=session.owner, body="Ping"), MessageDraft(user=user, body="Pong")],
    )

    assert [list_entries(row)[0]["preview"] for row in (user, session.owner)] == ["Ping", "Pong"]


def test_deleting_the_newest_message_shows_the_previous_unread_one():
    session, user = create_chat()
    send_text(session, body="First")
    message = send_text(session, body="Second")

    create_client(session.owner).delete(f"/messages/{message['id']}")

    assert list_texts(user) == [("Ana wrote in Launch", "First")]


def test_deleting_the_only_unread_message_withdraws_the_entry():
    session, user = create_chat()
    mark_read(session, user, send_text(session))
    message = send_text(session)

    create_client(session.owner).delete(f"/messages/{message['id']}")

    assert list_entries(user) == []


def test_deleting_the_newest_message_does_not_list_an_earlier_mention_twice():
    session, user = create_chat()
    send_text(session, mentions=[user.id])
    message = send_text(session)

    create_client(session.owner).delete(f"/messages/{message['id']}")

    assert list_kinds(user) == ["mentioned"]


def test_lowering_the_level_withdraws_the_entry():
    session, user = create_chat()
    send_text(session)

    create_client(user).patch(f"/sessions/{session.id}/preferences", {"notify": "relevant"})

    assert list_entries(user) == []


def test_muting_stops_the_push_of_an_earlier_mention():
    session, user = create_chat()
    send_text(session, mentions=[user.id])

    create_client(user).patch(f"/sessions/{session.id}/preferences", {"notify": "none"})

    assert [entry["shouldPush"] for entry in list_entries(user)] == [False]


def test_unread_direct_message_is_emailed_under_the_senders_name(time_machine, mailoutbox):
    session = create_direct_session()
    send_text(session, body="Call me now")

    time_machine.move_to(timezone.now() + timedelta(minutes=10))
    email_unread_notifications()

    [email] = mailoutbox
    assert email.subject == f"{session.owner.display_name} sent you a message"
    assert "Call me now" in email.body


@pytest.mark.parametrize("fields", [{"mentions": []}, {"mentionsEveryone": False}])
def test_user_stays_mentioned_while_one_kind_of_mention_remains(fields):
    session, user = create_chat("full")
    message = send_text(session, mentions=[user.id], mentionsEveryone=True)

    create_client(session.owner).patch(f"/messages/{message['id']}", {"body": "Hi", **fields})

    assert list_kinds(user) == ["mentioned"]


def test_mention_that_is_edited_out_is_withdrawn():
    session, user = create_chat("full")
    message = send_text(session, mentionsEveryone=True)

    create_client(session.owner).patch(
        f"/messages/{message['id']}", {"body": "Hi", "mentionsEveryone": False}
    )

    assert list_entries(user) == []


def test_everyone_mention_is_listed_for_everyone_but_its_author():
    session, user = create_chat("full")

    send_text(session, mentionsEveryone=True)

    pages = [
        create_client(row).get(f"/sessions/{session.id}/mentions").json()
        for row in (user, session.owner)
    ]
    assert [len(page["results"]) for page in pages] == [1, 0]


def test_sending_an_everyone_mention_needs_edit():
    session, commenter = create_chat()

    assert send_text(session, commenter, mentionsEveryone=True)["code"] == "forbidden"


def test_adding_an_everyone_mention_needs_edit():
    session, commenter = create_chat()
    message = send_text(session, commenter)

    response = create_client(commenter).patch(
        f"/messages/{message['id']}", {"body": "Hi", "mentionsEveryone": True}
    )

    assert response.status_code == 403


def capture_sends(recipient_count, fields):
    """The statements of a first message, and of one that finds unread entries."""
    session = SessionFactory(type="chat")
    users = User.objects.bulk_create(
        User(email=f"{index}@{session.id}.example", display_name="Member", account=session.account)
        for index in range(recipient_count)
    )
    AccountMember.objects.bulk_create(
        AccountMember(account=session.account, user=user) for user in users
    )
    GrantFactory(session=session, user=None, account=session.account)
    with capture_statements() as statements:
        send_text(session, **fields)
        send_text(session, **fields)
    assert users[-1].notifications.exists()
    return statements


@pytest.mark.parametrize("fields", [{}, {"mentionsEveryone": True}])
def test_statement_count_is_the_same_for_2_and_500_recipients(fields):
    assert_constant_statement_count(capture_sends(2, fields), capture_sends(500, fields))
