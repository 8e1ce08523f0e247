import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("work_sessions", "0002_session_access"),
    ]

    operations = [
        migrations.AlterField(
            model_name="tombstone",
            name="revision",
            field=models.PositiveIntegerField(null=True),
        ),
        migrations.AlterField(
            model_name="tombstone",
            name="session",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to="work_sessions.session",
            ),
        ),
        migrations.AddConstraint(
            model_name="tombstone",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("kind", ""), ("revision", None), ("session", None)),
                    models.Q(
                        models.Q(("kind", ""), _negated=True),
                        ("revision__isnull", False),
                        ("session__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="tombstone_synced_has_revision",
            ),
        ),
    ]
