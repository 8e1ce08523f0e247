from collections.abc import Collection

from threadwork.core.expressions import IsAnyOf, IsAnyPairOf
from threadwork.notifications.delivery import delete_notifications, save_notifications
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.sessions.models import AccessRequest, AccessRequestState, Session


def announce_pending_requests(sessions: Collection[Session]) -> None:
    """Call after `sessions` changed owner or were unarchived, with them locked.

    Only the current owner keeps a notification of a request, because it shows the request's note.
    """
    owner_ids = {session.id: session.owner_id for session in sessions}
    notifications = Notification.objects.filter(
        IsAnyOf("session", owner_ids), kind=NotificationKind.ACCESS_REQUEST
    )
    delete_notifications(notifications.exclude(IsAnyPairOf("session", "user", owner_ids.items())))

    unarchived = {session.id: session for session in sessions if not session.archived}
    requests = AccessRequest.objects.filter(
        IsAnyOf("session", unarchived), state=AccessRequestState.PENDING
    ).exclude(id__in=notifications.values("ref_id"))
    save_notifications(
        [
            Notification(
                user_id=owner_ids[request.session_id],
                kind=NotificationKind.ACCESS_REQUEST,
                session=unarchived[request.session_id],
                actor_id=request.user_id,
                ref_kind=RefKind.ACCESS_REQUEST,
                ref_id=request.id,
            )
            for request in requests
        ]
    )
