from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import TaskFactory, create_participant
from testing.responses import fetch_changes
from threadwork.chat.models import Message
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.checklists.services import update_subtasks
from threadwork.sessions.models import Level
from threadwork.tasks.tests.helpers import add_subtasks
from threadwork.trash.tests.helpers import delete_row, erase_row, fetch_row, list_trash, restore_row

pytestmark = pytest.mark.django_db


@pytest.fixture
def task():
    return TaskFactory(title="Pricing page")


@pytest.fixture
def client(task):
    return create_client(task.creator)


def fetch_counts(task):
    body = fetch_row(task).json()
    return body["doneSubtaskCount"], body["subtaskCount"]


def test_task_starts_without_a_checklist(task, client):
    assert client.get(f"/tasks/{task.id}/subtasks").json()["results"] == []


def test_subtasks_are_listed_under_the_title_of_their_task(task, client):
    add_subtasks(task, "Copy")

    [checklist] = client.get(f"/sessions/{task.session_id}/checklists").json()["results"]

    assert (checklist["title"], checklist["taskId"]) == ("Pricing page", str(task.id))


def test_subtasks_post_no_card(task):
    add_subtasks(task, "Copy")

    assert list(Message.objects.all()) == [task.message]


def test_later_subtasks_join_the_same_checklist(task, client):
    add_subtasks(task, "Copy")
    add_subtasks(task, "Table")

    [checklist] = client.get(f"/tasks/{task.id}/subtasks").json()["results"]

    assert [item["text"] for item in checklist["items"]] == ["Copy", "Table"]


def test_repeated_request_adds_its_subtask_once(task, client):
    body = {"items": [{"id": str(uuid4()), "text": "Copy"}]}

    client.patch(f"/tasks/{task.id}/subtasks", body)
    client.patch(f"/tasks/{task.id}/subtasks", body)

    assert fetch_counts(task) == (0, 1)


@pytest.mark.django_db(transaction=True)
def test_two_users_can_add_the_first_subtask_at_once(task):
    editor = create_participant(task.session)

    run_concurrently(
        lambda: update_subtasks(user=task.creator, task_id=task.id, items=[{"text": "Copy"}]),
        lambda: update_subtasks(user=editor, task_id=task.id, items=[{"text": "Table"}]),
    )

    assert {item.text for item in Checklist.objects.get().items.all()} == {"Copy", "Table"}


def test_toggle_by_a_commenter_publishes_the_done_count(task, events):
    checklist = add_subtasks(task, "Copy", "Table")
    commenter = create_participant(task.session, Level.COMMENT)
    path = f"/checklists/{checklist['id']}/items/{checklist['items'][0]['id']}"

    create_client(commenter).patch(path, {"done": True})

    [payload] = events.list_payloads(commenter, "task:update")
    assert (payload["doneSubtaskCount"], payload["subtaskCount"]) == (1, 2)


def test_deleting_a_subtask_through_its_checklist_updates_the_counts(task, client):
    checklist = add_subtasks(task, "Copy", "Table", done=True)

    body = {"deletedItemIds": [checklist["items"][0]["id"]]}
    client.patch(f"/checklists/{checklist['id']}", body)

    assert fetch_counts(task) == (1, 1)


def test_checklist_follows_the_title_of_its_task(task, client):
    add_subtasks(task, "Copy")

    client.patch(f"/tasks/{task.id}", {"title": "Plans page"})

    assert Checklist.objects.get().title == "Plans page"


@pytest.mark.parametrize(("method", "body"), [("patch", {"title": "Other"}), ("delete", None)])
def test_checklist_cannot_be_renamed_or_deleted_without_its_task(task, client, method, body):
    checklist = add_subtasks(task, "Copy")

    response = getattr(client, method)(f"/checklists/{checklist['id']}", body)

    assert response.status_code == 422
    assert "belongs_to_task" in response.text


def test_completing_the_task_leaves_its_subtasks(task, client):
    add_subtasks(task, "Copy")

    client.patch(f"/tasks/{task.id}", {"status": "completed"})

    assert not ChecklistItem.objects.get().done


def test_subtasks_are_trashed_in_the_entry_of_their_task(task, client):
    checklist = add_subtasks(task, "Copy")

    delete_row(task)

    deletions = fetch_changes(task.session, checklist["revision"])["deletions"]
    assert {row["id"] for row in deletions} == {str(task.id), checklist["id"]}
    assert client.get(f"/checklists/{checklist['id']}").status_code == 404
    assert [entry["kind"] for entry in list_trash(task.creator)] == ["task"]


def test_subtasks_are_restored_with_their_task(task, client):
    checklist = add_subtasks(task, "Copy")
    revision = delete_row(task).json()["revision"]

    restore_row(task)

    changes = fetch_changes(task.session, revision)
    assert [row["items"] for row in changes["checklists"]] == [checklist["items"]]
    assert changes["deletions"] == []


def test_subtasks_are_erased_with_their_task(task):
    add_subtasks(task, "Copy")
    delete_row(task)

    erase_row(task)

    assert not Checklist.with_trash.exists()


def test_counts_add_no_statement_per_task(task, client):
    small = client.get(f"/sessions/{task.session_id}/tasks")
    for other_task in TaskFactory.create_batch(3, session=task.session):
        add_subtasks(other_task, "Copy")

    large = client.get(f"/sessions/{task.session_id}/tasks")

    assert [row["subtaskCount"] for row in large.json()["results"]] == [0, 1, 1, 1]
    assert_constant_statement_count(small.statements, large.statements)
