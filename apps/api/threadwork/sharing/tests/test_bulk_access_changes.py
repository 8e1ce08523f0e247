"""One request changes the access to several sessions, and a job publishes most of its events."""

from unittest.mock import patch

import pytest

from testing.clients import create_client, run_commit_hooks
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    UserFactory,
)
from threadwork.activity.models import ActivityEntry
from threadwork.notifications.tests.helpers import list_texts
from threadwork.sessions import bulk_events
from threadwork.sessions.models import Session

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def lower_event_limits(monkeypatch):
    monkeypatch.setattr(bulk_events, "MAX_REQUEST_EVENT_COUNT", 1)
    monkeypatch.setattr(bulk_events, "JOB_EVENT_COUNT", 2)


@pytest.fixture
def account():
    return UserFactory().account


@pytest.fixture
def member(account):
    return AccountMemberFactory(account=account).user


@pytest.fixture
def sessions(account):
    sessions = SessionFactory.create_batch(3, owner=account.owner)
    for session in sessions:
        GrantFactory(session=session, account=account)
    return sessions


def leave_account(account, member):
    create_client(member).delete(f"/accounts/{account.id}/members/{member.id}")


def list_session_ids(events, user, event):
    return sorted(payload["sessionId"] for payload in events.list_payloads(user, event))


def run_jobs(enqueue_job):
    with run_commit_hooks():
        for call in enqueue_job.call_args_list:
            task, *arguments = call.args
            task.delay(*arguments)


def test_leaver_receives_session_delete_for_each_session(events, account, member, sessions):
    leave_account(account, member)

    expected_ids = sorted(str(session.id) for session in sessions)
    assert list_session_ids(events, member, "session:delete") == expected_ids


def test_remaining_member_receives_each_stored_revision(events, account, member, sessions):
    leave_account(account, member)

    payloads = events.list_payloads(account.owner, "session:update")
    assert {payload["sessionId"]: payload["revision"] for payload in payloads} == {
        str(session.id): session.revision for session in Session.objects.all()
    }


def test_access_ends_and_rooms_close_before_any_job_runs(events, account, member, sessions):
    with patch.object(bulk_events, "enqueue_job"):
        leave_account(account, member)

    assert create_client(member).get("/sessions").json()["results"] == []
    assert set(events.closed_rooms) == {f"session:{session.id}" for session in sessions}


def test_delayed_job_sends_nothing_to_a_user_who_has_left(events, account, sessions):
    user = UserFactory()
    with patch.object(bulk_events, "enqueue_job") as enqueue_job:
        create_client(user).post("/accounts/join", {"inviteCode": account.invite_code})
    leave_account(account, user)
    events.clear()

    run_jobs(enqueue_job)

    assert (events.list_names(user), len(events.list_names(account.owner))) == ([], 2)


def test_delayed_job_reports_no_loss_to_a_user_who_has_rejoined(events, account, member, sessions):
    with patch.object(bulk_events, "enqueue_job") as enqueue_job:
        leave_account(account, member)
    AccountMemberFactory(account=account, user=member)
    events.clear()

    run_jobs(enqueue_job)

    assert set(events.list_names(member)) == {"session:update"}


def test_each_unassigned_task_is_in_the_changes_of_its_session(account, member, sessions):
    tasks = [TaskFactory(session=session, assignee=member) for session in [*sessions, sessions[0]]]

    leave_account(account, member)

    client = create_client(account.owner)
    paths = [f"/sessions/{row.id}/changes?afterRevision={row.revision}" for row in sessions]
    changed_tasks = [task for path in paths for task in client.get(path).json()["tasks"]]
    assert {task["id"]: task["assigneeId"] for task in changed_tasks} == {
        str(task.id): None for task in tasks
    }


def test_each_unassigned_task_has_an_activity_entry(account, member, sessions):
    tasks = [TaskFactory(session=session, assignee=member) for session in sessions]

    leave_account(account, member)

    entries = ActivityEntry.objects.filter(field="assignee")
    assert set(entries.values_list("session_id", "task_id")) == {
        (task.session_id, task.id) for task in tasks
    }


def test_new_team_member_gets_one_summary_of_its_sessions(account, member):
    team = TeamFactory(account=account)
    sessions = SessionFactory.create_batch(3, owner=account.owner)
    for session in sessions:
        GrantFactory(session=session, team=team)

    create_client(account.owner).post(f"/teams/{team.id}/members", {"userIds": [member.id]})

    [(headline, preview)] = list_texts(member)
    assert headline.endswith(" shared 3 sessions with you")
    assert preview == f"{sessions[-1].name} and 2 more"
