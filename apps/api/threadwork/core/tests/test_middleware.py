import pytest

from testing.clients import create_client
from testing.factories import SessionFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["/me", "/sessions", "/sessions/{id}/messages", "/tasks/{id}"])
def test_json_response_forbids_caching(path):
    session = SessionFactory()

    response = create_client(session.owner).get(path.format(id=session.id))

    assert response["Cache-Control"] == "no-store"
