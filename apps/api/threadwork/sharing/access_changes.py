"""The consequences of a change to a session's grants, memberships or owner."""

from collections.abc import Collection, Iterable
from uuid import UUID

from threadwork.core.realtime import publish_event
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.notifications.services import create_notifications, publish_feed_update
from threadwork.sessions.models import AccessRequest, AccessRequestState, Level
from threadwork.sessions.writes import SessionWrite
from threadwork.sharing.serializers import AccessRequestUpdateSerializer
from threadwork.tasks.services import unassign_tasks


def apply_access_change(write: SessionWrite) -> None:
    """Call after the change. The session must have been locked before it."""
    previous_levels = write.refresh_access()
    if write.levels == previous_levels:
        return
    unassign_tasks(write)
    _remove_notifications(write, user_ids=previous_levels.keys() - write.levels.keys())
    requester_ids = _approve_satisfied_requests(write)
    notify_shared(write, user_ids=(write.levels.keys() - previous_levels.keys()) | requester_ids)


def apply_missed_access_changes(write: SessionWrite) -> None:
    """Call after a restore: memberships and teams change without locking a trashed session."""
    write.refresh_access()
    unassign_tasks(write)
    Notification.objects.filter(session=write.session).exclude(user__in=list(write.levels)).delete()
    _approve_satisfied_requests(write)
    publish_feed_update(user_ids=write.levels)


def notify_shared(write: SessionWrite, *, user_ids: Collection[UUID]) -> None:
    if write.session.archived:
        return
    for level in Level:
        recipient_ids = [user_id for user_id in user_ids if write.levels.get(user_id) == level]
        create_notifications(
            write, kind=NotificationKind.SHARED, user_ids=recipient_ids, outcome=level.name.lower()
        )


def close_request(write: SessionWrite, request: AccessRequest, *, state: str) -> None:
    request.state = state
    request.save(update_fields=["state"])
    notifications = Notification.objects.filter(ref_id=request.id, session=write.session)
    if notifications.filter(read=False).update(read=True):
        publish_feed_update(user_ids=[write.session.owner_id])
    publish_request_update(write.session.id, user_ids=[write.session.owner_id, request.user_id])


def publish_request_update(session_id: UUID, *, user_ids: Iterable[UUID]) -> None:
    payload = AccessRequestUpdateSerializer({"session_id": session_id}).data
    publish_event("access-request:update", payload, user_ids=user_ids)


def _remove_notifications(write: SessionWrite, *, user_ids: Collection[UUID]) -> None:
    if user_ids:
        Notification.objects.filter(session=write.session, user_id__in=user_ids).delete()
        publish_feed_update(user_ids=user_ids)


def _approve_satisfied_requests(write: SessionWrite) -> set[UUID]:
    """Close the pending requests of users who now have the level. Returns those users' ids."""
    pending = write.session.access_requests.filter(state=AccessRequestState.PENDING)
    satisfied = [
        request for request in pending if write.levels.get(request.user_id, 0) >= request.level
    ]
    for request in satisfied:
        close_request(write, request, state=AccessRequestState.APPROVED)
    return {request.user_id for request in satisfied}
