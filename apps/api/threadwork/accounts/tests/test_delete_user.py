import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from testing.clients import create_client, create_token
from testing.factories import (
    AccountMemberFactory,
    FileItemFactory,
    GrantFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.models import Account, Role, SignInCode
from threadwork.accounts.sign_in import issue_token
from threadwork.accounts.sign_in_emails import send_sign_in_code
from threadwork.notifications.models import Device, Notification
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import AccessRequest, Level, Session

pytestmark = pytest.mark.django_db


def delete_user(user):
    assert create_client(user).delete("/me").status_code == 204


def test_profile_is_anonymized():
    user = UserFactory(time_zone="Europe/Vienna")

    delete_user(user)

    user.refresh_from_db()
    assert (user.email, user.display_name, user.time_zone) == (None, "Deleted user", "UTC")


def test_avatar_is_deleted_from_storage():
    avatar_path = default_storage.save("avatars/ana", ContentFile(b"avatar"))

    delete_user(UserFactory(avatar=avatar_path))

    assert not default_storage.exists(avatar_path)


def test_device_preferences_are_deleted():
    device = Device.objects.create(user=UserFactory())

    delete_user(device.user)

    assert Device.objects.count() == 0


def test_sign_in_codes_are_deleted():
    user = UserFactory()
    send_sign_in_code(email=user.email)

    delete_user(user)

    assert SignInCode.objects.count() == 0


def test_every_token_is_revoked():
    user = UserFactory()
    other_client = create_client(user)

    delete_user(user)

    assert other_client.get("/me").status_code == 401


def test_socket_room_of_every_token_is_closed(events):
    user = UserFactory()
    create_token(user)

    delete_user(user)

    # The second token is the one that `delete_user` sends.
    assert len(events.closed_rooms) == 2


def test_signing_in_again_creates_a_new_user():
    user = UserFactory()

    delete_user(user)

    assert issue_token(email=user.email).user.id != user.id


def test_private_sessions_are_deleted_with_the_personal_account():
    session = SessionFactory()
    FileItemFactory(session=session)
    TaskFactory(session=session)

    delete_user(session.owner)

    assert (Session.objects.count(), Account.objects.count()) == (0, 0)


def test_files_of_private_sessions_are_deleted_from_storage():
    storage_path = default_storage.save("files/plan", ContentFile(b"plan"))
    file = FileItemFactory(storage_path=storage_path)

    delete_user(file.session.owner)

    assert not default_storage.exists(storage_path)


def test_shared_session_is_transferred_without_granting_new_access():
    session = SessionFactory()
    AccountMemberFactory(account=session.account, role=Role.ADMIN)
    reader, editor = create_participant(session, Level.READ), create_participant(session)

    delete_user(session.owner)

    assert get_levels(session.id) == {reader.id: Level.READ, editor.id: Level.OWNER}


def test_session_shared_only_outside_the_account_moves_to_its_successor():
    session, non_member = SessionFactory(), UserFactory()
    GrantFactory(session=session, user=non_member)

    delete_user(session.owner)

    session.refresh_from_db()
    assert (session.owner, session.account) == (non_member, non_member.account)


@pytest.mark.parametrize(
    ("roles", "successor_index"),
    [([Role.MEMBER, Role.ADMIN, Role.ADMIN], 1), ([Role.MEMBER, Role.MEMBER], 0)],
)
def test_account_is_transferred_to_its_earliest_admin_else_earliest_member(roles, successor_index):
    account = UserFactory().account
    members = [AccountMemberFactory(account=account, role=role).user for role in roles]
    successor = members[successor_index]

    delete_user(account.owner)

    inherited = create_client(successor).get("/accounts").json()["results"][1]
    assert (inherited["ownerId"], inherited["role"]) == (str(successor.id), "admin")
    assert not inherited["isPersonal"]


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Ana's account", "Shared account"), ("Studio", "Studio")]
)
def test_inherited_account_is_not_named_after_the_deleted_user(name, expected_name):
    user = UserFactory()
    Account.objects.filter(id=user.account_id).update(name=name)
    AccountMemberFactory(account=user.account)

    delete_user(user)

    assert Account.objects.get(id=user.account_id).name == expected_name


def test_messages_are_kept():
    session = SessionFactory()
    message = MessageFactory(session=session, author=create_participant(session))

    delete_user(message.author)

    response = create_client(session.owner).get(f"/messages/{message.id}")
    assert response.json()["body"] == message.body


def test_author_is_listed_as_deleted_user():
    session = SessionFactory()
    author = MessageFactory(session=session, author=create_participant(session)).author

    delete_user(author)

    [user] = create_client(session.owner).get("/users", {"ids": str(author.id)}).json()["results"]
    assert user["displayName"] == "Deleted user"


def test_other_participants_receive_the_anonymized_name(events):
    session = SessionFactory()

    delete_user(create_participant(session))

    [payload] = events.list_payloads(session.owner, "user:update")
    assert payload["displayName"] == "Deleted user"


def test_tasks_become_unassigned():
    session = SessionFactory()
    task = TaskFactory(session=session, assignee=create_participant(session))

    delete_user(task.assignee)

    task.refresh_from_db()
    assert task.assignee is None


def test_access_requests_are_deleted_with_their_notifications():
    session, requester = SessionFactory(), UserFactory()
    path = f"/sessions/{session.id}/access-requests"
    assert create_client(requester).post(path, {"level": "read", "note": "Hi"}).status_code == 201

    delete_user(requester)

    assert (AccessRequest.objects.count(), Notification.objects.count()) == (0, 0)


def test_session_shared_only_with_a_deleted_user_is_erased():
    session, deleted_user = SessionFactory(), UserFactory()
    create_client(deleted_user).delete("/me")
    GrantFactory(session=session, user=deleted_user)

    response = create_client(session.owner).delete("/me")

    assert (response.status_code, Session.with_trash.count()) == (204, 0)
