import re

from django.core import mail

from testing.clients import ApiClient

EMAIL = "ana@example.com"
CLIENT_ADDRESS = "192.0.2.1"


def post_code_request(email=EMAIL, client_address=CLIENT_ADDRESS):
    return ApiClient().post("/auth/code", {"email": email}, REMOTE_ADDR=client_address)


def request_code(email=EMAIL, client_address=CLIENT_ADDRESS):
    assert post_code_request(email, client_address).status_code == 204
    return read_code()


def read_code():
    return mail.outbox[-1].subject.split()[0]


def read_long_code():
    return re.search(r"\d{4}( \d{4}){3}", mail.outbox[-1].body)[0]


def submit_code(code, email=EMAIL, client_address=CLIENT_ADDRESS, **fields):
    body = {"email": email, "code": code, **fields}
    return ApiClient().post("/auth/signin", body, REMOTE_ADDR=client_address)
