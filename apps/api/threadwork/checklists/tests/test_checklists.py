import json
from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    SessionFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.checklists.models import ChecklistItem
from threadwork.checklists.tests.helpers import list_texts
from threadwork.core import limits
from threadwork.sessions.models import Level, SessionType

pytestmark = pytest.mark.django_db


def post_checklist(session, user=None, **fields):
    return create_client(user or session.owner).post(
        f"/sessions/{session.id}/checklists", {"title": "Launch day", **fields}
    )


def patch_checklist(checklist, user=None, **fields):
    return create_client(user or checklist.creator).patch(f"/checklists/{checklist.id}", fields)


def create_items(checklist, *texts):
    return [str(ChecklistItemFactory(checklist=checklist, text=text).id) for text in texts]


@pytest.mark.parametrize("session_type", SessionType.values)
def test_creating_a_checklist_posts_its_card(events, session_type):
    session = SessionFactory(type=session_type)

    checklist = post_checklist(session, items=[{"text": "A"}]).json()

    [card] = events.list_payloads(session.owner, "message:new")
    assert (card["kind"], card["refId"]) == ("checklist_card", checklist["id"])


@pytest.mark.parametrize("session_type", SessionType.values)
def test_created_checklist_is_published(events, session_type):
    session = SessionFactory(type=session_type)

    checklist = post_checklist(session, items=[{"text": "A"}]).json()

    assert events.list_payloads(session.owner, "checklist:update") == [checklist]


def test_created_checklist_keeps_the_order_of_its_items():
    session = SessionFactory()
    created = post_checklist(session, items=[{"text": "B", "done": True}, {"text": "A"}]).json()

    fetched = create_client(session.owner).get(f"/checklists/{created['id']}").json()

    assert [(item["text"], item["done"]) for item in fetched["items"]] == [
        ("B", True),
        ("A", False),
    ]


def test_duplicate_create_is_idempotent():
    session = SessionFactory()
    fields = {"id": str(uuid4()), "items": [{"text": "A"}]}
    first = post_checklist(session, **fields).json()

    second = post_checklist(session, **fields).json()

    assert (second, Message.objects.count()) == (first, 1)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"items": [{"text": ""}]}, "items"),
        ({"items": [{"text": "x" * (limits.CHECKLIST_ITEM_TEXT + 1)}]}, "items"),
        ({"items": [{"text": "A"}] * (limits.CHECKLIST_ITEMS + 1)}, "items"),
    ],
)
def test_invalid_checklist_is_rejected_on_its_field(fields, expected_field):
    response = post_checklist(SessionFactory(), **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_update_applies_combined_item_changes():
    checklist = ChecklistFactory()
    first_id, second_id, third_id = create_items(checklist, "A", "B", "C")
    new_id = str(uuid4())

    response = patch_checklist(
        checklist,
        items=[{"id": first_id, "text": "A2"}, {"id": new_id, "text": "D"}],
        deletedItemIds=[second_id],
        itemOrder=[third_id, new_id, first_id],
    )

    assert list_texts(response) == ["C", "D", "A2"]
    assert [item.text for item in checklist.items.all()] == ["C", "D", "A2"]


def test_editing_an_item_keeps_its_done_state():
    item = ChecklistItemFactory(done=True)

    response = patch_checklist(item.checklist, items=[{"id": str(item.id), "text": "Edited"}])

    assert response.json()["items"][0]["done"] is True


def test_reordering_keeps_a_concurrently_added_item():
    checklist = ChecklistFactory()
    first_id, second_id = create_items(checklist, "A", "B")
    patch_checklist(checklist, create_participant(checklist.session), items=[{"text": "C"}])

    response = patch_checklist(checklist, itemOrder=[second_id, first_id])

    assert list_texts(response) == ["B", "A", "C"]


def test_duplicate_update_adds_its_item_once():
    checklist = ChecklistFactory()
    items = [{"id": str(uuid4()), "text": "A"}]
    patch_checklist(checklist, items=items)

    assert list_texts(patch_checklist(checklist, items=items)) == ["A"]


def test_editing_a_deleted_item_does_not_restore_it():
    item = ChecklistItemFactory()
    patch_checklist(item.checklist, deletedItemIds=[item.id])

    response = patch_checklist(item.checklist, items=[{"id": item.id, "text": "Edited"}])

    assert list_texts(response) == []


def test_item_limit_counts_stored_items():
    checklist = ChecklistItemFactory().checklist

    response = patch_checklist(checklist, items=[{"text": "A"}] * limits.CHECKLIST_ITEMS)

    assert response.json()["fieldErrors"] == {"items": ["A checklist holds at most 200 items."]}


def test_item_of_another_checklist_is_not_overwritten():
    other_item = ChecklistItemFactory(text="Original")

    response = patch_checklist(ChecklistFactory(), items=[{"id": str(other_item.id), "text": "A"}])

    assert (response.status_code, ChecklistItem.objects.get().text) == (422, "Original")


def test_item_of_another_checklist_is_not_deleted():
    other_item = ChecklistItemFactory()

    patch_checklist(ChecklistFactory(), deletedItemIds=[str(other_item.id)])

    assert ChecklistItem.objects.get() == other_item


def test_deleting_a_checklist_deletes_its_items():
    checklist = ChecklistItemFactory().checklist

    create_client(checklist.creator).delete(f"/checklists/{checklist.id}")

    assert ChecklistItem.objects.count() == 0


def test_deleting_a_checklist_detaches_its_card():
    checklist = ChecklistFactory()

    create_client(checklist.creator).delete(f"/checklists/{checklist.id}")

    assert Message.objects.get().ref_id is None


@pytest.mark.parametrize(("level", "expected_status"), [(Level.COMMENT, 403), (Level.EDIT, 201)])
def test_create_requires_edit_level(level, expected_status):
    session = SessionFactory()
    user = create_participant(session, level)

    assert post_checklist(session, user).status_code == expected_status


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(("level", "expected_status"), [(Level.COMMENT, 403), (Level.EDIT, 200)])
def test_update_and_delete_require_edit_level(method, level, expected_status):
    checklist = ChecklistFactory()
    client = create_client(create_participant(checklist.session, level))

    response = getattr(client, method)(f"/checklists/{checklist.id}", {"title": "Renamed"})

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/checklists/{0.id}", "/sessions/{0.session_id}/checklists"])
def test_reads_by_a_user_without_access_are_not_found(path):
    response = create_client(UserFactory()).get(path.format(ChecklistFactory()))

    assert response.status_code == 404


def test_statement_count_does_not_grow_with_the_checklists():
    session = ChecklistItemFactory().checklist.session
    client, path = create_client(session.owner), f"/sessions/{session.id}/checklists"
    small = client.get(path)
    ChecklistItemFactory.create_batch(5, checklist__session=session)

    large = client.get(path)

    assert len(large.json()["results"]) == 6
    assert_constant_statement_count(small.statements, large.statements)


def test_event_with_items_can_be_encoded_for_a_socket(events):
    session = SessionFactory()
    body = {"title": "Packing", "items": [{"text": "Tent"}]}

    response = create_client(session.owner).post(f"/sessions/{session.id}/checklists", body)

    [payload] = events.list_payloads(session.owner, "checklist:update")
    assert json.loads(json.dumps(payload)) == response.json()
