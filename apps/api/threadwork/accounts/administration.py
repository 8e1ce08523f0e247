"""Account changes that affect nobody's access to a session."""

from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_account
from threadwork.accounts.models import AccountMember, Role, User, generate_invite_code
from threadwork.accounts.selectors import get_member, get_membership
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import ApplicationError
from threadwork.invitations.changes import delete_invitations, publish_invitation_update
from threadwork.invitations.models import Invitation


@transaction.atomic
def rename_account(*, user: User, account_id: UUID, name: str) -> AccountMember:
    account = lock_account(user, account_id, Role.ADMIN)
    account.name = name
    account.save(update_fields=["name"])
    publish_account_update(account_id)
    publish_invitation_update(Invitation.objects.filter(account=account_id))
    return get_membership(user, account_id)


@transaction.atomic
def rotate_invite_code(*, user: User, account_id: UUID) -> AccountMember:
    account = lock_account(user, account_id, Role.ADMIN)
    account.invite_code = generate_invite_code()
    account.save(update_fields=["invite_code"])
    publish_account_update(account_id)
    return get_membership(user, account_id)


@transaction.atomic
def set_member_role(*, user: User, account_id: UUID, member_id: UUID, role: str) -> AccountMember:
    lock_account(user, account_id, Role.ADMIN)
    member = get_member(account_id, member_id)
    if role != Role.ADMIN:
        if member.is_permanent:
            message = "Everyone stays an admin of their own personal account."
            raise ApplicationError(message, code="personal_account")
        require_other_admin(member)
        delete_invitations(member.account.invitations.filter(sender=member_id))
    member.role = role
    member.save(update_fields=["role"])
    publish_account_update(account_id)
    return member


def require_other_admin(member: AccountMember) -> None:
    """Raise 422 if `member` is the only admin. The account must be locked."""
    if not member.account.members.filter(role=Role.ADMIN).exclude(id=member.id).exists():
        message = "An account needs an admin. Make someone else an admin first."
        raise ApplicationError(message, code="last_admin")
