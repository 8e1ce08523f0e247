"""The one private session of two users.

Both have an Edit grant and nobody has the Owner level, so every owner's action is refused. The
session has no account, so no change to an account or its members affects it.
"""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.accounts.selectors import list_co_members
from threadwork.core.errors import InvalidFieldError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.batches import lock_session_batch
from threadwork.sessions.direct_names import DIRECT_SESSION_NAME, list_direct_sessions
from threadwork.sessions.models import Grant, Level, Session, SessionAccess, SessionType
from threadwork.sessions.writes import lock_session


@transaction.atomic
def get_or_create_direct_session(*, user: User, peer_id: UUID) -> Session:
    if peer_id == user.id:
        raise InvalidFieldError("userId", "Choose someone other than yourself.")
    # The locks, in id order, serialize this with the peer's request and with a user's deletion.
    users = User.objects.filter(id__in=[user.id, peer_id], is_active=True).order_by("id")
    active_ids = list(users.select_for_update(no_key=True).values_list("id", flat=True))
    if existing := list_direct_sessions(user).filter(Q(owner=peer_id) | Q(peer=peer_id)).first():
        return existing
    if len(active_ids) < 2 or not _shares_account_or_session(user, peer_id):
        message = "You can only message people who share an account or a session with you."
        raise InvalidFieldError("userId", message)

    session = Session.objects.create(
        owner=user, peer_id=peer_id, name=DIRECT_SESSION_NAME, type=SessionType.CHAT
    )
    Grant.objects.bulk_create(
        Grant(session=session, user_id=user_id, level=Level.EDIT) for user_id in active_ids
    )
    with lock_session(user, session.id, Level.EDIT) as write:
        write.publish_session_update()
    return write.session


def close_direct_sessions(user: User) -> None:
    """Call after deleting `user` and their grants. The other users keep the history, read-only."""
    with lock_session_batch(list_direct_sessions(user)) as batch:
        Grant.objects.filter(IsAnyOf("session", batch.sessions)).update(level=Level.READ)
        for session in batch.sessions.values():
            # Unsaved: these are for the event, whose only recipient is the other user.
            vars(session)["direct_user_id"] = user.id
            session.name = user.display_name
        batch.update_people_counts(batch.sessions)
        batch.publish_session_updates(batch.sessions)


def _shares_account_or_session(user: User, peer_id: UUID) -> bool:
    if list_co_members(user).filter(user=peer_id).exists():
        return True
    peer_access = SessionAccess.objects.filter(user=peer_id)
    return peer_access.filter(session__in=list_reachable_session_ids(user)).exists()
