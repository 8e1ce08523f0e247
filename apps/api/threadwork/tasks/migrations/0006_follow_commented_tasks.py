from django.db import migrations

FOLLOW_COMMENTED_TASKS = """
    WITH RECURSIVE comment (task_id, id, author_id) AS (
        SELECT task.id, reply.id, reply.author_id
        FROM tasks_task task JOIN chat_message reply ON reply.reply_to_id = task.message_id
        UNION ALL
        SELECT comment.task_id, reply.id, reply.author_id
        FROM comment JOIN chat_message reply ON reply.reply_to_id = comment.id
    )
    INSERT INTO tasks_followstate (task_id, user_id, is_following)
    SELECT DISTINCT task_id, author_id, true
    FROM comment JOIN accounts_user author ON author.id = author_id
    WHERE author.is_active
"""


class Migration(migrations.Migration):
    dependencies = [("tasks", "0005_follow_state")]

    operations = [migrations.RunSQL(FOLLOW_COMMENTED_TASKS, migrations.RunSQL.noop)]
