import pytest

from testing import factories
from testing.clients import create_client


@pytest.fixture
def session():
    return factories.SessionFactory()


@pytest.fixture
def mia(session):
    return factories.create_participant(session, display_name="Mia Holt")


@pytest.fixture
def client(session):
    return create_client(session.owner)
