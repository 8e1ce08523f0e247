"""Effective permission. Reads use these functions, and writes use `sessions.writes`."""

from typing import Any, TypeVar
from uuid import UUID

from django.db.models import F, QuerySet

from threadwork.accounts.models import User
from threadwork.core.compiled_queries import compile_model_query, compile_values_query
from threadwork.core.errors import ForbiddenError, NotFoundError
from threadwork.sessions.models import Level, Session, SessionAccess, SyncedItem

Item = TypeVar("Item", bound=SyncedItem)

_REFUSALS = {
    Level.COMMENT: "You can only read this session.",
    Level.EDIT: "You need Edit access to do this.",
    Level.OWNER: "Only the session's owner can do this.",
}


def require_level(actual: int | None, required: Level) -> None:
    """Raise 404 without any access, so that a stranger learns nothing, and 403 below `required`."""
    if actual is None:
        raise NotFoundError()
    if actual < required:
        raise ForbiddenError(_REFUSALS[required])


def require_unarchived(session: Session) -> None:
    if session.archived:
        raise ForbiddenError("This session is archived.", code="archived")


def list_reachable_sessions(user: User) -> QuerySet[Session]:
    """Each session is annotated with the user's `level`."""
    return Session.objects.filter(access__user=user).annotate(level=F("access__level"))


def list_reachable_session_ids(user: User) -> QuerySet[SessionAccess, UUID]:
    """For `session__in=` filters, as a subquery."""
    return SessionAccess.objects.filter(user=user).values_list("session_id", flat=True)


@compile_values_query
def _select_reachable_ids(user_id: Any) -> QuerySet[SessionAccess, UUID]:
    return list_reachable_session_ids(user_id)


def load_reachable_session_ids(user: User) -> list[UUID]:
    return [session_id for (session_id,) in _select_reachable_ids(user_id=user.id)]


@compile_values_query
def _select_levels(session_id: Any) -> QuerySet[SessionAccess, tuple[UUID, int]]:
    return SessionAccess.objects.filter(session_id=session_id).values_list("user_id", "level")


def get_levels(session_id: UUID) -> dict[UUID, int]:
    """The level of every user with access, by user id."""
    return dict(_select_levels(session_id=session_id))


@compile_model_query
def _select_reachable_session(user_id: Any, session_id: Any) -> QuerySet[Session]:
    return list_reachable_sessions(user_id).filter(id=session_id)


def get_session(user: User, session_id: UUID, level: Level = Level.READ) -> Session:
    """Load and authorize a session in one statement."""
    sessions = _select_reachable_session(user_id=user.id, session_id=session_id)
    if not sessions:
        raise NotFoundError()
    require_level(vars(sessions[0])["level"], level)
    return sessions[0]


def get_item(user: User, items: QuerySet[Item], item_id: UUID) -> Item:
    """Load one of `items` that `user` can read."""
    item = items.filter(id=item_id).first()
    if item is None:
        raise NotFoundError()
    get_session(user, item.session_id)
    return item


def list_unarchived_session_ids(user: User) -> QuerySet[Any, UUID]:
    return list_reachable_session_ids(user).filter(session__archived=False)
