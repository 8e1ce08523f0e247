from datetime import UTC, datetime
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import SectionFactory, SessionFactory, TaskFactory, create_participant
from threadwork.notifications.tests.helpers import list_entries
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import add_subtasks, post_reply
from threadwork.trash.tests.helpers import fetch_row

pytestmark = pytest.mark.django_db


def duplicate_task(task, **body):
    return create_client(task.creator).post(f"/tasks/{task.id}/duplicate", body).json()


def test_copy_has_the_properties_of_the_original():
    session = SessionFactory()
    task = TaskFactory(
        session=session,
        description="Notes",
        priority="high",
        due_at=datetime(2027, 3, 12, tzinfo=UTC),
        due_all_day=True,
        section=SectionFactory(session=session),
        assignee=session.owner,
    )
    names = ["title", "description", "priority", "dueAt", "dueAllDay", "sectionId", "assigneeId"]
    original = fetch_row(task).json()

    [copy] = duplicate_task(task)["tasks"]

    assert [copy[name] for name in names] == [original[name] for name in names]


def test_copy_starts_without_status_approval_or_discussion():
    task = TaskFactory(status="completed", needs_approval=True, approval="approved")
    post_reply(task.session, task.message_id)

    [copy] = duplicate_task(task)["tasks"]

    assert (copy["status"], copy["approval"], copy["replyCount"]) == ("created", "none", 0)


def test_subtasks_are_copied_unticked(events):
    task = TaskFactory()
    add_subtasks(task, "Copy", "Table", done=True)

    body = duplicate_task(task)

    [copy], [checklist] = body["tasks"], body["checklists"]
    items = [(item["text"], item["done"]) for item in checklist["items"]]
    assert items == [("Copy", False), ("Table", False)]
    assert (copy["doneSubtaskCount"], copy["subtaskCount"]) == (0, 2)
    assert events.list_payloads(task.creator, "checklist:update")[-1] == checklist


def test_retry_makes_one_copy():
    task, copy_id = TaskFactory(), uuid4()

    assert duplicate_task(task, id=copy_id) == duplicate_task(task, id=copy_id)
    assert Task.objects.count() == 2


def test_assignee_is_notified_of_the_copy():
    session = SessionFactory()
    task = TaskFactory(session=session, assignee=create_participant(session))

    [copy] = duplicate_task(task)["tasks"]

    assert [entry["refId"] for entry in list_entries(task.assignee)] == [copy["id"]]
