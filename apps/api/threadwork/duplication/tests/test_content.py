import re
from itertools import takewhile

import pytest

from testing import factories
from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import SessionFactory, TaskFactory, create_participant
from threadwork.accounts.locks import lock_account
from threadwork.accounts.models import Account
from threadwork.core import limits
from threadwork.duplication import services
from threadwork.duplication.tests.helpers import list_copied, list_results, send_duplicate
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Level, Session, SessionLabel
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def add_subtasks(task, texts):
    items = [{"text": text, "done": True} for text in texts]
    create_client(task.creator).patch(f"/tasks/{task.id}/subtasks", {"items": items})


def add_every_kind(session):
    member = create_participant(session)
    section = factories.SectionFactory(session=session)
    add_subtasks(TaskFactory(session=session, section=section, assignee=member), ["A", "B"])
    factories.EventFactory(session=session, attendee_ids=[member.id])
    factories.ChecklistItemFactory(checklist=factories.ChecklistFactory(session=session))
    factories.FolderFactory(session=session)
    return member


def test_editor_owns_an_active_copy_beside_the_original():
    session = SessionFactory(description="Two days", status="done", archived=True)
    label = factories.LabelFactory(account=session.account)
    SessionLabel.objects.create(session=session, label=label)

    copy = send_duplicate(session, create_participant(session)).json()

    expected = {"name": "Summit 2028", "description": "Two days", "level": "owner"}
    assert copy.items() >= {**expected, "status": "active", "archived": False}.items()
    assert (copy["accountId"], len(copy["labels"])) == (str(session.account_id), 1)


def test_copy_of_an_outsider_is_in_their_account_without_labels():
    session, outsider = SessionFactory(), factories.UserFactory()
    factories.GrantFactory(session=session, user=outsider)
    label = factories.LabelFactory(account=session.account)
    SessionLabel.objects.create(session=session, label=label)

    copy = send_duplicate(session, outsider).json()

    assert (copy["accountId"], copy["labels"]) == (str(outsider.account_id), [])


def test_task_is_created_again_without_its_decision():
    session = SessionFactory()
    approval = {"needs_approval": True, "approver": session.owner, "approval": "approved"}
    TaskFactory(session=session, priority="high", status="completed", **approval)

    [task] = list_copied(session, "tasks")

    expected = {"status": "created", "approval": "none", "needsApproval": True, "priority": "high"}
    assert task.items() >= expected.items()


def test_tasks_have_the_order_of_the_board():
    session = SessionFactory()
    TaskFactory(session=session, title="Done", status="completed", board_order=1)
    TaskFactory(session=session, title="Second", board_order=2)
    TaskFactory(session=session, title="First", board_order=1)

    tasks = sorted(list_copied(session, "tasks"), key=lambda task: task["boardOrder"])

    assert [task["title"] for task in tasks] == ["First", "Second", "Done"]


def test_task_is_in_the_copy_of_its_section():
    section = factories.SectionFactory(name="Venue")
    session = TaskFactory(session=section.session, section=section).session

    [task] = list_copied(session, "tasks")

    [copy] = list_results(session.owner, f"/sessions/{task['sessionId']}/sections")
    assert (task["sectionId"], copy["name"]) == (copy["id"], "Venue")


def test_subtasks_are_unticked():
    original = TaskFactory()
    add_subtasks(original, ["Quote", "Sign"])

    [task] = list_copied(original.session, "tasks")

    [checklist] = list_results(original.creator, f"/tasks/{task['id']}/subtasks")
    items = [(item["text"], item["done"]) for item in checklist["items"]]
    assert items == [("Quote", False), ("Sign", False)]
    assert (task["subtaskCount"], task["doneSubtaskCount"]) == (2, 0)


