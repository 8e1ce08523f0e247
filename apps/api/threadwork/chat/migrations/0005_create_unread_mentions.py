from django.db import migrations

# Until now, a mention was unread exactly when it followed the mentioned user's read marker.
CREATE_UNREAD_MENTIONS = """
    INSERT INTO chat_unreadmention (session_id, user_id, sequence)
    SELECT DISTINCT message.session_id, mentioned.id, message.sequence
    FROM chat_message message
    CROSS JOIN unnest(message.mentions) AS mention (user_id)
    JOIN accounts_user mentioned ON mentioned.id = mention.user_id
    LEFT JOIN chat_readmarker marker
        ON marker.session_id = message.session_id AND marker.user_id = mentioned.id
    WHERE message.mentions <> '{}'
        AND mentioned.id <> message.author_id
        AND message.sequence > COALESCE(marker.sequence, 0)
"""


class Migration(migrations.Migration):
    dependencies = [("chat", "0004_unread_state")]

    operations = [migrations.RunSQL(CREATE_UNREAD_MENTIONS, migrations.RunSQL.noop)]
