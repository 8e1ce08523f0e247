"""Fixed-window rate limits (settings.RATE_LIMITS).

DRF's throttles rewrite a list of request times without a lock, and cannot count socket events.
"""

import time
from collections import Counter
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
    """Count one request in Redis, and raise 429 over the limit. Allows it if Redis is down."""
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


class SocketRateLimit:
    """Counts in this process, without a Redis call: a socket stays on one worker.

    Use it only on the event loop, because it takes no lock.
    """

    def __init__(self, scope: str) -> None:
        self._scope = scope
        self._window_index = 0
        self._counts: Counter[object] = Counter()

    def count_event(self, identity: object) -> None:
        """Raise 429 over the limit."""
        max_count, window_seconds = settings.RATE_LIMITS[self._scope]
        window_index = int(time.time() // window_seconds)
        if window_index != self._window_index:
            self._window_index, self._counts = window_index, Counter()
        self._counts[identity] += 1
        if self._counts[identity] > max_count:
            raise ThrottledError()


class WriteThrottle(BaseThrottle):
    """Limits unsafe methods by the view's `throttle_scope`, which defaults to "write"."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS:
            scope = getattr(view, "throttle_scope", "write")
            enforce_rate_limit(scope, request.user.pk or self.get_ident(request))
        return True
