"""Versions of the events that have no revision, from which a client detects that it missed one."""

from django.db.models import Sum

from threadwork.accounts.models import User
from threadwork.core.models import EventCount
from threadwork.core.realtime import COUNTED_EVENTS

_COUNTS = EventCount.objects.values_list("event").annotate(Sum("count"))


def get_event_versions(user: User) -> dict[str, str]:
    counts = dict(_COUNTS.filter(user_id=user.id))
    return {event: str(counts.get(event, 0)) for event in COUNTED_EVENTS}
