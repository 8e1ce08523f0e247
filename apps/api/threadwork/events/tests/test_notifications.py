import pytest
from django.core import mail

from testing.clients import create_client
from testing.factories import create_participant
from threadwork.events.tests.helpers import build_times
from threadwork.notifications.jobs import EMAIL_DELAY, email_unread_notifications
from threadwork.notifications.tests.helpers import list_entries, list_kinds, list_texts
from threadwork.sessions.models import Level


@pytest.fixture
def reader(calendar):
    calendar.session.name = "Launch"
    calendar.session.save()
    calendar.session.owner.display_name = "Ana Silva"
    calendar.session.owner.save()
    return create_participant(calendar.session, Level.READ)


def test_invitation_shows_the_time_in_the_readers_zone(calendar, reader):
    reader.time_zone = "America/New_York"
    reader.save()

    calendar.create_event(attendeeIds=[reader.id], location="Room 2")

    assert list_texts(reader) == [
        ("Ana invited you to an event", "Stand-up · Mon 1 Mar at 04:00 · Room 2 · Launch")
    ]


def test_invitation_email_links_to_the_event(calendar, reader, time_machine):
    event = calendar.create_event(attendeeIds=[reader.id])
    time_machine.shift(EMAIL_DELAY)

    email_unread_notifications()

    assert f"?event={event['id']}" in mail.outbox[0].body


@pytest.mark.parametrize(
    ("scope", "changes", "expected"),
    [
        ("this", build_times("03-16"), ("rescheduled an event", "Tue 16 Mar at 09:00")),
        (
            "following",
            build_times("03-15", hour=11),
            ("rescheduled an event", "repeats, next Mon 15 Mar at 11:00"),
        ),
        (
            "all",
            {"location": "Roof"},
            ("changed the location of an event", "repeats, next Mon 1 Mar at 09:00 · Roof"),
        ),
    ],
)
def test_change_gives_one_entry_that_names_the_date(calendar, reader, scope, changes, expected):
    calendar.update_event(calendar.create_series(), scope, "03-15", **changes)

    assert list_texts(reader) == [(f"Ana {expected[0]}", f"Stand-up · {expected[1]} · Launch")]


@pytest.mark.parametrize(
    ("scope", "expected"),
    [
        ("this", ("canceled an event", "Mon 15 Mar at 09:00")),
        ("following", ("ended a repeating event", "canceled from Mon 15 Mar at 09:00")),
        ("all", ("canceled an event", "all dates")),
    ],
)
def test_deletion_gives_one_entry_that_names_the_dates(calendar, reader, scope, expected):
    calendar.delete_event(calendar.create_series(), scope, "03-15")

    assert list_texts(reader) == [(f"Ana {expected[0]}", f"Stand-up · {expected[1]} · Launch")]


def test_change_does_not_reach_a_user_outside_the_attendees(calendar, reader):
    event = calendar.create_event(attendeeIds=[calendar.session.owner_id])

    calendar.update_event(event, **build_times("03-02"))

    assert list_kinds(reader) == []


@pytest.mark.parametrize(("is_attendee", "email_count"), [(True, 1), (False, 0)])
@pytest.mark.parametrize("is_deletion", [False, True])
def test_change_is_emailed_only_to_named_attendees(
    calendar, reader, time_machine, is_attendee, email_count, is_deletion
):
    event = calendar.create_event(attendeeIds=[reader.id] if is_attendee else [])
    reader.notifications.all().delete()
    if is_deletion:
        calendar.delete_event(event)
    else:
        calendar.update_event(event, **build_times("03-02"))
    time_machine.shift(EMAIL_DELAY)

    email_unread_notifications()

    assert (list_kinds(reader), len(mail.outbox)) == (["event_changed"], email_count)


