import heapq
from collections.abc import Iterator
from datetime import date, datetime
from itertools import islice
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.core.pagination import (
    LARGE_PAGE_SIZE,
    InvalidCursorError,
    Page,
    decode_cursor,
    encode_cursor,
    paginate_queryset,
)
from threadwork.core.rows import select_rows
from threadwork.events.models import Event
from threadwork.events.occurrences import Occurrence, iterate_occurrences
from threadwork.events.serializers import EventOccurrenceSerializer
from threadwork.events.targets import locate_next_occurrence, locate_occurrence
from threadwork.sessions.access import get_item, list_unarchived_session_ids, require_access

_ORDERING = ["start_at", "id"]


def list_events(
    *,
    user: User,
    session_id: UUID,
    ends_after: datetime | None = None,
    starts_before: datetime | None = None,
    limit: int = 200,
    cursor: str | None = None,
) -> Page[Any]:
    """List the occurrences that overlap the range, earliest start first."""
    require_access(user, session_id)
    events = Event.objects.filter(session=session_id)
    return _paginate_occurrences(events, ends_after, starts_before, limit, cursor)


def list_my_events(
    *,
    user: User,
    ends_after: datetime,
    starts_before: datetime,
    limit: int = LARGE_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Any]:
    events = Event.objects.filter(session__in=list_unarchived_session_ids(user))
    return _paginate_occurrences(events, ends_after, starts_before, limit, cursor)


def get_event_occurrence(
    *, user: User, event_id: UUID, occurrence_date: date | None = None
) -> SimpleNamespace:
    event = get_item(user, Event.objects.all(), event_id)
    if occurrence_date is None:
        occurrence = locate_next_occurrence(event)
    else:
        occurrence = locate_occurrence(event, occurrence_date)
    if occurrence is None:
        raise NotFoundError()
    return _build_row(occurrence)


def filter_by_range(
    events: QuerySet[Event], *, ends_after: datetime | None, starts_before: datetime | None
) -> QuerySet[Event]:
    """The rows that may have an occurrence in the range."""
    if ends_after is not None:
        is_series_running = Q(last_end_at=None) | Q(last_end_at__gt=ends_after)
        events = events.filter(
            Q(end_at__gt=ends_after) | Q(is_series_running, recurrence__isnull=False)
        )
    return events if starts_before is None else events.filter(start_at__lt=starts_before)


def _paginate_occurrences(
    events: QuerySet[Event],
    ends_after: datetime | None,
    starts_before: datetime | None,
    limit: int,
    cursor: str | None,
) -> Page[Any]:
    """Merge a page of the stored rows with the series, which are expanded only up to `limit`."""
    events = filter_by_range(events, ends_after=ends_after, starts_before=starts_before)
    stored = events.filter(recurrence__isnull=True).annotate(
        first_start_at=F("start_at"), first_end_at=F("end_at")
    )
    stored_rows = select_rows(stored, EventOccurrenceSerializer)
    stored_page = paginate_queryset(stored_rows, ordering=_ORDERING, limit=limit, cursor=cursor)

    position = _decode_position(cursor) if cursor else None
    series_rows = [
        _iterate_series_rows(series, ends_after, starts_before, position)
        for series in events.filter(recurrence__isnull=False)
    ]
    merged = heapq.merge(stored_page.results, *series_rows, key=lambda row: (row.start_at, row.id))
    rows = list(islice(merged, limit + 1))
    if len(rows) <= limit and stored_page.next_cursor is None:
        return Page(rows)
    return Page(rows[:limit], encode_cursor(rows[limit - 1], _ORDERING))


def _decode_position(cursor: str) -> tuple[datetime, UUID]:
    try:
        start_text, id_text = decode_cursor(cursor)
        return datetime.fromisoformat(start_text).astimezone(), UUID(id_text)
    except (ValueError, OverflowError) as error:
        raise InvalidCursorError() from error


def _iterate_series_rows(
    series: Event,
    ends_after: datetime | None,
    starts_before: datetime | None,
    position: tuple[datetime, UUID] | None,
) -> Iterator[Any]:
    """The occurrences in the range that follow `position`."""
    if starts_before is None:
        # The pages of an endless series would never end.
        occurrences: Iterator[Occurrence] = islice(
            iterate_occurrences(series, ends_after=ends_after), 1
        )
    else:
        if position and position[0] > series.start_at:
            # Skips the earlier pages without expanding them.
            ends_after = max(position[0], ends_after or position[0])
        occurrences = iterate_occurrences(
            series, ends_after=ends_after, starts_before=starts_before
        )
    for occurrence in occurrences:
        if position is None or (occurrence.start_at, series.id) > position:
            yield _build_row(occurrence)


def _build_row(occurrence: Occurrence) -> SimpleNamespace:
    """The source of `EventOccurrenceSerializer`."""
    event = occurrence.event
    row = SimpleNamespace(**vars(event), first_start_at=event.start_at, first_end_at=event.end_at)
    row.start_at, row.end_at = occurrence.start_at, occurrence.end_at
    row.occurrence_date = occurrence.date
    return row
