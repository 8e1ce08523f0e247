from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_account
from threadwork.accounts.models import AccountMember, Role, Team, User
from threadwork.core.errors import InvalidFieldError
from threadwork.sessions.access import get_session, require_unarchived
from threadwork.sessions.models import Grant, Level, Session, TargetType
from threadwork.sessions.tombstones import create_tombstones, find_existing_by_id
from threadwork.sessions.writes import lock_item, lock_session
from threadwork.sharing.access_changes import apply_access_change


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
    # A concurrent team or membership change locks only the sessions that already have its grant.
    lock_account(user, get_session(user, session_id, Level.OWNER).get_account().id, Role.MEMBER)
    with lock_session(user, session_id, Level.OWNER) as write:
        if existing := find_existing_by_id(Grant, grant_id, session_id=session_id):
            return existing
        if not _is_valid_target(write.session, target_type, target_id):
            message = "Choose a person or a team from this session's account."
            raise InvalidFieldError("targetId", message)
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
        grant.level = level
        grant.save(update_fields=["level"])
        apply_access_change(write)
        return grant


def delete_grant(*, user: User, grant_id: UUID) -> None:
    with lock_item(user, Grant, grant_id, Level.OWNER, allow_archived=True) as (write, grant):
        create_tombstones([grant.id])
        grant.delete()
        apply_access_change(write)


def _is_valid_target(session: Session, target_type: str, target_id: UUID) -> bool:
    if target_type == TargetType.USER:
        members = AccountMember.objects.filter(account=session.account)
        return target_id != session.owner_id and members.filter(user_id=target_id).exists()
    if target_type == TargetType.TEAM:
        return Team.objects.filter(account=session.account, id=target_id).exists()
    return target_id == session.account_id
