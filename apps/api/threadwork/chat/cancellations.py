"""Cancels a send or an upload, whether its request arrives before or after the cancellation."""

from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.message_edits import erase_message
from threadwork.chat.models import Cancellation, Message
from threadwork.core.errors import NotFoundError
from threadwork.files.deletion import erase_file
from threadwork.files.models import FileItem
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_session


def cancel_item(*, user: User, session_id: UUID, item_id: UUID) -> None:
    """Needs Read, unless the item was posted: erasing it needs the level that deleting it does."""
    with lock_session(user, session_id, Level.READ, allow_archived=True) as write:
        Cancellation.objects.get_or_create(item_id=item_id, user=user)
        messages = Message.objects.filter(session_id=session_id, author=user, deleted=False)
        files = FileItem.objects.filter(session_id=session_id, uploader=user)
        if message := messages.filter(id=item_id).first():
            write.authorize_actor(user, Level.COMMENT)
            erase_message(write, message)
        elif file := files.select_related("message").filter(id=item_id).first():
            write.authorize_actor(user, Level.EDIT)
            erase_file(write, file)
            if file.message is not None:
                erase_message(write, file.message)


def require_not_cancelled(write: SessionWrite, item_id: UUID) -> None:
    """Raise 404, as for a deleted item, if the actor has cancelled `item_id`."""
    if Cancellation.objects.filter(item_id=item_id, user_id=write.actor_id).exists():
        raise NotFoundError("You cancelled this.")
