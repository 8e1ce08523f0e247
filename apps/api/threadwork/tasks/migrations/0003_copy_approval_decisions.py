from django.db import migrations

# Until now, only its notification recorded a decision. Without one, both columns stay null.
COPY_DECISIONS = """
    UPDATE tasks_task task
    SET approval_decider_id = decision.actor_id, approval_decided_at = decision.created_at
    FROM (
        SELECT DISTINCT ON (ref_id) ref_id, actor_id, outcome, created_at
        FROM notifications_notification
        WHERE kind = 'approval_decided'
        ORDER BY ref_id, created_at DESC
    ) decision
    WHERE decision.ref_id = task.id AND decision.outcome = task.approval
"""


class Migration(migrations.Migration):
    dependencies = [("tasks", "0002_approval_decision"), ("notifications", "0001_initial")]

    operations = [migrations.RunSQL(COPY_DECISIONS, migrations.RunSQL.noop)]
