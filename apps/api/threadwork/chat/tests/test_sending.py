import asyncio
from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.clients import run_commit_hooks
from testing.factories import SessionFactory, create_participant
from threadwork.chat.models import Message
from threadwork.chat.sending import MessageDraft, send_messages
from threadwork.realtime.send_queue import SendQueue
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def send_concurrently(session, drafts):
    async def send_all():
        queue = SendQueue()
        sends = [queue.send(session.id, draft) for draft in drafts]
        return await asyncio.gather(*sends, return_exceptions=True)

    return asyncio.run(send_all())


def test_batch_keeps_each_author_and_the_order():
    session = SessionFactory()
    users = [create_participant(session), session.owner]

    payloads = send_messages(session.id, [MessageDraft(user=user, body="Hi") for user in users])

    assert [(payload["sequence"], payload["authorId"]) for payload in payloads] == [
        (1, str(users[0].id)),
        (2, str(users[1].id)),
    ]


def test_rejected_draft_does_not_affect_the_rest_of_its_batch(events):
    session = SessionFactory()
    users = [session.owner, create_participant(session, Level.READ), session.owner]

    with run_commit_hooks():
        first, error, second = send_messages(
            session.id, [MessageDraft(user=user, body="Hi") for user in users]
        )

    assert (first["sequence"], error.status, second["sequence"]) == (1, 403, 2)
    assert events.list_names(session.owner) == ["message:new", "message:new"]


def test_statement_count_does_not_grow_with_the_batch():
    session = SessionFactory()

    def count_statements(draft_count):
        drafts = [MessageDraft(user=session.owner, body="Hi") for _ in range(draft_count)]
        with CaptureQueriesContext(connection) as statements:
            send_messages(session.id, drafts)
        return len(statements)

    assert count_statements(20) == count_statements(2)


def test_duplicate_within_a_batch_is_stored_once():
    session = SessionFactory()
    draft = MessageDraft(user=session.owner, body="Hi")

    payloads = send_messages(session.id, [draft, draft])

    assert [payload["id"] for payload in payloads] == [str(Message.objects.get().id)] * 2


@pytest.mark.django_db(transaction=True)
def test_simultaneous_sends_share_one_transaction():
    session = SessionFactory()
    drafts = [MessageDraft(user=session.owner, body=body) for body in ["One", "Two", "Three"]]

    with patch("threadwork.realtime.send_queue.send_messages", wraps=send_messages) as send:
        payloads = send_concurrently(session, drafts)

    assert [payload["body"] for payload in payloads] == ["One", "Two", "Three"]
    assert send.call_count == 1


@pytest.mark.django_db(transaction=True)
def test_rate_limit_rejects_only_that_sender_in_a_batch(settings, time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z")
    settings.RATE_LIMITS = {"write": (1, 60)}
    session = SessionFactory()
    users = [session.owner, session.owner, create_participant(session)]

    first, error, second = send_concurrently(
        session, [MessageDraft(user=user, body="Hi") for user in users]
    )

    assert (first["sequence"], error.status, second["sequence"]) == (1, 429, 2)
