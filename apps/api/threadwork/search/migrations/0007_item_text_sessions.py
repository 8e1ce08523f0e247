from importlib import import_module

from django.db import migrations, models

CREATE_PREVIOUS_VIEW = import_module("threadwork.search.migrations.0006_item_text").CREATE_VIEW
CREATE_VIEW = """
CREATE VIEW search_item_text AS
SELECT id, session_id, 'tasks' AS kind, search_text FROM tasks_task
UNION ALL SELECT id, session_id, 'events', search_text FROM events_event
UNION ALL SELECT id, session_id, 'checklists', search_text FROM checklists_checklist
UNION ALL SELECT checklist_id,
    (SELECT session_id FROM checklists_checklist WHERE id = checklist_id),
    'checklists', search_text FROM checklists_checklistitem
UNION ALL SELECT id, session_id, 'files', search_text FROM files_fileitem
UNION ALL (
    SELECT id, session_id, 'messages', search_text FROM chat_message
    ORDER BY created_at DESC LIMIT 300
)
"""
DROP_VIEW = "DROP VIEW search_item_text"


class Migration(migrations.Migration):
    dependencies = [("search", "0006_item_text")]

    operations = [
        migrations.RunSQL([DROP_VIEW, CREATE_VIEW], [DROP_VIEW, CREATE_PREVIOUS_VIEW]),
        migrations.AddField(
            "itemtext",
            "session",
            models.ForeignKey("work_sessions.session", models.DO_NOTHING, related_name="+"),
        ),
    ]
