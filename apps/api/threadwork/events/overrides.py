"""Overrides: the rows of the occurrences that were edited or deleted individually."""

from dataclasses import replace
from datetime import date, timedelta

from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import bulk_update_searchable
from threadwork.events.models import DETAIL_FIELDS, SCHEDULE_FIELDS, Event
from threadwork.events.notifications import redirect_notifications
from threadwork.events.occurrences import (
    Occurrence,
    build_series,
    find_rule_occurrence,
    get_rule_occurrence,
    iterate_starts,
)
from threadwork.events.schedule import normalize_schedule
from threadwork.sessions.writes import SessionWrite

_INHERITED_FIELDS = (*DETAIL_FIELDS, *SCHEDULE_FIELDS)
_MAX_SEARCH_DAYS = 183
# `bulk_update` takes time quadratic in the size of a batch.
_TRASHED_BATCH_SIZE = 100


def build_row(occurrence: Occurrence) -> Event:
    """An unsaved event with the values of `occurrence`."""
    source = occurrence.to_event()
    return Event(
        session_id=source.session_id,
        creator_id=source.creator_id,
        message_id=source.message_id,
        owns_card=False,
        **source.get_values(_INHERITED_FIELDS),
    )


def create_override(write: SessionWrite, series: Event, day: date) -> Event:
    """Give the occurrence on `day` a row. The caller must publish it, or move it to the trash."""
    if len(series.excluded_dates) >= limits.EVENT_EXCEPTIONS:
        raise ApplicationError(
            f"At most {limits.EVENT_EXCEPTIONS:,} dates of one repeat can be changed separately. "
            "Change this and the following dates instead.",
            code="limit_reached",
        )
    override = build_row(get_rule_occurrence(series, day))
    override.series, override.occurrence_date = series, day
    # Not `write.save_item`, so that its activity starts with the change instead of a creation.
    override.save(force_insert=True)
    series.excluded_dates = sorted([*series.excluded_dates, day])
    write.save_item(series)
    redirect_notifications(series, override, occurrence_date=day)
    return override


def map_excluded_dates(
    previous: Event, series: Event, *, edited_date: date, day_shift: timedelta
) -> dict[date, date]:
    """The date in `series` of each excluded date of `previous` that still has an occurrence.

    The edit moved the occurrence on `edited_date` by `day_shift`.
    """
    if series.recurrence is None:
        return {}
    dates = {day: day for day in previous.excluded_dates if find_rule_occurrence(series, day)}
    moved_date = edited_date + day_shift
    is_moved_date_free = moved_date not in dates and find_rule_occurrence(series, moved_date)
    if edited_date in previous.excluded_dates and is_moved_date_free:
        dates[edited_date] = moved_date
    used_dates = set(dates.values())
    for day in previous.excluded_dates:
        if day not in dates:
            candidates = _list_added_dates(previous, series, day, day_shift)
            if new_date := next((other for other in candidates if other not in used_dates), None):
                dates[day] = new_date
                used_dates.add(new_date)
    return dates


def _list_added_dates(
    previous: Event, series: Event, day: date, day_shift: timedelta
) -> list[date]:
    """Dates that only `series` has, within half an interval of the moved `day`; nearest first."""
    old_series, new_series = build_series(previous), build_series(series)
    endless = replace(old_series, rule=replace(old_series.rule, count=None, until=None))
    start_at = next(iterate_starts(old_series, day, day), None)
    if start_at is None:
        return []
    interval = (endless.get_next_occurrence(start_at) or start_at) - start_at
    radius = timedelta(days=min(interval.days // 2 + 1, _MAX_SEARCH_DAYS))
    center = day + day_shift
    old_dates, new_dates = (
        {part.get_local_date(at) for at in iterate_starts(part, center - radius, center + radius)}
        for part in (old_series, new_series)
    )
    return sorted(new_dates - old_dates, key=lambda candidate: (abs(candidate - center), candidate))


def update_overrides(
    write: SessionWrite, *, previous: Event, series: Event, dates: dict[date, date]
) -> None:
    """Pass a change of the series on to each field that an override has not changed itself.

    `dates` is the result of `map_excluded_dates`. An override without a new date becomes a single
    event, unless it holds no change.
    """
    changed_rows, redundant_ids = [], []
    overrides = Event.with_trash.filter(series=series).exclude(trash_entry__is_erasing=True)
    for override in overrides:
        day = get_override_date(override)
        old_values = get_rule_occurrence(previous, day).to_event()
        stored_values = override.get_values(_INHERITED_FIELDS)
        if day in dates:
            _inherit_changes(override, old_values, get_rule_occurrence(series, dates[day]))
            override.occurrence_date = dates[day]
        elif override.trash_entry_id or stored_values != old_values.get_values(_INHERITED_FIELDS):
            override.series = override.occurrence_date = None
        else:
            redundant_ids.append(override.id)
        if (
            override.occurrence_date != day
            or override.get_values(_INHERITED_FIELDS) != stored_values
        ):
            changed_rows.append(override)
    _save_overrides(write, changed_rows)
    if redundant_ids:
        write.delete_items(Event.objects.filter(IsAnyOf("id", redundant_ids)))


def get_override_date(override: Event) -> date:
    if override.occurrence_date is None:
        raise TypeError(f"The event with id={override.id} has no occurrence_date")
    return override.occurrence_date


def _inherit_changes(override: Event, old_values: Event, occurrence: Occurrence) -> None:
    new_values = occurrence.to_event()
    for fields in (SCHEDULE_FIELDS, *((field,) for field in DETAIL_FIELDS)):
        if override.get_values(fields) == old_values.get_values(fields):
            override.set_values(new_values.get_values(fields))


def _save_overrides(write: SessionWrite, overrides: list[Event]) -> None:
    for override in overrides:
        normalize_schedule(override)
    write.save_items([override for override in overrides if not override.trash_entry_id])
    # Not published: these are deleted until they are restored.
    bulk_update_searchable(
        Event.with_trash,
        [override for override in overrides if override.trash_entry_id],
        [*_INHERITED_FIELDS, "series", "occurrence_date"],
        batch_size=_TRASHED_BATCH_SIZE,
    )
