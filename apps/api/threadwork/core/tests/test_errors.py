import pytest

from testing.clients import ApiClient

pytestmark = pytest.mark.django_db


def test_invalid_field_is_reported_in_the_error_format():
    response = ApiClient().post("/auth/code", {"email": "ana"})

    message = "Enter an email address such as ana@example.com."
    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid",
        "message": message,
        "fieldErrors": {"email": [message]},
    }


@pytest.mark.parametrize("body", ["{", "[]", "null", '"text"', '{"email": "\\ud83c"}', "[" * 5000])
def test_malformed_body_is_rejected(body):
    response = ApiClient().post("/auth/code", body, content_type="application/json")

    assert response.status_code == 422


def test_unknown_route_answers_in_the_error_format():
    response = ApiClient().get("/sessions/not-a-uuid")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_answers_in_the_error_format():
    response = ApiClient().delete("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_body_is_read_as_utf8_despite_an_incorrect_charset():
    body = '{"email": "é"}'.encode()

    response = ApiClient().generic("POST", "/auth/code", body, "application/json; charset=ascii")

    assert list(response.json()["fieldErrors"]) == ["email"]
