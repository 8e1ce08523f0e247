from datetime import UTC, datetime
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import EventFactory, SessionFactory, UserFactory, create_participant
from threadwork.chat.models import Message
from threadwork.events.models import Event
from threadwork.sessions.models import Level, Session, SessionType

pytestmark = pytest.mark.django_db

MARCH_12 = "2027-03-12T00:00:00.000Z"
MARCH_13 = "2027-03-13T00:00:00.000Z"


def post_event(session, user=None, **fields):
    body = {"title": "Review", "startAt": "2027-03-12T09:00Z", "endAt": "2027-03-12T10:00Z"}
    return create_client(user or session.owner).post(
        f"/sessions/{session.id}/events", {**body, **fields}
    )


def patch_event(event, user=None, **fields):
    return create_client(user or event.creator).patch(f"/events/{event.id}", fields)


def delete_event(event, user=None):
    return create_client(user or event.creator).delete(f"/events/{event.id}")


def test_creating_an_event_posts_its_card(events):
    session = SessionFactory()

    event = post_event(session).json()

    [card] = events.list_payloads(session.owner, "message:new")
    assert (card["kind"], card["refId"]) == ("event_card", event["id"])


def test_created_event_is_published(events):
    session = SessionFactory()

    event = post_event(session).json()

    assert events.list_payloads(session.owner, "event:update") == [event]


def test_time_with_an_offset_is_stored_as_the_same_instant():
    event = post_event(SessionFactory(), startAt="2027-03-12T09:00+01:00").json()

    assert event["startAt"] == "2027-03-12T08:00:00.000Z"


def test_all_day_event_keeps_its_calendar_dates():
    event = post_event(SessionFactory(), allDay=True, startAt=MARCH_12, endAt=MARCH_13).json()

    assert (event["startAt"], event["endAt"]) == (MARCH_12, MARCH_13)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endAt": "2027-03-12T08:00Z"}, "endAt"),
        ({"endAt": "2027-03-12T09:00Z"}, "endAt"),
        ({"endAt": "9999-12-31T23:59-12:00"}, "endAt"),
        ({"endAt": "3000-01-01T00:00Z"}, "endAt"),
        ({"startAt": "0027-03-12T09:00Z"}, "startAt"),
        ({"startAt": "tomorrow"}, "startAt"),
        ({"allDay": True, "startAt": "2027-03-12T00:00+01:00", "endAt": MARCH_13}, "startAt"),
        ({"allDay": True, "startAt": MARCH_12, "endAt": MARCH_12}, "endAt"),
        ({"title": "  "}, "title"),
        ({"title": "x" * 201}, "title"),
        ({"notes": "x" * 10_001}, "notes"),
    ],
)
def test_invalid_event_is_rejected_on_its_field(fields, expected_field):
    response = post_event(SessionFactory(), **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_chat_session_rejects_events():
    response = post_event(SessionFactory(type=SessionType.CHAT))

    assert response.json()["code"] == "chat_session"


def test_duplicate_create_is_idempotent():
    session, event_id = SessionFactory(), str(uuid4())
    first = post_event(session, id=event_id).json()

    second = post_event(session, id=event_id).json()

    assert (second, Message.objects.count()) == (first, 1)


def test_duplicate_create_does_not_restore_a_deleted_event():
    event = EventFactory()
    delete_event(event)

    response = post_event(event.session, id=str(event.id))

    assert (response.status_code, Event.objects.count()) == (404, 0)


def test_updates_to_different_fields_by_two_users_are_both_saved():
    event = EventFactory()
    patch_event(event, title="Renamed")

    updated = patch_event(event, create_participant(event.session), notes="Room 2").json()

    assert (updated["title"], updated["notes"]) == ("Renamed", "Room 2")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"startAt": "2027-03-12T10:00Z"}, "endAt"),
        ({"endAt": "2027-03-12T08:59Z"}, "endAt"),
        ({"allDay": True}, "startAt"),
    ],
)
def test_partial_update_is_validated_with_the_stored_fields(fields, expected_field):
    event = EventFactory(start_at=datetime(2027, 3, 12, 9, tzinfo=UTC))

    response = patch_event(event, **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_update_without_changes_publishes_no_event(events):
    event = EventFactory(title="Review")

    response = patch_event(event, title="Review")

    assert (response.json()["revision"], events.list_names(event.creator)) == (event.revision, [])


def test_deleting_an_event_detaches_its_card(events):
    event = EventFactory()

    delete_event(event)

    [card] = events.list_payloads(event.creator, "message:update")
    assert (card["refId"], card["body"]) == (None, "")


def test_deletion_is_published(events):
    event = EventFactory()

    deletion = delete_event(event).json()

    assert events.list_payloads(event.creator, "event:delete") == [deletion]


def send_each_write(event, user):
    """The status codes of a create, an update and a delete by `user`, in that order."""
    return [
        post_event(event.session, user).status_code,
        patch_event(event, user, title="Renamed").status_code,
        delete_event(event, user).status_code,
    ]


@pytest.mark.parametrize(
    ("level", "expected_statuses"),
    [
        (Level.READ, [403, 403, 403]),
        (Level.COMMENT, [403, 403, 403]),
        (Level.EDIT, [201, 200, 200]),
    ],
)
def test_writes_require_edit_level(level, expected_statuses):
    event = EventFactory()

    assert send_each_write(event, create_participant(event.session, level)) == expected_statuses


def test_writes_by_a_user_without_access_are_not_found():
    assert send_each_write(EventFactory(), UserFactory()) == [404, 404, 404]


def test_archived_session_rejects_writes():
    event = EventFactory()
    Session.objects.update(archived=True)

    assert send_each_write(event, event.creator) == [403, 403, 403]
