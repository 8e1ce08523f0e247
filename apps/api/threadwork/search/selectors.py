from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import Q, QuerySet

from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page, Row, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.core.text import fold_text
from threadwork.files.models import FileItem
from threadwork.files.selectors import select_file_rows
from threadwork.search.messages import NEWEST_FIRST, search_messages
from threadwork.search.serializers import SEARCH_PAGE_SIZE, SearchKind
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.direct_names import find_direct_session_ids, personalize_sessions
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task
from threadwork.tasks.serializers import TaskSerializer


@dataclass(kw_only=True)
class SearchQuery:
    text: str
    kind: str | None = None
    session_id: UUID | None = None
    person_id: UUID | None = None
    created_from: datetime | None = None
    created_to: datetime | None = None
    status: Sequence[str] = ()
    priority: Sequence[str] = ()
    limit: int = SEARCH_PAGE_SIZE
    cursor: str | None = None

    def includes_kind(self, kind: SearchKind) -> bool:
        """Only tasks have a status and a priority, so those filters exclude the other kinds."""
        if (self.status or self.priority) and kind != SearchKind.TASKS:
            return False
        return self.kind in (None, kind)


@dataclass
class SearchResults:
    sessions: Page[Session] = field(default_factory=lambda: Page([]))
    messages: Page[Any] = field(default_factory=lambda: Page([]))
    tasks: Page[Any] = field(default_factory=lambda: Page([]))
    files: Page[Any] = field(default_factory=lambda: Page([]))


def search_content(*, user: User, query: SearchQuery) -> SearchResults:
    """Match a substring, ignoring case and accents, in the sessions that `user` can reach."""
    text = fold_text(query.text)
    if not text:
        return SearchResults()

    # Evaluated, so that the planner knows which share of each table is reachable.
    session_ids = list(list_reachable_session_ids(user))
    if query.session_id is not None:
        session_ids = [query.session_id] if query.session_id in session_ids else []
    if not session_ids:
        return SearchResults()
    with _disable_prepared_statements():
        return _search_sessions(user, query, text, session_ids)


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


def _search_sessions(
    user: User, query: SearchQuery, text: str, session_ids: list[UUID]
) -> SearchResults:
    results = SearchResults()
    is_reachable = Q(IsAnyOf("session_id", session_ids))
    period = _build_filter(created_at__gte=query.created_from, created_at__lt=query.created_to)
    person_id = query.person_id

    contains_text = Q(search_text__contains=text)

    def find_page(rows: QuerySet[Row], condition: Q = contains_text) -> Page[Row]:
        matches = rows.filter(period, condition)
        return paginate_queryset(
            matches, ordering=NEWEST_FIRST, limit=query.limit, cursor=query.cursor
        )

    if query.includes_kind(SearchKind.SESSIONS):
        sessions = Session.objects.filter(
            IsAnyOf("id", session_ids),
            _build_filter(owner_id=person_id) | _build_filter(peer_id=person_id),
        )
        is_direct_match = Q(id__in=find_direct_session_ids(user, folded_name=text))
        page = find_page(sessions, (contains_text & Q(peer=None)) | is_direct_match)
        results.sessions = Page(personalize_sessions(page.results, user.id), page.next_cursor)
    if query.includes_kind(SearchKind.MESSAGES):
        scope = is_reachable & _build_filter(author_id=person_id)
        results.messages = search_messages(
            text=text, scope=scope, period=period, limit=query.limit, cursor=query.cursor
        )
    if query.includes_kind(SearchKind.TASKS):
        tasks = Task.objects.filter(
            _build_filter(assignee_id=person_id) | _build_filter(creator_id=person_id),
            _build_filter(status__in=query.status or None, priority__in=query.priority or None),
            is_reachable,
        )
        results.tasks = find_page(select_rows(tasks, TaskSerializer))
    if query.includes_kind(SearchKind.FILES):
        files = FileItem.objects.filter(is_reachable, _build_filter(uploader_id=person_id))
        results.files = find_page(select_file_rows(files))
    return results


def _build_filter(**lookups: object) -> Q:
    """A filter of the `lookups` whose value is not None."""
    return Q(**{lookup: value for lookup, value in lookups.items() if value is not None})
