"""Keyset pagination. A cursor encodes the ordering values of the previous page's last row.

DRF's CursorPagination orders by one field and resolves ties by offset, so concurrent writes can
skip or duplicate a row.
"""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import orjson
from django.core.exceptions import ValidationError
from django.db.models import Model, Q, QuerySet
from rest_framework import serializers

from threadwork.core.errors import InvalidFieldError
from threadwork.core.fields import TextField
from threadwork.core.serializers import CamelCaseSerializer

LARGE_PAGE_SIZE = 1000
OLDEST_FIRST = ["created_at", "id"]
NEWEST_FIRST = ["-created_at", "-id"]

Row = TypeVar("Row", bound=Model)
Result = TypeVar("Result")


class PageQuerySerializer(CamelCaseSerializer):
    limit = serializers.IntegerField(min_value=1, max_value=200, required=False)
    cursor = TextField(max_length=2000, required=False)


class LargePageQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=LARGE_PAGE_SIZE, required=False)


class InvalidCursorError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("cursor", "This list is out of date. Reload it.")


@dataclass
class Page(Generic[Result]):
    results: list[Result]
    next_cursor: str | None = None


def paginate_queryset(
    queryset: QuerySet[Row], *, ordering: Sequence[str], limit: int = 50, cursor: str | None = None
) -> Page[Row]:
    """`ordering` names non-null fields that are unique together, such as NEWEST_FIRST."""
    queryset = filter_after_cursor(queryset, ordering=ordering, cursor=cursor)
    rows = list(queryset.order_by(*ordering)[: limit + 1])
    return build_page(rows, ordering=ordering, limit=limit)


def filter_after_cursor(
    queryset: QuerySet[Row], *, ordering: Sequence[str], cursor: str | None
) -> QuerySet[Row]:
    if cursor is None:
        return queryset
    try:
        return queryset.filter(_build_cursor_filter(ordering, decode_cursor(cursor)))
    except (ValueError, TypeError, ValidationError) as error:
        raise InvalidCursorError() from error


def build_page(rows: list[Result], *, ordering: Sequence[str], limit: int) -> Page[Result]:
    """`rows` is sorted by `ordering`, and longer than `limit` if another page follows."""
    if len(rows) <= limit:
        return Page(rows, None)
    return Page(rows[:limit], encode_cursor(rows[limit - 1], ordering))


def encode_cursor(last_row: object, ordering: Sequence[str]) -> str:
    values = [str(getattr(last_row, field.removeprefix("-"))) for field in ordering]
    return urlsafe_b64encode(orjson.dumps(values)).decode()


def decode_cursor(cursor: str) -> Any:
    """The unchecked values of `encode_cursor`. Raises ValueError."""
    return orjson.loads(urlsafe_b64decode(cursor))


def _build_cursor_filter(ordering: Sequence[str], values: Any) -> Q:
    """For fields (a, b), build `a >= x AND (a > x OR b > y)`, which an index can bound by `a`."""
    if not all(isinstance(value, str) and "\x00" not in value for value in values):
        raise ValueError("cursor values must be strings without NUL")
    condition = Q()
    for field, value in reversed(list(zip(ordering, values, strict=True))):
        lookup = f"{field[1:]}__lt" if field.startswith("-") else f"{field}__gt"
        is_after = Q(**{lookup: value})
        condition = Q(**{f"{lookup}e": value}) & (is_after | condition) if condition else is_after
    return condition
