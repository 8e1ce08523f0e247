"""One statement finds the ids of every kind's hits, and only the kinds with hits are loaded."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import Q, QuerySet, Value

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.chat.selectors import attach_quotes
from threadwork.chat.serializers import MessageSerializer
from threadwork.checklists.models import Checklist
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page, build_page
from threadwork.core.rows import select_rows
from threadwork.events.models import Event
from threadwork.events.serializers import EventSerializer
from threadwork.files.models import FileItem
from threadwork.files.selectors import select_file_rows
from threadwork.search import matches
from threadwork.search.messages import find_indexed_messages, match_recent_messages
from threadwork.search.queries import NEWEST_FIRST, SearchQuery
from threadwork.search.serializers import SearchKind
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task
from threadwork.tasks.serializers import TaskSerializer

_ITEM_MATCHERS = {
    SearchKind.MESSAGES: match_recent_messages,
    SearchKind.TASKS: matches.match_tasks,
    SearchKind.EVENTS: matches.match_events,
    SearchKind.CHECKLISTS: matches.match_checklists,
    SearchKind.FILES: matches.match_files,
}
# Built once, because resolving their columns takes longer than reading a page of hits.
_MESSAGE_ROWS = select_rows(Message.objects.filter(deleted=False), MessageSerializer)
_TASK_ROWS = select_rows(Task.objects.all(), TaskSerializer)
_EVENT_ROWS = select_rows(Event.objects.all(), EventSerializer)
_FILE_ROWS = select_file_rows(FileItem.objects.all())


@dataclass
class SearchResults:
    sessions: Page[Session] = field(default_factory=lambda: Page([]))
    messages: Page[Any] = field(default_factory=lambda: Page([]))
    tasks: Page[Any] = field(default_factory=lambda: Page([]))
    events: Page[Any] = field(default_factory=lambda: Page([]))
    checklists: Page[Checklist] = field(default_factory=lambda: Page([]))
    files: Page[Any] = field(default_factory=lambda: Page([]))


def search_content(*, user: User, query: SearchQuery) -> SearchResults:
    """Match every term, ignoring case and accents, in the sessions that `user` can reach."""
    if not query.terms and not query.has_filter:
        return SearchResults()

    # Evaluated, so that the planner knows which share of each table is reachable.
    session_ids = list(list_reachable_session_ids(user))
    if query.session_id is not None:
        session_ids = [query.session_id] if query.session_id in session_ids else []
    if not session_ids:
        return SearchResults()

    is_reachable = Q(IsAnyOf("session_id", session_ids))
    querysets: dict[str, QuerySet[Any]] = {
        kind: match_items(query, is_reachable)
        for kind, match_items in _ITEM_MATCHERS.items()
        if query.includes_kind(kind)
    }
    if query.includes_kind(SearchKind.SESSIONS):
        querysets[SearchKind.SESSIONS] = matches.match_sessions(query, session_ids, user)
    if not querysets:
        return SearchResults()

    with _disable_prepared_statements():
        hits = _find_hits(querysets, query)
        message_hits = hits.get(SearchKind.MESSAGES)
        if query.terms and message_hits is not None and len(message_hits) <= query.limit:
            hits[SearchKind.MESSAGES] = find_indexed_messages(query, is_reachable)

    pages = {}
    for kind, kind_hits in hits.items():
        kind_hits.sort(key=lambda hit: (hit.created_at, hit.id), reverse=True)
        page = build_page(kind_hits, ordering=NEWEST_FIRST, limit=query.limit)
        if hit_ids := [hit.id for hit in page.results]:
            pages[kind] = Page(_load_rows(kind, hit_ids, is_reachable, user), page.next_cursor)
    return SearchResults(**pages)


@contextmanager
def _disable_prepared_statements() -> Iterator[None]:
    """The best plan depends on the search text, and a prepared statement can reuse another's."""
    connection.ensure_connection()
    driver_connection = connection.connection
    prepare_threshold = driver_connection.prepare_threshold
    driver_connection.prepare_threshold = None
    try:
        yield
    finally:
        driver_connection.prepare_threshold = prepare_threshold


def _find_hits(querysets: dict[str, QuerySet[Any]], query: SearchQuery) -> dict[str, list[Any]]:
    """For each kind, `created_at` and `id` of its newest `query.limit + 1` rows, unsorted."""
    first, *others = (
        query.filter_time_range(rows)
        .annotate(hit_kind=Value(str(kind)))
        .values_list("hit_kind", "created_at", "id", named=True)
        .order_by(*NEWEST_FIRST)[: query.limit + 1]
        for kind, rows in querysets.items()
    )
    hits: dict[str, list[Any]] = {kind: [] for kind in querysets}
    for hit in first.union(*others, all=True) if others else first:
        hits[hit.hit_kind].append(hit)
    return hits


def _load_rows(kind: str, hit_ids: list[UUID], is_reachable: Q, user: User) -> list[Any]:
    def filter_hits(rows: QuerySet[Any]) -> QuerySet[Any]:
        return rows.filter(IsAnyOf("id", hit_ids)).order_by(*NEWEST_FIRST)

    match kind:
        case SearchKind.SESSIONS:
            return personalize_sessions(list(filter_hits(Session.objects.all())), user.id)
        case SearchKind.MESSAGES:
            return attach_quotes(list(filter_hits(_MESSAGE_ROWS)))
        case SearchKind.EVENTS:
            return list(filter_hits(_EVENT_ROWS))
        case SearchKind.FILES:
            return list(filter_hits(_FILE_ROWS))
        # Since it matched, a task may have moved to another session, together with its subtasks.
        case SearchKind.TASKS:
            return list(filter_hits(_TASK_ROWS.filter(is_reachable)))
        case _:
            checklists = filter_hits(Checklist.objects.filter(is_reachable))
            return list(checklists.prefetch_related("items"))
