from datetime import datetime, timedelta
from typing import ClassVar, Self, TypeVar

from django.db import models
from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.models import BaseModel, create_choice_constraint
from threadwork.sessions.models import Session, SyncedItem

RETENTION_PERIOD = timedelta(days=limits.TRASH_DAYS)


class TrashKind(models.TextChoices):
    """`SESSION`, and the `ItemKind` of each `TrashableItem`."""

    TASK = "task"
    EVENT = "event"
    CHECKLIST = "checklist"
    FOLDER = "folder"
    FILE = "file"
    SESSION = "session"


class TrashEntry(BaseModel):
    """One deletion: a session, an item, or a folder together with its contents."""

    kind = models.CharField(max_length=16, choices=TrashKind)
    # The id of the deleted item or session. Clients generate ids, so two kinds can share one.
    item_id = models.UUIDField()
    session = models.ForeignKey(Session, models.CASCADE, related_name="+", db_index=False)
    title = models.TextField()
    # The number of folders and files that were deleted with a folder.
    item_count = models.PositiveIntegerField(default=0)
    deleted_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # Once set, the entry is unlisted and cannot be restored. It is erased after its rows.
    is_erasing = models.BooleanField(default=False)
    # Set while a job returns the last files of a restored folder. The entry is unlisted.
    is_restoring = models.BooleanField(default=False, db_default=False)

    class Meta:
        indexes = [
            models.Index(name="trashentry_session", fields=["session", "-created_at", "-id"]),
            models.Index(name="trashentry_created", fields=["created_at"]),
            models.Index(name="trashentry_erasing", fields=["id"], condition=Q(is_erasing=True)),
            models.Index(
                name="trashentry_restoring", fields=["session"], condition=Q(is_restoring=True)
            ),
        ]
        constraints = [
            create_choice_constraint("kind", TrashKind),
            models.UniqueConstraint(name="trashentry_unique_item", fields=["item_id", "kind"]),
        ]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + RETENTION_PERIOD


Trashable = TypeVar("Trashable", bound="TrashableItem")


class UntrashedItemManager(models.Manager[Trashable]):
    def get_queryset(self) -> models.QuerySet[Trashable]:
        return super().get_queryset().filter(trash_entry=None)


class TrashableItem(SyncedItem):
    """A deleted row stays in its table, where `objects` and related managers exclude it.

    A join bypasses managers. A subclass therefore hides its foreign keys from other models with
    related_name="+", and a model that refers to a subclass filters in its own default manager.
    tests/test_trash_table.py checks both.
    """

    # RESTRICT: only `trash.erasure` deletes trashed rows, because it also deletes their bytes.
    trash_entry = models.ForeignKey(
        TrashEntry, models.RESTRICT, null=True, related_name="+", db_index=False
    )

    objects: ClassVar[UntrashedItemManager[Self]] = UntrashedItemManager()
    with_trash: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta(SyncedItem.Meta):
        abstract = True
        indexes = [
            *SyncedItem.Meta.indexes,
            models.Index(
                name="%(class)s_trashed",
                fields=["trash_entry"],
                condition=Q(trash_entry__isnull=False),
            ),
        ]