def test_checklist_of_a_chat_session_is_unticked():
    original = factories.ChecklistFactory(session__type="chat")
    factories.ChecklistItemFactory(checklist=original, text="Badges", done=True)

    [checklist] = list_copied(original.session, "checklists")

    assert [(item["text"], item["done"]) for item in checklist["items"]] == [("Badges", False)]


def test_folders_keep_their_tree():
    parent = factories.FolderFactory(name="Print")
    factories.FolderFactory(session=parent.session, name="Badges", parent=parent)

    folders = {folder["name"]: folder for folder in list_copied(parent.session, "folders")}

    assert folders["Badges"]["parentId"] == folders["Print"]["id"] != str(parent.id)


def test_messages_files_and_trash_stay_behind():
    session = factories.MessageFactory().session
    factories.FileItemFactory(session=session)
    create_client(session.owner).delete(f"/tasks/{TaskFactory(session=session).id}")

    assert [message["kind"] for message in list_copied(session, "messages")] == ["system"]


def test_copied_task_has_no_card_until_its_first_comment():
    session = TaskFactory().session
    [task] = list_copied(session, "tasks")
    path = f"/sessions/{task['sessionId']}/messages"

    create_client(session.owner).post(path, {"body": "Which hall?", "replyToId": task["messageId"]})

    messages = sorted(list_results(session.owner, path), key=lambda message: message["sequence"])
    assert [message["kind"] for message in messages] == ["system", "task_card", "text"]


def test_people_stay_behind_by_default():
    session = SessionFactory()
    member = add_every_kind(session)
    TaskFactory(session=session, needs_approval=True, approver=member)

    path = f"/sessions/{send_duplicate(session).json()['id']}"

    resources = ("people", "tasks", "events")
    assert str(member.id) not in str(
        [list_results(session.owner, f"{path}/{r}") for r in resources]
    )


def test_people_keep_their_level_tasks_and_events_on_request():
    session = SessionFactory()
    member = create_participant(session, Level.COMMENT)
    TaskFactory(session=session, assignee=member, needs_approval=True, approver=member)
    factories.EventFactory(session=session, attendee_ids=[member.id])

    path = f"/sessions/{send_duplicate(session, includePeople=True).json()['id']}"

    [task], [event] = list_results(member, f"{path}/tasks"), list_results(member, f"{path}/events")
    assert create_client(member).get(path).json()["level"] == "comment"
    assert [task["assigneeId"], task["approverId"], *event["attendeeIds"]] == [str(member.id)] * 3


def test_keep_own_assignments_keeps_only_the_users_tasks():
    session = SessionFactory()
    TaskFactory(session=session, title="Mine", assignee=session.owner)
    TaskFactory(session=session, title="Theirs", assignee=create_participant(session))

    copies = list_copied(session, "tasks", keepOwnAssignments=True)

    assignee_ids = {copy["title"]: copy["assigneeId"] for copy in copies}
    assert assignee_ids == {"Mine": str(session.owner_id), "Theirs": None}


def test_keep_own_assignments_copies_no_grant():
    session = SessionFactory()
    session.grants.create(account=session.account, level=Level.EDIT)

    copy_id = send_duplicate(session, keepOwnAssignments=True).json()["id"]

    assert not Session.objects.get(id=copy_id).grants.exists()


def test_outsider_has_no_access_to_the_copy():
    session, outsider = SessionFactory(), factories.UserFactory()
    factories.GrantFactory(session=session, user=outsider)

    copy_id = send_duplicate(session, includePeople=True).json()["id"]

    assert create_client(outsider).get(f"/sessions/{copy_id}").status_code == 404


def test_owner_replaces_an_outsider_as_approver():
    session, outsider = SessionFactory(), factories.UserFactory()
    factories.GrantFactory(session=session, user=outsider)
    TaskFactory(session=session, assignee=outsider, needs_approval=True, approver=outsider)

    [copy] = list_copied(session, "tasks", includePeople=True)

    assert (copy["assigneeId"], copy["approverId"]) == (None, str(session.owner_id))


