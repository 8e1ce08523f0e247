from django.db import migrations

# The empty kind is UNSYNCED_KIND.
COPY_TO_TOMBSTONES = """
INSERT INTO work_sessions_tombstone (id, kind) SELECT id, '' FROM core_retiredid
"""
MOVE_FROM_TOMBSTONES = """
WITH moved AS (DELETE FROM work_sessions_tombstone WHERE kind = '' RETURNING id)
INSERT INTO core_retiredid (id) SELECT id FROM moved ON CONFLICT DO NOTHING
"""


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial"), ("work_sessions", "0003_unsynced_tombstones")]

    operations = [migrations.RunSQL(COPY_TO_TOMBSTONES, MOVE_FROM_TOMBSTONES)]
