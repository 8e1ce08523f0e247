"""Inserts thousands of items into a session while its chat keeps working.

    with transaction.atomic():
        staged = stage_write(user, session_id, Level.EDIT)
        staged.insert_items(tasks)
        staged.check_constraints()
        with lock_staged_session(user, staged, Level.EDIT) as write:
            ...

The items are inserted without the session lock, and are invisible until the commit. They take
revisions REVISION_HEADROOM above the session's, so that the writes that commit meanwhile have lower
ones and no row is written twice. Clients see a gap in the revisions, and sync.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.core.advisory_locks import acquire_advisory_lock
from threadwork.core.errors import ServerBusyError
from threadwork.sessions.access import Item, get_session
from threadwork.sessions.models import Level, Session
from threadwork.sessions.writes import SessionWrite, lock_session

REVISION_HEADROOM = 10_000


class StagedWrite(SessionWrite):
    """Use only `insert_items`, which changes no row that another transaction can see."""

    def __init__(self, session: Session) -> None:
        # The revisions that are left to concurrent writes.
        self.free_revisions = range(session.revision + 1, session.revision + REVISION_HEADROOM + 1)
        session.revision += REVISION_HEADROOM
        super().__init__(session, None)

    def insert_items(self, items: Sequence[Item]) -> None:
        """Publishes not even a single item, because `levels` can be outdated at the commit."""
        if items:
            self._insert_in_bulk(items)

    def check_constraints(self) -> None:
        """Check the deferred foreign keys now, which the commit would do under the lock."""
        connection.check_constraints()

    def filter_concurrent_changes(self, items: QuerySet[Item]) -> QuerySet[Item]:
        """Those of `items` that other writes changed since this one began."""
        first, last = self.free_revisions[0], self.free_revisions[-1]
        return items.filter(session=self.session, revision__range=(first, last))


def stage_write(user: User, session_id: UUID, level: Level) -> StagedWrite:
    """Call inside a transaction. It waits for another staged write to the same session."""
    acquire_advisory_lock(f"threadwork.staged_write.{session_id}")
    staged = StagedWrite(get_session(user, session_id, level))
    staged.authorize_actor(user, level)
    return staged


@contextmanager
def lock_staged_session(user: User, staged: StagedWrite, level: Level) -> Iterator[SessionWrite]:
    """`lock_session`, which authorizes again. The session's revision passes the staged ones."""
    with lock_session(user, staged.session.id, level) as write:
        if write.session.revision >= staged.free_revisions.stop:
            raise ServerBusyError()
        write.session.revision = staged.session.revision
        write.publish_session_update()
        yield write
