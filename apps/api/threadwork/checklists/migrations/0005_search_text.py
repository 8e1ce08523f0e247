from django.db import migrations

import threadwork.core.models


class Migration(migrations.Migration):
    dependencies = [
        ("checklists", "0004_reserved_cards"),
    ]

    operations = [
        migrations.AddField(
            model_name="checklist",
            name="search_text",
            field=threadwork.core.models.SearchTextField(db_default=""),
        ),
        migrations.AddField(
            model_name="checklistitem",
            name="search_text",
            field=threadwork.core.models.SearchTextField(db_default=""),
        ),
    ]
