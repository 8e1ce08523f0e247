from datetime import UTC, datetime

import pytest

from testing.clients import create_client
from testing.factories import (
    MessageFactory,
    TaskFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import patch_task

pytestmark = pytest.mark.django_db


def test_update_keeps_the_omitted_fields():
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


def test_completing_a_task_sets_completed_at():
    assert patch_task(TaskFactory(), status="completed").json()["completedAt"] is not None


def test_reopening_a_task_clears_completed_at():
    task = TaskFactory()
    patch_task(task, status="completed")

    assert patch_task(task, status="wip").json()["completedAt"] is None


def test_assignee_is_notified_once():
    task = TaskFactory()
    assignee = create_participant(task.session, Level.READ)

    patch_task(task, assigneeId=assignee.id)
    patch_task(task, assigneeId=assignee.id, priority="high")

    assert list(Notification.objects.values_list("kind", "user", "ref_id")) == [
        ("assigned", assignee.id, task.id)
    ]


def test_self_assignment_creates_no_notification():
    task = TaskFactory()

    patch_task(task, assigneeId=task.session.owner_id)

    assert not Notification.objects.exists()


def test_deletion_clears_the_card_but_not_its_replies():
    task = TaskFactory()
    reply = MessageFactory(session=task.session, reply_to=task.message)

    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    messages = Message.objects.order_by("sequence")
    assert list(messages.values_list("ref_id", "body")) == [(None, ""), (None, reply.body)]


def test_deletion_replaces_the_notifications_of_the_task():
    task = TaskFactory()
    patch_task(task, assigneeId=create_participant(task.session).id)

    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    assert Notification.objects.get(is_suspended=False).outcome == "deleted"


def test_task_reports_its_status_before_completion_until_it_is_reopened():
    task = TaskFactory(status="blocked")
    client = create_client(task.creator)

    completed = client.patch(f"/tasks/{task.id}", {"status": "completed"}).json()
    reopened = client.patch(f"/tasks/{task.id}", {"status": "blocked"}).json()

    assert (completed["statusBeforeCompletion"], reopened["statusBeforeCompletion"]) == (
        "blocked",
        None,
    )


def test_one_request_asks_for_approval():
    task = TaskFactory()
    approver = create_participant(task.session)
    body = {"needsApproval": True, "approverId": approver.id, "status": "pending"}

    response = create_client(task.creator).patch(f"/tasks/{task.id}", body)

    assert response.json()["approval"] == "requested"
    assert approver.notifications.get().kind == "approval_requested"
