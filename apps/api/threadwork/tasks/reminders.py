"""The `due_soon` notification: one for each assignee and due date of a task.

A reminder expires when its task becomes overdue, so a run after downtime sends no backlog.
"""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, F, OuterRef, Q, QuerySet

from threadwork.notifications.delivery import create_notifications
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions
from threadwork.tasks.models import Task, TaskStatus

TIMED_LEAD_TIME = timedelta(hours=1)
DATE_ONLY_REMINDER_TIME = time(9)
MAX_UTC_OFFSET = timedelta(hours=14)


def build_due_reminder_key(task: Task) -> str:
    if task.due_at is None:
        raise TypeError(f"The task with id={task.id} has no due_at")
    return f"task:{task.id}:{int(task.due_at.timestamp())}"


def create_due_reminders(*, now: datetime) -> None:
    # One transaction per session, so that a run blocks each session's writes only briefly.
    for session_id in {task.session_id for task in _list_tasks_to_remind(Task.objects.all(), now)}:
        _create_session_reminders(session_id, now)


def _create_session_reminders(session_id: UUID, now: datetime) -> None:
    with lock_sessions(Session.objects.filter(id=session_id)) as writes:
        for write in writes:
            # Selected again under the lock: a concurrent run or an edit may have committed since.
            for task in _list_tasks_to_remind(Task.objects.filter(session=write.session), now):
                Task.objects.filter(id=task.id).update(reminded_due_at=task.due_at)
                create_notifications(
                    write,
                    kind=NotificationKind.DUE_SOON,
                    user_ids=[task.assignee_id],
                    ref_kind=RefKind.TASK,
                    ref_id=task.id,
                    reminder_key=build_due_reminder_key(task),
                )


def _list_tasks_to_remind(tasks: QuerySet[Task], now: datetime) -> list[Task]:
    is_due_within_lead_time = Q(due_all_day=False, due_at__range=(now, now + TIMED_LEAD_TIME))
    # Every calendar date that is today in some zone. The assignee's zone is applied below.
    date_range = (now - timedelta(days=1) - MAX_UTC_OFFSET, now + MAX_UTC_OFFSET)
    may_be_due_today = Q(due_all_day=True, due_at__range=date_range)
    assignee_reminders = Notification.objects.filter(
        kind=NotificationKind.DUE_SOON, ref_id=OuterRef("id"), user=OuterRef("assignee")
    )
    candidates = (
        tasks.filter(is_due_within_lead_time | may_be_due_today, session__archived=False)
        .filter(assignee__isnull=False)
        .exclude(status=TaskStatus.COMPLETED)
        .exclude(Exists(assignee_reminders), reminded_due_at=F("due_at"))
        .annotate(time_zone=F("assignee__time_zone"))
    )
    return [
        task
        for task in candidates
        if not task.due_all_day or task.due_at == _get_reminder_date(now, task.time_zone)
    ]


def _get_reminder_date(now: datetime, time_zone: str) -> datetime | None:
    """Today in `time_zone` as a stored calendar date, or None before the reminder time."""
    local_now = now.astimezone(ZoneInfo(time_zone))
    if local_now.time() < DATE_ONLY_REMINDER_TIME:
        return None
    return datetime.combine(local_now.date(), time.min, UTC)
