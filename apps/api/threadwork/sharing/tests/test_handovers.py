import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.tokens import set_user_active
from threadwork.notifications.tests.helpers import list_headlines
from threadwork.sessions.models import Level
from threadwork.tasks.models import TaskStatus

pytestmark = pytest.mark.django_db


class Company:
    """An account with an admin, a member who departs, and a colleague."""

    def __init__(self):
        self.admin = UserFactory(display_name="Ana Silva")
        self.account = self.admin.account
        self.member = AccountMemberFactory(account=self.account).user
        self.colleague = AccountMemberFactory(account=self.account).user
        self.path = f"/accounts/{self.account.id}/members/{self.member.id}/departure"

    def create_shared_session(self, owner, **fields):
        session = SessionFactory(owner=owner, account=self.account, **fields)
        GrantFactory(session=session, account=self.account, level=Level.EDIT)
        return session

    def create_session_without_admin(self):
        session = SessionFactory(owner=self.member, account=self.account)
        return session, create_participant(session, Level.EDIT)

    def get_preview(self, **query):
        return create_client(self.admin).get(self.path, query_params=query).json()

    def remove_member(self, **body):
        return create_client(self.admin).post(self.path, body)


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


def test_preview_of_a_user_deletion_lists_a_private_session_as_deleted():
    session = SessionFactory()

    preview = create_client(session.owner).get("/me/departure").json()

    assert [row["outcome"] for row in preview["sessions"]] == ["deleted"]


def test_user_deletion_passes_a_session_to_the_chosen_successor():
    company = Company()
    session = company.create_shared_session(company.member)

    create_client(company.member).post("/me/departure", {"successorId": company.colleague.id})

    session.refresh_from_db()
    assert session.owner == company.colleague
