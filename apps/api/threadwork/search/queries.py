import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property, reduce
from operator import or_
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from threadwork.core.pagination import NEWEST_FIRST, Page, filter_after_cursor, paginate_queryset
from threadwork.core.text import fold_text
from threadwork.search.serializers import SEARCH_PAGE_SIZE, SearchKind

# A term with such a word has a trigram wherever it occurs.
LONG_WORD = re.compile(r"[^\W_]{3}")

# `fold_text` straightens English quotes. German, French and Japanese keyboards type these.
_QUOTES = str.maketrans(dict.fromkeys("„‟«»「」", '"'))
# A single quote inside a word is an apostrophe, and an unpaired double quote separates words.
_TERM = re.compile(r""""([^"]*)"|(?<!\S)'([^"]+?)'(?!\S)|([^\s"]+)""")


def parse_terms(text: str) -> list[str]:
    """The distinct folded words and quoted phrases of `text`."""
    matches = _TERM.findall(fold_text(text).translate(_QUOTES))
    terms = ("".join(groups).strip() for groups in matches)
    return list(dict.fromkeys(term for term in terms if term))


@dataclass(kw_only=True)
class SearchQuery:
    text: str = ""
    kind: str | None = None
    session_id: UUID | None = None
    person_id: UUID | None = None
    created_from: datetime | None = None
    created_to: datetime | None = None
    status: Sequence[str] = ()
    priority: Sequence[str] = ()
    limit: int = SEARCH_PAGE_SIZE
    cursor: str | None = None

    @cached_property
    def terms(self) -> list[str]:
        return parse_terms(self.text)

    @property
    def has_filter(self) -> bool:
        period = self.created_from or self.created_to
        return any((self.kind, self.session_id, self.person_id, period, self.status, self.priority))

    def includes_kind(self, kind: str) -> bool:
        """Only tasks have a status and a priority, so those filters exclude the other kinds."""
        if (self.status or self.priority) and kind != SearchKind.TASKS:
            return False
        return self.kind in (None, kind)

    def filter_time_range(self, rows: QuerySet[Any]) -> QuerySet[Any]:
        """The `rows` that were created in the period, and follow the cursor."""
        if self.created_from:
            rows = rows.filter(created_at__gte=self.created_from)
        if self.created_to:
            rows = rows.filter(created_at__lt=self.created_to)
        return filter_after_cursor(rows, ordering=NEWEST_FIRST, cursor=self.cursor)

    def paginate_rows(self, rows: QuerySet[Any]) -> Page[Any]:
        rows = self.filter_time_range(rows)
        return paginate_queryset(rows, ordering=NEWEST_FIRST, limit=self.limit)

    def build_person_filter(self, *lookups: str) -> Q:
        """Whether any of `lookups` is `person_id`."""
        if self.person_id is None:
            return Q()
        return reduce(or_, (Q((lookup, self.person_id)) for lookup in lookups))

    def build_terms_filter(self) -> Q:
        return Q(*(("search_text__contains", term) for term in self.terms))
