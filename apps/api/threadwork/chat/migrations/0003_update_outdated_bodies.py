from django.db import migrations

# Gives each card the current name of its item, and rewords the line for a new owner, which read
# "You is now the owner". Those messages and the replies that quote them take a new revision of
# their session, so that clients sync them.
UPDATE_BODIES = """
    WITH expected (id, body) AS (
        SELECT message_id, title FROM tasks_task
        UNION ALL SELECT message_id, title FROM events_event
        UNION ALL SELECT message_id, title FROM checklists_checklist
        UNION ALL SELECT message_id, name FROM files_fileitem
        UNION ALL SELECT id, 'became the owner of this session' FROM chat_message
            WHERE kind = 'system' AND body = 'is now the owner of this session'
    ), outdated AS (
        SELECT message.id, message.session_id, expected.body
        FROM chat_message message JOIN expected USING (id)
        WHERE message.body <> expected.body
            AND (message.ref_id IS NOT NULL OR message.kind = 'system')
    ), affected AS (
        SELECT id FROM outdated
        UNION SELECT reply.id FROM chat_message reply
            JOIN outdated ON reply.reply_to_id = outdated.id
    ), advanced AS (
        UPDATE work_sessions_session SET revision = revision + 1
        WHERE id IN (SELECT session_id FROM outdated)
        RETURNING id, revision
    )
    UPDATE chat_message message
    SET body = COALESCE(outdated.body, message.body), revision = advanced.revision
    FROM affected LEFT JOIN outdated USING (id), advanced
    WHERE message.id = affected.id AND message.session_id = advanced.id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0002_cancellations_and_mention_length"),
        ("checklists", "0001_initial"),
        ("events", "0001_initial"),
        ("files", "0001_initial"),
        ("tasks", "0001_initial"),
    ]

    operations = [migrations.RunSQL(UPDATE_BODIES, migrations.RunSQL.noop)]
