"""The text of the notifications that refer to an event."""

import re
from dataclasses import dataclass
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
_URL_PATTERN = re.compile(r"https?://([^\s/?#]+)\S*", re.IGNORECASE)


@dataclass(frozen=True)
class PreviewParts:
    """A preview divided at its date and time, which a client formats in its own locale."""

    prefix: str
    at: datetime
    all_day: bool = False
    suffix: str = ""


def find_notified_occurrence(
    notification: Notification, event: Event, now: datetime
) -> Occurrence | None:
    """A notification of a whole series shows its next occurrence."""
    if _is_whole_series(notification, event):
        return find_next_occurrence(event, now)
    return find_occurrence(event, notification.occurrence_date)


def get_start_label(notification: Notification, event: Event) -> str:
    """The words before the start of the notified occurrence."""
    if notification.outcome == EventChange.ENDED:
        return "canceled from "
    return "repeats, next " if _is_whole_series(notification, event) else ""


def is_series_deletion(notification: Notification, event: Event) -> bool:
    return notification.outcome == EventChange.DELETED and _is_whole_series(notification, event)


def list_detail_phrases(notification: Notification, event: Event) -> list[str]:
    # The headline of a reminder names the session.
    session_name = "" if notification.kind == Kind.EVENT_SOON else notification.session_name
    # The path of a call's URL would fill the preview, and can hold the call's passcode.
    return [_URL_PATTERN.sub(r"\1", event.location), session_name]


def format_parts(parts: PreviewParts, *, time_zone: ZoneInfo, now: datetime) -> str:
    today = now.astimezone(time_zone).date()
    if parts.all_day:
        start = _format_day(parts.at.date(), today=today)
    else:
        local_at = parts.at.astimezone(time_zone)
        start = f"{_format_day(local_at.date(), today=today)} at {local_at:%H:%M}"
    return f"{parts.prefix}{start}{parts.suffix}"


def _is_whole_series(notification: Notification, event: Event) -> bool:
    return bool(event.recurrence) and notification.occurrence_date is None


def _format_day(day: date, *, today: date) -> str:
    year = "" if day.year == today.year else f" {day.year}"
    relative_days = {0: "today", 1: "tomorrow"}
    return relative_days.get((day - today).days, f"{day:%a} {day.day} {day:%b}{year}")
