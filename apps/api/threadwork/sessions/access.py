"""Effective permission. Reads use these functions, and writes use `sessions.writes`."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from django.db.models import F, QuerySet

from threadwork.accounts.models import User
from threadwork.core.errors import ForbiddenError, NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Level, Session, SessionAccess, SyncedItem

Item = TypeVar("Item", bound=SyncedItem)

_LEVEL_ERROR_MESSAGES = {
    Level.COMMENT: "You can only read this session.",
    Level.EDIT: "You need Edit access to do this.",
    Level.OWNER: "Only the session's owner can do this.",
}
_LEVELS = SessionAccess.objects.values_list("user_id", "level")
_REVISIONS = SessionAccess.objects.values_list("session__revision", flat=True)
_SESSIONS = Session.objects.alias(viewer_id=F("access__user")).annotate(level=F("access__level"))


def require_level(actual: int | None, required: Level) -> None:
    """Raise 404 if `actual` is None, which hides that the session exists; 403 below `required`."""
    if actual is None:
        raise NotFoundError()
    if actual < required:
        raise ForbiddenError(_LEVEL_ERROR_MESSAGES[required])


def require_unarchived(session: Session) -> None:
    if session.archived:
        raise ForbiddenError("This session is archived.", code="archived")


def require_not_direct(session: Session) -> None:
    if session.is_direct:
        raise ForbiddenError("This isn't possible in a direct conversation.")


def list_reachable_sessions(user: User) -> QuerySet[Session]:
    """Each session is annotated with the user's `level`."""
    return _SESSIONS.filter(viewer_id=user.id)


def list_reachable_session_ids(user: User) -> QuerySet[SessionAccess, UUID]:
    """For `session__in=` filters, as a subquery."""
    return SessionAccess.objects.filter(user=user).values_list("session_id", flat=True)


def get_levels(session_id: UUID) -> dict[UUID, int]:
    """The level of every user with access, by user id."""
    return dict(_LEVELS.filter(session_id=session_id))


def get_levels_by_session(
    session_ids: Collection[UUID], user_ids: Collection[UUID] | None = None
) -> dict[UUID, dict[UUID, int]]:
    """`get_levels` for each of `session_ids` in one statement, optionally for `user_ids` only."""
    access = SessionAccess.objects.filter(IsAnyOf("session_id", session_ids))
    if user_ids is not None:
        access = access.filter(IsAnyOf("user_id", user_ids))
    levels: dict[UUID, dict[UUID, int]] = {session_id: {} for session_id in session_ids}
    for session_id, user_id, level in access.values_list("session_id", "user_id", "level"):
        levels[session_id][user_id] = level
    return levels


def require_access(user: User, session_id: UUID, level: Level = Level.READ) -> None:
    """Like `get_session`, but cheaper, for a caller that needs no field of the session."""
    access = SessionAccess.objects.filter(user=user, session_id=session_id)
    require_level(next(iter(access.values_list("level", flat=True)), None), level)


def get_revision(user: User, session_id: UUID) -> int:
    """`require_access` for Read, and the session's revision, in one statement."""
    revisions = list(_REVISIONS.filter(user=user, session_id=session_id))
    if not revisions:
        raise NotFoundError()
    return revisions[0]


def get_session(user: User, session_id: UUID, level: Level = Level.READ) -> Session:
    """Load and authorize a session in one statement."""
    session = next(iter(_SESSIONS.filter(viewer_id=user.id, id=session_id)), None)
    if session is None:
        raise NotFoundError()
    require_level(vars(session)["level"], level)
    return session


def get_item(user: User, items: QuerySet[Item], item_id: UUID) -> Item:
    """Load one of `items` that `user` can read."""
    item = items.filter(id=item_id).first()
    if item is None:
        raise NotFoundError()
    require_access(user, item.session_id)
    return item


def list_unarchived_session_ids(user: User) -> QuerySet[SessionAccess, UUID]:
    return list_reachable_session_ids(user).filter(session__archived=False)
