from datetime import UTC, datetime
from uuid import uuid4

import pytest

from testing.clients import create_client, run_commit_hooks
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
from threadwork.sessions.models import Grant, Level, Session
from threadwork.sessions.writes import lock_sessions
from threadwork.tasks.models import Task
from threadwork.tasks.services import unassign_tasks

pytestmark = pytest.mark.django_db

WRITE_REQUESTS = [
    ("post", "/sessions/{session_id}/tasks", {"title": "A"}),
    ("patch", "/tasks/{task_id}", {"title": "A"}),
    ("delete", "/tasks/{task_id}", None),
    ("post", "/sessions/{session_id}/sections", {"name": "A"}),
    ("patch", "/sections/{section_id}", {"name": "A"}),
    ("delete", "/sections/{section_id}", None),
]
APPROVAL_REQUEST = ("post", "/tasks/{task_id}/approval", {"approval": "approved"})
READ_REQUESTS = [
    ("get", "/sessions/{session_id}/tasks", None),
    ("get", "/tasks/{task_id}", None),
    ("get", "/sessions/{session_id}/sections", None),
    ("get", "/sections/{section_id}", None),
]


def send_request(user, session, request_template):
    method, path, body = request_template
    task, section = TaskFactory(session=session), SectionFactory(session=session)
    url = path.format(session_id=session.id, task_id=task.id, section_id=section.id)
    return getattr(create_client(user), method)(url, body)


def post_task(session, **body):
    return create_client(session.owner).post(
        f"/sessions/{session.id}/tasks", {"title": "Lock pricing", **body}
    )


def patch_task(task, **body):
    return create_client(task.session.owner).patch(f"/tasks/{task.id}", body)


@pytest.mark.parametrize("request_template", READ_REQUESTS)
def test_reader_can_read(request_template):
    session = SessionFactory()
    reader = create_participant(session, Level.READ)

    assert send_request(reader, session, request_template).status_code == 200


@pytest.mark.parametrize("request_template", WRITE_REQUESTS)
def test_commenter_cannot_write(request_template):
    session = SessionFactory()
    commenter = create_participant(session, Level.COMMENT)

    assert send_request(commenter, session, request_template).status_code == 403


@pytest.mark.parametrize("request_template", [*READ_REQUESTS, *WRITE_REQUESTS, APPROVAL_REQUEST])
def test_stranger_finds_nothing(request_template):
    assert send_request(UserFactory(), SessionFactory(), request_template).status_code == 404


@pytest.mark.parametrize("request_template", [*WRITE_REQUESTS, APPROVAL_REQUEST])
def test_archived_session_refuses_writes(request_template):
    session = SessionFactory(archived=True)

    assert send_request(session.owner, session, request_template).json()["code"] == "archived"


def test_chat_session_refuses_tasks():
    assert post_task(SessionFactory(type="chat")).json()["code"] == "chat_session"


def test_creation_publishes_the_task_before_its_card(events):
    session = SessionFactory()

    task = post_task(session).json()

    assert events.list_names(session.owner) == ["task:update", "message:new"]
    [card] = events.list_payloads(session.owner, "message:new")
    assert (card["id"], card["kind"], card["refId"]) == (task["messageId"], "task_card", task["id"])


def test_repeated_creation_has_no_second_effect():
    session = SessionFactory()
    body = {"id": uuid4(), "assigneeId": create_participant(session).id}

    responses = [post_task(session, **body), post_task(session, **body)]

    assert responses[0].json() == responses[1].json()
    assert (Message.objects.count(), Notification.objects.count()) == (1, 1)


def test_repeated_creation_does_not_restore_a_deleted_task():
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
def test_id_from_outside_the_session_is_refused(field, factory):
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
def test_invalid_field_is_named(field, body):
    assert list(post_task(SessionFactory(), **body).json()["fieldErrors"]) == [field]


def test_updates_to_different_fields_both_win():
    task = TaskFactory(description="Unchanged")

    patch_task(task, title="Renamed")
    payload = patch_task(task, priority="high").json()

    assert (payload["title"], payload["priority"], payload["description"]) == (
        "Renamed",
        "high",
        "Unchanged",
    )


def test_clearing_the_due_date_clears_all_day():
    task = TaskFactory()
    patch_task(task, dueAt="2027-03-12T00:00:00Z", dueAllDay=True)

    assert patch_task(task, dueAt=None).json()["dueAllDay"] is False


def test_switching_to_a_date_only_due_date_resets_the_reminder():
    midnight = datetime(2027, 3, 12, tzinfo=UTC)
    task = TaskFactory(due_at=midnight, reminded_due_at=midnight)

    patch_task(task, dueAllDay=True)

    assert Task.objects.get().reminded_due_at is None


def test_completed_at_is_set_only_while_completed():
    task = TaskFactory()

    assert patch_task(task, status="completed").json()["completedAt"] is not None
    assert patch_task(task, status="wip").json()["completedAt"] is None


def test_assignee_is_notified_once():
    task = TaskFactory()
    assignee = create_participant(task.session, Level.READ)

    patch_task(task, assigneeId=assignee.id)
    patch_task(task, assigneeId=assignee.id, priority="high")

    assert list(Notification.objects.values_list("kind", "user", "ref_id")) == [
        ("assigned", assignee.id, task.id)
    ]


def test_self_assignment_notifies_nobody():
    task = TaskFactory()

    patch_task(task, assigneeId=task.session.owner_id)

    assert not Notification.objects.exists()


def test_deletion_blanks_the_card_and_keeps_the_discussion():
    task = TaskFactory()
    reply = MessageFactory(session=task.session, reply_to=task.message)

    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    messages = Message.objects.order_by("sequence")
    assert list(messages.values_list("ref_id", "body")) == [(None, ""), (None, reply.body)]


def test_deletion_removes_the_notifications_of_the_task():
    task = TaskFactory()
    patch_task(task, assigneeId=create_participant(task.session).id)

    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    assert not Notification.objects.exists()


@pytest.mark.parametrize(
    ("level", "is_assignee", "is_approver"),
    [(Level.COMMENT, True, True), (Level.READ, True, False), (None, False, False)],
)
def test_release_follows_the_remaining_level(level, is_assignee, is_approver):
    session = SessionFactory()
    user = create_participant(session, level or Level.EDIT)
    TaskFactory(session=session, assignee=user, approver=user, needs_approval=True)
    if level is None:
        Grant.objects.filter(user=user).delete()

    with run_commit_hooks(), lock_sessions(Session.objects.filter(id=session.id)) as [write]:
        unassign_tasks(write)

    task = Task.objects.get()
    assert task.assignee == (user if is_assignee else None)
    assert task.approver == (user if is_approver else session.owner)


def test_release_leaves_other_sessions_alone():
    session = SessionFactory()
    other_session = SessionFactory()
    TaskFactory(session=other_session, assignee=other_session.owner)

    with lock_sessions(Session.objects.filter(id=session.id)) as [write]:
        unassign_tasks(write)

    assert Task.objects.get().assignee == other_session.owner
