import pytest

from testing.assertions import assert_constant_statement_count
from testing.factories import SessionFactory, TaskFactory, create_participant
from testing.responses import fetch_changes
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import (
    add_subtasks,
    delete_tasks,
    list_activity,
    post_reply,
    restore_tasks,
)
from threadwork.trash.tests.helpers import erase_row, list_trash, restore_row

pytestmark = pytest.mark.django_db


@pytest.fixture
def session():
    return SessionFactory()


@pytest.fixture
def tasks(session):
    return TaskFactory.create_batch(2, session=session)


def test_each_task_gets_its_own_trash_entry_across_sessions(session, tasks):
    tasks.append(TaskFactory(session=SessionFactory(owner=session.owner)))

    delete_tasks(session.owner, tasks)

    assert {entry["title"] for entry in list_trash(session.owner)} == {row.title for row in tasks}


def test_response_has_the_deletions_of_tasks_and_their_subtasks(session, tasks):
    checklist = add_subtasks(tasks[0], "Copy")

    deletions = delete_tasks(session.owner, tasks).json()["deletions"]

    assert {row["id"] for row in deletions} == {checklist["id"], *(str(row.id) for row in tasks)}


def test_cards_no_longer_name_their_tasks(session, tasks):
    delete_tasks(session.owner, tasks)

    cards = fetch_changes(session)["messages"]
    assert [(card["refId"], card["body"]) for card in cards] == [(None, "")] * 2


def test_retried_deletion_has_the_same_response(session, tasks):
    assert delete_tasks(session.owner, tasks).json() == delete_tasks(session.owner, tasks).json()


def test_one_task_can_be_restored_with_its_subtasks_alone(session, tasks):
    checklists = [add_subtasks(task, "Copy") for task in tasks]
    delete_tasks(session.owner, tasks)

    restore_row(tasks[1])

    assert [row["id"] for row in fetch_changes(session)["checklists"]] == [checklists[1]["id"]]


def test_restore_returns_tasks_cards_and_subtasks(session, tasks):
    add_subtasks(tasks[0], "Copy")
    delete_tasks(session.owner, tasks)

    body = restore_tasks(session.owner, tasks).json()

    changes = fetch_changes(session)
    assert (len(body["tasks"]), len(body["checklists"]), changes["deletions"]) == (2, 1, [])
    assert {card["body"] for card in changes["messages"]} == {task.title for task in tasks}
    assert list_trash(session.owner) == []


def test_retried_restore_is_recorded_once(session, tasks):
    delete_tasks(session.owner, tasks)

    restore_tasks(session.owner, tasks)
    restore_tasks(session.owner, tasks)

    assert list_activity(tasks[0]) == ["created", "deleted", "restored"]


def test_restore_counts_the_replies_that_the_task_missed(session, tasks):
    delete_tasks(session.owner, tasks)
    post_reply(session, tasks[0].message_id)

    restore_tasks(session.owner, tasks)

    assert Task.objects.get(id=tasks[0].id).reply_count == 1


def test_restore_clears_an_assignee_who_lost_access(session):
    task = TaskFactory(session=session, assignee=create_participant(session))
    delete_tasks(session.owner, [task])
    task.assignee.grants.all().delete()

    assert restore_tasks(session.owner, [task]).json()["tasks"][0]["assigneeId"] is None


def test_restore_resolves_a_tie_in_the_column(session, tasks):
    delete_tasks(session.owner, tasks)
    TaskFactory(session=session, board_order=tasks[0].board_order)

    restore_tasks(session.owner, tasks)

    assert len({task.board_order for task in Task.objects.all()}) == 3


def test_erased_task_stops_the_restore(session, tasks):
    delete_tasks(session.owner, tasks)
    erase_row(tasks[0])

    assert restore_tasks(session.owner, tasks).status_code == 404
    assert not Task.objects.exists()


def test_statement_counts_are_constant(session):
    tasks = TaskFactory.create_batch(8, session=session, assignee=create_participant(session))
    for task in tasks:
        add_subtasks(task, "Copy")

    for send_request in (delete_tasks, restore_tasks):
        small, large = (send_request(session.owner, group) for group in (tasks[:2], tasks[2:]))

        assert large.status_code == 200
        assert_constant_statement_count(small.statements, large.statements)
