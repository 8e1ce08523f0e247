import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, create_participant
from threadwork.notifications.models import Notification
from threadwork.notifications.tests.helpers import create_notification, send_mention

pytestmark = pytest.mark.django_db


def test_marking_one_read_keeps_the_others_unread():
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


def test_marking_all_read_keeps_other_users_notifications_unread():
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user)
    other_notification = create_notification(session, create_participant(session))

    create_client(user).post("/notifications/read")

    assert Notification.objects.get(read=False) == other_notification


def test_marking_read_is_published_to_the_user(events):
    session = SessionFactory()
    user = create_participant(session)
    create_notification(session, user)

    create_client(user).post("/notifications/read")

    assert events.list_names(user) == ["notification:update"]


def test_read_marker_marks_only_the_mentions_up_to_its_sequence_read():
    session = SessionFactory()
    user = create_participant(session)
    read_message = send_mention(session, user)
    send_mention(session, user)

    create_client(user).post(f"/sessions/{session.id}/read", {"sequence": read_message.sequence})

    assert Notification.objects.get(read=True).ref_id == read_message.id
