from datetime import datetime
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.pagination import Page, paginate
from threadwork.events.models import Event
from threadwork.sessions.access import get_session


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
