from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SectionFactory, SessionFactory, create_participant
from testing.responses import fetch_changes
from threadwork.checklists.models import Checklist
from threadwork.files.tests.helpers import post_upload
from threadwork.notifications.models import Notification
from threadwork.tasks.models import Task
from threadwork.tasks.reminders import create_due_reminders
from threadwork.tasks.services import update_task
from threadwork.tasks.tests.helpers import add_subtasks, move_tasks, patch_task, post_reply
from threadwork.tasks.tests.repeat_helpers import (
    MONDAYS,
    TODAY,
    build_recurrence,
    complete_task,
    create_repeating_task,
    format_due,
)
from threadwork.trash.tests.helpers import delete_row, fetch_row

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("set_today")]


@pytest.fixture
def task():
    return create_repeating_task(MONDAYS)


def count_open_tasks():
    return Task.objects.exclude(status="completed").count()


def set_statuses(tasks, status):
    body = {"tasks": [{"id": str(task.id), "status": status} for task in tasks]}
    return create_client(tasks[0].session.owner).post("/tasks/bulk-update", body)


def fetch_subtasks(task):
    response = create_client(task.session.owner).get(f"/tasks/{task.id}/subtasks")
    return response.json()["results"][0]["items"]


def tick_subtask(task):
    checklist = Checklist.objects.get(task=task)
    path = f"/checklists/{checklist.id}/items/{checklist.items.get().id}"
    create_client(task.session.owner).patch(path, {"done": True})


def test_next_occurrence_has_the_same_fields():
    session = SessionFactory()
    fields = {
        "title": "Send the invoice",
        "description": "With the hours",
        "sectionId": str(SectionFactory(session=session).id),
        "assigneeId": str(create_participant(session).id),
        "priority": "high",
        "color": "#dc2626",
    }
    task = create_repeating_task(MONDAYS, session=session, status="wip", **fields)

    payload = fetch_row(complete_task(task)).json()

    expected = {**fields, "recurrence": task.recurrence, "status": "created"}
    assert {name: payload[name] for name in expected} == expected


def test_next_occurrence_has_unticked_subtasks(task):
    add_subtasks(task, "Hours", "Expenses", done=True)

    subtasks = fetch_subtasks(complete_task(task))

    assert [(row["text"], row["done"]) for row in subtasks] == [
        ("Hours", False),
        ("Expenses", False),
    ]


def test_next_occurrence_needs_its_own_approval():
    task = create_repeating_task(MONDAYS, needsApproval=True, status="pending")
    create_client(task.session.owner).post(f"/tasks/{task.id}/approval", {"approval": "approved"})

    next_task = complete_task(task)

    assert (next_task.needs_approval, next_task.approval) == (True, "none")


def test_next_occurrence_keeps_the_followers(task):
    client = create_client(create_participant(task.session))
    client.put(f"/tasks/{task.id}/follow")

    next_task = complete_task(task)

    assert client.get(f"/tasks/{next_task.id}/follow").json() == {"isFollowing": True}


def test_next_occurrence_is_published_without_a_card(task, events):
    events.clear()

    complete_task(task)

    assert events.list_names(task.session.owner) == ["task:update", "task:update"]


def test_task_that_is_created_completed_gets_its_next_occurrence():
    task = create_repeating_task(MONDAYS, status="completed")

    assert format_due(Task.objects.get(id=task.next_occurrence_id)) == "2027-03-15"


def test_bulk_creation_of_completed_tasks_creates_one_occurrence_each():
    session = SessionFactory()
    fields = {"title": "Invoice", "status": "completed", "recurrence": build_recurrence(MONDAYS)}
    body = {"tasks": [{"id": uuid4(), **fields} for _ in range(2)]}

    create_client(session.owner).post(f"/sessions/{session.id}/tasks/bulk", body)

    assert count_open_tasks() == 2


def test_second_completion_returns_the_same_occurrence(task):
    assert complete_task(task) == complete_task(task)


