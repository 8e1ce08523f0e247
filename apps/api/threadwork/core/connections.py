from django.db import connection


def release_connection() -> None:
    """Return this thread's database connection to the pool, before waiting for another service.

    The next statement takes one again. An open transaction keeps its connection.
    """
    if not connection.in_atomic_block:
        connection.close()
