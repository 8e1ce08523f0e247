from datetime import timedelta
from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    MessageFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.chat.sending import send_message
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def post_message(user, session, **fields):
    body = {"body": "Hello", **fields}
    return create_client(user).post(f"/sessions/{session.id}/messages", body)


def test_message_is_published_to_every_user_with_access(events):
    session = SessionFactory()
    reader = create_participant(session, Level.READ)

    message = post_message(session.owner, session).json()

    [(name, payload, rooms)] = events.emitted
    assert (name, payload) == ("message:new", message)
    assert set(rooms) == {f"user:{session.owner_id}", f"user:{reader.id}"}


@pytest.mark.parametrize(
    ("level", "archived", "expected_code"),
    [(Level.READ, False, "forbidden"), (Level.EDIT, True, "archived")],
)
def test_send_is_rejected_without_write_access(level, archived, expected_code):
    session = SessionFactory(archived=archived)

    response = post_message(create_participant(session, level), session)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


def test_duplicate_send_is_idempotent(events):
    session = SessionFactory()
    mentioned = create_participant(session)
    fields = {"id": uuid4(), "mentions": [mentioned.id]}
    first = post_message(session.owner, session, **fields)

    second = post_message(session.owner, session, **fields)

    assert second.json() == first.json()
    assert (Message.objects.count(), Notification.objects.count()) == (1, 1)
    assert events.list_names(mentioned) == ["message:new", "notification:new"]


@pytest.mark.parametrize(("level", "archived"), [(Level.READ, False), (Level.EDIT, True)])
def test_duplicate_send_is_acknowledged_without_write_access(level, archived):
    session = SessionFactory(archived=archived)
    message = MessageFactory(session=session, author=create_participant(session, level))

    response = post_message(message.author, session, id=message.id)

    assert (response.status_code, response.json()["id"]) == (201, str(message.id))


def test_duplicate_send_reveals_nothing_after_access_was_lost():
    session = SessionFactory()
    message = MessageFactory(session=session, author=create_participant(session))
    message.author.grants.all().delete()

    duplicate = post_message(message.author, session, id=message.id)

    assert duplicate.json() == post_message(message.author, session, id=uuid4()).json()
    assert duplicate.status_code == 404


def test_duplicate_send_does_not_restore_a_deleted_message():
    message = MessageFactory(body="", deleted=True)

    response = post_message(message.author, message.session, id=message.id)

    assert (response.json()["deleted"], response.json()["body"]) == (True, "")


def test_id_of_another_users_message_is_rejected():
    message = MessageFactory()

    response = post_message(create_participant(message.session), message.session, id=message.id)

    assert (response.status_code, response.json()["code"]) == (422, "conflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_with_duplicates_get_consecutive_sequences():
    session = SessionFactory()
    send = partial(send_message, user=session.owner, session_id=session.id, body="Hello")
    sends = [partial(send, message_id=uuid4()) for _ in range(3)]

    run_concurrently(*sends, *sends)

    assert sorted(Message.objects.values_list("sequence", "revision")) == [(1, 1), (2, 2), (3, 3)]


def test_sequence_does_not_depend_on_the_clock(time_machine):
    time_machine.move_to("2027-03-12T09:10:00Z")
    session = SessionFactory()
    first_message = post_message(session.owner, session).json()

    time_machine.shift(timedelta(minutes=-10))
    second_message = post_message(create_participant(session), session).json()

    assert (first_message["sequence"], second_message["sequence"]) == (1, 2)


def test_mention_notifies_by_user_id_and_not_by_display_name():
    session = SessionFactory()
    create_participant(session, display_name="Ann")
    mentioned_user = create_participant(session, display_name="Ann")

    post_message(
        session.owner, session, body=f"Ann? <@{mentioned_user.id}>", mentions=[mentioned_user.id]
    )

    assert Notification.objects.get().user == mentioned_user


def test_message_is_sent_without_notifying_a_mentioned_user_who_lost_access():
    session = SessionFactory()
    cara, ben = create_participant(session), create_participant(session)
    cara.grants.all().delete()

    response = post_message(session.owner, session, mentions=[cara.id, ben.id])

    assert (response.status_code, response.json()["mentions"]) == (201, [str(ben.id)])
    assert Notification.objects.get().user == ben


@pytest.mark.parametrize(
    ("text_length", "mention_count", "expected_status"),
    [
        (3985, 1, 201),
        (3999, 1, 201),
        (4000, 1, 422),
        (4001, 0, 422),
        (3800, 200, 201),
        (3799, 201, 422),
    ],
)
def test_mention_counts_as_one_character(text_length, mention_count, expected_status):
    session = SessionFactory()
    body = "x" * text_length + f"<@{session.owner_id}>" * mention_count

    assert post_message(session.owner, session, body=body).status_code == expected_status


def test_search_text_is_folded_and_has_no_mention_token():
    session = SessionFactory()

    post_message(session.owner, session, body=f"<@{session.owner_id}> ÉCOLE")

    assert Message.objects.get().search_text == "ecole"


def test_quote_is_truncated_before_a_partial_mention():
    quoted = MessageFactory(body=f"{'x' * 190}<@{uuid4()}>")

    reply = post_message(quoted.author, quoted.session, replyToId=quoted.id).json()

    assert reply["replyTo"]["body"] == "x" * 190


def test_reply_to_another_sessions_message_is_rejected():
    session = SessionFactory()
    foreign_message = MessageFactory(session__owner=session.owner)

    response = post_message(session.owner, session, replyToId=foreign_message.id)

    assert list(response.json()["fieldErrors"]) == ["replyToId"]


def test_reply_to_a_task_card_updates_the_reply_count(events):
    task = TaskFactory()

    post_message(task.creator, task.session, replyToId=task.message_id)

    [updated_task] = events.list_payloads(task.creator, "task:update")
    assert updated_task["replyCount"] == 1


def test_broker_failure_does_not_fail_the_send(events):
    session = SessionFactory()

    with patch.object(events, "emit", side_effect=ConnectionError):
        response = post_message(session.owner, session)

    assert response.status_code == 201


def test_statement_count_does_not_grow_with_the_participants():
    session = SessionFactory()
    small = post_message(session.owner, session)
    for _ in range(5):
        create_participant(session)

    large = post_message(session.owner, session)

    assert (large.status_code, session.grants.count()) == (201, 5)
    assert_constant_statement_count(small.statements, large.statements)


def test_statement_count_does_not_grow_with_the_mentions():
    session = SessionFactory()
    user_ids = [create_participant(session).id for _ in range(5)]
    small = post_message(session.owner, session, mentions=user_ids[:1])

    large = post_message(session.owner, session, mentions=user_ids)

    assert Notification.objects.filter(ref_id=large.json()["id"]).count() == 5
    assert_constant_statement_count(small.statements, large.statements)
