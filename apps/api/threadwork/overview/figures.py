"""The condition behind each figure. A count and the list that it opens both use it."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Q
from django.utils import timezone

from threadwork.tasks.models import TaskStatus
from threadwork.tasks.selectors import build_due_filter, build_overdue_filter

ISO_MONDAY = 1


class Figure(models.TextChoices):
    OPEN = "open"
    OVERDUE = "overdue"
    THIS_WEEK = "thisWeek"
    BLOCKED = "blocked"
    UNASSIGNED = "unassigned"
    COMPLETED = "completed"


def build_figure_filters(time_zone: ZoneInfo, first_weekday: int) -> dict[Figure, Q]:
    """`first_weekday` is an ISO weekday. No task matches both OVERDUE and THIS_WEEK."""
    is_completed = Q(status=TaskStatus.COMPLETED)
    is_overdue = build_overdue_filter(time_zone)
    week_end = _get_week_end(time_zone, first_weekday)
    return {
        Figure.OPEN: ~is_completed,
        Figure.OVERDUE: is_overdue,
        Figure.THIS_WEEK: ~is_completed & ~is_overdue & build_due_filter(None, week_end, time_zone),
        Figure.BLOCKED: Q(status=TaskStatus.BLOCKED),
        Figure.UNASSIGNED: ~is_completed & Q(assignee=None),
        Figure.COMPLETED: is_completed,
    }


def _get_week_end(time_zone: ZoneInfo, first_weekday: int) -> datetime:
    """Local midnight at the start of next week."""
    today = timezone.localdate(timezone=time_zone)
    elapsed_day_count = (today.isoweekday() - first_weekday) % 7
    return datetime.combine(today + timedelta(days=7 - elapsed_day_count), time.min, time_zone)
