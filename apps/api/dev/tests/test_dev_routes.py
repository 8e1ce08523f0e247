import pytest

from dev.seed import seed_database
from testing.clients import ApiClient

pytestmark = pytest.mark.django_db


def test_dev_sign_in_returns_a_valid_token():
    body = {"email": "new@example.com"}

    token = ApiClient().post("/dev/signin", body, HTTP_HOST="localhost").json()["token"]

    assert ApiClient(token).get("/me").json()["email"] == "new@example.com"


@pytest.mark.parametrize(
    ("client_address", "host"), [("192.0.2.7", "localhost"), ("127.0.0.1", "other.example")]
)
def test_dev_sign_in_rejects_non_local_requests(client_address, host):
    body = {"email": "new@example.com"}

    response = ApiClient().post("/dev/signin", body, REMOTE_ADDR=client_address, HTTP_HOST=host)

    assert response.status_code == 404


def test_seeded_users_are_listed_for_dev_sign_in():
    seed_database()

    users = ApiClient().get("/dev/users", HTTP_HOST="localhost").json()

    assert [user["displayName"] for user in users][:2] == ["Ana Silva", "Ben Okafor"]
