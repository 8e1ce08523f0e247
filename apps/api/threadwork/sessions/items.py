"""The registry of synced item kinds. Each app registers its own in `item_types.py`.

Socket events, `/changes`, cards and message pages all read it.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db.models import Q, QuerySet
from rest_framework import serializers

from threadwork.core.serializers import CamelCaseSerializer
from threadwork.sessions.models import ItemKind, SyncedItem


class SyncedItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    revision = serializers.IntegerField()


@dataclass(frozen=True, kw_only=True)
class ItemType:
    # All rows of the model, with the relations that `serializer` reads.
    queryset: QuerySet[Any]
    serializer: type[SyncedItemSerializer]
    # Optional, and cheaper than `queryset` in a page of messages: its rows, as from `select_rows`.
    rows: QuerySet[Any, Any] | None = None
    # Adds the relations that `serializer` reads to a list of `rows`.
    load_relations: Callable[[list[Any]], None] | None = None
    # The key of the kind's list in `/changes` and in message pages.
    list_name: str
    # The `MessageKind` of the item's card, whose model then has a one-to-one field `message`.
    card_kind: str = ""
    # Required for a `TrashableItem`. Its parameters are a `SessionWrite` and a `TrashEntry`.
    restore_item: Callable[..., None] | None = None

    @property
    def model(self) -> type[SyncedItem]:
        model: type[SyncedItem] = self.queryset.model
        return model

    @property
    def kind(self) -> ItemKind:
        return self.model.item_kind

    def get_queryset(self) -> QuerySet[Any]:
        """A copy of `queryset`, so that no result is cached between requests."""
        return self.queryset.all()

    def list_rows(self, *conditions: Q, **lookups: Any) -> list[Any]:
        """The matching items, for a `RowListField` of `serializer`."""
        source = self.queryset if self.rows is None else self.rows
        rows = list(source.filter(*conditions, **lookups))
        if self.load_relations:
            self.load_relations(rows)
        return rows


_item_types: dict[str, ItemType] = {}


def register_item_type(item_type: ItemType) -> None:
    _item_types[item_type.kind] = item_type


def get_item_type(kind: str) -> ItemType:
    return _item_types[kind]


def list_item_types() -> list[ItemType]:
    return list(_item_types.values())


def list_card_types() -> list[ItemType]:
    return [item_type for item_type in list_item_types() if item_type.card_kind]
