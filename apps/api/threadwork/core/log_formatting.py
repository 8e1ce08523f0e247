import logging
from collections.abc import Iterator

import psycopg


class RedactingFormatter(logging.Formatter):
    """Replaces the text of PostgreSQL's errors, which quotes the failing row or statement."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for error in _walk_exception_chain(record.exc_info[1] if record.exc_info else None):
            # A connection failure has no SQLSTATE, and quotes no data.
            if isinstance(error, psycopg.Error) and error.sqlstate:
                summary = f"SQLSTATE {error.sqlstate} {error.diag.constraint_name or ''}".strip()
                # Celery and asyncio log an exception's repr, in which the text is escaped.
                text = text.replace(str(error), summary).replace(repr(str(error)), summary)
        return text


def _walk_exception_chain(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__cause__ or error.__context__
