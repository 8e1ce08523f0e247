import pytest

from testing.clients import create_client
from testing.factories import AccountMemberFactory, GrantFactory, SessionFactory, UserFactory

pytestmark = pytest.mark.django_db


def test_rename_is_published_to_co_members_and_participants_only(events):
    user, unrelated_user = UserFactory(), UserFactory()
    co_member = AccountMemberFactory(account=user.account).user
    participant = GrantFactory(session=SessionFactory(), user=user).session.owner

    create_client(user).patch("/me", {"displayName": "Ana"})

    others = (co_member, participant, unrelated_user)
    assert [len(events.list_payloads(other, "user:update")) for other in others] == [1, 1, 0]


def test_first_display_name_names_the_personal_account():
    client = create_client(UserFactory(display_name=""))

    client.patch("/me", {"displayName": "Ana"})
    client.patch("/me", {"displayName": "Ana Silva"})

    assert client.get("/accounts").json()["results"][0]["name"] == "Ana's account"


@pytest.mark.parametrize(
    ("time_zone", "expected_status"),
    [("Europe/Vienna", 200), ("Asia/Calcutta", 200), ("Mars/Olympus", 422)],
)
def test_time_zone_must_be_known(time_zone, expected_status):
    response = create_client(UserFactory()).patch("/me", {"timeZone": time_zone})

    assert response.status_code == expected_status


def test_switching_to_an_account_requires_membership():
    response = create_client(UserFactory()).patch("/me", {"accountId": UserFactory().account_id})

    assert list(response.json()["fieldErrors"]) == ["accountId"]
