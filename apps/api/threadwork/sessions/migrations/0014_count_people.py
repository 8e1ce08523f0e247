from django.db import migrations

# A trashed session has no rows in the view, and is counted when it is restored.
COUNT_PEOPLE = """
    UPDATE work_sessions_session session
    SET people_count = counts.total
    FROM (SELECT session_id, count(*) total FROM session_access GROUP BY session_id) counts
    WHERE session.id = counts.session_id
"""


class Migration(migrations.Migration):
    dependencies = [("work_sessions", "0013_people_count")]

    operations = [migrations.RunSQL(COUNT_PEOPLE, migrations.RunSQL.noop)]
