from datetime import UTC, datetime, timedelta

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import EventFactory, SessionFactory, UserFactory, create_participant
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

MARCH_1 = datetime(2027, 3, 1, tzinfo=UTC)
MARCH_12 = datetime(2027, 3, 12, tzinfo=UTC)
MARCH_URL = "/me/calendar/events?endsAfter=2027-03-01T00:00Z&startsBefore=2027-04-01T00:00Z"


def list_march_titles(user):
    return [event["title"] for event in create_client(user).get(MARCH_URL).json()["results"]]


def test_list_includes_owned_and_shared_sessions():
    shared_event = EventFactory(title="Shared", start_at=MARCH_12)
    user = create_participant(shared_event.session, Level.READ)
    EventFactory(title="Owned", start_at=MARCH_12, session__owner=user)

    assert sorted(list_march_titles(user)) == ["Owned", "Shared"]


def test_list_omits_archived_sessions():
    event = EventFactory(start_at=MARCH_12, session__archived=True)

    assert list_march_titles(event.session.owner) == []


def test_list_omits_sessions_without_access():
    EventFactory(start_at=MARCH_12)

    assert list_march_titles(UserFactory()) == []


@pytest.mark.parametrize(("end_at", "expected_count"), [(MARCH_1, 0), (MARCH_12, 1)])
def test_event_that_starts_earlier_is_listed_if_it_overlaps_the_range(end_at, expected_count):
    event = EventFactory(start_at=MARCH_1 - timedelta(days=3), end_at=end_at)

    assert len(list_march_titles(event.session.owner)) == expected_count


def test_list_requires_a_range():
    assert create_client(UserFactory()).get("/me/calendar/events").status_code == 422


def test_statement_count_does_not_grow_with_the_sessions():
    user = EventFactory(start_at=MARCH_12).session.owner
    client = create_client(user)
    small = client.get(MARCH_URL)
    for session in SessionFactory.create_batch(199, owner=user):
        EventFactory(session=session, start_at=MARCH_12)

    large = client.get(MARCH_URL)

    assert len(large.json()["results"]) == 200
    assert_constant_statement_count(small.statements, large.statements)
