from django.db import transaction

from threadwork.accounts.models import Account, AccountMember, User
from threadwork.accounts.selectors import list_memberships
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import ApplicationError
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions


@transaction.atomic
def join_account(*, user: User, invite_code: str) -> AccountMember:
    """Add `user` to the account with `invite_code` and make it their current account."""
    account = Account.objects.select_for_update(no_key=True).filter(invite_code=invite_code).first()
    if account is None:
        message = "No account has this invite code. Check it, or ask an admin for the current one."
        raise ApplicationError.for_field("inviteCode", message)

    if not account.members.filter(user=user).exists():
        shared_sessions = Session.objects.filter(grants__account=account)
        with lock_sessions(shared_sessions, actor_id=user.id) as writes:
            account.members.create(user=user)
            for write in writes:
                write.refresh_access()

    user.account = account
    user.save(update_fields=["account"])
    publish_account_update(account.id)
    return list_memberships(user).get(account=account)
