from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.core.pagination import Page, paginate
from threadwork.sessions.access import get_session
from threadwork.tasks.models import Section, Task
from threadwork.tasks.serializers import TASK_PAGE_SIZE


def list_tasks(
    *,
    user: User,
    session_id: UUID,
    due_from: datetime | None = None,
    due_to: datetime | None = None,
    time_zone: str | None = None,
    limit: int = TASK_PAGE_SIZE,
    cursor: str | None = None,
    **filters: list[Any],
) -> Page[Task]:
    """`filters` maps a field to its accepted values.

    Pages are in creation order, so a task that moves between two requests is never skipped.
    """
    session = get_session(user, session_id)
    tasks = Task.objects.filter(
        build_due_filter(due_from, due_to, ZoneInfo(time_zone or user.time_zone)),
        session=session,
        **{f"{field}__in": values for field, values in filters.items() if values},
    )
    return paginate(tasks, ordering=["created_at", "id"], limit=limit, cursor=cursor)


def build_due_filter(due_from: datetime | None, due_to: datetime | None, time_zone: ZoneInfo) -> Q:
    """Match tasks due in [`due_from`, `due_to`). A date-only one is due at local midnight."""
    condition = Q()
    for lookup, bound in (("due_at__gte", due_from), ("due_at__lt", due_to)):
        if bound is not None:
            wall_clock_bound = bound.astimezone(time_zone).replace(tzinfo=UTC)
            date_only = Q(due_all_day=True, **{lookup: wall_clock_bound})
            condition &= date_only | Q(due_all_day=False, **{lookup: bound})
    return condition


def list_sections(*, user: User, session_id: UUID) -> Page[Section]:
    sections = Section.objects.filter(session=get_session(user, session_id))
    return Page(list(sections.order_by("order", "id")))
