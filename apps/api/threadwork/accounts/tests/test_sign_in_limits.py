import threading
from datetime import timedelta

import pytest

from testing.clients import ApiClient
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from threadwork.accounts import sign_in_limits as limits
from threadwork.accounts.jobs import delete_expired_credentials
from threadwork.accounts.models import SignInEvent
from threadwork.accounts.tests.helpers import (
    CLIENT_ADDRESS,
    EMAIL,
    post_code_request,
    read_code,
    read_long_code,
    request_code,
    submit_code,
)

pytestmark = pytest.mark.django_db

OTHER_ADDRESS = "198.51.100.1"


def list_addresses(count):
    return [f"203.0.113.{index}" for index in range(count)]


def request_and_guess(client_addresses):
    """From each address, request a code and enter a wrong one."""
    for address in client_addresses:
        post_code_request(client_address=address)
        submit_code("wrong", client_address=address)


def wait_for_background_emails():
    for thread in threading.enumerate():
        if thread.name == "sign-in-email":
            thread.join()


def test_another_clients_requests_and_guesses_do_not_block_a_new_code():
    request_and_guess([OTHER_ADDRESS] * 60)

    code = request_code()

    assert (len(code), submit_code(code).status_code) == (6, 200)


def test_another_clients_requests_and_guesses_do_not_invalidate_a_mailed_code():
    code = request_code()

    request_and_guess([OTHER_ADDRESS] * 20)

    assert submit_code(code).status_code == 200


@pytest.mark.parametrize(
    "client_addresses",
    [[CLIENT_ADDRESS] * 60, list_addresses(60)],
    ids=["the same address", "many addresses"],
)
@pytest.mark.parametrize("delay_minutes", [0, 4, 6, 11])
def test_newest_long_code_signs_in_whatever_others_did(
    time_machine, client_addresses, delay_minutes
):
    time_machine.move_to("2027-03-12T09:00:00Z")
    request_and_guess(client_addresses)
    time_machine.shift(timedelta(minutes=delay_minutes))

    post_code_request()

    assert submit_code(read_long_code()).status_code == 200


def test_wrong_long_codes_block_nothing():
    code = request_code()

    for _ in range(limits.MAX_GUESS_COUNT):
        submit_code("0" * 16)

    assert submit_code(code).status_code == 200


def test_short_code_is_rejected_after_guesses_from_many_addresses():
    code = request_code()

    request_and_guess(list_addresses(limits.MAX_GUESS_COUNT))

    assert submit_code(code).status_code == 429


@pytest.mark.parametrize(("delay_days", "expected_length"), [(29, 16), (31, 6)])
def test_subject_has_the_long_code_for_thirty_days_after_the_guesses(
    time_machine, delay_days, expected_length
):
    time_machine.move_to("2027-03-12T09:00:00Z")
    request_and_guess(list_addresses(limits.MAX_GUESS_COUNT))
    time_machine.shift(timedelta(days=delay_days))
    delete_expired_credentials()

    assert len(request_code()) == expected_length


def test_email_leads_with_the_grouped_long_code_after_the_guesses(time_machine, mailoutbox):
    time_machine.move_to("2027-03-12T09:00:00Z")
    request_and_guess(list_addresses(limits.MAX_GUESS_COUNT))
    time_machine.shift(timedelta(days=1))

    post_code_request()

    assert mailoutbox[-1].body.split("\n\n")[1] == read_long_code()


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_do_not_exceed_the_limit():
    request_code()

    responses = run_concurrently(*[lambda: submit_code("wrong")] * 8)

    error_codes = [response.json()["code"] for response in responses]
    assert error_codes.count("code_incorrect") == limits.MAX_ATTEMPT_COUNT


def test_guesses_are_limited_per_client_across_addresses(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in": (1, 3600)}
    code = request_code()

    submit_code("wrong", "ben@example.com")

    assert submit_code(code).status_code == 429


@pytest.mark.parametrize(
    ("client_addresses", "expected_count"),
    [
        ([OTHER_ADDRESS] * 40, limits.MAX_EMAIL_COUNT_PER_CLIENT),
        ([f"2001:db8::{index}" for index in range(40)], limits.MAX_EMAIL_COUNT_PER_CLIENT),
        (list_addresses(40), limits.MAX_EMAIL_COUNT),
    ],
    ids=["one address", "one IPv6 network", "many addresses"],
)
def test_emails_to_an_address_are_limited(mailoutbox, client_addresses, expected_count):
    responses = [post_code_request(client_address=address) for address in client_addresses]

    assert (len(mailoutbox), responses[-1].status_code) == (expected_count, 429)


def test_address_over_its_limit_gets_one_email_per_five_minutes(time_machine, mailoutbox):
    time_machine.move_to("2027-03-12T09:00:00Z")
    for _ in range(limits.MAX_EMAIL_COUNT_PER_CLIENT):
        request_code()
    mailoutbox.clear()

    for _ in range(30):
        time_machine.shift(timedelta(minutes=1))
        post_code_request()

    assert len(mailoutbox) == 6


def test_forwarded_header_does_not_bypass_the_clients_limit(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (1, 60)}
    ApiClient().post("/auth/code", {"email": EMAIL})

    response = ApiClient().post(
        "/auth/code", {"email": "ben@example.com"}, HTTP_X_FORWARDED_FOR="192.0.2.7"
    )

    assert response.status_code == 429


def test_user_signs_in_from_a_network_that_is_over_its_limit(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (1, 3600)}
    UserFactory(email=EMAIL)
    request_code("stranger@example.com")

    post_code_request()
    wait_for_background_emails()

    assert submit_code(read_code()).status_code == 200


@pytest.mark.parametrize(("has_listed_domain", "expected_status"), [(True, 204), (False, 429)])
def test_sign_up_in_a_listed_domain_does_not_count_against_its_network(
    settings, has_listed_domain, expected_status
):
    domain = EMAIL.partition("@")[2]
    settings.SIGNUP_DOMAINS = [domain] if has_listed_domain else []
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (1, 3600)}
    submit_code(request_code())

    response = post_code_request(email=f"colleague@{domain}")

    assert response.status_code == expected_status


def test_network_over_its_limit_causes_one_email_to_a_user_and_none_to_others(settings, mailoutbox):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (0, 3600)}
    UserFactory(email=EMAIL)

    for email in [EMAIL, EMAIL, "new@example.com", UserFactory(is_active=False).email]:
        post_code_request(email)
    wait_for_background_emails()

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_network_over_its_limit_gets_the_same_replies_for_every_address(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (0, 3600)}
    emails = [UserFactory().email, "new@example.com"]

    replies = {
        (post_code_request(email).content, submit_code("wrong", email).content) for email in emails
    }
    wait_for_background_emails()

    assert len(replies) == 1


def test_job_deletes_the_events_that_no_limit_counts(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z")
    request_and_guess([OTHER_ADDRESS])
    time_machine.shift(limits.GUESS_WINDOW + timedelta(minutes=1))

    delete_expired_credentials()

    assert SignInEvent.objects.count() == 0
