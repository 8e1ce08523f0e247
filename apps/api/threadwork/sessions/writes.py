"""Every write to a session: lock it, authorize, assign revisions, publish after commit.

    with lock_session(user, session_id, Level.EDIT) as write:
        write.save_item(section)

Each content event takes one revision, so a client detects a missed event as a gap. Never nest
two locks on one session: pass `write` down instead.
"""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityAction
from threadwork.activity.recording import ActivityRecorder
from threadwork.checklists.models import Checklist
from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE, WIDE_INSERT_BATCH_SIZE
from threadwork.core.realtime import batch_events, publish_event
from threadwork.core.serializers import Payload, serialize_output
from threadwork.sessions.access import Item
from threadwork.sessions.items import get_item_type
from threadwork.sessions.locked_sessions import LockedSession
from threadwork.sessions.models import (
    ItemKind,
    Level,
    MoveTombstone,
    Session,
    SyncedItem,
    Tombstone,
)
from threadwork.sessions.serializers import DeletionSerializer
from threadwork.sessions.tombstones import Row, find_existing_by_id
from threadwork.tasks.models import Task


class SessionWrite(LockedSession):
    """Writes the items of a locked session."""

    def get_related(self, field: str, model: type[Item], item_id: UUID) -> Item:
        """Load the item that the input `field` refers to. It must be in this session."""
        item = model._default_manager.filter(id=item_id, session=self.session).first()
        if item is None:
            message = f"That {model.item_kind} is no longer in this session."
            raise InvalidFieldError(field, message)
        return item

    def find_existing_by_id(self, model: type[Item], item_id: UUID | None) -> Item | None:
        """Return the item if the actor already created it. Raise 404 if it was deleted since."""
        creator = {f"{model.creator_field}_id": self.actor_id}
        return find_existing_by_id(model, item_id, session_id=self.session.id, **creator)

    def save_item(self, item: SyncedItem, *, event: str | None = None) -> None:
        """Insert or update `item`, and publish it as `event`, by default `<kind>:update`."""
        item.session = self.session
        item.revision = self._advance_revision()
        with self._create_recorder().record_saves([item]):
            item.save()
        payload = serialize_output(get_item_type(item.item_kind).serializer, item)
        self._publish_item_event(event or f"{item.item_kind}:update", item, payload)

    def insert_and_publish(self, items: Sequence[Item], *, event: str) -> dict[UUID, Payload]:
        """`save_item` for new `items` of one kind, in one statement. Returns payloads by id."""
        for item in items:
            item.session, item.revision = self.session, self._advance_revision()
        if items:
            type(items[0])._base_manager.bulk_create(items, batch_size=WIDE_INSERT_BATCH_SIZE)
            self.record_activity(items, ActivityAction.CREATED)
        payloads = {}
        for item in items:
            payloads[item.id] = serialize_output(get_item_type(item.item_kind).serializer, item)
            self._publish_item_event(event, item, payloads[item.id])
        return payloads

    def insert_items(self, items: Sequence[Item]) -> None:
        """Insert `items` of one kind. One is published, and several are a bulk write."""
        if len(items) == 1:
            self.save_item(items[0])
        elif items:
            self._insert_in_bulk(items)

    def save_items(self, items: Sequence[Item]) -> None:
        """Update `items` of one kind, loaded under this lock. Published like `insert_items`."""
        if len(items) == 1:
            self.save_item(items[0])
        elif items:
            with self._create_recorder().record_saves(items):
                self._upsert_items(items)

    def save_moved_items(self, items: Sequence[Item]) -> None:
        """Bulk write of `items` of one kind, after `record_moves` in their previous session.

        Their changes are not recorded, because the old values belong to the previous session.
        """
        if items:
            self._upsert_items(items)
            self.record_activity(items, ActivityAction.MOVED)
            MoveTombstone.objects.filter(
                IsAnyOf("id", [item.id for item in items]),
                kind=items[0].item_kind,
                session=self.session,
            ).delete()

    def record_moves(self, items: Iterable[Task | Checklist]) -> None:
        """`record_deletions` for `items` that move to another session."""
        revision = self.reserve_bulk_revision()
        MoveTombstone.objects.bulk_create(
            MoveTombstone(
                id=item.id,
                session=self.session,
                kind=item.item_kind,
                revision=revision,
                card_id=item.message_id,
            )
            for item in items
        )

    def delete_item(self, item: SyncedItem) -> Tombstone:
        """Delete `item` permanently, and publish `<kind>:delete`."""
        type(item)._default_manager.filter(id=item.id).delete()
        return self.record_deletion(item)

    def record_deletion(self, item: SyncedItem) -> Tombstone:
        """Create the tombstone of `item` and publish `<kind>:delete`, without changing its row."""
        tombstone = Tombstone.objects.create(
            id=item.id, session=self.session, kind=item.item_kind, revision=self._advance_revision()
        )
        payload = serialize_output(DeletionSerializer, tombstone)
        self._publish_item_event(f"{item.item_kind}:delete", item, payload)
        return tombstone

    def update_items(self, items: QuerySet[Item], **fields: Any) -> None:
        """Bulk update under one unpublished revision; clients detect the gap and sync."""
        revision = self.session.revision + 1
        items = items.filter(session=self.session)
        with self._create_recorder().record_update(items, fields):
            if items.update(revision=revision, **fields):
                self.reserve_bulk_revision()

    def delete_items(self, items: QuerySet[Item]) -> None:
        """Permanent bulk delete."""
        self.record_deletions(items)
        items.filter(session=self.session).delete()

    def record_deletions(self, items: QuerySet[Item]) -> None:
        """Create tombstones under one unpublished revision; clients detect the gap and sync."""
        item_ids = list(items.filter(session=self.session).values_list("id", flat=True))
        if not item_ids:
            return
        kind, revision = items.model.item_kind, self.reserve_bulk_revision()
        Tombstone.objects.bulk_create(
            (
                Tombstone(id=item_id, session=self.session, kind=kind, revision=revision)
                for item_id in item_ids
            ),
            batch_size=INSERT_BATCH_SIZE,
        )

    def record_activity(self, items: Iterable[SyncedItem], action: ActivityAction) -> None:
        """For a deletion, restore or move. The methods that save record everything else."""
        self._create_recorder().record_actions(items, action, self.session.revision)

    def _publish_item_event(self, event: str, item: SyncedItem, payload: Payload) -> None:
        if item.item_kind == ItemKind.TASK:
            payload = {**payload, "sessionCounts": self._reserve_counts_payload()}
        publish_event(event, payload, user_ids=self.levels)

    def _insert_in_bulk(self, items: Sequence[Item]) -> None:
        self._assign_bulk_revision(items)
        type(items[0])._base_manager.bulk_create(items, batch_size=WIDE_INSERT_BATCH_SIZE)
        self.record_activity(items, ActivityAction.CREATED)

    def _upsert_items(self, items: Sequence[Item]) -> None:
        """Like `bulk_update`, whose CASE expressions take time quadratic in the number of rows."""
        self._assign_bulk_revision(items)
        model = type(items[0])
        model._base_manager.bulk_create(
            items,
            batch_size=WIDE_INSERT_BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[field.name for field in model._meta.fields if not field.primary_key],
        )

    def _assign_bulk_revision(self, items: Iterable[SyncedItem]) -> None:
        revision = self.reserve_bulk_revision()
        for item in items:
            item.session, item.revision = self.session, revision

    def _create_recorder(self) -> ActivityRecorder:
        return ActivityRecorder(actor_id=self._activity_actor_id)


