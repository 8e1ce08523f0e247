"""One statement rules out the kinds that lack the text, and one per other kind reads its page."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

from django.db import connection
from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.chat.selectors import attach_quotes
from threadwork.checklists.models import Checklist
from threadwork.checklists.selectors import load_items
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page
from threadwork.search import matches
from threadwork.search.messages import search_messages
from threadwork.search.models import ItemText
from threadwork.search.queries import LONG_WORD, SearchQuery
from threadwork.search.serializers import SearchKind
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Session

# A term in this many items counts as common, and rules out no kind.
COMMON_TERM_ITEM_COUNT = 50

_ITEM_MATCHERS = {
    SearchKind.TASKS: matches.match_tasks,
    SearchKind.EVENTS: matches.match_events,
    SearchKind.CHECKLISTS: matches.match_checklists,
    SearchKind.FILES: matches.match_files,
}
_ITEM_KINDS = ItemText.objects.values_list("kind", flat=True)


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

    # A list and not a subquery, so that the planner knows which share of each table is reachable.
    is_reachable = Q(IsAnyOf("session_id", [row.id for row in session_names]))
    with _disable_prepared_statements():
        pages: dict[str, Page[Any]] = {
            kind: query.paginate_rows(_ITEM_MATCHERS[kind](query, is_reachable))
            for kind in _find_item_kinds(query)
        }
        if query.includes_kind(SearchKind.MESSAGES):
            pages[SearchKind.MESSAGES] = search_messages(query, is_reachable)

    results = SearchResults(**pages)
    results.messages.results = attach_quotes(results.messages.results)
    load_items(results.checklists.results)
    if query.includes_kind(SearchKind.SESSIONS):
        results.sessions = _search_sessions(query, session_names, user)
    return results


def _find_item_kinds(query: SearchQuery) -> list[SearchKind]:
    """The kinds that can have a hit. Building a kind's statement takes longer than running it."""
    kinds = [kind for kind in _ITEM_MATCHERS if query.includes_kind(kind)]
    indexed_terms = [term for term in query.terms if LONG_WORD.search(term)]
    if len(kinds) <= 1 or not indexed_terms:
        return kinds
    # One term, because the terms of a checklist can be in different rows.
    items = _ITEM_KINDS.filter(search_text__contains=max(indexed_terms, key=len))
    found_kinds = list(items[:COMMON_TERM_ITEM_COUNT])
    if len(found_kinds) == COMMON_TERM_ITEM_COUNT:
        return kinds
    return [kind for kind in kinds if kind in found_kinds]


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
