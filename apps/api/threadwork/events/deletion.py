from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityAction
from threadwork.chat.cards import detach_card, reattach_card
from threadwork.events.models import Event
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_item, untrash_item


def delete_event(*, user: User, event_id: UUID) -> Tombstone:
    with lock_item(user, Event, event_id, Level.EDIT) as (write, event):
        detach_card(write, message_id=event.message_id)
        return trash_item(write, event, title=event.title)


def restore_event(write: SessionWrite, entry: TrashEntry) -> None:
    write.require_full_session()
    event = untrash_item(Event, entry)
    write.save_item(event)
    write.record_activity([event], ActivityAction.RESTORED)
    reattach_card(write, event.message, item_id=event.id, preview=event.title)
