from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("events", "0004_search_text")]

    operations = [
        migrations.AddField(
            model_name="event", name="wall_clock", field=models.TimeField(null=True)
        ),
        migrations.AddField(
            model_name="event", name="merged_override_id", field=models.UUIDField(null=True)
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(
                condition=models.Q(("merged_override_id__isnull", False)),
                fields=["merged_override_id"],
                name="event_merged_override",
            ),
        ),
    ]
