from django.db import migrations

import threadwork.core.models


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0003_repeating_events"),
    ]

    operations = [
        migrations.AddField(
            model_name="event",
            name="search_text",
            field=threadwork.core.models.SearchTextField(db_default=""),
        ),
    ]
