from django.db import models
from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.core.models import BaseModel, create_choice_constraint
from threadwork.events.models import Event
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task


class ActivityAction(models.TextChoices):
    CREATED = "created"
    CHANGED = "changed"
    DELETED = "deleted"
    RESTORED = "restored"
    MOVED = "moved"


class ActivityField(models.TextChoices):
    TITLE = "title"
    DESCRIPTION = "description"
    NOTES = "notes"
    SCHEDULE = "schedule"
    SECTION = "section"
    ASSIGNEE = "assignee"
    PRIORITY = "priority"
    COLOR = "color"
    STATUS = "status"
    NEEDS_APPROVAL = "needs_approval"
    APPROVER = "approver"
    APPROVAL = "approval"
    RECURRENCE = "recurrence"
    LOCATION = "location"
    ATTENDEES = "attendees"
    REMINDER = "reminder"


class UntrashedActivityManager(models.Manager["ActivityEntry"]):
    def get_queryset(self) -> models.QuerySet["ActivityEntry"]:
        return super().get_queryset().filter(task__trash_entry=None, event__trash_entry=None)


class ActivityEntry(BaseModel):
    """Refers to users by id only, so that deleting a user leaves no copy of their name."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="+")
    # Exactly one is set. Each is named after its `ItemKind`.
    task = models.ForeignKey(Task, models.CASCADE, null=True, related_name="+")
    event = models.ForeignKey(Event, models.CASCADE, null=True, related_name="+")
    # The session's revision at the change.
    revision = models.PositiveIntegerField()
    actor = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    action = models.CharField(max_length=16, choices=ActivityAction)
    # These three are set for CHANGED only. The values are payloads of `ActivityValuesSerializer`.
    field = models.CharField(max_length=32, choices=ActivityField, null=True)
    before = models.JSONField(null=True)
    after = models.JSONField(null=True)

    objects = UntrashedActivityManager()

    class Meta:
        constraints = [
            create_choice_constraint("action", ActivityAction),
            models.CheckConstraint(
                name="activityentry_has_one_item",
                condition=Q(task__isnull=False, event=None) | Q(task=None, event__isnull=False),
            ),
        ]


class TextEdit(BaseModel):
    """The last change of one text of a row that has no activity. An edit conflict names it."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="+")
    # Clients generate ids, so rows of two models can share one.
    model_label = models.CharField(max_length=64)
    row_id = models.UUIDField()
    field = models.CharField(max_length=32)
    actor = models.ForeignKey(User, models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="textedit_unique_field", fields=["row_id", "field", "model_label"]
            )
        ]
