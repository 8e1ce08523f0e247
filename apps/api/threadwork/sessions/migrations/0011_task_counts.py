from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("work_sessions", "0010_move_tombstone")]

    operations = [
        migrations.AddField(
            model_name="session",
            name="task_count",
            field=models.PositiveIntegerField(db_default=0, default=0),
        ),
        migrations.AddField(
            model_name="session",
            name="completed_task_count",
            field=models.PositiveIntegerField(db_default=0, default=0),
        ),
    ]
