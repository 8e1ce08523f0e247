"""Sessions with the per-user fields of `SessionSerializer`, in a constant number of statements."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, FilteredRelation, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from threadwork.accounts.models import User
from threadwork.chat.models import Message, UnreadMention
from threadwork.chat.selectors import load_message_rows
from threadwork.chat.unread_counts import filter_unread
from threadwork.core import limits
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf, SubqueryCount
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.notifications.models import get_notify_level
from threadwork.sessions.direct_names import load_direct_names
from threadwork.sessions.models import Label, Session
from threadwork.sessions.serializers import LabelSerializer

# Has an attribute for the source of each field of `SessionSerializer`.
Summary = SimpleNamespace

_COLUMNS = [
    "id",
    "account_id",
    "owner_id",
    "name",
    "description",
    "type",
    "status",
    "archived",
    "revision",
    "updated_at",
    "created_at",
    "task_count",
    "completed_task_count",
    "people_count",
]


@dataclass(kw_only=True)
class SessionPage(Page[Summary]):
    users: QuerySet[User]


def list_sessions(
    *,
    user: User,
    limit: int = limits.SESSION_PAGE,
    cursor: str | None = None,
    archived: bool | None = None,
    status: str | None = None,
    session_type: str | None = None,
    label_id: UUID | None = None,
    ids: list[UUID] | None = None,
) -> SessionPage:
    filters = {
        "archived": archived,
        "status": status,
        "type": session_type,
        "session_labels__label": label_id,
    }
    sessions = _list_summaries(user).filter(
        **{lookup: value for lookup, value in filters.items() if value is not None}
    )
    if ids is not None:
        sessions = sessions.filter(IsAnyOf("id", ids))
    page = paginate_queryset(sessions, ordering=["id"], limit=limit, cursor=cursor)
    summaries = _create_summaries(page.results)
    last_messages = [summary.last_message for summary in summaries if summary.last_message]
    user_ids = {
        user_id for message in last_messages for user_id in (message.author_id, *message.mentions)
    }
    user_ids.update(summary.direct_user_id for summary in summaries if summary.direct_user_id)
    users = User.objects.filter(IsAnyOf("id", user_ids))
    return SessionPage(summaries, page.next_cursor, users=users)


def get_session_summary(*, user: User, session_id: UUID) -> Summary:
    rows = list(_list_summaries(user).filter(id=session_id))
    if not rows:
        raise NotFoundError()
    return _create_summaries(rows)[0]


def _list_summaries(user: User) -> QuerySet[Any, Any]:
    return _build_summary_queryset().filter(viewer_id=user.id)


@cache
def _build_summary_queryset() -> QuerySet[Any, Any]:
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
    return sessions.annotate(**annotations).values_list(*_COLUMNS, *annotations, named=True)


def _create_summaries(rows: list[Any]) -> list[Summary]:
    session_ids = [row.id for row in rows]
    labels = _load_labels(session_ids)
    messages = load_message_rows([row.last_message_id for row in rows if row.last_message_id])
    direct_names = load_direct_names([row.direct_user_id for row in rows if row.direct_user_id])

    summaries: list[Any] = [Summary(**row._asdict()) for row in rows]
    for summary in summaries:
        summary.labels = labels.get(summary.id, [])
        summary.last_message = messages.get(summary.last_message_id)
        summary.notify = get_notify_level(summary.type, summary.chosen_notify)
        if summary.is_marked_unread:
            summary.unread_count = max(summary.unread_count, 1)
        if summary.direct_user_id:
            summary.name = direct_names[summary.direct_user_id]
    return summaries


def _load_labels(session_ids: list[UUID]) -> dict[UUID, list[Any]]:
    """Rows by session id, sorted by name. A label is read once, however many sessions have it."""
    labels = Label.objects.filter(IsAnyOf("session_labels__session", session_ids))
    labels = labels.annotate(session_ids=ArrayAgg("session_labels__session")).order_by("name")
    labels_by_session = defaultdict(list)
    for label in select_rows(labels, LabelSerializer, "session_ids"):
        for session_id in label.session_ids:
            labels_by_session[session_id].append(label)
    return labels_by_session
