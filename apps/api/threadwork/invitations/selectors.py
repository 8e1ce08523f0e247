from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from threadwork.accounts.models import AccountMember, Role, User
from threadwork.accounts.selectors import get_membership, require_admin
from threadwork.core.errors import ForbiddenError, NotFoundError
from threadwork.invitations.models import LIFETIME, Invitation, InvitationState
from threadwork.sessions.access import require_access
from threadwork.sessions.models import Level


class InvitationEndedError(NotFoundError):
    message = "This invitation is no longer valid. Ask for a new one."


def list_authorized_invitations() -> QuerySet[Invitation]:
    """The invitations that their sender could send now."""
    sender_as_admin = AccountMember.objects.filter(
        account=OuterRef("account"), user=OuterRef("sender"), role=Role.ADMIN
    )
    is_owner = Q(session__owner=F("sender"), session__is_trashed=False, session__archived=False)
    invitations = Invitation.objects.filter(
        Exists(sender_as_admin) | is_owner, sender__is_active=True
    )
    return invitations.select_related("sender", "account", "session")


def list_pending_invitations() -> QuerySet[Invitation]:
    """The invitations that can be accepted."""
    return list_authorized_invitations().filter(
        state=InvitationState.PENDING, sent_at__gt=timezone.now() - LIFETIME
    )


def get_received_invitation(*, user: User, invitation_id: UUID) -> Invitation:
    """In any state. Raise 403 if it is for another address."""
    invitation = list_authorized_invitations().filter(id=invitation_id).first()
    if invitation is None:
        raise InvitationEndedError()
    if invitation.email != user.email:
        raise ForbiddenError("This invitation is for another address.", code="other_address")
    return invitation


def list_account_invitations(*, user: User, account_id: UUID) -> QuerySet[Invitation]:
    require_admin(get_membership(user, account_id))
    return _list_unaccepted_invitations().filter(account=account_id)


def list_session_invitations(*, user: User, session_id: UUID) -> QuerySet[Invitation]:
    require_access(user, session_id, Level.OWNER)
    return _list_unaccepted_invitations().filter(session=session_id)


def _list_unaccepted_invitations() -> QuerySet[Invitation]:
    return Invitation.objects.exclude(state=InvitationState.ACCEPTED).prefetch_related("teams")
