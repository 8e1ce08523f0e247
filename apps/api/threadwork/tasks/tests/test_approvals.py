from itertools import product

import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, TaskFactory, create_participant
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def create_task_in_state(status, approval, **fields):
    """With `approval=None`, the task has `needs_approval=False`."""
    session = fields.pop("session", None) or SessionFactory()
    if approval is not None:
        fields = {"needs_approval": True, "approval": approval, "approver": session.owner} | fields
    return TaskFactory(session=session, status=status, **fields)


def patch_task(user, task, body):
    return create_client(user).patch(f"/tasks/{task.id}", body)


def decide_task(user, task, approval):
    return create_client(user).post(f"/tasks/{task.id}/approval", {"approval": approval})


def list_notified_users(kind):
    return {notification.user for notification in Notification.objects.filter(kind=kind)}


@pytest.mark.parametrize(
    ("status", "approval", "body", "expected_approval"),
    [
        ("wip", "none", {"status": "pending"}, "requested"),
        ("wip", "rejected", {"status": "pending"}, "requested"),
        ("wip", "approved", {"status": "pending"}, "approved"),
        ("wip", "rejected", {"status": "blocked"}, "rejected"),
        ("wip", None, {"status": "pending"}, "none"),
        ("wip", None, {"needsApproval": True}, "none"),
        ("wip", None, {"needsApproval": True, "status": "pending"}, "requested"),
        ("pending", None, {"needsApproval": True}, "requested"),
        ("pending", "requested", {"title": "Renamed"}, "requested"),
        ("pending", "requested", {"status": "created"}, "none"),
        ("pending", "requested", {"status": "wip"}, "none"),
        ("pending", "requested", {"status": "blocked"}, "none"),
        ("pending", "requested", {"needsApproval": False}, "none"),
        ("pending", "requested", {"needsApproval": False, "status": "completed"}, "none"),
        ("pending", "requested", {"approval": "approved"}, "requested"),
        ("pending", "approved", {"title": "Renamed"}, "requested"),
        ("pending", "approved", {"status": "wip"}, "approved"),
        ("pending", "approved", {"status": "completed"}, "approved"),
        ("completed", "approved", {"title": "Renamed"}, "approved"),
        ("completed", "approved", {"status": "wip"}, "none"),
        ("completed", "approved", {"status": "pending"}, "requested"),
        ("completed", "approved", {"needsApproval": False}, "none"),
        ("completed", None, {"needsApproval": True, "status": "wip"}, "none"),
    ],
)
def test_update_sets_the_approval(status, approval, body, expected_approval):
    task = create_task_in_state(status, approval)

    response = patch_task(task.session.owner, task, body)

    assert response.json()["approval"] == expected_approval


@pytest.mark.parametrize(
    ("status", "approval", "body", "expected_message"),
    [
        ("pending", "requested", {"status": "completed"}, "Awaiting approval"),
        (
            "pending",
            "requested",
            {"status": "completed", "approval": "approved"},
            "Awaiting approval",
        ),
        ("wip", "none", {"status": "completed"}, "Needs approval first"),
        ("wip", "rejected", {"status": "completed"}, "Needs approval first"),
        ("wip", None, {"status": "completed", "needsApproval": True}, "Needs approval first"),
        (
            "completed",
            None,
            {"needsApproval": True},
            "Reopen this task before asking for approval.",
        ),
    ],
)
def test_update_that_bypasses_approval_is_rejected(status, approval, body, expected_message):
    task = create_task_in_state(status, approval)

    response = patch_task(task.session.owner, task, body)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)
    assert Task.objects.get().revision == task.revision


@pytest.mark.parametrize(
    ("body", "expected_approval"),
    [({}, "none"), ({"status": "pending"}, "requested"), ({"approval": "approved"}, "none")],
)
def test_creation_sets_the_approval(body, expected_approval):
    session = SessionFactory()

    response = create_client(session.owner).post(
        f"/sessions/{session.id}/tasks", {"title": "Press release", "needsApproval": True, **body}
    )

    assert response.json()["approval"] == expected_approval


