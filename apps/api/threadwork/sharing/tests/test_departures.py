import pytest

from testing.clients import create_client
from testing.factories import (
    GrantFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    create_participant,
)
from threadwork.sessions.models import Level
from threadwork.tasks.models import TaskStatus

pytestmark = pytest.mark.django_db


def post_departure(user, session):
    return create_client(user).post(f"/sessions/{session.id}/departure")


def get_session_status(user, session):
    return create_client(user).get(f"/sessions/{session.id}").status_code


@pytest.mark.parametrize("archived", [False, True])
def test_leaving_ends_access(archived):
    session = SessionFactory(archived=archived)
    user = create_participant(session, Level.READ)

    post_departure(user, session)

    assert get_session_status(user, session) == 404


def test_leaving_tells_the_phones_of_the_user(events):
    session = SessionFactory()
    user = create_participant(session)

    post_departure(user, session)

    assert "session:delete" in events.list_names(user)


def test_leaving_unassigns_tasks_and_passes_approvals_to_the_owner():
    session = SessionFactory()
    user = create_participant(session)
    task = TaskFactory(session=session, assignee=user, approver=user)

    post_departure(user, session)

    task.refresh_from_db()
    assert (task.assignee, task.approver) == (None, session.owner)


def test_leaving_withdraws_a_pending_access_request():
    session = SessionFactory()
    user = create_participant(session, Level.READ)
    create_client(user).post(f"/sessions/{session.id}/access-requests", {"level": "edit"})

    post_departure(user, session)

    assert create_client(session.owner).get("/access-requests").json()["results"] == []


def test_access_through_a_team_prevents_leaving_and_keeps_the_own_grant():
    session = SessionFactory()
    user = create_participant(session)
    team = TeamFactory(account=session.account, name="Design")
    TeamMemberFactory(team=team, user=user)
    GrantFactory(session=session, team=team, level=Level.READ)

    error = post_departure(user, session).json()

    assert error["message"] == "This session is shared with your team Design."
    assert session.grants.filter(user=user).exists()


def test_access_through_the_account_prevents_leaving():
    session = SessionFactory()
    user = create_participant(session)
    GrantFactory(session=session, account=session.account)

    response = create_client(user).get(f"/sessions/{session.id}/departure")

    assert (response.status_code, response.json()["code"]) == (403, "inherited_access")


def test_grant_to_a_team_of_other_users_does_not_prevent_leaving():
    session = SessionFactory()
    user = create_participant(session)
    team = TeamFactory(account=session.account)
    TeamMemberFactory(team=team, user=create_participant(session))
    GrantFactory(session=session, team=team)

    assert post_departure(user, session).status_code == 204


def test_preview_counts_only_the_open_tasks_of_the_user():
    session = SessionFactory()
    user = create_participant(session)
    TaskFactory.create_batch(2, session=session, assignee=user)
    TaskFactory(session=session, assignee=user, status=TaskStatus.COMPLETED)
    TaskFactory(session=session, assignee=session.owner, needs_approval=True, approver=user)

    preview = create_client(user).get(f"/sessions/{session.id}/departure").json()

    assert (preview["assignedTaskCount"], preview["approverTaskCount"]) == (2, 1)
