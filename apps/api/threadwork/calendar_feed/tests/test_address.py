import pytest
from django.core.management import call_command

from testing.clients import ApiClient, create_client
from testing.factories import UserFactory
from threadwork.accounts.models import User
from threadwork.calendar_feed.models import CalendarFeed
from threadwork.calendar_feed.tests.helpers import create_feed_path

pytestmark = pytest.mark.django_db


def get_status(path):
    return ApiClient().get(path).status_code


def test_address_serves_a_calendar_without_a_token():
    response = ApiClient().get(create_feed_path(UserFactory()), HTTP_ACCEPT="text/calendar")

    assert (response.status_code, response["Content-Type"]) == (200, "text/calendar; charset=utf-8")


def test_secret_reaches_no_statement():
    user = UserFactory()
    created = create_client(user).post("/me/calendar-feed")
    secret = created.json()["url"].partition("?secret=")[2]

    fetched = ApiClient().get("/calendar.ics", {"secret": secret})

    assert fetched.status_code == 200
    assert secret not in str(created.statements + fetched.statements)


def test_new_address_ends_the_earlier_one():
    user = UserFactory()
    paths = [create_feed_path(user), create_feed_path(user)]

    assert list(map(get_status, paths)) == [404, 200]


def test_deleted_address_is_not_found():
    user = UserFactory()
    path = create_feed_path(user)

    create_client(user).delete("/me/calendar-feed")

    assert get_status(path) == 404


@pytest.mark.parametrize("query", ["", "?secret=", "?secret=wrong", "?secret=%00%ff"])
def test_address_without_the_secret_is_not_found(query):
    create_feed_path(UserFactory())

    assert get_status(f"/calendar.ics{query}") == 404


def test_address_of_an_inactive_user_is_not_found():
    user = UserFactory()
    path = create_feed_path(user)

    User.objects.filter(id=user.id).update(is_active=False)

    assert get_status(path) == 404


def test_enabling_a_disabled_user_does_not_restore_the_address():
    user = UserFactory()
    path = create_feed_path(user)
    call_command("disable_user", user.email)

    call_command("enable_user", user.email)

    assert get_status(path) == 404


def test_deleting_the_user_erases_the_feed():
    user = UserFactory()
    create_feed_path(user)

    create_client(user).delete("/me")

    assert not CalendarFeed.objects.exists()


def test_status_is_null_without_a_feed():
    status = create_client(UserFactory()).get("/me/calendar-feed").json()

    assert status == {"createdAt": None, "lastFetchedAt": None}


def test_status_reports_a_fetch():
    user = UserFactory()
    ApiClient().get(create_feed_path(user))

    status = create_client(user).get("/me/calendar-feed").json()

    assert status["lastFetchedAt"] >= status["createdAt"]


def test_new_address_has_not_been_fetched():
    user = UserFactory()
    ApiClient().get(create_feed_path(user))

    create_feed_path(user)

    assert create_client(user).get("/me/calendar-feed").json()["lastFetchedAt"] is None


def test_fetches_are_rate_limited(settings, time_machine):
    time_machine.move_to("2027-03-01T09:00:00Z")
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "calendar_feed": (1, 3600)}
    path = create_feed_path(UserFactory())

    assert [get_status(path), get_status(path)] == [200, 429]
