"""Resolves an event id, a date and a scope to the rows that a request concerns."""

from collections import deque
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from django.db.models import Q, QuerySet
from django.utils import timezone

from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.events.models import Event, EventScope
from threadwork.events.occurrences import (
    Occurrence,
    find_next_occurrence,
    find_occurrence,
    get_first_occurrence,
    iterate_occurrences,
)


@dataclass(frozen=True)
class SeriesTarget:
    """The occurrence that the user acted on. Its row is `series` or one of its overrides."""

    series: Event
    occurrence: Occurrence
    date: date
    scope: str

    @property
    def override(self) -> Event | None:
        return self.occurrence.event if self.occurrence.event.series_id else None


def resolve_target(event: Event, *, scope: str | None, day: date | None) -> Event | SeriesTarget:
    """Return an `Event` if the target is a single event. Raise 404 if the occurrence is gone."""
    if scope is None:
        scope = EventScope.ALL if event.recurrence and day is None else EventScope.THIS
    if event.recurrence and day is None and scope != EventScope.ALL:
        raise InvalidFieldError("occurrenceDate", "Choose the date that this applies to.")

    occurrence = locate_occurrence(event, day) if day else get_first_occurrence(event)
    if occurrence is None and scope == EventScope.ALL:
        # The date is gone after a move of the series, which may be this request's first attempt.
        occurrence = locate_next_occurrence(event)
    if occurrence is None:
        raise NotFoundError()
    if occurrence.date is None:
        return occurrence.event
    series = occurrence.event.series or occurrence.event
    return SeriesTarget(series, occurrence, occurrence.date, scope)


def locate_occurrence(event: Event, day: date) -> Occurrence | None:
    """The occurrence on `day`, in `event`, its override for that date, or a later split part."""
    while True:
        if event.series_id or (event.recurrence is None and _may_start_on(event, day)):
            return get_first_occurrence(event)
        if day in event.excluded_dates:
            override = Event.objects.filter(series=event, occurrence_date=day).first()
            return get_first_occurrence(override) if override else None
        if event.recurrence and (occurrence := find_occurrence(event, day)):
            return occurrence
        later_parts = Event.objects.filter(split_from=event, split_date__lte=day)
        later_part = later_parts.order_by("-split_date", "-created_at").first()
        if later_part is None:
            return None
        if later_part.split_date == day:
            # The edit that made the split may have moved this occurrence to another date.
            day = get_first_occurrence(later_part).date or later_part.start_at.date()
        event = later_part


def _may_start_on(event: Event, day: date) -> bool:
    """Whether a single event, which has no time zone, starts on `day` in some zone."""
    return abs((event.start_at.date() - day).days) <= 1


def locate_next_occurrence(event: Event) -> Occurrence | None:
    """The next occurrence of `event`, else that of the parts split from it, else its last."""
    if event.recurrence is None:
        return get_first_occurrence(event)
    own_rows = list(list_with_overrides(event))
    related_rows = Event.objects.filter(message=event.message_id)
    return (
        _find_upcoming_occurrence(own_rows)
        or _find_upcoming_occurrence(related_rows)
        or _find_last_occurrence(own_rows)
    )


def list_with_overrides(event: Event) -> QuerySet[Event]:
    return Event.objects.filter(Q(id=event.id) | Q(series=event))


def _find_upcoming_occurrence(events: Iterable[Event]) -> Occurrence | None:
    now = timezone.now()
    occurrences = filter(None, (find_next_occurrence(event, now) for event in events))
    return min(occurrences, key=lambda occurrence: occurrence.start_at, default=None)


def _find_last_occurrence(events: Iterable[Event]) -> Occurrence | None:
    """Call only for `events` that have ended."""
    occurrences = [last for event in events for last in deque(iterate_occurrences(event), maxlen=1)]
    return max(occurrences, key=lambda occurrence: occurrence.start_at, default=None)
