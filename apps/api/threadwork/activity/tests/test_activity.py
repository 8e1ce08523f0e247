import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    EventFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.activity.models import ActivityEntry
from threadwork.activity.recording import TRACKED_FIELDS
from threadwork.events.serializers import EventFieldsSerializer
from threadwork.files.tests.helpers import post_upload
from threadwork.sessions.models import Grant
from threadwork.tasks.serializers import TaskFieldsSerializer

pytestmark = pytest.mark.django_db


def get_path(item):
    return f"/{item.item_kind}s/{item.id}"


def patch_item(user, item, body):
    return create_client(user).patch(get_path(item), body)


def list_entries(item):
    return create_client(item.session.owner).get(f"{get_path(item)}/activity").json()["results"]


def list_changes(item):
    """(field, before, after), oldest first."""
    entries = [entry for entry in reversed(list_entries(item)) if entry["action"] == "changed"]
    return [(entry["field"], entry["before"], entry["after"]) for entry in entries]


@pytest.mark.parametrize("factory", [TaskFactory, EventFactory])
def test_entries_name_their_actor_newest_first(factory):
    item = factory()
    editor = create_participant(item.session)

    patch_item(editor, item, {"title": "Renamed"})

    assert [(entry["action"], entry["actorId"]) for entry in list_entries(item)] == [
        ("changed", str(editor.id)),
        ("created", str(item.creator_id)),
    ]


@pytest.mark.parametrize(
    ("kind", "serializer", "untracked_columns"),
    [("task", TaskFieldsSerializer, {"board_order"}), ("event", EventFieldsSerializer, set())],
)
def test_every_writable_field_is_tracked(kind, serializer, untracked_columns):
    tracked_columns = {column for columns in TRACKED_FIELDS[kind].values() for column in columns}

    writable_columns = {field.source for field in serializer().fields.values()}

    assert writable_columns - tracked_columns == untracked_columns


def test_save_records_each_changed_field_and_no_other():
    task = TaskFactory(title="Old")

    patch_item(task.creator, task, {"title": "New", "priority": "medium", "status": "wip"})

    assert list_changes(task) == [
        ("title", {"title": "Old"}, {"title": "New"}),
        ("status", {"status": "created"}, {"status": "wip"}),
    ]


def test_schedule_is_one_entry():
    task = TaskFactory()

    patch_item(task.creator, task, {"dueAt": "2027-07-09T00:00:00Z", "dueAllDay": True})

    before = {"dueAt": None, "dueAllDay": False}
    after = {"dueAt": "2027-07-09T00:00:00.000Z", "dueAllDay": True}
    assert list_changes(task) == [("schedule", before, after)]


def test_refused_change_records_nothing():
    task = TaskFactory(needs_approval=True)

    response = patch_item(task.creator, task, {"title": "New", "status": "completed"})

    assert (response.status_code, list_changes(task)) == (422, [])


def test_deleted_section_keeps_its_name_in_the_entry():
    section = SectionFactory(name="Press")
    task = TaskFactory(session=section.session, section=section)

    create_client(task.creator).delete(f"/sections/{section.id}")

    before = {"sectionId": str(section.id), "sectionName": "Press"}
    assert list_changes(task) == [("section", before, {"sectionId": None, "sectionName": None})]


def test_bulk_unassignment_takes_a_constant_number_of_statements():
    def revoke_assignee(task_count):
        session = SessionFactory()
        assignee = create_participant(session)
        TaskFactory.create_batch(task_count, session=session, assignee=assignee)
        return create_client(session.owner).delete(f"/grants/{Grant.objects.get(user=assignee).id}")

    small_response, large_response = revoke_assignee(1), revoke_assignee(5)

    assert ActivityEntry.objects.filter(field="assignee", after__assigneeId=None).count() == 6
    assert_constant_statement_count(small_response.statements, large_response.statements)


def test_unassignment_of_a_deleted_user_is_not_attributed_to_the_owner():
    session = SessionFactory()
    assignee = create_participant(session)
    task = TaskFactory(session=session, assignee=assignee)

    create_client(assignee).delete("/me")

    entry = list_entries(task)[0]
    assert (entry["field"], entry["actorId"]) == ("assignee", None)


def test_entries_of_a_deleted_user_stay_without_their_name():
    task = TaskFactory()
    editor = create_participant(task.session, display_name="Olga")
    patch_item(editor, task, {"assigneeId": str(editor.id)})

    create_client(editor).delete("/me")

    entries = list_entries(task)
    assert entries[1]["actorId"] == str(editor.id)
    assert "Olga" not in str(entries)


def test_rejection_records_its_reason():
    session = SessionFactory()
    task = TaskFactory(
        session=session,
        status="pending",
        needs_approval=True,
        approval="requested",
        approver=session.owner,
    )
    body = {"approval": "rejected", "reason": "Too costly"}

    create_client(session.owner).post(f"/tasks/{task.id}/approval", body)

    assert list_changes(task)[-1] == (
        "approval",
        {"approval": "requested", "approvalReason": ""},
        {"approval": "rejected", "approvalReason": "Too costly"},
    )


def test_conflict_names_who_last_changed_that_field():
    event = EventFactory()
    editor = create_participant(event.session)
    patch_item(editor, event, {"notes": "Theirs"})
    [entry, _] = list_entries(event)
    patch_item(event.creator, event, {"title": "Renamed"})

    response = patch_item(event.creator, event, {"notes": "Mine", "previous": {"notes": ""}})

    [conflict] = response.json()["conflicts"]
    assert (conflict["changedById"], conflict["changedAt"]) == (str(editor.id), entry["createdAt"])


def test_indirect_changes_to_a_trashed_task_are_listed_after_its_restore():
    section = SectionFactory()
    task = TaskFactory(
        session=section.session, section=section, needs_approval=True, approval="approved"
    )
    client = create_client(task.creator)
    client.delete(get_path(task))
    client.delete(get_path(section))
    post_upload(task.session, replyToId=task.message_id)

    client.post(f"/trash/{task.id}/restore")

    assert [field for field, _, _ in list_changes(task)] == ["section", "approval"]
