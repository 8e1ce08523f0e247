from threadwork.accounts.models import Account, generate_invite_code
from threadwork.sessions.models import Session


def delete_account_if_unused(account: Account) -> None:
    """Delete the locked `account` once it has no member, and its last session has been erased."""
    if account.members.exists():
        return
    if Session.with_trash.filter(account=account).exists():
        # Nobody knows the new code, so nobody can join before the erasure calls this again.
        account.invite_code = generate_invite_code()
        account.save(update_fields=["invite_code"])
    else:
        account.delete()
