from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.sessions.access import get_session
from threadwork.sessions.items import list_item_types
from threadwork.sessions.models import MoveTombstone, Session, Tombstone


def get_changes(*, user: User, session_id: UUID, after_revision: int) -> dict[str, Any]:
    """Every item changed after `after_revision`, in the shape of `ChangesSerializer`."""
    # Read before the rows: a concurrent write is then sent again, never skipped.
    revision = get_session(user, session_id).revision
    sources: dict[str, QuerySet[Any]] = {
        **{item_type.list_name: item_type.get_queryset() for item_type in list_item_types()},
        "deletions": Tombstone.objects.all(),
        "moves": MoveTombstone.objects.all(),
    }
    no_changes = {"revision": revision, **{name: [] for name in sources}}
    # A client ahead of the server holds state from before a restore, and must reload.
    if after_revision >= revision:
        return {**no_changes, "is_complete": after_revision == revision}

    changes = {}
    for name, source in sources.items():
        rows = source.filter(session_id=session_id, revision__gt=after_revision)
        changes[name] = list(rows.order_by("revision")[: limits.CHANGED_ITEMS + 1])
        if len(changes[name]) > limits.CHANGED_ITEMS:
            return {**no_changes, "is_complete": False}
    # Read after the tombstones, so it includes each one that expired during this request.
    if Session.objects.filter(id=session_id, pruned_revision__gt=after_revision).exists():
        return {**no_changes, "is_complete": False}
    changes["deletions"] += changes.pop("moves")
    return {"revision": revision, "is_complete": True, **changes}
