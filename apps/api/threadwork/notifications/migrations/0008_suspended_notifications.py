from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0007_repeating_events")]

    operations = [
        migrations.AddField(
            model_name="notification",
            name="is_suspended",
            field=models.BooleanField(db_default=False, default=False),
        ),
    ]
