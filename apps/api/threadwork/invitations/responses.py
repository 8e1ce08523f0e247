"""The recipient's side: accepting and declining."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from threadwork.accounts.locks import lock_user
from threadwork.accounts.memberships import add_member
from threadwork.accounts.models import Account, User
from threadwork.core.errors import ApplicationError
from threadwork.invitations.changes import publish_invitation_update
from threadwork.invitations.models import Invitation, InvitationState
from threadwork.invitations.selectors import InvitationEndedError, get_received_invitation
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions, select_for_write
from threadwork.sharing.access_changes import apply_access_change


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: UUID) -> Invitation:
    invitation = _lock_invitation(user, invitation_id)
    if invitation.state == InvitationState.ACCEPTED:
        # A retry. It must not give back access that has ended since.
        if not _has_access(user, invitation):
            raise InvitationEndedError()
        return invitation
    _require_pending(invitation)
    if invitation.account:
        add_member(invitation.account, user)
    elif invitation.level:
        _grant_access(user, Session.objects.filter(invitations=invitation), invitation.level)
    return _set_state(invitation, InvitationState.ACCEPTED)


@transaction.atomic
def decline_invitation(*, user: User, invitation_id: UUID) -> None:
    invitation = _lock_invitation(user, invitation_id)
    if invitation.state != InvitationState.DECLINED:
        _require_pending(invitation)
        _set_state(invitation, InvitationState.DECLINED)


def _lock_invitation(user: User, invitation_id: UUID) -> Invitation:
    """Lock its account or session, which whatever ends an invitation locks too."""
    lock_user(user.id)
    get_received_invitation(user=user, invitation_id=invitation_id)
    accounts = Account.objects.filter(invitations=invitation_id)
    list(accounts.select_for_update(of=["self"], no_key=True))
    list(select_for_write(Session.objects.filter(invitations=invitation_id)))
    return get_received_invitation(user=user, invitation_id=invitation_id)


def _require_pending(invitation: Invitation) -> None:
    if invitation.current_state == InvitationState.EXPIRED:
        raise ApplicationError("This invitation has expired. Ask for a new one.", code="expired")
    if invitation.state != InvitationState.PENDING:
        raise ApplicationError(f"You already {invitation.state} this invitation.", code="conflict")


def _has_access(user: User, invitation: Invitation) -> bool:
    if invitation.account:
        return invitation.account.members.filter(user=user).exists()
    return list_reachable_session_ids(user).filter(session=invitation.session).exists()


def _grant_access(user: User, sessions: QuerySet[Session], level: int) -> None:
    """Never lowers a grant that the user already has."""
    with lock_sessions(sessions, actor_id=user.id) as [write]:
        grants = write.session.grants
        grants.get_or_create(user=user, defaults={"level": level})
        grants.filter(user=user, level__lt=level).update(level=level)
        apply_access_change(write)


def _set_state(invitation: Invitation, state: InvitationState) -> Invitation:
    invitations = Invitation.objects.filter(id=invitation.id)
    invitations.update(state=state)
    publish_invitation_update(invitations)
    invitation.state = state
    return invitation
