from django.db.models import Case, F, OuterRef, Q, QuerySet, When

from threadwork.accounts.models import AccountMember, Role, User
from threadwork.core.expressions import SubqueryCount


def list_memberships(user: User) -> QuerySet[AccountMember]:
    """The user's accounts, annotated for `AccountSerializer`."""
    members = AccountMember.objects.filter(account=OuterRef("account"))
    return (
        user.memberships.select_related("account")
        .annotate(
            is_personal=Q(account__is_personal=True, account__owner=user),
            invite_code=Case(When(role=Role.ADMIN, then=F("account__invite_code"))),
            member_count=SubqueryCount(members.values("id")),
        )
        .order_by("created_at", "id")
    )


def list_co_members(user: User) -> QuerySet[AccountMember]:
    """The memberships of every account that `user` belongs to, including the user's own."""
    return AccountMember.objects.filter(account__in=user.memberships.values("account"))
