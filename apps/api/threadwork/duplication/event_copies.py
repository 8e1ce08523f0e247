from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID

from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence.rules import format_rule
from threadwork.duplication.date_shifts import DateShift
from threadwork.duplication.rule_shifts import RuleShift
from threadwork.events.models import DETAIL_FIELDS, Event
from threadwork.events.occurrences import build_series
from threadwork.events.schedule import normalize_schedule


def copy_events(events: Collection[Event], shift: DateShift) -> Iterator[Event]:
    """Unsaved copies, without a creator or a card."""
    series_ids = {event.id for event in events if event.recurrence}
    overrides: dict[UUID | None, list[Event]] = defaultdict(list)
    for event in events:
        overrides[event.series_id].append(event)
    for event in events:
        if event.recurrence:
            yield from _copy_series(event, overrides[event.id], shift.adopt_zone(event.recurrence))
        elif event.series_id not in series_ids:
            yield _copy_single_event(event, shift)


def _copy_single_event(event: Event, shift: DateShift) -> Event:
    start_at = shift.shift_instant(event.start_at, all_day=event.all_day)
    end_at = shift.shift_instant(event.end_at, all_day=event.all_day)
    # A series has one duration. A clock change can also put a moved end before its start.
    if event.recurrence or end_at <= start_at:
        end_at = start_at + (event.end_at - event.start_at)
    copy = Event(
        start_at=start_at, end_at=end_at, all_day=event.all_day, **event.get_values(DETAIL_FIELDS)
    )
    normalize_schedule(copy)
    return copy


def _copy_series(series: Event, overrides: list[Event], shift: DateShift) -> Iterator[Event]:
    """An override whose date has no occurrence after the move becomes a single event."""
    rule_shift = RuleShift(build_series(series), shift.offset)
    copy = _copy_single_event(series, shift)
    copy.recurrence = {"rule": format_rule(rule_shift.shift_rule()), "timeZone": shift.zone.key}
    copy.wall_clock = rule_shift.series.wall_clock
    if not series.all_day:
        first_date = shift.get_date(copy.start_at, all_day=False)
        copy.start_at = datetime.combine(first_date, copy.wall_clock, shift.zone).astimezone(UTC)
        copy.end_at = copy.start_at + (series.end_at - series.start_at)
    dates = {day: new for day in series.excluded_dates if (new := rule_shift.shift_date(day))}
    copy.excluded_dates = sorted(dates.values())
    try:
        normalize_schedule(copy)
    except InvalidFieldError:
        # A rule that kept its days has none before its end, such as weekdays moved to a weekend.
        copy, dates = _copy_single_event(series, shift), {}
    yield copy

    for override in overrides:
        day = override.occurrence_date
        if day not in dates:
            yield _copy_single_event(override, shift)
            continue
        override_copy = _copy_single_event(override, replace(shift, offset=dates[day] - day))
        override_copy.series, override_copy.occurrence_date = copy, dates[day]
        override_copy.owns_card = False
        yield override_copy