def test_assignee_who_has_no_access_stays_behind():
    task = TaskFactory(status="completed", assignee=factories.UserFactory())

    [copy] = list_copied(task.session, "tasks", includePeople=True)

    assert copy["assigneeId"] is None


def test_editor_cannot_bring_the_people():
    session = SessionFactory()

    response = send_duplicate(session, create_participant(session), includePeople=True)

    assert response.status_code == 403


def test_owner_outside_the_account_cannot_bring_the_people():
    session = SessionFactory()
    session.owner = factories.UserFactory()
    session.save()

    assert send_duplicate(session, includePeople=True).status_code == 403


def test_person_who_loses_access_during_the_copy_stays_behind(monkeypatch):
    session = SessionFactory()
    member = add_every_kind(session)

    def revoke_and_lock_account(*arguments):
        session.grants.all().delete()
        return lock_account(*arguments)

    monkeypatch.setattr(services, "lock_account", revoke_and_lock_account)

    path = f"/sessions/{send_duplicate(session, includePeople=True).json()['id']}"

    rows = [list_results(session.owner, f"{path}/{resource}") for resource in ("tasks", "events")]
    assert str(member.id) not in str(rows)


def test_chat_of_the_copy_does_not_name_the_original():
    session = SessionFactory(name="Acme onboarding")

    assert "Acme" not in str(list_copied(session, "messages"))


def test_each_person_gets_one_notification_and_one_group_of_cards():
    session = SessionFactory()
    member = add_every_kind(session)
    add_every_kind(session)
    Notification.objects.all().delete()

    copy_id = send_duplicate(session, includePeople=True).json()["id"]

    assert list(member.notifications.values_list("kind", flat=True)) == ["shared"]
    # The group of cards, and the line that names the original.
    assert create_client(member).get(f"/sessions/{copy_id}").json()["unreadCount"] == 2


def test_copy_syncs_from_its_first_revision():
    session = SessionFactory()
    add_every_kind(session)
    copy_id = send_duplicate(session).json()["id"]

    changes = (
        create_client(session.owner).get(f"/sessions/{copy_id}/changes?afterRevision=0").json()
    )

    kinds = ("sections", "folders", "tasks", "events", "checklists", "messages")
    assert [len(changes[kind]) for kind in kinds] == [1, 1, 1, 1, 2, 3]


def test_original_is_not_locked():
    session = TaskFactory().session

    statements = send_duplicate(session).statements

    locks = [sql for sql in statements if "FOR NO KEY UPDATE" in sql]
    assert locks
    assert not any(session.id.hex in sql.replace("-", "") for sql in locks)


def test_account_is_locked_only_after_the_content_is_written():
    session = SessionFactory()
    add_every_kind(session)

    statements = send_duplicate(session, includePeople=True).statements

    is_account_lock = re.compile(rf'FROM "{Account._meta.db_table}".*FOR NO KEY UPDATE').search
    unlocked = "".join(takewhile(lambda sql: not is_account_lock(sql), statements))
    assert f'INSERT INTO "{Task._meta.db_table}"' in unlocked


@pytest.mark.parametrize("limit", ["DUPLICATED_ITEMS", "DUPLICATED_CHECKLIST_ITEMS"])
def test_session_over_a_limit_is_not_duplicated(monkeypatch, limit):
    monkeypatch.setattr(limits, limit, 2)
    session = SessionFactory()
    add_every_kind(session)

    response = send_duplicate(session)

    assert (response.json()["code"], Session.objects.count()) == ("limit_reached", 1)


def test_statement_count_is_constant():
    session = SessionFactory()
    add_every_kind(session)
    add_every_kind(session)
    small = send_duplicate(session, includePeople=True)
    add_every_kind(session)

    large = send_duplicate(session, includePeople=True)

    assert large.json()["taskCount"] == 3
    assert_constant_statement_count(small.statements, large.statements)
