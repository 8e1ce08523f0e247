import pytest

from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    EventFactory,
    FileItemFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
)

pytestmark = pytest.mark.django_db


def get_page(session, **query):
    return create_client(session.owner).get(f"/sessions/{session.id}/messages", query)


def list_sequences(response):
    return [message["sequence"] for message in response.json()["results"]]


@pytest.mark.parametrize(
    ("query", "expected_sequences", "expected_cursor"),
    [
        ({}, [7, 6, 5], "5"),
        ({"cursor": "5"}, [4, 3, 2], "2"),
        ({"cursor": "4"}, [3, 2, 1], None),
        ({"beforeSequence": 3}, [2, 1], None),
        ({"afterSequence": 2}, [5, 4, 3], None),
        ({"afterSequence": 7}, [], None),
        ({"afterRevision": 5}, [7, 6], None),
    ],
)
def test_page_is_the_requested_window_newest_first(query, expected_sequences, expected_cursor):
    session = SessionFactory()
    MessageFactory.create_batch(7, session=session)

    response = get_page(session, limit=3, **query)

    assert list_sequences(response) == expected_sequences
    assert response.json()["nextCursor"] == expected_cursor


@pytest.mark.parametrize(
    ("target_index", "limit", "expected"), [(2, 3, [4, 3, 2]), (4, 3, [5, 4, 3]), (2, 1, [3])]
)
def test_around_centers_the_page_on_a_message(target_index, limit, expected):
    session = SessionFactory()
    target = MessageFactory.create_batch(5, session=session)[target_index]

    assert list_sequences(get_page(session, limit=limit, around=target.id)) == expected


def test_around_another_sessions_message_is_not_found():
    session = MessageFactory().session

    assert get_page(session, around=MessageFactory().id).status_code == 404


def test_page_with_every_kind_of_card_has_their_items_in_four_statements():
    session = SessionFactory()
    for factory in (TaskFactory, EventFactory, ChecklistFactory, FileItemFactory) * 2:
        MessageFactory(session=session, reply_to=factory(session=session).message)

    response = get_page(session)

    page = response.json()
    assert [len(page[kind]) for kind in ("tasks", "events", "checklists", "files")] == [2, 2, 2, 2]
    assert len(response.statements) == 4


def test_checklist_card_has_its_items_in_order():
    checklist = ChecklistFactory()
    second = ChecklistItemFactory(checklist=checklist, text="Second", order=2, done=True)
    first = ChecklistItemFactory(checklist=checklist, text="First", order=1)

    [card_checklist] = get_page(checklist.session).json()["checklists"]

    assert card_checklist["items"] == [
        {"id": str(first.id), "text": "First", "done": False, "order": 1},
        {"id": str(second.id), "text": "Second", "done": True, "order": 2},
    ]
