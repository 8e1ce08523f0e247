from copy import copy
from dataclasses import replace
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.chat.cards import post_card, rename_card
from threadwork.chat.notifications import notify_posted
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError
from threadwork.events.models import DETAIL_FIELDS, SCHEDULE_FIELDS, Event, EventScope
from threadwork.events.notifications import (
    notify_change,
    notify_invited,
    withdraw_outdated_notifications,
)
from threadwork.events.occurrences import build_series, find_occurrence, get_first_date
from threadwork.events.overrides import create_override
from threadwork.events.schedule import normalize_schedule, validate_schedule
from threadwork.events.series_edits import edit_series
from threadwork.events.splitting import divide_count, split_series
from threadwork.events.targets import SeriesTarget, resolve_target
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item, lock_session


def create_event(
    *,
    user: User,
    session_id: UUID,
    title: str,
    start_at: datetime,
    end_at: datetime,
    event_id: UUID | None = None,
    **fields: Any,
) -> Event:
    """`fields` are the optional fields of `EventFieldsSerializer`."""
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Event, event_id):
            return existing
        write.require_full_session()
        event = Event(
            id=event_id or uuid4(),
            creator=user,
            title=title,
            start_at=start_at,
            end_at=end_at,
            **fields,
        )
        write.require_user_levels("attendeeIds", event.attendee_ids)
        if event.recurrence:
            _check_series_count(write)
        normalize_schedule(event)
        card = post_card(write, event, preview=title)
        notify_posted(write, [card], notified_ids=notify_invited(write, event, event.attendee_ids))
        return event


def update_event(
    *,
    user: User,
    event_id: UUID,
    scope: str | None = None,
    occurrence_date: date | None = None,
    previous: Values | None = None,
    **changes: Any,
) -> Event:
    """Apply `changes`, and validate them together with the fields that they omit.

    Returns the row that was written: the event, an override, or the later part of a split.
    """
    if "recurrence" in changes and changes["recurrence"] is None:
        # The first attempt of this request may have merged the override `event_id` into its series.
        merged_events = Event.objects.filter(merged_override_id=event_id)
        event_id = merged_events.values_list("id", flat=True).first() or event_id
    with lock_item(user, Event, event_id, Level.EDIT) as (write, event):
        target = resolve_target(event, scope=scope, day=occurrence_date)
        write.require_user_levels("attendeeIds", changes.get("attendee_ids", []))
        if isinstance(target, Event):
            check_edit_conflicts(target, changes, previous)
            return _update_row(write, target, changes)

        if target.series.id not in (event.id, event.series_id):
            # The client has not seen the split, which may be this request's first attempt.
            changes = divide_count(changes, target.series)
        changes = _omit_unchanged_recurrence(changes, target.series)
        # Moving the first occurrence onto a later one postpones the series, and is no retry.
        is_first = (occurrence_date or target.date) == get_first_date(target.series)
        if target.scope == EventScope.ALL and not is_first:
            target = _find_moved_target(target, changes) or target
        check_edit_conflicts(target.occurrence.to_event(), changes, previous)
        if target.scope == EventScope.THIS:
            return _update_occurrence(write, target, changes)
        return _update_series(write, target, changes)


def _update_row(write: SessionWrite, event: Event, changes: Values) -> Event:
    if not _has_changes(event, changes):
        return event
    previous = copy(event)
    event.set_values(dict(changes))
    if event.recurrence:
        _check_series_count(write)
    normalize_schedule(event)
    write.save_item(event)
    _announce_change(write, previous=previous, event=event)
    return event


def _update_occurrence(write: SessionWrite, target: SeriesTarget, changes: Values) -> Event:
    if "recurrence" in changes:
        message = "Change the repeat for this and the following dates, or for all."
        raise InvalidFieldError("recurrence", message)
    if not _has_changes(target.occurrence.to_event(), changes):
        return target.occurrence.event
    override = target.override or create_override(write, target.series, target.date)
    return _update_row(write, override, changes)


def _update_series(write: SessionWrite, target: SeriesTarget, changes: Values) -> Event:
    series, shown = target.series, target.occurrence.to_event()
    edited = copy(shown)
    edited.set_values(dict(changes))
    validate_schedule(start_at=edited.start_at, end_at=edited.end_at, all_day=edited.all_day)
    details = {field: changes[field] for field in DETAIL_FIELDS if field in changes}
    if not (
        "recurrence" in changes or _has_changes(shown, changes) or _has_changes(series, details)
    ):
        return series

    if target.scope == EventScope.FOLLOWING and target.date > get_first_date(series):
        _check_series_count(write)
        series = split_series(write, series, target.date)
        changes = divide_count(changes, series)
    previous = copy(series)
    edit_series(write, series, day=target.date, shown=shown, changes=changes)
    if target.override and (override := Event.objects.filter(id=target.override.id).first()):
        # The user edited this override, so the changes also replace the values that it has set.
        override.set_values(details)
        if edited.get_values(SCHEDULE_FIELDS) != shown.get_values(SCHEDULE_FIELDS):
            override.set_values(edited.get_values(SCHEDULE_FIELDS))
        normalize_schedule(override)
        write.save_item(override)
    _announce_change(write, previous=previous, event=series)
    return series


def _omit_unchanged_recurrence(changes: Values, series: Event) -> dict[str, Any]:
    return {
        field: value
        for field, value in changes.items()
        if field != "recurrence" or value != series.recurrence
    }


def _find_moved_target(target: SeriesTarget, changes: Values) -> SeriesTarget | None:
    """The occurrence that already has the requested times, as it has when a move is retried."""
    series, start_at = target.series, changes.get("start_at")
    if start_at is None or target.override:
        return None
    day = build_series(series).get_local_date(start_at)
    found = find_occurrence(series, day)
    if found is None or (found.start_at, found.end_at) != (
        start_at,
        changes.get("end_at", found.end_at),
    ):
        return None
    return replace(target, occurrence=found, date=day)


def _has_changes(event: Event, changes: Values) -> bool:
    return any(getattr(event, field) != value for field, value in changes.items())


def _announce_change(write: SessionWrite, *, previous: Event, event: Event) -> None:
    if event.owns_card and event.title != previous.title:
        rename_card(write, message_id=event.message_id, preview=event.title)
    withdraw_outdated_notifications(event)
    notify_change(write, previous=previous, event=event)


def _check_series_count(write: SessionWrite) -> None:
    series = Event.objects.filter(session=write.session, recurrence__isnull=False)
    if series.count() >= limits.SESSION_REPEATING_EVENTS:
        message = f"A session can have at most {limits.SESSION_REPEATING_EVENTS} repeating events."
        raise InvalidFieldError("recurrence", message)
