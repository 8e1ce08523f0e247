from django.db import migrations

# Every query reads a GIN index's pending list in full, so the list is kept short (in kB).
GIN_OPTIONS = "WITH (gin_pending_list_limit = 128)"

FUNCTIONS = {
    # The code point of each character, and of each adjacent pair (21 bits each), without spaces.
    "search_bigrams": """
        (content text) RETURNS bigint[]
        LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
        DECLARE
            code_point int;
            previous bigint := 32;
            bigrams bigint[] := '{}';
            symbol text;
        BEGIN
            FOREACH symbol IN ARRAY string_to_array(content, NULL) LOOP
                code_point := ascii(symbol);
                IF code_point <> 32 THEN
                    bigrams := array_append(bigrams, code_point::bigint);
                    IF previous <> 32 THEN
                        bigrams := array_append(bigrams, (previous << 21) + code_point);
                    END IF;
                END IF;
                previous := code_point;
            END LOOP;
            RETURN bigrams;
        END $$
    """,
    # Weeks since 1970. It must equal `search.messages._get_week_number`.
    "search_week": """
        (created_at timestamptz) RETURNS int[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN ARRAY[floor(extract(epoch FROM created_at AT TIME ZONE 'UTC') / 604800)::int]
    """,
}

INDEXES = {
    # One index, so that one scan intersects the three columns, whatever the planner estimates.
    "message_search": (
        "chat_message USING gin "
        "(search_text gin_trgm_ops, search_bigrams(search_text), search_week(created_at)) "
        f"{GIN_OPTIONS}"
    ),
    "event_recency": "events_event (created_at, id)",
    "event_trigrams": f"events_event USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}",
    "checklist_recency": "checklists_checklist (created_at, id)",
    "checklistitem_trigrams": (
        f"checklists_checklistitem USING gin (search_text gin_trgm_ops) {GIN_OPTIONS}"
    ),
}
TABLES = "chat_message, tasks_task, events_event, checklists_checklist, checklists_checklistitem"


class Migration(migrations.Migration):
    dependencies = [("search", "0004_reindex_rows")]

    operations = [
        migrations.RunSQL("SET LOCAL maintenance_work_mem = '256MB'", migrations.RunSQL.noop),
        *(
            migrations.RunSQL([f"CREATE FUNCTION {name} {definition}"], f"DROP FUNCTION {name}")
            for name, definition in FUNCTIONS.items()
        ),
        *(
            migrations.RunSQL(f"CREATE INDEX {name} ON {definition}", f"DROP INDEX {name}")
            for name, definition in INDEXES.items()
        ),
        migrations.RunSQL(f"ANALYZE {TABLES}", migrations.RunSQL.noop),
    ]
