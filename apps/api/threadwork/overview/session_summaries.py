"""Sessions with the per-user fields of `SessionSerializer`, in a constant number of statements."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from threadwork.accounts.models import User
from threadwork.chat.models import Message, ReadMarker
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import SubqueryCount
from threadwork.core.pagination import Page, paginate
from threadwork.sessions.access import list_reachable_sessions
from threadwork.sessions.models import Session, SessionAccess, SessionLabel
from threadwork.tasks.models import Task, TaskStatus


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
) -> SessionPage:
    filters = {
        "archived": archived,
        "status": status,
        "type": session_type,
        "session_labels__label": label_id,
    }
    sessions = list_reachable_sessions(user).filter(
        **{lookup: value for lookup, value in filters.items() if value is not None}
    )
    page = paginate(annotate_summaries(sessions, user), ordering=["id"], limit=limit, cursor=cursor)
    last_messages = load_summary_relations(page.results)
    user_ids = {
        user_id for message in last_messages for user_id in (message.author_id, *message.mentions)
    }
    return SessionPage(page.results, page.next_cursor, users=User.objects.filter(id__in=user_ids))


def get_session_summary(*, user: User, session_id: UUID) -> Session:
    session = annotate_summaries(list_reachable_sessions(user).filter(id=session_id), user).first()
    if session is None:
        raise ApplicationError.not_found()
    load_summary_relations([session])
    return session


def annotate_summaries(sessions: QuerySet[Session], user: User) -> QuerySet[Session]:
    """`sessions` must come from `list_reachable_sessions(user)`."""
    messages = Message.objects.filter(session=OuterRef("id"))
    markers = ReadMarker.objects.filter(session=OuterRef("id"), user=user)
    unread = messages.filter(sequence__gt=OuterRef("read_sequence"), deleted=False)
    unread = unread.exclude(author=user).order_by("-sequence")
    people = SessionAccess.objects.filter(session=OuterRef("id"))
    tasks = Task.objects.filter(session=OuterRef("id")).values("status")
    return sessions.annotate(
        read_sequence=Coalesce(Subquery(markers.values("sequence")), 0),
        unread_count=SubqueryCount(unread.values("sequence")[: limits.UNREAD_COUNT]),
        last_message_id=Subquery(messages.filter(sequence=OuterRef("last_sequence")).values("id")),
        people_count=SubqueryCount(people.values("user_id")),
        task_count=SubqueryCount(tasks),
        completed_task_count=SubqueryCount(tasks.filter(status=TaskStatus.COMPLETED)),
    )


def load_summary_relations(sessions: list[Any]) -> list[Message]:
    """Set `labels` and `last_message` on annotated `sessions`. Returns the last messages."""
    labels = defaultdict(list)
    links = SessionLabel.objects.filter(session__in=sessions).select_related("label")
    for link in links.order_by("label__name"):
        labels[link.session_id].append(link.label)

    message_ids = [session.last_message_id for session in sessions if session.last_message_id]
    messages = Message.objects.select_related("reply_to").in_bulk(message_ids)

    for session in sessions:
        session.labels = labels[session.id]
        session.last_message = messages.get(session.last_message_id)
    return list(messages.values())
