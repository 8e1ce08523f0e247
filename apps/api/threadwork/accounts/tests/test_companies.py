import pytest

from testing import factories
from testing.clients import create_client
from threadwork.core import limits

pytestmark = pytest.mark.django_db


def test_creator_is_the_admin_of_a_company_beside_their_personal_account():
    client = create_client(factories.UserFactory())

    client.post("/accounts", {"name": "Studio"})

    accounts = client.get("/accounts").json()["results"]
    assert [(row["isPersonal"], row["role"]) for row in accounts] == [
        (True, "admin"),
        (False, "admin"),
    ]


def test_new_company_becomes_the_current_account():
    client = create_client(factories.UserFactory())

    account = client.post("/accounts", {"name": "Studio"}).json()

    assert client.get("/me").json()["accountId"] == account["id"]


def test_owned_accounts_are_limited(monkeypatch):
    monkeypatch.setattr(limits, "OWNED_ACCOUNTS", 2)
    client = create_client(factories.UserFactory())

    statuses = [client.post("/accounts", {"name": name}).status_code for name in ("A", "B")]

    assert statuses == [201, 422]


def test_preview_names_the_account_without_joining_it():
    account = factories.UserFactory().account
    client = create_client(factories.UserFactory())

    preview = client.post("/accounts/preview", {"inviteCode": account.invite_code}).json()

    assert preview == {
        "id": str(account.id),
        "name": account.name,
        "memberCount": 1,
        "isMember": False,
    }
