import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("work_sessions", "0004_copy_retired_ids"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="TrashEntry",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("task", "Task"),
                            ("event", "Event"),
                            ("checklist", "Checklist"),
                            ("folder", "Folder"),
                            ("file", "File"),
                            ("session", "Session"),
                        ],
                        max_length=16,
                    ),
                ),
                ("item_id", models.UUIDField()),
                ("title", models.TextField()),
                ("item_count", models.PositiveIntegerField(default=0)),
                ("is_erasing", models.BooleanField(default=False)),
                (
                    "deleted_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="work_sessions.session",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["session", "-created_at", "-id"], name="trashentry_session"
                    ),
                    models.Index(fields=["created_at"], name="trashentry_created"),
                    models.Index(
                        condition=models.Q(("is_erasing", True)),
                        fields=["id"],
                        name="trashentry_erasing",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "kind__in",
                                ["task", "event", "checklist", "folder", "file", "session"],
                            )
                        ),
                        name="trashentry_kind_valid",
                    ),
                    models.UniqueConstraint(
                        fields=("item_id", "kind"), name="trashentry_unique_item"
                    ),
                ],
            },
        ),
    ]
