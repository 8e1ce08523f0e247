"""Versions of the events that have no revision, from which a client detects that it missed one."""

from django.db.models import Sum

from threadwork.accounts.models import User
from threadwork.core.models import EventCount
from threadwork.core.realtime import COUNTED_EVENTS


def get_event_versions(user: User) -> dict[str, str]:
    rows = EventCount.objects.filter(user_id=user.id).values_list("event").annotate(Sum("count"))
    counts = dict(rows)
    return {event: str(counts.get(event, 0)) for event in COUNTED_EVENTS}