@pytest.mark.django_db(transaction=True)
def test_two_people_completing_at_once_create_one_occurrence(task):
    users = [task.session.owner, create_participant(task.session)]

    run_concurrently(
        *(partial(update_task, user=user, task_id=task.id, status="completed") for user in users)
    )

    assert count_open_tasks() == 1


def test_repeated_bulk_completion_creates_one_occurrence_each(task):
    tasks = [task, create_repeating_task(MONDAYS, session=task.session)]

    set_statuses(tasks, "completed")
    set_statuses(tasks, "completed")

    assert count_open_tasks() == 2


@pytest.mark.parametrize("is_next_edited", [False, True])
def test_completing_after_reopening_leaves_one_occurrence(task, is_next_edited):
    next_task = complete_task(task)
    if is_next_edited:
        patch_task(next_task, title="Edited")
    patch_task(task, status="wip")

    complete_task(task)

    assert count_open_tasks() == 1


def test_deleted_occurrence_is_not_created_again(task):
    delete_row(complete_task(task))
    patch_task(task, status="wip")

    patch_task(task, status="completed")

    assert count_open_tasks() == 0


def test_undo_syncs_the_deletion_of_an_untouched_occurrence(task):
    add_subtasks(task, "Hours")
    next_task = complete_task(task)
    expected_ids = {str(next_task.id), str(Checklist.objects.get(task=next_task).id)}

    patch_task(task, status="created")

    deletions = fetch_changes(task.session, next_task.revision)["deletions"]
    assert {row["id"] for row in deletions} == expected_ids
    assert list(Task.with_trash.all()) == [task]


def test_undo_withdraws_the_reminder_of_the_occurrence(task):
    patch_task(task, assigneeId=str(task.session.owner_id))
    next_task = complete_task(task)
    create_due_reminders(now=datetime(2027, 3, 15, 10, tzinfo=UTC))
    reminder = Notification.objects.get(ref_id=next_task.id)

    patch_task(task, status="created")

    assert not Notification.objects.filter(id=reminder.id).exists()


@pytest.mark.parametrize(
    "touch",
    [
        pytest.param(partial(patch_task, priority="high"), id="edit"),
        pytest.param(tick_subtask, id="tick"),
        pytest.param(lambda task: post_reply(task.session, task.message_id), id="comment"),
        pytest.param(lambda task: post_upload(task.session, replyToId=task.message_id), id="file"),
        pytest.param(
            lambda task: move_tasks(task.creator, [task], SessionFactory(owner=task.creator)),
            id="move",
        ),
    ],
)
def test_undo_keeps_a_touched_occurrence(task, touch):
    add_subtasks(task, "Hours")
    next_task = complete_task(task)
    touch(next_task)

    patch_task(task, status="created")

    assert Task.objects.filter(id=next_task.id).exists()


def test_bulk_statement_counts_are_constant():
    session = SessionFactory()
    tasks = [create_repeating_task(MONDAYS, session=session) for _ in range(7)]
    for task in tasks:
        add_subtasks(task, "Hours")

    for status, expected_count in (("completed", 14), ("created", 7)):
        small, large = set_statuses(tasks[:2], status), set_statuses(tasks[2:], status)

        assert Task.objects.count() == expected_count
        assert_constant_statement_count(small.statements, large.statements)


def test_activity_records_a_change_of_the_rule(task):
    patch_task(task, recurrence=None)

    entries = create_client(task.creator).get(f"/tasks/{task.id}/activity").json()["results"]

    [entry] = [row for row in entries if row["field"] == "recurrence"]
    assert (entry["before"], entry["after"]) == (
        {"recurrence": task.recurrence},
        {"recurrence": None},
    )


@pytest.mark.parametrize(
    ("rule", "expected"), [(MONDAYS, "2027-03-15"), ("FREQ=WEEKLY;BYDAY=WE", "2027-03-10")]
)
def test_repeat_added_to_a_completed_task_creates_the_next_occurrence(task, rule, expected):
    patch_task(task, recurrence=None, status="completed")

    patch_task(task, recurrence=build_recurrence(rule))

    assert [format_due(row) for row in Task.objects.order_by("due_at")] == [TODAY, expected]
