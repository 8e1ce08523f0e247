from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.models import SearchTextField, create_not_empty_constraint
from threadwork.sessions.models import ItemKind
from threadwork.trash.models import TrashableItem

DETAIL_FIELDS = ("title", "notes", "location", "attendee_ids", "reminder_minutes")
SCHEDULE_FIELDS = ("start_at", "end_at", "all_day")


class EventScope(models.TextChoices):
    """The occurrences of a series that an edit or deletion applies to."""

    THIS = "this"
    FOLLOWING = "following"
    ALL = "all"


class Event(TrashableItem):
    """A single event, a series (with `recurrence`), or an override (with `series`).

    An override is one occurrence that was edited or deleted. Other occurrences have no row.
    """

    item_kind = ItemKind.EVENT

    title = models.CharField(max_length=limits.EVENT_TITLE)
    # With `all_day`, calendar dates stored as UTC midnight; `end_at` is exclusive.
    # In a series, the times of the first occurrence.
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
    all_day = models.BooleanField(default=False)
    notes = models.TextField(default="")
    location = models.CharField(max_length=limits.EVENT_LOCATION, default="", db_default="")
    search_text = SearchTextField(db_default="")
    attendee_ids = ArrayField(models.UUIDField(), default=list, db_default=[])
    reminder_minutes = models.PositiveIntegerField(null=True)
    # When the reminder job next reads this row. Null if no reminder is left.
    reminder_check_at = models.DateTimeField(null=True)
    creator = models.ForeignKey(User, models.PROTECT, related_name="+")
    # Overrides and split series share the card of the event that they came from.
    message = models.ForeignKey(Message, models.DO_NOTHING, related_name="+")
    owns_card = models.BooleanField(default=True, db_default=True)

    recurrence = models.JSONField(null=True)
    # The local start time of the series, which `start_at` lacks if a clock change skipped it.
    wall_clock = models.TimeField(null=True)
    # The dates that have or had an override. A rule gives each date at most one occurrence.
    excluded_dates = ArrayField(models.DateField(), default=list, db_default=[])
    # No occurrence of the series ends later. Null if it has no end.
    last_end_at = models.DateTimeField(null=True)

    series = models.ForeignKey("self", models.SET_NULL, null=True, related_name="+", db_index=False)
    # The date of the occurrence that the override replaces, in the time zone of its series.
    occurrence_date = models.DateField(null=True)
    # For a series whose repeat was removed: the deleted override whose values it took.
    merged_override_id = models.UUIDField(null=True)

    # For the later part of a split: the earlier part, the date of the split and the unsplit rule.
    split_from = models.ForeignKey("self", models.SET_NULL, null=True, related_name="+")
    split_date = models.DateField(null=True)
    unsplit_recurrence = models.JSONField(null=True)

    class Meta(TrashableItem.Meta):
        indexes = [
            *TrashableItem.Meta.indexes,
            models.Index(name="event_range", fields=["session", "end_at", "start_at"]),
            models.Index(
                name="event_repeating", fields=["session"], condition=Q(recurrence__isnull=False)
            ),
            models.Index(
                name="event_reminder_check",
                fields=["reminder_check_at"],
                condition=Q(reminder_check_at__isnull=False),
            ),
            models.Index(
                name="event_merged_override",
                fields=["merged_override_id"],
                condition=Q(merged_override_id__isnull=False),
            ),
        ]
        constraints = [
            create_not_empty_constraint("title"),
            models.CheckConstraint(
                name="event_ends_after_start", condition=Q(end_at__gt=F("start_at"))
            ),
            models.CheckConstraint(
                name="event_override_valid",
                condition=Q(series=None)
                | Q(occurrence_date__isnull=False, recurrence__isnull=True),
            ),
            # Deferred, because moving a series reassigns the dates of all its overrides.
            models.UniqueConstraint(
                name="event_one_override_per_date",
                fields=["series", "occurrence_date"],
                deferrable=models.Deferrable.DEFERRED,
            ),
        ]

    @property
    def searchable_texts(self) -> list[str]:
        return [self.title, self.location, self.notes]

    def get_values(self, fields: tuple[str, ...]) -> dict[str, object]:
        return {field: getattr(self, field) for field in fields}

    def set_values(self, values: dict[str, object]) -> None:
        for field, value in values.items():
            setattr(self, field, value)
