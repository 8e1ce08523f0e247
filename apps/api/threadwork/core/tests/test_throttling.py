import pytest

from testing.clients import create_client
from testing.factories import UserFactory
from threadwork.core.errors import ThrottledError
from threadwork.core.throttling import SocketRateLimit

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def allow_one_write_a_minute(settings, time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    settings.RATE_LIMITS = {"write": (1, 60)}


def test_write_over_the_limit_is_rejected():
    client = create_client(UserFactory())

    assert [client.patch("/me").status_code, client.patch("/me").status_code] == [200, 429]


def test_limit_resets_in_the_next_window(time_machine):
    client = create_client(UserFactory())
    client.patch("/me")

    time_machine.shift(60)

    assert client.patch("/me").status_code == 200


def test_each_user_has_a_separate_limit():
    create_client(UserFactory()).patch("/me")

    assert create_client(UserFactory()).patch("/me").status_code == 200


def test_write_succeeds_while_redis_is_down(settings, tmp_path):
    backend = "django.core.cache.backends.redis.RedisCache"
    settings.CACHES = {
        **settings.CACHES,
        "default": {"BACKEND": backend, "LOCATION": f"unix://{tmp_path}/missing"},
    }

    assert create_client(UserFactory()).patch("/me").status_code == 200


def test_socket_limit_allows_one_event_in_each_window(time_machine):
    rate_limit = SocketRateLimit("write")
    rate_limit.count_event("user")
    time_machine.shift(60)

    rate_limit.count_event("user")

    with pytest.raises(ThrottledError):
        rate_limit.count_event("user")
