"""The rules for an event's start, end and repeat."""

from datetime import UTC, datetime, time

from django.utils import timezone

from threadwork.core.errors import InvalidFieldError
from threadwork.events.models import Event
from threadwork.events.occurrences import build_series


def validate_schedule(*, start_at: datetime, end_at: datetime, all_day: bool) -> None:
    for field, value in (("startAt", start_at), ("endAt", end_at)):
        # Rounding would guess the sender's time zone, and could move the event by a day.
        if all_day and value.astimezone(UTC).time() != time.min:
            message = "An all-day event starts and ends at midnight UTC."
            raise InvalidFieldError(field, message)
    if end_at <= start_at:
        raise InvalidFieldError("endAt", "The end must be after the start.")


def normalize_schedule(event: Event) -> None:
    """Call before each save: validate, start a series on its rule, and set the derived columns."""
    validate_schedule(start_at=event.start_at, end_at=event.end_at, all_day=event.all_day)
    event.reminder_check_at = None if event.reminder_minutes is None else timezone.now()
    event.last_end_at = None
    if event.recurrence is None:
        event.excluded_dates = []
        return
    duration = event.end_at - event.start_at
    series = build_series(event)
    event.start_at, event.wall_clock = series.validate(), series.wall_clock
    event.end_at = event.start_at + duration
    if last_start_at := build_series(event).get_end_bound():
        event.last_end_at = last_start_at + duration
