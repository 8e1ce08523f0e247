"""The part of a session's JSON that is the same for every viewer, cached under its revision.

Nothing invalidates an entry, as in `core/page_cache.py`. Users and labels can change without
the session's revision, so an entry holds only their ids.
"""

from collections.abc import Sequence
from types import SimpleNamespace
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from django.contrib.postgres.expressions import ArraySubquery
from django.core.cache import caches
from django.db.models import OuterRef

from threadwork.chat.selectors import load_message_rows
from threadwork.core.expressions import IsAnyOf
from threadwork.core.rows import serialize_rows
from threadwork.sessions.models import Session, SessionLabel
from threadwork.sessions.serializers import SharedSummarySerializer

# With MAX_ENTRIES in settings.CACHES, this bounds the cached JSON at 32 MB.
MAX_SUMMARY_BYTES = 8 * 1024

_SERIALIZER = SharedSummarySerializer()
# Includes the trash, because a session can be trashed after it was authorized.
_SESSION_COLUMNS = Session.with_trash.values(
    "id",
    "account_id",
    "owner_id",
    "description",
    "type",
    "status",
    "archived",
    "updated_at",
    "created_at",
    "task_count",
    "completed_task_count",
    "people_count",
    label_ids=ArraySubquery(SessionLabel.objects.filter(session=OuterRef("id")).values("label")),
)


class SharedSummary(NamedTuple):
    """Ids are hexadecimal strings, which unpickle several times faster than UUIDs."""

    # The JSON of `SharedSummarySerializer`.
    content: bytes
    label_ids: list[str]
    # The last message's author and mentions.
    user_ids: list[str]


def attach_shared_summaries(rows: Sequence[Any]) -> list[tuple[Any, SharedSummary]]:
    """Pair each of `rows` with its summary. Omits a session that was erased since it was read.

    Each row has the `id`, `revision` and `last_message_id` of an authorized session.
    """
    cache = caches["summaries"]
    rows_by_key = {f"{row.id.hex}:{row.revision}": row for row in rows}
    summaries = cache.get_many(rows_by_key)
    missing_keys = {row.id: key for key, row in rows_by_key.items() if key not in summaries}
    if missing_keys:
        missing_rows = [rows_by_key[key] for key in missing_keys.values()]
        for session_id, summary in _build_summaries(missing_rows).items():
            key = missing_keys[session_id]
            summaries[key] = summary
            if len(summary.content) <= MAX_SUMMARY_BYTES:
                cache.set(key, summary)
    return [(row, summaries[key]) for key, row in rows_by_key.items() if key in summaries]


def _build_summaries(rows: Sequence[Any]) -> dict[UUID, SharedSummary]:
    rows_by_id = {row.id: row for row in rows}
    messages = load_message_rows([row.last_message_id for row in rows if row.last_message_id])
    sessions = []
    for columns in _SESSION_COLUMNS.filter(IsAnyOf("id", rows_by_id)):
        # A client counts the messages after `revision` as unread, so these two fields must be from
        # the statement that counted. The others may be newer.
        row = rows_by_id[columns["id"]]
        last_message = messages.get(row.last_message_id)
        sessions.append(
            SimpleNamespace(**columns, revision=row.revision, last_message=last_message)
        )

    return {
        session.id: SharedSummary(
            content=orjson.dumps(payload),
            label_ids=[label_id.hex for label_id in session.label_ids],
            user_ids=_list_named_user_ids(session.last_message),
        )
        for session, payload in zip(sessions, serialize_rows(sessions, _SERIALIZER), strict=True)
    }


def _list_named_user_ids(message: Any) -> list[str]:
    return [user_id.hex for user_id in (message.author_id, *message.mentions)] if message else []
