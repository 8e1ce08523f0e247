"""Moves the dates of tasks and events by whole days, at the same wall-clock time."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence.series import Recurrence
from threadwork.duplication.content import SessionContent
from threadwork.events.occurrences import find_next_occurrence


@dataclass(frozen=True)
class DateShift:
    offset: timedelta
    # The zone whose wall-clock times are kept.
    zone: ZoneInfo

    def adopt_zone(self, recurrence: Recurrence | None) -> Self:
        """The shift for an item with `recurrence`, which has its own zone."""
        return replace(self, zone=ZoneInfo(recurrence["timeZone"])) if recurrence else self

    def get_date(self, instant: datetime, *, all_day: bool) -> date:
        return instant.astimezone(UTC if all_day else self.zone).date()

    def shift_instant(self, instant: datetime, *, all_day: bool) -> datetime:
        # Arithmetic on a datetime with a zone keeps its wall-clock time.
        shifted = (instant.astimezone(UTC if all_day else self.zone) + self.offset).astimezone(UTC)
        _require_supported_year(shifted)
        return shifted


def create_shift(content: SessionContent, *, start_date: date, zone: ZoneInfo) -> DateShift:
    """The shift that puts the earliest date of `content` on `start_date`."""
    _require_supported_year(start_date)
    shift = DateShift(timedelta(), zone)
    dates = [
        shift.adopt_zone(task.recurrence).get_date(task.due_at, all_day=task.due_all_day)
        for task in content.tasks
        if task.due_at
    ]
    dates += [
        shift.adopt_zone(event.recurrence).get_date(occurrence.start_at, all_day=event.all_day)
        for event in content.events
        if (occurrence := find_next_occurrence(event, None))
    ]
    return replace(shift, offset=start_date - min(dates, default=start_date))


def _require_supported_year(day: date) -> None:
    if not limits.MIN_YEAR <= day.year <= limits.MAX_YEAR:
        message = (
            f"Choose a start that keeps every date between {limits.MIN_YEAR} and {limits.MAX_YEAR}."
        )
        raise InvalidFieldError("startDate", message)
