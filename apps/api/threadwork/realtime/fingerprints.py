"""Digests that a client compares with its own copy. The app's twin is `fingerprints.ts`."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import starmap
from typing import NamedTuple
from zlib import crc32

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.sql import fetch_rows
from threadwork.notifications.models import get_notify_level
from threadwork.sessions.serializers import LEVEL_NAMES

FEED_DIGEST_ENTRY_COUNT = 20

# `feed` has the rows of `list_notifications`.
_FEED_SQL = """
    WITH feed AS NOT MATERIALIZED (
        SELECT id, ref_id, read, created_at FROM notifications_notification
        WHERE user_id = %(user_id)s AND NOT is_suspended AND (
            kind = 'access_denied'
            OR session_id IN (SELECT session_id FROM session_access WHERE user_id = %(user_id)s)
        )
    )
    SELECT id, ref_id, read, (SELECT count(*) FROM feed WHERE NOT read)
    FROM feed ORDER BY created_at DESC, id DESC LIMIT %(entry_count)s
"""
_SESSIONS_SQL = """
    SELECT session.id::text, session.type, session.revision, access.level,
        marker.sequence, marker.version, preference.notify, preference.pinned,
        (
            SELECT count(*) FROM chat_unreadmention
            WHERE session_id = session.id AND user_id = access.user_id
        )
    FROM session_access AS access
    LEFT JOIN chat_readmarker AS marker USING (session_id, user_id)
    LEFT JOIN notifications_sessionpreference AS preference USING (session_id, user_id)
    JOIN work_sessions_session AS session ON session.id = access.session_id
    WHERE access.user_id = %(user_id)s
"""


class _SessionRow(NamedTuple):
    id: str
    type: str
    revision: int
    level: int
    read_sequence: int | None
    read_version: int | None
    notify: str | None
    pinned: bool | None
    mention_count: int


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
    rows = fetch_rows(_FEED_SQL, user_id=user.id, entry_count=FEED_DIGEST_ENTRY_COUNT)
    fingerprints = sorted(f"{key}:{ref_id or ''}:{int(read)}" for key, ref_id, read, _ in rows)
    unread_count = rows[0][-1] if rows else 0
    return crc32(",".join([str(unread_count), *fingerprints]).encode())


def _get_fingerprints(user: User) -> dict[str, str]:
    """By session id: the revision, and the fields of `user` that change without a revision."""
    return {
        row.id: (
            f"{row.id}:{row.revision}:{LEVEL_NAMES[row.level - 1]}"
            f":{row.read_sequence or 0}:{row.read_version or 0}"
            f":{min(row.mention_count, limits.UNREAD_MENTIONS)}"
            f":{get_notify_level(row.type, row.notify)}"
            f":{int(bool(row.pinned))}"
        )
        for row in starmap(_SessionRow, fetch_rows(_SESSIONS_SQL, user_id=user.id))
    }
