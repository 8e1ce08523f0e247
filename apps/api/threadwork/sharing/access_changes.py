"""The consequences of a change to the grants, memberships or owner of one or many sessions."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

from django.db.models import QuerySet

from threadwork.accounts.selectors import find_outsider_ids
from threadwork.chat.models import OUTSIDER_JOINED_BODY, Message, MessageKind
from threadwork.chat.services import append_message
from threadwork.core.expressions import IsAnyOf, IsAnyPairOf
from threadwork.core.realtime import publish_event_batch
from threadwork.core.serializers import serialize_output
from threadwork.events.attendees import drop_attendees
from threadwork.notifications.delivery import save_notifications, withdraw_notifications
from threadwork.notifications.models import Notification, NotificationKind, SessionPreference
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.access import get_levels_by_session
from threadwork.sessions.batches import SessionBatch, lock_session_batch
from threadwork.sessions.models import AccessRequest, AccessRequestState, Level, Session
from threadwork.sessions.writes import SessionWrite
from threadwork.sharing.serializers import AccessRequestUpdateSerializer
from threadwork.tasks.unassignment import unassign_tasks, unassign_tasks_in_batch

# Levels by session id and user id.
Levels = Mapping[tuple[UUID, UUID], int]
NO_ACCESS = 0


def apply_access_change(write: SessionWrite) -> None:
    """Call after the change. The session must have been locked before it."""
    session = write.session
    previous_levels = _flatten_levels({session.id: write.refresh_access()})
    changes = _diff_levels(previous_levels, _flatten_levels({session.id: write.levels}))
    if changes:
        unassign_tasks(write)
        drop_attendees(write)
        _announce_outsiders(write, [user_id for _, user_id in changes.keys() - previous_levels])
        _update_feeds({session.id: session}, previous_levels, changes, actor_id=write.actor_id)


@contextmanager
def change_access(
    sessions: QuerySet[Session], *, user_ids: Collection[UUID], actor_id: UUID | None = None
) -> Iterator[SessionBatch]:
    """Lock `sessions`, and apply the changes that the block makes to the access of `user_ids`."""
    with lock_session_batch(sessions, actor_id=actor_id) as batch:
        previous_levels = _flatten_levels(get_levels_by_session(batch.sessions, user_ids))
        yield batch
        levels = _flatten_levels(get_levels_by_session(batch.sessions, user_ids))
        changes = _diff_levels(previous_levels, levels)

        lost_user_ids = defaultdict(list)
        for session_id, user_id in _list_losses(changes):
            lost_user_ids[session_id].append(user_id)
        batch.publish_access_losses(lost_user_ids)
        changed_ids = {session_id for session_id, _ in changes}
        batch.update_people_counts(changed_ids)
        batch.publish_session_updates(changed_ids)
        unassign_tasks_in_batch(batch, changes)
        drop_attendees(batch)
        _update_feeds(batch.sessions, previous_levels, changes, actor_id=actor_id)


def apply_missed_access_changes(write: SessionWrite) -> None:
    """Call after a restore: memberships and teams change without locking a trashed session."""
    session = write.session
    write.refresh_access()
    unassign_tasks(write)
    drop_attendees(write)
    Notification.objects.filter(session=session).exclude(IsAnyOf("user", write.levels)).delete()
    _approve_satisfied_requests({session.id: session}, _flatten_levels({session.id: write.levels}))
    publish_feed_update(user_ids=write.levels)


def notify_shared(sessions: Mapping[UUID, Session], levels: Levels, actor_id: UUID | None) -> None:
    """Give each user one notification of all their sessions. The default actor is the owner."""
    sessions_by_user = defaultdict(list)
    for session_id, user_id in levels:
        session = sessions[session_id]
        if not session.archived and user_id != (actor_id or session.owner_id):
            sessions_by_user[user_id].append(session)

    notifications = []
    for user_id, user_sessions in sessions_by_user.items():
        session = max(user_sessions, key=lambda session: session.updated_at)
        notifications.append(
            Notification(
                user_id=user_id,
                kind=NotificationKind.SHARED,
                session=session,
                session_count=len(user_sessions),
                actor_id=actor_id or session.owner_id,
                outcome=Level(levels[session.id, user_id]).name.lower(),
            )
        )
    save_notifications(notifications)


def close_requests(
    sessions: Mapping[UUID, Session], requests: Collection[AccessRequest], *, state: str
) -> None:
    if not requests:
        return
    request_ids = [request.id for request in requests]
    session_ids = {request.session_id for request in requests}
    AccessRequest.objects.filter(IsAnyOf("id", request_ids)).update(state=state)
    unread_notifications = Notification.objects.filter(
        IsAnyOf("ref_id", request_ids), IsAnyOf("session", session_ids), read=False
    )
    if unread_notifications.update(read=True):
        publish_feed_update(user_ids={sessions[session_id].owner_id for session_id in session_ids})
    for request in requests:
        request.state = state
    publish_request_updates(
        (row.session_id, [sessions[row.session_id].owner_id, row.user_id]) for row in requests
    )


def publish_request_update(session_id: UUID, *, user_ids: Iterable[UUID]) -> None:
    publish_request_updates([(session_id, list(user_ids))])


def publish_request_updates(updates: Iterable[tuple[UUID, list[UUID]]]) -> None:
    """Each of `updates` has the id of a session and those of the recipients."""
    deliveries = [
        (serialize_output(AccessRequestUpdateSerializer, {"session_id": session_id}), user_ids)
        for session_id, user_ids in updates
    ]
    publish_event_batch("access-request:update", deliveries)


def _announce_outsiders(write: SessionWrite, added_user_ids: Collection[UUID]) -> None:
    """Post a system message for each added user who is not a member of the session's account."""
    for user_id in find_outsider_ids(write.session.get_account().id, added_user_ids):
        message = Message(kind=MessageKind.SYSTEM, body=OUTSIDER_JOINED_BODY)
        append_message(write, message, author_id=user_id)


