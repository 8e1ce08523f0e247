from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, QuerySet

from threadwork.accounts.models import AccountMember, User
from threadwork.sessions.access import get_session
from threadwork.sessions.models import AccessRequest, AccessRequestState, Grant, Level, TargetType


@dataclass
class GrantTarget:
    target_type: TargetType
    target_id: UUID
    name: str
    member_count: int = 1
    email: str | None = None


def list_grants(*, user: User, session_id: UUID) -> QuerySet[Grant]:
    return get_session(user, session_id, Level.OWNER).grants.order_by("created_at", "id")


def list_grant_targets(*, user: User, session_id: UUID) -> list[GrantTarget]:
    """The session's account, its teams, and its members other than the owner.

    An owner outside the account gets only the targets that have a grant, without addresses.
    """
    session = get_session(user, session_id, Level.OWNER)
    account = session.get_account()
    teams = account.teams.annotate(member_count=Count("members")).order_by("name", "id")
    members = list(User.objects.filter(memberships__account=account).order_by("display_name", "id"))
    is_member = user in members
    targets = [
        GrantTarget(TargetType.ACCOUNT, account.id, account.name, len(members)),
        *(GrantTarget(TargetType.TEAM, team.id, team.name, team.member_count) for team in teams),
        *(
            GrantTarget(
                TargetType.USER,
                member.id,
                member.display_name,
                email=member.email if is_member else None,
            )
            for member in members
            if member.id != user.id
        ),
    ]
    if is_member:
        return targets
    granted_ids = {grant.target_id for grant in session.grants.all()}
    return [target for target in targets if target.target_id in granted_ids]


def list_pending_requests(*, user: User) -> QuerySet[AccessRequest]:
    """The requests that `user` can decide: those for the unarchived sessions that they own."""
    sessions = user.owned_sessions.filter(archived=False, peer=None)
    return _filter_pending_requests(AccessRequest.objects.filter(session__in=sessions))


def list_session_requests(*, user: User, session_id: UUID) -> QuerySet[AccessRequest]:
    session = get_session(user, session_id, Level.OWNER)
    return _filter_pending_requests(session.access_requests.all())


def find_own_request(*, user: User, session_id: UUID) -> AccessRequest | None:
    """The latest request that `user` made for `session_id`, in any state."""
    return user.access_requests.filter(session_id=session_id).order_by("created_at").last()


def _filter_pending_requests(requests: QuerySet[AccessRequest]) -> QuerySet[AccessRequest]:
    """Annotated for `PendingAccessRequestSerializer`."""
    members = AccountMember.objects.filter(
        account=OuterRef("session__account"), user=OuterRef("user")
    )
    return requests.filter(state=AccessRequestState.PENDING).annotate(is_outside=~Exists(members))
