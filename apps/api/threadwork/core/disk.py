"""The state of the disk that holds MEDIA_ROOT."""

import logging
import os
import shutil
from tempfile import TemporaryFile

from django.conf import settings

from threadwork.core.errors import StorageUnavailableError

logger = logging.getLogger(__name__)


def has_free_space(size_bytes: int = 0) -> bool:
    """Whether MIN_FREE_DISK_MB would remain after storing `size_bytes`."""
    os.makedirs(settings.MEDIA_ROOT, exist_ok=True)
    free_bytes = shutil.disk_usage(settings.MEDIA_ROOT).free
    return free_bytes - size_bytes >= int(settings.MIN_FREE_DISK_MB) * 2**20


def require_free_space(size_bytes: int) -> None:
    if not has_free_space(size_bytes):
        logger.error("Storing %d bytes in MEDIA_ROOT would exceed MIN_FREE_DISK_MB", size_bytes)
        raise StorageUnavailableError()


def write_probe_file(directory: str | None) -> None:
    """Raise OSError unless `directory` is writable. None means the temporary directory."""
    with TemporaryFile(dir=directory, buffering=0) as file:
        file.write(b"\0")
