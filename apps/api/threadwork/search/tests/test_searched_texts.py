from datetime import timedelta
from uuid import uuid4

import pytest
from django.apps import apps

from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    EventFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.accounts.user_deletion import delete_user
from threadwork.chat.models import Message
from threadwork.checklists.models import ChecklistItem
from threadwork.core.text import build_search_text
from threadwork.search.models import NameChange
from threadwork.search.name_changes import finish_name_changes

pytestmark = pytest.mark.django_db


def find_ids(session, text, kind):
    results = create_client(session.owner).get("/search", {"q": text}).json()
    return [hit["id"] for hit in results[kind]["results"]]


def create_mention(body="Thanks **{}** for the plan"):
    session = SessionFactory()
    user = create_participant(session)
    user.display_name = "Zoë Adler"
    user.save()
    return user, MessageFactory(
        session=session, body=body.format(f"<@{user.id}>"), mentions=[user.id]
    )


def create_series():
    return EventFactory(
        title="Standup", recurrence={"rule": "FREQ=DAILY", "timeZone": "UTC"}, all_day=False
    )


def edit_first_occurrence(series, fields):
    path = f"/events/{series.id}?scope=this&occurrenceDate={series.start_at.date()}"
    response = create_client(series.session.owner).patch(path, fields)
    assert response.status_code == 200
    return response.json()["id"]


def test_task_matches_words_of_its_title_and_description():
    task = TaskFactory(title="Sign the contract", description="The venue is in Lisbon")

    assert find_ids(task.session, "lisbon contract", "tasks") == [str(task.id)]


def test_phrase_does_not_span_the_title_and_the_description():
    task = TaskFactory(title="Book the venue", description="Contract follows")

    assert find_ids(task.session, '"venue contract"', "tasks") == []


def test_event_matches_words_of_its_title_location_and_notes():
    event = EventFactory(title="Offsite", location="Lisbon", notes="Bring the contract")

    assert find_ids(event.session, "contract lisbon offsite", "events") == [str(event.id)]


def test_occurrence_with_the_text_of_its_series_is_not_a_second_hit():
    series = create_series()
    edit_first_occurrence(series, {"reminderMinutes": 5})

    assert find_ids(series.session, "standup", "events") == [str(series.id)]


def test_occurrence_matches_its_own_notes():
    series = create_series()
    occurrence_id = edit_first_occurrence(series, {"notes": "Demo day"})

    assert find_ids(series.session, "demo", "events") == [occurrence_id]


def test_checklist_matches_words_of_its_title_and_several_items():
    checklist = ChecklistFactory(title="Packing")
    ChecklistItem.objects.bulk_create(
        ChecklistItem(checklist=checklist, text=text) for text in ("Passport", "Charger")
    )

    found_ids = find_ids(checklist.session, "charger pack passport", "checklists")

    assert found_ids == [str(checklist.id)]


@pytest.mark.parametrize("text", ["passport visa", '"passport charger"', '"packing passport"'])
def test_checklist_needs_every_word_and_each_phrase_within_one_text(text):
    checklist = ChecklistFactory(title="Packing")
    ChecklistItem.objects.bulk_create(
        ChecklistItem(checklist=checklist, text=text) for text in ("Passport", "Charger")
    )
    ChecklistItem.objects.create(checklist=ChecklistFactory(session=checklist.session), text="Visa")

    assert find_ids(checklist.session, text, "checklists") == []


def test_edited_checklist_item_is_found_by_its_new_text_only():
    checklist = ChecklistFactory()
    item = ChecklistItem.objects.create(checklist=checklist, text="Passport")

    create_client(checklist.session.owner).patch(
        f"/checklists/{checklist.id}", {"items": [{"id": item.id, "text": "Charger"}]}
    )

    counts = [len(find_ids(checklist.session, text, "checklists")) for text in ("passp", "charger")]
    assert counts == [0, 1]


@pytest.mark.parametrize(
    ("text", "expected_count"), [("caterer", 1), ("offsite caterer", 1), ("offsite", 0)]
)
def test_subtasks_match_only_if_a_subtask_has_a_word(text, expected_count):
    task = TaskFactory(title="Plan the offsite")
    create_client(task.session.owner).patch(
        f"/tasks/{task.id}/subtasks", {"items": [{"id": uuid4(), "text": "Call the caterer"}]}
    )

    assert len(find_ids(task.session, text, "checklists")) == expected_count


@pytest.mark.parametrize("text", ["final invoice", '"the final invoice"'])
def test_message_matches_without_its_formatting_marks(text):
    message = MessageFactory(body="the **final** invoice")

    assert find_ids(message.session, text, "messages") == [str(message.id)]


@pytest.mark.parametrize("text", ["zoe", "@Zoë", "plan adler", '"thanks @zoe adler for"'])
def test_message_matches_a_mentioned_name(text):
    _, message = create_mention()

    assert find_ids(message.session, text, "messages") == [str(message.id)]


def test_token_outside_the_mentions_does_not_reveal_a_name():
    stranger = UserFactory(display_name="Zoë Adler")
    message = MessageFactory(body=f"Hello <@{stranger.id}>")

    assert find_ids(message.session, "adler", "messages") == []


def test_renamed_user_is_found_by_the_new_name_only():
    user, message = create_mention()

    create_client(user).patch("/me", {"displayName": "Zoë Brandt"})

    counts = [len(find_ids(message.session, text, "messages")) for text in ("adler", "brandt")]
    assert counts == [0, 1]


def test_name_of_a_deleted_user_is_erased_from_the_search_text(django_capture_on_commit_callbacks):
    user, message = create_mention()

    with django_capture_on_commit_callbacks(execute=True):
        delete_user(user=user)

    message.refresh_from_db()
    assert message.search_text == "thanks @deleted user for the plan"


def test_final_pass_reindexes_a_message_that_was_written_during_the_rename(time_machine):
    user, message = create_mention()
    create_client(user).patch("/me", {"displayName": "Zoë Brandt"})
    Message.objects.update(search_text=message.search_text)
    time_machine.move_to(NameChange.objects.get().changed_at + timedelta(minutes=2))

    finish_name_changes()

    assert Message.objects.get().search_text == "thanks @zoe brandt for the plan"
    assert not NameChange.objects.exists()


@pytest.mark.parametrize("operation_id", WRITES)
def test_write_leaves_no_outdated_search_text(operation_id):
    scenario = create_scenario()

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    models = [model for model in apps.get_models() if hasattr(model, "searchable_texts")]
    rows = [row for model in models for row in model._base_manager.all()]
    assert [row for row in rows if row.search_text != build_search_text(row.searchable_texts)] == []
