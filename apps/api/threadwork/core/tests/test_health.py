import pytest

from testing.clients import ApiClient

pytestmark = pytest.mark.django_db

HEALTHY = {"service": "threadwork", "status": "ok"}


def test_health_ignores_an_invalid_token():
    assert ApiClient("invalid").get("/health").json() == HEALTHY


def test_health_ignores_the_accept_header():
    assert ApiClient().get("/health", HTTP_ACCEPT="image/*").json() == HEALTHY
