import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import threadwork.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("work_sessions", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Message",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveIntegerField(default=0)),
                ("sequence", models.PositiveIntegerField()),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("text", "Text"),
                            ("task_card", "Task Card"),
                            ("event_card", "Event Card"),
                            ("checklist_card", "Checklist Card"),
                            ("file", "File"),
                            ("system", "System"),
                        ],
                        default="text",
                        max_length=16,
                    ),
                ),
                ("body", models.CharField(max_length=4000)),
                ("search_text", threadwork.core.models.SearchTextField()),
                (
                    "mentions",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("ref_id", models.UUIDField(null=True)),
                ("reactions", models.JSONField(default=list)),
                ("pinned_at", models.DateTimeField(null=True)),
                ("edited_at", models.DateTimeField(null=True)),
                ("deleted", models.BooleanField(default=False)),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "reply_to",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="replies",
                        to="chat.message",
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
                "abstract": False,
                "indexes": [
                    models.Index(fields=["session", "revision"], name="message_revision"),
                    models.Index(fields=["author", "session"], name="message_author"),
                    models.Index(
                        condition=models.Q(("reply_to__isnull", False)),
                        fields=["reply_to"],
                        name="message_replies",
                    ),
                    models.Index(
                        condition=models.Q(("pinned_at__isnull", False)),
                        fields=["session", "pinned_at"],
                        name="message_pinned",
                    ),
                    models.Index(
                        condition=models.Q(("mentions", []), _negated=True),
                        fields=["session", "sequence"],
                        name="message_with_mentions",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["mentions"], name="message_mentions"
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "kind__in",
                                [
                                    "text",
                                    "task_card",
                                    "event_card",
                                    "checklist_card",
                                    "file",
                                    "system",
                                ],
                            )
                        ),
                        name="message_kind_valid",
                    ),
                    models.UniqueConstraint(
                        fields=("session", "sequence"), name="message_sequence"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("deleted", False),
                            models.Q(("body", ""), ("search_text", "")),
                            _connector="OR",
                        ),
                        name="message_deleted_has_no_text",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="ReadMarker",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("sequence", models.PositiveIntegerField(default=0)),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="read_markers",
                        to="work_sessions.session",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="read_markers",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("session", "user"), name="readmarker_unique")
                ],
            },
        ),
    ]
