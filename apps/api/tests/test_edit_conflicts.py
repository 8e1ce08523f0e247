"""`previous` and 409 `edit_conflict`, for every text field and schedule."""

from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    EventFactory,
    FileItemFactory,
    FolderFactory,
    LabelFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    create_participant,
)
from tests.scenario import roll_back_changes

pytestmark = pytest.mark.django_db

FACTORIES = {
    "tasks": TaskFactory,
    "events": EventFactory,
    "checklists": ChecklistFactory,
    "sessions": SessionFactory,
    "sections": SectionFactory,
    "folders": FolderFactory,
    "files": FileItemFactory,
    "labels": LabelFactory,
    "teams": TeamFactory,
}
SESSION_TEXT_FIELDS = [
    ("tasks", "title"),
    ("tasks", "description"),
    ("events", "title"),
    ("events", "notes"),
    ("checklists", "title"),
    ("sessions", "name"),
    ("sessions", "description"),
    ("sections", "name"),
    ("folders", "name"),
    ("files", "name"),
]
for_each_text_field = pytest.mark.parametrize(
    ("resource", "field"), [*SESSION_TEXT_FIELDS, ("labels", "name"), ("teams", "name")]
)


def create_row(resource, **fields):
    """Returns the row, and a function that patches it as the session's or account's owner."""
    if resource in ("labels", "teams"):
        fields["account"] = SessionFactory().account
    row = FACTORIES[resource](**fields)
    client = create_client((fields.get("account") or getattr(row, "session", row)).owner)
    return row, lambda body: client.patch(f"/{resource}/{row.id}", body)


def list_stored_values(response):
    return [(conflict["field"], conflict["stored"]) for conflict in response.json()["conflicts"]]


@for_each_text_field
def test_edit_of_an_outdated_value_is_refused_with_the_stored_one(resource, field):
    row, patch = create_row(resource, **{field: "Theirs"})

    response = patch({field: "Mine", "previous": {field: "Old"}})

    row.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert list_stored_values(response) == [(field, {field: "Theirs"})]
    assert getattr(row, field) == "Theirs"


@for_each_text_field
def test_edit_of_the_current_value_is_stored(resource, field):
    _, patch = create_row(resource, **{field: "Old"})

    assert patch({field: "Mine", "previous": {field: "Old"}}).json()[field] == "Mine"


@for_each_text_field
def test_retry_of_a_stored_edit_succeeds(resource, field):
    _, patch = create_row(resource, **{field: "Old"})
    body = {field: " Mine\nnow ", "previous": {field: "Old"}}
    patch(body)

    assert patch(body).status_code == 200


@for_each_text_field
def test_surrounding_whitespace_is_no_conflict(resource, field):
    _, patch = create_row(resource, **{field: " Old"})

    assert patch({field: "Mine", "previous": {field: "Old \n"}}).status_code == 200


def test_previous_of_a_field_that_is_not_sent_is_ignored():
    _, patch = create_row("tasks", description="Theirs")

    assert patch({"title": "Mine", "previous": {"description": ""}}).status_code == 200


def test_conflict_stores_no_other_field():
    task, patch = create_row("tasks", title="Theirs")

    patch({"title": "Mine", "priority": "high", "previous": {"title": "Old"}})

    task.refresh_from_db()
    assert task.priority == "medium"


def test_every_conflict_is_reported():
    _, patch = create_row("tasks", title="Theirs", description="Their text")

    response = patch(
        {"title": "Mine", "description": "My text", "previous": {"title": "Old", "description": ""}}
    )

    assert [field for field, _ in list_stored_values(response)] == ["title", "description"]


def test_new_end_conflicts_with_a_concurrent_change_of_the_start():
    _, patch = create_row("events", start_at=datetime(2027, 3, 12, 9, tzinfo=UTC))
    previous = {"startAt": "2027-03-12T09:00:00Z", "endAt": "2027-03-12T10:00:00Z", "allDay": False}
    patch({"startAt": "2027-03-10T09:00:00Z"})

    response = patch({"endAt": "2027-03-12T11:00:00Z", "previous": previous})

    stored = {"startAt": "2027-03-10T09:00:00.000Z", "endAt": "2027-03-12T10:00:00.000Z"}
    assert list_stored_values(response) == [("schedule", {**stored, "allDay": False})]


