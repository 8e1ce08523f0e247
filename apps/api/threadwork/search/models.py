from django.db import models

from threadwork.accounts.models import User


class NameChange(models.Model):
    """The messages that mention `user` may still have an earlier name in their `search_text`."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    changed_at = models.DateTimeField()


class ItemText(models.Model):
    """A database view with the `search_text` of every task, event, checklist, checklist item and
    file, in any session and in the trash. The SQL is in the migration `item_text`.
    """

    id = models.UUIDField(primary_key=True)
    # A `SearchKind`.
    kind = models.TextField()
    search_text = models.TextField()

    class Meta:
        managed = False
        db_table = "search_item_text"
