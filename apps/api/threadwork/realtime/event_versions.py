"""Versions of the events that have no revision, from which a client detects that it missed one."""

from threadwork.accounts.models import User
from threadwork.core.realtime import COUNTED_EVENTS
from threadwork.core.sql import fetch_rows

_COUNTS_SQL = """
    SELECT event, sum(count) FROM core_eventcount WHERE user_id = %(user_id)s GROUP BY event
"""


def get_event_versions(user: User) -> dict[str, str]:
    counts = dict(fetch_rows(_COUNTS_SQL, user_id=user.id))
    return {event: str(counts.get(event, 0)) for event in COUNTED_EVENTS}