def select_for_write(sessions: QuerySet[Session]) -> QuerySet[Session]:
    # One lock order for all callers prevents deadlocks.
    return sessions.order_by("id").select_for_update(of=["self"], no_key=True)


_SESSIONS_FOR_WRITE = select_for_write(Session.objects.all())


def lock_sessions(
    sessions: QuerySet[Session], *, actor_id: UUID | None = None
) -> AbstractContextManager[list[SessionWrite]]:
    """Lock without authorizing, at a statement per session. The default actor is the owner."""
    return _open_writes(select_for_write(sessions), actor_id)


@contextmanager
def _open_writes(
    sessions_for_write: QuerySet[Session], actor_id: UUID | None
) -> Iterator[list[SessionWrite]]:
    with batch_events(), transaction.atomic():
        writes = [SessionWrite(session, actor_id) for session in sessions_for_write]
        yield writes
        for write in writes:
            write.flush_changes()


@contextmanager
def lock_session(
    user: User, session_id: UUID, level: Level, *, allow_archived: bool = False
) -> Iterator[SessionWrite]:
    """Lock a session and require `level` of `user`."""
    with _open_writes(_SESSIONS_FOR_WRITE.filter(id=session_id), actor_id=None) as writes:
        if not writes:
            raise NotFoundError()
        [write] = writes
        write.authorize_actor(user, level, allow_archived=allow_archived)
        yield write


@contextmanager
def lock_item(
    user: User, model: type[Row], item_id: UUID, level: Level, *, allow_archived: bool = False
) -> Iterator[tuple[SessionWrite, Row]]:
    """`lock_session` for the `session` of a row of `model`. The row is loaded under the lock."""
    matches = model._default_manager.filter(id=item_id)
    # Repeats if the row was deleted or moved to another session while the lock was awaited.
    while session_id := matches.values_list("session_id", flat=True).first():
        with lock_session(user, session_id, level, allow_archived=allow_archived) as write:
            if item := matches.filter(session=session_id).first():
                yield write, item
                return
    raise NotFoundError()
