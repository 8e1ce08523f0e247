import pytest

from testing import factories
from threadwork.sessions.models import Level
from threadwork.transfers.tests.import_helpers import (
    import_task,
)

pytestmark = pytest.mark.django_db


def test_approval_decision_is_recorded_as_the_importers(session):
    approver = factories.create_participant(session, Level.COMMENT, display_name="Mia Holt")

    task = import_task(
        session, "Title,Status,Needs approval,Approver,Approval\nPay,Completed,Yes,Mia,Approved"
    )

    assert (task.approval, task.approver) == ("approved", approver)
    assert task.approval_decider == session.owner


def test_editor_cannot_import_the_decision_of_another_approver(session):
    factories.create_participant(session, Level.COMMENT, display_name="Mia Holt")
    editor = factories.create_participant(session, Level.EDIT, display_name="Ben Okafor")
    content = "Title,Status,Needs approval,Approver,Approval\nPay,Pending,Yes,Mia,Approved"

    task = import_task(session, content, editor)

    assert (task.approval, task.description) == ("requested", "Approval: Approved")


def test_approver_can_import_their_own_decision(session):
    approver = factories.create_participant(session, Level.EDIT, display_name="Mia Holt")
    content = "Title,Status,Needs approval,Approver,Approval\nPay,Pending,Yes,Mia,Approved"

    assert import_task(session, content, approver).approval == "approved"


def test_rejection_of_a_completed_task_is_kept_in_the_description(session):
    task = import_task(session, "Title,Status,Needs approval,Approval\nPay,Done,Yes,Rejected")

    assert "Approval: Rejected" in task.description


def test_owner_replaces_an_approver_who_can_only_read(session):
    factories.create_participant(session, Level.READ, display_name="Mia Holt")

    task = import_task(session, "Title,Status,Needs approval,Approver\nPay,Pending,Yes,Mia")

    assert (task.approval, task.approver) == ("requested", session.owner)


def test_completed_task_without_a_decision_needs_no_approval(session):
    task = import_task(session, "Title,Status,Needs approval\nPay,Completed,Yes")

    assert (task.needs_approval, task.description) == (False, "Needs approval: Yes")
