from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory, create_participant
from threadwork.core import limits

pytestmark = pytest.mark.django_db

TASK = {"kind": "task_card"}


def count_unread(session, read_sequence=0):
    client = create_client(create_participant(session))
    client.post(f"/sessions/{session.id}/read", {"sequence": read_sequence})
    return client.get(f"/sessions/{session.id}").json()["unreadCount"]


@pytest.mark.parametrize(
    ("messages", "expected_count"),
    [
        ([TASK] * 25, 1),
        ([TASK, {"kind": "event_card"}, {"kind": "checklist_card"}], 1),
        ([TASK, TASK, {"kind": "text"}, TASK, TASK], 3),
        ([{"kind": "file"}] * 2, 2),
        ([{**TASK, "deleted": True, "body": ""}, TASK, TASK], 1),
    ],
)
def test_consecutive_cards_of_one_author_count_as_one(messages, expected_count):
    session = SessionFactory()
    for fields in messages:
        MessageFactory(session=session, **fields)

    assert count_unread(session) == expected_count


def test_another_authors_card_starts_a_group():
    session = MessageFactory(**TASK).session
    MessageFactory(session=session, author=create_participant(session), **TASK)

    assert count_unread(session) == 2


def test_card_that_quotes_a_message_is_not_grouped():
    card = MessageFactory(**TASK)
    MessageFactory(session=card.session, reply_to=card, **TASK)

    assert count_unread(card.session) == 2


def test_card_after_the_group_interval_starts_a_group():
    created_at = timezone.now() - timedelta(minutes=limits.CARD_GROUP_MINUTES + 1)
    session = MessageFactory(created_at=created_at, **TASK).session
    MessageFactory(session=session, **TASK)

    assert count_unread(session) == 2


def test_partly_read_group_counts_as_one():
    session = SessionFactory()
    MessageFactory.create_batch(4, session=session, **TASK)

    assert count_unread(session, read_sequence=2) == 1


def test_full_count_exceeds_the_cap_of_the_session_list():
    session = SessionFactory()
    message_count = limits.UNREAD_COUNT + 5
    MessageFactory.create_batch(message_count, session=session)
    client = create_client(create_participant(session))

    response = client.get(f"/sessions/{session.id}/unread", {"afterSequence": 2})

    assert response.json() == {"count": message_count - 2, "lastSequence": message_count}
