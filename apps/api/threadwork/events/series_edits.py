"""Applies the edit of one occurrence to its whole series."""

from copy import copy
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence.series import resolve_wall_clock
from threadwork.events.models import DETAIL_FIELDS, SCHEDULE_FIELDS, Event
from threadwork.events.notifications import redirect_notifications
from threadwork.events.occurrences import find_rule_occurrence, get_first_date
from threadwork.events.overrides import map_excluded_dates, update_overrides
from threadwork.events.schedule import normalize_schedule
from threadwork.sessions.edit_conflicts import Values
from threadwork.sessions.writes import SessionWrite


def edit_series(
    write: SessionWrite, series: Event, *, day: date, shown: Event, changes: Values
) -> None:
    """`shown` holds the values of the occurrence on `day`, to which `changes` refer."""
    previous, edited = copy(series), copy(shown)
    edited.set_values(dict(changes))
    series.set_values({field: changes[field] for field in changes.keys() - set(SCHEDULE_FIELDS)})

    day_shift = timedelta()
    if series.recurrence is None:
        # The occurrence that the user edited is the one that remains.
        series.set_values(edited.get_values((*DETAIL_FIELDS, *SCHEDULE_FIELDS)))
    elif edited.get_values(SCHEDULE_FIELDS) != shown.get_values(SCHEDULE_FIELDS):
        day_shift = _move_series(series, previous=previous, day=day, shown=shown, edited=edited)
    normalize_schedule(series)
    has_same_rule = series.recurrence == previous.recurrence
    if day_shift and has_same_rule and not find_rule_occurrence(series, day + day_shift):
        raise InvalidFieldError("recurrence", "The repeat doesn't include that day. Change it too.")

    dates = map_excluded_dates(previous, series, edited_date=day, day_shift=day_shift)
    series.excluded_dates = sorted(dates.values())
    if shown.series_id and series.recurrence is None:
        series.merged_override_id = shown.id
        redirect_notifications(shown, series)
        write.delete_item(shown)
    write.save_item(series)
    update_overrides(write, previous=previous, series=series, dates=dates)


def _move_series(
    series: Event, *, previous: Event, day: date, shown: Event, edited: Event
) -> timedelta:
    """Give `series` the time of day and duration of `edited`. Returns the days that it moved by."""
    edited_start = _get_local_start(edited, series)
    day_shift = edited_start.date() - _get_local_start(shown, previous).date()
    first_date = get_first_date(previous)
    # Shifting onto a date of the same rule would only drop the first occurrences, on each retry.
    if (
        day != first_date
        and series.recurrence == previous.recurrence
        and find_rule_occurrence(previous, day + day_shift)
    ):
        day_shift = timedelta()
    series.wall_clock = resolve_wall_clock(edited_start, previous.wall_clock)
    start_at = datetime.combine(first_date + day_shift, series.wall_clock, edited_start.tzinfo)
    series.start_at = start_at.replace(fold=edited_start.fold).astimezone(UTC)
    series.end_at = series.start_at + (edited.end_at - edited.start_at)
    series.all_day = edited.all_day
    return day_shift


def _get_local_start(event: Event, series: Event) -> datetime:
    if event.all_day or series.recurrence is None:
        return event.start_at.astimezone(UTC)
    return event.start_at.astimezone(ZoneInfo(series.recurrence["timeZone"]))
