"""Development settings: local defaults, the /dev routes, and stand-ins for Redis."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1/threadwork")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ.get('API_PORT', '8000')}")
os.environ.setdefault("EMAIL_URL", "consolemail://")

from config import base_settings
from config.base_settings import *  # noqa: F403

# Phones connect through the machine's LAN address.
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

# The browser preview runs on another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Content-Range"]

# Every end-to-end test signs in from the same client address.
RATE_LIMITS = {**base_settings.RATE_LIMITS, "sign_in_code": (600, 60), "sign_in": (600, 60)}

if not base_settings.REDIS_URL:
    CACHES = {
        **base_settings.CACHES,
        "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    }
    REALTIME_BROKER = "dev.brokers.InProcessBroker"
    CELERY_BROKER_URL = "memory://localhost/"
    CELERY_TASK_ALWAYS_EAGER = True
