"""The VEVENT of an event or a task, without the properties of a series."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, tzinfo
from functools import lru_cache
from typing import cast
from uuid import UUID

import icalendar
from django.conf import settings
from django.utils import timezone

from threadwork.calendar_feed.selectors import FeedContent
from threadwork.core import limits
from threadwork.events.models import Event
from threadwork.events.reminders import ALL_DAY_REMINDER_TIME
from threadwork.tasks.models import Task

_TIMED_TASK_DURATION = timedelta(minutes=15)
# About 1.5 kB for an entry with a line of notes.
_CACHED_ENTRY_COUNT = 10_000
# A TEXT value cannot hold these.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class _UserText(icalendar.vText):
    r"""`vText` turns the characters `\N`, as in `C:\Notes`, into a line break."""

    def to_ical(self) -> bytes:
        parts = _CONTROL_CHARACTERS.sub(" ", self).split(r"\N")
        return rb"\\N".join(icalendar.vText(part).to_ical() for part in parts)


@dataclass(frozen=True, kw_only=True, slots=True)
class FeedEntry:
    uid: str
    revision: int
    summary: str
    description: str
    url: str
    # Dates, or UTC times.
    start: date
    end: date
    location: str = ""
    is_busy: bool = False
    alarm_trigger: timedelta | None = None


def describe_event(content: FeedContent, event: Event, *, uid: UUID) -> FeedEntry:
    # Other people's meetings neither ring nor make the user busy.
    concerns_user = not event.attendee_ids or content.user_id in event.attendee_ids
    alarm_trigger = None
    if concerns_user and event.reminder_minutes is not None:
        reference = timedelta(hours=ALL_DAY_REMINDER_TIME.hour if event.all_day else 0)
        alarm_trigger = reference - timedelta(minutes=event.reminder_minutes)
    return FeedEntry(
        uid=_format_uid(event, uid),
        revision=event.revision,
        summary=event.title,
        description=_format_description(content, event),
        url=_format_url(event),
        start=event.start_at.date() if event.all_day else event.start_at,
        end=event.end_at.date() if event.all_day else event.end_at,
        location=event.location,
        is_busy=concerns_user and not event.all_day,
        alarm_trigger=alarm_trigger,
    )


def describe_task(content: FeedContent, task: Task) -> FeedEntry:
    """A VEVENT, because Google Calendar, Outlook and Apple Calendar show no VTODO of a feed."""
    due_at = cast(datetime, task.due_at)
    start = due_at.date() if task.due_all_day else due_at
    return FeedEntry(
        uid=_format_uid(task, task.id),
        revision=task.revision,
        summary=f"Due: {task.title}",
        description=_format_description(content, task),
        url=_format_url(task),
        start=start,
        end=start + (timedelta(days=1) if task.due_all_day else _TIMED_TASK_DURATION),
    )


def build_component(entry: FeedEntry, *, zone: tzinfo = UTC) -> icalendar.Event:
    component = icalendar.Event()
    component.add("UID", entry.uid)
    component.add("DTSTAMP", timezone.now())
    component.add("SEQUENCE", entry.revision)
    component.add("SUMMARY", _UserText(entry.summary))
    component.add("DESCRIPTION", _UserText(entry.description))
    component.add("URL", entry.url)
    for name, value in (("DTSTART", entry.start), ("DTEND", entry.end)):
        component.add(name, value.astimezone(zone) if isinstance(value, datetime) else value)
    if entry.location:
        component.add("LOCATION", _UserText(entry.location))
    component.add("TRANSP", "OPAQUE" if entry.is_busy else "TRANSPARENT")
    if entry.alarm_trigger is not None:
        alarm = icalendar.Alarm()
        alarm.add("ACTION", "DISPLAY")
        alarm.add("DESCRIPTION", _UserText(entry.summary))
        alarm.add("TRIGGER", entry.alarm_trigger)
        component.add_component(alarm)
    return component


# Calendars poll, and a team's feeds share their entries. `entry` holds every value but DTSTAMP, so
# a cached result is never outdated.
@lru_cache(maxsize=_CACHED_ENTRY_COUNT)
def render_entry(entry: FeedEntry) -> bytes:
    return cast(bytes, build_component(entry).to_ical())


def _format_uid(item: Event | Task, item_id: UUID) -> str:
    # A task and an event can share an id.
    return f"{item.item_kind}-{item_id}@threadwork"


def _format_url(item: Event | Task) -> str:
    return f"{settings.PUBLIC_URL}/s/{item.session_id}?{item.item_kind}={item.id}"


def _format_description(content: FeedContent, item: Event | Task) -> str:
    excerpt: str = vars(item)["excerpt"]
    if len(excerpt) > limits.CALENDAR_FEED_NOTES:
        excerpt = excerpt[: limits.CALENDAR_FEED_NOTES] + "…"
    return f"{excerpt}\n\n{content.session_names[item.session_id]}\n{_format_url(item)}".lstrip()
