import pytest

from testing.clients import ApiClient

pytestmark = pytest.mark.django_db

HEALTHY = {"service": "threadwork", "status": "ok", "redis": "ok", "storage": "ok"}


def test_health_ignores_an_invalid_token():
    assert ApiClient("invalid").get("/health").json() == HEALTHY


def test_health_ignores_the_accept_header():
    assert ApiClient().get("/health", HTTP_ACCEPT="image/*").json() == HEALTHY


def test_health_reports_an_unreachable_redis(settings, tmp_path):
    backend = "django_redis.cache.RedisCache"
    settings.CACHES = {
        **settings.CACHES,
        "default": {"BACKEND": backend, "LOCATION": f"unix://{tmp_path}/missing"},
    }

    response = ApiClient().get("/health")

    assert (response.status_code, response.json()) == (200, {**HEALTHY, "redis": "unavailable"})


def test_health_reports_a_full_disk(settings):
    settings.MIN_FREE_DISK_MB = 2**40

    response = ApiClient().get("/health")

    assert (response.status_code, response.json()) == (200, {**HEALTHY, "storage": "full"})


def test_health_reports_an_unusable_media_root(settings):
    settings.MEDIA_ROOT.write_text("not a directory")

    assert ApiClient().get("/health").json() == {**HEALTHY, "storage": "unavailable"}


def test_health_reports_an_unusable_temporary_directory(monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    assert ApiClient().get("/health").json() == {**HEALTHY, "storage": "unavailable"}
