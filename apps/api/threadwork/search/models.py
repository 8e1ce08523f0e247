from django.db import models

from threadwork.accounts.models import User
from threadwork.sessions.models import Session


class NameChange(models.Model):
    """The messages that mention `user` may still have an earlier name in their `search_text`."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    changed_at = models.DateTimeField()


class ItemText(models.Model):
    """A database view with the `search_text` of every task, event, checklist, checklist item and
    file, in any session and in the trash, and of the 300 newest messages as a sample. The SQL is
    in the migration `item_text_sessions`.
    """

    # For a checklist item, the id of its checklist.
    id = models.UUIDField(primary_key=True)
    session = models.ForeignKey(Session, models.DO_NOTHING, related_name="+")
    # A `SearchKind`.
    kind = models.TextField()
    search_text = models.TextField()

    class Meta:
        managed = False
        db_table = "search_item_text"
