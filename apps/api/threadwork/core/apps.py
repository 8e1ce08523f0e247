from datetime import UTC, datetime

from django.apps import AppConfig
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.backends.signals import connection_created
from psycopg.abc import Buffer
from psycopg.adapt import Loader


class UtcTimestampLoader(Loader):
    """Parses a timestamp in C. Django's loader uses a regular expression, at ten times the cost."""

    # Django keeps a loader whose `timezone` is the connection's.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_loaders(connection: BaseDatabaseWrapper, **_: object) -> None:
    connection.connection.adapters.register_loader("timestamptz", UtcTimestampLoader)


class CoreConfig(AppConfig):
    name = "threadwork.core"

    def ready(self) -> None:
        connection_created.connect(register_loaders)
