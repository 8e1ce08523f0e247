import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    AccountMemberFactory,
    SessionFactory,
    TeamFactory,
    UserFactory,
)
from threadwork.accounts.models import Account, Role

pytestmark = pytest.mark.django_db

ADMIN_ROUTES = [
    ("patch", "/accounts/{account}", {"name": "Renamed"}),
    ("post", "/accounts/{account}/invite-code", None),
    ("patch", "/accounts/{account}/members/{member}", {"role": "admin"}),
    ("delete", "/accounts/{account}/members/{member}", None),
    ("post", "/accounts/{account}/teams", {"name": "Design"}),
    ("patch", "/teams/{team}", {"name": "Renamed"}),
    ("delete", "/teams/{team}", None),
    ("post", "/teams/{team}/members", {"userIds": []}),
    ("delete", "/teams/{team}/members/{member}", None),
]


def create_shared_account(admin_count):
    admins = UserFactory.create_batch(admin_count)
    account = Account.objects.create(name="Studio", owner=admins[0])
    for admin in admins:
        AccountMemberFactory(account=account, user=admin, role=Role.ADMIN)
    return account, admins


def set_role(actor, account, user, role):
    return create_client(actor).patch(f"/accounts/{account.id}/members/{user.id}", {"role": role})


@pytest.mark.parametrize(("method", "route", "body"), ADMIN_ROUTES)
def test_admin_route_is_forbidden_for_a_member(method, route, body):
    account = UserFactory().account
    member, team = AccountMemberFactory(account=account).user, TeamFactory(account=account)
    caller = AccountMemberFactory(account=account).user
    path = route.format(account=account.id, member=member.id, team=team.id)

    assert getattr(create_client(caller), method)(path, body).status_code == 403


@pytest.mark.parametrize(("method", "route", "body"), ADMIN_ROUTES)
def test_admin_route_is_not_found_for_a_non_member(method, route, body):
    account = UserFactory().account
    member, team = AccountMemberFactory(account=account).user, TeamFactory(account=account)
    path = route.format(account=account.id, member=member.id, team=team.id)

    assert getattr(create_client(UserFactory()), method)(path, body).status_code == 404


@pytest.mark.parametrize(("method", "route", "body"), ADMIN_ROUTES)
def test_every_change_is_published_to_the_members(method, route, body, events):
    admin = UserFactory()
    account = admin.account
    member, team = AccountMemberFactory(account=account).user, TeamFactory(account=account)
    path = route.format(account=account.id, member=member.id, team=team.id)

    getattr(create_client(admin), method)(path, body)

    assert events.list_payloads(member, "account:update") == [{"accountId": str(account.id)}]


@pytest.mark.parametrize("collection", ["members", "teams"])
def test_list_is_not_found_for_a_non_member(collection):
    path = f"/accounts/{UserFactory().account_id}/{collection}"

    assert create_client(UserFactory()).get(path).status_code == 404


def test_member_lists_the_members_with_their_roles():
    admin = UserFactory()
    member = AccountMemberFactory(account=admin.account).user

    rows = create_client(member).get(f"/accounts/{admin.account_id}/members").json()["results"]

    assert [(row["id"], row["role"], row["isPermanent"]) for row in rows] == [
        (str(admin.id), "admin", True),
        (str(member.id), "member", False),
    ]


def test_rename_returns_the_trimmed_name():
    admin = UserFactory()

    response = create_client(admin).patch(f"/accounts/{admin.account_id}", {"name": " Studio "})

    assert response.json()["name"] == "Studio"


def test_rotation_invalidates_the_previous_invite_code():
    admin = UserFactory()
    body = {"inviteCode": admin.account.invite_code}

    create_client(admin).post(f"/accounts/{admin.account_id}/invite-code")

    assert create_client(UserFactory()).post("/accounts/join", body).status_code == 422


def test_rotation_returns_a_valid_invite_code():
    admin = UserFactory()

    account = create_client(admin).post(f"/accounts/{admin.account_id}/invite-code").json()

    body = {"inviteCode": account["inviteCode"]}
    assert create_client(UserFactory()).post("/accounts/join", body).status_code == 200


def test_promoted_member_receives_the_invite_code():
    admin = UserFactory()
    member = AccountMemberFactory(account=admin.account).user

    set_role(admin, admin.account, member, "admin")

    accounts = create_client(member).get("/accounts").json()["results"]
    assert accounts[1]["inviteCode"] == admin.account.invite_code


def test_admin_role_grants_no_access_to_a_session():
    admin = UserFactory()
    member = AccountMemberFactory(account=admin.account).user
    session = SessionFactory(owner=member, account=admin.account)

    assert create_client(admin).get(f"/sessions/{session.id}").status_code == 404


def test_last_admin_cannot_be_demoted():
    account, [admin] = create_shared_account(admin_count=1)

    assert set_role(admin, account, admin, "member").json()["code"] == "last_admin"


def test_owner_of_a_personal_account_cannot_be_demoted():
    owner = UserFactory()
    admin = AccountMemberFactory(account=owner.account, role=Role.ADMIN).user

    assert set_role(admin, owner.account, owner, "member").json()["code"] == "personal_account"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize("is_mutual", [True, False])
def test_concurrent_demotions_or_removals_keep_one_admin(method, is_mutual):
    account, admins = create_shared_account(admin_count=2)
    AccountMemberFactory(account=account)
    send_first, send_second = (getattr(create_client(admin), method) for admin in admins)
    paths = [f"/accounts/{account.id}/members/{admin.id}" for admin in admins]
    first_path, second_path = reversed(paths) if is_mutual else paths

    run_concurrently(
        lambda: send_first(first_path, {"role": "member"}),
        lambda: send_second(second_path, {"role": "member"}),
    )

    assert account.members.filter(role=Role.ADMIN).count() == 1
