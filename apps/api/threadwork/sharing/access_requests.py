from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError, InvalidFieldError
from threadwork.notifications.delivery import (
    create_notifications,
    delete_notifications,
    save_notifications,
    withdraw_notifications,
)
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.sessions.access import require_not_direct, require_unarchived
from threadwork.sessions.models import AccessRequest, AccessRequestState, Level, Session
from threadwork.sessions.tombstones import create_tombstones, find_existing_by_id
from threadwork.sessions.writes import SessionWrite, lock_item, lock_sessions
from threadwork.sharing.access_changes import (
    apply_access_change,
    close_requests,
    notify_shared,
    publish_request_update,
)


@transaction.atomic
def create_access_request(
    *, user: User, session_id: UUID, level: Level, note: str = "", request_id: UUID | None = None
) -> AccessRequest:
    """For a user without access, the result does not reveal if the session exists."""
    # A concurrent deletion of `user` locks only the sessions that they have already requested.
    lock_user(user.id)
    with lock_sessions(Session.objects.filter(id=session_id), actor_id=user.id) as writes:
        if existing := find_existing_by_id(
            AccessRequest, request_id, session_id=session_id, user_id=user.id
        ):
            return existing
        write = writes[0] if writes else None
        if write and user.id in write.levels:
            require_not_direct(write.session)
            require_unarchived(write.session)
            if write.levels[user.id] >= level:
                raise InvalidFieldError("level", "You already have this access.")

        request, is_created = user.access_requests.get_or_create(
            session_id=session_id,
            state=AccessRequestState.PENDING,
            defaults={"id": request_id or uuid4(), "level": level, "note": note},
        )
        if not is_created:
            message = "You've already asked for access. The owner hasn't decided yet."
            raise ApplicationError(message, code="conflict")

        withdraw_notifications(
            user.notifications.filter(session=session_id, kind=NotificationKind.ACCESS_DENIED)
        )
        publish_request_update(session_id, user_ids=[user.id])
        if write and not write.session.archived and not write.session.is_direct:
            _notify_owner(write, request)
        return request


def decide_access_request(
    *, user: User, request_id: UUID, state: str, level: Level | None = None
) -> AccessRequest:
    """Approve at `level`, by default the requested one, or deny."""
    with lock_item(user, AccessRequest, request_id, Level.OWNER) as (write, request):
        if request.state == state:
            return request
        if request.state != AccessRequestState.PENDING:
            raise ApplicationError(f"This request was already {request.state}.", code="conflict")

        close_requests({write.session.id: write.session}, [request], state=state)
        if state == AccessRequestState.APPROVED:
            _increase_user_level(write, user_id=request.user_id, level=level or request.level)
        else:
            # Without an actor: the requester may not know who owns the session.
            kind = NotificationKind.ACCESS_DENIED
            save_notifications(
                [Notification(user_id=request.user_id, kind=kind, session=write.session)]
            )
        return request


def cancel_access_request(*, user: User, session_id: UUID) -> None:
    """Does nothing without a pending request, so the result does not reveal the session."""
    with lock_sessions(Session.objects.filter(id=session_id), actor_id=user.id):
        delete_pending_request(user, session_id)


def delete_pending_request(user: User, session_id: UUID) -> None:
    """The caller has locked the session, if it exists."""
    requests = user.access_requests.filter(session_id=session_id, state=AccessRequestState.PENDING)
    request_ids = list(requests.values_list("id", flat=True))
    if not request_ids:
        return
    create_tombstones(request_ids)
    requests.delete()
    delete_notifications(
        Notification.objects.filter(ref_kind=RefKind.ACCESS_REQUEST, ref_id__in=request_ids)
    )
    owner_ids = Session.objects.filter(id=session_id).values_list("owner_id", flat=True)
    publish_request_update(session_id, user_ids=[user.id, *owner_ids])


def _notify_owner(write: SessionWrite, request: AccessRequest) -> None:
    owner_ids = [write.session.owner_id]
    publish_request_update(write.session.id, user_ids=owner_ids)
    create_notifications(
        write,
        kind=NotificationKind.ACCESS_REQUEST,
        user_ids=owner_ids,
        ref_kind=RefKind.ACCESS_REQUEST,
        ref_id=request.id,
    )


def _increase_user_level(write: SessionWrite, *, user_id: UUID, level: int) -> None:
    previous_level = write.levels.get(user_id, 0)
    if previous_level >= level:
        message = "They already have this access. Choose a higher level, or deny the request."
        raise InvalidFieldError("level", message)
    write.session.grants.update_or_create(user_id=user_id, defaults={"level": level})
    apply_access_change(write)
    # `apply_access_change` notifies only the users who had no access.
    if previous_level:
        session = write.session
        notify_shared({session.id: session}, {(session.id, user_id): level}, write.actor_id)
