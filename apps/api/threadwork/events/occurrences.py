"""The occurrences of one event row. These functions run no statements."""

from collections.abc import Iterator
from copy import copy
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from threadwork.core.recurrence.series import Series
from threadwork.events.models import Event

_END_OF_TIME = datetime.max.replace(tzinfo=UTC)


class Occurrence(NamedTuple):
    event: Event
    # None for a single event.
    date: date | None
    start_at: datetime
    end_at: datetime

    def to_event(self) -> Event:
        """A copy of `event` with the times of this occurrence. Never save it."""
        event = copy(self.event)
        event.start_at, event.end_at = self.start_at, self.end_at
        return event


def build_series(event: Event) -> Series:
    if event.recurrence is None:
        raise TypeError(f"The event with id={event.id} has no recurrence")
    return Series.from_recurrence(
        event.recurrence,
        start_at=event.start_at,
        all_day=event.all_day,
        wall_clock=event.wall_clock,
    )


def get_first_date(series: Event) -> date:
    return build_series(series).get_local_date(series.start_at)


def get_first_occurrence(event: Event) -> Occurrence:
    """The stored times of `event`, even if their date is excluded."""
    day = get_first_date(event) if event.recurrence else event.occurrence_date
    return Occurrence(event, day, event.start_at, event.end_at)


def iterate_occurrences(
    event: Event, *, ends_after: datetime | None = None, starts_before: datetime | None = None
) -> Iterator[Occurrence]:
    """Those that overlap the range, in order, without the excluded dates of a series."""
    starts_before = starts_before or _END_OF_TIME
    is_first_included = ends_after is None or ends_after < event.end_at
    if event.recurrence is None:
        if is_first_included and event.start_at < starts_before:
            yield get_first_occurrence(event)
        return
    series, duration = build_series(event), event.end_at - event.start_at
    starts_from = event.start_at
    if ends_after is not None and not is_first_included:
        starts_from = ends_after - duration + timedelta.resolution
    excluded_dates = set(event.excluded_dates)
    for start_at in series.iterate_occurrences(starts_from, starts_before):
        day = series.get_local_date(start_at)
        if day not in excluded_dates:
            yield Occurrence(event, day, start_at, start_at + duration)


def iterate_starts(series: Series, first: date, last: date) -> Iterator[datetime]:
    """The starts that the rule gives from the local date `first` to `last`, inclusive."""
    start, end = (
        datetime.combine(day, time.min, series.zone).astimezone(UTC)
        for day in (first, last + timedelta(days=1))
    )
    return series.iterate_occurrences(start, end)


def find_rule_occurrence(series: Event, day: date) -> Occurrence | None:
    """The occurrence that the rule gives on `day`, even if that date is excluded."""
    start_at = next(iterate_starts(build_series(series), day, day), None)
    if start_at is None:
        return None
    return Occurrence(series, day, start_at, start_at + (series.end_at - series.start_at))


def get_rule_occurrence(series: Event, day: date) -> Occurrence:
    occurrence = find_rule_occurrence(series, day)
    if occurrence is None:
        raise LookupError(f"The series with id={series.id} has no occurrence on day={day}")
    return occurrence


def find_occurrence(event: Event, day: date | None) -> Occurrence | None:
    """The occurrence of a series on `day`, or the only occurrence of any other row."""
    if event.recurrence is None:
        return get_first_occurrence(event)
    if day is None or day in event.excluded_dates:
        return None
    return find_rule_occurrence(event, day)


def find_next_occurrence(event: Event, now: datetime | None) -> Occurrence | None:
    """The first occurrence that has not ended at `now`."""
    return next(iterate_occurrences(event, ends_after=now), None)
