import django.db.models.deletion
import django.db.models.functions.comparison
from django.conf import settings
from django.db import migrations, models

# The one definition of effective permission. Level 4 is Level.OWNER.
VIEW = """
CREATE OR REPLACE VIEW session_access AS
SELECT session_id, user_id, max(level) AS level
FROM (
    SELECT id AS session_id, owner_id AS user_id, 4::smallint AS level
    FROM work_sessions_session
    {owner_condition}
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
WHERE NOT EXISTS (SELECT FROM work_sessions_session WHERE id = levels.session_id AND is_trashed)
GROUP BY session_id, user_id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_sign_in_limits"),
        ("work_sessions", "0006_hide_trashed_sessions"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="session",
            name="peer",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AlterField(
            model_name="session",
            name="account",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="sessions",
                to="accounts.account",
            ),
        ),
        migrations.AddConstraint(
            model_name="session",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("account__isnull", False), ("peer", None)),
                    models.Q(("account", None), ("peer__isnull", False), ("type", "chat")),
                    _connector="OR",
                ),
                name="session_has_account_or_peer",
            ),
        ),
        migrations.AddConstraint(
            model_name="session",
            constraint=models.UniqueConstraint(
                django.db.models.functions.comparison.Least("owner", "peer"),
                django.db.models.functions.comparison.Greatest("owner", "peer"),
                condition=models.Q(("peer__isnull", False)),
                name="session_unique_direct_pair",
            ),
        ),
        migrations.RunSQL(
            VIEW.format(owner_condition="WHERE peer_id IS NULL"), VIEW.format(owner_condition="")
        ),
    ]
