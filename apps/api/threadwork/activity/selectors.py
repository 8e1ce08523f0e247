from uuid import UUID

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityEntry
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.sessions.access import get_item
from threadwork.sessions.models import SyncedItem

LATEST_REVISION_FIRST = ["-revision", "-created_at", "-id"]


def list_activity(
    *,
    user: User,
    model: type[SyncedItem],
    item_id: UUID,
    limit: int = 50,
    cursor: str | None = None,
) -> Page[ActivityEntry]:
    item = get_item(user, model._default_manager.all(), item_id)
    return paginate_queryset(
        _list_entries(item), ordering=LATEST_REVISION_FIRST, limit=limit, cursor=cursor
    )


def _list_entries(item: SyncedItem) -> QuerySet[ActivityEntry]:
    return ActivityEntry.objects.filter(session=item.session_id, **{item.item_kind.value: item.id})
