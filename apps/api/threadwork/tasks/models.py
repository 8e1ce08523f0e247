from django.db import models
from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.models import (
    SearchTextField,
    create_choice_constraint,
    create_color_constraint,
    create_not_empty_constraint,
)
from threadwork.sessions.models import ItemKind, SyncedItem
from threadwork.trash.models import TrashableItem

DEFAULT_TASK_COLOR = "#1264a3"


class TaskStatus(models.TextChoices):
    CREATED = "created"
    WIP = "wip"
    PENDING = "pending"
    BLOCKED = "blocked"
    COMPLETED = "completed"


class Priority(models.TextChoices):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class Approval(models.TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    APPROVED = "approved"
    REJECTED = "rejected"


class UndeletedSectionManager(models.Manager["Section"]):
    def get_queryset(self) -> models.QuerySet["Section"]:
        return super().get_queryset().filter(deleted_by=None)


class Section(SyncedItem):
    item_kind = ItemKind.SECTION

    name = models.CharField(max_length=limits.SECTION_NAME)
    order = models.IntegerField(default=0)
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")
    # Set while a job detaches the last tasks of a deleted section. The job then deletes the row.
    deleted_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")

    objects = UndeletedSectionManager()
    with_deleted = models.Manager["Section"]()

    class Meta(SyncedItem.Meta):
        constraints = [create_not_empty_constraint("name")]


class Task(TrashableItem):
    item_kind = ItemKind.TASK

    section = models.ForeignKey(Section, models.SET_NULL, null=True, related_name="+")
    title = models.CharField(max_length=limits.TASK_TITLE)
    search_text = SearchTextField()
    description = models.TextField(default="")
    assignee = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    priority = models.CharField(max_length=16, choices=Priority, default=Priority.MEDIUM)
    # With `due_all_day`, a calendar date stored as UTC midnight.
    due_at = models.DateTimeField(null=True)
    due_all_day = models.BooleanField(default=False)
    # The `due_at` value for which the due_soon notification was created.
    reminded_due_at = models.DateTimeField(null=True)
    status = models.CharField(max_length=16, choices=TaskStatus, default=TaskStatus.CREATED)
    color = models.CharField(max_length=7, default=DEFAULT_TASK_COLOR)
    board_order = models.FloatField(default=0)
    needs_approval = models.BooleanField(default=False)
    approver = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    approval = models.CharField(max_length=16, choices=Approval, default=Approval.NONE)
    approval_requester = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    # The decision. Set only while `approval` is APPROVED or REJECTED.
    approval_decider = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    approval_decided_at = models.DateTimeField(null=True)
    approval_reason = models.TextField(default="", db_default="")
    # Advances when the title, the description or an attachment changes.
    content_version = models.PositiveIntegerField(default=0, db_default=0)
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")
    # The task's card. The replies that descend from it are the task's discussion.
    # An occurrence has only the id until the first reply: see `reserve_cards`.
    message = models.OneToOneField(
        Message, models.DO_NOTHING, related_name="+", db_constraint=False
    )
    source_message = models.ForeignKey(Message, models.DO_NOTHING, null=True, related_name="+")
    # Stored, so that a list needs no statement for them. See `discussions` and `subtasks`.
    reply_count = models.PositiveIntegerField(default=0)
    attachment_count = models.PositiveIntegerField(default=0, db_default=0)
    subtask_count = models.PositiveIntegerField(default=0, db_default=0)
    done_subtask_count = models.PositiveIntegerField(default=0, db_default=0)
    completed_at = models.DateTimeField(null=True)
    status_before_completion = models.CharField(max_length=16, choices=TaskStatus, null=True)
    recurrence = models.JSONField(null=True)
    # The local date and time that the rule gave this occurrence. Without a time it is all-day.
    occurrence_date = models.DateField(null=True)
    occurrence_time = models.TimeField(null=True)
    # Not a foreign key, so that erasing the next occurrence does not allow a second one.
    next_occurrence_id = models.UUIDField(null=True)
    # For an occurrence, the session's revision once it and its subtasks were created.
    generated_revision = models.PositiveIntegerField(null=True)

    class Meta(TrashableItem.Meta):
        indexes = [
            *TrashableItem.Meta.indexes,
            models.Index(name="task_board", fields=["session", "status", "board_order"]),
            # Lets a write count the tasks of its session without reading their rows.
            models.Index(
                name="task_untrashed_status",
                fields=["session", "status"],
                condition=Q(trash_entry=None),
            ),
            models.Index(name="task_due", fields=["due_at"], condition=Q(due_at__isnull=False)),
        ]
        constraints = [
            create_not_empty_constraint("title"),
            create_color_constraint(),
            create_choice_constraint("priority", Priority),
            create_choice_constraint("status", TaskStatus),
            create_choice_constraint("approval", Approval),
            models.CheckConstraint(
                name="task_all_day_has_due_date",
                condition=Q(due_all_day=False) | Q(due_at__isnull=False),
            ),
            models.CheckConstraint(
                name="task_approval_only_when_needed",
                condition=Q(needs_approval=True) | Q(approval=Approval.NONE),
            ),
            models.CheckConstraint(
                name="task_completed_only_when_approved",
                condition=~Q(status=TaskStatus.COMPLETED)
                | Q(needs_approval=False)
                | Q(approval=Approval.APPROVED),
            ),
        ]

    @property
    def searchable_texts(self) -> list[str]:
        return [self.title, self.description]


class UntrashedFollowStateManager(models.Manager["FollowState"]):
    def get_queryset(self) -> models.QuerySet["FollowState"]:
        return super().get_queryset().filter(task__trash_entry=None)


class FollowState(models.Model):
    """Overrides whether `user` follows `task`. Without a row, their role in the task decides."""

    task = models.ForeignKey(Task, models.CASCADE, related_name="+", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    is_following = models.BooleanField()

    objects = UntrashedFollowStateManager()
    with_trash = models.Manager["FollowState"]()

    class Meta:
        constraints = [models.UniqueConstraint(name="followstate_unique", fields=["task", "user"])]
