"""The rows of each kind that match a query, apart from its time range. See also `messages`."""

from uuid import UUID

from django.db.models import F, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import Event
from threadwork.files.models import FileItem
from threadwork.search.queries import SearchQuery
from threadwork.sessions.direct_names import find_direct_session_ids
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task


def match_sessions(query: SearchQuery, session_ids: list[UUID], user: User) -> QuerySet[Session]:
    is_direct_match = IsAnyOf("id", find_direct_session_ids(user, terms=query.terms))
    return Session.objects.filter(
        IsAnyOf("id", session_ids),
        query.build_person_filter("owner", "peer"),
        Q(query.build_terms_filter(), peer=None) | Q(is_direct_match),
    )


def match_tasks(query: SearchQuery, is_reachable: Q) -> QuerySet[Task]:
    return Task.objects.filter(
        is_reachable,
        query.build_terms_filter(),
        query.build_person_filter("assignee", "creator"),
        Q(status__in=query.status) if query.status else Q(),
        Q(priority__in=query.priority) if query.priority else Q(),
    )


def match_events(query: SearchQuery, is_reachable: Q) -> QuerySet[Event]:
    """An edited occurrence is a hit of its own only if its text differs from that of its series."""
    is_attendee = Q(attendee_ids__contains=[query.person_id]) if query.person_id else Q()
    return Event.objects.filter(
        is_reachable,
        query.build_terms_filter(),
        query.build_person_filter("creator") | is_attendee,
        Q(series=None) | ~Q(series__search_text=F("search_text")),
    )


def match_checklists(query: SearchQuery, is_reachable: Q) -> QuerySet[Checklist]:
    """Each term can be in the title or in any item."""
    checklists = Checklist.objects.filter(is_reachable, query.build_person_filter("creator"))
    # Subtasks have the title of their task, which is the hit unless a subtask has a term.
    is_separate_hit = Q(task=None)
    for term in query.terms:
        items = ChecklistItem.with_trash.filter(search_text__contains=term)
        is_in_item = Q(id__in=items.values("checklist"))
        checklists = checklists.filter(Q(search_text__contains=term) | is_in_item)
        is_separate_hit |= is_in_item
    return checklists.filter(is_separate_hit)


def match_files(query: SearchQuery, is_reachable: Q) -> QuerySet[FileItem]:
    return FileItem.objects.filter(
        is_reachable, query.build_terms_filter(), query.build_person_filter("uploader")
    )
