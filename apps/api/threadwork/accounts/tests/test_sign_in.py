from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.core import mail

from testing.clients import ApiClient
from testing.factories import UserFactory
from threadwork.accounts.sign_in import MAX_ATTEMPT_COUNT, MAX_REQUEST_COUNT

pytestmark = pytest.mark.django_db

EMAIL = "ana@example.com"


def request_code(email=EMAIL):
    assert ApiClient().post("/auth/code", {"email": email}).status_code == 204
    return mail.outbox[-1].subject.split()[0]


def submit_code(code, email=EMAIL):
    return ApiClient().post("/auth/signin", {"email": email, "code": code})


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


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(59, 429), (60, 204)])
def test_code_requests_are_limited_per_address_and_hour(
    time_machine, delay_minutes, expected_status
):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    for _ in range(MAX_REQUEST_COUNT):
        request_code()

    time_machine.shift(timedelta(minutes=delay_minutes))

    assert ApiClient().post("/auth/code", {"email": EMAIL}).status_code == expected_status


def test_code_requests_are_limited_per_client(settings, time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    settings.RATE_LIMITS = {"sign_in_code": (1, 60)}
    request_code()

    response = ApiClient().post(
        "/auth/code", {"email": "ben@example.com"}, HTTP_X_FORWARDED_FOR="192.0.2.7"
    )

    assert response.status_code == 429


def test_mail_failure_is_reported():
    with patch.object(mail.EmailMessage, "send", side_effect=SMTPException):
        response = ApiClient().post("/auth/code", {"email": EMAIL})

    assert response.json()["code"] == "mail_failed"
