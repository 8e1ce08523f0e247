"""Digests that a client compares with its own copy. The app's twin is `fingerprints.ts`."""

from collections.abc import Sequence
from dataclasses import dataclass
from zlib import crc32

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, FilteredRelation, OuterRef, Q, TextField
from django.db.models.functions import Cast, JSONArray

from threadwork.accounts.models import User
from threadwork.chat.models import UnreadMention
from threadwork.core import limits
from threadwork.core.expressions import SubqueryCount
from threadwork.notifications.models import Notification, get_notify_level
from threadwork.notifications.selectors import filter_listed
from threadwork.sessions.models import SessionAccess
from threadwork.sessions.serializers import LEVEL_NAMES

FEED_DIGEST_ENTRY_COUNT = 20

# Built once, because every phone repeats the check and building takes longer than the query.
_SESSION_ROWS = SessionAccess.objects.annotate(
    marker=FilteredRelation(
        "session__read_markers", condition=Q(session__read_markers__user=F("user"))
    ),
    preference=FilteredRelation(
        "session__preferences", condition=Q(session__preferences__user=F("user"))
    ),
    text_id=Cast("session_id", TextField()),
    mention_count=SubqueryCount(
        UnreadMention.objects.filter(session=OuterRef("session"), user=OuterRef("user")).values(
            "sequence"
        )
    ),
).values_list(
    "text_id",
    "session__type",
    "session__revision",
    "level",
    "marker__sequence",
    "marker__version",
    "mention_count",
    "preference__notify",
    "preference__pinned",
    named=True,
)
_FEED = filter_listed(
    Notification.objects.filter(user=OuterRef("id")),
    reachable_ids=SessionAccess.objects.filter(user=OuterRef(OuterRef("id"))).values("session"),
)
_FEED_ENTRIES = _FEED.order_by("-created_at", "-id").values_list(JSONArray("id", "ref_id", "read"))
_FEED_ROWS = User.objects.values_list(
    SubqueryCount(_FEED.filter(read=False).values("id")),
    ArraySubquery(_FEED_ENTRIES[:FEED_DIGEST_ENTRY_COUNT]),
)


@dataclass
class Bucket:
    index: int
    fingerprints: list[str]


def list_changed_buckets(*, user: User, digests: Sequence[int] = (0,)) -> list[Bucket]:
    """`digests` has one value for each bucket. The default is that of a client with no session."""
    buckets = [Bucket(index, []) for index in range(len(digests))]
    for session_id, fingerprint in sorted(_get_fingerprints(user).items()):
        buckets[crc32(session_id.encode()) % len(buckets)].fingerprints.append(fingerprint)
    return [
        bucket
        for bucket, digest in zip(buckets, digests, strict=True)
        if crc32(",".join(bucket.fingerprints).encode()) != digest
    ]


def get_feed_digest(user: User) -> int:
    """Covers the unread count and the newest entries, so it needs no write for each recipient."""
    [(unread_count, entries)] = _FEED_ROWS.filter(id=user.id)
    fingerprints = sorted(
        f"{entry_id}:{ref_id or ''}:{int(is_read)}" for entry_id, ref_id, is_read in entries
    )
    return crc32(",".join([str(unread_count), *fingerprints]).encode())


def _get_fingerprints(user: User) -> dict[str, str]:
    """By session id: the revision, and the fields of `user` that change without a revision."""
    return {
        row.text_id: (
            f"{row.text_id}:{row.session__revision}:{LEVEL_NAMES[row.level - 1]}"
            f":{row.marker__sequence or 0}:{row.marker__version or 0}"
            f":{min(row.mention_count, limits.UNREAD_MENTIONS)}"
            f":{get_notify_level(row.session__type, row.preference__notify)}"
            f":{int(bool(row.preference__pinned))}"
        )
        for row in _SESSION_ROWS.filter(user=user)
    }
