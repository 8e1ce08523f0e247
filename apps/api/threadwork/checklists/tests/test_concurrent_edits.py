from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import ChecklistFactory, ChecklistItemFactory
from threadwork.checklists.tests.helpers import list_texts

pytestmark = pytest.mark.django_db


def create_checklist(*texts):
    """Returns a function that patches the checklist, and the item ids by text."""
    checklist = ChecklistFactory()
    ids = {text: str(ChecklistItemFactory(checklist=checklist, text=text).id) for text in texts}
    client = create_client(checklist.session.owner)
    return lambda body: client.patch(f"/checklists/{checklist.id}", body), ids


def list_conflicts(response):
    return [(conflict["itemId"], conflict["stored"]) for conflict in response.json()["conflicts"]]


def test_edit_of_a_rewritten_item_is_a_conflict():
    patch, ids = create_checklist("A")
    patch({"items": [{"id": ids["A"], "text": "Theirs"}]})

    response = patch({"items": [{"id": ids["A"], "text": "Mine", "previous": {"text": "A"}}]})

    assert list_conflicts(response) == [(ids["A"], {"text": "Theirs"})]


def test_edit_of_a_deleted_item_is_a_conflict_without_a_stored_value():
    patch, ids = create_checklist("A")
    patch({"deletedItemIds": [ids["A"]]})

    response = patch({"items": [{"id": ids["A"], "text": "Mine", "previous": {"text": "A"}}]})

    assert list_conflicts(response) == [(ids["A"], None)]


def test_deletion_of_a_rewritten_item_is_a_conflict():
    patch, ids = create_checklist("A")
    patch({"items": [{"id": ids["A"], "text": "Theirs"}]})
    previous = {"deletedItems": [{"id": ids["A"], "text": "A"}]}

    response = patch({"deletedItemIds": [ids["A"]], "previous": previous})

    assert list_conflicts(response) == [(ids["A"], {"text": "Theirs"})]


def test_edits_of_different_items_both_hold():
    patch, ids = create_checklist("A", "B")
    patch({"items": [{"id": ids["A"], "text": "Theirs", "previous": {"text": "A"}}]})

    response = patch({"items": [{"id": ids["B"], "text": "Mine", "previous": {"text": "B"}}]})

    assert list_texts(response) == ["Theirs", "Mine"]


def test_retry_of_a_stored_diff_succeeds():
    patch, ids = create_checklist("A", "B")
    new_id = str(uuid4())
    body = {
        "items": [
            {"id": ids["A"], "text": "Edited", "previous": {"text": "A"}},
            {"id": new_id, "text": "New", "previous": {"text": ""}},
        ],
        "itemMoves": [{"id": new_id, "afterId": None}],
        "deletedItemIds": [ids["B"]],
        "previous": {"deletedItems": [{"id": ids["B"], "text": "B"}]},
    }
    patch(body)

    assert list_texts(patch(body)) == ["New", "Edited"]


def test_insertion_keeps_a_concurrent_reordering():
    patch, ids = create_checklist("A", "B", "C")
    new_id = str(uuid4())
    patch({"itemMoves": [{"id": ids["C"], "afterId": None}]})

    response = patch(
        {
            "items": [{"id": new_id, "text": "New"}],
            "itemMoves": [{"id": new_id, "afterId": ids["A"]}],
        }
    )

    assert list_texts(response) == ["C", "A", "New", "B"]


@pytest.mark.parametrize(("moved", "anchor"), [("A", "Deleted"), ("Deleted", "A"), ("A", "A")])
def test_move_without_two_existing_items_is_ignored(moved, anchor):
    patch, ids = create_checklist("A", "Deleted", "B")
    patch({"deletedItemIds": [ids["Deleted"]]})

    response = patch({"itemMoves": [{"id": ids[moved], "afterId": ids[anchor]}]})

    assert list_texts(response) == ["A", "B"]
