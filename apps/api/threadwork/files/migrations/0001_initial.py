import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import threadwork.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("chat", "0001_initial"),
        ("work_sessions", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Folder",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveIntegerField(default=0)),
                ("name", models.CharField(max_length=255)),
                (
                    "creator",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "parent",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="children",
                        to="files.folder",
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
            },
        ),
        migrations.CreateModel(
            name="FileItem",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveIntegerField(default=0)),
                ("was_in_folder", models.BooleanField(default=False)),
                ("name", models.CharField(max_length=255)),
                ("search_text", threadwork.core.models.SearchTextField()),
                ("mime", models.CharField(max_length=255)),
                ("size_bytes", models.PositiveIntegerField()),
                ("storage_path", models.CharField(max_length=255, unique=True)),
                ("thumbnail_path", models.CharField(default="", max_length=255)),
                ("is_image", models.BooleanField(default=False)),
                ("width", models.PositiveIntegerField(null=True)),
                ("height", models.PositiveIntegerField(null=True)),
                (
                    "message",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="file",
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
                (
                    "uploader",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "folder",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="files",
                        to="files.folder",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="folder",
            index=models.Index(fields=["session", "revision"], name="folder_revision"),
        ),
        migrations.AddConstraint(
            model_name="folder",
            constraint=models.CheckConstraint(
                condition=models.Q(("name", ""), _negated=True), name="folder_name_not_empty"
            ),
        ),
        migrations.AddConstraint(
            model_name="folder",
            constraint=models.CheckConstraint(
                condition=models.Q(("parent", models.F("id")), _negated=True),
                name="folder_not_own_parent",
            ),
        ),
        migrations.AddIndex(
            model_name="fileitem",
            index=models.Index(fields=["session", "revision"], name="fileitem_revision"),
        ),
        migrations.AddIndex(
            model_name="fileitem",
            index=models.Index(
                condition=models.Q(("is_image", True)),
                fields=["session", "-created_at", "-id"],
                name="fileitem_media",
            ),
        ),
        migrations.AddConstraint(
            model_name="fileitem",
            constraint=models.CheckConstraint(
                condition=models.Q(("name", ""), _negated=True), name="fileitem_name_not_empty"
            ),
        ),
        migrations.AddConstraint(
            model_name="fileitem",
            constraint=models.CheckConstraint(
                condition=models.Q(("size_bytes__lte", 52428800)), name="fileitem_size_within_limit"
            ),
        ),
        migrations.AddIndex(
            model_name="fileitem",
            index=models.Index(
                condition=models.Q(("is_image", True), ("thumbnail_path", "")),
                fields=["created_at"],
                name="fileitem_without_thumbnail",
            ),
        ),
    ]
