from django.db import migrations, models

CREATE_VIEW = """
CREATE VIEW chat_used_message_id AS
SELECT id FROM chat_message
UNION ALL SELECT item_id FROM chat_cancellation
UNION ALL SELECT message_id FROM tasks_task
"""


class Migration(migrations.Migration):
    dependencies = [("chat", "0007_negative_sequences"), ("tasks", "0011_section_deleted_by")]

    operations = [
        migrations.RunSQL(CREATE_VIEW, "DROP VIEW chat_used_message_id"),
        migrations.CreateModel(
            name="UsedMessageId",
            fields=[("id", models.UUIDField(primary_key=True, serialize=False))],
            options={"db_table": "chat_used_message_id", "managed": False},
        ),
    ]
