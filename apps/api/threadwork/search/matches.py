"""The rows of each kind that match a query, apart from its time range. See also `messages`."""

from typing import Any

from django.db.models import Case, F, Q, QuerySet, When

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core.expressions import IsAnyOf
from threadwork.core.rows import select_rows
from threadwork.core.text import fold_text
from threadwork.events.models import Event
from threadwork.events.serializers import EventSerializer
from threadwork.files.models import FileItem
from threadwork.files.selectors import select_file_rows
from threadwork.search.queries import SearchQuery
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task
from threadwork.tasks.serializers import TaskSerializer

# Built once, because resolving their columns takes longer than reading a page of hits.
_TASK_ROWS = select_rows(Task.objects.all(), TaskSerializer)
_FILE_ROWS = select_file_rows(FileItem.objects.all())
# An edited occurrence is a hit of its own only if its text differs from that of its series.
_EVENT_ROWS = select_rows(
    Event.objects.filter(Q(series=None) | ~Q(series__search_text=F("search_text"))),
    EventSerializer,
    "created_at",
)
_CHECKLISTS = Checklist.objects.all()
_CHECKLIST_IDS_OF_ITEMS = ChecklistItem.with_trash.order_by().values("checklist")
_SESSIONS = Session.objects.all()
_SESSION_NAMES = (
    Session.objects.alias(viewer_id=F("access__user"))
    .annotate(
        direct_name=Case(
            When(peer=F("viewer_id"), then="owner__display_name"), default="peer__display_name"
        )
    )
    .values_list("id", "search_text", "direct_name", "last_sequence", named=True)
)


def list_session_names(query: SearchQuery, user: User) -> list[Any]:
    """A row for each session that `query` covers and `user` can reach."""
    is_covered = Q(id=query.session_id) if query.session_id else Q()
    return list(_SESSION_NAMES.filter(is_covered, viewer_id=user.id))


def match_sessions(query: SearchQuery, session_names: list[Any]) -> QuerySet[Session] | None:
    """None if no name matches. A direct session with messages has its other user's name."""
    session_ids = []
    for row in session_names:
        is_direct = row.direct_name is not None
        if is_direct and row.last_sequence == 0:
            continue
        name = fold_text(row.direct_name) if is_direct else row.search_text
        if all(term in name for term in query.terms):
            session_ids.append(row.id)
    if not session_ids:
        return None
    return _SESSIONS.filter(IsAnyOf("id", session_ids), query.build_person_filter("owner", "peer"))


def match_tasks(query: SearchQuery, is_in_scope: Q) -> QuerySet[Any]:
    return _TASK_ROWS.filter(
        is_in_scope,
        query.build_terms_filter(),
        query.build_person_filter("assignee", "creator"),
        Q(status__in=query.status) if query.status else Q(),
        Q(priority__in=query.priority) if query.priority else Q(),
    )


def match_events(query: SearchQuery, is_in_scope: Q) -> QuerySet[Any]:
    is_attendee = Q(attendee_ids__contains=[query.person_id]) if query.person_id else Q()
    return _EVENT_ROWS.filter(
        is_in_scope,
        query.build_terms_filter(),
        query.build_person_filter("creator") | is_attendee,
    )


def match_checklists(query: SearchQuery, is_in_scope: Q) -> QuerySet[Checklist]:
    """Each term can be in the title or in any item."""
    conditions = [is_in_scope, query.build_person_filter("creator")]
    # Subtasks have the title of their task, which is the hit unless a subtask has a term.
    is_separate_hit = Q(task=None)
    for term in query.terms:
        is_in_item = Q(id__in=_CHECKLIST_IDS_OF_ITEMS.filter(search_text__contains=term))
        conditions.append(Q(search_text__contains=term) | is_in_item)
        is_separate_hit |= is_in_item
    return _CHECKLISTS.filter(*conditions, is_separate_hit)


def match_files(query: SearchQuery, is_in_scope: Q) -> QuerySet[Any]:
    return _FILE_ROWS.filter(
        is_in_scope, query.build_terms_filter(), query.build_person_filter("uploader")
    )
