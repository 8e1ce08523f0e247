"""Writes a `FeedContent` as an RFC 5545 calendar."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import icalendar

from threadwork.calendar_feed.entries import (
    build_component,
    describe_event,
    describe_task,
    render_entry,
)
from threadwork.calendar_feed.portable_rules import format_portable_rule
from threadwork.calendar_feed.selectors import FeedContent
from threadwork.calendar_feed.time_zones import build_time_zone
from threadwork.events.models import Event
from threadwork.events.occurrences import build_series

_CALENDAR_NAME = "Threadwork"
_REFRESH_INTERVAL = timedelta(hours=1)
# Each fetch lists clock changes and RDATE values this far ahead.
_HORIZON_YEARS = 10
_CALENDAR_END = b"END:VCALENDAR\r\n"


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
    header = calendar.to_ical().removesuffix(_CALENDAR_END)
    tasks = (render_entry(describe_task(content, task)) for task in content.tasks)
    return b"".join([header, *_render_events(content), *tasks, _CALENDAR_END])


def _build_time_zones(content: FeedContent) -> Iterator[icalendar.Timezone]:
    start_years = defaultdict(list)
    for event in content.events:
        if event.recurrence and not event.all_day:
            start_years[event.recurrence["timeZone"]].append(event.start_at.year)
    last_year = content.now.year + _HORIZON_YEARS
    for name, years in start_years.items():
        yield build_time_zone(ZoneInfo(name), range(min(*years, last_year), last_year + 1))


def _render_events(content: FeedContent) -> Iterator[bytes]:
    """An override whose series is outside the feed is a single event."""
    series_ids = {event.id for event in content.events if event.recurrence}
    overrides: dict[UUID | None, dict[date, Event]] = defaultdict(dict)
    for event in content.events:
        if event.series_id in series_ids and event.occurrence_date:
            overrides[event.series_id][event.occurrence_date] = event
    for event in content.events:
        if event.recurrence:
            for component in _build_series(content, event, overrides[event.id]):
                yield component.to_ical()
        elif event.series_id not in series_ids:
            yield render_entry(describe_event(content, event, uid=event.id))


def _build_series(
    content: FeedContent, event: Event, overrides: dict[date, Event]
) -> Iterator[icalendar.Event]:
    series = build_series(event)

    def get_original_start(day: date) -> date:
        return day if event.all_day else datetime.combine(day, series.wall_clock, series.zone)

    component = build_component(describe_event(content, event, uid=event.id), zone=series.zone)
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
        component = build_component(describe_event(content, override, uid=event.id))
        component.add("RECURRENCE-ID", get_original_start(day))
        yield component