def test_entry_of_an_override_follows_it_when_the_repeat_is_removed(calendar, reader):
    override = calendar.update_event(calendar.create_series(), "this", "03-15", location="Roof")

    event = calendar.update_event(override, "all", recurrence=None)

    assert {entry["refId"] for entry in list_entries(reader)} == {event["id"]}


def test_change_to_a_past_event_notifies_nobody(calendar, reader):
    calendar.update_event(calendar.create_event(**build_times("02-01")), **build_times("02-02"))

    assert list_kinds(reader) == []


def test_attendee_who_is_added_with_a_move_gets_only_the_invitation(calendar, reader):
    calendar.update_event(calendar.create_event(), attendeeIds=[reader.id], **build_times("03-02"))

    assert list_kinds(reader) == ["event_invited"]


def test_second_move_replaces_the_unread_entry(calendar, reader):
    event = calendar.create_event()
    calendar.update_event(event, **build_times("03-02"))

    calendar.update_event(event, **build_times("03-03"))

    assert list_kinds(reader) == ["event_changed"]


def test_removal_from_the_attendees_withdraws_the_invitation(calendar, reader):
    calendar.update_event(calendar.create_event(attendeeIds=[reader.id]), attendeeIds=[])

    assert list_kinds(reader) == []


def test_deletion_replaces_the_unread_invitation(calendar, reader):
    calendar.delete_event(calendar.create_event(attendeeIds=[reader.id]))

    assert [(row["kind"], row["refDeleted"]) for row in list_entries(reader)] == [
        ("event_changed", True)
    ]


@pytest.mark.parametrize("scope", ["this", "following", "all"])
def test_undo_withdraws_the_unread_cancellation(calendar, reader, scope):
    calendar.restore_event(calendar.delete_event(calendar.create_series(), scope, "03-15"))

    assert list_kinds(reader) == []


def test_undo_adds_no_entry_after_an_invitation_was_read(calendar, reader):
    event = calendar.create_event(attendeeIds=[reader.id])
    reader.notifications.update(read=True)

    calendar.restore_event(calendar.delete_event(event))

    assert list_kinds(reader) == ["event_invited"]


def test_restore_corrects_a_cancellation_that_was_read(calendar, reader):
    deletion = calendar.delete_event(calendar.create_event())
    reader.notifications.update(read=True)

    calendar.restore_event(deletion)

    assert [headline for headline, _ in list_texts(reader)] == ["Ana restored an event"]


def test_erased_event_leaves_no_title_in_the_feed(calendar, reader):
    deletion = calendar.delete_event(calendar.create_event())

    calendar.client.delete(f"/trash/{deletion['id']}")

    assert list_texts(reader) == [("Ana canceled an event", "This event was deleted · Launch")]


@pytest.mark.parametrize("scope", ["this", "following", "all"])
def test_undo_brings_back_the_unread_entries(calendar, reader, scope):
    series = calendar.create_series(attendeeIds=[reader.id])
    calendar.update_event(series, "this", "03-15", **build_times("03-15", hour=11))
    expected = list_entries(reader)

    calendar.restore_event(calendar.delete_event(series, scope, "03-15"))

    assert (len(expected), list_entries(reader)) == (2, expected)


def test_marking_all_read_leaves_the_invitation_of_a_trashed_event_unread(calendar, reader):
    deletion = calendar.delete_event(calendar.create_event(attendeeIds=[reader.id]))
    create_client(reader).post("/notifications/read")

    calendar.restore_event(deletion)

    assert ("event_invited", False) in [(row["kind"], row["read"]) for row in list_entries(reader)]


def test_preview_parts_leave_the_start_for_the_device_to_format(calendar, reader):
    calendar.create_series(attendeeIds=[reader.id], location="Room 2")

    assert list_entries(reader)[0]["previewParts"] == {
        "prefix": "Stand-up · repeats, next ",
        "at": "2027-03-01T09:00:00.000Z",
        "allDay": False,
        "suffix": " · Room 2 · Launch",
    }
