from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, time, timedelta

from django.utils import timezone

from threadwork.accounts.models import Account, Team, User
from threadwork.sessions.models import Session

# Fixed at import, because the clock is moved while steps run.
SEEDED_AT = timezone.now()


@dataclass
class Studio:
    """The seeded rows that steps refer to, by key: users["ana"], sessions["launch"]."""

    account: Account
    users: dict[str, User]
    teams: dict[str, Team]
    sessions: dict[str, Session] = field(default_factory=dict)


@dataclass
class Step:
    """`run` is called with the clock set to `run_at`."""

    run_at: datetime
    run: Callable[[], object]


def get_past_time(days_ago: int, clock_time: str) -> datetime:
    """`clock_time` ("09:30") in UTC. Use `get_recent_time` for today."""
    day = SEEDED_AT.date() - timedelta(days=days_ago)
    return datetime.combine(day, time.fromisoformat(clock_time), UTC)


def get_recent_time(minutes_ago: int) -> datetime:
    return SEEDED_AT - timedelta(minutes=minutes_ago)