def test_task_that_needs_approval_cannot_be_created_completed():
    session = SessionFactory()
    body = {"title": "A", "needsApproval": True, "status": "completed", "approval": "approved"}

    response = create_client(session.owner).post(f"/sessions/{session.id}/tasks", body)

    assert response.json()["message"] == "Needs approval first"


def test_approver_defaults_to_the_owner():
    task = TaskFactory()

    response = patch_task(create_participant(task.session), task, {"needsApproval": True})

    assert response.json()["approverId"] == str(task.session.owner_id)


def test_reader_cannot_be_the_approver():
    task = TaskFactory()
    reader = create_participant(task.session, Level.READ)

    response = patch_task(
        task.session.owner, task, {"needsApproval": True, "approverId": reader.id}
    )

    assert "approverId" in response.json()["fieldErrors"]


@pytest.mark.parametrize("change", ["turn_off", "replace_approver", "clear_approver"])
@pytest.mark.parametrize(
    ("role", "expected_status"), [("owner", 200), ("approver", 200), ("editor", 403)]
)
def test_only_the_approver_and_the_owner_change_the_settings(role, expected_status, change):
    session = SessionFactory()
    approver, editor = create_participant(session), create_participant(session)
    task = create_task_in_state("pending", "requested", session=session, approver=approver)
    user = {"owner": session.owner, "approver": approver, "editor": editor}[role]
    body = {
        "turn_off": {"needsApproval": False},
        "replace_approver": {"approverId": editor.id},
        "clear_approver": {"approverId": None},
    }[change]

    assert patch_task(user, task, body).status_code == expected_status


@pytest.mark.parametrize(
    ("approval", "expected_status"), [("approved", "pending"), ("rejected", "wip")]
)
def test_approver_with_comment_access_decides(approval, expected_status):
    session = SessionFactory()
    approver = create_participant(session, Level.COMMENT)
    task = create_task_in_state("pending", "requested", session=session, approver=approver)

    payload = decide_task(approver, task, approval).json()

    assert (payload["approval"], payload["status"]) == (approval, expected_status)


def test_owner_cannot_decide_for_the_approver():
    session = SessionFactory()
    approver = create_participant(session)
    task = create_task_in_state("pending", "requested", session=session, approver=approver)

    assert decide_task(session.owner, task, "approved").status_code == 403


@pytest.mark.parametrize(
    ("approval", "decision"),
    list(product([None, "none", "approved", "rejected"], ["approved", "rejected"])),
)
def test_decision_without_a_request_is_rejected(approval, decision):
    task = create_task_in_state("wip", approval)

    assert decide_task(task.session.owner, task, decision).json()["code"] == "not_requested"


@pytest.mark.parametrize("decision", ["none", "requested"])
def test_decision_must_approve_or_reject(decision):
    task = create_task_in_state("pending", "requested")

    assert "approval" in decide_task(task.session.owner, task, decision).json()["fieldErrors"]


def test_request_notifies_the_approver_once():
    task = create_task_in_state("wip", "none")
    editor = create_participant(task.session)

    patch_task(editor, task, {"status": "pending"})
    patch_task(editor, task, {"title": "Renamed"})

    assert Notification.objects.get(kind="approval_requested").user == task.session.owner


def test_new_approver_of_an_open_request_is_notified():
    task = create_task_in_state("pending", "requested")
    approver = create_participant(task.session)

    patch_task(task.session.owner, task, {"approverId": approver.id})

    assert list_notified_users("approval_requested") == {approver}


def test_decision_notifies_the_requester_and_the_assignee():
    session = SessionFactory()
    requester, assignee = create_participant(session), create_participant(session)
    task = create_task_in_state("wip", "none", session=session, assignee=assignee)
    patch_task(requester, task, {"status": "pending"})

    decide_task(session.owner, task, "rejected")

    decisions = Notification.objects.filter(kind="approval_decided")
    assert set(decisions.values_list("user", "outcome")) == {
        (requester.id, "rejected"),
        (assignee.id, "rejected"),
    }
