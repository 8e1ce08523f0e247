"""A trashed session is absent from `Session.objects` and from the permission view.

Its content is not touched, so deleting and restoring take the same time at any size.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import Account, User
from threadwork.core.errors import NotFoundError
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.invitations.changes import delete_invitations
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.direct_names import list_direct_sessions
from threadwork.sessions.models import Level, Session
from threadwork.sessions.serializers import SessionDeletionReason
from threadwork.sessions.tombstones import create_tombstones
from threadwork.sessions.writes import SessionWrite, lock_session, lock_sessions
from threadwork.sharing.access_changes import apply_missed_access_changes
from threadwork.trash.jobs import start_erasure
from threadwork.trash.models import TrashEntry, TrashKind
from threadwork.trash.services import create_entry


def delete_session(*, user: User, session_id: UUID) -> None:
    with lock_session(user, session_id, Level.OWNER, allow_archived=True) as write:
        trash_session(write)


def trash_session(write: SessionWrite) -> None:
    session = write.session
    write.publish_session_delete(write.levels, SessionDeletionReason.DELETED)
    publish_feed_update(user_ids=write.levels)
    delete_invitations(session.invitations.all())
    create_tombstones([session.id])
    create_entry(write, kind=TrashKind.SESSION, item_id=session.id, title=session.name)
    session.is_trashed = True
    session.save(update_fields=["is_trashed"])


def restore_session(write: SessionWrite) -> None:
    write.session.is_trashed = False
    write.session.save(update_fields=["is_trashed"])
    apply_missed_access_changes(write)


def erase_owned_sessions(user: User) -> None:
    """Erase the sessions that the deleted `user` left without participants, and their trashed ones.

    Call after transferring their shared sessions, with the others still locked.
    """
    sessions = Session.objects.filter(
        Q(owner=user, peer=None) | Q(id__in=list_direct_sessions(user).filter(grants=None))
    )
    entries = [
        TrashEntry(
            kind=TrashKind.SESSION, item_id=session_id, session_id=session_id, deleted_by=user
        )
        for session_id in sessions.values_list("id", flat=True)
    ]
    TrashEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)
    create_tombstones(entry.item_id for entry in entries)
    sessions.update(is_trashed=True)
    is_own = Q(session__owner=user) | Q(session__peer=user)
    start_erasure(TrashEntry.objects.filter(is_own, kind=TrashKind.SESSION))


@contextmanager
def lock_trashed_session(user: User, session_id: UUID) -> Iterator[SessionWrite]:
    """Lock a session that `user` owns, whether it is still in the trash or not.

    A change to an account's members or teams locks no trashed session, so this locks the account.
    """
    sessions = Session.with_trash.filter(id=session_id, owner=user)
    with transaction.atomic():
        lock_user(user.id)
        accounts = Account.objects.filter(id__in=sessions.values("account"))
        list(accounts.select_for_update(no_key=True))
        with lock_sessions(sessions) as writes:
            if not writes:
                raise NotFoundError()
            yield writes[0]
