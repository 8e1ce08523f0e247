from django.db import models

from threadwork.accounts.models import User


class NameChange(models.Model):
    """The messages that mention `user` may still have an earlier name in their `search_text`."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    changed_at = models.DateTimeField()
