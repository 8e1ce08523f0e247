from datetime import UTC, datetime

import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.notifications.tests.helpers import (
    create_notification,
    format_headline,
    list_entries,
    send_mention,
)
from threadwork.sessions.models import AccessRequest, Level

pytestmark = pytest.mark.django_db


def create_launch_session():
    return SessionFactory(name="Launch", owner__display_name="Ana Silva")


def get_entry(user):
    [entry] = list_entries(user)
    return entry


def get_headline_and_preview(user):
    return format_entry(get_entry(user))


def format_entry(entry):
    return format_headline(entry), entry["preview"]


@pytest.mark.parametrize(
    ("kind", "outcome", "expected"),
    [
        ("shared", "edit", ("Ana shared a session with you", "Launch · you can edit")),
        ("status_changed", "on_hold", ("Ana put a session on hold", "Launch")),
        ("status_changed", "done", ("Ana marked a session as done", "Launch")),
        ("status_changed", "active", ("Ana made a session active again", "Launch")),
    ],
)
def test_session_notification_describes_the_change(kind, outcome, expected):
    session = create_launch_session()
    user = create_participant(session)
    create_notification(session, user, kind, outcome=outcome)

    assert get_headline_and_preview(user) == expected


@pytest.mark.parametrize(
    ("kind", "outcome", "expected_headline"),
    [
        ("assigned", "", "Ana assigned you a task"),
        ("approval_requested", "", "Ana asked for your approval"),
        ("approval_decided", "approved", "Ana approved a task"),
        ("approval_decided", "rejected", "Ana rejected a task"),
        ("task_changed", "completed", "Ana completed a task"),
    ],
)
def test_task_notification_describes_the_action_and_names_the_task(
    kind, outcome, expected_headline
):
    session = create_launch_session()
    user = create_participant(session)
    task = TaskFactory(session=session, title="Write copy")
    create_notification(session, user, kind, task=task, outcome=outcome)

    assert get_headline_and_preview(user) == (expected_headline, "Write copy · Launch")


def test_rejection_quotes_its_reason():
    session = create_launch_session()
    user = create_participant(session)
    decision = {"approval": "rejected", "approval_reason": "Too\nlong", "approver": session.owner}
    task = TaskFactory(session=session, title="Write copy", needs_approval=True, **decision)
    create_notification(session, user, "approval_decided", task=task, outcome="rejected")

    _, preview = get_headline_and_preview(user)

    assert preview == "Write copy · “Too long” · Launch"


def test_reminder_names_the_session_once():
    session = create_launch_session()
    task = TaskFactory(session=session, title="Write copy")
    create_notification(session, session.owner, "due_soon", task=task)

    assert get_headline_and_preview(session.owner) == ("A task in Launch is due soon", "Write copy")


@pytest.mark.parametrize(
    ("due_at", "due_all_day", "expected"),
    [
        (datetime(2027, 3, 13, 7, 30, tzinfo=UTC), False, "due today"),
        (datetime(2027, 3, 13, tzinfo=UTC), True, "due tomorrow"),
        (datetime(2027, 3, 15, tzinfo=UTC), True, "due in 3 days"),
        (datetime(2027, 3, 11, tzinfo=UTC), True, "overdue"),
    ],
)
def test_due_date_is_relative_to_the_users_day(time_machine, due_at, due_all_day, expected):
    time_machine.move_to(datetime(2027, 3, 13, 2, tzinfo=UTC))
    session = SessionFactory()
    user = create_participant(session, time_zone="America/Los_Angeles")
    task = TaskFactory(session=session, title="Copy", due_at=due_at, due_all_day=due_all_day)
    create_notification(session, user, "assigned", task=task)

    assert get_entry(user)["preview"] == f"Copy · {expected} · {session.name}"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"level": Level.EDIT, "note": "For QA"},
            ("Chen asked to edit Launch", "chen@example.com · For QA"),
        ),
        ({"level": Level.READ}, ("Chen asked to read Launch", "chen@example.com")),
        (
            {"level": Level.COMMENT, "note": "For QA", "state": "denied"},
            ("Chen asked to comment in Launch", "Denied · For QA"),
        ),
    ],
)
def test_access_request_notification_describes_the_level_address_and_state(fields, expected):
    session = create_launch_session()
    requester = UserFactory(display_name="Chen Wei", email="chen@example.com")
    request = AccessRequest.objects.create(session=session, user=requester, **fields)
    ref = {"ref_kind": "access_request", "ref_id": request.id}
    create_notification(session, session.owner, "access_request", actor=requester, **ref)

    assert get_headline_and_preview(session.owner) == expected


def test_headline_has_each_name_verbatim_in_an_emphasized_span():
    session = SessionFactory(name="{actor} 100%", owner__display_name="{0} Silva")
    user = create_participant(session)
    send_mention(session, user)

    assert get_entry(user)["headline"] == [
        {"text": "{0}", "isEmphasized": True},
        {"text": " mentioned you in ", "isEmphasized": False},
        {"text": "{actor} 100%", "isEmphasized": True},
    ]


def test_actor_with_an_honorific_is_named_in_full():
    session = SessionFactory(name="Launch", owner__display_name="Dr. Olga Petrova")
    user = create_participant(session)
    send_mention(session, user)

    assert get_headline_and_preview(user)[0] == "Dr. Olga Petrova mentioned you in Launch"


def test_inheriting_a_session_leaves_earlier_entries_as_written():
    session = create_launch_session()
    user = AccountMemberFactory(account=session.account).user
    owner_client = create_client(session.owner)
    grant = {"targetType": "user", "targetId": user.id, "level": "comment"}
    owner_client.post(f"/sessions/{session.id}/grants", grant)

    owner_client.delete("/me")

    entries = create_client(user).get("/notifications").json()["results"]
    assert [format_entry(entry) for entry in entries] == [
        ("You became the owner of Launch", "Launch · handed over to you"),
        ("Deleted user shared a session with you", "Launch · you can comment"),
    ]
