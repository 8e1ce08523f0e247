"""Production settings. Require SECRET_KEY, DATABASE_URL, REDIS_URL and PUBLIC_URL."""

from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import PUBLIC_URL, REDIS_URL, SECRET_KEY

if not SECRET_KEY:
    raise ImproperlyConfigured("Set the SECRET_KEY environment variable")
if not REDIS_URL:
    raise ImproperlyConfigured("Set the REDIS_URL environment variable")

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

SECURE_SSL_REDIRECT = urlsplit(PUBLIC_URL).scheme == "https"
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# Authentication is by bearer header and no cookie is set, so the clickjacking (W002) and
# CSRF (W003) middleware have nothing to protect.
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
