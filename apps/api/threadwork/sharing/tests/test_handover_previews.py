import pytest

from testing.clients import create_client
from testing.factories import (
    GrantFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
)
from threadwork.sharing.tests.helpers import Company
from threadwork.tasks.models import TaskStatus

pytestmark = pytest.mark.django_db


def test_preview_lists_each_session_with_its_successor_and_open_tasks():
    company = Company()
    session = company.create_shared_session(company.member)
    TaskFactory(session=session, assignee=company.member)
    TaskFactory(session=session, assignee=company.member, status=TaskStatus.COMPLETED)
    TaskFactory.create_batch(2, session=session, needs_approval=True, approver=company.member)

    assert company.get_preview(successorId=company.colleague.id)["sessions"] == [
        {
            "id": str(session.id),
            "name": session.name,
            "outcome": "transferred",
            "successorId": str(company.colleague.id),
            "leavesAccount": False,
            "assignedTaskCount": 1,
            "approverTaskCount": 2,
        }
    ]


def test_preview_is_the_same_with_and_without_sessions_that_the_admin_cannot_reach():
    company = Company()
    preview = company.get_preview()
    session, _ = company.create_session_without_admin()
    TaskFactory(session=session, assignee=company.member)
    SessionFactory(owner=company.member, account=company.account)

    assert company.get_preview() == preview


def test_candidates_are_the_others_with_access():
    company = Company()
    session = SessionFactory(owner=company.member, account=company.account)
    GrantFactory(session=session, user=company.admin)
    outsider = GrantFactory(session=session, user=UserFactory()).user

    candidates = company.get_preview()["candidates"]

    assert {row["id"]: (row["email"], row["isOutside"]) for row in candidates} == {
        str(company.admin.id): (company.admin.email, False),
        str(outsider.id): (None, True),
    }


def test_current_preview_is_accepted():
    company = Company()
    company.create_shared_session(company.member)
    version = company.get_preview(successorId=company.colleague.id)["version"]

    response = company.remove_member(successorId=company.colleague.id, previewVersion=version)

    assert response.status_code == 204


@pytest.mark.parametrize(
    "change_state",
    [
        lambda company, session: TaskFactory(session=session, assignee=company.member),
        lambda company, _: company.create_shared_session(company.member),
        lambda company, _: company.colleague.memberships.filter(account=company.account).delete(),
    ],
    ids=["new task", "new session", "successor left"],
)
def test_outdated_preview_removes_nobody(change_state):
    company = Company()
    session = company.create_shared_session(company.member)
    version = company.get_preview(successorId=company.colleague.id)["version"]
    change_state(company, session)

    response = company.remove_member(successorId=company.colleague.id, previewVersion=version)

    assert response.json()["code"] == "content_changed"
    assert company.account.members.filter(user=company.member).exists()


def test_preview_of_a_user_deletion_lists_a_private_session_as_deleted():
    session = SessionFactory()

    preview = create_client(session.owner).get("/me/departure").json()

    assert [row["outcome"] for row in preview["sessions"]] == ["deleted"]
