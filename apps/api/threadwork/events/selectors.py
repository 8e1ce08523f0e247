from datetime import datetime
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.pagination import LARGE_PAGE_SIZE, Page, paginate
from threadwork.events.models import Event
from threadwork.sessions.access import get_session, list_unarchived_session_ids


def list_events(
    *,
    user: User,
    session_id: UUID,
    ends_after: datetime | None = None,
    starts_before: datetime | None = None,
    limit: int = 200,
    cursor: str | None = None,
) -> Page[Event]:
    """List the events that overlap the range, earliest start first."""
    events = Event.objects.filter(session=get_session(user, session_id))
    if ends_after is not None:
        events = events.filter(end_at__gt=ends_after)
    if starts_before is not None:
        events = events.filter(start_at__lt=starts_before)
    return paginate(events, ordering=["start_at", "id"], limit=limit, cursor=cursor)


def list_my_events(
    *,
    user: User,
    ends_after: datetime,
    starts_before: datetime,
    limit: int = LARGE_PAGE_SIZE,
    cursor: str | None = None,
) -> Page[Event]:
    events = Event.objects.filter(
        end_at__gt=ends_after,
        start_at__lt=starts_before,
        session__in=list_unarchived_session_ids(user),
    )
    return paginate(events, ordering=["start_at", "id"], limit=limit, cursor=cursor)
