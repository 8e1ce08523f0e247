"""Writes a `FeedContent` as an RFC 5545 calendar."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta, tzinfo
from typing import cast
from uuid import UUID
from zoneinfo import ZoneInfo

import icalendar
from django.conf import settings

from threadwork.calendar_feed.portable_rules import format_portable_rule
from threadwork.calendar_feed.selectors import FeedContent
from threadwork.calendar_feed.time_zones import build_time_zone
from threadwork.core import limits
from threadwork.events.models import Event
from threadwork.events.occurrences import build_series
from threadwork.events.reminders import ALL_DAY_REMINDER_TIME
from threadwork.tasks.models import Task

_CALENDAR_NAME = "Threadwork"
_REFRESH_INTERVAL = timedelta(hours=1)
# Each fetch lists clock changes and RDATE values this far ahead.
_HORIZON_YEARS = 10
_TIMED_TASK_DURATION = timedelta(minutes=15)
# A TEXT value cannot hold these.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class _UserText(icalendar.vText):
    r"""`vText` turns the characters `\N`, as in `C:\Notes`, into a line break."""

    def to_ical(self) -> bytes:
        parts = _CONTROL_CHARACTERS.sub(" ", self).split(r"\N")
        return rb"\\N".join(icalendar.vText(part).to_ical() for part in parts)


def render_feed(content: FeedContent) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Threadwork//Calendar feed//EN")
    calendar.add("METHOD", "PUBLISH")
    calendar.add("NAME", _CALENDAR_NAME)
    calendar.add("X-WR-CALNAME", _CALENDAR_NAME)
    interval = icalendar.vDuration(_REFRESH_INTERVAL)
    calendar.add("X-PUBLISHED-TTL", interval.to_ical().decode())
    calendar.add("REFRESH-INTERVAL", interval, parameters={"VALUE": "DURATION"})
    calendar.subcomponents.extend(_build_time_zones(content))
    calendar.subcomponents.extend(_build_events(content))
    calendar.subcomponents.extend(_build_task(content, task) for task in content.tasks)
    return cast(bytes, calendar.to_ical())


def _build_time_zones(content: FeedContent) -> Iterator[icalendar.Timezone]:
    start_years = defaultdict(list)
    for event in content.events:
        if event.recurrence and not event.all_day:
            start_years[event.recurrence["timeZone"]].append(event.start_at.year)
    last_year = content.now.year + _HORIZON_YEARS
    for name, years in start_years.items():
        yield build_time_zone(ZoneInfo(name), range(min(*years, last_year), last_year + 1))


def _build_events(content: FeedContent) -> Iterator[icalendar.Event]:
    """An override whose series is outside the feed is a single event."""
    series_ids = {event.id for event in content.events if event.recurrence}
    overrides: dict[UUID | None, dict[date, Event]] = defaultdict(dict)
    for event in content.events:
        if event.series_id in series_ids and event.occurrence_date:
            overrides[event.series_id][event.occurrence_date] = event
    for event in content.events:
        if event.recurrence:
            yield from _build_series(content, event, overrides[event.id])
        elif event.series_id not in series_ids:
            yield _build_event(content, event, uid=event.id, zone=UTC)


def _build_series(
    content: FeedContent, event: Event, overrides: dict[date, Event]
) -> Iterator[icalendar.Event]:
    series = build_series(event)

    def get_original_start(day: date) -> date:
        return day if event.all_day else datetime.combine(day, series.wall_clock, series.zone)

    component = _build_event(content, event, uid=event.id, zone=series.zone)
    local_start = event.start_at.astimezone(series.zone)
    if local_start.time() != series.wall_clock:
        # A clock change skipped the first start. Calendars would disagree on its distance to DTEND.
        component.DTSTART = get_original_start(local_start.date())
        component.DURATION = event.end_at - event.start_at
    years = range(content.now.year - 1, content.now.year + _HORIZON_YEARS + 1)
    rule, added_dates = format_portable_rule(series, years)
    component.add("RRULE", icalendar.vRecur.from_ical(rule))
    deleted_dates = sorted(set(event.excluded_dates) - overrides.keys())
    for name, dates in (("RDATE", added_dates), ("EXDATE", deleted_dates)):
        for day in dates:
            value_type = {"VALUE": "DATE"} if event.all_day else {}
            component.add(name, get_original_start(day), parameters=value_type)
    yield component

    for day, override in overrides.items():
        component = _build_event(content, override, uid=event.id, zone=UTC)
        component.add("RECURRENCE-ID", get_original_start(day))
        yield component


def _build_event(content: FeedContent, event: Event, *, uid: UUID, zone: tzinfo) -> icalendar.Event:
    component = _build_item(content, event, uid=uid, summary=event.title)
    for name, instant in (("DTSTART", event.start_at), ("DTEND", event.end_at)):
        component.add(name, instant.date() if event.all_day else instant.astimezone(zone))
    if event.location:
        component.add("LOCATION", _UserText(event.location))

    # Other people's meetings neither ring nor make the user busy.
    concerns_user = not event.attendee_ids or content.user_id in event.attendee_ids
    component.add("TRANSP", "OPAQUE" if concerns_user and not event.all_day else "TRANSPARENT")
    if concerns_user and event.reminder_minutes is not None:
        reference = timedelta(hours=ALL_DAY_REMINDER_TIME.hour if event.all_day else 0)
        alarm = icalendar.Alarm()
        alarm.add("ACTION", "DISPLAY")
        alarm.add("DESCRIPTION", _UserText(event.title))
        alarm.add("TRIGGER", reference - timedelta(minutes=event.reminder_minutes))
        component.add_component(alarm)
    return component


def _build_task(content: FeedContent, task: Task) -> icalendar.Event:
    """A VEVENT, because Google Calendar, Outlook and Apple Calendar show no VTODO of a feed."""
    due_at = cast(datetime, task.due_at)
    component = _build_item(content, task, uid=task.id, summary=f"Due: {task.title}")
    start = due_at.date() if task.due_all_day else due_at
    component.add("DTSTART", start)
    component.add(
        "DTEND", start + (timedelta(days=1) if task.due_all_day else _TIMED_TASK_DURATION)
    )
    component.add("TRANSP", "TRANSPARENT")
    return component


def _build_item(
    content: FeedContent, item: Event | Task, *, uid: UUID, summary: str
) -> icalendar.Event:
    url = f"{settings.PUBLIC_URL}/s/{item.session_id}?{item.item_kind}={item.id}"
    excerpt: str = vars(item)["excerpt"]
    if len(excerpt) > limits.CALENDAR_FEED_NOTES:
        excerpt = excerpt[: limits.CALENDAR_FEED_NOTES] + "…"
    description = f"{excerpt}\n\n{content.session_names[item.session_id]}\n{url}".lstrip()

    component = icalendar.Event()
    # A task and an event can share an id.
    component.add("UID", f"{item.item_kind}-{uid}@threadwork")
    component.add("DTSTAMP", content.now)
    component.add("SEQUENCE", item.revision)
    component.add("SUMMARY", _UserText(summary))
    component.add("DESCRIPTION", _UserText(description))
    component.add("URL", url)
    return component
