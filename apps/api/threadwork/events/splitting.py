"""Splits a series in two, for "this and following", and joins the parts again for an undo."""

from copy import copy
from dataclasses import replace
from datetime import date
from typing import Any

from threadwork.core.recurrence.rules import format_rule, parse_rule
from threadwork.events.models import DETAIL_FIELDS, SCHEDULE_FIELDS, Event
from threadwork.events.notifications import redirect_notifications
from threadwork.events.occurrences import build_series, find_rule_occurrence, get_rule_occurrence
from threadwork.events.overrides import build_row
from threadwork.events.schedule import normalize_schedule
from threadwork.sessions.edit_conflicts import Values
from threadwork.sessions.writes import SessionWrite


def split_series(write: SessionWrite, series: Event, day: date) -> Event:
    """End `series` before `day`, and return a new series from `day` on.

    The caller must publish the new series, or move it to the trash.
    """
    later_part = _divide_series(series, day)
    # Not `write.save_item`, so that its activity starts with the change instead of a creation.
    later_part.save(force_insert=True)
    write.save_item(series)
    overrides = Event.with_trash.filter(series=series, occurrence_date__gte=day)
    write.update_items(overrides, series=later_part)
    redirect_notifications(series, later_part, occurrence_date__gte=day)
    return later_part


def divide_count(changes: Values, later_part: Event) -> dict[str, Any]:
    """In a new rule that keeps the COUNT of the unsplit series, count only what remains of it."""
    recurrence = changes.get("recurrence")
    if not (recurrence and later_part.recurrence and later_part.unsplit_recurrence):
        return dict(changes)
    rule = parse_rule(recurrence["rule"])
    if not rule.count or rule.count != parse_rule(later_part.unsplit_recurrence["rule"]).count:
        return dict(changes)
    rule = replace(rule, count=build_series(later_part).rule.count or rule.count)
    return {**changes, "recurrence": {**recurrence, "rule": format_rule(rule)}}


def rejoin_series(write: SessionWrite, later_part: Event) -> None:
    """Reverse `split_series`, unless the earlier part was changed or deleted since."""
    series = (
        Event.objects.filter(id=later_part.split_from_id).first()
        if later_part.split_from_id
        else None
    )
    if series is None or not _is_unchanged_split(series, later_part):
        return
    series.recurrence = later_part.unsplit_recurrence
    series.excluded_dates = [*series.excluded_dates, *later_part.excluded_dates]
    normalize_schedule(series)
    write.save_item(series)
    write.update_items(Event.with_trash.filter(series=later_part), series=series)
    redirect_notifications(later_part, series)
    write.delete_item(later_part)


def _divide_series(series: Event, day: date) -> Event:
    """Truncate `series` in memory, and return its unsaved later part."""
    occurrence = get_rule_occurrence(series, day)
    earlier_rule, later_rule = build_series(series).split_rule(occurrence.start_at)
    recurrence = dict(series.recurrence or {})

    later_part = build_row(occurrence)
    later_part.recurrence = {**recurrence, "rule": later_rule}
    later_part.wall_clock = build_series(series).wall_clock
    later_part.excluded_dates = [other for other in series.excluded_dates if other >= day]
    later_part.split_from_id, later_part.split_date = series.id, day
    later_part.unsplit_recurrence = recurrence
    normalize_schedule(later_part)

    series.recurrence = {**recurrence, "rule": earlier_rule}
    series.excluded_dates = [other for other in series.excluded_dates if other < day]
    normalize_schedule(series)
    return later_part


def _is_unchanged_split(series: Event, later_part: Event) -> bool:
    """Whether splitting the joined series would give the same two parts."""
    joined, day = copy(series), later_part.split_date
    joined.recurrence = later_part.unsplit_recurrence
    occurrence = find_rule_occurrence(joined, day) if day else None
    if day is None or occurrence is None or occurrence.start_at == series.start_at:
        return False
    fields = (*DETAIL_FIELDS, *SCHEDULE_FIELDS, "recurrence")
    expected_values = _divide_series(joined, day).get_values(fields)
    return joined.recurrence == series.recurrence and expected_values == later_part.get_values(
        fields
    )
