"""Versions of the events that have no revision, from which a client detects that it missed one."""

from django.db.models import Sum, TextField, Value
from django.db.models.functions import Cast, Extract

from threadwork.accounts.models import User
from threadwork.core.models import EventCount
from threadwork.core.realtime import COUNTED_EVENTS


def get_event_versions(user: User) -> dict[str, str]:
    counts = (
        EventCount.objects.filter(user_id=user.id)
        .values("event")
        .annotate(version=Cast(Sum("count"), TextField()))
        .values_list("event", "version")
    )
    # A count would add a row for each recipient of a message. `notification:new` and
    # `notification:renew` both leave an unread entry with a new `created_at`, and so a new sum.
    unread_checksum = (
        user.notifications.filter(read=False)
        .values(event=Value("notification:new"))
        .annotate(version=Cast(Sum(Extract("created_at", "epoch")), TextField()))
        .values_list("event", "version")
    )
    versions = dict.fromkeys([*COUNTED_EVENTS, "notification:new"], "0")
    rows = counts.union(unread_checksum, all=True)
    versions.update((event, version) for event, version in rows if version)
    return {**versions, "notification:renew": versions["notification:new"]}
