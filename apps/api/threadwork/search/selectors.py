"""One statement locates a rare term, and one for each kind that can have a hit reads its page."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

from django.db import connection
from django.db.models import Q, QuerySet

from threadwork.accounts.models import User
from threadwork.chat.selectors import attach_quotes
from threadwork.checklists.models import Checklist
from threadwork.checklists.selectors import load_items
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page
from threadwork.search import matches
from threadwork.search.candidates import Candidates, find_candidates
from threadwork.search.messages import search_messages
from threadwork.search.queries import SearchQuery
from threadwork.search.serializers import SearchKind
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Session

_ITEM_MATCHERS: dict[str, Callable[[SearchQuery, Q], QuerySet[Any]]] = {
    SearchKind.TASKS: matches.match_tasks,
    SearchKind.EVENTS: matches.match_events,
    SearchKind.CHECKLISTS: matches.match_checklists,
    SearchKind.FILES: matches.match_files,
}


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

    session_names = matches.list_session_names(query, user)
    if not session_names:
        return SearchResults()

    session_ids = {row.id for row in session_names}
    # A list and not a subquery, so that the planner knows which share of each table is reachable.
    is_reachable = Q(IsAnyOf("session_id", session_ids))
    with _disable_prepared_statements():
        candidates = find_candidates(query, session_ids)
        pages: dict[str, Page[Any]] = {
            kind: query.paginate_rows(_ITEM_MATCHERS[kind](query, is_in_scope))
            for kind, is_in_scope in _build_item_scopes(query, candidates, is_reachable).items()
        }
        # An item can move to another session after `find_candidates` authorized its id.
        for page in pages.values():
            page.results = [row for row in page.results if row.session_id in session_ids]
        if query.includes_kind(SearchKind.MESSAGES):
            frequency = candidates.message_frequency
            pages[SearchKind.MESSAGES] = search_messages(query, is_reachable, frequency)

    results = SearchResults(**pages)
    results.messages.results = attach_quotes(results.messages.results)
    load_items(results.checklists.results)
    if query.includes_kind(SearchKind.SESSIONS):
        results.sessions = _search_sessions(query, session_names, user)
    return results


def _build_item_scopes(query: SearchQuery, candidates: Candidates, is_reachable: Q) -> dict[str, Q]:
    """For each kind that can have a hit, a filter on its candidates or on `is_reachable`."""
    if candidates.ids_by_kind is None:
        return {kind: is_reachable for kind in _ITEM_MATCHERS if query.includes_kind(kind)}
    return {kind: Q(IsAnyOf("id", ids)) for kind, ids in candidates.ids_by_kind.items()}


def _search_sessions(query: SearchQuery, session_names: list[Any], user: User) -> Page[Session]:
    sessions = matches.match_sessions(query, session_names)
    if sessions is None:
        return Page([])
    page = query.paginate_rows(sessions)
    return Page(personalize_sessions(page.results, user.id), page.next_cursor)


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
