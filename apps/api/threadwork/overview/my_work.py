"""A user's tasks and events across their unarchived sessions. Each list is one statement."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core.pagination import Page, paginate
from threadwork.events.models import Event
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.tasks.models import Approval, Task, TaskStatus

MY_WORK_PAGE_SIZE = 1000
RECENTLY_COMPLETED_PERIOD = timedelta(days=7)


def list_my_tasks(
    *, user: User, limit: int = MY_WORK_PAGE_SIZE, cursor: str | None = None
) -> Page[Task]:
    """Open and recently completed tasks assigned to `user`, and those awaiting their approval."""
    is_recent = Q(completed_at__gte=timezone.now() - RECENTLY_COMPLETED_PERIOD)
    is_assigned = Q(assignee=user) & (~Q(status=TaskStatus.COMPLETED) | is_recent)
    awaits_approval = Q(approver=user, approval=Approval.REQUESTED)
    tasks = Task.objects.filter(
        is_assigned | awaits_approval, session__in=_list_unarchived_session_ids(user)
    )
    return paginate(tasks, ordering=["created_at", "id"], limit=limit, cursor=cursor)


def list_my_due_tasks(
    *,
    user: User,
    due_from: datetime,
    due_to: datetime,
    limit: int = MY_WORK_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Task]:
    """Tasks assigned to `user` with `due_at` in [`due_from`, `due_to`), completed ones too."""
    tasks = Task.objects.filter(
        due_at__gte=due_from,
        due_at__lt=due_to,
        assignee=user,
        session__in=_list_unarchived_session_ids(user),
    )
    return paginate(tasks, ordering=["created_at", "id"], limit=limit, cursor=cursor)


def list_my_events(
    *,
    user: User,
    ends_after: datetime,
    starts_before: datetime,
    limit: int = MY_WORK_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Event]:
    events = Event.objects.filter(
        end_at__gt=ends_after,
        start_at__lt=starts_before,
        session__in=_list_unarchived_session_ids(user),
    )
    return paginate(events, ordering=["start_at", "id"], limit=limit, cursor=cursor)


def _list_unarchived_session_ids(user: User) -> QuerySet[Any, UUID]:
    return list_reachable_session_ids(user).filter(session__archived=False)
