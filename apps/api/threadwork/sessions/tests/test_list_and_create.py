import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    GrantFactory,
    LabelFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.read_state import mark_read
from threadwork.core import limits
from threadwork.sessions.models import Level, Session
from threadwork.tasks.models import TaskStatus

pytestmark = pytest.mark.django_db


def post_session(user, **fields):
    return create_client(user).post("/sessions", {"name": "Q3 Launch", "type": "full", **fields})


def get_only_session(user):
    [session] = create_client(user).get("/sessions").json()["results"]
    return session


def test_created_session_has_the_owner_level_and_the_given_labels():
    user = UserFactory()
    label = LabelFactory(account=user.account, name="Marketing")

    created = post_session(user, labelIds=[label.id]).json()

    assert (created["level"], created["labels"][0]["name"]) == ("owner", "Marketing")


def test_created_session_is_listed_unchanged():
    user = UserFactory()
    label = LabelFactory(account=user.account)

    created = post_session(user, labelIds=[label.id]).json()

    assert get_only_session(user) == created


def test_created_session_is_published_to_the_owners_other_devices(events):
    user = UserFactory()

    post_session(user)

    assert events.list_names(user) == ["session:update"]


def test_label_of_another_account_is_rejected():
    response = post_session(
        UserFactory(), labelIds=[LabelFactory(account=UserFactory().account).id]
    )

    assert list(response.json()["fieldErrors"]) == ["labelIds"]
    assert not Session.objects.exists()


def test_duplicate_create_returns_the_current_session():
    session = SessionFactory(name="Renamed")

    assert post_session(session.owner, id=session.id).json()["name"] == "Renamed"


def test_id_of_another_users_session_is_rejected():
    assert post_session(UserFactory(), id=SessionFactory().id).status_code == 422


def test_duplicate_create_does_not_restore_a_deleted_session():
    session = SessionFactory()
    create_client(session.owner).delete(f"/sessions/{session.id}")

    assert post_session(session.owner, id=session.id).status_code == 404


def test_id_of_another_users_deleted_session_is_not_found():
    session = SessionFactory()
    create_client(session.owner).delete(f"/sessions/{session.id}")

    assert post_session(UserFactory(), id=session.id).status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, {"Active", "Archived", "Done chat"}),
        ({"archived": "true"}, {"Archived"}),
        ({"archived": "false"}, {"Active", "Done chat"}),
        ({"status": "done"}, {"Done chat"}),
        ({"type": "full"}, {"Active", "Archived"}),
    ],
)
def test_list_contains_the_accessible_sessions_that_match_the_filter(query, expected_names):
    user = UserFactory()
    GrantFactory(session=SessionFactory(name="Active"), user=user)
    SessionFactory(name="Archived", owner=user, archived=True)
    SessionFactory(name="Done chat", owner=user, status="done", type="chat")
    SessionFactory(name="No access")

    sessions = create_client(user).get("/sessions", query).json()["results"]

    assert {session["name"] for session in sessions} == expected_names


def test_unread_count_is_other_users_undeleted_messages_after_the_marker():
    session = SessionFactory()
    reader = create_participant(session, Level.COMMENT)
    MessageFactory.create_batch(3, session=session)
    MessageFactory(session=session, author=reader)
    MessageFactory(session=session, body="", deleted=True)
    mark_read(user=reader, session_id=session.id, sequence=1)

    summary = get_only_session(reader)

    assert (summary["readSequence"], summary["unreadCount"]) == (1, 2)


def test_unread_count_is_capped():
    session = SessionFactory()
    MessageFactory.create_batch(limits.UNREAD_COUNT + 1, session=session)

    assert get_only_session(create_participant(session))["unreadCount"] == limits.UNREAD_COUNT


def test_summary_counts_each_participant_once():
    session = SessionFactory()
    participant = create_participant(session)
    grant = {"targetType": "account", "targetId": session.account_id, "level": "read"}

    create_client(session.owner).post(f"/sessions/{session.id}/grants", grant)

    assert get_only_session(participant)["peopleCount"] == 2


def test_summary_counts_all_tasks_and_completed_tasks():
    session = SessionFactory()
    GrantFactory(session=session, account=session.account)
    TaskFactory.create_batch(2, session=session)
    TaskFactory(session=session, status=TaskStatus.COMPLETED)

    summary = get_only_session(create_participant(session))

    assert (summary["taskCount"], summary["completedTaskCount"]) == (3, 1)


def test_summary_has_the_last_message():
    session = SessionFactory()
    MessageFactory(session=session, body="First")
    MessageFactory(session=session, body="Last")

    assert get_only_session(session.owner)["lastMessage"]["body"] == "Last"


def test_list_includes_the_author_and_mentioned_users_of_the_last_message():
    session = SessionFactory()
    earlier_author, mentioned_user = create_participant(session), create_participant(session)
    MessageFactory(session=session, author=earlier_author)
    MessageFactory(session=session, mentions=[mentioned_user.id])

    users = create_client(session.owner).get("/sessions").json()["users"]

    assert {user["id"] for user in users} == {str(session.owner_id), str(mentioned_user.id)}


def create_session_with_label_and_reply(owner):
    session = SessionFactory(owner=owner)
    session.session_labels.create(label=LabelFactory(account=owner.account))
    MessageFactory(session=session, reply_to=TaskFactory(session=session).message)


def test_statement_count_does_not_grow_with_the_sessions():
    user = UserFactory()
    client = create_client(user)
    create_session_with_label_and_reply(user)
    small = client.get("/sessions")
    for _ in range(4):
        create_session_with_label_and_reply(user)

    large = client.get("/sessions")

    assert len(large.json()["results"]) == 5
    assert_constant_statement_count(small.statements, large.statements)


def test_ids_filter_lists_only_the_reachable_sessions_among_them():
    user = UserFactory()
    requested, _ = SessionFactory.create_batch(2, owner=user)
    unreachable = SessionFactory()

    page = create_client(user).get("/sessions", {"ids": f"{requested.id},{unreachable.id}"}).json()

    assert [session["id"] for session in page["results"]] == [str(requested.id)]
