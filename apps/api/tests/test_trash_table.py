"""No read returns what is in the trash. A new GET operation requires a row here."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.apps import apps
from django.core import mail
from django.utils import timezone

from testing import factories
from testing.clients import create_client
from tests.openapi import OPERATIONS
from tests.scenario import create_scenario
from tests.valid_requests import send_valid_request
from threadwork.chat.models import Message
from threadwork.checklists.models import Checklist
from threadwork.events.models import Event
from threadwork.files.models import FileItem
from threadwork.notifications.jobs import email_unread_notifications
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.tasks.models import Task
from threadwork.tasks.reminders import create_due_reminders
from threadwork.trash.models import TrashableItem

pytestmark = pytest.mark.django_db

SESSION = ["session"]
CARDS = ["task", "event", "checklist", "file"]
ITEMS = [*CARDS, "folder"]

# The kinds whose id the response holds, or without which it is a 404.
READS = {
    # Sign-in, profile and accounts
    "getHealth": [],
    "getMe": [],
    "listSignIns": [],
    "downloadAvatar": [],
    "listUsers": [],
    "checkSync": SESSION,
    "listAccounts": [],
    "listMembers": [],
    "listTeams": [],
    "listLabels": [],
    # Sessions and sharing
    "listSessions": [*SESSION, "file"],
    "getSession": [*SESSION, "file"],
    "getChanges": [*SESSION, *ITEMS],
    "listPeople": SESSION,
    "listGrantTargets": SESSION,
    "listGrants": SESSION,
    "previewDeparture": SESSION,
    "previewMemberRemoval": [],
    "previewUserDeletion": SESSION,
    "getOwnAccessRequest": [],
    "listAccessRequests": SESSION,
    "listSessionAccessRequests": SESSION,
    "listAccountInvitations": [],
    "listSessionInvitations": SESSION,
    "listMyInvitations": [],
    "getInvitation": [],
    # Chat
    "listMessages": [*SESSION, *CARDS],
    "countUnread": SESSION,
    "listMentions": [*SESSION, "task"],
    "listPins": [*SESSION, *CARDS],
    "listReplies": [*SESSION, "task"],
    "getMessage": [*SESSION, "task"],
    # Items
    "listTasks": [*SESSION, "task"],
    "getTask": [*SESSION, "task"],
    "getFollowState": [*SESSION, "task"],
    "listTaskActivity": [*SESSION, "task"],
    "listDiscussion": [*SESSION, "task"],
    "listAttachments": [*SESSION, "task"],
    "listSubtasks": [*SESSION, "task"],
    "listEventActivity": [*SESSION, "event"],
    "listSections": SESSION,
    "getSection": SESSION,
    "listEvents": [*SESSION, "event"],
    "getEvent": [*SESSION, "event"],
    "getEventOccurrence": [*SESSION, "event"],
    "listChecklists": [*SESSION, "checklist"],
    "getChecklist": [*SESSION, "checklist"],
    "listFiles": [*SESSION, "file", "folder"],
    "listMedia": [*SESSION, "file", "folder"],
    "getFile": [*SESSION, "file", "folder"],
    "downloadFile": [*SESSION, "file"],
    "downloadThumbnail": [*SESSION, "file"],
    "listFolders": [*SESSION, "folder"],
    "getFolder": [*SESSION, "folder"],
    "getImport": SESSION,
    # Across sessions
    "search": [*SESSION, "task", "event", "checklist", "file", "folder"],
    "listMyTasks": [*SESSION, "task"],
    "listMyDueTasks": [*SESSION, "task"],
    "getOverview": SESSION,
    "listOverviewTasks": [*SESSION, "task"],
    "listMyEvents": [*SESSION, "event"],
    "listNotifications": [*SESSION, "task"],
    "listMyReminders": [],
    "getDevice": [],
    "getCalendarFeed": [],
    # The tests of `transfers` read the streams.
    "exportSession": SESSION,
    "exportMyData": [],
}
# The one read that exists to show the trash.
TRASH_READ = "listTrash"


def create_linked_scenario():
    """Extend the scenario so that each read returns every kind that it can."""
    scenario = create_scenario()
    session, ids = scenario.session, scenario.ids
    task = Task.objects.get(id=ids["taskId"])
    for model in (Task, Event, Checklist):
        model.objects.update(search_text=session.search_text)
    FileItem.objects.update(search_text=session.search_text, is_image=True, folder=ids["folderId"])
    Message.objects.update(pinned_at=timezone.now())
    Message.objects.filter(id=ids["messageId"]).update(
        reply_to=task.message, mentions=[session.owner_id]
    )
    Message.objects.filter(id=task.message_id).update(reply_to=ids["messageId"])
    session.last_sequence = FileItem.objects.get().message.sequence
    session.save(update_fields=["last_sequence"])
    create_assignment_notification(task)
    return scenario


def create_assignment_notification(task):
    Notification.objects.create(
        session=task.session,
        user=task.assignee,
        actor=task.creator,
        kind=NotificationKind.ASSIGNED,
        ref_kind=RefKind.TASK,
        ref_id=task.id,
    )


def is_returned(scenario, operation_id, kind):
    response = send_valid_request(create_client(scenario.users["owner"]), scenario, operation_id)
    if response.status_code == 404:
        return False
    # The response to a path inside the row need not repeat its id. Every item is in the session.
    parameter = "Id}" if kind == "session" else f"{{{kind}Id}}"
    if response.streaming or parameter in OPERATIONS[operation_id].path:
        return kind in READS[operation_id]
    # A tombstone names the id, so that clients can drop the item.
    body = {key: value for key, value in response.json().items() if key != "deletions"}
    return scenario.ids[f"{kind}Id"] in str(body)


def test_every_get_operation_has_a_row():
    get_operations = [name for name, operation in OPERATIONS.items() if operation.method == "GET"]

    assert sorted([*READS, TRASH_READ]) == sorted(get_operations)


@pytest.mark.parametrize("kind", [*SESSION, *ITEMS])
def test_no_read_returns_a_trashed_row(kind):
    scenario = create_linked_scenario()
    row_id = scenario.ids[f"{kind}Id"]
    expected_reads = [name for name, kinds in READS.items() if kind in kinds]
    assert [name for name in expected_reads if not is_returned(scenario, name, kind)] == []

    create_client(scenario.users["owner"]).delete(f"/{kind}s/{row_id}")

    assert [name for name in READS if is_returned(scenario, name, kind)] == []


def test_session_counts_no_trashed_task():
    task = factories.TaskFactory(status="completed")
    client = create_client(task.creator)
    client.delete(f"/tasks/{task.id}")

    session = client.get(f"/sessions/{task.session_id}").json()

    assert (session["taskCount"], session["completedTaskCount"]) == (0, 0)


for_each_task_deletion = pytest.mark.parametrize(
    ("path", "count"),
    [
        ("/messages/{task.message_id}", 1),
        ("/tasks/{task.id}", 0),
        ("/sessions/{task.session_id}", 0),
    ],
    ids=["only_its_card", "task", "session"],
)


@for_each_task_deletion
def test_trashed_task_gets_no_reminder(path, count):
    session = factories.SessionFactory()
    due_at = datetime(2027, 3, 12, 9, tzinfo=UTC)
    task = factories.TaskFactory(session=session, assignee=session.owner, due_at=due_at)
    create_client(session.owner).delete(path.format(task=task))

    create_due_reminders(now=due_at - timedelta(minutes=30))

    assert Notification.objects.count() == count


@for_each_task_deletion
def test_trashed_task_is_in_no_email(path, count):
    session = factories.SessionFactory()
    task = factories.TaskFactory(session=session, assignee=factories.create_participant(session))
    create_assignment_notification(task)
    create_client(session.owner).delete(path.format(task=task))

    with time_machine.travel(timezone.now() + timedelta(minutes=11)):
        email_unread_notifications()

    assert len(mail.outbox) == count


def test_no_join_leads_from_an_unfiltered_model_to_a_trashable_one():
    unfiltered_joins = [
        f"{model.__name__}.{field.name}"
        for model in apps.get_models()
        for field in model._meta.get_fields()
        if field.is_relation
        and issubclass(field.related_model, TrashableItem)
        and not model._default_manager.all().query.has_filters()
    ]

    assert unfiltered_joins == []
