"""Stored bytes. A path is random, and never derived from a name that a user chose."""

from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection, transaction


def release_connection() -> None:
    """Return the database connection to the pool before slow I/O. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()


def store_bytes(directory: str, content: "File[Any]") -> str:
    """Save `content` and return its path. A failed write leaves no partial file."""
    release_connection()
    key = uuid4().hex
    path = f"{directory}/{key[:2]}/{key}"
    try:
        return default_storage.save(path, content)
    except OSError:
        default_storage.delete(path)
        raise


def delete_after_commit(paths: Iterable[str | None]) -> None:
    """Empty entries in `paths` are ignored."""
    stored_paths = [path for path in paths if path]

    def delete_paths() -> None:
        for path in stored_paths:
            default_storage.delete(path)

    transaction.on_commit(delete_paths, robust=True)
