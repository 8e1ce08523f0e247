"""One statement that locates a rare term, so that search skips the statements without a hit."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from threadwork.search.models import ItemText
from threadwork.search.queries import LONG_WORD, SearchQuery
from threadwork.search.serializers import SearchKind

# A term in this many rows of `ItemText` counts as common, and rules out no item.
COMMON_TERM_ITEM_COUNT = 50

_ITEM_TEXTS = ItemText.objects.values_list("kind", "id", "session_id")


class Frequency(Enum):
    """An estimate of how many messages match. It changes the order of steps, never the result."""

    RARE = auto()
    COMMON = auto()
    UNKNOWN = auto()


@dataclass
class Candidates:
    # The only items that can match, all in reachable sessions. None if any item can.
    ids_by_kind: dict[str, list[UUID]] | None = None
    message_frequency: Frequency = Frequency.UNKNOWN


def find_candidates(query: SearchQuery, session_ids: Collection[UUID]) -> Candidates:
    """`session_ids` are the reachable sessions. A search of one kind has no statement to skip."""
    indexed_terms = [term for term in query.terms if LONG_WORD.search(term)]
    if not indexed_terms or sum(map(query.includes_kind, SearchKind)) <= 1:
        return Candidates()

    # One term, because the terms of a checklist can be in different rows.
    texts = _ITEM_TEXTS.filter(search_text__contains=max(indexed_terms, key=len))
    rows = list(texts[:COMMON_TERM_ITEM_COUNT])
    ids_by_kind: dict[str, list[UUID]] = {}
    for kind, item_id, session_id in rows:
        if session_id in session_ids:
            ids_by_kind.setdefault(kind, []).append(item_id)

    if len(rows) == COMMON_TERM_ITEM_COUNT:
        is_common = len(query.terms) == 1 and bool(ids_by_kind)
        return Candidates(None, Frequency.COMMON if is_common else Frequency.UNKNOWN)
    is_recent = ids_by_kind.pop(SearchKind.MESSAGES, None) is not None
    return Candidates(ids_by_kind, Frequency.UNKNOWN if is_recent else Frequency.RARE)
