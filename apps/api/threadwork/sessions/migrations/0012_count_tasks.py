from django.db import migrations

COUNT_TASKS = """
    UPDATE work_sessions_session session
    SET task_count = counts.total, completed_task_count = counts.completed
    FROM (
        SELECT session_id, count(*) total, count(*) FILTER (WHERE status = 'completed') completed
        FROM tasks_task WHERE trash_entry_id IS NULL GROUP BY session_id
    ) counts
    WHERE session.id = counts.session_id
"""


class Migration(migrations.Migration):
    dependencies = [("work_sessions", "0011_task_counts"), ("tasks", "0004_trash")]

    operations = [migrations.RunSQL(COUNT_TASKS, migrations.RunSQL.noop)]
