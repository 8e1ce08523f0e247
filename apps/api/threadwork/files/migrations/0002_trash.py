import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0002_cancellations_and_mention_length"),
        ("files", "0001_initial"),
        ("trash", "0001_trash"),
        ("work_sessions", "0004_copy_retired_ids"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="fileitem",
            name="trash_entry",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.RESTRICT,
                related_name="+",
                to="trash.trashentry",
            ),
        ),
        migrations.AddField(
            model_name="folder",
            name="trash_entry",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.RESTRICT,
                related_name="+",
                to="trash.trashentry",
            ),
        ),
        migrations.AlterField(
            model_name="fileitem",
            name="folder",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="files",
                to="files.folder",
            ),
        ),
        migrations.AlterField(
            model_name="fileitem",
            name="message",
            field=models.OneToOneField(
                null=True,
                on_delete=django.db.models.deletion.DO_NOTHING,
                related_name="+",
                to="chat.message",
            ),
        ),
        migrations.AlterField(
            model_name="folder",
            name="parent",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="children",
                to="files.folder",
            ),
        ),
        migrations.AddIndex(
            model_name="fileitem",
            index=models.Index(
                condition=models.Q(("trash_entry__isnull", False)),
                fields=["trash_entry"],
                name="fileitem_trashed",
            ),
        ),
        migrations.AddIndex(
            model_name="folder",
            index=models.Index(
                condition=models.Q(("trash_entry__isnull", False)),
                fields=["trash_entry"],
                name="folder_trashed",
            ),
        ),
    ]
