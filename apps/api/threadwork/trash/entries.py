"""The two actions on an entry: restoring it, and erasing it before it expires."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.access import get_session, list_reachable_session_ids, require_access
from threadwork.sessions.deletion import lock_trashed_session, restore_session
from threadwork.sessions.items import get_item_type
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.trash.jobs import start_erasure
from threadwork.trash.models import TrashEntry, TrashKind
from threadwork.trash.selectors import find_entry, list_restorable_entries, list_trashable_models
from threadwork.trash.services import publish_trash_update


@dataclass
class Restoration:
    id: UUID
    kind: str
    session_id: UUID


def restore_entry(*, user: User, item_id: UUID) -> Restoration:
    """Repeating it, as after a lost response, succeeds and changes nothing."""
    with _lock_entry(user, item_id) as locked:
        if locked is None:
            return _get_earlier_restoration(user, item_id)
        write, entry = locked
        if entry.kind == TrashKind.SESSION:
            restore_session(write)
        else:
            restore_item = get_item_type(entry.kind).restore_item
            if restore_item is None:
                raise TypeError(f"The ItemType of kind={entry.kind} has no restore_item")
            restore_item(write, entry)
        publish_trash_update(write, entry)
        if not entry.is_restoring:
            entry.delete()
        return Restoration(item_id, entry.kind, entry.session_id)


def erase_entry(*, user: User, item_id: UUID) -> None:
    with _lock_entry(user, item_id) as locked:
        if locked is None:
            raise NotFoundError()
        write, entry = locked
        publish_trash_update(write, entry)
        # The notification of a deletion stops showing the item's title.
        publish_feed_update(user_ids=write.levels)
        start_erasure(TrashEntry.objects.filter(id=entry.id))


@contextmanager
def _lock_entry(user: User, item_id: UUID) -> Iterator[tuple[SessionWrite, TrashEntry] | None]:
    """Authorize `user` and lock the session and the entry. Yields None if there is no entry."""
    found = find_entry(user=user, item_id=item_id)
    if found is None:
        yield None
        return
    if found.kind == TrashKind.SESSION:
        session_lock = lock_trashed_session(user, found.session_id)
    else:
        session_lock = lock_session(user, found.session_id, Level.EDIT)
    with session_lock as write:
        # The expiry job sets `is_erasing` without the session lock, so the row is locked too.
        entry = list_restorable_entries().select_for_update().filter(id=found.id).first()
        yield (write, entry) if entry else None


def _get_earlier_restoration(user: User, item_id: UUID) -> Restoration:
    """Raise 404 unless `item_id` is an item or session that is not in the trash."""
    for model in list_trashable_models():
        items = model.objects.filter(id=item_id, session__in=list_reachable_session_ids(user))
        if item := items.first():
            require_access(user, item.session_id, Level.EDIT)
            return Restoration(item_id, item.item_kind, item.session_id)
    return Restoration(item_id, TrashKind.SESSION, get_session(user, item_id, Level.OWNER).id)
