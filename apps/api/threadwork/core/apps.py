from django.apps import AppConfig
from django.db.backends.postgresql.base import DatabaseWrapper
from django.db.backends.signals import connection_created


def replace_broken_connection(connection: DatabaseWrapper, **_: object) -> None:
    """Test each connection taken from the pool, so that a restart of PostgreSQL fails no request.

    With CONN_HEALTH_CHECKS, the pool backs off exponentially after each broken connection, and
    times out after about five. A restart breaks them all, so one failure here checks them all.
    """
    if connection.pool is not None and not connection.is_usable():
        connection.close()
        connection.pool.check()
        connection.ensure_connection()


class CoreConfig(AppConfig):
    name = "threadwork.core"

    def ready(self) -> None:
        connection_created.connect(replace_broken_connection)
