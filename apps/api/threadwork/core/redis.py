"""Keeps a slow or unreachable Redis from delaying requests. No write depends on Redis."""

import logging
import time
from collections.abc import Callable
from typing import TypeVar

from django.conf import settings
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from threadwork.core.connections import release_connection

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

RETRY_INTERVAL_SECONDS = 3


class CircuitBreaker:
    """After a timeout, lets one call through per RETRY_INTERVAL_SECONDS until Redis replies."""

    def __init__(self) -> None:
        self._retry_time: float | None = None

    def call(self, function: Callable[[], Result]) -> Result | None:
        """The result of `function`, or None if Redis failed or the call was skipped."""
        start_time = time.monotonic()
        if self._retry_time is not None:
            if start_time < self._retry_time:
                return None
            self._retry_time = start_time + RETRY_INTERVAL_SECONDS
        release_connection()
        try:
            result = function()
        except (RedisError, BrokerError) as error:
            logger.warning("Redis call failed: %s", error)
            end_time = time.monotonic()
            # A refused connection fails at once, so the next call may try again.
            is_slow = end_time - start_time >= settings.REDIS_TIMEOUT_SECONDS
            self._retry_time = end_time + RETRY_INTERVAL_SECONDS if is_slow else None
            return None
        self._retry_time = None
        return result


call_redis = CircuitBreaker().call
