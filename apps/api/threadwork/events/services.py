from datetime import datetime
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.chat.cards import post_card, rename_card
from threadwork.chat.notifications import notify_posted
from threadwork.events.models import Event
from threadwork.events.schedule import validate_schedule
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item, lock_session


def create_event(
    *,
    user: User,
    session_id: UUID,
    title: str,
    start_at: datetime,
    end_at: datetime,
    all_day: bool = False,
    notes: str = "",
    event_id: UUID | None = None,
) -> Event:
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Event, event_id):
            return existing
        write.require_full_session()
        validate_schedule(start_at=start_at, end_at=end_at, all_day=all_day)
        event = Event(
            id=event_id or uuid4(),
            creator=user,
            title=title,
            start_at=start_at,
            end_at=end_at,
            all_day=all_day,
            notes=notes,
        )
        notify_posted(write, [post_card(write, event, preview=title)])
        return event


def update_event(
    *, user: User, event_id: UUID, previous: Values | None = None, **changes: str | datetime | bool
) -> Event:
    """Apply `changes`, and validate them together with the fields that they omit."""
    with lock_item(user, Event, event_id, Level.EDIT) as (write, event):
        check_edit_conflicts(event, changes, previous)
        if all(getattr(event, field) == value for field, value in changes.items()):
            return event
        for field, value in changes.items():
            setattr(event, field, value)
        validate_schedule(start_at=event.start_at, end_at=event.end_at, all_day=event.all_day)
        write.save_item(event)
        if "title" in changes:
            rename_card(write, message_id=event.message_id, preview=event.title)
        return event
