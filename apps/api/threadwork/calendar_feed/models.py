from django.db import models
from django.utils import timezone

from threadwork.accounts.models import User


class CalendarFeed(models.Model):
    """A user's private feed address. Only the SHA-256 digest of its secret is stored."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    digest = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_fetched_at = models.DateTimeField(null=True)
