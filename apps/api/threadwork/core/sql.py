from typing import Any

from django.db import connection


def fetch_rows(sql: str, **parameters: Any) -> list[tuple[Any, ...]]:
    """Run a constant statement with `%(name)s` placeholders.

    For the few reads that every sync check or message makes. The ORM takes several times longer
    to build one than PostgreSQL takes to run it.
    """
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return list(cursor.fetchall())
