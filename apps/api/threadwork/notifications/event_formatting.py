"""The text of the notifications that refer to an event."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from threadwork.events.models import Event
from threadwork.events.occurrences import Occurrence, find_next_occurrence, find_occurrence
from threadwork.notifications.models import EventChange, Notification
from threadwork.notifications.models import NotificationKind as Kind

EVENT_CHANGE_HEADLINES: dict[str, str] = {
    EventChange.RESCHEDULED: "{actor} rescheduled an event",
    EventChange.RELOCATED: "{actor} changed the location of an event",
    EventChange.DELETED: "{actor} canceled an event",
    EventChange.ENDED: "{actor} ended a repeating event",
    EventChange.RESTORED: "{actor} restored an event",
}


def find_notified_occurrence(
    notification: Notification, event: Event, now: datetime
) -> Occurrence | None:
    """A notification of a whole series shows its next occurrence."""
    if event.recurrence and notification.occurrence_date is None:
        return find_next_occurrence(event, now)
    return find_occurrence(event, notification.occurrence_date)


def list_event_phrases(
    notification: Notification, event: Event, *, time_zone: ZoneInfo, now: datetime
) -> list[str]:
    occurrence = find_notified_occurrence(notification, event, now)
    start = _format_start(occurrence, time_zone, now) if occurrence else ""
    is_whole_series = event.recurrence and notification.occurrence_date is None
    if notification.outcome == EventChange.ENDED:
        start = f"canceled from {start}"
    elif is_whole_series and notification.outcome == EventChange.DELETED:
        start = "all dates"
    elif is_whole_series and start:
        start = f"repeats, next {start}"
    # The headline of a reminder names the session.
    session_name = "" if notification.kind == Kind.EVENT_SOON else notification.session_name
    return [event.title, start, event.location, session_name]


def _format_start(occurrence: Occurrence, time_zone: ZoneInfo, now: datetime) -> str:
    today = now.astimezone(time_zone).date()
    if occurrence.event.all_day:
        return _format_day(occurrence.start_at.date(), today=today)
    start_at = occurrence.start_at.astimezone(time_zone)
    return f"{_format_day(start_at.date(), today=today)} at {start_at:%H:%M}"


def _format_day(day: date, *, today: date) -> str:
    year = "" if day.year == today.year else f" {day.year}"
    relative_days = {0: "today", 1: "tomorrow"}
    return relative_days.get((day - today).days, f"{day:%a} {day.day} {day:%b}{year}")
