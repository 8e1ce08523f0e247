"""Sessions as `SessionSerializer` declares them, in a constant number of statements.

Every request authorizes the viewer and reads their part. `shared_summaries.py` has the rest.
"""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, FilteredRelation, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from threadwork.accounts.models import User
from threadwork.chat.models import Message, UnreadMention
from threadwork.chat.unread_counts import filter_unread
from threadwork.core import limits
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf, SubqueryCount
from threadwork.core.json import extend_json_object
from threadwork.core.pagination import paginate_queryset
from threadwork.core.rows import select_rows, serialize_rows
from threadwork.core.serializers import Payload, serialize_output
from threadwork.notifications.models import get_notify_level
from threadwork.sessions.direct_names import load_direct_names
from threadwork.sessions.models import Label, Session
from threadwork.sessions.serializers import (
    LabelSerializer,
    SessionPageSerializer,
    ViewerSummarySerializer,
)
from threadwork.sessions.shared_summaries import SharedSummary, attach_shared_summaries

_VIEWER_SERIALIZER = ViewerSummarySerializer()
_LABEL_SERIALIZER = LabelSerializer()
_LABEL_ROWS = select_rows(Label.objects.order_by("name"), LabelSerializer)
# The columns that `UserSerializer` reads.
_USERS = User.objects.only("display_name", "avatar", "avatar_version")


def render_sessions(
    *,
    user: User,
    limit: int = limits.SESSION_PAGE,
    cursor: str | None = None,
    archived: bool | None = None,
    status: str | None = None,
    session_type: str | None = None,
    label_id: UUID | None = None,
    ids: list[UUID] | None = None,
) -> Payload:
    """The payload of `SessionPageSerializer`."""
    filters = {
        "archived": archived,
        "status": status,
        "type": session_type,
        "session_labels__label": label_id,
    }
    rows = _build_viewer_queryset().filter(
        viewer_id=user.id,
        **{lookup: value for lookup, value in filters.items() if value is not None},
    )
    if ids is not None:
        rows = rows.filter(IsAnyOf("id", ids))
    page = paginate_queryset(rows, ordering=["id"], limit=limit, cursor=cursor)
    summaries = attach_shared_summaries(page.results)

    named_ids = {user_id for _, shared in summaries for user_id in shared.user_ids}
    direct_user_ids = [row.direct_user_id for row in page.results if row.direct_user_id]
    fields = {
        "results": _render_summaries(summaries),
        "next_cursor": page.next_cursor,
        "users": _USERS.filter(IsAnyOf("id", [*map(UUID, named_ids), *direct_user_ids])),
    }
    return serialize_output(SessionPageSerializer, fields)


def render_session(*, user: User, session_id: UUID) -> orjson.Fragment:
    """The JSON of `SessionSerializer`."""
    rows = list(_build_viewer_queryset().filter(viewer_id=user.id, id=session_id))
    summaries = attach_shared_summaries(rows)
    if not summaries:
        raise NotFoundError()
    return _render_summaries(summaries)[0]


@cache
def _build_viewer_queryset() -> QuerySet[Any, Any]:
    """One row per session and user with access, whose id is `viewer_id`.

    Cached, because building the subqueries takes longer than running them for one session. Like a
    view's `queryset` attribute, it is built once, so the current time must be the database's `Now`.
    """
    viewer_id = OuterRef("viewer_id")
    messages = Message.objects.filter(session=OuterRef("id"))
    unread = filter_unread(messages, user_id=viewer_id, read_sequence=OuterRef("read_sequence"))
    mentions = UnreadMention.objects.filter(session=OuterRef("id"), user=viewer_id)
    mentions = mentions.order_by("-sequence")[: limits.UNREAD_MENTIONS]
    sessions = Session.objects.alias(viewer_id=F("access__user")).alias(
        marker=FilteredRelation("read_markers", condition=Q(read_markers__user=F("viewer_id"))),
        preference=FilteredRelation("preferences", condition=Q(preferences__user=F("viewer_id"))),
    )
    annotations: dict[str, Any] = {
        "level": F("access__level"),
        "direct_user_id": Case(When(peer=F("viewer_id"), then="owner"), default="peer"),
        "read_sequence": Coalesce("marker__sequence", 0),
        "read_version": Coalesce("marker__version", 0),
        "is_marked_unread": F("marker__is_marked_unread"),
        "unread_count": SubqueryCount(unread.values("sequence")[: limits.UNREAD_COUNT]),
        "unread_mention_sequences": ArraySubquery(mentions.values("sequence")),
        "last_message_id": Subquery(
            messages.filter(sequence=OuterRef("last_sequence")).values("id")
        ),
        "chosen_notify": F("preference__notify"),
        "pinned": Coalesce("preference__pinned", False),
    }
    columns = ["id", "revision", "name", "type", *annotations]
    return sessions.annotate(**annotations).values_list(*columns, named=True)


def _render_summaries(summaries: Sequence[tuple[Any, SharedSummary]]) -> list[orjson.Fragment]:
    """Add the viewer's fields and the labels to the result of `attach_shared_summaries`."""
    rows = [row for row, _ in summaries]
    direct_names = load_direct_names([row.direct_user_id for row in rows if row.direct_user_id])
    labels = _load_labels([shared.label_ids for _, shared in summaries])

    fragments = []
    viewer_payloads = serialize_rows(rows, _VIEWER_SERIALIZER)
    for index, (row, shared) in enumerate(summaries):
        payload = viewer_payloads[index]
        payload["labels"] = labels[index]
        payload["notify"] = get_notify_level(row.type, row.chosen_notify)
        if row.is_marked_unread:
            payload["unreadCount"] = max(row.unread_count, 1)
        if row.direct_user_id:
            payload["name"] = direct_names[row.direct_user_id]
        fragments.append(extend_json_object(shared.content, payload))
    return fragments


def _load_labels(id_lists: Sequence[list[str]]) -> list[list[Payload]]:
    """The labels of each of `id_lists`, sorted by name. A label is serialized once."""
    indexes_by_id = defaultdict(list)
    for index, label_ids in enumerate(id_lists):
        for label_id in label_ids:
            indexes_by_id[label_id].append(index)

    label_lists: list[list[Payload]] = [[] for _ in id_lists]
    if indexes_by_id:
        rows = _LABEL_ROWS.filter(IsAnyOf("id", map(UUID, indexes_by_id)))
        for label in serialize_rows(rows, _LABEL_SERIALIZER):
            for index in indexes_by_id[label["id"].hex]:
                label_lists[index].append(label)
    return label_lists
