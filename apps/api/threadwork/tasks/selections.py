"""Locks the tasks that a bulk request names, which can be in several sessions."""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist
from threadwork.core import limits
from threadwork.core.errors import ApplicationError, NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.models import Level, MoveTombstone, Session, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_sessions
from threadwork.tasks.models import Task


class TaskMissingError(NotFoundError):
    message = "One of these tasks was deleted or moved. Nothing was changed."


@dataclass
class TaskChanges:
    """What a bulk request returns, for the client to merge."""

    tasks: Sequence[Task] = field(default_factory=list)
    checklists: Sequence[Checklist] = field(default_factory=list)
    deletions: Sequence[Tombstone | MoveTombstone] = field(default_factory=list)


@dataclass
class Selection:
    # By session id.
    writes: dict[UUID, SessionWrite]
    # In the order of the request.
    tasks: list[Task]

    def group_by_session(self, tasks: Sequence[Task]) -> list[tuple[SessionWrite, list[Task]]]:
        groups: dict[UUID, list[Task]] = {}
        for task in tasks:
            groups.setdefault(task.session_id, []).append(task)
        return [(self.writes[session_id], group) for session_id, group in groups.items()]


@contextmanager
def lock_selection(
    user: User,
    task_ids: Sequence[UUID],
    *,
    other_session_ids: Collection[UUID] = (),
    allow_trashed: bool = False,
) -> Iterator[Selection]:
    """Require Edit in the session of each task, and in each of `other_session_ids`."""
    manager = Task.with_trash if allow_trashed else Task.objects
    matches = manager.filter(IsAnyOf("id", task_ids))
    reachable_matches = matches.filter(session__in=list_reachable_session_ids(user))
    session_ids = {*reachable_matches.values_list("session", flat=True)}
    if max(len(session_ids), len(other_session_ids)) > limits.BULK_SESSIONS:
        raise ApplicationError(f"Choose tasks from at most {limits.BULK_SESSIONS} sessions.")

    session_ids.update(other_session_ids)
    with lock_sessions(Session.objects.filter(IsAnyOf("id", session_ids))) as writes:
        if len(writes) < len(session_ids):
            raise NotFoundError()
        for write in writes:
            write.authorize_actor(user, Level.EDIT)
        tasks = matches.filter(IsAnyOf("session", session_ids)).in_bulk()
        if len(tasks) < len(task_ids):
            raise TaskMissingError()
        yield Selection(
            writes={write.session.id: write for write in writes},
            tasks=[tasks[task_id] for task_id in task_ids],
        )


@contextmanager
def name_task_in_errors(title: str) -> Iterator[None]:
    """Tell the user which of several tasks the request was rejected for."""
    try:
        yield
    except ApplicationError as error:
        error.message = f"“{title}”: {error.message}"
        raise
