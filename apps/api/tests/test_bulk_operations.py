"""A request that changes many rows runs as many statements as one that changes few."""

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    FileItemFactory,
    FolderFactory,
    GrantFactory,
    LabelFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
)
from threadwork.files.models import FileItem
from threadwork.sessions.models import AccessRequest, Level, SessionLabel

pytestmark = pytest.mark.django_db


def create_account():
    admin = UserFactory()
    return admin.account, create_client(admin)


def create_sessions(count, account, *, owner=None, assignee=None, **grant_target):
    sessions = SessionFactory.create_batch(count, account=account, owner=owner or account.owner)
    for session in sessions:
        TaskFactory(session=session, assignee=assignee, needs_approval=True, approver=assignee)
        if grant_target:
            GrantFactory(session=session, **grant_target)
    return sessions


def share_with_account(sessions):
    for session in sessions:
        GrantFactory(session=session, account=session.account)


def create_team_member(account):
    member = AccountMemberFactory(account=account).user
    return TeamMemberFactory(team=TeamFactory(account=account), user=member).team, member


def create_owned_sessions(count, account):
    """Of each kind: shared with the account, with an outsider, with nobody, and in the trash."""
    owner = AccountMemberFactory(account=account).user
    share_with_account(create_sessions(count, account, owner=owner, assignee=owner))
    create_sessions(count, account, owner=owner, user=UserFactory())
    create_sessions(count, account, owner=owner)
    for session in create_sessions(count, account, owner=owner, user=UserFactory()):
        create_client(owner).delete(f"/sessions/{session.id}")
    return owner


def create_label(count, account):
    label = LabelFactory(account=account)
    for session in create_sessions(count, account):
        SessionLabel.objects.create(session=session, label=label)
    return label


def join_account(count):
    account, user = UserFactory().account, UserFactory()
    sessions = create_sessions(count, account)
    share_with_account(sessions)
    for session in sessions:
        AccessRequest.objects.create(session=session, user=user, level=Level.READ)
    return create_client(user).post("/accounts/join", {"inviteCode": account.invite_code})


def leave_account(count):
    account = UserFactory().account
    member = AccountMemberFactory(account=account).user
    share_with_account(create_sessions(count, account, assignee=member))
    return create_client(member).delete(f"/accounts/{account.id}/members/{member.id}")


def remove_owner(count):
    account, client = create_account()
    owner = create_owned_sessions(count, account)
    return client.delete(f"/accounts/{account.id}/members/{owner.id}")


def delete_owner(count):
    owner = create_owned_sessions(count, UserFactory().account)
    return create_client(owner).delete("/me")


def hand_over_member(count):
    account, client = create_account()
    owner = create_owned_sessions(count, account)
    sessions = create_sessions(count, account, assignee=owner)
    share_with_account(sessions)
    for session in owner.owned_sessions.all():
        AccessRequest.objects.create(session=session, user=UserFactory(), level=Level.READ)
    body = {
        "successorId": AccountMemberFactory(account=account).user_id,
        "sessions": [
            {"id": session.id, "successorId": AccountMemberFactory(account=account).user_id}
            for session in sessions
        ],
    }
    return client.post(f"/accounts/{account.id}/members/{owner.id}/departure", body)


def preview_own_deletion(count):
    return create_client(create_owned_sessions(count, UserFactory().account)).get("/me/departure")


def create_shared_session(count):
    account, client = create_account()
    grants = [
        {"targetType": "user", "targetId": member.user_id, "level": "edit"}
        for member in AccountMemberFactory.create_batch(count, account=account)
    ]
    return client.post("/sessions", {"name": "Launch", "type": "full", "grants": grants})


def add_team_members(count):
    account, client = create_account()
    team = TeamFactory(account=account)
    create_sessions(count, account, team=team)
    user_ids = [row.user_id for row in AccountMemberFactory.create_batch(count, account=account)]
    return client.post(f"/teams/{team.id}/members", {"userIds": user_ids})


def remove_team_member(count):
    account, client = create_account()
    team, member = create_team_member(account)
    create_sessions(count, account, assignee=member, team=team)
    return client.delete(f"/teams/{team.id}/members/{member.id}")


def delete_team(count):
    account, client = create_account()
    team, member = create_team_member(account)
    create_sessions(count, account, assignee=member, team=team)
    return client.delete(f"/teams/{team.id}")


def rename_label(count):
    account, client = create_account()
    return client.patch(f"/labels/{create_label(count, account).id}", {"name": "Renamed"})


def delete_label(count):
    account, client = create_account()
    return client.delete(f"/labels/{create_label(count, account).id}")


def share_with_members(count):
    account, client = create_account()
    session = SessionFactory(owner=account.owner)
    for member in AccountMemberFactory.create_batch(count, account=account):
        AccessRequest.objects.create(session=session, user=member.user, level=Level.READ)
    body = {"targetType": "account", "targetId": account.id, "level": "edit"}
    return client.post(f"/sessions/{session.id}/grants", body)


def delete_section(count):
    section = SectionFactory()
    TaskFactory.create_batch(count, session=section.session, section=section)
    return create_client(section.session.owner).delete(f"/sections/{section.id}")


def convert_to_chat(count):
    session = SessionFactory()
    for folder in FolderFactory.create_batch(count, session=session):
        file = FileItemFactory(session=session, folder=folder)
        FileItem.objects.filter(id=file.id).update(message=None)
    return create_client(session.owner).patch(f"/sessions/{session.id}", {"type": "chat"})


def move_task_into_dense_column(count):
    task = TaskFactory(board_order=-1)
    for index in range(count):
        TaskFactory(session=task.session, board_order=index * 1e-5)
    return create_client(task.session.owner).patch(f"/tasks/{task.id}", {"boardOrder": 0})


@pytest.mark.parametrize(
    "run_operation",
    [
        join_account,
        leave_account,
        remove_owner,
        delete_owner,
        hand_over_member,
        preview_own_deletion,
        create_shared_session,
        add_team_members,
        remove_team_member,
        delete_team,
        rename_label,
        delete_label,
        share_with_members,
        delete_section,
        convert_to_chat,
        move_task_into_dense_column,
    ],
)
def test_statement_count_does_not_grow(run_operation, monkeypatch):
    # Tests run jobs eagerly, which would add the statements of an erasure to those of its request.
    monkeypatch.setattr("threadwork.trash.jobs.enqueue_job", lambda *_: None)

    small_response, large_response = run_operation(2), run_operation(4)

    assert max(small_response.status_code, large_response.status_code) < 300
    assert_constant_statement_count(small_response.statements, large_response.statements)
