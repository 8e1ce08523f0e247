from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.errors import NotFoundError
from threadwork.sessions.items import list_item_types
from threadwork.sessions.models import MoveTombstone, Session, SessionAccess, Tombstone


def get_changes(*, user: User, session_id: UUID, after_revision: int) -> dict[str, Any]:
    """Every item changed after `after_revision`, in the shape of `ChangesSerializer`."""
    # Read before the rows: a concurrent write is then sent again, never skipped.
    rows = list(_build_revisions_queryset().filter(user=user, session_id=session_id))
    if not rows:
        raise NotFoundError()
    [(revision, *latest_revisions)] = rows
    sources = _get_sources()
    no_changes = {"revision": revision, **{name: [] for name in sources}}
    # A client ahead of the server holds state from before a restore, and must reload.
    if after_revision >= revision:
        return {**no_changes, "is_complete": after_revision == revision}

    changes: dict[str, list[Any]] = {name: [] for name in sources}
    for (name, source), latest_revision in zip(sources.items(), latest_revisions, strict=True):
        if latest_revision is None or latest_revision <= after_revision:
            continue
        items = source.filter(session_id=session_id, revision__gt=after_revision)
        changes[name] = list(items.order_by("revision")[: limits.CHANGED_ITEMS + 1])
        if len(changes[name]) > limits.CHANGED_ITEMS:
            return {**no_changes, "is_complete": False}
    # Read after the tombstones, so it includes each one that expired during this request.
    if Session.objects.filter(id=session_id, pruned_revision__gt=after_revision).exists():
        return {**no_changes, "is_complete": False}
    changes["deletions"] += changes.pop("moves")
    return {"revision": revision, "is_complete": True, **changes}


def _get_sources() -> dict[str, QuerySet[Any]]:
    return {
        **{item_type.list_name: item_type.get_queryset() for item_type in list_item_types()},
        "deletions": Tombstone.objects.all(),
        "moves": MoveTombstone.objects.all(),
    }


@cache
def _build_revisions_queryset() -> QuerySet[SessionAccess, Any]:
    """The session's revision, then each source's latest, so that only changed ones are read."""
    latest_revisions = (
        Subquery(
            source.filter(session=OuterRef("session")).order_by("-revision").values("revision")[:1]
        )
        for source in _get_sources().values()
    )
    return SessionAccess.objects.values_list("session__revision", *latest_revisions)
