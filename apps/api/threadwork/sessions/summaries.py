"""Sessions with the per-user fields of `SessionSerializer`, in a constant number of statements."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, Exists, F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce, JSONObject

from threadwork.accounts.models import User
from threadwork.chat.models import Message, ReadMarker, UnreadMention
from threadwork.chat.selectors import load_message_rows
from threadwork.chat.unread_counts import filter_unread
from threadwork.core import limits
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf, SubqueryCount
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.notifications.models import SessionPreference, get_notify_level
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Label, Session, SessionAccess


@dataclass(kw_only=True)
class SessionPage(Page[Session]):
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
    summaries = _add_derived_fields(personalize_sessions(page.results, user.id))
    last_messages = [summary.last_message for summary in summaries if summary.last_message]
    user_ids = {
        user_id for message in last_messages for user_id in (message.author_id, *message.mentions)
    }
    user_ids.update(summary.direct_user_id for summary in summaries if summary.is_direct)
    users = User.objects.filter(IsAnyOf("id", user_ids))
    return SessionPage(summaries, page.next_cursor, users=users)


def get_session_summary(*, user: User, session_id: UUID) -> Session:
    sessions = personalize_sessions(list(_list_summaries(user).filter(id=session_id)), user.id)
    if not sessions:
        raise NotFoundError()
    summary: Session = _add_derived_fields(sessions)[0]
    return summary


def _list_summaries(user: User) -> QuerySet[Session]:
    return _build_summary_queryset().filter(viewer_id=user.id)


@cache
def _build_summary_queryset() -> QuerySet[Any]:
    """One row per session and user with access, whose id is `viewer_id`.

    Cached, because building the subqueries takes longer than running them for one session. Like a
    view's `queryset` attribute, it is built once, so the current time must be the database's `Now`.
    """
    viewer_id = OuterRef("viewer_id")
    messages = Message.objects.filter(session=OuterRef("id"))
    markers = ReadMarker.objects.filter(session=OuterRef("id"), user=viewer_id)
    unread = filter_unread(messages, user_id=viewer_id, read_sequence=OuterRef("read_sequence"))
    mentions = UnreadMention.objects.filter(session=OuterRef("id"), user=viewer_id)
    mentions = mentions.order_by("-sequence")[: limits.UNREAD_MENTIONS]
    preferences = SessionPreference.objects.filter(session=OuterRef("id"), user=viewer_id)
    labels = Label.objects.filter(session_labels__session=OuterRef("id")).order_by("name")
    label_json = JSONObject(id="id", account_id="account_id", name="name", color="color")
    return Session.objects.alias(viewer_id=F("access__user")).annotate(
        level=F("access__level"),
        read_sequence=Coalesce(Subquery(markers.values("sequence")), 0),
        read_version=Coalesce(Subquery(markers.values("version")), 0),
        is_marked_unread=Subquery(markers.values("is_marked_unread")),
        unread_count=SubqueryCount(unread.values("sequence")[: limits.UNREAD_COUNT]),
        unread_mention_sequences=ArraySubquery(mentions.values("sequence")),
        last_message_id=Subquery(messages.filter(sequence=OuterRef("last_sequence")).values("id")),
        chosen_notify=Subquery(preferences.values("notify")),
        pinned=Exists(preferences.filter(pinned=True)),
        labels=ArraySubquery(labels.values(json=label_json)),
    )


def _add_derived_fields(sessions: list[Any]) -> list[Any]:
    # A separate statement: as a subquery, the view would be evaluated once per session.
    access = SessionAccess.objects.filter(IsAnyOf("session_id", [row.id for row in sessions]))
    people_counts = dict(access.values_list("session_id").annotate(Count("user_id")))
    messages = load_message_rows([row.last_message_id for row in sessions if row.last_message_id])
    for session in sessions:
        # The default is for a session that was deleted between the two statements.
        session.people_count = people_counts.get(session.id, 0)
        session.notify = get_notify_level(session, session.chosen_notify)
        if session.is_marked_unread:
            session.unread_count = max(session.unread_count, 1)
        session.last_message = messages.get(session.last_message_id)
    return sessions
