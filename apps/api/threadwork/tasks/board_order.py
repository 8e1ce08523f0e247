"""A column is sorted by `board_order`, which is distinct within it."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import FloatField, Max, Min, QuerySet

from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task

ORDER_STEP = 1024.0
# Within MAX_ORDER, a double has a distinct midpoint for any two orders MIN_GAP apart.
MIN_GAP = 1e-6
MAX_ORDER = 1e9
# The smallest gap that resolving a tie leaves. It admits 10 further midpoints.
MIN_RENUMBERED_GAP = MIN_GAP * 2**10


def assign_board_order(write: SessionWrite, task: Task, requested_order: float | None) -> None:
    """Position `task` in the column of its status: at `requested_order`, or else first.

    On a tie, as after two concurrent drops into one gap, `task` follows the task already there.
    """
    column = Task.objects.filter(session=write.session, status=task.status).exclude(id=task.id)
    if requested_order is None:
        task.board_order = _get_order_before(column)
        return

    collision_range = (requested_order - MIN_GAP, requested_order + MIN_GAP)
    if (
        abs(requested_order) <= MAX_ORDER
        and not column.filter(board_order__range=collision_range).exists()
    ):
        task.board_order = requested_order
        return

    preceding_tasks = column.filter(board_order__lte=requested_order)
    preceding_order = preceding_tasks.aggregate(order=Max("board_order"))["order"]
    if preceding_order is None:
        task.board_order = _get_order_before(column)
    else:
        task.board_order = _open_gap_after(write, column, preceding_order)


def assign_first_orders(write: SessionWrite, tasks: Sequence[Task]) -> None:
    """Position `tasks` first in the columns of their statuses, in the order of `tasks`."""
    if not tasks:
        return
    other_tasks = _list_other_tasks(write, tasks)
    first_orders = dict(other_tasks.values_list("status").annotate(Min("board_order")))
    for task in reversed(tasks):
        task.board_order = first_orders.get(task.status, 2 * ORDER_STEP) - ORDER_STEP
        first_orders[task.status] = task.board_order


def list_tied_tasks(write: SessionWrite, tasks: Sequence[Task]) -> list[Task]:
    """Those of `tasks` whose order another task of their column has."""
    orders = [task.board_order for task in tasks]
    other_tasks = _list_other_tasks(write, tasks).filter(board_order__in=orders)
    used_positions = set(other_tasks.values_list("status", "board_order"))
    tied_tasks = []
    for task in tasks:
        if (task.status, task.board_order) in used_positions:
            tied_tasks.append(task)
        used_positions.add((task.status, task.board_order))
    return tied_tasks


def _list_other_tasks(write: SessionWrite, tasks: Sequence[Task]) -> QuerySet[Task]:
    """The other tasks in the columns of `tasks`."""
    columns = Task.objects.filter(session=write.session, status__in={task.status for task in tasks})
    return columns.exclude(IsAnyOf("id", [task.id for task in tasks]))


def _get_order_before(column: QuerySet[Task]) -> float:
    first_order: float | None = column.aggregate(order=Min("board_order"))["order"]
    return ORDER_STEP if first_order is None else first_order - ORDER_STEP


def _open_gap_after(write: SessionWrite, column: QuerySet[Task], preceding_order: float) -> float:
    """Return a free order after `preceding_order`, renumbering as few tasks as that needs."""
    following_tasks = column.filter(board_order__gt=preceding_order).order_by("board_order", "id")
    renumbered_ids: list[UUID] = []
    gap = ORDER_STEP
    for task_id, order in following_tasks.values_list("id", "board_order").iterator(100):
        # The range up to `order` must hold the renumbered tasks and the moved one.
        available_gap = (order - preceding_order) / (len(renumbered_ids) + 2)
        if available_gap >= MIN_RENUMBERED_GAP:
            gap = available_gap
            break
        renumbered_ids.append(task_id)

    if renumbered_ids:
        orders = {
            task_id: preceding_order + (index + 2) * gap
            for index, task_id in enumerate(renumbered_ids)
        }
        write.update_items(
            column.filter(IsAnyOf("id", orders)), board_order=ValueById("id", orders, FloatField())
        )
    return preceding_order + gap
