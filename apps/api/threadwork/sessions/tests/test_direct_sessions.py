from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    AccountMemberFactory,
    FileItemFactory,
    GrantFactory,
    MessageFactory,
    SessionFactory,
    UserFactory,
    create_direct_session,
)
from threadwork.accounts.models import Account
from threadwork.sessions.direct_sessions import get_or_create_direct_session
from threadwork.sessions.models import Level, Session

pytestmark = pytest.mark.django_db


def open_direct_session(user, peer_id):
    return create_client(user).post("/direct-sessions", {"userId": str(peer_id)})


def create_colleague(user, **fields):
    return AccountMemberFactory(account=user.account, user=UserFactory(**fields)).user


def search_session_names(user, text):
    response = create_client(user).get("/search", query_params={"q": text})
    return [session["name"] for session in response.json()["sessions"]["results"]]


def test_both_users_get_one_chat_session_under_the_name_of_the_other():
    ann = UserFactory(display_name="Ann")
    ben = create_colleague(ann, display_name="Ben")

    for_ann = open_direct_session(ann, ben.id).json()
    for_ben = open_direct_session(ben, ann.id).json()

    assert (for_ann["name"], for_ann["directUserId"]) == ("Ben", str(ben.id))
    assert (for_ann["type"], for_ann["level"], for_ann["peopleCount"]) == ("chat", "edit", 2)
    assert for_ben == {**for_ann, "name": "Ann", "directUserId": str(ann.id)}


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_of_both_users_create_one_session():
    ann = UserFactory()
    ben = create_colleague(ann)

    sessions = run_concurrently(
        lambda: get_or_create_direct_session(user=ann, peer_id=ben.id),
        lambda: get_or_create_direct_session(user=ben, peer_id=ann.id),
    )

    assert sessions == [Session.objects.get()] * 2


def test_shared_session_allows_messaging_a_user_of_another_account():
    session, outsider = SessionFactory(), UserFactory()
    GrantFactory(session=session, user=outsider, level=Level.READ)

    assert open_direct_session(outsider, session.owner_id).status_code == 200


def test_unrelated_user_is_refused_like_an_unknown_id():
    user = UserFactory()

    unrelated = open_direct_session(user, UserFactory().id)
    unknown = open_direct_session(user, uuid4())

    assert (unrelated.status_code, unrelated.json()) == (422, unknown.json())


def test_own_id_is_refused():
    user = UserFactory()

    assert list(open_direct_session(user, user.id).json()["fieldErrors"]) == ["userId"]


def test_session_update_gives_each_user_the_name_of_the_other(events):
    ann = UserFactory(display_name="Ann")
    ben = create_colleague(ann, display_name="Ben")

    open_direct_session(ann, ben.id)

    names = {payload["directUserId"]: payload["name"] for _, payload, _ in events.emitted}
    assert names == {str(ann.id): "Ann", str(ben.id): "Ben"}


def test_list_includes_the_other_users_in_a_constant_number_of_statements():
    user = UserFactory()
    client = create_client(user)
    open_direct_session(user, create_colleague(user).id)
    small = client.get("/sessions")
    for _ in range(3):
        open_direct_session(create_colleague(user), user.id)

    large = client.get("/sessions")

    assert len(large.json()["users"]) == 4
    assert_constant_statement_count(small.statements, large.statements)


def test_search_matches_only_the_name_of_the_other_user():
    session = create_direct_session(display_name="Zoë Adler")
    MessageFactory(session=session)

    assert search_session_names(session.owner, "zoe") == ["Zoë Adler"]
    assert search_session_names(session.peer, "zoe") == []


def test_search_omits_a_conversation_without_messages():
    session = create_direct_session(display_name="Zoë Adler")

    assert search_session_names(session.owner, "zoe") == []


def test_notification_names_the_session_after_its_sender():
    session = create_direct_session(display_name="Ben")
    message = {"body": f"<@{session.owner_id}>", "mentions": [str(session.owner_id)]}

    create_client(session.peer).post(f"/sessions/{session.id}/messages", message)

    [entry] = create_client(session.owner).get("/notifications").json()["results"]
    assert entry["sessionName"] == "Ben"


def test_access_request_of_an_outsider_reaches_neither_user():
    session = create_direct_session()

    create_client(UserFactory()).post(f"/sessions/{session.id}/access-requests", {"level": "read"})

    for user in (session.owner, session.peer):
        assert create_client(user).get("/access-requests").json()["results"] == []
        assert not user.notifications.exists()


def test_only_its_sender_can_restore_a_deleted_file():
    session = create_direct_session()
    file = FileItemFactory(session=session, uploader=session.peer)
    sender, recipient = create_client(session.peer), create_client(session.owner)

    sender.delete(f"/messages/{file.message_id}")

    assert recipient.get("/trash").json()["results"] == []
    assert recipient.post(f"/trash/{file.id}/restore").status_code == 404
    assert sender.post(f"/trash/{file.id}/restore").status_code == 200


def test_removal_from_the_shared_account_keeps_the_conversation():
    session = create_direct_session()
    member_path = f"/accounts/{session.owner.account_id}/members/{session.peer_id}"

    assert create_client(session.owner).delete(member_path).status_code == 204

    summary = open_direct_session(session.peer, session.owner_id).json()
    assert (summary["id"], summary["level"]) == (str(session.id), "edit")


@pytest.mark.parametrize(("deleted", "remaining"), [("owner", "peer"), ("peer", "owner")])
def test_user_deletion_leaves_the_history_read_only(deleted, remaining):
    session = create_direct_session()
    message = MessageFactory(session=session, author=getattr(session, deleted))

    create_client(getattr(session, deleted)).delete("/me")

    summary = create_client(getattr(session, remaining)).get(f"/sessions/{session.id}").json()
    assert (summary["name"], summary["level"]) == ("Deleted user", "read")
    assert summary["lastMessage"]["id"] == str(message.id)


@pytest.mark.parametrize("order", [("owner", "peer"), ("peer", "owner")])
def test_deletion_of_both_users_erases_the_session_and_their_accounts(order):
    session = create_direct_session()
    MessageFactory(session=session)

    for role in order:
        create_client(getattr(session, role)).delete("/me")

    assert not Session.with_trash.exists()
    assert not Account.objects.exists()