def test_new_due_date_conflicts_with_its_concurrent_removal():
    _, patch = create_row("tasks")
    previous = {"dueAt": "2027-03-12T00:00:00Z", "dueAllDay": True}

    response = patch({"dueAt": "2027-03-13T00:00:00Z", "dueAllDay": True, "previous": previous})

    assert list_stored_values(response) == [("schedule", {"dueAt": None, "dueAllDay": False})]


def test_retry_of_a_removed_due_date_succeeds():
    _, patch = create_row("tasks", due_at=datetime(2027, 3, 12, tzinfo=UTC), due_all_day=True)
    body = {"dueAt": None, "previous": {"dueAt": "2027-03-12T00:00:00Z", "dueAllDay": True}}
    patch(body)

    assert patch(body).status_code == 200


@pytest.mark.parametrize("previous", ["2027-03-12T09:00:00.123Z", "2027-03-12T11:00:00.123+02:00"])
def test_times_are_compared_as_instants_in_milliseconds(previous):
    _, patch = create_row("tasks", due_at=datetime(2027, 3, 12, 9, 0, 0, 123456, tzinfo=UTC))

    assert patch({"dueAt": None, "previous": {"dueAt": previous}}).status_code == 200


@settings(max_examples=20)
@given(st.lists(st.tuples(st.sampled_from(["Ann", "Ben"]), st.text("ab ", max_size=3)), max_size=6))
def test_save_overwrites_only_text_that_its_editor_saw(saves):
    with roll_back_changes():
        task, patch = create_row("tasks")
        seen_texts = {"Ann": "", "Ben": ""}
        for editor, text in saves:
            stored_text = task.description

            response = patch({"description": text, "previous": {"description": seen_texts[editor]}})

            task.refresh_from_db()
            if stored_text in (seen_texts[editor], text.strip()):
                assert (response.status_code, task.description) == (200, text.strip())
            else:
                assert list_stored_values(response) == [
                    ("description", {"description": stored_text})
                ]
                assert task.description == stored_text
            seen_texts[editor] = task.description


def get_editor_id(response):
    [conflict] = response.json()["conflicts"]
    return conflict["changedById"]


@pytest.mark.parametrize(("resource", "field"), SESSION_TEXT_FIELDS)
def test_conflict_names_who_changed_the_text(resource, field):
    row, patch = create_row(resource, **{field: "Old"})
    patch({field: "Theirs"})

    response = patch({field: "Mine", "previous": {field: "Old"}})

    assert get_editor_id(response) == str(getattr(row, "session", row).owner_id)


@pytest.mark.parametrize("is_deleted", [False, True])
def test_conflict_names_who_changed_or_deleted_a_checklist_item(is_deleted):
    checklist, patch = create_row("checklists")
    item_id = str(ChecklistItemFactory(checklist=checklist, text="Old").id)
    editor = create_participant(checklist.session)
    edit = {"items": [{"id": item_id, "text": "Theirs"}]}
    body = {"deletedItemIds": [item_id]} if is_deleted else edit
    create_client(editor).patch(f"/checklists/{checklist.id}", body)

    response = patch({"items": [{"id": item_id, "text": "Mine", "previous": {"text": "Old"}}]})

    assert get_editor_id(response) == str(editor.id)


def test_saving_an_unchanged_text_does_not_make_its_sender_the_editor():
    checklist, patch = create_row("checklists", title="Old")
    patch({"title": "Theirs"})
    sender = create_client(create_participant(checklist.session))
    sender.patch(f"/checklists/{checklist.id}", {"title": "Theirs"})

    response = patch({"title": "Mine", "previous": {"title": "Old"}})

    assert get_editor_id(response) == str(checklist.session.owner_id)


@pytest.mark.parametrize("scope", ["this", "following"])
def test_conflict_names_who_changed_the_series_that_an_event_was_copied_from(scope):
    series, patch = create_row(
        "events",
        title="Old",
        start_at=datetime(2027, 3, 1, 9, tzinfo=UTC),
        end_at=datetime(2027, 3, 1, 10, tzinfo=UTC),
    )
    patch({"title": "Theirs", "recurrence": {"rule": "FREQ=DAILY", "timeZone": "UTC"}})
    client = create_client(create_participant(series.session))
    path = f"/events/{series.id}?scope={scope}&occurrenceDate=2027-03-05"
    client.patch(path, {"notes": "Bring slides"})

    response = client.patch(path, {"title": "Mine", "previous": {"title": "Old"}})

    assert get_editor_id(response) == str(series.session.owner_id)
