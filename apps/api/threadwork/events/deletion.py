from datetime import date
from itertools import islice
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityAction
from threadwork.chat.cards import detach_card, reattach_card
from threadwork.events.attendees import drop_attendees
from threadwork.events.models import Event, EventScope
from threadwork.events.notifications import notify_deletion, notify_restoration
from threadwork.events.occurrences import iterate_occurrences
from threadwork.events.overrides import create_override
from threadwork.events.schedule import normalize_schedule
from threadwork.events.splitting import rejoin_series, split_series
from threadwork.events.targets import SeriesTarget, list_with_overrides, resolve_target
from threadwork.notifications.models import EventChange
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_contents, trash_item, untrash_contents, untrash_item


def delete_event(
    *, user: User, event_id: UUID, scope: str | None = None, occurrence_date: date | None = None
) -> Tombstone:
    """Returns the tombstone of the row whose id restores everything that was deleted."""
    with lock_item(user, Event, event_id, Level.EDIT) as (write, event):
        target = resolve_target(event, scope=scope, day=occurrence_date)
        if isinstance(target, Event):
            return _trash_event(write, target, title=target.title)
        if target.scope == EventScope.ALL or not _has_remaining_occurrence(target):
            return _trash_event(write, target.series, title=target.series.title)

        series, day = target.series, target.date
        date_text = f"{day.day} {day:%b %Y}"
        if target.scope == EventScope.THIS:
            override = target.override or create_override(write, series, day)
            return _trash_event(write, override, title=f"{override.title} ({date_text})")
        later_part = split_series(write, series, day)
        # The entry is that of an override, which keeps its id when a restore rejoins the series.
        existing = Event.objects.filter(series=later_part, occurrence_date=day).first()
        override = existing or create_override(write, later_part, day)
        title = f"{series.title} (from {date_text})"
        return _trash_event(write, override, title=title, later_part=later_part)


def restore_event(write: SessionWrite, entry: TrashEntry) -> None:
    write.require_full_session()
    event = untrash_item(Event, entry)
    contents = Event.with_trash.filter(trash_entry=entry)
    later_part_id = contents.filter(recurrence__isnull=False).values_list("id", flat=True).first()
    row_ids = [event.id, *contents.values_list("id", flat=True)]
    untrash_contents(write, contents)

    if event.series is None or event.series.trash_entry_id:
        event.series = event.occurrence_date = None
    normalize_schedule(event)
    write.save_item(event)
    write.record_activity([event], ActivityAction.RESTORED)
    drop_attendees(write)
    if event.owns_card:
        reattach_card(write, event.message, item_id=event.id, preview=event.title)
    notify_restoration(write, event, row_ids=row_ids)
    if later_part_id:
        rejoin_series(write, Event.objects.get(id=later_part_id))


def _trash_event(
    write: SessionWrite, event: Event, *, title: str, later_part: Event | None = None
) -> Tombstone:
    """Move `event` to the trash, with its overrides, or with `later_part` and its overrides."""
    rows = list_with_overrides(later_part or event)
    change = EventChange.ENDED if later_part else EventChange.DELETED
    notify_deletion(write, event, rows=list(rows), change=change)
    if event.owns_card:
        detach_card(write, message_id=event.message_id)
    tombstone = trash_item(write, event, title=title)
    if event.trash_entry_id:
        trash_contents(write, rows.all(), event.trash_entry_id)
    return tombstone


def _has_remaining_occurrence(target: SeriesTarget) -> bool:
    """Whether the series has an occurrence outside the scope of `target`."""
    overrides = Event.objects.filter(series=target.series)
    first_dates = [
        *(occurrence.date for occurrence in islice(iterate_occurrences(target.series), 2)),
        *overrides.order_by("occurrence_date").values_list("occurrence_date", flat=True)[:2],
    ]
    if target.scope == EventScope.THIS:
        return any(day != target.date for day in first_dates)
    return any(day is not None and day < target.date for day in first_dates)
