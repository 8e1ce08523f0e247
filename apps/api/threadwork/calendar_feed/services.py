import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.calendar_feed.models import CalendarFeed
from threadwork.core.errors import NotFoundError

FEED_PATH = "calendar.ics"


@dataclass
class NewCalendarFeed:
    url: str
    created_at: datetime


@transaction.atomic
def create_feed(*, user: User) -> NewCalendarFeed:
    """Replace the user's feed address. The result holds the only copy of the secret."""
    lock_user(user.id)
    secret = secrets.token_urlsafe(32)
    feed = CalendarFeed(user=user, digest=_hash_secret(secret))
    feed.save()
    return NewCalendarFeed(f"{settings.PUBLIC_URL}/{FEED_PATH}?secret={secret}", feed.created_at)


def delete_feed(*, user: User) -> None:
    CalendarFeed.objects.filter(user=user).delete()


def get_feed_status(*, user: User) -> dict[str, datetime | None]:
    feed = CalendarFeed.objects.filter(user=user).first()
    return {
        "created_at": feed.created_at if feed else None,
        "last_fetched_at": feed.last_fetched_at if feed else None,
    }


def authenticate_feed(secret: str) -> CalendarFeed:
    """Raise 404, not 401, which would make a calendar ask for a password."""
    feeds = CalendarFeed.objects.filter(digest=_hash_secret(secret), user__is_active=True)
    feed = feeds.select_related("user").first()
    if feed is None:
        raise NotFoundError("This calendar link was replaced or turned off.")
    return feed


def record_fetch(feed: CalendarFeed) -> None:
    CalendarFeed.objects.filter(digest=feed.digest).update(last_fetched_at=timezone.now())


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
