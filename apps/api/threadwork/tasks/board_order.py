"""A column is sorted by `board_order`, which is distinct within it."""

from bisect import bisect_right

from django.db.models import Min, QuerySet

from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task

ORDER_STEP = 1024.0
# Within MAX_ORDER, a double has a distinct midpoint for any two orders MIN_GAP apart.
MIN_GAP = 1e-6
MAX_ORDER = 1e9


def assign_board_order(write: SessionWrite, task: Task, requested_order: float | None) -> None:
    """Position `task` in the column of its status: at `requested_order`, or else first.

    On a tie, as after two concurrent drops into one gap, `task` follows the task already there.
    """
    column = Task.objects.filter(session=write.session, status=task.status).exclude(id=task.id)
    if requested_order is None:
        first_order = column.aggregate(order=Min("board_order"))["order"]
        task.board_order = ORDER_STEP if first_order is None else first_order - ORDER_STEP
        return

    task.board_order = requested_order
    collision_range = (requested_order - MIN_GAP, requested_order + MIN_GAP)
    if (
        abs(requested_order) > MAX_ORDER
        or column.filter(board_order__range=collision_range).exists()
    ):
        _renumber_column(write, column, task)


def _renumber_column(write: SessionWrite, column: QuerySet[Task], task: Task) -> None:
    other_tasks = list(column.order_by("board_order", "id").only("board_order"))
    task_index = bisect_right(other_tasks, task.board_order, key=lambda other: other.board_order)
    revision = write.reserve_bulk_revision()
    ordered_tasks = [*other_tasks[:task_index], task, *other_tasks[task_index:]]
    for index, ordered_task in enumerate(ordered_tasks):
        ordered_task.board_order = (index + 1) * ORDER_STEP
        ordered_task.revision = revision
    Task.objects.bulk_update(other_tasks, ["board_order", "revision"])
