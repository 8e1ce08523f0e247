from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import Account, AccountMember, Role, User
from threadwork.accounts.selectors import get_membership
from threadwork.accounts.services import publish_account_update
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.sessions.tombstones import find_existing_by_id


@transaction.atomic
def create_company(*, user: User, name: str, account_id: UUID | None = None) -> AccountMember:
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
