from django.db import migrations

GIN_OPTIONS = "WITH (gin_pending_list_limit = 128)"

# Dropped before the rows are re-indexed, which they would slow down. `message_search` follows.
INDEXES = {
    "message_trigrams": f"chat_message USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}",
    "message_characters": (
        "chat_message USING gin "
        f"(string_to_array(regexp_replace(search_text, '[a-z0-9 ]+', '', 'g'), NULL)) {GIN_OPTIONS}"
    ),
}


class Migration(migrations.Migration):
    dependencies = [("search", "0002_name_change")]

    operations = [
        migrations.RunSQL(f"DROP INDEX {name}", f"CREATE INDEX {name} ON {definition}")
        for name, definition in INDEXES.items()
    ]
