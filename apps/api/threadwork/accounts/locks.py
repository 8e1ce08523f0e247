"""Row locks for account changes. Call them inside a transaction.

To prevent deadlocks, every caller locks in the same order: user, accounts, sessions.
"""

from uuid import UUID

from threadwork.accounts.models import Account, Role, Team, User
from threadwork.accounts.selectors import get_membership, require_admin
from threadwork.core.errors import NotFoundError


def lock_user(user_id: UUID, *, allow_inactive: bool = False) -> User:
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None or not (user.is_active or allow_inactive):
        raise NotFoundError()
    return user


def lock_account(user: User, account_id: UUID, role: Role) -> Account:
    """Lock an account and require `role` of `user`: 404 for a non-member, else 403."""
    account = Account.objects.select_for_update(no_key=True).filter(id=account_id).first()
    # Read in a statement after the lock, so it includes a demotion that held the lock.
    membership = get_membership(user, account_id)
    if account is None:
        raise NotFoundError()
    if role == Role.ADMIN:
        require_admin(membership)
    return account


def lock_team(user: User, team_id: UUID) -> Team:
    """Lock a team's account for one of its admins. The team is loaded under the lock."""
    matches = Team.objects.filter(id=team_id, account__members__user=user)
    account_id = matches.values_list("account_id", flat=True).first()
    if account_id is None:
        raise NotFoundError()
    lock_account(user, account_id, Role.ADMIN)
    team = matches.first()
    if team is None:
        raise NotFoundError()
    return team
