"""A session's stored task counts, and the events that carry them."""

import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, TaskFactory
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.sessions.models import Session
from threadwork.tasks.deletion import delete_task
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import patch_task
from threadwork.tasks.tests.repeat_helpers import complete_task, create_repeating_task
from threadwork.transfers.tests.import_helpers import import_file
from threadwork.trash.erasure import erase_next_batch
from threadwork.trash.models import TrashEntry

pytestmark = pytest.mark.django_db

TASKS_CSV = "Task,Status\nWrite copy,Done\nBook venue,To do"


@pytest.fixture
def task():
    return TaskFactory(status="completed")


@pytest.fixture
def client(task):
    return create_client(task.session.owner)


def get_stored_counts(session):
    return Session.with_trash.values_list("task_count", "completed_task_count").get(id=session.id)


def count_tasks(session):
    tasks = Task.objects.filter(session=session)
    return tasks.count(), tasks.filter(status="completed").count()


@pytest.mark.parametrize("operation_id", WRITES)
def test_stored_counts_equal_the_counted_ones_after_a_write(operation_id):
    scenario = create_scenario()
    TaskFactory(session=scenario.session, status="completed")

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    sessions = Session.objects.all()
    assert list(map(get_stored_counts, sessions)) == list(map(count_tasks, sessions))


def test_bulk_completion_is_counted(task, client):
    others = TaskFactory.create_batch(2, session=task.session)

    changes = [{"id": row.id, "status": "completed"} for row in others]
    client.post("/tasks/bulk-update", {"tasks": changes})

    assert get_stored_counts(task.session) == (3, 3)


def test_next_occurrence_is_counted():
    task = create_repeating_task("FREQ=DAILY")

    complete_task(task)

    assert get_stored_counts(task.session) == (2, 1)


def test_occurrence_that_reopening_removes_is_not_counted():
    task = create_repeating_task("FREQ=DAILY")
    complete_task(task)

    patch_task(task, status="created")

    assert get_stored_counts(task.session) == (1, 0)


@pytest.mark.parametrize("is_bulk", [False, True])
def test_restored_task_is_counted(task, client, is_bulk):
    delete_task(user=task.session.owner, task_id=task.id)

    if is_bulk:
        client.post("/tasks/bulk-restore", {"taskIds": [task.id]})
    else:
        client.post(f"/trash/{task.id}/restore")

    assert get_stored_counts(task.session) == (1, 1)


def test_erasing_a_trashed_task_changes_no_count(task):
    TaskFactory(session=task.session)
    delete_task(user=task.session.owner, task_id=task.id)
    TrashEntry.objects.update(is_erasing=True)

    erase_next_batch(TrashEntry.objects.get().id)

    assert get_stored_counts(task.session) == (1, 0)


def test_moved_task_is_counted_in_its_new_session_only(task, client):
    target = SessionFactory(owner=task.session.owner)

    client.post("/tasks/bulk-move", {"tasks": [{"id": task.id, "sessionId": target.id}]})

    assert [get_stored_counts(task.session), get_stored_counts(target)] == [(0, 0), (1, 1)]


def test_imported_tasks_are_counted(task):
    import_file(task.session, TASKS_CSV)

    assert get_stored_counts(task.session) == (3, 2)


def test_tasks_of_an_undone_import_are_not_counted(task, client):
    payload = import_file(task.session, TASKS_CSV)

    client.post(f"/imports/{payload['id']}/undo")

    assert get_stored_counts(task.session) == (1, 1)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("method", "event", "expected"),
    [
        ("patch", "task:update", {"taskCount": 1, "completedTaskCount": 0}),
        ("delete", "task:delete", {"taskCount": 0, "completedTaskCount": 0}),
    ],
)
def test_task_event_carries_the_counts(task, client, events, method, event, expected):
    events.clear()

    getattr(client, method)(f"/tasks/{task.id}", {"status": "wip"})

    [payload] = events.list_payloads(task.session.owner, event)
    assert payload["sessionCounts"] == expected


@pytest.mark.django_db(transaction=True)
def test_session_update_of_a_bulk_write_carries_the_counts(task, client, events):
    other = TaskFactory(session=task.session)

    client.post("/tasks/bulk-delete", {"taskIds": [other.id]})

    [payload] = events.list_payloads(task.session.owner, "session:update")
    assert (payload["taskCount"], payload["completedTaskCount"]) == (1, 1)


def test_write_with_several_task_events_counts_once():
    task = create_repeating_task("FREQ=DAILY")

    response = create_client(task.session.owner).patch(f"/tasks/{task.id}", {"status": "completed"})

    assert sum('COUNT("tasks_task"."status")' in sql for sql in response.statements) == 1


@pytest.mark.django_db(transaction=True)
def test_every_task_event_of_a_write_carries_its_final_counts(events):
    task = create_repeating_task("FREQ=DAILY")
    events.clear()

    complete_task(task)

    payloads = events.list_payloads(task.session.owner, "task:update")
    expected = {"taskCount": 2, "completedTaskCount": 1}
    assert [payload["sessionCounts"] for payload in payloads] == [expected, expected]
