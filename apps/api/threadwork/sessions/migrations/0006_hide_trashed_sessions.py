from django.db import migrations

# The one definition of effective permission. Level 4 is Level.OWNER.
VIEW = """
CREATE OR REPLACE VIEW session_access AS
SELECT session_id, user_id, max(level) AS level
FROM (
    SELECT id AS session_id, owner_id AS user_id, 4::smallint AS level
    FROM work_sessions_session
  UNION ALL
    SELECT session_id, user_id, level
    FROM work_sessions_grant
    WHERE user_id IS NOT NULL
  UNION ALL
    SELECT team_grant.session_id, member.user_id, team_grant.level
    FROM work_sessions_grant AS team_grant
    JOIN accounts_teammember AS member USING (team_id)
  UNION ALL
    SELECT account_grant.session_id, member.user_id, account_grant.level
    FROM work_sessions_grant AS account_grant
    JOIN accounts_accountmember AS member USING (account_id)
) AS levels
{condition}
GROUP BY session_id, user_id
"""
IS_NOT_TRASHED = """
WHERE NOT EXISTS (SELECT FROM work_sessions_session WHERE id = levels.session_id AND is_trashed)
"""


class Migration(migrations.Migration):
    dependencies = [("work_sessions", "0005_trash")]

    operations = [
        migrations.RunSQL(VIEW.format(condition=IS_NOT_TRASHED), VIEW.format(condition=""))
    ]
