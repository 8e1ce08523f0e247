"""The sender's side. No reply or statement depends on whether an address is registered."""

from collections.abc import Collection, Iterator
from contextlib import ExitStack, contextmanager
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import Role, User
from threadwork.accounts.selectors import list_co_members
from threadwork.core.errors import ApplicationError, ForbiddenError, InvalidFieldError
from threadwork.core.scheduling import enqueue_job
from threadwork.invitations.changes import delete_invitations, publish_invitation_update
from threadwork.invitations.emails import is_plain_address
from threadwork.invitations.jobs import send_queued_emails
from threadwork.invitations.models import Invitation, InvitationEmail, InvitationState
from threadwork.invitations.rate_limits import enforce_email_limits, hash_mailbox
from threadwork.invitations.selectors import InvitationEndedError
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session

# Within this interval, a repeated request is a double tap or a retry, and sends no second email.
DUPLICATE_INTERVAL = timedelta(minutes=1)


@transaction.atomic
def invite_to_account(
    *, user: User, account_id: UUID, email: str, team_ids: Collection[UUID] = ()
) -> Invitation:
    """Inviting an address again renews its invitation, so the earlier link keeps working."""
    lock_user(user.id)
    account = lock_account(user, account_id, Role.ADMIN)
    if account.members.filter(user__email=email).exists():
        raise InvalidFieldError("email", "Already a member.", code="has_access")
    teams = list(account.teams.filter(id__in=team_ids))
    if len(teams) != len(team_ids):
        raise InvalidFieldError("teamIds", "One of these teams was deleted. Choose again.")
    invitation = account.invitations.filter(email=email).first()
    invitation = invitation or Invitation(account=account, email=email)
    _send_invitation(invitation, sender=user)
    invitation.teams.set(teams)
    return invitation


@transaction.atomic
def invite_to_session(*, user: User, session_id: UUID, email: str, level: Level) -> Invitation:
    lock_user(user.id)
    with lock_session(user, session_id, Level.OWNER) as write:
        # Only among the people whose addresses the sender can see anyway.
        co_member = list_co_members(user).filter(user__email=email).first()
        if co_member and write.levels.get(co_member.user_id, 0) >= level:
            raise InvalidFieldError("email", "Already has access.", code="has_access")
        invitation = write.session.invitations.filter(email=email).first()
        invitation = invitation or Invitation(session=write.session, email=email)
        invitation.level = level
        _send_invitation(invitation, sender=user)
        return invitation


def resend_invitation(*, user: User, invitation_id: UUID) -> Invitation:
    with _lock_invitation(user, invitation_id, allow_archived=False) as invitation:
        _send_invitation(invitation, sender=user)
        return invitation


def withdraw_invitation(*, user: User, invitation_id: UUID) -> None:
    with _lock_invitation(user, invitation_id, allow_archived=True):
        delete_invitations(Invitation.objects.filter(id=invitation_id))


@contextmanager
def _lock_invitation(
    user: User, invitation_id: UUID, *, allow_archived: bool
) -> Iterator[Invitation]:
    """Lock its account for an admin, or its session for the owner, and load it under the lock."""
    with transaction.atomic(), ExitStack() as stack:
        lock_user(user.id)
        invitation = _get_invitation(invitation_id)
        if invitation.account_id:
            lock_account(user, invitation.account_id, Role.ADMIN)
        if invitation.session_id:
            stack.enter_context(
                lock_session(
                    user, invitation.session_id, Level.OWNER, allow_archived=allow_archived
                )
            )
        invitation = _get_invitation(invitation_id)
        if invitation.state == InvitationState.ACCEPTED:
            raise ApplicationError("They've already accepted.", code="conflict")
        yield invitation


def _get_invitation(invitation_id: UUID) -> Invitation:
    invitation = Invitation.objects.filter(id=invitation_id).first()
    if invitation is None:
        raise InvitationEndedError("This invitation was withdrawn.")
    return invitation


def _send_invitation(invitation: Invitation, *, sender: User) -> None:
    """Save `invitation` as pending from now on, and queue its email."""
    sender_email = str(sender.email)
    if not is_plain_address(sender_email):
        raise ForbiddenError("Invitations can't be sent from your address. Share the link instead.")
    recent_emails = InvitationEmail.objects.filter(
        invitation=invitation.id, created_at__gt=timezone.now() - DUPLICATE_INTERVAL
    )
    is_duplicate = recent_emails.exists() and not invitation.is_undeliverable

    invitation.sender, invitation.sent_at = sender, timezone.now()
    invitation.state, invitation.is_undeliverable = InvitationState.PENDING, False
    invitation.save()
    publish_invitation_update(Invitation.objects.filter(id=invitation.id))
    if is_duplicate:
        return

    sender_key, recipient_key = hash_mailbox(sender_email), hash_mailbox(invitation.email)
    enforce_email_limits(sender_key=sender_key, recipient_key=recipient_key)
    # The new email replaces one that still awaits a retry.
    invitation.emails.update(next_attempt_at=None)
    invitation.emails.create(sender_key=sender_key, recipient_key=recipient_key)
    enqueue_job(send_queued_emails)
