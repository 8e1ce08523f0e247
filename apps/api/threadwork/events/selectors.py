import heapq
from collections.abc import Iterator
from datetime import date, datetime
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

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
from threadwork.events.occurrences import Occurrence, get_first_occurrence, iterate_occurrences
from threadwork.events.serializers import EventSerializer
from threadwork.events.targets import locate_next_occurrence, locate_occurrence
from threadwork.sessions.access import get_item, list_unarchived_session_ids, require_access

_ORDERING = ["start_at", "id"]


class _Position(NamedTuple):
    start_at: datetime
    id: UUID


def list_events(
    *,
    user: User,
    session_id: UUID,
    ends_after: datetime | None = None,
    starts_before: datetime | None = None,
    limit: int = 200,
    cursor: str | None = None,
) -> Page[Occurrence]:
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
) -> Page[Occurrence]:
    events = Event.objects.filter(session__in=list_unarchived_session_ids(user))
    return _paginate_occurrences(events, ends_after, starts_before, limit, cursor)


def get_event_occurrence(
    *, user: User, event_id: UUID, occurrence_date: date | None = None
) -> Occurrence:
    event = get_item(user, Event.objects.all(), event_id)
    if occurrence_date is None:
        occurrence = locate_next_occurrence(event)
    else:
        occurrence = locate_occurrence(event, occurrence_date)
    if occurrence is None:
        raise NotFoundError()
    return occurrence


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
) -> Page[Occurrence]:
    """Merge a page of the stored rows with the series, which are expanded only up to `limit`."""
    events = filter_by_range(events, ends_after=ends_after, starts_before=starts_before)
    stored_rows = select_rows(events.filter(recurrence__isnull=True), EventSerializer)
    stored_page = paginate_queryset(stored_rows, ordering=_ORDERING, limit=limit, cursor=cursor)

    position = _decode_position(cursor) if cursor else None
    sources = [
        _iterate_series_occurrences(series, ends_after, starts_before, position)
        for series in events.filter(recurrence__isnull=False)
    ]
    sources.append(map(get_first_occurrence, stored_page.results))
    merged = heapq.merge(*sources, key=lambda row: (row.start_at, row.event.id))
    occurrences = list(islice(merged, limit + 1))
    if len(occurrences) <= limit and stored_page.next_cursor is None:
        return Page(occurrences)
    last = occurrences[limit - 1]
    return Page(
        occurrences[:limit], encode_cursor(_Position(last.start_at, last.event.id), _ORDERING)
    )


def _decode_position(cursor: str) -> _Position:
    try:
        start_text, id_text = decode_cursor(cursor)
        return _Position(datetime.fromisoformat(start_text).astimezone(), UUID(id_text))
    except (ValueError, OverflowError) as error:
        raise InvalidCursorError() from error


def _iterate_series_occurrences(
    series: Event,
    ends_after: datetime | None,
    starts_before: datetime | None,
    position: _Position | None,
) -> Iterator[Occurrence]:
    """The occurrences in the range that follow `position`."""
    if starts_before is None:
        # The pages of an endless series would never end.
        occurrences: Iterator[Occurrence] = islice(
            iterate_occurrences(series, ends_after=ends_after), 1
        )
    else:
        if position and position.start_at > series.start_at:
            # Skips the earlier pages without expanding them.
            ends_after = max(position.start_at, ends_after or position.start_at)
        occurrences = iterate_occurrences(
            series, ends_after=ends_after, starts_before=starts_before
        )
    for occurrence in occurrences:
        if position is None or (occurrence.start_at, series.id) > position:
            yield occurrence
