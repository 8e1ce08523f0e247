from collections.abc import Sequence
from uuid import UUID

from django.db.models import F, Model, QuerySet

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityEntry
from threadwork.activity.recording import TRACKED_FIELDS
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.sessions.access import get_item
from threadwork.sessions.models import SyncedItem

NEWEST_FIRST = ["-revision", "-created_at", "-id"]


def list_activity(
    *,
    user: User,
    model: type[SyncedItem],
    item_id: UUID,
    limit: int = 50,
    cursor: str | None = None,
) -> Page[ActivityEntry]:
    item = get_item(user, model._default_manager.all(), item_id)
    return paginate_queryset(_list_entries(item), ordering=NEWEST_FIRST, limit=limit, cursor=cursor)


def load_last_changes(rows: Sequence[Model]) -> dict[tuple[UUID, str | None], ActivityEntry]:
    """By row id and field, in one statement. `rows` are of one model, with or without activity."""
    items = [row for row in rows if isinstance(row, SyncedItem) and row.item_kind in TRACKED_FIELDS]
    if not items:
        return {}
    kind = items[0].item_kind.value
    entries = ActivityEntry.objects.filter(
        IsAnyOf(kind, [item.id for item in items]), session=F(f"{kind}__session")
    )
    newest = entries.order_by(kind, "field", *NEWEST_FIRST).distinct(kind, "field")
    return {(getattr(entry, f"{kind}_id"), entry.field): entry for entry in newest}


def _list_entries(item: SyncedItem) -> QuerySet[ActivityEntry]:
    return ActivityEntry.objects.filter(session=item.session_id, **{item.item_kind.value: item.id})
