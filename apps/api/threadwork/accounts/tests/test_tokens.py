from datetime import timedelta

import pytest
from knox.models import AuthToken

from testing.assertions import assert_constant_statement_count
from testing.clients import ApiClient, create_client, create_token
from testing.factories import UserFactory
from threadwork.accounts.jobs import delete_expired_credentials

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("token", [None, "", "unknown", "two words", "é"])
def test_request_without_a_valid_token_is_unauthorized(token):
    response = ApiClient(token).get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_statement_count_does_not_grow_with_the_users_tokens():
    user = UserFactory()
    client = create_client(user)
    small = client.get("/me")
    for _ in range(10):
        create_token(user)

    large = client.get("/me")

    assert (large.status_code, user.auth_token_set.count()) == (200, 11)
    assert_constant_statement_count(small.statements, large.statements)


def test_deleted_user_is_unauthorized():
    assert create_client(UserFactory(is_active=False)).get("/me").status_code == 401


def test_sign_out_revokes_only_its_own_token():
    user = UserFactory()
    client, other_client = create_client(user), create_client(user)

    client.post("/auth/signout")

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (401, 200)


def test_token_expires_after_ninety_days_without_use(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z")
    client = create_client(UserFactory())

    time_machine.shift(timedelta(days=91))

    assert client.get("/me").status_code == 401


def test_request_extends_the_expiry_of_its_own_token_only(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z")
    user = UserFactory()
    active_client, idle_client = create_client(user), create_client(user)
    time_machine.shift(timedelta(days=89))

    active_client.get("/me")

    time_machine.shift(timedelta(days=2))
    assert (active_client.get("/me").status_code, idle_client.get("/me").status_code) == (200, 401)


def test_job_deletes_only_expired_tokens():
    user = UserFactory()
    AuthToken.objects.create(user, expiry=timedelta(seconds=-1))
    valid_token, _ = AuthToken.objects.create(user)

    delete_expired_credentials()

    assert list(AuthToken.objects.all()) == [valid_token]
