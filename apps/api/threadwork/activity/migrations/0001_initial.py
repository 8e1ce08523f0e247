import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("events", "0001_initial"),
        ("tasks", "0002_approval_decision"),
        ("work_sessions", "0004_copy_retired_ids"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ActivityEntry",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveIntegerField()),
                (
                    "action",
                    models.CharField(
                        choices=[
                            ("created", "Created"),
                            ("changed", "Changed"),
                            ("deleted", "Deleted"),
                            ("restored", "Restored"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "field",
                    models.CharField(
                        choices=[
                            ("title", "Title"),
                            ("description", "Description"),
                            ("notes", "Notes"),
                            ("schedule", "Schedule"),
                            ("section", "Section"),
                            ("assignee", "Assignee"),
                            ("priority", "Priority"),
                            ("color", "Color"),
                            ("status", "Status"),
                            ("needs_approval", "Needs Approval"),
                            ("approver", "Approver"),
                            ("approval", "Approval"),
                        ],
                        max_length=32,
                        null=True,
                    ),
                ),
                ("before", models.JSONField(null=True)),
                ("after", models.JSONField(null=True)),
                (
                    "actor",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="events.event",
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="work_sessions.session",
                    ),
                ),
                (
                    "task",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="tasks.task",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("action__in", ["created", "changed", "deleted", "restored"])
                        ),
                        name="activityentry_action_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("event", None), ("task__isnull", False)),
                            models.Q(("event__isnull", False), ("task", None)),
                            _connector="OR",
                        ),
                        name="activityentry_has_one_item",
                    ),
                ],
            },
        ),
    ]
