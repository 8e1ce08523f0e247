import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("work_sessions", "0002_session_access"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Device",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="device",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("push_enabled", models.BooleanField(default=True)),
                ("prefs", models.JSONField(default=dict)),
            ],
        ),
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("shared", "Shared"),
                            ("status_changed", "Status Changed"),
                            ("assigned", "Assigned"),
                            ("mentioned", "Mentioned"),
                            ("access_request", "Access Request"),
                            ("approval_requested", "Approval Requested"),
                            ("approval_decided", "Approval Decided"),
                            ("due_soon", "Due Soon"),
                        ],
                        max_length=32,
                    ),
                ),
                (
                    "ref_kind",
                    models.CharField(
                        choices=[
                            ("message", "Message"),
                            ("task", "Task"),
                            ("access_request", "Access Request"),
                        ],
                        max_length=16,
                        null=True,
                    ),
                ),
                ("ref_id", models.UUIDField(null=True)),
                ("outcome", models.CharField(default="", max_length=16)),
                ("read", models.BooleanField(default=False)),
                ("should_push", models.BooleanField(db_default=True)),
                ("emailed_at", models.DateTimeField(null=True)),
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
                    "session",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="work_sessions.session",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-created_at", "-id"], name="notification_feed"),
                    models.Index(
                        condition=models.Q(("read", False)),
                        fields=["user"],
                        name="notification_unread",
                    ),
                    models.Index(fields=["ref_id"], name="notification_ref"),
                    models.Index(
                        condition=models.Q(("emailed_at", None), ("read", False)),
                        fields=["created_at"],
                        name="notification_not_emailed",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "kind__in",
                                [
                                    "shared",
                                    "status_changed",
                                    "assigned",
                                    "mentioned",
                                    "access_request",
                                    "approval_requested",
                                    "approval_decided",
                                    "due_soon",
                                ],
                            )
                        ),
                        name="notification_kind_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("ref_id", None), ("ref_kind", None)),
                            models.Q(("ref_id__isnull", False), ("ref_kind__isnull", False)),
                            _connector="OR",
                        ),
                        name="notification_ref_complete",
                    ),
                ],
            },
        ),
    ]
