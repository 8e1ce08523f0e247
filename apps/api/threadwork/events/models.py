from django.db import models
from django.db.models import F, Q

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.models import create_not_empty_constraint
from threadwork.sessions.models import ItemKind
from threadwork.trash.models import TrashableItem


class Event(TrashableItem):
    item_kind = ItemKind.EVENT

    title = models.CharField(max_length=limits.EVENT_TITLE)
    # With `all_day`, calendar dates stored as UTC midnight; `end_at` is exclusive.
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
    all_day = models.BooleanField(default=False)
    notes = models.TextField(default="")
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")
    message = models.OneToOneField(Message, models.DO_NOTHING, related_name="+")

    class Meta(TrashableItem.Meta):
        indexes = [
            *TrashableItem.Meta.indexes,
            models.Index(name="event_range", fields=["session", "end_at", "start_at"]),
        ]
        constraints = [
            create_not_empty_constraint("title"),
            models.CheckConstraint(
                name="event_ends_after_start", condition=Q(end_at__gt=F("start_at"))
            ),
        ]
