import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, create_participant
from threadwork.notifications.models import Notification
from threadwork.notifications.tests.helpers import create_notification, mention

pytestmark = pytest.mark.django_db


def test_marking_one_read_leaves_the_others():
    session = SessionFactory()
    user = create_participant(session)
    notification = create_notification(session, user)
    create_notification(session, user)

    create_client(user).post(f"/notifications/{notification.id}/read")

    assert Notification.objects.get(read=True) == notification


def test_another_users_notification_is_not_found():
    session = SessionFactory()
    notification = create_notification(session, create_participant(session))

    response = create_client(session.owner).post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404
    assert not Notification.objects.get().read


def test_marking_all_read_leaves_other_users_notifications():
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user)
    other_notification = create_notification(session, create_participant(session))

    create_client(user).post("/notifications/read")

    assert Notification.objects.get(read=False) == other_notification


def test_marking_read_updates_the_users_other_phones(events):
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user)

    create_client(user).post("/notifications/read")

    assert events.list_names(user) == ["notification:update"]


def test_reading_the_chat_marks_only_the_passed_mentions_read():
    session = SessionFactory()
    user = create_participant(session)
    passed_message = mention(session, user)
    mention(session, user)

    create_client(user).post(f"/sessions/{session.id}/read", {"sequence": passed_message.sequence})

    assert Notification.objects.get(read=True).ref_id == passed_message.id
