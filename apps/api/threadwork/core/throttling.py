"""Fixed-window rate limits (settings.RATE_LIMITS), counted in the cache that workers share.

DRF's throttles rewrite a list of request times without a lock, and cannot count socket events.
"""

import time
from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache import cache
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from threadwork.core.errors import ThrottledError
from threadwork.core.redis import call_redis

if TYPE_CHECKING:
    from rest_framework.views import APIView


def enforce_rate_limit(scope: str, identity: object) -> None:
    """Count one request and raise 429 over the limit. Allows the request if Redis is down."""
    max_count, window_seconds = settings.RATE_LIMITS[scope]
    key = f"rate:{scope}:{identity}:{int(time.time() // window_seconds)}"
    request_count = call_redis(lambda: _increment_counter(key, timeout=window_seconds))
    if request_count is not None and request_count > max_count:
        raise ThrottledError()


def _increment_counter(key: str, *, timeout: int) -> int:
    try:
        return cache.incr(key)
    except ValueError:
        return 1 if cache.add(key, 1, timeout) else cache.incr(key)


class WriteThrottle(BaseThrottle):
    """Limits unsafe methods by the view's `throttle_scope`, which defaults to "write"."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS:
            scope = getattr(view, "throttle_scope", "write")
            enforce_rate_limit(scope, request.user.pk or self.get_ident(request))
        return True
