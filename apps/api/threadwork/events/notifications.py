"""The users whom a change to an event concerns, and the notifications that it outdates."""

from collections.abc import Collection, Iterable
from datetime import date
from functools import cache
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import SCHEDULE_FIELDS, Event
from threadwork.events.occurrences import find_next_occurrence, find_occurrence
from threadwork.events.reminders import build_reminder_key, list_audience_ids
from threadwork.events.targets import list_with_overrides
from threadwork.notifications.delivery import (
    create_notifications,
    delete_notifications,
    set_notifications_suspended,
    withdraw_notifications,
)
from threadwork.notifications.models import (
    DELETION_OUTCOMES,
    EventChange,
    Notification,
    RefKind,
)
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.writes import SessionWrite


def notify_invited(write: SessionWrite, event: Event, user_ids: Iterable[UUID]) -> set[UUID]:
    return _notify_users(write, event, Kind.EVENT_INVITED, user_ids)


def notify_change(write: SessionWrite, *, previous: Event, event: Event) -> None:
    """Invite the new attendees, and tell the others of a new time, repeat or location."""
    invited_ids = notify_invited(write, event, set(event.attendee_ids) - set(previous.attendee_ids))
    change = _classify_change(previous, event)
    if change and _has_future_occurrence([previous, event]):
        user_ids = list_audience_ids(write, event) - invited_ids
        # The new entry shows the current time and location, so it replaces an earlier one.
        withdraw_notifications(_list_notifications([event.id]).filter(outcome=change))
        _notify_users(write, event, Kind.EVENT_CHANGED, user_ids, change)


def withdraw_outdated_notifications(event: Event) -> None:
    """Call after a change to `event`, which may have changed its overrides too."""
    rows = {row.id: row for row in list_with_overrides(event)}

    @cache
    def find_reminder_key(event_id: UUID, day: date | None) -> str | None:
        occurrence = find_occurrence(rows[event_id], day)
        has_reminder = rows[event_id].reminder_minutes is not None
        return build_reminder_key(occurrence) if occurrence and has_reminder else None

    def is_outdated(entry: Notification, row: Event) -> bool:
        needs_attendance = bool(row.attendee_ids) or entry.kind == Kind.EVENT_INVITED
        if needs_attendance and entry.user_id not in row.attendee_ids:
            return True
        if entry.kind == Kind.EVENT_SOON:
            return entry.reminder_key != find_reminder_key(row.id, entry.occurrence_date)
        return False

    entries = list(_list_notifications(rows).filter(read=False))
    outdated_ids = [
        entry.id for entry in entries if entry.ref_id and is_outdated(entry, rows[entry.ref_id])
    ]
    if outdated_ids:
        withdraw_notifications(Notification.objects.filter(IsAnyOf("id", outdated_ids)))
    # The remaining entries show the event's new title, time and location.
    publish_feed_update(user_ids={entry.user_id for entry in entries})


def notify_deletion(
    write: SessionWrite, event: Event, *, rows: Collection[Event], change: EventChange
) -> None:
    """`rows` are all that the deletion moves to the trash, including `event`."""
    set_notifications_suspended(_list_notifications([row.id for row in rows]), is_suspended=True)
    if _has_future_occurrence(rows):
        user_ids = set().union(*(list_audience_ids(write, row) for row in rows))
        _notify_users(write, event, Kind.EVENT_CHANGED, user_ids, change)


def notify_restoration(write: SessionWrite, event: Event, *, row_ids: Collection[UUID]) -> None:
    """Replace the entries that report the deletion with those that it suspended for `row_ids`.

    A user who read the deletion's entry, or got its email, is notified of the restore.
    """
    entries = _list_notifications([event.id])
    deletions = entries.filter(outcome__in=DELETION_OUTCOMES)
    delivered = deletions.filter(Q(read=True) | Q(emailed_at__isnull=False))
    user_ids = list(delivered.values_list("user_id", flat=True))
    delete_notifications(deletions)
    withdraw_notifications(entries.filter(IsAnyOf("user", user_ids), outcome=EventChange.RESTORED))
    set_notifications_suspended(_list_notifications(row_ids), is_suspended=False)
    # A trashed override inherits the changes of its series.
    withdraw_outdated_notifications(event)
    _notify_users(write, event, Kind.EVENT_CHANGED, user_ids, EventChange.RESTORED)


def redirect_notifications(source: Event, target: Event, **filters: date) -> None:
    """Call when the occurrences that match `filters` move from the row `source` to `target`."""
    _list_notifications([source.id]).filter(**filters).update(ref_id=target.id)


def _classify_change(previous: Event, event: Event) -> EventChange | None:
    fields = (*SCHEDULE_FIELDS, "recurrence")
    if previous.get_values(fields) != event.get_values(fields):
        return EventChange.RESCHEDULED
    return EventChange.RELOCATED if previous.location != event.location else None


def _has_future_occurrence(events: Iterable[Event]) -> bool:
    now = timezone.now()
    return any(find_next_occurrence(event, now) for event in events)


def _list_notifications(event_ids: Iterable[UUID]) -> QuerySet[Notification]:
    return Notification.objects.filter(IsAnyOf("ref_id", event_ids), ref_kind=RefKind.EVENT)


def _notify_users(
    write: SessionWrite, event: Event, kind: Kind, user_ids: Iterable[UUID], outcome: str = ""
) -> set[UUID]:
    return create_notifications(
        write,
        kind=kind,
        user_ids=user_ids,
        ref_kind=RefKind.EVENT,
        ref_id=event.id,
        outcome=outcome,
        occurrence_date=event.occurrence_date,
    )
