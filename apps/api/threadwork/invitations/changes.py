"""What other apps call when a change ends an invitation."""

from django.db.models import Q, QuerySet

from threadwork.accounts.models import Account, AccountMember, Role, User
from threadwork.core.realtime import publish_event
from threadwork.invitations.models import Invitation, InvitationState
from threadwork.sessions.models import Grant


def delete_invitations(invitations: QuerySet[Invitation]) -> None:
    """Call when their sender loses the right, so that regaining it revives none of them."""
    if publish_invitation_update(invitations):
        invitations.delete()


def delete_member_invitations(account: Account, user: User) -> None:
    """For a departure: those that `user` sent, and those by which they could return."""
    is_in_account = Q(account=account) | Q(session__account=account)
    is_of_user = Q(sender=user) | Q(email=user.email)
    delete_invitations(Invitation.objects.filter(is_in_account, is_of_user))


def delete_grantee_invitations(grant: Grant) -> None:
    """For a lowered or deleted `grant`: those by which its user could regain the level."""
    if grant.user:
        invitations = Invitation.objects.filter(session=grant.session_id, email=grant.user.email)
        delete_invitations(invitations.exclude(state=InvitationState.ACCEPTED))


def publish_invitation_update(invitations: QuerySet[Invitation]) -> bool:
    """Make everyone who can list `invitations` refetch. Returns whether there are any.

    One statement and one event, whether or not a recipient is registered.
    """
    admins = AccountMember.objects.filter(
        account__in=invitations.values("account"), role=Role.ADMIN
    )
    recipients = User.objects.filter(email__in=invitations.values("email"))
    user_ids = list(
        invitations.values_list("sender_id", flat=True).union(
            admins.values_list("user_id", flat=True), recipients.values_list("id", flat=True)
        )
    )
    publish_event("invitation:update", {}, user_ids=user_ids)
    return bool(user_ids)
