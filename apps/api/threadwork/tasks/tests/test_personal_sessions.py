import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.sessions.models import Session
from threadwork.tasks.personal_sessions import PERSONAL_SESSION_NAME, get_or_create_personal_session

pytestmark = pytest.mark.django_db


def open_session(user):
    return create_client(user).post("/me/task-session").json()


def test_user_gets_a_full_session_of_their_own():
    user = UserFactory()

    session = open_session(user)

    assert (session["name"], session["type"]) == ("My tasks", "full")
    assert session["ownerId"] == str(user.id)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_session():
    user = UserFactory()

    sessions = run_concurrently(*[lambda: get_or_create_personal_session(user=user)] * 2)

    assert sessions == [Session.objects.get()] * 2


def test_session_that_was_shared_is_not_reused():
    shared_session = SessionFactory(name=PERSONAL_SESSION_NAME)
    create_participant(shared_session)

    assert open_session(shared_session.owner)["id"] != str(shared_session.id)


@pytest.mark.parametrize("fields", [{"archived": True}, {"is_trashed": True}, {"type": "chat"}])
def test_session_that_takes_no_tasks_is_not_reused(fields):
    session = SessionFactory(name=PERSONAL_SESSION_NAME, **fields)

    assert open_session(session.owner)["id"] != str(session.id)
