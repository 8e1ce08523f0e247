from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core.compiled_queries import ModelQuery, compile_model_query
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page, Row, create_page, paginate
from threadwork.core.text import fold_text
from threadwork.files.models import FileItem
from threadwork.search.messages import NEWEST_FIRST, search_messages
from threadwork.search.serializers import SEARCH_PAGE_SIZE, SearchKind
from threadwork.sessions.access import load_reachable_session_ids
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task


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

    def includes(self, kind: SearchKind) -> bool:
        """Only tasks have a status and a priority, so those filters exclude the other kinds."""
        if (self.status or self.priority) and kind != SearchKind.TASKS:
            return False
        return self.kind in (None, kind)


@dataclass
class SearchResults:
    sessions: Page[Session] = field(default_factory=lambda: Page([]))
    messages: Page[Message] = field(default_factory=lambda: Page([]))
    tasks: Page[Task] = field(default_factory=lambda: Page([]))
    files: Page[FileItem] = field(default_factory=lambda: Page([]))


def search_content(*, user: User, query: SearchQuery) -> SearchResults:
    """Match a substring, ignoring case and accents, in the sessions that `user` can reach."""
    results = SearchResults()
    text = fold_text(query.text)
    if not text:
        return results

    # Evaluated, so that the planner knows which share of each table is reachable.
    session_ids = load_reachable_session_ids(user)
    if query.session_id is not None:
        session_ids = [query.session_id] if query.session_id in session_ids else []
    if not session_ids:
        return results
    if query == SearchQuery(text=query.text):
        return _search_without_filters(text, session_ids)
    is_reachable = Q(IsAnyOf("session_id", session_ids))
    period = _match(created_at__gte=query.created_from, created_at__lt=query.created_to)
    person_id = query.person_id

    def find_page(rows: QuerySet[Row]) -> Page[Row]:
        matches = rows.filter(period, search_text__contains=text)
        return paginate(matches, ordering=NEWEST_FIRST, limit=query.limit, cursor=query.cursor)

    if query.includes(SearchKind.SESSIONS):
        results.sessions = find_page(
            Session.objects.filter(IsAnyOf("id", session_ids), _match(owner_id=person_id))
        )
    if query.includes(SearchKind.MESSAGES):
        scope = is_reachable & _match(author_id=person_id)
        results.messages = search_messages(
            text=text, scope=scope, period=period, limit=query.limit, cursor=query.cursor
        )
    if query.includes(SearchKind.TASKS):
        results.tasks = find_page(
            Task.objects.filter(
                _match(assignee_id=person_id) | _match(creator_id=person_id),
                _match(status__in=query.status or None, priority__in=query.priority or None),
                is_reachable,
            )
        )
    if query.includes(SearchKind.FILES):
        results.files = find_page(
            FileItem.objects.filter(is_reachable, _match(uploader_id=person_id))
        )
    return results


def _compile_first_page(model: type[Row], session_column: str) -> ModelQuery[Row]:
    def select_matches(text: Any, session_ids: Any) -> QuerySet[Row]:
        rows = model._default_manager.filter(IsAnyOf(session_column, session_ids))
        matches = rows.filter(search_text__contains=text)
        return matches.order_by(*NEWEST_FIRST)[: SEARCH_PAGE_SIZE + 1]

    return compile_model_query(select_matches)


_select_sessions = _compile_first_page(Session, "id")
_select_tasks = _compile_first_page(Task, "session_id")
_select_files = _compile_first_page(FileItem, "session_id")


def _search_without_filters(text: str, session_ids: list[UUID]) -> SearchResults:
    """The search that runs as the user types, on compiled queries."""

    def find_page(select_matches: ModelQuery[Row]) -> Page[Row]:
        rows = select_matches(text=text, session_ids=session_ids)
        return create_page(rows, ordering=NEWEST_FIRST, limit=SEARCH_PAGE_SIZE)

    scope = Q(IsAnyOf("session_id", session_ids))
    return SearchResults(
        sessions=find_page(_select_sessions),
        messages=search_messages(
            text=text, scope=scope, period=Q(), limit=SEARCH_PAGE_SIZE, cursor=None
        ),
        tasks=find_page(_select_tasks),
        files=find_page(_select_files),
    )


def _match(**lookups: object) -> Q:
    """A filter of the `lookups` whose value is not None."""
    return Q(**{lookup: value for lookup, value in lookups.items() if value is not None})
