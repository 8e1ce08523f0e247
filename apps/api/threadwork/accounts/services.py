from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.models import Account, AccountMember, Role, User
from threadwork.accounts.serializers import AccountUpdateSerializer
from threadwork.core import limits
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output

UNNAMED_ACCOUNT = "My account"
PERSONAL_ACCOUNT_SUFFIX = "'s account"


@transaction.atomic
def create_user(*, email: str, user_id: UUID | None = None) -> User:
    user = User(id=user_id or uuid4(), email=email)
    # The two rows refer to each other; their foreign keys are checked at commit.
    user.account = Account.objects.create(name=UNNAMED_ACCOUNT, owner_id=user.id, is_personal=True)
    user.save()
    AccountMember.objects.create(account=user.account, user=user, role=Role.ADMIN)
    return user


def set_personal_account_name(*, user: User) -> None:
    """Replace the placeholder name of the user's own account, which others see on joining."""
    account = user.owned_accounts.filter(is_personal=True, name=UNNAMED_ACCOUNT).first()
    if account is not None:
        owner_name = user.display_name[: limits.ACCOUNT_NAME - len(PERSONAL_ACCOUNT_SUFFIX)]
        account.name = owner_name + PERSONAL_ACCOUNT_SUFFIX
        account.save(update_fields=["name"])
        publish_account_update(account.id)


def publish_account_update(account_id: UUID, *, user_ids: list[UUID] | None = None) -> None:
    """Make `user_ids`, by default the account's members, refetch the account."""
    if user_ids is None:
        members = AccountMember.objects.filter(account_id=account_id)
        user_ids = list(members.values_list("user_id", flat=True))
    payload = serialize_output(AccountUpdateSerializer, {"account_id": account_id})
    publish_event("account:update", payload, user_ids=user_ids)
