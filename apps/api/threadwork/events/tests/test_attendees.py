import pytest

from testing.clients import create_client
from testing.factories import UserFactory, create_participant
from threadwork.sessions.models import Level


def create_reader_ids(calendar, count):
    return [str(create_participant(calendar.session, Level.READ).id) for _ in range(count)]


def revoke_access(calendar, user):
    assert calendar.client.delete(f"/grants/{user.grants.get().id}").status_code < 300


def test_event_stores_its_details(calendar):
    details = {
        "location": "Room 2",
        "attendeeIds": create_reader_ids(calendar, 3),
        "reminderMinutes": 0,
    }

    calendar.create_event(**details)

    assert calendar.list_march()[0].items() >= details.items()


def test_create_rejects_an_attendee_without_access(calendar):
    response = calendar.post_event(attendeeIds=[UserFactory().id])

    assert list(response.json()["fieldErrors"]) == ["attendeeIds"]


def test_update_rejects_an_attendee_without_access(calendar):
    response = calendar.patch_event(calendar.create_event(), attendeeIds=[UserFactory().id])

    assert list(response.json()["fieldErrors"]) == ["attendeeIds"]


@pytest.mark.parametrize(
    "remove_user",
    [revoke_access, lambda _, user: create_client(user).delete("/me")],
    ids=["revoked", "deleted"],
)
def test_removed_user_is_dropped_from_a_series_and_its_overrides(calendar, remove_user):
    user = create_participant(calendar.session, Level.READ)
    other_ids = create_reader_ids(calendar, 3)
    series = calendar.create_series("FREQ=WEEKLY;COUNT=2", attendeeIds=[user.id, *other_ids])
    calendar.update_event(series, "this", "03-08", title="Own")

    remove_user(calendar, user)

    assert calendar.list_values("attendeeIds") == [other_ids, other_ids]


def test_restore_drops_an_attendee_who_lost_access_meanwhile(calendar):
    user = create_participant(calendar.session, Level.READ)
    deletion = calendar.delete_event(calendar.create_event(attendeeIds=[user.id]))
    revoke_access(calendar, user)

    calendar.restore_event(deletion)

    assert calendar.list_values("attendeeIds") == [[]]
