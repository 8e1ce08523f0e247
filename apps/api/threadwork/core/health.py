from django.conf import settings
from django.core.cache import cache
from django.db import models

from threadwork.core.disk import has_free_space, write_probe_file
from threadwork.core.redis import call_redis


class RedisStatus(models.TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


class StorageStatus(models.TextChoices):
    OK = "ok"
    FULL = "full"
    UNAVAILABLE = "unavailable"


def get_redis_status() -> RedisStatus:
    has_replied = call_redis(lambda: cache.has_key("health")) is not None
    return RedisStatus.OK if has_replied else RedisStatus.UNAVAILABLE


def get_storage_status() -> StorageStatus:
    """Whether an upload can pass through the temporary directory and be kept in MEDIA_ROOT."""
    try:
        if not has_free_space():
            return StorageStatus.FULL
        write_probe_file(settings.MEDIA_ROOT)
        write_probe_file(None)
    except OSError:
        return StorageStatus.UNAVAILABLE
    return StorageStatus.OK
