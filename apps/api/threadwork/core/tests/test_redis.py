from unittest.mock import Mock

import pytest
import redis
from django.db import connection

from threadwork.core import redis as redis_calls
from threadwork.core.redis import CircuitBreaker


def create_failed_breaker(settings, *, is_slow):
    settings.REDIS_TIMEOUT_SECONDS = 0 if is_slow else 3600
    breaker = CircuitBreaker()
    breaker.call(Mock(side_effect=redis.ConnectionError))
    return breaker


def test_calls_are_skipped_after_a_timeout(settings, monkeypatch):
    monkeypatch.setattr(redis_calls, "RETRY_INTERVAL_SECONDS", 3600)

    assert create_failed_breaker(settings, is_slow=True).call(lambda: "reply") is None


def test_calls_resume_after_the_retry_interval(settings, monkeypatch):
    monkeypatch.setattr(redis_calls, "RETRY_INTERVAL_SECONDS", 0)

    assert create_failed_breaker(settings, is_slow=True).call(lambda: "reply") == "reply"


def test_calls_continue_after_an_immediate_failure(settings):
    assert create_failed_breaker(settings, is_slow=False).call(lambda: "reply") == "reply"


@pytest.mark.django_db(transaction=True)
def test_call_holds_no_database_connection():
    connection.ensure_connection()

    assert CircuitBreaker().call(lambda: connection.connection is None)
