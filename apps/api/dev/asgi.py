"""The development server: the production application, plus the periodic jobs without Redis."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from django.conf import settings

from config.asgi import application
from dev.beat import start_beat

__all__ = ["application"]

if not settings.REDIS_URL:
    start_beat()
