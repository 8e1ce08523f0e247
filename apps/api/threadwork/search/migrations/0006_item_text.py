from django.db import migrations, models

CREATE_VIEW = """
CREATE VIEW search_item_text AS
SELECT id, 'tasks' AS kind, search_text FROM tasks_task
UNION ALL SELECT id, 'events', search_text FROM events_event
UNION ALL SELECT id, 'checklists', search_text FROM checklists_checklist
UNION ALL SELECT id, 'checklists', search_text FROM checklists_checklistitem
UNION ALL SELECT id, 'files', search_text FROM files_fileitem
"""
CREATE_INDEX = """
CREATE INDEX checklist_trigrams ON checklists_checklist
USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128)
"""


class Migration(migrations.Migration):
    dependencies = [("search", "0005_indexes")]

    operations = [
        migrations.RunSQL(CREATE_INDEX, "DROP INDEX checklist_trigrams"),
        migrations.RunSQL(CREATE_VIEW, "DROP VIEW search_item_text"),
        migrations.CreateModel(
            name="ItemText",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("kind", models.TextField()),
                ("search_text", models.TextField()),
            ],
            options={"db_table": "search_item_text", "managed": False},
        ),
    ]
