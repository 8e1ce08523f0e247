from datetime import timedelta

from django.db import connection

from threadwork.core.scheduling import run_every

# One statement, so that a reader sees the same sums before and after it.
MERGE_COUNTS_SQL = """
WITH deleted AS (
    DELETE FROM core_eventcount
    WHERE (user_id, event) IN (
        SELECT user_id, event FROM core_eventcount GROUP BY user_id, event HAVING count(*) > 1
    )
    RETURNING user_id, event, count
)
INSERT INTO core_eventcount (user_id, event, count)
SELECT user_id, event, sum(count) FROM deleted GROUP BY user_id, event
"""


@run_every(timedelta(minutes=10))
def merge_event_counts() -> None:
    """Replace the `EventCount` rows of each user and event with one that has their sum."""
    with connection.cursor() as cursor:
        cursor.execute(MERGE_COUNTS_SQL)
