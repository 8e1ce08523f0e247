from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("work_sessions", "0012_count_tasks")]

    operations = [
        migrations.AddField(
            model_name="session",
            name="people_count",
            field=models.PositiveIntegerField(db_default=1, default=1),
        ),
    ]
