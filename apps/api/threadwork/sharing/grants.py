from uuid import UUID, uuid4

from threadwork.accounts.models import AccountMember, Team, User
from threadwork.core.errors import ApplicationError
from threadwork.core.idempotency import find_repeat
from threadwork.notifications.models import NotificationKind
from threadwork.notifications.services import create_notifications
from threadwork.sessions.models import Grant, Level, Session, TargetType
from threadwork.sessions.writes import lock_session


def create_grant(
    *,
    user: User,
    session_id: UUID,
    target_type: str,
    target_id: UUID,
    level: Level,
    grant_id: UUID | None = None,
) -> Grant:
    with lock_session(user, session_id, Level.OWNER) as write:
        if existing := find_repeat(Grant, grant_id, session_id=session_id):
            return existing
        if not _is_valid_target(write.session, target_type, target_id):
            message = "Choose a person or a team from this session's account."
            raise ApplicationError.for_field("targetId", message)
        target = {f"{target_type}_id": target_id}
        if write.session.grants.filter(**target).exists():
            message = "This session is already shared with them."
            raise ApplicationError.for_field("targetId", message, code="conflict")

        grant = write.session.grants.create(id=grant_id or uuid4(), level=level, **target)
        previous_levels = write.refresh_access()
        gained_user_ids = write.levels.keys() - previous_levels.keys()
        create_notifications(write, kind=NotificationKind.SHARED, user_ids=gained_user_ids)
        return grant


def _is_valid_target(session: Session, target_type: str, target_id: UUID) -> bool:
    if target_type == TargetType.USER:
        members = AccountMember.objects.filter(account_id=session.account_id)
        return target_id != session.owner_id and members.filter(user_id=target_id).exists()
    if target_type == TargetType.TEAM:
        return Team.objects.filter(account_id=session.account_id, id=target_id).exists()
    return target_id == session.account_id
