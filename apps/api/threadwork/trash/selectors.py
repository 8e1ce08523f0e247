from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core.pagination import NEWEST_FIRST, Page, paginate_queryset
from threadwork.sessions.access import list_reachable_session_ids, require_access
from threadwork.sessions.items import list_item_types
from threadwork.sessions.models import Level, Session
from threadwork.trash.models import RETENTION_PERIOD, TrashableItem, TrashEntry, TrashKind


def list_trash(*, user: User, session_id: UUID | None = None, **page: Any) -> Page[TrashEntry]:
    """Without `session_id`, the items of archived sessions are left out: none can be restored."""
    entries = _list_entries(user, Level.EDIT)
    if session_id is None:
        entries = entries.filter(Q(kind=TrashKind.SESSION) | Q(session__archived=False))
    else:
        require_access(user, session_id)
        entries = entries.filter(session=session_id)
    return paginate_queryset(entries, ordering=NEWEST_FIRST, **page)


def find_entry(*, user: User, item_id: UUID) -> TrashEntry | None:
    """Of several entries that share `item_id`, prefer one that `user` may restore."""
    for level in (Level.EDIT, Level.READ):
        entries = _list_entries(user, level).filter(item_id=item_id)
        if entry := entries.order_by(*NEWEST_FIRST).first():
            return entry
    return None


def list_restorable_entries() -> QuerySet[TrashEntry]:
    cutoff = timezone.now() - RETENTION_PERIOD
    return TrashEntry.objects.filter(is_erasing=False, is_restoring=False, created_at__gt=cutoff)


def list_trashable_models() -> list[type[TrashableItem]]:
    models = [item_type.model for item_type in list_item_types()]
    return [model for model in models if issubclass(model, TrashableItem)]


def _list_entries(user: User, level: Level) -> QuerySet[TrashEntry]:
    """The trashed sessions that `user` owns, and the items of sessions where they have `level`.

    In a direct session each user has only what they deleted, which is what they sent.
    """
    trashed_sessions = Session.with_trash.filter(owner=user, is_trashed=True)
    return list_restorable_entries().filter(
        Q(kind=TrashKind.SESSION, session__in=trashed_sessions)
        | Q(session__in=list_reachable_session_ids(user).filter(level__gte=level)),
        Q(session__peer=None) | Q(deleted_by=user),
    )
