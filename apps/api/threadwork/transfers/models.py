from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import Account, User
from threadwork.core import limits
from threadwork.core.models import BaseModel, create_choice_constraint
from threadwork.sessions.models import Session


class ImportState(models.TextChoices):
    PREVIEW = "preview"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    UNDOING = "undoing"
    UNDONE = "undone"


# The states in which an import can be corrected, confirmed and discarded.
EDITABLE_STATES = (ImportState.PREVIEW, ImportState.FAILED)
# The states that a job has to end.
ACTIVE_STATES = (ImportState.RUNNING, ImportState.UNDOING)


class ImportFormat(models.TextChoices):
    TRELLO = "trello"
    ASANA = "asana"
    TODOIST = "todoist"
    SPREADSHEET = "spreadsheet"


class ImportField(models.TextChoices):
    """What a column holds. Only EXTRA and IGNORE can have several columns."""

    TITLE = "title"
    DESCRIPTION = "description"
    STATUS = "status"
    COMPLETED = "completed"
    PRIORITY = "priority"
    SECTION = "section"
    SECTION_ORDER = "section_order"
    ASSIGNEE = "assignee"
    ASSIGNEE_EMAIL = "assignee_email"
    DUE = "due"
    TIME_ZONE = "time_zone"
    REPEAT = "repeat"
    SUBTASKS = "subtasks"
    PARENT = "parent"
    NEEDS_APPROVAL = "needs_approval"
    APPROVER = "approver"
    APPROVER_EMAIL = "approver_email"
    APPROVAL = "approval"
    COLOR = "color"
    EXTRA = "extra"
    IGNORE = "ignore"


class QuestionKind(models.TextChoices):
    ENCODING = "encoding"
    SHEET = "sheet"
    HEADER = "header"
    DATE_ORDER = "date_order"


class Import(BaseModel):
    """Only its `user` can see it. One into a new session has no `session` until it is done."""

    user = models.ForeignKey(User, models.CASCADE, related_name="imports")
    session = models.ForeignKey(Session, models.CASCADE, null=True, related_name="+")
    # The account of the new session. Null for an import into an existing session.
    account = models.ForeignKey(Account, models.CASCADE, null=True, related_name="+")
    file_name = models.CharField(max_length=limits.FILE_NAME)
    state = models.CharField(max_length=16, choices=ImportState, default=ImportState.PREVIEW)
    # A `Corrections`, and the result of `Plan.build_preview` for it.
    corrections = models.JSONField(default=dict)
    preview = models.JSONField(default=dict)
    progress = models.PositiveSmallIntegerField(default=0)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    error = models.TextField(null=True)
    # What Undo removes. Not foreign keys, because the rows can be erased meanwhile.
    task_ids = ArrayField(models.UUIDField(), default=list)
    section_ids = ArrayField(models.UUIDField(), default=list)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                name="import_active", fields=["updated_at"], condition=Q(state__in=ACTIVE_STATES)
            )
        ]
        constraints = [
            create_choice_constraint("state", ImportState),
            models.CheckConstraint(
                name="import_has_target",
                condition=Q(session__isnull=False) | Q(account__isnull=False),
            ),
        ]

    def get_session_id(self) -> UUID:
        if self.session_id is None:
            raise ValueError(f"The import with id={self.id} has no session yet")
        return self.session_id


class ImportContent(models.Model):
    """The file's `Document`, compressed. It is deleted once the tasks exist."""

    task_import = models.OneToOneField(Import, models.CASCADE, primary_key=True, related_name="+")
    data = models.BinaryField()
