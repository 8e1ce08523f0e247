"""Account changes that affect nobody's access to a session."""

from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import Account, AccountMember, Role, User, generate_invite_code
from threadwork.accounts.selectors import get_member, get_membership
from threadwork.accounts.services import publish_account_update
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.invitations.changes import delete_invitations, publish_invitation_update
from threadwork.invitations.models import Invitation
from threadwork.sessions.tombstones import find_existing_by_id


@transaction.atomic
def create_account(*, user: User, name: str, account_id: UUID | None = None) -> AccountMember:
    """Create an account with `user` as its admin, and make it their current account."""
    user = lock_user(user.id)
    if existing := find_existing_by_id(Account, account_id, owner_id=user.id):
        return get_membership(user, existing.id)
    if user.memberships.filter(account__owner=user).count() >= limits.OWNED_ACCOUNTS:
        message = f"You can own at most {limits.OWNED_ACCOUNTS} accounts. Leave one first."
        raise ApplicationError(message)

    user.account = Account.objects.create(id=account_id or uuid4(), name=name, owner=user)
    user.save(update_fields=["account"])
    user.account.members.create(user=user, role=Role.ADMIN)
    publish_account_update(user.account.id)
    return get_membership(user, user.account.id)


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
