"""Account changes that affect nobody's access to a session. The others are in `sharing`."""

from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_account, lock_team
from threadwork.accounts.models import AccountMember, Role, Team, User, generate_invite_code
from threadwork.accounts.selectors import get_member, get_membership, list_teams
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import ApplicationError
from threadwork.core.idempotency import find_repeat


@transaction.atomic
def rename_account(*, user: User, account_id: UUID, name: str) -> AccountMember:
    account = lock_account(user, account_id, Role.ADMIN)
    account.name = name
    account.save(update_fields=["name"])
    publish_account_update(account_id)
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
    member.role = role
    member.save(update_fields=["role"])
    publish_account_update(account_id)
    return member


def require_other_admin(member: AccountMember) -> None:
    """Raise 422 if `member` is the only admin. The account must be locked."""
    if not member.account.members.filter(role=Role.ADMIN).exclude(id=member.id).exists():
        message = "An account needs an admin. Make someone else an admin first."
        raise ApplicationError(message, code="last_admin")


@transaction.atomic
def create_team(*, user: User, account_id: UUID, name: str, team_id: UUID | None = None) -> Team:
    lock_account(user, account_id, Role.ADMIN)
    team = find_repeat(Team, team_id, account_id=account_id)
    if team is None:
        team = Team(id=team_id or uuid4(), account_id=account_id, name=name)
        _save_team(team)
    return list_teams(account_id).get(id=team.id)


@transaction.atomic
def rename_team(*, user: User, team_id: UUID, name: str) -> Team:
    team = lock_team(user, team_id)
    team.name = name
    _save_team(team)
    return list_teams(team.account_id).get(id=team.id)


def _save_team(team: Team) -> None:
    other_teams = Team.objects.filter(account_id=team.account_id).exclude(id=team.id)
    if other_teams.filter(name__iexact=team.name).exists():
        message = "A team with this name already exists."
        raise ApplicationError.for_field("name", message, code="conflict")
    team.save()
    publish_account_update(team.account_id)
