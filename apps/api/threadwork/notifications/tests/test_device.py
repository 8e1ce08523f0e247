import pytest

from testing.clients import create_client
from testing.factories import UserFactory
from threadwork.notifications.models import NotificationKind

pytestmark = pytest.mark.django_db

ALL_ENABLED = dict.fromkeys(NotificationKind.values, True)


def test_every_preference_is_enabled_by_default():
    response = create_client(UserFactory()).get("/me/device")

    assert response.json() == {"pushEnabled": True, "quietHours": None, "prefs": ALL_ENABLED}


def test_update_keeps_omitted_preferences():
    client = create_client(UserFactory())

    client.patch("/me/device", {"pushEnabled": False})
    client.patch("/me/device", {"prefs": {"shared": False}})
    client.patch("/me/device", {"prefs": {"due_soon": False}})

    assert client.get("/me/device").json() == {
        "pushEnabled": False,
        "quietHours": None,
        "prefs": {**ALL_ENABLED, "shared": False, "due_soon": False},
    }


@pytest.mark.parametrize("prefs", [{"unknown": True}, {"shared": "maybe"}, ["shared"], None])
def test_invalid_preferences_are_rejected(prefs):
    response = create_client(UserFactory()).patch("/me/device", {"prefs": prefs})

    assert response.status_code == 422
