from django.db import migrations

COUNT_DISCUSSIONS = """
    WITH RECURSIVE descendant (task_id, id, deleted) AS (
        SELECT task.id, reply.id, reply.deleted
        FROM tasks_task task JOIN chat_message reply ON reply.reply_to_id = task.message_id
        UNION ALL
        SELECT descendant.task_id, reply.id, reply.deleted
        FROM descendant JOIN chat_message reply ON reply.reply_to_id = descendant.id
    ), counts (task_id, reply_count, attachment_count) AS (
        SELECT task_id, count(*), count(file.id) FILTER (WHERE folder.trash_entry_id IS NULL)
        FROM descendant
        LEFT JOIN files_fileitem file ON file.message_id = descendant.id AND file.trash_entry_id IS NULL
        LEFT JOIN files_folder folder ON folder.id = file.folder_id
        WHERE NOT descendant.deleted
        GROUP BY task_id
    )
    UPDATE tasks_task task
    SET reply_count = counts.reply_count, attachment_count = counts.attachment_count
    FROM counts WHERE task.id = counts.task_id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0006_mentions_everyone"),
        ("files", "0003_pending_deletion"),
        ("tasks", "0008_content_counts"),
    ]

    operations = [migrations.RunSQL(COUNT_DISCUSSIONS, migrations.RunSQL.noop)]
