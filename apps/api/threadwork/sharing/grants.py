from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import AccountMember, Role, Team, User
from threadwork.core.errors import ForbiddenError, InvalidFieldError
from threadwork.invitations.changes import delete_grantee_invitations
from threadwork.sessions.access import get_session, require_unarchived
from threadwork.sessions.models import Grant, Level, Session, TargetType
from threadwork.sessions.services import create_session
from threadwork.sessions.tombstones import create_tombstones, find_existing_by_id
from threadwork.sessions.writes import lock_item, lock_session
from threadwork.sharing.access_changes import apply_access_change

_INVALID_TARGET_MESSAGE = "Choose a person or a team from this session's account."


@transaction.atomic
def create_shared_session(
    *,
    user: User,
    session_id: UUID | None = None,
    grants: Sequence[Mapping[str, Any]] = (),
    **fields: Any,
) -> Session:
    """Create a session with all of `grants`, or nothing. A repeat changes no grant."""
    if not grants:
        return create_session(user=user, session_id=session_id, **fields)
    lock_account(user, lock_user(user.id).current_account_id, Role.MEMBER)
    if existing := find_existing_by_id(Session, session_id, owner_id=user.id):
        return existing

    session = create_session(user=user, session_id=session_id, **fields)
    levels = {(grant["target_type"], grant["target_id"]): grant["level"] for grant in grants}
    if not _are_valid_targets(session, levels):
        raise InvalidFieldError("grants", _INVALID_TARGET_MESSAGE)
    with lock_session(user, session.id, Level.OWNER) as write:
        Grant.objects.bulk_create(
            Grant(session=session, level=level, **{f"{target_type}_id": target_id})
            for (target_type, target_id), level in levels.items()
        )
        apply_access_change(write)
    return write.session


@transaction.atomic
def create_grant(
    *,
    user: User,
    session_id: UUID,
    target_type: str,
    target_id: UUID,
    level: Level,
    grant_id: UUID | None = None,
) -> Grant:
    account = get_session(user, session_id, Level.OWNER).get_account()
    if not account.members.filter(user=user).exists():
        raise ForbiddenError("You're outside this session's account, so you can't add its people.")
    # A concurrent team or membership change locks only the sessions that already have its grant.
    lock_account(user, account.id, Role.MEMBER)
    with lock_session(user, session_id, Level.OWNER) as write:
        if existing := find_existing_by_id(Grant, grant_id, session_id=session_id):
            return existing
        if not _are_valid_targets(write.session, [(target_type, target_id)]):
            raise InvalidFieldError("targetId", _INVALID_TARGET_MESSAGE)
        target = {f"{target_type}_id": target_id}
        if write.session.grants.filter(**target).exists():
            message = "This session is already shared with them."
            raise InvalidFieldError("targetId", message, code="conflict")

        grant = write.session.grants.create(id=grant_id or uuid4(), level=level, **target)
        apply_access_change(write)
        return grant


def update_grant(*, user: User, grant_id: UUID, level: Level) -> Grant:
    with lock_item(user, Grant, grant_id, Level.OWNER, allow_archived=True) as (write, grant):
        if level > grant.level:
            require_unarchived(write.session)
        if level < grant.level:
            delete_grantee_invitations(grant)
        grant.level = level
        grant.save(update_fields=["level"])
        apply_access_change(write)
        return grant


def delete_grant(*, user: User, grant_id: UUID) -> None:
    with lock_item(user, Grant, grant_id, Level.OWNER, allow_archived=True) as (write, grant):
        delete_grantee_invitations(grant)
        create_tombstones([grant.id])
        grant.delete()
        apply_access_change(write)


def _are_valid_targets(session: Session, targets: Collection[tuple[str, UUID]]) -> bool:
    """`targets` are pairs of a `TargetType` and an id."""
    target_ids = [target_id for _, target_id in targets]
    members = AccountMember.objects.filter(account=session.account_id, user__in=target_ids)
    teams = Team.objects.filter(account=session.account_id, id__in=target_ids)
    valid_ids: dict[str, Collection[UUID | None]] = {
        TargetType.USER: set(members.values_list("user_id", flat=True)) - {session.owner_id},
        TargetType.TEAM: set(teams.values_list("id", flat=True)),
        TargetType.ACCOUNT: {session.account_id},
    }
    return all(target_id in valid_ids[target_type] for target_type, target_id in targets)
