"""The reminders that a phone schedules itself, because a closed app polls too rarely for them."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice, takewhile
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.events.models import Event
from threadwork.events.reminders import build_reminder_key, iterate_reminders
from threadwork.events.selectors import filter_by_range
from threadwork.notifications import formatting
from threadwork.notifications.event_formatting import PreviewParts
from threadwork.notifications.models import Device, Notification, NotifyLevel, RefKind
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.selectors import get_device
from threadwork.sessions.access import list_unarchived_session_ids
from threadwork.tasks.models import Task, TaskStatus
from threadwork.tasks.reminders import TIMED_LEAD_TIME, build_due_reminder_key

HORIZON = timedelta(days=limits.UPCOMING_REMINDER_DAYS)
# Includes a day for the difference between a stored calendar date and the user's own.
_MAX_LEAD_TIME = timedelta(days=1, minutes=limits.EVENT_REMINDER_MINUTES)


@dataclass(frozen=True)
class UpcomingReminder:
    key: str
    remind_at: datetime
    title: str
    body: str
    body_parts: PreviewParts | None
    kind: str
    session_id: UUID
    ref_kind: str | None
    ref_id: UUID
    occurrence_date: date | None


@dataclass(frozen=True)
class _Candidate:
    # Unsaved. It has the fields of the notification that the job will create.
    notification: Notification
    item: Event | Task
    remind_at: datetime
    expires_at: datetime


def list_upcoming_reminders(*, user: User) -> list[UpcomingReminder]:
    """The next reminders that would be pushed to `user`, earliest first."""
    now, device = timezone.now(), get_device(user)
    muted = user.session_preferences.filter(notify=NotifyLevel.NONE).values("session")
    is_in_unmuted_session = Q(session__in=list_unarchived_session_ids(user)) & ~Q(session__in=muted)
    sources = []
    if device.allows_push(Kind.EVENT_SOON):
        sources += _list_event_sources(user, is_in_unmuted_session, now)
    if device.allows_push(Kind.DUE_SOON):
        sources.append(_iterate_task_candidates(user, is_in_unmuted_session, now))
    candidates = heapq.merge(*sources, key=lambda candidate: candidate.remind_at)
    candidates_in_range = takewhile(lambda row: row.remind_at < now + HORIZON, candidates)

    # A reminder that is held back by quiet hours is already in the feed, and may have been read.
    read_reminders = user.notifications.filter(
        read=True, reminder_key__isnull=False, created_at__gt=now - timedelta(days=1)
    )
    read_keys = set(read_reminders.values_list("reminder_key", flat=True))
    reminders = (_build_reminder(candidate, device, now) for candidate in candidates_in_range)
    pending = (reminder for reminder in reminders if reminder and reminder.key not in read_keys)
    return list(islice(pending, limits.UPCOMING_REMINDERS))


def _list_event_sources(
    user: User, is_in_unmuted_session: Q, now: datetime
) -> list[Iterator[_Candidate]]:
    events = Event.objects.filter(
        is_in_unmuted_session,
        Q(attendee_ids=[]) | Q(attendee_ids__contains=[user.id]),
        reminder_minutes__isnull=False,
    )
    events = filter_by_range(
        events, ends_after=now - timedelta(days=1), starts_before=now + HORIZON + _MAX_LEAD_TIME
    )
    return [
        _iterate_event_candidates(user, event, now) for event in events.select_related("session")
    ]


def _iterate_event_candidates(user: User, event: Event, now: datetime) -> Iterator[_Candidate]:
    for reminder in iterate_reminders(event, zone=ZoneInfo(user.time_zone), now=now):
        notification = Notification(
            kind=Kind.EVENT_SOON,
            session=event.session,
            ref_kind=RefKind.EVENT,
            occurrence_date=reminder.occurrence.date,
            reminder_key=build_reminder_key(reminder.occurrence),
        )
        yield _Candidate(notification, event, reminder.remind_at, reminder.expires_at)


def _iterate_task_candidates(
    user: User, is_in_unmuted_session: Q, now: datetime
) -> Iterator[_Candidate]:
    tasks = Task.objects.filter(
        is_in_unmuted_session,
        assignee=user,
        due_all_day=False,
        due_at__range=(now, now + HORIZON + TIMED_LEAD_TIME),
    ).exclude(status=TaskStatus.COMPLETED)
    for task in tasks.select_related("session").order_by("due_at", "id"):
        if task.due_at is not None:
            notification = Notification(
                kind=Kind.DUE_SOON,
                session=task.session,
                ref_kind=RefKind.TASK,
                reminder_key=build_due_reminder_key(task),
            )
            yield _Candidate(notification, task, task.due_at - TIMED_LEAD_TIME, task.due_at)


def _build_reminder(
    candidate: _Candidate, device: Device, now: datetime
) -> UpcomingReminder | None:
    """None if its time has passed, or if quiet hours hold it back until it has expired."""
    remind_at = device.find_quiet_end(candidate.remind_at) or candidate.remind_at
    if not now < remind_at <= candidate.expires_at:
        return None
    notification, item = candidate.notification, candidate.item
    time_zone = ZoneInfo(device.user.time_zone)
    if isinstance(item, Event):
        body = formatting.format_event_preview(
            notification, item, time_zone=time_zone, now=remind_at
        )
        body_parts = formatting.build_event_parts(notification, item, now=remind_at)
    else:
        body = f"{item.title} · due at {candidate.expires_at.astimezone(time_zone):%H:%M}"
        body_parts = PreviewParts(prefix=f"{item.title} · due ", at=candidate.expires_at)
    return UpcomingReminder(
        key=str(notification.reminder_key),
        remind_at=remind_at,
        title="".join(span.text for span in formatting.format_headline(notification, item)),
        body=body,
        body_parts=body_parts,
        kind=notification.kind,
        session_id=item.session_id,
        ref_kind=notification.ref_kind,
        ref_id=item.id,
        occurrence_date=notification.occurrence_date,
    )
