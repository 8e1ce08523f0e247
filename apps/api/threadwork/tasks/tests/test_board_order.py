from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, TaskFactory
from threadwork.tasks.models import Task
from threadwork.tasks.services import update_task

pytestmark = pytest.mark.django_db


def list_column(status="created"):
    return list(Task.objects.filter(status=status).order_by("board_order"))


def count_distinct_orders(status="created"):
    return len({task.board_order for task in list_column(status)})


def move_task(task, **fields):
    return update_task(user=task.session.owner, task_id=task.id, **fields)


def test_midpoint_orders_the_task_between_the_adjacent_tasks():
    session = SessionFactory()
    first, second, moved = (TaskFactory(session=session, board_order=order) for order in (1, 2, 3))

    move_task(moved, board_order=1.5)

    assert list_column() == [first, moved, second]


def test_midpoint_does_not_update_the_adjacent_tasks():
    session = SessionFactory()
    first, second, moved = (TaskFactory(session=session, board_order=order) for order in (1, 2, 3))

    move_task(moved, board_order=1.5)

    assert [(task.board_order, task.revision) for task in list_column() if task != moved] == [
        (1, first.revision),
        (2, second.revision),
    ]


def test_200_moves_into_one_gap_keep_distinct_orders():
    session = SessionFactory()
    first, last = (TaskFactory(session=session, board_order=order) for order in (1, 2))
    moved_tasks = TaskFactory.create_batch(200, session=session, status="wip")
    orders = Task.objects.filter(status="created").order_by("board_order")

    for task in moved_tasks:
        midpoint = sum(orders.values_list("board_order", flat=True)[:2]) / 2
        move_task(task, status="created", board_order=midpoint)

    assert list_column() == [first, *reversed(moved_tasks), last]
    assert count_distinct_orders() == 202


def test_tie_puts_the_moved_task_second():
    session = SessionFactory()
    first, second, moved = (TaskFactory(session=session, board_order=order) for order in (1, 2, 3))

    move_task(moved, board_order=1)

    assert list_column() == [first, moved, second]
    assert count_distinct_orders() == 3


def test_tie_does_not_update_the_other_tasks():
    session = SessionFactory()
    *others, moved = (TaskFactory(session=session, board_order=order) for order in (1, 2, 3))

    move_task(moved, board_order=1)

    assert [task.revision for task in list_column() if task != moved] == [
        task.revision for task in others
    ]


def test_changes_hold_only_the_tasks_renumbered_to_open_a_gap():
    session = SessionFactory()
    _, adjacent, _, moved = (
        TaskFactory(session=session, board_order=order) for order in (1, 1.000001, 4, 5)
    )

    move_task(moved, board_order=1)

    changes = create_client(session.owner).get(
        f"/sessions/{session.id}/changes", {"afterRevision": session.revision}
    )
    assert {task["id"]: task["boardOrder"] for task in changes.json()["tasks"]} == {
        str(moved.id): 2,
        str(adjacent.id): 3,
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_moves_into_one_gap_get_distinct_orders():
    session = SessionFactory()
    tasks = TaskFactory.create_batch(3, session=session, status="wip")

    run_concurrently(
        *(partial(move_task, task, status="created", board_order=1.5) for task in tasks)
    )

    assert count_distinct_orders() == 3


@pytest.mark.parametrize(("board_order", "expected_order"), [(1e308, 1025), (-1e308, -1023)])
def test_extreme_order_becomes_one_step_beyond_the_column(board_order, expected_order):
    other = TaskFactory(board_order=1)
    moved = TaskFactory(session=other.session, board_order=2)

    move_task(moved, board_order=board_order)

    moved.refresh_from_db()
    assert moved.board_order == expected_order


@pytest.mark.parametrize(
    "value", ['"NaN"', '"Infinity"', '"-inf"', '"1e999"', "1e999", "NaN", "null"]
)
def test_order_that_is_not_a_finite_number_is_rejected(value):
    task = TaskFactory()

    response = create_client(task.session.owner).patch(
        f"/tasks/{task.id}", f'{{"boardOrder": {value}}}', content_type="application/json"
    )

    assert response.status_code == 422


def test_status_change_without_an_order_puts_the_task_first():
    other = TaskFactory(status="wip", board_order=-5)
    moved = TaskFactory(session=other.session)

    move_task(moved, status="wip")

    assert list_column("wip") == [moved, other]
