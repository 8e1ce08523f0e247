"""The rules for an event's start and end."""

from datetime import UTC, datetime, time

from threadwork.core.errors import InvalidFieldError


def validate_schedule(*, start_at: datetime, end_at: datetime, all_day: bool) -> None:
    for field, value in (("startAt", start_at), ("endAt", end_at)):
        # Rounding would guess the sender's time zone, and could move the event by a day.
        if all_day and value.astimezone(UTC).time() != time.min:
            message = "An all-day event starts and ends at midnight UTC."
            raise InvalidFieldError(field, message)
    if end_at <= start_at:
        raise InvalidFieldError("endAt", "The end must be after the start.")
