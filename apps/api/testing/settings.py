from uuid import uuid4

from dev import settings as dev_settings
from dev.settings import *  # noqa: F403

# A unique database name per process lets concurrent runs and workers share a PostgreSQL server.
dev_settings.DATABASES["default"]["TEST"] = {"NAME": f"test_threadwork_{uuid4().hex[:12]}"}
dev_settings.DATABASES["default"]["OPTIONS"]["options"] += " -c synchronous_commit=off"

# Tests need no Redis, even when REDIS_URL is set.
CACHES = {
    **dev_settings.CACHES,
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
}
REALTIME_BROKER = "testing.brokers.RecordingBroker"
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
