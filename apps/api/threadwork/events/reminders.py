"""The `event_soon` notification: one for each occurrence and person.

A reminder expires when its occurrence has started, so a run after downtime sends no backlog.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import Event
from threadwork.events.occurrences import Occurrence, iterate_occurrences
from threadwork.notifications.delivery import create_notifications
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.sessions.models import Session
from threadwork.sessions.writes import SessionWrite, lock_sessions

ALL_DAY_REMINDER_TIME = time(9)
# The job runs once a minute, so a reminder at the start time is always slightly late.
GRACE_PERIOD = timedelta(minutes=5)


@dataclass(frozen=True)
class EventReminder:
    occurrence: Occurrence
    remind_at: datetime
    expires_at: datetime


def build_reminder_key(occurrence: Occurrence) -> str:
    """Based on the card, whose id stays the same when an edit moves the occurrence to a new row."""
    return f"event:{occurrence.event.message_id}:{int(occurrence.start_at.timestamp())}"


def list_audience_ids(write: SessionWrite, event: Event) -> set[UUID]:
    """An event without attendees concerns everyone with access."""
    return write.levels.keys() & (event.attendee_ids or write.levels)


def iterate_reminders(event: Event, *, zone: ZoneInfo, now: datetime) -> Iterator[EventReminder]:
    """The reminders that have not expired at `now`, in order, for a user in `zone`."""
    if event.reminder_minutes is None:
        return
    lead_time = timedelta(minutes=event.reminder_minutes)
    # The calendar date of an all-day event ends up to a day later than its stored `end_at`.
    for occurrence in iterate_occurrences(event, ends_after=now - timedelta(days=1)):
        if event.all_day:
            day = occurrence.start_at.date()
            start_at = datetime.combine(day, ALL_DAY_REMINDER_TIME, zone).astimezone(UTC)
            expires_at = datetime.combine(day, time.max, zone).astimezone(UTC)
        else:
            start_at, expires_at = occurrence.start_at, occurrence.start_at + GRACE_PERIOD
        if expires_at > now:
            yield EventReminder(occurrence, start_at - lead_time, expires_at)


def create_event_reminders(*, now: datetime) -> None:
    events = _list_events_to_check(now).filter(session__archived=False, session__is_trashed=False)
    # One transaction per session, so that a run blocks each session's writes only briefly.
    for session_id in set(events.values_list("session_id", flat=True)):
        with lock_sessions(Session.objects.filter(id=session_id, archived=False)) as writes:
            for write in writes:
                _create_session_reminders(write, now)


def _list_events_to_check(now: datetime) -> QuerySet[Event]:
    return Event.objects.filter(reminder_check_at__lte=now)


def _create_session_reminders(write: SessionWrite, now: datetime) -> None:
    users = User.objects.filter(IsAnyOf("id", write.levels))
    time_zones = dict(users.values_list("id", "time_zone"))
    # Selected again under the lock: a concurrent run or an edit may have committed since.
    for event in _list_events_to_check(now).filter(session=write.session):
        check_at = _remind_audience(write, event, time_zones, now)
        Event.objects.filter(id=event.id).update(reminder_check_at=check_at)


def _remind_audience(
    write: SessionWrite, event: Event, time_zones: Mapping[UUID, str], now: datetime
) -> datetime | None:
    """Send the reminders that are due, and return the time of the next one."""
    user_ids_by_zone = defaultdict(set)
    for user_id in list_audience_ids(write, event):
        user_ids_by_zone[time_zones[user_id]].add(user_id)

    next_times = []
    for time_zone, user_ids in user_ids_by_zone.items():
        # Several are due when a series is created with a lead time above its interval.
        latest_due = None
        for reminder in iterate_reminders(event, zone=ZoneInfo(time_zone), now=now):
            if reminder.remind_at > now:
                next_times.append(reminder.remind_at)
                break
            latest_due = reminder
        if latest_due:
            _send_reminder(write, latest_due.occurrence, user_ids)
    return min(next_times, default=None)


def _send_reminder(write: SessionWrite, occurrence: Occurrence, user_ids: set[UUID]) -> None:
    key = build_reminder_key(occurrence)
    reminded_ids = Notification.objects.filter(reminder_key=key).values_list("user_id", flat=True)
    create_notifications(
        write,
        kind=NotificationKind.EVENT_SOON,
        user_ids=user_ids.difference(reminded_ids),
        ref_kind=RefKind.EVENT,
        ref_id=occurrence.event.id,
        occurrence_date=occurrence.date,
        reminder_key=key,
    )
