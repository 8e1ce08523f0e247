import pytest

from testing.clients import create_client
from testing.factories import (
    GrantFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.tokens import set_user_active
from threadwork.notifications.tests.helpers import list_headlines
from threadwork.sessions.models import Level
from threadwork.sharing.tests.helpers import Company
from threadwork.tasks.models import TaskStatus

pytestmark = pytest.mark.django_db


def test_successor_takes_the_session_its_open_tasks_and_its_approvals():
    company = Company()
    session = company.create_shared_session(company.member)
    task = TaskFactory(
        session=session, assignee=company.member, needs_approval=True, approver=company.member
    )

    company.remove_member(successorId=company.colleague.id)

    session.refresh_from_db()
    task.refresh_from_db()
    assert {session.owner, task.assignee, task.approver} == {company.colleague}


def test_completed_task_is_not_handed_over():
    company = Company()
    session = company.create_shared_session(company.admin)
    task = TaskFactory(session=session, assignee=company.member, status=TaskStatus.COMPLETED)

    company.remove_member(successorId=company.colleague.id)

    task.refresh_from_db()
    assert task.assignee is None


def test_tasks_become_unassigned_without_reassign_tasks():
    company = Company()
    task = TaskFactory(
        session=company.create_shared_session(company.admin), assignee=company.member
    )

    company.remove_member(successorId=company.colleague.id, reassignTasks=False)

    task.refresh_from_db()
    assert task.assignee is None


def test_owner_takes_the_tasks_where_the_successor_has_no_access():
    company = Company()
    session = SessionFactory(owner=company.admin)
    GrantFactory(session=session, user=company.member)
    task = TaskFactory(session=session, assignee=company.member)

    company.remove_member(successorId=company.colleague.id)

    task.refresh_from_db()
    assert task.assignee == company.admin


def test_member_takes_the_tasks_in_a_session_of_an_owner_outside_the_account():
    company = Company()
    session = company.create_shared_session(UserFactory())
    task = TaskFactory(session=session, assignee=company.member)

    company.remove_member(reassignTasks=True)

    task.refresh_from_db()
    assert task.assignee == company.admin


def test_owner_outside_the_account_takes_the_tasks_when_no_other_member_has_access():
    company = Company()
    session = SessionFactory(owner=UserFactory(), account=company.account)
    GrantFactory(session=session, user=company.member)
    GrantFactory(session=session, user=UserFactory())
    task = TaskFactory(session=session, assignee=company.member)

    company.remove_member(reassignTasks=True)

    task.refresh_from_db()
    assert task.assignee == session.owner


def test_disabled_member_is_removed_with_a_handover():
    company = Company()
    session = company.create_shared_session(company.member)
    set_user_active(email=company.member.email, is_active=False)

    response = company.remove_member(successorId=company.colleague.id)

    session.refresh_from_db()
    assert (response.status_code, session.owner) == (204, company.colleague)


def test_owner_takes_the_approvals_when_the_successor_can_only_read():
    company = Company()
    session = SessionFactory(owner=company.admin)
    GrantFactory(session=session, user=company.member, level=Level.EDIT)
    GrantFactory(session=session, user=company.colleague, level=Level.READ)
    task = TaskFactory(session=session, needs_approval=True, approver=company.member)

    company.remove_member(successorId=company.colleague.id)

    task.refresh_from_db()
    assert task.approver == company.admin


def test_choice_for_one_session_overrides_the_successor():
    company = Company()
    session = company.create_shared_session(company.member)
    choice = {"id": session.id, "successorId": company.admin.id}

    company.remove_member(successorId=company.colleague.id, sessions=[choice])

    session.refresh_from_db()
    assert session.owner == company.admin


def test_choices_do_not_apply_to_a_session_that_the_admin_cannot_reach():
    company = Company()
    session, editor = company.create_session_without_admin()
    GrantFactory(session=session, user=company.colleague, level=Level.READ)
    choice = {"id": session.id, "successorId": company.colleague.id}

    company.remove_member(successorId=company.colleague.id, sessions=[choice])

    session.refresh_from_db()
    assert session.owner == editor


def test_choice_of_someone_without_access_removes_nobody():
    company = Company()
    session = company.create_shared_session(company.member)

    response = company.remove_member(sessions=[{"id": session.id, "successorId": UserFactory().id}])

    assert (response.status_code, company.account.members.count()) == (422, 3)


@pytest.mark.parametrize(
    ("owner_role", "headline"),
    [
        ("member", "You became the owner of 2 sessions and took over 4 tasks"),
        ("admin", "Ana handed 4 tasks over to you"),
    ],
)
def test_successor_gets_one_summary(owner_role, headline):
    company = Company()
    for _ in range(2):
        session = company.create_shared_session(getattr(company, owner_role))
        TaskFactory(session=session, assignee=company.member)
        TaskFactory(
            session=session,
            needs_approval=True,
            approver=company.member,
            status=TaskStatus.PENDING,
            approval="requested",
            approval_requester=company.admin,
        )

    company.remove_member(successorId=company.colleague.id)

    assert list_headlines(company.colleague) == [headline]


def test_admin_who_takes_over_is_not_notified():
    company = Company()
    TaskFactory(session=company.create_shared_session(company.member), assignee=company.member)

    company.remove_member(successorId=company.admin.id)

    assert list_headlines(company.admin) == []


def test_member_who_leaves_keeps_the_tasks_of_a_private_session():
    company = Company()
    session = SessionFactory(owner=company.member, account=company.account)
    task = TaskFactory(session=session, assignee=company.member)

    create_client(company.member).post(company.path, {"successorId": company.colleague.id})

    task.refresh_from_db()
    assert task.assignee == company.member


def test_leaving_a_session_hands_over_its_open_tasks():
    session = SessionFactory()
    user, successor = create_participant(session), create_participant(session)
    task = TaskFactory(session=session, assignee=user)

    create_client(user).post(f"/sessions/{session.id}/departure", {"successorId": successor.id})

    task.refresh_from_db()
    assert task.assignee == successor


def test_user_deletion_passes_a_session_to_the_chosen_successor():
    company = Company()
    session = company.create_shared_session(company.member)

    create_client(company.member).post("/me/departure", {"successorId": company.colleague.id})

    session.refresh_from_db()
    assert session.owner == company.colleague
