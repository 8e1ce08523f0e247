from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, Min, Q, QuerySet, Value
from django.db.models.functions import Coalesce

from threadwork.accounts.models import User
from threadwork.accounts.selectors import annotate_visible_email
from threadwork.core import limits
from threadwork.core.expressions import IsAnyOf, IsAnyOfSubquery
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.overview.figures import ISO_MONDAY, Figure, build_figure_filters
from threadwork.sessions.access import list_unarchived_session_ids
from threadwork.sessions.models import Level, SessionAccess
from threadwork.tasks.models import Task
from threadwork.tasks.serializers import TaskSerializer

TASK_PAGE_SIZE = 100
# Sorts an undated task after every dated one. A cursor cannot hold a null.
UNDATED_SORT_VALUE = datetime(limits.MAX_YEAR + 2, 1, 1, tzinfo=UTC)
PERSON_FIGURES = [Figure.OVERDUE, Figure.THIS_WEEK, Figure.OPEN]
SESSION_SORT_FIGURES = [Figure.OVERDUE, Figure.BLOCKED, Figure.OPEN]

# The number of tasks of each figure, by the figure's name in lower case.
TaskCounts = dict[str, int]
Row = dict[str, Any]


@dataclass
class Overview:
    counts: TaskCounts
    people: list[Row]
    person_count: int
    sessions: list[Row]
    session_count: int
    users: QuerySet[User]


@dataclass(kw_only=True)
class OverviewTaskPage(Page[Any]):
    counts: TaskCounts


def get_overview(
    *,
    user: User,
    account_id: UUID | None = None,
    time_zone: str | None = None,
    first_weekday: int = ISO_MONDAY,
) -> Overview:
    zone = ZoneInfo(time_zone or user.time_zone)
    filters = build_figure_filters(zone, first_weekday)
    tasks = _list_visible_tasks(user, account_id)
    sessions = _count_by_session(tasks, filters, zone)
    people = _count_by_person(tasks, filters, [row["session_id"] for row in sessions])
    listed_people = people[: limits.OVERVIEW_ROWS]
    users = User.objects.filter(IsAnyOf("id", [row["user_id"] for row in listed_people]))
    return Overview(
        counts={key: sum(row[key] for row in sessions) for key in map(_get_count_key, Figure)},
        people=listed_people,
        person_count=len(people),
        sessions=sessions[: limits.OVERVIEW_ROWS],
        session_count=len(sessions),
        users=annotate_visible_email(users, viewer=user),
    )


def list_overview_tasks(
    *,
    user: User,
    figure: str = Figure.OPEN,
    account_id: UUID | None = None,
    time_zone: str | None = None,
    first_weekday: int = ISO_MONDAY,
    limit: int = TASK_PAGE_SIZE,
    cursor: str | None = None,
    **scope: UUID,
) -> OverviewTaskPage:
    """The tasks of `figure`, earliest due first. `scope` has `session_id` or `assignee_id`."""
    filters = build_figure_filters(ZoneInfo(time_zone or user.time_zone), first_weekday)
    tasks = _list_visible_tasks(user, account_id).filter(**scope)
    figure_tasks = tasks.filter(filters[Figure(figure)]).annotate(
        sort_due_at=Coalesce("due_at", Value(UNDATED_SORT_VALUE))
    )
    rows = select_rows(figure_tasks, TaskSerializer, "sort_due_at")
    page = paginate_queryset(
        rows, ordering=["sort_due_at", "created_at", "id"], limit=limit, cursor=cursor
    )
    counts = tasks.aggregate(**_build_counts(filters, list(Figure)))
    return OverviewTaskPage(page.results, page.next_cursor, counts=counts)


def _list_visible_tasks(user: User, account_id: UUID | None) -> QuerySet[Task]:
    session_ids = list_unarchived_session_ids(user)
    if account_id is not None:
        session_ids = session_ids.filter(session__account=account_id)
    return Task.objects.filter(IsAnyOfSubquery("session", session_ids))


def _count_by_session(
    tasks: QuerySet[Task], filters: dict[Figure, Q], time_zone: ZoneInfo
) -> list[Row]:
    is_upcoming = filters[Figure.OPEN] & ~filters[Figure.OVERDUE]
    rows: QuerySet[Task, Any] = tasks.values("session_id").annotate(
        **_build_counts(filters, list(Figure)),
        next_date_only=Min("due_at", filter=is_upcoming & Q(due_all_day=True)),
        next_timed=Min("due_at", filter=is_upcoming & Q(due_all_day=False)),
    )
    sessions = [
        {**row, "next_due_date": _get_next_due_date(row, time_zone)}
        for row in rows.order_by("session_id")
    ]
    return _sort_by_counts(sessions, SESSION_SORT_FIGURES)


def _get_next_due_date(row: Row, time_zone: ZoneInfo) -> date | None:
    candidates = [(row["next_date_only"], UTC), (row["next_timed"], time_zone)]
    dates: list[date] = [due_at.astimezone(zone).date() for due_at, zone in candidates if due_at]
    return min(dates, default=None)


def _count_by_person(
    tasks: QuerySet[Task], filters: dict[Figure, Q], session_ids: list[UUID]
) -> list[Row]:
    """Every assignee of an open task, and with counts of 0 every other editor of `session_ids`."""
    counts = _build_counts(filters, PERSON_FIGURES)
    access = SessionAccess.objects.filter(IsAnyOf("session_id", session_ids), level__gte=Level.EDIT)
    editors = User.objects.filter(id__in=access.values("user_id"), is_active=True)
    editors = editors.order_by("display_name", "id")
    counts_by_user_id: dict[UUID, TaskCounts] = {
        user_id: dict.fromkeys(counts, 0) for user_id in editors.values_list("id", flat=True)
    }
    assigned_tasks = tasks.filter(filters[Figure.OPEN], assignee__isnull=False)
    rows: QuerySet[Task, Any] = assigned_tasks.values("assignee_id").annotate(**counts)
    for row in rows.order_by("assignee_id"):
        counts_by_user_id[row["assignee_id"]] = {key: row[key] for key in counts}
    people = [{"user_id": user_id, **values} for user_id, values in counts_by_user_id.items()]
    return _sort_by_counts(people, PERSON_FIGURES)


def _get_count_key(figure: Figure) -> str:
    return figure.name.lower()


def _build_counts(filters: dict[Figure, Q], figures: list[Figure]) -> dict[str, Count]:
    return {_get_count_key(figure): Count("id", filter=filters[figure]) for figure in figures}


def _sort_by_counts(rows: list[Row], figures: list[Figure]) -> list[Row]:
    """Highest counts first. Ties keep the order of `rows`."""
    keys = [_get_count_key(figure) for figure in figures]
    return sorted(rows, key=lambda row: [row[key] for key in keys], reverse=True)
