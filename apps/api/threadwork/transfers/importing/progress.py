from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, connections

_UPDATE_SQL = "UPDATE transfers_import SET progress = %s, updated_at = now() WHERE id = %s"

ReportProgress = Callable[[int], None]


@contextmanager
def open_progress_reporter(import_id: UUID) -> Iterator[ReportProgress]:
    """Uses a second connection, because the job's own transaction is invisible until it ends.

    Do not call the reporter after that transaction has written the import's row.
    """
    with closing(connections.create_connection(DEFAULT_DB_ALIAS)) as connection:

        def report_progress(percent: int) -> None:
            with connection.cursor() as cursor:
                cursor.execute(_UPDATE_SQL, [percent, import_id])

        yield report_progress
