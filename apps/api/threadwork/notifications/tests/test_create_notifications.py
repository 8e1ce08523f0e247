import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import capture_statements, run_commit_hooks
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.notifications.delivery import create_notifications
from threadwork.notifications.models import Device, Notification, NotificationKind
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session

pytestmark = pytest.mark.django_db


def notify_as_owner(session, users, kind=NotificationKind.SHARED):
    with (
        run_commit_hooks(),
        lock_session(session.owner, session.id, Level.OWNER) as write,
        capture_statements() as statements,
    ):
        create_notifications(write, kind=kind, user_ids=[user.id for user in users])
    return statements


def test_actor_is_not_notified():
    session = SessionFactory()
    participant = create_participant(session)

    notify_as_owner(session, [session.owner, participant])

    assert Notification.objects.get().user == participant


def test_user_without_access_is_not_notified():
    session = SessionFactory()
    participant = create_participant(session)

    notify_as_owner(session, [participant, UserFactory()])

    assert Notification.objects.get().user == participant


def test_reminder_is_created_without_an_actor():
    session = SessionFactory()

    notify_as_owner(session, [session.owner], NotificationKind.DUE_SOON)

    assert Notification.objects.get(user=session.owner).actor is None


@pytest.mark.parametrize(
    ("device_fields", "expected"),
    [
        ({}, True),
        ({"push_enabled": False}, False),
        ({"prefs": {"shared": False}}, False),
        ({"prefs": {"mentioned": False}}, True),
    ],
)
def test_should_push_follows_the_device_preferences(events, device_fields, expected):
    session = SessionFactory()
    user = create_participant(session)
    Device.objects.create(user=user, **device_fields)

    notify_as_owner(session, [user])

    [notification] = events.list_payloads(user, "notification:new")
    assert notification["shouldPush"] is expected


def test_statement_count_does_not_grow_with_the_recipients():
    session = SessionFactory()
    first_user, *other_users = (create_participant(session) for _ in range(6))
    small_statements = notify_as_owner(session, [first_user])

    large_statements = notify_as_owner(session, other_users)

    assert Notification.objects.filter(user__in=other_users).count() == 5
    assert_constant_statement_count(small_statements, large_statements)


@pytest.mark.parametrize("recipient_count", [3, 11])
def test_only_recipients_who_muted_the_kind_get_no_push(recipient_count):
    session = SessionFactory()
    users = [create_participant(session) for _ in range(recipient_count)]
    Device.objects.create(user=users[0], push_enabled=False)
    Device.objects.create(user=users[1], prefs=dict.fromkeys(NotificationKind.values, False))
    Device.objects.create(user=users[2], prefs=dict.fromkeys(NotificationKind.values, True))

    notify_as_owner(session, users)

    muted = Notification.objects.filter(should_push=False)
    assert {notification.user for notification in muted} == {users[0], users[1]}
