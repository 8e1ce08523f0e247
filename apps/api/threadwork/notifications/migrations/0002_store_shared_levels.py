from django.db import migrations

# The level at the time was not stored. A user's newest entry for a session keeps the current
# level, which it has shown so far. Older entries name no level.
STORE_LEVELS = """
    UPDATE notifications_notification notification
    SET outcome = (ARRAY['read', 'comment', 'edit', 'owner'])[access.level]
    FROM (
        SELECT DISTINCT ON (user_id, session_id) id, user_id, session_id
        FROM notifications_notification
        WHERE kind = 'shared'
        ORDER BY user_id, session_id, created_at DESC
    ) newest
    JOIN session_access access USING (user_id, session_id)
    WHERE notification.id = newest.id
"""


class Migration(migrations.Migration):
    dependencies = [("notifications", "0001_initial"), ("work_sessions", "0002_session_access")]

    operations = [migrations.RunSQL(STORE_LEVELS, migrations.RunSQL.noop)]
