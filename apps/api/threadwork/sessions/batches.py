"""A write to any number of sessions in a constant number of statements.

    with lock_session_batch(sessions) as batch:
        batch.publish_session_updates(batch.sessions)

It follows the revision rules of `sessions.writes`, and authorizes nobody.
"""

from collections.abc import Collection, Iterable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Count, IntegerField, QuerySet

from threadwork.activity.recording import ActivityRecorder
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.core.realtime import close_rooms, get_session_room
from threadwork.core.serializers import serialize_output
from threadwork.sessions.access import Item
from threadwork.sessions.bulk_events import SessionEvent, publish_events
from threadwork.sessions.models import Session, SessionAccess
from threadwork.sessions.serializers import (
    SessionDeleteSerializer,
    SessionDeletionReason,
    SessionUpdateSerializer,
)
from threadwork.sessions.writes import select_for_write


class SessionBatch:
    """Locked sessions inside a transaction."""

    def __init__(self, sessions: Iterable[Session], actor_id: UUID | None) -> None:
        # Most recently active first, because a job publishes the later events.
        by_activity = sorted(sessions, key=lambda session: session.updated_at, reverse=True)
        self.sessions = {session.id: session for session in by_activity}
        self.actor_id = actor_id
        self._updated_ids: set[UUID] = set()
        self._deletion_events: list[SessionEvent] = []
        self._content_events: list[SessionEvent] = []

    def update_items(self, items: QuerySet[Item], **fields: Any) -> None:
        """`SessionWrite.update_items` for `items` in any of the sessions."""
        items = items.filter(IsAnyOf("session", self.sessions))
        session_ids = items.values_list("session_id", flat=True).distinct()
        revisions = {session_id: self.reserve_revision(session_id) for session_id in session_ids}
        if revisions:
            with ActivityRecorder(actor_id=self.actor_id).record_update(items, fields):
                items.update(revision=ValueById("session", revisions, IntegerField()), **fields)

    def reserve_revision(self, session_id: UUID) -> int:
        self._updated_ids.add(session_id)
        self.sessions[session_id].revision += 1
        return self.sessions[session_id].revision

    def update_people_counts(self, session_ids: Collection[UUID]) -> None:
        """Call after changing the access to `session_ids`, and publish their updates too."""
        access = SessionAccess.objects.filter(IsAnyOf("session_id", session_ids))
        counts = dict(access.values_list("session_id").annotate(Count("user_id")))
        for session_id, people_count in counts.items():
            self.sessions[session_id].people_count = people_count

    def publish_content_events(self, events: Iterable[SessionEvent]) -> None:
        self._content_events += events

    def publish_session_updates(self, session_ids: Iterable[UUID]) -> None:
        """Publish one `session:update` for each session, as its last event."""
        self._updated_ids.update(session_ids)

    def publish_access_losses(self, user_ids_by_session: Mapping[UUID, Collection[UUID]]) -> None:
        # Not left to a job: a room carries `typing` events until it is closed.
        close_rooms([get_session_room(session_id) for session_id in user_ids_by_session])
        for session_id in filter(user_ids_by_session.__contains__, self.sessions):
            deletion = {"session_id": session_id, "reason": SessionDeletionReason.ACCESS_LOST}
            payload = serialize_output(SessionDeleteSerializer, deletion)
            user_ids = list(user_ids_by_session[session_id])
            self._deletion_events.append(
                SessionEvent(session_id, "session:delete", payload, user_ids)
            )

    def flush_changes(self) -> None:
        """Store the counters. `lock_session_batch` calls this when its block ends."""
        sessions = [row for row in self.sessions.values() if row.id in self._updated_ids]
        for session in sessions:
            session.revision += 1
        save_session_fields(sessions, ["revision", "last_sequence", "updated_at", "people_count"])
        update_events = [
            SessionEvent(
                session.id, "session:update", serialize_output(SessionUpdateSerializer, session)
            )
            for session in sessions
        ]
        publish_events([*self._deletion_events, *self._content_events, *update_events])


def save_session_fields(sessions: Collection[Session], field_names: Iterable[str]) -> None:
    """Like `bulk_update`, whose CASE expressions take time quadratic in the number of rows."""
    if not sessions:
        return
    expressions = {}
    for name in field_names:
        field: Any = Session._meta.get_field(name)
        values = {session.id: getattr(session, field.attname) for session in sessions}
        expressions[name] = ValueById("id", values, field)
    session_ids = [session.id for session in sessions]
    Session.with_trash.filter(IsAnyOf("id", session_ids)).update(**expressions)


@contextmanager
def lock_session_batch(
    sessions: QuerySet[Session], *, actor_id: UUID | None = None
) -> Iterator[SessionBatch]:
    with transaction.atomic():
        batch = SessionBatch(select_for_write(sessions), actor_id)
        yield batch
        batch.flush_changes()
