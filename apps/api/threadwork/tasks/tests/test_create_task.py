from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import (
    MessageFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.notifications.models import Notification

pytestmark = pytest.mark.django_db


def post_task(session, **body):
    return create_client(session.owner).post(
        f"/sessions/{session.id}/tasks", {"title": "Lock pricing", **body}
    )


def test_chat_session_rejects_tasks():
    assert post_task(SessionFactory(type="chat")).json()["code"] == "chat_session"


def test_create_publishes_the_task_before_its_card(events):
    session = SessionFactory()

    post_task(session)

    assert events.list_names(session.owner) == ["task:update", "message:new"]


def test_create_posts_a_card_that_references_the_task(events):
    session = SessionFactory()

    task = post_task(session).json()

    [card] = events.list_payloads(session.owner, "message:new")
    assert (card["id"], card["kind"], card["refId"]) == (task["messageId"], "task_card", task["id"])


def test_duplicate_create_is_idempotent():
    session = SessionFactory()
    body = {"id": uuid4(), "assigneeId": create_participant(session).id}

    responses = [post_task(session, **body), post_task(session, **body)]

    assert responses[0].json() == responses[1].json()
    assert (Message.objects.count(), Notification.objects.count()) == (1, 1)


def test_duplicate_create_does_not_restore_a_deleted_task():
    task = TaskFactory()
    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    assert post_task(task.session, id=task.id).status_code == 404


def test_card_quotes_the_source_message():
    message = MessageFactory()

    task = post_task(message.session, sourceMessageId=message.id).json()

    assert task["sourceMessageId"] == str(message.id)
    assert Message.objects.get(id=task["messageId"]).reply_to == message


@pytest.mark.parametrize(
    ("field", "factory"),
    [
        ("sectionId", SectionFactory),
        ("sourceMessageId", MessageFactory),
        ("assigneeId", UserFactory),
        ("approverId", UserFactory),
    ],
)
def test_id_from_outside_the_session_is_rejected(field, factory):
    response = post_task(SessionFactory(), **{field: factory().id})

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(
    ("field", "body"),
    [
        ("title", {"title": "  "}),
        ("title", {"title": "😀" * (limits.TASK_TITLE + 1)}),
        ("description", {"description": "a" * (limits.TASK_DESCRIPTION + 1)}),
        ("priority", {"priority": "urgent"}),
        ("color", {"color": "red"}),
        ("dueAt", {"dueAt": "0001-01-01T00:00:00Z"}),
        ("dueAt", {"dueAt": "2027-03-12T00:00:00+01:00", "dueAllDay": True}),
    ],
)
def test_invalid_value_is_reported_on_its_field(field, body):
    assert list(post_task(SessionFactory(), **body).json()["fieldErrors"]) == [field]
