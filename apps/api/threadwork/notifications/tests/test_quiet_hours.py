from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.notifications.jobs import email_unread_notifications
from threadwork.notifications.tests.helpers import list_entries, send_mention

pytestmark = pytest.mark.django_db

NIGHT = {"start": "22:00", "end": "07:00"}
NOON = {"start": "12:00", "end": "13:00"}


def create_user_in_tokyo(session, quiet_hours):
    user = create_participant(session, time_zone="Asia/Tokyo")
    create_client(user).patch("/me/device", {"quietHours": quiet_hours})
    return user


def get_tokyo_time(hour, minute=0):
    return datetime(2027, 3, 12, hour, minute, tzinfo=ZoneInfo("Asia/Tokyo")).astimezone(UTC)


@pytest.mark.parametrize(
    ("quiet_hours", "hour", "expected"),
    [
        (NIGHT, 21, True),
        (NIGHT, 22, False),
        (NIGHT, 3, False),
        (NIGHT, 7, True),
        (NOON, 11, True),
        (NOON, 12, False),
        (NOON, 13, True),
        (None, 3, True),
    ],
)
def test_push_depends_on_the_users_time_of_day(time_machine, events, quiet_hours, hour, expected):
    time_machine.move_to(get_tokyo_time(hour))
    session = SessionFactory()
    user = create_user_in_tokyo(session, quiet_hours)

    send_mention(session, user)

    [payload], [entry] = events.list_payloads(user, "notification:new"), list_entries(user)
    assert (payload["shouldPush"], entry["shouldPush"]) == (expected, expected)


@pytest.mark.parametrize(("hour", "minute", "expected_count"), [(6, 59, 0), (7, 0, 1)])
def test_email_waits_until_quiet_hours_end(time_machine, mailoutbox, hour, minute, expected_count):
    time_machine.move_to(get_tokyo_time(1))
    session = SessionFactory()
    send_mention(session, create_user_in_tokyo(session, NIGHT))

    time_machine.move_to(get_tokyo_time(hour, minute))
    email_unread_notifications()

    assert len(mailoutbox) == expected_count


@pytest.mark.parametrize(
    ("update", "expected"), [({"pushEnabled": True}, NIGHT), ({"quietHours": None}, None)]
)
def test_quiet_hours_are_kept_until_set_to_null(update, expected):
    client = create_client(UserFactory())
    client.patch("/me/device", {"quietHours": NIGHT})

    client.patch("/me/device", update)

    assert client.get("/me/device").json()["quietHours"] == expected


@pytest.mark.parametrize(
    "quiet_hours",
    [
        {},
        {"start": "22:00"},
        {"start": "22:00", "end": "22:00"},
        {"start": "25:00", "end": "07:00"},
    ],
)
def test_invalid_quiet_hours_are_rejected(quiet_hours):
    response = create_client(UserFactory()).patch("/me/device", {"quietHours": quiet_hours})

    assert response.status_code == 422
