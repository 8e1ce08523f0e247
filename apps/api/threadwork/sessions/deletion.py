from uuid import UUID

from threadwork.accounts.models import User
from threadwork.files.deletion import delete_stored_bytes
from threadwork.files.models import FileItem
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.models import Level, Session
from threadwork.sessions.serializers import SessionDeletionReason
from threadwork.sessions.tombstones import create_tombstones
from threadwork.sessions.writes import SessionWrite, lock_session


def delete_session(*, user: User, session_id: UUID) -> None:
    with lock_session(user, session_id, Level.OWNER, allow_archived=True) as write:
        destroy_session(write)


def destroy_session(write: SessionWrite) -> None:
    """Delete a locked session with all of its content. Its files are deleted after commit."""
    session = write.session
    delete_stored_bytes(FileItem.objects.filter(session=session))
    write.publish_session_delete(write.levels, SessionDeletionReason.DELETED)
    publish_feed_update(user_ids=write.levels)
    create_tombstones([session.id])
    # Unlike `session.delete()`, this keeps `session.id`, which the lock still needs.
    Session.objects.filter(id=session.id).delete()
