from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0006_mentions_everyone"),
        ("tasks", "0006_follow_commented_tasks"),
        ("trash", "0002_restoring_entries"),
        ("work_sessions", "0009_erase_rows_of_deleted_users"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="task",
            index=models.Index(
                condition=models.Q(("trash_entry", None)),
                fields=["session", "status"],
                name="task_untrashed_status",
            ),
        ),
    ]
