from django.db import models

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.models import BaseModel, SearchTextField, create_not_empty_constraint
from threadwork.sessions.models import ItemKind
from threadwork.tasks.models import Task
from threadwork.trash.models import TrashableItem


class Checklist(TrashableItem):
    """Items sync as part of their checklist: a change to one advances the checklist's revision."""

    item_kind = ItemKind.CHECKLIST

    title = models.CharField(max_length=limits.CHECKLIST_TITLE)
    search_text = SearchTextField(db_default="")
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")
    # Set for subtasks, which have no card of their own: `message` is then the task's card.
    task = models.OneToOneField(Task, models.CASCADE, null=True, related_name="+")
    message = models.OneToOneField(
        Message, models.DO_NOTHING, related_name="+", db_constraint=False
    )

    # Set by a page, and by a write, which has the items in memory before they can be queried.
    loaded_items: list["ChecklistItem"] | None = None

    class Meta(TrashableItem.Meta):
        constraints = [create_not_empty_constraint("title")]

    @property
    def searchable_texts(self) -> list[str]:
        return [self.title]

    @property
    def ordered_items(self) -> list["ChecklistItem"]:
        return list(self.items.all()) if self.loaded_items is None else self.loaded_items


class UntrashedChecklistItemManager(models.Manager["ChecklistItem"]):
    def get_queryset(self) -> models.QuerySet["ChecklistItem"]:
        return super().get_queryset().filter(checklist__trash_entry=None)


class ChecklistItem(BaseModel):
    checklist = models.ForeignKey(Checklist, models.CASCADE, related_name="items")
    text = models.CharField(max_length=limits.CHECKLIST_ITEM_TEXT)
    search_text = SearchTextField(db_default="")
    done = models.BooleanField(default=False)
    order = models.IntegerField(default=0)

    objects = UntrashedChecklistItemManager()
    with_trash = models.Manager()

    class Meta:
        ordering = ["order", "id"]
        constraints = [create_not_empty_constraint("text")]

    @property
    def searchable_texts(self) -> list[str]:
        return [self.text]
