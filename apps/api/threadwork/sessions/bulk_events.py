"""Publishes any number of events at a bounded cost to the request: jobs publish the excess."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from celery import shared_task

from threadwork.core.realtime import publish_event
from threadwork.core.scheduling import enqueue_job
from threadwork.core.serializers import Payload
from threadwork.sessions.access import get_levels_by_session

MAX_REQUEST_EVENT_COUNT = 50
JOB_EVENT_COUNT = 500


class SessionEvent(NamedTuple):
    session_id: UUID
    name: str
    payload: Payload
    # None means every user with access to the session.
    user_ids: list[UUID] | None = None


def publish_events(events: Sequence[SessionEvent]) -> None:
    """Call inside the transaction of the write, after its changes of access."""
    request_events = events[:MAX_REQUEST_EVENT_COUNT]
    session_ids = {event.session_id for event in request_events if event.user_ids is None}
    levels = get_levels_by_session(session_ids) if session_ids else {}
    for event in request_events:
        user_ids = levels[event.session_id] if event.user_ids is None else event.user_ids
        publish_event(event.name, event.payload, user_ids=user_ids)
    for start in range(MAX_REQUEST_EVENT_COUNT, len(events), JOB_EVENT_COUNT):
        enqueue_job(publish_deferred_events, events[start : start + JOB_EVENT_COUNT])


@shared_task
def publish_deferred_events(serialized_events: list[SessionEvent]) -> None:
    """If this job is lost, clients recover as from any lost event: by comparing revisions."""
    events = [SessionEvent(*values) for values in serialized_events]
    levels = get_levels_by_session({event.session_id for event in events})
    for event in events:
        user_ids = _select_recipient_ids(event, levels[event.session_id].keys())
        publish_event(event.name, event.payload, user_ids=user_ids)


def _select_recipient_ids(event: SessionEvent, reader_ids: Collection[UUID]) -> Collection[UUID]:
    """Access may have changed since `event` was enqueued. `reader_ids` have access now."""
    if event.user_ids is None:
        return reader_ids
    if event.name == "session:delete":
        return [user_id for user_id in event.user_ids if user_id not in reader_ids]
    return [user_id for user_id in event.user_ids if user_id in reader_ids]
