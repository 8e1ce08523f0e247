import pytest

from testing.assertions import assert_constant_statement_count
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


def create_cards_with_replies(session, count_per_kind):
    for factory in (TaskFactory, EventFactory, ChecklistFactory, FileItemFactory) * count_per_kind:
        MessageFactory(session=session, reply_to=factory(session=session).message)


def count_items_per_kind(response):
    return [len(response.json()[kind]) for kind in ("tasks", "events", "checklists", "files")]


def test_page_includes_the_item_of_every_kind_of_card():
    session = SessionFactory()
    create_cards_with_replies(session, count_per_kind=2)

    assert count_items_per_kind(get_page(session)) == [2, 2, 2, 2]


def test_statement_count_does_not_grow_with_the_cards():
    session = SessionFactory()
    create_cards_with_replies(session, count_per_kind=1)
    small = get_page(session)
    create_cards_with_replies(session, count_per_kind=3)

    large = get_page(session)

    assert count_items_per_kind(large) == [4, 4, 4, 4]
    assert_constant_statement_count(small.statements, large.statements)


def test_checklist_card_has_its_items_in_order():
    checklist = ChecklistFactory()
    second = ChecklistItemFactory(checklist=checklist, text="Second", order=2, done=True)
    first = ChecklistItemFactory(checklist=checklist, text="First", order=1)

    [card_checklist] = get_page(checklist.session).json()["checklists"]

    assert card_checklist["items"] == [
        {"id": str(first.id), "text": "First", "done": False, "order": 1},
        {"id": str(second.id), "text": "Second", "done": True, "order": 2},
    ]


def create_task_from_message(session):
    """Returns the source message, and the task's response body."""
    source = MessageFactory(session=session)
    body = {"title": "Deck", "sourceMessageId": source.id}
    return source, create_client(session.owner).post(f"/sessions/{session.id}/tasks", body).json()


@pytest.mark.parametrize("event_count", [0, 1])
def test_page_includes_the_task_created_from_its_message(event_count):
    session = SessionFactory()
    EventFactory.create_batch(event_count, session=session)
    source, _ = create_task_from_message(session)

    page = get_page(session, beforeSequence=source.sequence + 1).json()

    assert (page["results"][0]["id"], len(page["tasks"])) == (str(source.id), 1)


@pytest.mark.parametrize(
    ("deleted_path", "expected_count"), [("/messages/{messageId}", 1), ("/tasks/{id}", 0)]
)
@pytest.mark.parametrize("event_count", [0, 1])
def test_page_omits_the_task_created_from_its_message_only_when_the_task_is_deleted(
    deleted_path, expected_count, event_count
):
    session = SessionFactory()
    EventFactory.create_batch(event_count, session=session)
    source, task = create_task_from_message(session)
    create_client(session.owner).delete(deleted_path.format(**task))

    page = get_page(session, beforeSequence=source.sequence + 1).json()

    assert (page["results"][0]["id"], len(page["tasks"])) == (str(source.id), expected_count)
