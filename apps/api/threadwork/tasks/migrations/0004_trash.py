import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0002_cancellations_and_mention_length"),
        ("tasks", "0003_copy_approval_decisions"),
        ("trash", "0001_trash"),
        ("work_sessions", "0004_copy_retired_ids"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="task",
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
            model_name="task",
            name="message",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.DO_NOTHING, related_name="+", to="chat.message"
            ),
        ),
        migrations.AlterField(
            model_name="task",
            name="section",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="tasks.section",
            ),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(
                condition=models.Q(("trash_entry__isnull", False)),
                fields=["trash_entry"],
                name="task_trashed",
            ),
        ),
    ]
