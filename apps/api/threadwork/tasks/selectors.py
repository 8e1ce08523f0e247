from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.expressions import IsAnyOfSubquery
from threadwork.core.pagination import LARGE_PAGE_SIZE, OLDEST_FIRST, Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.sessions.access import list_unarchived_session_ids, require_access
from threadwork.tasks.models import Approval, Section, Task, TaskStatus
from threadwork.tasks.serializers import TASK_PAGE_SIZE, TaskSerializer

RECENTLY_COMPLETED_PERIOD = timedelta(days=limits.RECENTLY_COMPLETED_DAYS)


def list_tasks(
    *,
    user: User,
    session_id: UUID,
    due_from: datetime | None = None,
    due_to: datetime | None = None,
    overdue: bool = False,
    time_zone: str | None = None,
    limit: int = TASK_PAGE_SIZE,
    cursor: str | None = None,
    **filters: list[Any],
) -> Page[Any]:
    """`filters` maps a field to its accepted values.

    Pages are in creation order, so a task that moves between two requests is never skipped.
    """
    require_access(user, session_id)
    zone = ZoneInfo(time_zone or user.time_zone)
    tasks = Task.objects.filter(
        build_due_filter(due_from, due_to, zone),
        build_overdue_filter(zone) if overdue else Q(),
        session=session_id,
        **{f"{field}__in": values for field, values in filters.items() if values},
    )
    return _paginate_tasks(tasks, limit, cursor)


def build_due_filter(due_from: datetime | None, due_to: datetime | None, time_zone: ZoneInfo) -> Q:
    """Match tasks due in [`due_from`, `due_to`). A date-only one is due at local midnight."""
    condition = Q()
    for lookup, bound in (("due_at__gte", due_from), ("due_at__lt", due_to)):
        if bound is not None:
            wall_clock_bound = bound.astimezone(time_zone).replace(tzinfo=UTC)
            date_only = Q(due_all_day=True, **{lookup: wall_clock_bound})
            condition &= date_only | Q(due_all_day=False, **{lookup: bound})
    return condition


def build_overdue_filter(time_zone: ZoneInfo) -> Q:
    today = datetime.combine(timezone.localdate(timezone=time_zone), time.min, UTC)
    is_past = Q(due_all_day=True, due_at__lt=today) | Q(
        due_all_day=False, due_at__lt=timezone.now()
    )
    return is_past & ~Q(status=TaskStatus.COMPLETED)


def list_sections(*, user: User, session_id: UUID) -> Page[Section]:
    require_access(user, session_id)
    sections = Section.objects.filter(session=session_id)
    return Page(list(sections.order_by("order", "id")))


def list_my_tasks(
    *, user: User, limit: int = LARGE_PAGE_SIZE, cursor: str | None = None
) -> Page[Any]:
    """Open and recently completed tasks assigned to `user`, and those awaiting their approval.

    The app's `myTasks/membership.ts` applies the same rule to the tasks that events carry.
    """
    is_recent = Q(completed_at__gte=timezone.now() - RECENTLY_COMPLETED_PERIOD)
    is_assigned = Q(assignee=user) & (~Q(status=TaskStatus.COMPLETED) | is_recent)
    awaits_approval = Q(approver=user, approval=Approval.REQUESTED)
    tasks = Task.objects.filter(
        is_assigned | awaits_approval, IsAnyOfSubquery("session", list_unarchived_session_ids(user))
    )
    return _paginate_tasks(tasks, limit, cursor)


def list_my_due_tasks(
    *,
    user: User,
    due_from: datetime,
    due_to: datetime,
    limit: int = LARGE_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Any]:
    """Tasks assigned to `user` with `due_at` in [`due_from`, `due_to`), completed ones too."""
    tasks = Task.objects.filter(
        due_at__gte=due_from,
        due_at__lt=due_to,
        assignee=user,
        session__in=list_unarchived_session_ids(user),
    )
    return _paginate_tasks(tasks, limit, cursor)


def _paginate_tasks(tasks: QuerySet[Task], limit: int, cursor: str | None) -> Page[Any]:
    rows = select_rows(tasks, TaskSerializer)
    return paginate_queryset(rows, ordering=OLDEST_FIRST, limit=limit, cursor=cursor)
