from typing import ClassVar

from django.db import models
from django.db.models import F, Q

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.models import SearchTextField, create_not_empty_constraint
from threadwork.sessions.models import ItemKind
from threadwork.trash.models import TrashableItem, UntrashedItemManager


class Folder(TrashableItem):
    item_kind = ItemKind.FOLDER

    # SET_NULL, like `FileItem.folder`: a row that was trashed separately outlives its folder.
    parent = models.ForeignKey("self", models.SET_NULL, null=True, related_name="children")
    name = models.CharField(max_length=limits.FOLDER_NAME)
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")

    class Meta(TrashableItem.Meta):
        constraints = [
            create_not_empty_constraint("name"),
            models.CheckConstraint(name="folder_not_own_parent", condition=~Q(parent=F("id"))),
        ]


class UntrashedFileManager(UntrashedItemManager["FileItem"]):
    def get_queryset(self) -> models.QuerySet["FileItem"]:
        # The files of a trashed folder get their own `trash_entry` later; see `folder_contents`.
        return super().get_queryset().filter(folder__trash_entry=None)


class FileItem(TrashableItem):
    item_kind = ItemKind.FILE
    creator_field = "uploader"

    folder = models.ForeignKey(Folder, models.SET_NULL, null=True, related_name="files")
    # True once the file has been in a folder; it is then kept when its message is deleted.
    was_in_folder = models.BooleanField(default=False)
    name = models.CharField(max_length=limits.FILE_NAME)
    search_text = SearchTextField()
    mime = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    # Paths in the default storage. `thumbnail_path` is empty until a thumbnail exists.
    storage_path = models.CharField(max_length=255, unique=True)
    thumbnail_path = models.CharField(max_length=255, default="")
    is_image = models.BooleanField(default=False)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    uploader = models.ForeignKey(User, models.PROTECT, related_name="+")
    message = models.OneToOneField(Message, models.DO_NOTHING, null=True, related_name="+")

    objects: ClassVar[UntrashedFileManager] = UntrashedFileManager()

    class Meta(TrashableItem.Meta):
        indexes = [
            *TrashableItem.Meta.indexes,
            models.Index(
                name="fileitem_media",
                fields=["session", "-created_at", "-id"],
                condition=Q(is_image=True),
            ),
            models.Index(
                name="fileitem_without_thumbnail",
                fields=["created_at"],
                condition=Q(is_image=True, thumbnail_path=""),
            ),
        ]
        constraints = [
            create_not_empty_constraint("name"),
            models.CheckConstraint(
                name="fileitem_size_within_limit", condition=Q(size_bytes__lte=limits.FILE_BYTES)
            ),
        ]

    @property
    def searchable_texts(self) -> list[str]:
        return [self.name]

    @property
    def has_thumbnail(self) -> bool:
        return bool(self.thumbnail_path)


class PendingDeletion(models.Model):
    """A storage path that no row refers to. See `files/storage.py`."""

    path = models.CharField(max_length=255, primary_key=True)
    due_at = models.DateTimeField(db_index=True)
