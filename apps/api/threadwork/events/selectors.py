from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.core.pagination import LARGE_PAGE_SIZE, Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.events.models import Event
from threadwork.events.serializers import EventSerializer
from threadwork.sessions.access import list_unarchived_session_ids, require_access


def list_events(
    *,
    user: User,
    session_id: UUID,
    ends_after: datetime | None = None,
    starts_before: datetime | None = None,
    limit: int = 200,
    cursor: str | None = None,
) -> Page[Any]:
    """List the events that overlap the range, earliest start first."""
    require_access(user, session_id)
    events = Event.objects.filter(session=session_id)
    if ends_after is not None:
        events = events.filter(end_at__gt=ends_after)
    if starts_before is not None:
        events = events.filter(start_at__lt=starts_before)
    return _paginate_events(events, limit, cursor)


def list_my_events(
    *,
    user: User,
    ends_after: datetime,
    starts_before: datetime,
    limit: int = LARGE_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Any]:
    events = Event.objects.filter(
        end_at__gt=ends_after,
        start_at__lt=starts_before,
        session__in=list_unarchived_session_ids(user),
    )
    return _paginate_events(events, limit, cursor)


def _paginate_events(events: QuerySet[Event], limit: int, cursor: str | None) -> Page[Any]:
    rows = select_rows(events, EventSerializer)
    return paginate_queryset(rows, ordering=["start_at", "id"], limit=limit, cursor=cursor)