def _flatten_levels(levels_by_session: Mapping[UUID, Mapping[UUID, int]]) -> Levels:
    return {
        (session_id, user_id): level
        for session_id, levels in levels_by_session.items()
        for user_id, level in levels.items()
    }


def _diff_levels(previous_levels: Levels, levels: Levels) -> Levels:
    """The entries that changed, with their new level or NO_ACCESS."""
    losses = dict.fromkeys(previous_levels.keys() - levels.keys(), NO_ACCESS)
    return losses | dict(levels.items() - previous_levels.items())


def _list_losses(changes: Levels) -> list[tuple[UUID, UUID]]:
    return [key for key, level in changes.items() if level == NO_ACCESS]


def _update_feeds(
    sessions: Mapping[UUID, Session],
    previous_levels: Levels,
    changes: Levels,
    *,
    actor_id: UUID | None,
) -> None:
    if losses := _list_losses(changes):
        is_lost = IsAnyPairOf("session", "user", losses)
        # A user without access cannot unmute, and would miss the push of a later share or denial.
        SessionPreference.objects.filter(is_lost).delete()
        Notification.objects.filter(is_lost).delete()
        publish_feed_update(user_ids={user_id for _, user_id in losses})
    gains = {key: level for key, level in changes.items() if key not in previous_levels}
    if gains:
        denials = Notification.objects.filter(kind=NotificationKind.ACCESS_DENIED)
        withdraw_notifications(denials.filter(IsAnyPairOf("session", "user", gains)))
    notify_shared(sessions, gains | _approve_satisfied_requests(sessions, changes), actor_id)


def _approve_satisfied_requests(
    sessions: Mapping[UUID, Session], levels: Levels
) -> dict[tuple[UUID, UUID], int]:
    """Close the pending requests that `levels` satisfy. Returns the requesters' `levels`."""
    pending_requests = AccessRequest.objects.filter(
        IsAnyOf("session", sessions), state=AccessRequestState.PENDING
    )
    requests = {(request.session_id, request.user_id): request for request in pending_requests}
    satisfied_keys = [key for key in requests if levels.get(key, NO_ACCESS) >= requests[key].level]
    satisfied_requests = [requests[key] for key in satisfied_keys]
    close_requests(sessions, satisfied_requests, state=AccessRequestState.APPROVED)
    return {key: levels[key] for key in satisfied_keys}
