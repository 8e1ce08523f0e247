from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import ChecklistFactory, ChecklistItemFactory, create_participant
from threadwork.checklists.services import set_item_done
from threadwork.sessions.models import Level, Session

pytestmark = pytest.mark.django_db


def patch_item(item, user=None, *, done=True):
    return create_client(user or item.checklist.creator).patch(
        f"/checklists/{item.checklist_id}/items/{item.id}", {"done": done}
    )


@pytest.mark.parametrize("done", [True, False])
def test_toggle_sets_done(done):
    item = ChecklistItemFactory(done=not done)

    checklist = patch_item(item, done=done).json()

    assert checklist["items"][0]["done"] is done


@pytest.mark.parametrize("done", [True, False])
def test_toggle_publishes_the_checklist(events, done):
    item = ChecklistItemFactory(done=not done)

    checklist = patch_item(item, done=done).json()

    assert events.list_payloads(item.checklist.creator, "checklist:update") == [checklist]


def test_unchanged_done_state_publishes_no_event(events):
    item = ChecklistItemFactory(done=True)

    response = patch_item(item)

    assert (response.status_code, events.list_names(item.checklist.creator)) == (200, [])


@pytest.mark.parametrize(("level", "expected_status"), [(Level.READ, 403), (Level.COMMENT, 200)])
def test_toggle_requires_comment_level(level, expected_status):
    item = ChecklistItemFactory()

    response = patch_item(item, create_participant(item.checklist.session, level))

    assert response.status_code == expected_status


def test_archived_session_rejects_a_toggle():
    item = ChecklistItemFactory()
    Session.objects.update(archived=True)

    assert patch_item(item).json()["code"] == "archived"


def test_item_of_another_checklist_is_not_found():
    checklist, other_item = ChecklistFactory(), ChecklistItemFactory()

    response = create_client(checklist.creator).patch(
        f"/checklists/{checklist.id}/items/{other_item.id}", {"done": True}
    )

    assert response.status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_toggles_of_different_items_are_both_saved():
    checklist = ChecklistFactory()
    first_item, second_item = ChecklistItemFactory.create_batch(2, checklist=checklist)
    commenter = create_participant(checklist.session, Level.COMMENT)
    mark_item_done = partial(set_item_done, checklist_id=checklist.id, done=True)

    results = run_concurrently(
        partial(mark_item_done, user=checklist.creator, item_id=first_item.id),
        partial(mark_item_done, user=commenter, item_id=second_item.id),
    )

    latest = max(results, key=lambda result: result.revision)
    assert [item.done for item in latest.ordered_items] == [True, True]
    assert [item.done for item in checklist.items.all()] == [True, True]
