import pytest

from dev.seed import seed_database
from testing.clients import ApiClient

pytestmark = pytest.mark.django_db


def test_test_login_returns_a_working_token():
    body = {"email": "new@example.com"}

    token = ApiClient().post("/dev/signin", body, HTTP_HOST="localhost").json()["token"]

    assert ApiClient(token).get("/me").json()["email"] == "new@example.com"


@pytest.mark.parametrize(
    ("client_address", "host"), [("192.0.2.7", "localhost"), ("127.0.0.1", "other.example")]
)
def test_test_login_answers_local_requests_only(client_address, host):
    body = {"email": "new@example.com"}

    response = ApiClient().post("/dev/signin", body, REMOTE_ADDR=client_address, HTTP_HOST=host)

    assert response.status_code == 404


def test_seed_data_provides_the_test_logins():
    seed_database()

    users = ApiClient().get("/dev/users", HTTP_HOST="localhost").json()

    assert [user["displayName"] for user in users][:2] == ["Ana Silva", "Ben Okafor"]
