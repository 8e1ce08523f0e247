from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations

# Every query reads a GIN index's pending list in full, so the list is kept short (in kB).
GIN_OPTIONS = "WITH (gin_pending_list_limit = 128)"

INDEXES = {
    "message_recency": "chat_message (created_at, id)",
    "message_trigrams": f"chat_message USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}",
    # The expression must equal `search.messages.IndexedCharacters`.
    "message_characters": (
        "chat_message USING gin "
        f"(string_to_array(regexp_replace(search_text, '[a-z0-9 ]+', '', 'g'), NULL)) {GIN_OPTIONS}"
    ),
    "task_recency": "tasks_task (created_at, id)",
    "task_trigrams": f"tasks_task USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}",
    "fileitem_recency": "files_fileitem (created_at, id)",
    "fileitem_trigrams": f"files_fileitem USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}",
}


class Migration(migrations.Migration):
    dependencies = [("chat", "0001_initial"), ("files", "0001_initial"), ("tasks", "0001_initial")]

    operations = [
        TrigramExtension(),
        *(
            migrations.RunSQL(f"CREATE INDEX {name} ON {definition}", f"DROP INDEX {name}")
            for name, definition in INDEXES.items()
        ),
    ]
