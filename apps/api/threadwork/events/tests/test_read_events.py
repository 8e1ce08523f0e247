from datetime import UTC, datetime, timedelta

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import EventFactory, SessionFactory, UserFactory, create_participant
from threadwork.chat.models import Message, MessageKind
from threadwork.events.models import Event
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

MARCH_QUERY = "endsAfter=2027-03-01T00:00Z&startsBefore=2027-04-01T00:00Z"


def get_events(session, query=""):
    return create_client(session.owner).get(f"/sessions/{session.id}/events?{query}")


def parse_date(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def bulk_create_events(session, event_count):
    author, start_at = session.owner, parse_date("2027-03-01")
    fields = {"session": session, "revision": 1}
    cards = Message.objects.bulk_create(
        Message(author=author, kind=MessageKind.EVENT_CARD, sequence=index + 1, **fields)
        for index in range(event_count)
    )
    Event.objects.bulk_create(
        Event(
            title="Event",
            start_at=start_at + timedelta(hours=index),
            end_at=start_at + timedelta(hours=index + 2),
            creator=author,
            message=card,
            **fields,
        )
        for index, card in enumerate(cards)
    )


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        ("2027-03-12", "2027-03-13", 1),
        ("2027-02-27", "2027-03-02", 1),
        ("2027-03-31", "2027-04-03", 1),
        ("2027-01-01", "2027-12-31", 1),
        ("2027-02-28", "2027-03-01", 0),
        ("2027-04-01", "2027-04-02", 0),
    ],
)
def test_range_lists_the_events_that_overlap_it(start, end, expected_count):
    event = EventFactory(start_at=parse_date(start), end_at=parse_date(end))

    page = get_events(event.session, MARCH_QUERY).json()

    assert len(page["results"]) == expected_count


def test_pages_are_ordered_by_start():
    session = SessionFactory()
    EventFactory(session=session, title="Second", start_at=parse_date("2027-03-13"))
    EventFactory(session=session, title="First", start_at=parse_date("2027-03-12"))

    first_page = get_events(session, "limit=1").json()
    second_page = get_events(session, f"limit=1&cursor={first_page['nextCursor']}").json()

    results = first_page["results"] + second_page["results"]
    assert [event["title"] for event in results] == ["First", "Second"]


def test_statement_count_does_not_grow_with_the_events():
    small_session, large_session = EventFactory().session, SessionFactory()
    bulk_create_events(large_session, 500)

    small = get_events(small_session, f"{MARCH_QUERY}&limit=1000")
    large = get_events(large_session, f"{MARCH_QUERY}&limit=1000")

    assert (len(small.json()["results"]), len(large.json()["results"])) == (1, 500)
    assert_constant_statement_count(small.statements, large.statements)


def test_reader_gets_an_event():
    event = EventFactory(title="Review")
    reader = create_participant(event.session, Level.READ)

    assert create_client(reader).get(f"/events/{event.id}").json()["title"] == "Review"


@pytest.mark.parametrize("path", ["/events/{0.id}", "/sessions/{0.session_id}/events"])
def test_reads_by_a_user_without_access_are_not_found(path):
    response = create_client(UserFactory()).get(path.format(EventFactory()))

    assert response.status_code == 404
