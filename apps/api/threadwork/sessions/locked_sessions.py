"""The part of `SessionWrite` that concerns the session itself: access, counters and events."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Count, Q

from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError, InvalidFieldError
from threadwork.core.realtime import close_room, get_session_room, publish_event
from threadwork.core.serializers import Payload, serialize_output
from threadwork.sessions.access import get_levels, require_level, require_unarchived
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Level, Session, SessionType
from threadwork.sessions.serializers import (
    SessionCountsSerializer,
    SessionDeleteSerializer,
    SessionDeletionReason,
    SessionUpdateSerializer,
)
from threadwork.tasks.models import Task, TaskStatus


class LockedSession:
    """A locked session inside a transaction."""

    def __init__(self, session: Session, actor_id: UUID | None) -> None:
        self.session = session
        self.actor_id = actor_id or session.owner_id
        # Has no default, so that activity never names an owner who did nothing.
        self._activity_actor_id = actor_id
        # Read in a statement after the lock, so it includes a revocation that held the lock.
        self.levels = get_levels(session.id)
        self._initial_revision = session.revision
        self._has_pending_session_update = False
        # The `sessionCounts` of this write's task events, which `flush_changes` fills in.
        self._counts_payloads: list[Payload] = []

    def authorize_actor(self, user: User, level: Level, *, allow_archived: bool = False) -> None:
        """Require `level` of `user`, and make `user` the actor of the writes that follow."""
        require_level(self.levels.get(user.id), level)
        if not allow_archived:
            require_unarchived(self.session)
        self.actor_id = self._activity_actor_id = user.id

    def require_full_session(self) -> None:
        if self.session.type != SessionType.FULL:
            raise ApplicationError("This needs a Full session.", code="chat_session")

    def require_user_levels(
        self, field: str, user_ids: Iterable[UUID], level: Level = Level.READ
    ) -> None:
        """Reject the input `field` unless each of `user_ids` has `level`."""
        if any(self.levels.get(user_id, 0) < level for user_id in user_ids):
            access = "access to" if level == Level.READ else f"{level.label} access to"
            raise InvalidFieldError(field, f"Choose people with {access} this session.")

    def reserve_bulk_revision(self) -> int:
        """The revision for rows written with `bulk_create` or `bulk_update`."""
        self.publish_session_update()
        return self._advance_revision()

    def publish_session_update(self) -> None:
        """Publish one `session:update` as the last event of this write."""
        self._has_pending_session_update = True

    def refresh_access(self) -> dict[UUID, int]:
        """Call after changing grants, memberships or the owner. Returns the previous levels."""
        previous_levels, self.levels = self.levels, get_levels(self.session.id)
        lost_user_ids = previous_levels.keys() - self.levels.keys()
        if lost_user_ids:
            self.publish_session_delete(lost_user_ids, SessionDeletionReason.ACCESS_LOST)
        self.publish_session_update()
        return previous_levels

    def publish_session_delete(self, user_ids: Iterable[UUID], reason: str) -> None:
        close_room(get_session_room(self.session.id))
        deletion = {"session_id": self.session.id, "reason": reason}
        payload = serialize_output(SessionDeleteSerializer, deletion)
        publish_event("session:delete", payload, user_ids=user_ids)

    def flush_changes(self) -> None:
        """Store the counters. The lock functions call this when their block ends."""
        session = self.session
        # Every bulk write has a pending session update.
        if self._counts_payloads or self._has_pending_session_update:
            self._count_tasks()
        if self._has_pending_session_update:
            self._advance_revision()
            self._publish_session_fields()
        if session.revision != self._initial_revision:
            Session.with_trash.filter(id=session.id).update(
                revision=session.revision,
                last_sequence=session.last_sequence,
                updated_at=session.updated_at,
                task_count=session.task_count,
                completed_task_count=session.completed_task_count,
                people_count=len(self.levels),
            )

    def _publish_session_fields(self) -> None:
        if not self.session.is_direct:
            payload = serialize_output(SessionUpdateSerializer, self.session)
            publish_event("session:update", payload, user_ids=self.levels)
            return
        for user_id in self.levels:
            [session] = personalize_sessions([self.session], user_id)
            payload = serialize_output(SessionUpdateSerializer, session)
            publish_event("session:update", payload, user_ids=[user_id])

    def _reserve_counts_payload(self) -> Payload:
        """Empty until `flush_changes`, which precedes the commit and so the sending of events."""
        self._counts_payloads.append({})
        return self._counts_payloads[-1]

    def _count_tasks(self) -> None:
        """Counting again, which reads only an index, cannot drift as an increment could."""
        counts = Task.objects.filter(session=self.session).aggregate(
            total=Count("status"), completed=Count("status", filter=Q(status=TaskStatus.COMPLETED))
        )
        self.session.task_count = counts["total"]
        self.session.completed_task_count = counts["completed"]
        for payload in self._counts_payloads:
            payload.update(serialize_output(SessionCountsSerializer, self.session))

    def _advance_revision(self) -> int:
        self.session.revision += 1
        return self.session.revision
