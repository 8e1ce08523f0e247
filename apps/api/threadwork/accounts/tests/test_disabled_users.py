import pytest
from django.core.management import CommandError, call_command

from testing.clients import create_client, create_token
from testing.factories import UserFactory
from threadwork.accounts.models import User
from threadwork.accounts.tests.helpers import EMAIL, post_code_request, request_code, submit_code

pytestmark = pytest.mark.django_db


def test_disabled_users_token_is_unauthorized():
    client = create_client(UserFactory(email=EMAIL))

    call_command("disable_user", "Ana@Example.com")

    assert client.get("/me").status_code == 401


def test_disabling_disconnects_the_users_socket(connect_socket):
    socket = connect_socket(create_token(UserFactory(email=EMAIL)))

    call_command("disable_user", EMAIL)

    assert socket.read_event() == ("disconnect", "server disconnect")


def test_disabling_in_the_database_disconnects_the_users_socket(connect_socket):
    socket = connect_socket(create_token(UserFactory()))

    User.objects.update(is_active=False)

    assert socket.read_event() == ("disconnect", "server disconnect")


def test_disabled_user_is_not_mailed_a_code(mailoutbox):
    UserFactory(email=EMAIL, is_active=False)

    assert (post_code_request().status_code, mailoutbox) == (204, [])


def test_code_from_before_the_disabling_is_rejected():
    UserFactory(email=EMAIL)
    code = request_code()

    call_command("disable_user", EMAIL)

    assert submit_code(code).json()["code"] == "user_disabled"


def test_enabled_user_signs_in_again():
    user = UserFactory(email=EMAIL, is_active=False)

    call_command("enable_user", EMAIL)

    assert submit_code(request_code()).json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(("is_active", "expected_status"), [(False, 401), (True, 200)])
def test_enabling_revokes_the_tokens_of_a_disabled_user_only(is_active, expected_status):
    client = create_client(UserFactory(email=EMAIL, is_active=is_active))

    call_command("enable_user", EMAIL)

    assert client.get("/me").status_code == expected_status


@pytest.mark.parametrize("command", ["disable_user", "enable_user"])
def test_command_fails_for_an_unknown_address(command):
    with pytest.raises(CommandError, match=f"No user has the address {EMAIL}"):
        call_command(command, EMAIL)
