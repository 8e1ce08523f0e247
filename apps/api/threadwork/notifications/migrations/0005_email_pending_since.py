from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0004_new_kinds_and_quiet_hours")]

    operations = [
        migrations.AddField(
            model_name="notification",
            name="email_pending_since",
            field=models.DateTimeField(null=True),
        ),
    ]
