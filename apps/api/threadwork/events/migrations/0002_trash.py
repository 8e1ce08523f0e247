import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0002_cancellations_and_mention_length"),
        ("events", "0001_initial"),
        ("trash", "0001_trash"),
        ("work_sessions", "0004_copy_retired_ids"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="event",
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
            model_name="event",
            name="message",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.DO_NOTHING, related_name="+", to="chat.message"
            ),
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(
                condition=models.Q(("trash_entry__isnull", False)),
                fields=["trash_entry"],
                name="event_trashed",
            ),
        ),
    ]
