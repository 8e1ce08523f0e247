from datetime import timedelta

import pytest

from testing.clients import ApiClient
from testing.factories import UserFactory
from threadwork.accounts.sign_in_limits import MAX_ATTEMPT_COUNT
from threadwork.accounts.tests.helpers import (
    EMAIL,
    post_code_request,
    read_long_code,
    request_code,
    submit_code,
)

pytestmark = pytest.mark.django_db


def test_first_sign_in_creates_a_user_without_a_display_name():
    result = submit_code(request_code()).json()

    assert result["user"]["displayName"] == ""


def test_first_sign_in_creates_a_personal_account():
    result = submit_code(request_code()).json()

    [account] = ApiClient(result["token"]).get("/accounts").json()["results"]
    assert result["user"]["accountId"] == account["id"]
    assert (account["role"], account["isPersonal"]) == ("admin", True)


def test_address_ignores_case_and_surrounding_spaces():
    user = UserFactory(email=EMAIL)

    response = submit_code(request_code(" Ana@Example.com "), "ANA@example.com")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
    ],
    ids=["spaces", "Arabic digits"],
)
def test_code_is_normalized_before_verification(format_code):
    assert submit_code(format_code(request_code())).status_code == 200


def test_incorrect_code_is_reported_on_its_field():
    request_code()

    response = submit_code("wrong")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["code"])


def test_code_is_single_use():
    code = request_code()
    submit_code(code)

    assert submit_code(code).json()["code"] == "code_expired"


def test_code_is_valid_only_for_its_address():
    code = request_code()

    assert submit_code(code, "ben@example.com").status_code == 422


def test_code_expires_after_ten_minutes(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    code = request_code()

    time_machine.shift(timedelta(minutes=10))

    assert submit_code(code).json()["code"] == "code_expired"


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 422)]
)
def test_code_allows_five_attempts(failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        submit_code("wrong")

    assert submit_code(code).status_code == expected_status


def test_new_request_allows_further_attempts():
    request_code()
    for _ in range(MAX_ATTEMPT_COUNT):
        submit_code("wrong")

    assert submit_code(request_code()).status_code == 200


def test_code_works_from_another_client_address():
    code = request_code(client_address="192.0.2.1")

    assert submit_code(code, client_address="198.51.100.1").status_code == 200


def test_long_code_signs_in():
    request_code()

    assert submit_code(read_long_code()).status_code == 200


def test_using_the_short_code_expires_the_long_code():
    submit_code(request_code())

    assert submit_code(read_long_code()).json()["code"] == "code_expired"


def test_request_after_a_sign_in_does_not_revive_the_used_code():
    submit_code(request_code())
    used_code = read_long_code()

    request_code()

    assert submit_code(used_code).status_code == 422


@pytest.mark.parametrize(
    ("email", "expected_status"),
    [
        ("ana@northwind.example", 200),
        ("ana@example.com", 403),
        ("ana@mail.northwind.example", 403),
        ('"ana@northwind.example"@example.com', 403),
    ],
)
def test_only_the_signup_domains_can_sign_up(settings, email, expected_status):
    settings.SIGNUP_DOMAINS = ["northwind.example"]

    assert submit_code(request_code(email), email).status_code == expected_status


def test_existing_user_outside_the_signup_domains_signs_in(settings):
    settings.SIGNUP_DOMAINS = ["northwind.example"]
    UserFactory(email=EMAIL)

    assert submit_code(request_code()).status_code == 200


def test_replies_do_not_reveal_whether_an_address_is_registered(settings):
    settings.SIGNUP_DOMAINS = ["northwind.example"]
    emails = [UserFactory().email, UserFactory(is_active=False).email, "new@example.com"]

    replies = {
        (post_code_request(email).status_code, submit_code("wrong", email).content)
        for email in emails
    }

    assert len(replies) == 1
