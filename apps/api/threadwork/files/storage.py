"""Stored bytes. A path is random, and never derived from a name that a user chose.

Bytes are removed only through their `PendingDeletion` row, which is written or deleted in the same
transaction as the row that refers to them. A removal that fails is therefore retried, and none can
take bytes that are in use.
"""

import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any, Literal
from uuid import uuid4

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.utils import timezone

from threadwork.core.connections import release_connection
from threadwork.core.disk import require_free_space
from threadwork.core.errors import RequestTimeoutError
from threadwork.files.models import PendingDeletion

logger = logging.getLogger(__name__)

StorageDirectory = Literal["avatars", "files", "thumbnails"]

STAGING_TIMEOUT = timedelta(hours=1)
DELETION_BATCH_SIZE = 200
# An advisory lock that removals share, and that a backup holds exclusively.
_DELETION_LOCK_NAME = "threadwork.files.deletion"


@contextmanager
def stage_bytes(directory: StorageDirectory, content: "File[Any]") -> Iterator[str]:
    """Store `content` and yield its path. The block must commit `keep_bytes`, or it is removed.

    If the process dies first, the sweep removes it after STAGING_TIMEOUT.
    """
    require_free_space(content.size)
    key = uuid4().hex
    path = f"{directory}/{key[:2]}/{key}"
    PendingDeletion.objects.create(path=path, due_at=timezone.now() + STAGING_TIMEOUT)
    release_connection()
    try:
        default_storage.save(path, content)
        yield path
    finally:
        transaction.on_commit(lambda: _delete_pending_paths([path]), robust=True)


def keep_bytes(path: str) -> None:
    """Make a staged `path` permanent. Call it in the transaction that saves the path in a row."""
    deleted_count, _ = PendingDeletion.objects.filter(path=path, due_at__gt=timezone.now()).delete()
    if not deleted_count:
        raise RequestTimeoutError()


def delete_after_commit(paths: Iterable[str | None]) -> None:
    """Empty entries in `paths` are ignored. The sweep removes those beyond the first batch."""
    stored_paths = [path for path in paths if path]
    if not stored_paths:
        return
    rows = [PendingDeletion(path=path, due_at=timezone.now()) for path in stored_paths]
    PendingDeletion.objects.bulk_create(rows, batch_size=10_000, ignore_conflicts=True)
    first_batch = stored_paths[:DELETION_BATCH_SIZE]
    transaction.on_commit(lambda: _delete_pending_paths(first_batch), robust=True)


def delete_due_paths() -> None:
    due_paths = PendingDeletion.objects.filter(due_at__lte=timezone.now()).order_by("path")
    last_path = ""
    while batch := list(
        due_paths.filter(path__gt=last_path).values_list("path", flat=True)[:DELETION_BATCH_SIZE]
    ):
        _delete_pending_paths(batch)
        last_path = batch[-1]


@contextmanager
def suspend_deletions() -> Iterator[None]:
    """No process removes bytes during the block. Raises at its end if the lock was lost."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SET LOCAL idle_in_transaction_session_timeout = 0")
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [_DELETION_LOCK_NAME])
        yield


@transaction.atomic
def _delete_pending_paths(paths: list[str]) -> None:
    """Remove those of `paths` that still have a `PendingDeletion`."""
    rows = PendingDeletion.objects.filter(path__in=paths).select_for_update(skip_locked=True)
    pending_paths = list(rows.values_list("path", flat=True))
    if not pending_paths or not _try_deletion_lock():
        return
    errors: dict[str, OSError] = {}
    for path in pending_paths:
        try:
            default_storage.delete(path)
        except OSError as error:
            errors[path] = error
    PendingDeletion.objects.filter(path__in=set(pending_paths) - errors.keys()).delete()
    if errors:
        logger.error("%d files were not removed: %s", len(errors), next(iter(errors.values())))


def _try_deletion_lock() -> bool:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_try_advisory_xact_lock_shared(hashtext(%s))", [_DELETION_LOCK_NAME]
        )
        return bool(cursor.fetchone()[0])
