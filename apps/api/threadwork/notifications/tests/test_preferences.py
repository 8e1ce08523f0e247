import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, create_participant
from threadwork.notifications.tests.helpers import list_entries
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def get_preferences(user, session):
    body = create_client(user).get(f"/sessions/{session.id}").json()
    return body["notify"], body["pinned"]


def patch_preferences(user, session, **fields):
    return create_client(user).patch(f"/sessions/{session.id}/preferences", fields)


@pytest.mark.parametrize(("session_type", "expected"), [("chat", "all"), ("full", "relevant")])
def test_default_level_depends_on_the_session_type(session_type, expected):
    session = SessionFactory(type=session_type)

    assert get_preferences(session.owner, session) == (expected, False)


def test_omitted_field_keeps_its_value():
    session = SessionFactory()
    patch_preferences(session.owner, session, notify="none")

    patch_preferences(session.owner, session, pinned=True)

    assert get_preferences(session.owner, session) == ("none", True)


def test_pinned_session_takes_the_default_level_of_its_new_type():
    session = SessionFactory(type="chat")
    patch_preferences(session.owner, session, pinned=True)

    create_client(session.owner).patch(f"/sessions/{session.id}", {"type": "full"})

    assert get_preferences(session.owner, session) == ("relevant", True)


def test_preferences_do_not_affect_other_users():
    session = SessionFactory(type="full")
    reader = create_participant(session, Level.READ)

    patch_preferences(reader, session, notify="none", pinned=True)

    assert get_preferences(session.owner, session) == ("relevant", False)


def test_change_is_published_to_its_user_only(events):
    session = SessionFactory(type="full")
    reader = create_participant(session, Level.READ)

    patch_preferences(reader, session, pinned=True)

    payload = {"sessionId": str(session.id), "notify": "relevant", "pinned": True}
    assert events.emitted == [("session:preferences", payload, [f"user:{reader.id}"])]


def test_mute_ends_with_access_so_a_later_share_is_pushed():
    session = SessionFactory()
    user = create_participant(session, Level.READ)
    patch_preferences(user, session, notify="none")
    create_client(user).post(f"/sessions/{session.id}/departure")

    grant = {"targetType": "user", "targetId": user.id, "level": "read"}
    create_client(session.owner).post(f"/sessions/{session.id}/grants", grant)

    assert [entry["shouldPush"] for entry in list_entries(user)] == [True]
